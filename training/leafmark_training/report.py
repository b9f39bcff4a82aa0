"""Prints what a build learns from its held-out photos. It never reads the test set."""

from collections.abc import Mapping

import numpy as np

from .arrays import Array, count_equal_rows
from .catalogue import SPECIES_IDS
from .dataset import Photo
from .samples import Samples

CONFIDENT_SCORE = 0.8
DISPUTED_GROUP_COUNT = 12


def compute_ranks(scores: Array, labels: Array) -> Array:
    ranks: Array = (scores >= scores[np.arange(len(labels)), labels, None]).sum(axis=1)
    return ranks


def print_tuning_accuracy(
    model_name: str, samples: Samples, scores: Array, tuning: Mapping[Photo, str]
) -> None:
    print(f"\n{model_name}: tuning set with each source left out (top-1 / top-5, mean of species)")
    set_names = np.array([tuning.get(view.photo, "") for view in samples.views])
    ranks, is_inside = compute_ranks(scores, samples.labels), samples.labels >= 0
    for set_name in sorted(set(set_names[is_inside]) - {""}):
        rows = is_inside & (set_names == set_name)
        weights = 1 / count_equal_rows(samples.labels[rows])
        top_1, top_5 = (100 * np.average(ranks[rows] <= count, weights=weights) for count in (1, 5))
        print(f"  {set_name} ({rows.sum()} photos): {top_1:.1f} / {top_5:.1f}")
    is_confident = scores.max(axis=1) >= CONFIDENT_SCORE
    print(
        f"  held out, at {CONFIDENT_SCORE} or more: {(is_confident & is_inside).sum()} of {is_inside.sum()}"
        f" in the catalogue, {(is_confident & is_inside & (ranks == 1)).sum()} of them right;"
        f" {(is_confident & ~is_inside).sum()} of {(~is_inside).sum()} outside it"
    )


def print_disputed_labels(samples: Samples, scores: Array) -> None:
    """Lists the specimen groups whose label scores furthest below another species."""
    groups = np.array([f"{view.photo.source} {view.photo.specimen_group}" for view in samples.views])
    disputes = []
    for group in np.unique(groups[samples.labels >= 0]):
        rows = np.flatnonzero(groups == group)
        means = scores[rows].mean(axis=0)
        description = (
            f"{samples.views[rows[0]].photo.file} (group of {len(rows)}): {SPECIES_IDS[means.argmax()]}"
        )
        disputes.append((means.max() - means[samples.labels[rows[0]]], description))
    print("\nMost disputed labels")
    for margin, description in sorted(disputes, reverse=True)[:DISPUTED_GROUP_COUNT]:
        print(f"  {description} by {margin:.2f}")
