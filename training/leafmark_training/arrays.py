"""The array type and row operations that the modules share."""

from typing import Any

import numpy as np
from numpy.typing import NDArray

Array = NDArray[Any]


def normalize_rows(rows: Array) -> Array:
    normalized: Array = rows / np.maximum(np.linalg.norm(rows, axis=-1, keepdims=True), 1e-9)
    return normalized


def count_equal_rows(*columns: Array) -> Array:
    """For each row, the number of rows that match it in all `columns`."""
    codes = np.stack([np.unique(column, return_inverse=True)[1] for column in columns], axis=1)
    _, inverse, counts = np.unique(codes, axis=0, return_inverse=True, return_counts=True)
    return counts[inverse]
