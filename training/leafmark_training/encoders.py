"""Builds each model's encoder.onnx from its pretrained backbone."""

import hashlib
import json
from pathlib import Path

from .backbones import BACKBONES, WEIGHTS_FILE_NAME, Backbone
from .dataset import Photo
from .embeddings import load_pixels
from .encoder_graph import EncoderGraph
from .graph_builder import GraphBuilder
from .paths import MODELS_DIRECTORY
from .reference import collect_activation_statistics
from .views import View
from .weight_storage import ExternalWeights, PackedWeights

RANGE_SAMPLE_COUNT = 24
COVARIANCE_SAMPLE_COUNT = 80


def _write_weights_manifest(backbone: Backbone, weights_path: Path, output_path: Path) -> None:
    with weights_path.open("rb") as file:
        manifest = {
            "repository": backbone.repository,
            "revision": backbone.revision,
            "fileName": WEIGHTS_FILE_NAME,
            "sha256": hashlib.file_digest(file, "sha256").hexdigest(),
            "sizeBytes": weights_path.stat().st_size,
        }
    output_path.write_text(json.dumps(manifest, indent=2) + "\n")


def build_encoder(model_name: str, photos: list[Photo]) -> None:
    """Takes activation statistics, but no labels, from the first of `photos`."""
    backbone = BACKBONES[model_name]
    is_packed = model_name == "built-in"
    sample = photos[: COVARIANCE_SAMPLE_COUNT if is_packed else RANGE_SAMPLE_COUNT]
    images = (load_pixels(View(photo)) for photo in sample)
    statistics = collect_activation_statistics(backbone, images, with_covariance=is_packed)

    weights_path = backbone.download_weights()
    weights = (PackedWeights if is_packed else ExternalWeights)(GraphBuilder(), weights_path)
    output_directory = MODELS_DIRECTORY / model_name
    output_directory.mkdir(parents=True, exist_ok=True)
    output_directory.joinpath("encoder.onnx").write_bytes(EncoderGraph(weights, statistics).build_model())
    if not is_packed:
        _write_weights_manifest(backbone, weights_path, output_directory / "weights.json")
