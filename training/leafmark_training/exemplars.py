"""Summarises each species as a few cluster centres, for those with several looks (a needle and a shoot)."""

from dataclasses import dataclass

import numpy as np
from scipy.cluster.hierarchy import fcluster, linkage
from scipy.special import logsumexp

from .arrays import Array
from .catalogue import SPECIES_COUNT

SHARPNESS = 20
# At 1 a loose cluster would score as highly as a tight one; at 0 it would hardly score.
NORMALIZATION_EXPONENT = 0.7


@dataclass(frozen=True)
class Exemplars:
    # Dimensions x (species x clusters).
    centers: Array
    # Species x clusters.
    log_weights: Array

    def compute_similarities(self, directions: Array) -> Array:
        """The soft maximum of the similarity to each species' clusters."""
        similarities = (directions @ self.centers).reshape(*directions.shape[:-1], *self.log_weights.shape)
        soft_maximum: Array = logsumexp(SHARPNESS * similarities + self.log_weights, axis=-1) / SHARPNESS
        return soft_maximum


def fit_exemplars(directions: Array, labels: Array, weights: Array, cluster_count: int) -> Exemplars:
    centers = np.zeros((SPECIES_COUNT, cluster_count, directions.shape[1]), np.float32)
    totals = np.full((SPECIES_COUNT, cluster_count), 1e-9, np.float32)
    for label in np.unique(labels):
        rows, row_weights = directions[labels == label], weights[labels == label]
        clusters = np.arange(len(rows))
        if len(rows) > cluster_count:
            clusters = fcluster(linkage(rows, "ward"), cluster_count, "maxclust") - 1
        np.add.at(centers[label], clusters, rows * row_weights[:, None])
        np.add.at(totals[label], clusters, row_weights)
    centers /= totals[..., None]
    centers /= (np.linalg.norm(centers, axis=2, keepdims=True) + 1e-9) ** NORMALIZATION_EXPONENT
    return Exemplars(
        centers.reshape(-1, directions.shape[1]).T, np.log(totals / totals.sum(axis=1, keepdims=True))
    )
