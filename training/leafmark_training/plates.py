"""Checks that the guide's leaf plates resemble their species, with a head that has seen only real photos."""

from collections import Counter

import numpy as np

from .arrays import normalize_rows
from .catalogue import CONIFER_IDS, SPECIES_IDS
from .dataset import SYNTHETIC_SOURCE, Photo, Subject
from .encoders import build_encoder
from .paths import PLATES_DIRECTORY
from .prototypes import fit_prototypes
from .report import compute_ranks
from .samples import SUBJECTS, create_samples
from .splits import split_photos
from .view_plan import BUILT_IN_LIMITS, DEFAULT_LIMIT, limit_photos
from .views import View

MIN_PHOTO_COUNT = 20


def _create_plate_view(species_id: str) -> View:
    file = f"{species_id}/{'needle' if species_id in CONIFER_IDS else 'leaf'}.webp"
    return View(Photo(PLATES_DIRECTORY / file, file, species_id, SYNTHETIC_SOURCE, file, Subject.LEAF))


def check_plates(photos: list[Photo], thread_count: int) -> None:
    splits = split_photos(photos)
    encoder = build_encoder("built-in", splits.quantization, thread_count)
    leaves = [
        photo
        for photo in splits.training
        if photo.subject in (Subject.LEAF, Subject.FOLIAGE) and not photo.is_silhouette
    ]
    views = [View(photo) for photo in limit_photos(leaves, BUILT_IN_LIMITS, DEFAULT_LIMIT)]
    prototypes = fit_prototypes(create_samples(views, encoder.embed_views(views)))

    photo_counts = Counter(photo.species_id for photo in leaves)
    labels = np.flatnonzero([photo_counts[species_id] >= MIN_PHOTO_COUNT for species_id in SPECIES_IDS])
    embeddings = encoder.embed_views([_create_plate_view(SPECIES_IDS[label]) for label in labels])
    subject = SUBJECTS.index(Subject.LEAF)
    directions = normalize_rows((embeddings - prototypes.centers[subject]) @ prototypes.projection)
    similarities = directions @ prototypes.directions[subject].T
    ranks = compute_ranks(similarities, labels)
    for label, rank, best_label in zip(labels, ranks, similarities.argmax(axis=1), strict=True):
        if rank > 5:
            print(f"{SPECIES_IDS[label]}: rank {rank}, taken for {SPECIES_IDS[best_label]}")
    print(f"In the top five: {(ranks <= 5).sum()} of {len(ranks)} plates ({(ranks <= 5).mean():.1%})")
