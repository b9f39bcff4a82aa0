"""Post-training quantisation: SmoothQuant-style channel scaling (Xiao et al. 2022) and 7-bit weights."""

import numpy as np

from .arrays import Array

SMOOTHING_STRENGTH = 0.5
# Seven bits: without VNNI, x86 sums pairs of uint8 x int8 products in a saturating int16.
MAX_WEIGHT_CODE = 63


class ActivationStatistics:
    """Running per-channel statistics of one linear layer's input."""

    def __init__(self, channel_count: int) -> None:
        self._token_count = 0
        self._sum = np.zeros(channel_count)
        self._minimum = np.full(channel_count, np.inf)
        self._maximum = np.full(channel_count, -np.inf)

    def add_tokens(self, tokens: Array) -> None:
        self._token_count += len(tokens)
        self._sum += tokens.sum(axis=0)
        np.minimum(self._minimum, tokens.min(axis=0), out=self._minimum)
        np.maximum(self._maximum, tokens.max(axis=0), out=self._maximum)

    def get_mean(self) -> Array:
        return (self._sum / self._token_count).astype(np.float32)

    def get_amplitude(self) -> Array:
        amplitude: Array = np.maximum(self._maximum - self.get_mean(), self.get_mean() - self._minimum)
        return amplitude


def compute_input_gain(weight: Array, statistics: ActivationStatistics) -> Array:
    """Per-channel gain that moves outliers from the activations into `weight` (outputs x inputs)."""
    amplitude = np.maximum(statistics.get_amplitude(), 1e-3)
    weight_amplitude = np.maximum(np.abs(weight).max(axis=0), 1e-5)
    gain = weight_amplitude ** (1 - SMOOTHING_STRENGTH) / amplitude**SMOOTHING_STRENGTH
    clipped: Array = np.clip(gain / np.median(gain), 1e-2, 1e2).astype(np.float32)
    return clipped


def compute_step_sizes(weight: Array) -> Array:
    """One quantisation step for each row of `weight`."""
    steps: Array = np.maximum(np.abs(weight).max(axis=1), 1e-8) / MAX_WEIGHT_CODE
    return steps
