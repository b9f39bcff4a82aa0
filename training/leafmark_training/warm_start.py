"""Reads version 1.0.0's heads, which summarise 9,000 embedded views of leaves and foliage."""

from dataclasses import dataclass

import numpy as np
import onnx
from onnx import numpy_helper

from .arrays import Array
from .catalogue import SPECIES_IDS
from .paths import WARM_START_DIRECTORY

EXEMPLAR_SCALE = 20


@dataclass(frozen=True)
class WarmStart:
    """`centers` and `directions` are indexed first by leaf (0) or foliage (1)."""

    projection: Array
    centers: Array
    # 2 x species x dimensions.
    directions: Array
    # Species x clusters x dimensions, and species x clusters.
    exemplars: Array
    exemplar_weights: Array


def read_warm_start(model_name: str) -> WarmStart:
    initializers = onnx.load(WARM_START_DIRECTORY / f"{model_name}.onnx").graph.initializer
    arrays = [numpy_helper.to_array(tensor) for tensor in initializers]
    # Each matrix is stored as int8 codes followed by its steps.
    projection, directions, exemplars = (arrays[index] * arrays[index + 1] for index in (1, 3, 5))
    weights = np.exp(arrays[8])
    # A species that was added to the catalogue since then gets zero rows.
    stored_ids = (WARM_START_DIRECTORY / "species.txt").read_text().split()
    selection = (np.array(SPECIES_IDS)[:, None] == np.array(stored_ids)).astype(np.float32)
    return WarmStart(
        projection=projection,
        centers=arrays[0][:, 0],
        directions=selection @ directions.transpose(0, 2, 1),
        exemplars=np.tensordot(selection, exemplars.T.reshape(*weights.shape, -1) / EXEMPLAR_SCALE, 1),
        exemplar_weights=selection @ weights,
    )
