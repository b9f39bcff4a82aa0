"""Checks that the guide's leaf plates resemble their species, with a head that has seen only real photos."""

from collections import Counter
from pathlib import Path

import numpy as np

from .catalogue import CONIFER_IDS, SPECIES_IDS
from .dataset import SYNTHETIC_SOURCE, Domain, Photo, read_manifest, subsample_photos
from .embeddings import embed_views
from .paths import PLATES_DIRECTORY
from .prototypes import SETTINGS, fit_prototypes
from .report import compute_ranks
from .samples import create_samples
from .views import View

MIN_PHOTO_COUNT = 20


def _create_plate_view(species_id: str) -> View:
    file = f"{species_id}/{'needle' if species_id in CONIFER_IDS else 'leaf'}.webp"
    return View(
        Photo(PLATES_DIRECTORY / file, file, species_id, SYNTHETIC_SOURCE, file, Domain.SYNTHETIC_PLAIN)
    )


def check_plates(dataset_directory: Path, thread_count: int) -> None:
    photos = read_manifest(dataset_directory)
    views = [
        View(photo) for photo in subsample_photos(photos) if photo.domain in (*SETTINGS, Domain.OTHER_PART)
    ]
    prototypes = fit_prototypes(create_samples(views, embed_views("large", views, thread_count), None, set()))

    photo_counts = Counter(photo.species_id for photo in photos)
    labels = np.flatnonzero([photo_counts[species_id] >= MIN_PHOTO_COUNT for species_id in SPECIES_IDS])
    embeddings = embed_views(
        "large", [_create_plate_view(SPECIES_IDS[label]) for label in labels], thread_count
    )
    similarities = prototypes.compute_similarities(embeddings)[SETTINGS.index(Domain.PLAIN)]
    ranks = compute_ranks(similarities, labels)
    for label, rank, best_label in zip(labels, ranks, similarities.argmax(axis=1), strict=True):
        if rank > 5:
            print(f"{SPECIES_IDS[label]}: rank {rank}, taken for {SPECIES_IDS[best_label]}")
    print(f"In the top five: {(ranks <= 5).sum()} of {len(ranks)} plates ({(ranks <= 5).mean():.1%})")
