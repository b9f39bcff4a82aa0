"""Post-training quantisation: SmoothQuant-style channel scaling, and GPTQ rounding for 5-bit weights."""

import numpy as np

from .arrays import Array

SMOOTHING_STRENGTH = 0.6
GPTQ_DAMPING = 0.02
GPTQ_BLOCK_SIZE = 64


class ActivationStatistics:
    """Running per-channel statistics of one linear layer's input."""

    def __init__(self, channel_count: int, *, with_covariance: bool) -> None:
        self._token_count = 0
        self._sum = np.zeros(channel_count)
        self._minimum = np.full(channel_count, np.inf)
        self._maximum = np.full(channel_count, -np.inf)
        self._product_sum = np.zeros((channel_count, channel_count), np.float32) if with_covariance else None

    def add_tokens(self, tokens: Array) -> None:
        self._token_count += len(tokens)
        self._sum += tokens.sum(axis=0)
        np.minimum(self._minimum, tokens.min(axis=0), out=self._minimum)
        np.maximum(self._maximum, tokens.max(axis=0), out=self._maximum)
        if self._product_sum is not None:
            self._product_sum += tokens.T @ tokens

    def get_mean(self) -> Array:
        return self._sum / self._token_count

    def get_amplitude(self) -> Array:
        amplitude: Array = np.maximum(self._maximum - self.get_mean(), self.get_mean() - self._minimum)
        return amplitude

    def get_covariance(self) -> Array:
        if self._product_sum is None:
            raise ValueError("statistics were collected with with_covariance=False")
        mean = self.get_mean()
        covariance: Array = self._product_sum / self._token_count - np.outer(mean, mean)
        return covariance


def round_to_half(values: Array) -> Array:
    return values.astype(np.float16).astype(np.float32)


def compute_input_gain(weight: Array, statistics: ActivationStatistics) -> Array:
    """Per-channel gain that moves outliers from the activations into `weight` (outputs x inputs)."""
    amplitude = np.maximum(statistics.get_amplitude(), 1e-3)
    weight_amplitude = np.maximum(np.abs(weight).max(axis=0), 1e-5)
    gain = weight_amplitude ** (1 - SMOOTHING_STRENGTH) / amplitude**SMOOTHING_STRENGTH
    return round_to_half(np.clip(gain / np.median(gain), 1e-2, 1e2))


def search_step_sizes(weight: Array, limit: int) -> Array:
    """Per-row step that minimises the squared error of rounding to [-limit, limit - 1]."""
    largest_steps = np.maximum(np.abs(weight).max(axis=1, keepdims=True), 1e-8) / (limit - 1)
    candidates = np.stack([largest_steps * ratio for ratio in np.linspace(0.6, 1, 9)])
    errors = [
        ((np.clip(np.round(weight / step), -limit, limit - 1) * step - weight) ** 2).sum(axis=1)
        for step in candidates
    ]
    steps: Array = candidates[np.argmin(errors, axis=0), np.arange(len(weight)), 0]
    return steps.astype(np.float32)


def quantize_with_gptq(weight: Array, covariance: Array, bit_count: int) -> tuple[Array, Array]:
    """Returns signed codes (inputs x outputs) and per-output steps (Frantar et al. 2022).

    Each input channel's rounding error is compensated in the channels that are not yet rounded.
    """
    limit = 2 ** (bit_count - 1)
    steps = search_step_sizes(weight, limit)
    order = np.argsort(-np.diag(covariance))
    hessian = covariance[np.ix_(order, order)] + GPTQ_DAMPING * np.diag(covariance).mean() * np.eye(
        len(order)
    )
    factor = np.linalg.cholesky(np.linalg.inv(hessian)).T
    remaining = (weight.T[order] / steps).astype(np.float64)
    codes = np.zeros(remaining.shape, np.int8)
    errors = np.zeros_like(remaining)
    for start in range(0, len(order), GPTQ_BLOCK_SIZE):
        end = min(start + GPTQ_BLOCK_SIZE, len(order))
        for index in range(start, end):
            row = remaining[index] - factor[start:index, index] @ errors[start:index]
            codes[order[index]] = np.clip(np.round(row), -limit, limit - 1)
            errors[index] = (row - codes[order[index]]) / factor[index, index]
        remaining[end:] -= factor[start:end, end:].T @ errors[start:end]
    return codes, steps
