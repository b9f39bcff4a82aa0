"""Embeds views with an encoder, caching the results on disk."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property

import numpy as np
import onnxruntime
from tqdm import tqdm

from .arrays import Array
from .backbones import Backbone
from .cache import get_or_compute, hash_bytes
from .preprocessing import preprocess_photo
from .views import View, render_view
from .weight_storage import Checkpoint

# Increment after changing the preprocessing or an augmentation.
PIXELS_VERSION = 2


def _get_view_key(view: View) -> str:
    return f"{PIXELS_VERSION}/{hash_bytes(view.photo.path.read_bytes())}/{view.transform}/{view.index}"


def load_pixels(view: View, size_px: int) -> Array:
    pixels = get_or_compute(
        f"pixels/{size_px}/{_get_view_key(view)}", lambda: preprocess_photo(render_view(view), size_px)
    )
    return np.frombuffer(pixels, np.uint8).reshape(size_px, size_px, 3)


@dataclass(frozen=True)
class Encoder:
    backbone: Backbone
    # Each graph's outputs are the next one's inputs.
    graphs: Sequence[bytes]
    thread_count: int

    @cached_property
    def _graph_hash(self) -> str:
        return hash_bytes(b"".join(self.graphs))

    @cached_property
    def _sessions(self) -> list[onnxruntime.InferenceSession]:
        options = onnxruntime.SessionOptions()
        options.intra_op_num_threads = self.thread_count
        checkpoint = Checkpoint(self.backbone)
        if checkpoint.file_name.encode() in self.graphs[0]:
            options.add_external_initializers_from_files_in_memory(
                [checkpoint.file_name], [checkpoint.content], [len(checkpoint.content)]
            )
        return [onnxruntime.InferenceSession(graph, options) for graph in self.graphs]

    def embed_pixels(self, pixels: Array) -> Array:
        tensors = {"pixels": pixels[None]}
        for session in self._sessions:
            names = [output.name for output in session.get_outputs()]
            tensors = dict(zip(names, session.run(names, tensors), strict=True))
        (embedding,) = tensors.values()
        return embedding

    def embed_view(self, view: View) -> Array:
        embedding = get_or_compute(
            f"embedding/{self._graph_hash}/{_get_view_key(view)}",
            lambda: self.embed_pixels(load_pixels(view, self.backbone.input_size_px)).tobytes(),
        )
        return np.frombuffer(embedding, np.float32)

    def embed_views(self, views: Sequence[View]) -> Array:
        progress = tqdm(views, self.backbone.repository, mininterval=10, delay=10)
        return np.stack([self.embed_view(view) for view in progress])
