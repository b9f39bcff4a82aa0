"""Fits one direction for each species and photo setting, pooling the evidence of every domain.

Most species have a handful of photos or none. A discriminative classifier learns that such species never
occur in real photos; class means in a whitened space do not.
"""

from dataclasses import dataclass

import numpy as np

from .arrays import Array, count_equal_rows, normalize_rows
from .catalogue import SPECIES_COUNT
from .dataset import Domain
from .exemplars import Exemplars, fit_exemplars
from .samples import Samples

SETTINGS = (Domain.PLAIN, Domain.FOLIAGE)

# Each domain's weight in the prototypes of each setting. The settings' own domains come first.
DOMAIN_WEIGHTS = {
    Domain.PLAIN: (1.0, 0.4),
    Domain.FOLIAGE: (0.5, 1.0),
    Domain.OTHER_PART: (0.1, 0.4),
    Domain.SILHOUETTE: (0.4, 0.1),
    Domain.SYNTHETIC_PLAIN: (0.6, 0.3),
    Domain.SYNTHETIC_FOLIAGE: (0.1, 0.3),
}
COVARIANCE_SHRINKAGE = 0.2
DISTILLATION_RIDGE = 0.3
TEACHER_WEIGHT = 0.5
# Offsets the advantage of species that have real photos in the setting.
EVIDENCE_PENALTY = 0.03
CLUSTER_COUNT = 24
# The built-in model must stay under 15 MB.
DISTILLED_CLUSTER_COUNT = 3
EPSILON = 1e-9


@dataclass(frozen=True)
class Prototypes:
    """All but `projection` are indexed by setting first."""

    projection: Array
    centers: Array
    directions: Array
    offsets: Array
    exemplars: Exemplars

    def compute_similarities(self, embeddings: Array) -> Array:
        """Returns settings x embeddings x species."""
        projected = normalize_rows((embeddings - self.centers) @ self.projection)
        similarities: Array = projected @ self.directions + self.offsets
        similarities += self.exemplars.compute_similarities(projected)
        return similarities


class _SpeciesMeans:
    """Decomposes embeddings into a domain centre, a species effect and a residual."""

    def __init__(self, embeddings: Array, samples: Samples) -> None:
        domains = (samples.domains[:, None] == np.array(list(DOMAIN_WEIGHTS))).argmax(axis=1)
        # Views of one species in one source are correlated, so n of them count as sqrt(n).
        weights = (
            count_equal_rows(samples.labels, domains, samples.sources)[:, None].astype(np.float32) ** -0.5
        )
        sums = np.zeros((len(DOMAIN_WEIGHTS), SPECIES_COUNT, embeddings.shape[1]), np.float32)
        totals = np.zeros_like(sums[..., :1])
        np.add.at(sums, (domains, samples.labels), embeddings * weights)
        np.add.at(totals, (domains, samples.labels), weights)
        means = sums / (totals + EPSILON)
        self.evidence = totals / (totals + 1)

        # Domains cover different species, so centres and species effects are estimated alternately.
        effects = np.zeros_like(means[0])
        for _ in range(8):
            self.centers = _average(means - effects, self.evidence, axis=1)[:, None]
            effects = (self.evidence * (means - self.centers)).sum(axis=0) / (self.evidence.sum(axis=0) + 0.3)
        self.means = means - self.centers
        self.centered = embeddings - self.centers[domains, 0]
        self.weights = weights[:, 0]
        self._residuals = (self.centered - effects[samples.labels]) * np.sqrt(weights)

    def compute_whitening(self) -> Array:
        """Suppresses the directions along which one species varies: background, pose, light and source."""
        covariance = self._residuals.T @ self._residuals
        covariance = covariance / np.diag(covariance).mean() + COVARIANCE_SHRINKAGE * np.eye(len(covariance))
        return np.linalg.inv(np.linalg.cholesky(covariance)).T.astype(np.float32)


def _average(values: Array, weights: Array, axis: int) -> Array:
    average: Array = (values * weights).sum(axis=axis) / (weights.sum(axis=axis) + EPSILON)
    return average


def _pool_domains(means: Array, evidence: Array, setting_index: int) -> Array:
    weights = evidence * np.array(list(DOMAIN_WEIGHTS.values()))[:, setting_index, None, None]
    return normalize_rows(_average(means, weights, axis=0))


def _distill(student: _SpeciesMeans, teacher: _SpeciesMeans) -> tuple[Array, Array]:
    """Regresses the teacher's whitened embeddings on the student's. Returns projection and means."""
    whitening = teacher.compute_whitening()
    gram = student.centered.T @ student.centered
    moments = student.centered.T @ teacher.centered @ whitening
    regression = np.linalg.solve(gram + DISTILLATION_RIDGE * np.eye(len(gram)), moments)
    # The predictions span only as many dimensions as the student has.
    basis = np.linalg.qr(regression.T).Q
    means = (1 - TEACHER_WEIGHT) * student.means @ regression + TEACHER_WEIGHT * teacher.means @ whitening
    return regression @ basis, means @ basis


def fit_prototypes(samples: Samples) -> Prototypes:
    samples = samples.select_rows((samples.labels >= 0) & np.isin(samples.domains, list(DOMAIN_WEIGHTS)))
    species = _SpeciesMeans(samples.embeddings, samples)
    if samples.teacher_embeddings is None:
        projection = species.compute_whitening()
        means = species.means @ projection
        cluster_count = CLUSTER_COUNT
    else:
        projection, means = _distill(species, _SpeciesMeans(samples.teacher_embeddings, samples))
        cluster_count = DISTILLED_CLUSTER_COUNT
    sample_directions = normalize_rows(species.centered @ projection)
    return Prototypes(
        projection=projection,
        centers=species.centers[: len(SETTINGS)],
        directions=np.stack(
            [_pool_domains(means, species.evidence, index).T for index in range(len(SETTINGS))]
        ),
        offsets=-EVIDENCE_PENALTY * species.evidence[: len(SETTINGS)].transpose(0, 2, 1),
        exemplars=fit_exemplars(sample_directions, samples.labels, species.weights, cluster_count),
    )
