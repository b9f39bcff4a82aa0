"""Decides which views of which training photos each encoder embeds."""

from collections.abc import Mapping
from dataclasses import replace
from functools import cache

from .dataset import (
    NO_PLANT,
    OTHER_SPECIES,
    SYNTHETIC_SOURCE,
    Photo,
    Subject,
    group_photos,
    interleave_groups,
)
from .paths import WARM_START_DIRECTORY
from .splits import Splits
from .views import Transform, View

EMPTY_SURFACE_COUNT = 60
EMPTY_CORNER_COUNT = 120
DEFAULT_LIMIT = 100
# Photos a species, by source. These sources' photos are much alike, so more cost time and teach little.
BUILT_IN_LIMITS = {
    "aveiro-leaves": 6,
    "bark101": 6,
    "bark101-inferred": 6,
    "flavia": 6,
    "germantrees": 8,
    "imageclef2011-photo": 8,
    "imageclef2011-scan": 10,
    "imageclef2013": 8,
    "kew-100-silhouettes": 4,
    "leafsnap-field": 10,
    "leafsnap-lab": 5,
    "mccumber-grids": 10,
    "swedish-leaf": 10,
    "uci-leaf": 8,
    NO_PLANT: 400,
    OTHER_SPECIES: 20,
}
# The medium encoder takes three times as long.
MEDIUM_LIMITS = BUILT_IN_LIMITS | {
    "bark101": 3,
    "bark101-inferred": 3,
    "floraquiz": 3,
    "imageclef2011-photo": 4,
    "imageclef2011-scan": 8,
    "mccumber-grids": 6,
    "weedscan": 3,
    NO_PLANT: 0,
    OTHER_SPECIES: 0,
}
MEDIUM_SYNTHETIC_LIMIT = 3


def limit_photos(photos: list[Photo], limits: Mapping[str, int], default_limit: int) -> list[Photo]:
    """Caps each species in each source, taking from its specimen groups in turn."""
    selected = []
    for cell in group_photos(photos, lambda photo: (photo.species_id, photo.source)):
        limit = limits.get(cell[0].species_id, limits.get(cell[0].source, default_limit))
        selected += interleave_groups(group_photos(cell, lambda photo: photo.specimen_group))[:limit]
    return selected


@cache
def _read_warm_start_sources() -> set[str]:
    return set((WARM_START_DIRECTORY / "sources.txt").read_text().split())


def is_in_warm_start(photo: Photo) -> bool:
    """Whether the warm start was fitted on this photo or on others of its kind and source."""
    if photo.source == SYNTHETIC_SOURCE:
        return photo.subject in (Subject.LEAF, Subject.FOLIAGE)
    return photo.source in _read_warm_start_sources() and photo.subject not in (Subject.BARK, Subject.TWIG)


def _list_views(photos: list[Photo]) -> list[View]:
    return [View(photo) for photo in dict.fromkeys(photos)]


def plan_built_in_views(splits: Splits, synthetic_photos: list[Photo]) -> list[View]:
    photos = [
        *splits.tuning,
        *limit_photos(splits.training, BUILT_IN_LIMITS, DEFAULT_LIMIT),
        *synthetic_photos,
    ]
    # An empty surface takes only its random seed and its label from the photo.
    seeds = [photo for photo in photos if photo.species_id == NO_PLANT][:EMPTY_SURFACE_COUNT]
    leaves = [photo for photo in splits.training if photo.subject == Subject.LEAF and not photo.is_silhouette]
    papers = [
        replace(photo, species_id=NO_PLANT, subject=Subject.NONE)
        for photo in leaves[:EMPTY_CORNER_COUNT]
        # These are cropped to the leaf, which leaves no empty corner.
        if photo.source != "leafsnap-lab"
    ]
    return [
        *_list_views(photos),
        *(View(photo, Transform.EMPTY_SURFACE) for photo in seeds),
        *(View(photo, Transform.EMPTY_CORNER) for photo in papers),
    ]


def plan_medium_views(splits: Splits, synthetic_photos: list[Photo], *, has_warm_start: bool) -> list[View]:
    """A subset of the built-in model's views."""
    real, synthetic = splits.training, [photo for photo in synthetic_photos if photo.species_id != NO_PLANT]
    if has_warm_start:
        real, synthetic = (
            [photo for photo in photos if not is_in_warm_start(photo)] for photos in (real, synthetic)
        )
        synthetic = limit_photos(sorted(synthetic, key=lambda photo: photo.file), {}, MEDIUM_SYNTHETIC_LIMIT)
    return _list_views([*splits.tuning, *limit_photos(real, MEDIUM_LIMITS, DEFAULT_LIMIT), *synthetic])
