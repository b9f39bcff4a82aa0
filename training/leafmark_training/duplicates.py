"""Finds photos that occur more than once, at any size or compression."""

from collections.abc import Sequence

import numpy as np
from PIL import Image

from .arrays import Array, normalize_rows
from .cache import get_or_compute, hash_bytes
from .dataset import Photo, Subject, group_photos

THUMBNAIL_SIZE_PX = 16
MIN_DUPLICATE_CORRELATION = 0.9


def _compute_fingerprint(photo: Photo) -> Array:
    def render_thumbnail() -> bytes:
        with Image.open(photo.path) as image:
            return image.convert("L").resize((THUMBNAIL_SIZE_PX, THUMBNAIL_SIZE_PX)).tobytes()

    levels = get_or_compute(f"thumbnail/{hash_bytes(photo.path.read_bytes())}", render_thumbnail)
    # Horizontal gradients, since all landscapes correlate in brightness from sky to ground.
    return np.diff(np.frombuffer(levels, np.uint8).reshape(THUMBNAIL_SIZE_PX, -1).astype(np.float32)).ravel()


def find_copies(photos: Sequence[Photo]) -> set[Photo]:
    """Photos that repeat an earlier one of their species. Skips single leaves, whose thumbnails all match."""
    copies = set()
    for group in group_photos(
        (photo for photo in photos if photo.subject != Subject.LEAF), lambda photo: photo.species_id
    ):
        fingerprints = normalize_rows(np.stack([_compute_fingerprint(photo) for photo in group]))
        is_copy = np.triu(fingerprints @ fingerprints.T > MIN_DUPLICATE_CORRELATION, 1).any(axis=0)
        copies |= {group[index] for index in np.flatnonzero(is_copy)}
    return copies
