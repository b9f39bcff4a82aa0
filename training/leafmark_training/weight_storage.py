"""The two ways in which an encoder graph holds its weights. Both constant-fold to int8 at load."""

import json
from abc import ABC, abstractmethod
from collections.abc import Sequence
from pathlib import Path

import numpy as np
import torch
from onnx import TensorProto
from safetensors.numpy import load_file

from .arrays import Array
from .backbones import WEIGHTS_FILE_NAME
from .graph_builder import GraphBuilder
from .quantization import ActivationStatistics, quantize_with_gptq

POSITIONS_NAME = "embeddings.position_embeddings"
PRETRAINED_GRID_SIZE = 37
# Seven bits: without VNNI, x86 sums pairs of uint8 x int8 products in a saturating int16.
MAX_INT8_CODE = 63
PACKED_BIT_COUNT = 5


class WeightStorage(ABC):
    def __init__(self, graph: GraphBuilder, weights_path: Path) -> None:
        self.graph = graph
        self.arrays = load_file(weights_path)

    def concatenate_arrays(self, names: Sequence[str]) -> Array:
        return np.concatenate([self.arrays[name] for name in names])

    @abstractmethod
    def add_tensor(self, name: str) -> str:
        """Adds a pretrained tensor as float32."""

    @abstractmethod
    def add_position_grid(self, grid_size: int) -> str:
        """Adds the patch position embeddings as 1 x channels x `grid_size` x `grid_size`."""

    @abstractmethod
    def add_quantized_matrix(
        self, names: Sequence[str], input_gain: Array, statistics: ActivationStatistics
    ) -> tuple[str, Array]:
        """Returns int8 codes (inputs x outputs) and steps of the stacked matrices over `input_gain`."""


class ExternalWeights(WeightStorage):
    """Addresses the publisher's safetensors file as ONNX external data."""

    def __init__(self, graph: GraphBuilder, weights_path: Path) -> None:
        super().__init__(graph, weights_path)
        with weights_path.open("rb") as file:
            self._header = json.loads(file.read(int.from_bytes(file.read(8), "little")))
            self._data_offset = file.tell()

    def add_tensor(self, name: str) -> str:
        start, end = self._header[name]["data_offsets"]
        tensor = TensorProto(
            data_type=TensorProto.FLOAT, dims=self.arrays[name].shape, data_location=TensorProto.EXTERNAL
        )
        location = {"location": WEIGHTS_FILE_NAME, "offset": self._data_offset + start, "length": end - start}
        for key, value in location.items():
            tensor.external_data.add(key=key, value=str(value))
        return self.graph.add_initializer(tensor)

    def add_position_grid(self, grid_size: int) -> str:
        add_node = self.graph.add_node
        grid = add_node("Slice", self.add_tensor(POSITIONS_NAME), [1], [1 + PRETRAINED_GRID_SIZE**2], [1])
        grid = add_node("Reshape", grid, [1, PRETRAINED_GRID_SIZE, PRETRAINED_GRID_SIZE, -1])
        shape = [1, self.arrays[POSITIONS_NAME].shape[-1], grid_size, grid_size]
        return add_node("Resize", add_node("Transpose", grid, perm=[0, 3, 1, 2]), "", "", shape, mode="cubic")

    def add_quantized_matrix(
        self, names: Sequence[str], input_gain: Array, statistics: ActivationStatistics
    ) -> tuple[str, Array]:
        add_node = self.graph.add_node
        codes, steps = [], []
        for name in names:
            steps.append(np.maximum(np.abs(self.arrays[name] / input_gain).max(axis=1), 1e-8) / MAX_INT8_CODE)
            scaled = add_node("Div", self.add_tensor(name), self.graph.add_half_constant(input_gain))
            codes.append(
                add_node("QuantizeLinear", scaled, steps[-1], np.zeros_like(steps[-1], np.int8), axis=0)
            )
        return add_node("Transpose", add_node("Concat", *codes, axis=0), perm=[1, 0]), np.concatenate(steps)


class PackedWeights(WeightStorage):
    """Stores matrices inside the graph at five bits a weight, and other tensors as float16."""

    def add_tensor(self, name: str) -> str:
        return self.graph.add_half_constant(self.arrays[name])

    def add_position_grid(self, grid_size: int) -> str:
        grid = self.arrays[POSITIONS_NAME][0, 1:].T.reshape(1, -1, PRETRAINED_GRID_SIZE, PRETRAINED_GRID_SIZE)
        resized = torch.nn.functional.interpolate(torch.from_numpy(grid), grid_size, mode="bicubic")
        return self.graph.add_half_constant(resized.numpy())

    def add_quantized_matrix(
        self, names: Sequence[str], input_gain: Array, statistics: ActivationStatistics
    ) -> tuple[str, Array]:
        covariance = statistics.get_covariance() * np.outer(input_gain, input_gain)
        codes, steps = quantize_with_gptq(
            self.concatenate_arrays(names) / input_gain, covariance, PACKED_BIT_COUNT
        )

        # Eight codes are the base-32 digits of one 40-bit little-endian word.
        radix = 2**PACKED_BIT_COUNT
        digit_values = radix ** np.arange(8, dtype=np.int64)[:, None]
        words = ((codes.astype(np.int64).reshape(8, -1) + radix // 2) * digit_values).sum(axis=0)
        byte_values = 256 ** np.arange(PACKED_BIT_COUNT, dtype=np.int64)[None]
        packed = (words // byte_values.T % 256).astype(np.uint8)

        add_node = self.graph.add_node
        unpacked = add_node("MatMul", byte_values, add_node("Cast", packed, to=TensorProto.INT64))
        unpacked = add_node("Mod", add_node("Div", unpacked, digit_values), [radix])
        unpacked = add_node("Cast", add_node("Sub", unpacked, [radix // 2]), to=TensorProto.INT8)
        return add_node("Reshape", unpacked, list(codes.shape)), steps
