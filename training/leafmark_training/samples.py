"""Embedded views, as parallel arrays."""

from dataclasses import dataclass, replace
from typing import Self

import numpy as np

from .arrays import Array
from .catalogue import SPECIES_IDS
from .dataset import Photo
from .splits import is_test_photo
from .views import View


@dataclass(frozen=True)
class Samples:
    embeddings: Array
    # The large model's embeddings of the same views, for a model that is distilled from it.
    teacher_embeddings: Array | None
    species_ids: Array
    # Indexes into SPECIES_IDS, or -1 outside the catalogue.
    labels: Array
    domains: Array
    sources: Array
    specimen_groups: Array
    transforms: Array
    is_test: Array
    is_benchmark: Array

    def select_rows(self, mask: Array) -> Self:
        return replace(
            self, **{name: column[mask] for name, column in vars(self).items() if column is not None}
        )


def create_samples(
    views: list[View], embeddings: Array, teacher_embeddings: Array | None, benchmark_photos: set[Photo]
) -> Samples:
    photos = [view.photo for view in views]
    labels = {species_id: index for index, species_id in enumerate(SPECIES_IDS)}
    return Samples(
        embeddings=embeddings,
        teacher_embeddings=teacher_embeddings,
        species_ids=np.array([photo.species_id for photo in photos]),
        labels=np.array([labels.get(photo.species_id, -1) for photo in photos]),
        domains=np.array([photo.domain for photo in photos]),
        sources=np.array([photo.source for photo in photos]),
        specimen_groups=np.array([photo.specimen_group for photo in photos]),
        transforms=np.array([view.transform for view in views]),
        is_test=np.array([is_test_photo(photo) for photo in photos]),
        is_benchmark=np.array([photo in benchmark_photos for photo in photos]),
    )
