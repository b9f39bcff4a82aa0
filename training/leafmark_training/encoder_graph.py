"""Writes DINOv2 as an ONNX graph of standard operators whose linear layers run in int8."""

from collections.abc import Sequence

import numpy as np
from onnx import TensorProto, helper

from .arrays import Array
from .backbones import ATTENTION_HEAD_SIZE, LAYER_COUNT, PATCH_SIZE_PX, PIXEL_DEVIATION, PIXEL_MEAN
from .preprocessing import INPUT_SHAPE, INPUT_SIZE_PX
from .quantization import ActivationStatistics, compute_input_gain, round_to_half
from .weight_storage import POSITIONS_NAME, WeightStorage

GRID_SIZE = INPUT_SIZE_PX // PATCH_SIZE_PX


class EncoderGraph:
    def __init__(self, weights: WeightStorage, statistics: Sequence[ActivationStatistics]) -> None:
        self._weights = weights
        self._graph = weights.graph
        self._statistics = iter(statistics)
        self._hidden_size = weights.arrays[POSITIONS_NAME].shape[-1]

    def build_model(self) -> bytes:
        tokens = self._add_patch_embedding("pixels")
        for index in range(LAYER_COUNT):
            tokens = self._add_block(tokens, f"encoder.layer.{index}", is_last=index == LAYER_COUNT - 1)
        embedding = self._graph.add_node("LpNormalization", self._add_layer_norm(tokens, "layernorm"))
        return self._graph.serialize_model(
            helper.make_tensor_value_info("pixels", TensorProto.UINT8, [1, *INPUT_SHAPE]),
            {"embedding": (embedding, [1, self._hidden_size])},
        )

    def _add_patch_embedding(self, pixels: str) -> str:
        add_node, add_tensor = self._graph.add_node, self._weights.add_tensor
        image = add_node("Cast", add_node("Transpose", pixels, perm=[0, 3, 1, 2]), to=TensorProto.FLOAT)
        image = add_node(
            "Div", add_node("Sub", image, PIXEL_MEAN[:, None, None]), PIXEL_DEVIATION[:, None, None]
        )
        kernel, bias = (
            add_tensor(f"embeddings.patch_embeddings.projection.{name}") for name in ("weight", "bias")
        )
        patches = add_node("Conv", image, kernel, bias, strides=[PATCH_SIZE_PX] * 2)
        patches = add_node("Add", patches, self._weights.add_position_grid(GRID_SIZE))
        patches = add_node("Transpose", add_node("Reshape", patches, [self._hidden_size, -1]), perm=[1, 0])
        class_token = (
            self._weights.arrays["embeddings.cls_token"][0] + self._weights.arrays[POSITIONS_NAME][:, 0]
        )
        return add_node("Concat", class_token, patches, axis=0)

    def _add_block(self, tokens: str, prefix: str, *, is_last: bool) -> str:
        add_node = self._graph.add_node
        attention_scale, mlp_scale = (
            self._weights.arrays[f"{prefix}.layer_scale{n}.lambda1"] for n in (1, 2)
        )
        context = self._add_attention(
            self._add_layer_norm(tokens, f"{prefix}.norm1"), f"{prefix}.attention.attention"
        )
        if is_last:
            # Only the class token is output, so the patch tokens need no further work.
            tokens, context = (add_node("Slice", tensor, [0], [1]) for tensor in (tokens, context))
        tokens = add_node(
            "Add", tokens, self._add_linear(context, [f"{prefix}.attention.output.dense"], attention_scale)
        )
        hidden = self._add_linear(self._add_layer_norm(tokens, f"{prefix}.norm2"), [f"{prefix}.mlp.fc1"])
        return add_node(
            "Add", tokens, self._add_linear(add_node("Gelu", hidden), [f"{prefix}.mlp.fc2"], mlp_scale)
        )

    def _add_attention(self, tokens: str, prefix: str) -> str:
        add_node = self._graph.add_node
        scale = np.repeat(np.array([ATTENTION_HEAD_SIZE**-0.5, 1, 1], np.float32), self._hidden_size)
        projected = self._add_linear(
            tokens, [f"{prefix}.{name}" for name in ("query", "key", "value")], scale
        )
        heads = add_node(
            "Transpose", add_node("Reshape", projected, [0, -1, ATTENTION_HEAD_SIZE]), perm=[1, 0, 2]
        )
        queries, keys, values = self._graph.add_multi_output_node("Split", 3, heads, num_outputs=3)
        attention = add_node(
            "Softmax", add_node("MatMul", queries, add_node("Transpose", keys, perm=[0, 2, 1]))
        )
        context = add_node("Transpose", add_node("MatMul", attention, values), perm=[1, 0, 2])
        return add_node("Reshape", context, [0, -1])

    def _add_layer_norm(self, tokens: str, prefix: str) -> str:
        weight, bias = (self._weights.add_tensor(f"{prefix}.{name}") for name in ("weight", "bias"))
        return self._graph.add_node("LayerNormalization", tokens, weight, bias, epsilon=1e-6)

    def _add_linear(self, tokens: str, prefixes: Sequence[str], output_scale: Array | float = 1.0) -> str:
        """Centres and rescales each input channel first: DINOv2's outliers ruin 8-bit activations."""
        graph, add_node = self._graph, self._graph.add_node
        statistics = next(self._statistics)
        weight_names = [f"{prefix}.weight" for prefix in prefixes]
        weight = self._weights.concatenate_arrays(weight_names)
        mean = round_to_half(statistics.get_mean())
        gain = compute_input_gain(weight, statistics)
        bias = self._weights.concatenate_arrays([f"{prefix}.bias" for prefix in prefixes]) + weight @ mean
        codes, steps = self._weights.add_quantized_matrix(weight_names, gain, statistics)

        tokens = add_node(
            "Mul", add_node("Sub", tokens, graph.add_half_constant(mean)), graph.add_half_constant(gain)
        )
        quantized, input_step, zero_point = graph.add_multi_output_node("DynamicQuantizeLinear", 3, tokens)
        product = add_node(
            "Cast", add_node("MatMulInteger", quantized, codes, zero_point), to=TensorProto.FLOAT
        )
        product = add_node("Mul", product, add_node("Mul", input_step, steps * output_scale))
        return add_node("Add", product, bias * output_scale)
