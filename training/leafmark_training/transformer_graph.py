"""Writes the layers of a vision transformer as standard ONNX operators, with linear layers in int8."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass

import numpy as np
from onnx import TensorProto

from .arrays import Array
from .quantization import ActivationStatistics, compute_input_gain
from .weight_storage import WeightStorage

LAYER_NORM_EPSILON = 1e-6
MAX_OUTLIER_GAIN = 2.5


@dataclass(frozen=True)
class TransformerGraph:
    weights: WeightStorage
    # One entry is consumed by each call of `add_linear`.
    statistics: Iterator[ActivationStatistics]
    # Set for an encoder in which a few tokens dwarf the others at every layer.
    has_outlier_tokens: bool = False

    def add_layer_norm(self, tokens: str, prefix: str) -> str:
        weight, bias = (self.weights.arrays[f"{prefix}.{name}"] for name in ("weight", "bias"))
        return self._add_normalization(tokens, weight, bias)

    def add_projections(self, tokens: str, norm: str, prefixes: Sequence[str], head_size: int) -> list[str]:
        """Returns scaled queries, keys and values, each heads x tokens x `head_size`."""
        graph = self.weights.graph
        channel_count = len(self.weights.arrays[f"{norm}.weight"])
        scale = np.repeat(np.array([head_size**-0.5, 1, 1], np.float32), channel_count)
        projected = self.add_linear(tokens, prefixes, norm=norm, output_scale=scale)
        heads = graph.add_node(
            "Transpose", graph.add_node("Reshape", projected, [0, -1, head_size]), perm=[1, 0, 2]
        )
        return graph.add_multi_output_node("Split", 3, heads, num_outputs=3)

    def add_attention(self, queries: str, keys: str, values: str, log_sizes: str | None = None) -> str:
        add_node = self.weights.graph.add_node
        logits = add_node("MatMul", queries, add_node("Transpose", keys, perm=[0, 2, 1]))
        attention = add_node("Softmax", add_node("Add", logits, log_sizes) if log_sizes else logits)
        context = add_node("Transpose", add_node("MatMul", attention, values), perm=[1, 0, 2])
        return add_node("Reshape", context, [0, -1])

    def add_linear(
        self,
        tokens: str,
        prefixes: Sequence[str],
        *,
        norm: str | None = None,
        output_scale: Array | float = 1.0,
    ) -> str:
        """Applies the layer norm `norm`, if any, and then the stacked linear layers `prefixes`.

        Each input channel is centred and rescaled first, since outliers ruin 8-bit activations.
        """
        add_node, arrays = self.weights.graph.add_node, self.weights.arrays
        statistics = next(self.statistics)
        weight_names = [f"{prefix}.weight" for prefix in prefixes]
        weight = self.weights.concatenate_arrays(weight_names)
        mean, gain = statistics.get_mean(), compute_input_gain(weight, statistics)
        is_mlp_output = prefixes[0].endswith("fc2")
        if is_mlp_output and self.has_outlier_tokens:
            gain = np.clip(gain, 1 / MAX_OUTLIER_GAIN, MAX_OUTLIER_GAIN)
        bias = self.weights.concatenate_arrays([f"{prefix}.bias" for prefix in prefixes]) + weight @ mean
        codes, steps = self.weights.add_quantized_matrix(weight_names, gain)

        if norm:
            tokens = self._add_normalization(
                tokens, arrays[f"{norm}.weight"] * gain, (arrays[f"{norm}.bias"] - mean) * gain
            )
        else:
            tokens = add_node("Mul", add_node("Sub", tokens, mean), gain)
        if is_mlp_output or self.has_outlier_tokens:
            # A few tokens have huge activations, so each token gets its own scale.
            amplitudes = add_node("ReduceMax", add_node("Abs", tokens), [1])
            product = self._add_int8_product(add_node("Div", tokens, amplitudes), codes, steps * output_scale)
            product = add_node("Mul", product, amplitudes)
        else:
            product = self._add_int8_product(tokens, codes, steps * output_scale)
        return add_node("Add", product, bias * output_scale)

    def _add_normalization(self, tokens: str, weight: Array, bias: Array) -> str:
        return self.weights.graph.add_node(
            "LayerNormalization", tokens, weight, bias, epsilon=LAYER_NORM_EPSILON
        )

    def _add_int8_product(self, tokens: str, codes: str, steps: Array) -> str:
        graph, add_node = self.weights.graph, self.weights.graph.add_node
        quantized, input_step, zero_point = graph.add_multi_output_node("DynamicQuantizeLinear", 3, tokens)
        product = add_node(
            "Cast", add_node("MatMulInteger", quantized, codes, zero_point), to=TensorProto.FLOAT
        )
        return add_node("Mul", product, add_node("Mul", input_step, steps))
