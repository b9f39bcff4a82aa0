"""Refits the head with a source, or every real photo of some species, left out."""

from dataclasses import dataclass

import numpy as np

from .arrays import Array
from .dataset import SYNTHETIC_SOURCE, Domain
from .gate import Gate, fit_gate
from .prototypes import SETTINGS, Prototypes, fit_prototypes
from .samples import Samples
from .views import Transform

SPECIES_FOLD_COUNT = 5
DUPLICATE_SIMILARITY = 0.95


@dataclass(frozen=True)
class Fold:
    prototypes: Prototypes
    gate: Gate
    held_out: Samples


def _is_leaf_photo(samples: Samples) -> Array:
    is_leaf_photo: Array = np.isin(samples.domains, SETTINGS) & (samples.transforms == Transform.NONE)
    return is_leaf_photo


def _fit_fold(samples: Samples, is_held_out: Array) -> Fold:
    held_out = samples.select_rows(is_held_out & _is_leaf_photo(samples))
    # One Wikimedia photo can occur in two sources, even under different specimen groups.
    foliage = held_out.embeddings[held_out.domains == Domain.FOLIAGE]
    is_duplicate = (samples.embeddings @ foliage.T > DUPLICATE_SIMILARITY).any(axis=1)
    excluded_groups = samples.specimen_groups[is_held_out | is_duplicate]
    training = samples.select_rows(~np.isin(samples.specimen_groups, excluded_groups) & ~samples.is_benchmark)
    return Fold(fit_prototypes(training), fit_gate(training), held_out)


def fit_source_folds(samples: Samples) -> list[Fold]:
    sources = np.unique(samples.sources[_is_leaf_photo(samples)])
    return [_fit_fold(samples, samples.sources == source) for source in sources]


def fit_species_folds(samples: Samples) -> list[Fold]:
    is_real = (samples.labels >= 0) & (samples.sources != SYNTHETIC_SOURCE)
    return [
        _fit_fold(samples, is_real & (samples.labels % SPECIES_FOLD_COUNT == index))
        for index in range(SPECIES_FOLD_COUNT)
    ]
