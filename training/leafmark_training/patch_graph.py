"""Turns pixels into patch tokens, with few tokens for blank paper or sky."""

import numpy as np
from onnx import TensorProto

from .arrays import Array
from .backbones import Backbone
from .graph_builder import GraphBuilder
from .weight_storage import WeightStorage

MAX_BLANK_RANGE = 14
MIN_BLANK_LEVEL = 150
# One blank patch in this many rows and columns is kept, and stands for the others.
BLANK_STRIDE = 3


def _add_blank_mask(graph: GraphBuilder, image: str, patch_size: list[int]) -> str:
    add_node = graph.add_node
    maxima, negated_minima = (
        add_node("MaxPool", levels, kernel_shape=patch_size, strides=patch_size)
        for levels in (image, add_node("Neg", image))
    )
    level_range, level = (
        add_node("Reshape", add_node("ReduceMax", levels, [1]), [-1])
        for levels in (add_node("Add", maxima, negated_minima), maxima)
    )
    return add_node(
        "And", add_node("Less", level_range, MAX_BLANK_RANGE), add_node("Greater", level, MIN_BLANK_LEVEL)
    )


def add_patch_embedding(
    backbone: Backbone, weights: WeightStorage, prefix: str, positions: Array | str
) -> tuple[str, str]:
    """Adds the `pixels` input and the patch embedding `prefix`. Returns the image and its tokens."""
    graph, add_node = weights.graph, weights.graph.add_node
    size_px = backbone.input_size_px
    pixels = graph.add_input("pixels", [1, size_px, size_px, 3], TensorProto.UINT8)
    image = add_node("Cast", add_node("Transpose", pixels, perm=[0, 3, 1, 2]), to=TensorProto.FLOAT)
    mean, deviation = (
        np.array(values, np.float32)[:, None, None] * 255
        for values in (backbone.pixel_mean, backbone.pixel_deviation)
    )
    channel_count, _, *patch_size = weights.arrays[f"{prefix}.weight"].shape
    kernel, bias = (weights.add_tensor(f"{prefix}.{name}") for name in ("weight", "bias"))
    normalized = add_node("Div", add_node("Sub", image, mean), deviation)
    tokens = add_node(
        "Reshape", add_node("Conv", normalized, kernel, bias, strides=patch_size), [channel_count, -1]
    )
    tokens = add_node("Add", add_node("Transpose", tokens, perm=[1, 0]), positions)
    return image, tokens


def merge_blank_patches(
    graph: GraphBuilder, image: str, tokens: str, grid_size: int, patch_size_px: int
) -> tuple[str, str]:
    """Returns the kept tokens, and for attention logits the log of how many patches each stands for."""
    add_node = graph.add_node
    is_sampled = np.arange(grid_size) % BLANK_STRIDE == 0
    blank = add_node("Cast", _add_blank_mask(graph, image, [patch_size_px] * 2), to=TensorProto.FLOAT)
    sampled = add_node("Mul", blank, np.outer(is_sampled, is_sampled).ravel().astype(np.float32))
    sample_size = add_node(
        "Div", add_node("ReduceSum", blank), add_node("Max", add_node("ReduceSum", sampled), 1)
    )
    sizes = add_node("Add", add_node("Sub", 1, blank), add_node("Mul", sampled, sample_size))
    is_kept = add_node("Greater", sizes, 0)
    tokens, sizes = (add_node("Compress", rows, is_kept, axis=0) for rows in (tokens, sizes))
    return tokens, add_node("Log", sizes)
