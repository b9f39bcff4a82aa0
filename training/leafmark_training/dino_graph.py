"""Writes DINOv2 as an ONNX graph."""

from collections.abc import Sequence
from math import isqrt

import torch

from .arrays import Array
from .backbones import Backbone
from .patch_graph import add_patch_embedding, merge_blank_patches
from .quantization import ActivationStatistics
from .transformer_graph import TransformerGraph
from .weight_storage import WeightStorage

BLOCK_COUNT = 12
PATCH_SIZE_PX = 14
HEAD_SIZE = 64


def _resize_positions(positions: Array, grid_size: int) -> Array:
    grid = positions.T.reshape(1, -1, isqrt(len(positions)), isqrt(len(positions)))
    resized: Array = torch.nn.functional.interpolate(torch.tensor(grid), grid_size, mode="bicubic").numpy()
    return resized.reshape(-1, grid_size**2).T


def _add_block(layers: TransformerGraph, tokens: str, log_sizes: str, prefix: str) -> str:
    add_node = layers.weights.graph.add_node
    attention_scale, mlp_scale = (layers.weights.arrays[f"{prefix}.layer_scale{n}.lambda1"] for n in (1, 2))
    projections = [f"{prefix}.attention.attention.{name}" for name in ("query", "key", "value")]
    queries, keys, values = layers.add_projections(tokens, f"{prefix}.norm1", projections, HEAD_SIZE)
    context = layers.add_attention(queries, keys, values, log_sizes)
    update = layers.add_linear(context, [f"{prefix}.attention.output.dense"], output_scale=attention_scale)
    tokens = add_node("Add", tokens, update)
    hidden = add_node("Gelu", layers.add_linear(tokens, [f"{prefix}.mlp.fc1"], norm=f"{prefix}.norm2"))
    return add_node("Add", tokens, layers.add_linear(hidden, [f"{prefix}.mlp.fc2"], output_scale=mlp_scale))


def build_dino_graph(
    backbone: Backbone, weights: WeightStorage, statistics: Sequence[ActivationStatistics]
) -> bytes:
    layers = TransformerGraph(weights, iter(statistics))
    add_node = weights.graph.add_node
    grid_size = backbone.input_size_px // PATCH_SIZE_PX
    positions = weights.arrays["embeddings.position_embeddings"][0]
    image, tokens = add_patch_embedding(
        backbone,
        weights,
        "embeddings.patch_embeddings.projection",
        _resize_positions(positions[1:], grid_size),
    )
    tokens, log_sizes = merge_blank_patches(weights.graph, image, tokens, grid_size, PATCH_SIZE_PX)
    tokens = add_node("Concat", weights.arrays["embeddings.cls_token"][0] + positions[:1], tokens, axis=0)
    log_sizes = add_node("Pad", log_sizes, [1, 0])
    for index in range(BLOCK_COUNT):
        tokens = _add_block(layers, tokens, log_sizes, f"encoder.layer.{index}")
    class_token = layers.add_layer_norm(add_node("Slice", tokens, [0], [1]), "layernorm")
    return weights.graph.serialize_model(
        {"embedding": (add_node("LpNormalization", class_token), [1, positions.shape[1]])}
    )
