"""Prints the model card's figures. All come from test specimen groups, scored by exported heads."""

import numpy as np

from .arrays import Array, count_equal_rows
from .calibration import Calibration
from .catalogue import SPECIES_IDS
from .cross_validation import Fold
from .head_graph import build_head, run_head
from .prototypes import SETTINGS

LOW_SCORE = 0.3
HIGH_SCORE = 0.8
SCORE_BANDS = ((0, LOW_SCORE), (LOW_SCORE, 0.5), (0.5, HIGH_SCORE), (HIGH_SCORE, 1))
MIN_PHOTOS_FOR_VERDICT = 3
MIN_PHOTOS_PER_SOURCE_ROW = 15


def compute_ranks(scores: Array, labels: Array) -> Array:
    """The one-based rank of each row's label; ties count against it."""
    ranks: Array = (scores >= np.take_along_axis(scores, labels[:, None], axis=1)).sum(axis=1)
    return ranks


class FoldReport:
    def __init__(self, folds: list[Fold], calibration: Calibration) -> None:
        tests = [fold.held_out.select_rows(fold.held_out.is_test) for fold in folds]
        heads = (build_head(fold.prototypes, fold.gate, calibration) for fold in folds)
        scores = np.concatenate(
            [run_head(head, test.embeddings) for head, test in zip(heads, tests, strict=True)]
        )
        labels = np.concatenate([test.labels for test in tests])
        in_catalogue = labels >= 0
        self._labels = labels[in_catalogue]
        self._domains = np.concatenate([test.domains for test in tests])[in_catalogue]
        self._sources = np.concatenate([test.sources for test in tests])[in_catalogue]
        self._ranks = compute_ranks(scores[in_catalogue], self._labels)
        self._top_scores = scores[in_catalogue].max(axis=1)
        self._other_species_scores = scores[~in_catalogue]

    def print_accuracy(self, title: str) -> None:
        for setting in SETTINGS:
            self._print_accuracy_row(f"{title}, {setting}", self._domains == setting)
        self._print_accuracy_row(f"{title}, both", np.isin(self._domains, SETTINGS))

    def print_sources(self) -> None:
        for source, count in zip(*np.unique(self._sources, return_counts=True), strict=True):
            if count >= MIN_PHOTOS_PER_SOURCE_ROW:
                self._print_accuracy_row(f"  {source}", self._sources == source)

    def print_calibration(self) -> None:
        for low, high in SCORE_BANDS:
            in_band = (self._top_scores >= low) & (self._top_scores <= high)
            correct_share = (self._ranks[in_band] == 1).mean()
            print(f"Top score {low} to {high}: {in_band.mean():.1%} of photos, {correct_share:.1%} right")
        print_rejection("Leaves outside the catalogue", self._other_species_scores)

    def print_species(self) -> None:
        ranks = {
            species_id: self._ranks[self._labels == label] for label, species_id in enumerate(SPECIES_IDS)
        }
        weak_ids = [
            species_id
            for species_id, values in ranks.items()
            if len(values) >= MIN_PHOTOS_FOR_VERDICT and (values <= 5).mean() < 0.5
        ]
        print("Top-5 under 50%:", *weak_ids)
        print("No test photo:", *(species_id for species_id, values in ranks.items() if len(values) == 0))

    def _print_accuracy_row(self, title: str, mask: Array) -> None:
        weights = 1 / count_equal_rows(self._labels[mask])
        top_1, top_5 = (np.average(self._ranks[mask] <= limit, weights=weights) for limit in (1, 5))
        species_count = len(set(self._labels[mask]))
        print(f"{title}: top-1 {top_1:.1%}, top-5 {top_5:.1%} ({mask.sum()} photos, {species_count} species)")


def print_rejection(title: str, scores: Array) -> None:
    top_scores = scores.max(axis=1)
    print(
        f"{title}: {(top_scores < LOW_SCORE).mean():.1%} below {LOW_SCORE},",
        f"{(top_scores >= HIGH_SCORE).mean():.1%} at {HIGH_SCORE} or more ({len(scores)} photos)",
    )
