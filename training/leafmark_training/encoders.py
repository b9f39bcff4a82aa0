"""Builds each model's encoder graphs from its pretrained backbone."""

import pickle

import numpy as np

from .backbones import BACKBONES, SIGLIP, Backbone
from .cache import get_or_compute, hash_bytes
from .dataset import Photo
from .dino_graph import build_dino_graph
from .embeddings import Encoder, load_pixels
from .quantization import ActivationStatistics
from .reference import collect_activation_statistics
from .siglip_graph import build_siglip_graphs
from .views import View
from .weight_storage import Checkpoint, EmbeddedWeights, ExternalWeights

DINO_SAMPLE_COUNT = 16
SIGLIP_SAMPLE_COUNT = 4


def _get_statistics(backbone: Backbone, photos: list[Photo]) -> list[ActivationStatistics]:
    images = np.stack([load_pixels(View(photo), backbone.input_size_px) for photo in photos])
    key = f"statistics/{backbone.revision}/{hash_bytes(images.tobytes())}"
    content = get_or_compute(key, lambda: pickle.dumps(collect_activation_statistics(backbone, images)))
    return list(pickle.loads(content))


def build_encoder(model_name: str, photos: list[Photo], thread_count: int) -> Encoder:
    """Takes activation statistics, but no labels, from the first of `photos`."""
    backbone = BACKBONES[model_name]
    checkpoint = Checkpoint(backbone)
    if backbone == SIGLIP:
        graphs = build_siglip_graphs(
            backbone, checkpoint, _get_statistics(backbone, photos[:SIGLIP_SAMPLE_COUNT])
        )
    else:
        weights = (EmbeddedWeights if model_name == "built-in" else ExternalWeights)(checkpoint)
        graphs = [build_dino_graph(backbone, weights, _get_statistics(backbone, photos[:DINO_SAMPLE_COUNT]))]
    return Encoder(backbone, graphs, thread_count)
