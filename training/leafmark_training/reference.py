"""The backbone in PyTorch fp32: the source of activation statistics and the baseline for speed."""

from collections.abc import Iterable

import torch
from transformers import AutoModel

from .arrays import Array
from .backbones import PIXEL_DEVIATION, PIXEL_MEAN, Backbone
from .quantization import ActivationStatistics


def load_reference_model(backbone: Backbone) -> torch.nn.Module:
    model: torch.nn.Module = AutoModel.from_pretrained(backbone.repository, revision=backbone.revision)
    return model.eval()


def compute_tokens(model: torch.nn.Module, pixels: Array) -> Array:
    batch = torch.from_numpy((pixels - PIXEL_MEAN) / PIXEL_DEVIATION).permute(2, 0, 1)[None]
    with torch.inference_mode():
        tokens: Array = model(pixel_values=batch).last_hidden_state[0].numpy()
    return tokens


def collect_activation_statistics(
    backbone: Backbone, images: Iterable[Array], *, with_covariance: bool
) -> list[ActivationStatistics]:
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
        compute_tokens(model, pixels)
        statistics = statistics or [
            ActivationStatistics(tensor.shape[-1], with_covariance=with_covariance) for tensor in inputs
        ]
        for entry, tensor in zip(statistics, inputs, strict=True):
            entry.add_tokens(tensor[0].numpy())
    return statistics
