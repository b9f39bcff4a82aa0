"""The two ways in which an encoder graph holds its weights."""

import json
from abc import ABC, abstractmethod
from collections.abc import Sequence

import numpy as np
from onnx import TensorProto

from .arrays import Array
from .backbones import WEIGHTS_FILE_NAME, Backbone
from .graph_builder import GraphBuilder
from .quantization import compute_step_sizes

IMAGE_ENCODER_FILE_NAME = "image-encoder.bin"


class Checkpoint:
    """The image encoder's float32 tensors in a publisher's safetensors file, with their byte offsets."""

    def __init__(self, backbone: Backbone) -> None:
        content = np.memmap(backbone.download_weights(), np.uint8, "r")
        data_offset = 8 + int.from_bytes(content[:8].tobytes(), "little")
        entries = {
            name.removeprefix(backbone.tensor_prefix): entry
            for name, entry in json.loads(content[8:data_offset].tobytes()).items()
            if name.startswith(backbone.tensor_prefix) and name != "__metadata__"
        }
        ranges = np.array([entry["data_offsets"] for entry in entries.values()]) + data_offset
        # The server downloads only the image encoder's bytes of a file that also holds a text encoder.
        self.start_byte = int(ranges.min()) if backbone.tensor_prefix else 0
        self.file_name = IMAGE_ENCODER_FILE_NAME if backbone.tensor_prefix else WEIGHTS_FILE_NAME
        self.content = np.asarray(content[self.start_byte : ranges.max()])
        self.byte_ranges = dict(zip(entries, ranges - self.start_byte, strict=True))
        self.arrays = {
            name: self.content[start:end].view(np.float32).reshape(entries[name]["shape"])
            for name, (start, end) in self.byte_ranges.items()
        }


class WeightStorage(ABC):
    def __init__(self, checkpoint: Checkpoint) -> None:
        self.graph = GraphBuilder()
        self.checkpoint = checkpoint
        self.arrays = checkpoint.arrays

    def concatenate_arrays(self, names: Sequence[str]) -> Array:
        return np.concatenate([self.arrays[name] for name in names])

    @abstractmethod
    def add_tensor(self, name: str) -> str:
        """Adds a pretrained tensor as float32."""

    @abstractmethod
    def add_quantized_matrix(self, names: Sequence[str], input_gain: Array) -> tuple[str, Array]:
        """Returns int8 codes (inputs x outputs) and steps of the stacked matrices over `input_gain`."""


class ExternalWeights(WeightStorage):
    """Addresses the publisher's file as ONNX external data, which constant-folds to int8 at load."""

    def add_tensor(self, name: str) -> str:
        start, end = self.checkpoint.byte_ranges[name]
        tensor = TensorProto(
            data_type=TensorProto.FLOAT, dims=self.arrays[name].shape, data_location=TensorProto.EXTERNAL
        )
        location = {"location": self.checkpoint.file_name, "offset": start, "length": end - start}
        for key, value in location.items():
            tensor.external_data.add(key=key, value=str(value))
        return self.graph.add_initializer(tensor)

    def add_quantized_matrix(self, names: Sequence[str], input_gain: Array) -> tuple[str, Array]:
        add_node = self.graph.add_node
        gain = self.graph.add_constant(input_gain)
        codes, steps = [], []
        for name in names:
            steps.append(compute_step_sizes(self.arrays[name] / input_gain))
            scaled = add_node("Div", self.add_tensor(name), gain)
            codes.append(
                add_node("QuantizeLinear", scaled, steps[-1], np.zeros_like(steps[-1], np.int8), axis=0)
            )
        stacked = add_node("Concat", *codes, axis=0) if len(codes) > 1 else codes[0]
        return add_node("Transpose", stacked, perm=[1, 0]), np.concatenate(steps)


class EmbeddedWeights(WeightStorage):
    """Stores every tensor inside the graph in its final form, since folding costs a device much memory."""

    def add_tensor(self, name: str) -> str:
        return self.graph.add_constant(self.arrays[name])

    def add_quantized_matrix(self, names: Sequence[str], input_gain: Array) -> tuple[str, Array]:
        weight = self.concatenate_arrays(names) / input_gain
        steps = compute_step_sizes(weight)
        return self.graph.add_constant(np.round(weight.T / steps).astype(np.int8)), steps
