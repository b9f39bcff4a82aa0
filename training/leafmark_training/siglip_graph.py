"""Writes SigLIP's image encoder as a chain of ONNX graphs."""

from collections.abc import Sequence

import numpy as np

from .backbones import Backbone
from .patch_graph import add_patch_embedding
from .quantization import ActivationStatistics
from .transformer_graph import TransformerGraph
from .weight_storage import Checkpoint, ExternalWeights

BLOCK_COUNT = 24
HEAD_SIZE = 64
# ONNX Runtime holds several copies of a graph's weights while it quantises them, so each graph is small.
BLOCKS_PER_GRAPH = 6


def _add_block(layers: TransformerGraph, tokens: str, prefix: str) -> str:
    add_node = layers.weights.graph.add_node
    names = [f"{prefix}.self_attn.{name}_proj" for name in "qkv"]
    queries, keys, values = layers.add_projections(tokens, f"{prefix}.layer_norm1", names, HEAD_SIZE)
    context = layers.add_attention(queries, keys, values)
    tokens = add_node("Add", tokens, layers.add_linear(context, [f"{prefix}.self_attn.out_proj"]))
    hidden = layers.add_linear(tokens, [f"{prefix}.mlp.fc1"], norm=f"{prefix}.layer_norm2")
    hidden = add_node("Gelu", hidden, approximate="tanh")
    return add_node("Add", tokens, layers.add_linear(hidden, [f"{prefix}.mlp.fc2"]))


def _add_attention_pooling(layers: TransformerGraph, tokens: str) -> str:
    """There is one constant query, so the key projection folds into it and only pooled rows are projected."""
    weights, add_node = layers.weights, layers.weights.graph.add_node

    def add_float_linear(rows: str, prefix: str) -> str:
        weight, bias = (weights.add_tensor(f"{prefix}.{name}") for name in ("weight", "bias"))
        return add_node("Gemm", rows, weight, bias, transB=1)

    query_weight, key_weight, _ = np.split(weights.arrays["head.attention.in_proj_weight"], 3)
    query_bias, _, value_bias = np.split(weights.arrays["head.attention.in_proj_bias"], 3)
    channel_count = len(query_bias)
    query = (query_weight @ weights.arrays["head.probe"].ravel() + query_bias) * HEAD_SIZE**-0.5
    probes = (query[:, None] * key_weight).reshape(-1, HEAD_SIZE, channel_count).sum(axis=1)
    logits = add_node("MatMul", probes, add_node("Transpose", tokens, perm=[1, 0]))
    pooled = add_node("MatMul", add_node("Softmax", logits), tokens)

    projections = weights.add_tensor("head.attention.in_proj_weight")
    value_weight = add_node("Slice", projections, [2 * channel_count], [3 * channel_count])
    value_weight = add_node("Reshape", value_weight, [-1, HEAD_SIZE, channel_count])
    values = add_node(
        "Reshape", add_node("MatMul", value_weight, add_node("Unsqueeze", pooled, [2])), [1, -1]
    )
    output = add_float_linear(add_node("Add", values, value_bias), "head.attention.out_proj")
    hidden = add_float_linear(layers.add_layer_norm(output, "head.layernorm"), "head.mlp.fc1")
    return add_node(
        "Add", output, add_float_linear(add_node("Gelu", hidden, approximate="tanh"), "head.mlp.fc2")
    )


def build_siglip_graphs(
    backbone: Backbone, checkpoint: Checkpoint, statistics: Sequence[ActivationStatistics]
) -> list[bytes]:
    token_count, channel_count = checkpoint.arrays["embeddings.position_embedding.weight"].shape
    remaining_statistics = iter(statistics)
    graphs = []
    for start in range(0, BLOCK_COUNT, BLOCKS_PER_GRAPH):
        weights = ExternalWeights(checkpoint)
        graph, layers = (
            weights.graph,
            TransformerGraph(weights, remaining_statistics, has_outlier_tokens=True),
        )
        if start == 0:
            positions = weights.add_tensor("embeddings.position_embedding.weight")
            _, tokens = add_patch_embedding(backbone, weights, "embeddings.patch_embedding", positions)
        else:
            tokens = graph.add_input(f"tokens{start}", [token_count, channel_count])
        end = start + BLOCKS_PER_GRAPH
        for index in range(start, end):
            tokens = _add_block(layers, tokens, f"encoder.layers.{index}")
        if end < BLOCK_COUNT:
            graphs.append(graph.serialize_model({f"tokens{end}": (tokens, [token_count, channel_count])}))
        else:
            pooled = _add_attention_pooling(layers, layers.add_layer_norm(tokens, "post_layernorm"))
            embedding = graph.add_node("LpNormalization", pooled)
            graphs.append(graph.serialize_model({"imageTextEmbedding": (embedding, [1, channel_count])}))
    return graphs
