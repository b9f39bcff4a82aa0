"""Embedded views, as parallel arrays."""

from dataclasses import dataclass, replace
from typing import Self

import numpy as np

from .arrays import Array
from .catalogue import SPECIES_IDS
from .dataset import SYNTHETIC_SOURCE, Subject
from .views import View

SUBJECTS = list(Subject)
PLANT_SUBJECTS = SUBJECTS[:-1]
UNKNOWN = -1


@dataclass(frozen=True)
class Samples:
    views: Array
    embeddings: Array
    # Indexes into SPECIES_IDS, or UNKNOWN outside the catalogue.
    labels: Array
    # Indexes into SUBJECTS, or UNKNOWN.
    subjects: Array
    sources: Array
    is_synthetic: Array
    is_silhouette: Array

    @property
    def is_real(self) -> Array:
        return ~self.is_synthetic & ~self.is_silhouette

    def select_rows(self, rows: Array) -> Self:
        return replace(self, **{name: column[rows] for name, column in vars(self).items()})


def create_samples(views: list[View], embeddings: Array) -> Samples:
    photos = [view.photo for view in views]
    labels = {species_id: index for index, species_id in enumerate(SPECIES_IDS)}
    return Samples(
        views=np.array(views),
        embeddings=embeddings,
        labels=np.array([labels.get(photo.species_id, UNKNOWN) for photo in photos]),
        subjects=np.array([SUBJECTS.index(photo.subject) if photo.subject else UNKNOWN for photo in photos]),
        sources=np.array([photo.source for photo in photos]),
        is_synthetic=np.array([photo.source == SYNTHETIC_SOURCE for photo in photos]),
        is_silhouette=np.array([photo.is_silhouette for photo in photos]),
    )
