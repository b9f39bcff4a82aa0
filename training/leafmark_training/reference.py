"""A backbone in PyTorch fp32: the source of activation statistics and the baseline for speed."""

from collections.abc import Iterable

import numpy as np
import torch
from transformers import AutoModel

from .arrays import Array
from .backbones import Backbone
from .quantization import ActivationStatistics


def load_reference_model(backbone: Backbone) -> torch.nn.Module:
    model: torch.nn.Module = AutoModel.from_pretrained(backbone.repository, revision=backbone.revision)
    return model.get_submodule(backbone.tensor_prefix.rstrip(".")).eval()


def run_reference_model(model: torch.nn.Module, backbone: Backbone, pixels: Array) -> Array:
    image = ((pixels / 255 - backbone.pixel_mean) / backbone.pixel_deviation).astype(np.float32)
    with torch.inference_mode():
        output = model(pixel_values=torch.from_numpy(image).permute(2, 0, 1)[None])
    embedding: Array = output.pooler_output[0].numpy()
    return embedding


def collect_activation_statistics(backbone: Backbone, images: Iterable[Array]) -> list[ActivationStatistics]:
    """Returns statistics of each distinct linear-layer input in execution order: four for each block."""
    model = load_reference_model(backbone)
    inputs: list[torch.Tensor] = []

    def record_input(_module: torch.nn.Module, arguments: tuple[torch.Tensor, ...]) -> None:
        # The query, key and value projections share one input.
        if not inputs or inputs[-1] is not arguments[0]:
            inputs.append(arguments[0])

    for module in model.modules():
        if isinstance(module, torch.nn.Linear):
            module.register_forward_pre_hook(record_input)

    statistics: list[ActivationStatistics] = []
    for pixels in images:
        inputs.clear()
        run_reference_model(model, backbone, pixels)
        statistics = statistics or [ActivationStatistics(tensor.shape[-1]) for tensor in inputs]
        for entry, tensor in zip(statistics, inputs, strict=True):
            entry.add_tokens(tensor[0].numpy())
    return statistics
