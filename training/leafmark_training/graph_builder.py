"""A thin layer over onnx.helper that names nodes and constants automatically."""

from collections.abc import Mapping, Sequence
from typing import Any

import numpy as np
import onnx
from onnx import TensorProto, helper, numpy_helper

from .arrays import Array

OPSET_VERSION = 20
IR_VERSION = 9

# A tensor name, an array, an int64 vector or a float32 scalar.
Operand = str | Array | list[int] | float


class GraphBuilder:
    def __init__(self) -> None:
        self._inputs: list[onnx.ValueInfoProto] = []
        self._nodes: list[onnx.NodeProto] = []
        self._initializers: list[TensorProto] = []

    def add_initializer(self, tensor: TensorProto) -> str:
        tensor.name = f"c{len(self._initializers)}"
        self._initializers.append(tensor)
        return str(tensor.name)

    def add_constant(self, values: Array) -> str:
        return self.add_initializer(numpy_helper.from_array(values))

    def add_input(self, name: str, shape: Sequence[int | None], data_type: int = TensorProto.FLOAT) -> str:
        self._inputs.append(helper.make_tensor_value_info(name, data_type, shape))
        return name

    def add_node(self, operator: str, *operands: Operand, **attributes: Any) -> str:
        return self.add_multi_output_node(operator, 1, *operands, **attributes)[0]

    def add_multi_output_node(
        self, operator: str, output_count: int, *operands: Operand, **attributes: Any
    ) -> list[str]:
        inputs = [self._resolve_operand(operand) for operand in operands]
        outputs = [f"n{len(self._nodes)}_{index}" for index in range(output_count)]
        self._nodes.append(helper.make_node(operator, inputs, outputs, **attributes))
        return outputs

    def serialize_model(self, outputs: Mapping[str, tuple[str, Sequence[int | None]]]) -> bytes:
        """`outputs` maps each output name to its float32 tensor and shape."""
        aliases = [helper.make_node("Identity", [tensor], [name]) for name, (tensor, _) in outputs.items()]
        output_infos = [
            helper.make_tensor_value_info(name, TensorProto.FLOAT, shape)
            for name, (_, shape) in outputs.items()
        ]
        graph = helper.make_graph(
            self._nodes + aliases, "leafmark", self._inputs, output_infos, self._initializers
        )
        opsets = [helper.make_opsetid("", OPSET_VERSION)]
        return bytes(
            helper.make_model(graph, ir_version=IR_VERSION, opset_imports=opsets).SerializeToString()
        )

    def _resolve_operand(self, operand: Operand) -> str:
        if isinstance(operand, str):
            return operand
        if isinstance(operand, int | float):
            return self.add_constant(np.array(operand, np.float32))
        return self.add_constant(np.array(operand, np.int64) if isinstance(operand, list) else operand)
