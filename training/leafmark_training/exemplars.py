"""Summarises each species as a few cluster centres, since it has several looks: a leaf, a cone, its bark."""

from dataclasses import dataclass

import numpy as np
from scipy.cluster.hierarchy import fcluster, linkage

from .arrays import Array
from .catalogue import SPECIES_COUNT

CLUSTER_COUNT = 24
# At 1 a loose cluster would score as highly as a tight one; at 0 it would hardly score.
NORMALIZATION_EXPONENT = 0.7
EPSILON = 1e-9


@dataclass(frozen=True)
class Exemplars:
    # Species x clusters x dimensions.
    centers: Array
    # Subjects x species x clusters. Each species' weights sum to 1.
    weights: Array


def fit_exemplars(directions: Array, labels: Array, weights: Array) -> Exemplars:
    """`weights` is subjects x rows of `directions`."""
    centers = np.zeros((SPECIES_COUNT, CLUSTER_COUNT, directions.shape[1]), np.float32)
    totals = np.full((len(weights), SPECIES_COUNT, CLUSTER_COUNT), EPSILON, np.float32)
    for label in np.unique(labels):
        rows, row_weights = directions[labels == label], weights[:, labels == label]
        clusters = np.arange(len(rows))
        if len(rows) > CLUSTER_COUNT:
            clusters = fcluster(linkage(rows, "ward"), CLUSTER_COUNT, "maxclust") - 1
        membership = np.eye(CLUSTER_COUNT, dtype=np.float32)[clusters]
        totals[:, label] += row_weights @ membership
        shares = membership.T * row_weights.max(axis=0)
        centers[label] = shares @ rows / (shares.sum(axis=1, keepdims=True) + EPSILON)
    centers /= (np.linalg.norm(centers, axis=2, keepdims=True) + EPSILON) ** NORMALIZATION_EXPONENT
    return Exemplars(centers, totals / totals.sum(axis=2, keepdims=True))
