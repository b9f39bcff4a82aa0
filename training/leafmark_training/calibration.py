"""Turns similarities into probabilities, fitted on photos from sources that the prototypes have not seen."""

from dataclasses import dataclass

import numpy as np
from scipy.optimize import minimize
from scipy.special import logsumexp

from .arrays import Array, count_equal_rows
from .catalogue import HECTAD_COUNTS, SPECIES_COUNT
from .cross_validation import Fold
from .prototypes import SETTINGS

# The most widespread tree starts about twice as likely as the rarest.
LOG_PRIOR = 0.25 * np.log((HECTAD_COUNTS + 200) / (HECTAD_COUNTS.mean() + 200))
# Relative frequencies assumed for leaves outside the catalogue, and of species with no real training photo.
UNKNOWN_SPECIES_WEIGHT = 0.1
WITHHELD_SPECIES_WEIGHT = 0.25


@dataclass(frozen=True)
class Calibration:
    """One value for each setting. An extra class, "none of the species", has a constant similarity."""

    scales: Array
    unknown_similarities: Array


def _collect_validation_rows(
    folds: list[Fold], setting_index: int, weight: float
) -> tuple[Array, Array, Array]:
    """Returns similarities, labels, and species-balanced weights that sum to `weight`."""
    similarities, label_parts = [], []
    for fold in folds:
        held_out = fold.held_out
        is_validation = ~held_out.is_test & ~held_out.is_benchmark & (held_out.labels >= 0)
        rows = held_out.select_rows(is_validation & (held_out.domains == SETTINGS[setting_index]))
        similarities.append(fold.prototypes.compute_similarities(rows.embeddings)[setting_index])
        label_parts.append(rows.labels)
    labels = np.concatenate(label_parts)
    return np.concatenate(similarities), labels, weight / count_equal_rows(labels) / len(set(labels))


def _fit_setting(similarities: Array, labels: Array, weights: Array) -> Array:
    is_correct = labels[:, None] == np.arange(SPECIES_COUNT)

    def compute_loss(parameters: Array) -> float:
        scale, unknown_similarity = parameters
        logits = scale * (similarities - unknown_similarity) + LOG_PRIOR
        # With its own species removed, each photo also stands for a leaf outside the catalogue.
        unknown_loss = np.logaddexp(0, logsumexp(logits, axis=1, b=~is_correct))
        known_loss = np.logaddexp(0, unknown_loss - logits[is_correct])
        return float(weights @ (known_loss + UNKNOWN_SPECIES_WEIGHT * unknown_loss))

    parameters: Array = minimize(compute_loss, [10, 0.5], method="Nelder-Mead").x
    return parameters


def fit_calibration(source_folds: list[Fold], species_folds: list[Fold]) -> Calibration:
    parameters = []
    for index in range(len(SETTINGS)):
        source_rows = _collect_validation_rows(source_folds, index, 1)
        species_rows = _collect_validation_rows(species_folds, index, WITHHELD_SPECIES_WEIGHT)
        parameters.append(_fit_setting(*map(np.concatenate, zip(source_rows, species_rows, strict=True))))
    return Calibration(*np.transpose(parameters))
