"""Fits one direction for each species and subject, pooling the evidence of every subject.

Most species have a handful of photos or none. A discriminative classifier learns that such species never
occur in real photos; class means in a whitened space do not.
"""

from dataclasses import dataclass

import numpy as np

from .arrays import Array, count_equal_rows, normalize_rows
from .catalogue import SPECIES_COUNT
from .dataset import Subject
from .exemplars import Exemplars, fit_exemplars
from .samples import PLANT_SUBJECTS, SUBJECTS, Samples
from .warm_start import WarmStart

COVARIANCE_SHRINKAGE = 0.6
DISCRIMINANT_EXPONENT = 0.4
MAX_DISCRIMINANT_VARIANCE = 4
# Above 1, this offsets the advantage of species whose few photos are much alike.
NORMALIZATION_EXPONENT = 1.3
SYNTHETIC_WEIGHT = 1.3
# The weights of a photo in the prototypes of subjects other than its own.
OTHER_SUBJECT_WEIGHT = 0.3
FOLIAGE_WEIGHT = 0.5
BARK_WEIGHT = 0.12
# By subject: the weight of a warm start, and the typical length of the mean of its unit vectors.
WARM_START_WEIGHTS = np.array([2.5, 3.5, 1.8, 1.8, 0.9, 0.4, 2.2], np.float32)
WARM_START_LENGTH = 0.45
EPSILON = 1e-9


@dataclass(frozen=True)
class Prototypes:
    projection: Array
    # Subjects x dimensions.
    centers: Array
    # Subjects x species x dimensions.
    directions: Array
    exemplars: Exemplars


class _Decomposition:
    """Splits embeddings into a domain centre, a species effect and a residual.

    A domain is a subject in real photos, synthetic photos or silhouettes.
    """

    def __init__(self, samples: Samples) -> None:
        domains = samples.subjects + len(PLANT_SUBJECTS) * (samples.is_synthetic + 2 * samples.is_silhouette)
        # Views of one species in one source are correlated, so n of them count as sqrt(n).
        weights = count_equal_rows(samples.labels, domains, samples.sources).astype(np.float32) ** -0.5
        totals = np.zeros((3 * len(PLANT_SUBJECTS), SPECIES_COUNT), np.float32)
        np.add.at(totals, (domains, samples.labels), weights)
        # The weights of a species in a domain sum to less than 1, however many photos it has.
        self.weights = weights / (totals[domains, samples.labels] + 1)

        design = np.hstack(
            [np.eye(len(totals))[domains], np.eye(SPECIES_COUNT)[samples.labels]], dtype=np.float32
        )
        ridge = np.diag(np.repeat(np.array([0.1, 1], np.float32), totals.shape))
        mean = samples.embeddings.mean(axis=0)
        weighted = design.T * weights
        coefficients = np.linalg.solve(weighted @ design + ridge, weighted @ (samples.embeddings - mean))
        self.centers = coefficients[: len(totals)] + mean
        self.effects = coefficients[len(totals) :]
        self.centered = samples.embeddings - self.centers[domains]
        residuals = samples.embeddings - self.effects[samples.labels]
        self._residuals = (residuals - np.average(residuals, 0, weights)) * np.sqrt(weights)[:, None]

    def compute_projection(self) -> Array:
        """Suppresses the directions along which one species varies, and stresses those between species."""
        covariance = self._residuals.T @ self._residuals
        covariance = covariance / np.diag(covariance).mean() + COVARIANCE_SHRINKAGE * np.eye(len(covariance))
        whitening = np.linalg.inv(np.linalg.cholesky(covariance)).T
        effects = self.effects @ whitening
        variances, axes = np.linalg.eigh(effects.T @ effects)
        gains = (
            np.minimum(variances / variances.mean() + 1, MAX_DISCRIMINANT_VARIANCE) ** DISCRIMINANT_EXPONENT
        )
        projection: Array = (whitening @ (axes * gains) @ axes.T).astype(np.float32)
        return projection


def _get_subject_affinities() -> Array:
    """The subject of the photo being scored x the subject of a training photo."""
    affinities = np.full((len(PLANT_SUBJECTS),) * 2, OTHER_SUBJECT_WEIGHT, np.float32)
    affinities[:, SUBJECTS.index(Subject.FOLIAGE)] = FOLIAGE_WEIGHT
    bark = SUBJECTS.index(Subject.BARK)
    affinities[bark] = affinities[:, bark] = BARK_WEIGHT
    np.fill_diagonal(affinities, 1)
    return affinities


def fit_prototypes(samples: Samples, warm_start: WarmStart | None = None) -> Prototypes:
    """With `warm_start`, adds `samples` to its prototypes, in its space."""
    samples = samples.select_rows(samples.labels >= 0)
    parts = _Decomposition(samples)
    projection = warm_start.projection if warm_start else parts.compute_projection()
    rows, labels = normalize_rows(parts.centered @ projection), samples.labels
    weights = _get_subject_affinities()[:, samples.subjects] * parts.weights
    weights[:, ~samples.is_real] *= SYNTHETIC_WEIGHT
    membership = np.eye(SPECIES_COUNT, dtype=np.float32)[labels].T
    sums = np.stack([(membership * subject_weights) @ rows for subject_weights in weights])
    totals = weights @ membership.T
    centers = parts.centers[: len(PLANT_SUBJECTS)]

    if warm_start:
        centers = np.concatenate([warm_start.centers, centers[2:]])
        directions = warm_start.directions[np.minimum(np.arange(len(PLANT_SUBJECTS)), 1)]
        exemplar_weights = WARM_START_WEIGHTS[:, None, None] * warm_start.exemplar_weights
        sums += WARM_START_WEIGHTS[:, None, None] * WARM_START_LENGTH * directions
        totals += exemplar_weights.sum(axis=2)
        rows = np.concatenate([rows, *warm_start.exemplars])
        labels = np.concatenate([labels, np.arange(SPECIES_COUNT).repeat(exemplar_weights.shape[2])])
        weights = np.hstack([weights, exemplar_weights.reshape(len(weights), -1)])

    means = sums / (totals[..., None] + EPSILON)
    lengths = np.linalg.norm(means, axis=2, keepdims=True) + EPSILON
    directions = means / lengths * (lengths / lengths.mean()) ** (1 - NORMALIZATION_EXPONENT)
    return Prototypes(projection, centers, directions, fit_exemplars(rows, labels, weights))
