"""Decides which views of each photo are embedded."""

from collections import Counter
from math import ceil

from .dataset import OTHER_SPECIES, Domain, Photo
from .views import Transform, View

EMPTY_SURFACE_COUNT = 90
BARK_PHOTO_COUNT = 60
FOLIAGE_CROPS_PER_SPECIES = 10
MAX_CROPS_PER_PHOTO = 5


def plan_views(photos: list[Photo]) -> list[View]:
    def select_photos(*domains: Domain) -> list[Photo]:
        return [photo for photo in photos if photo.domain in domains and photo.species_id != OTHER_SPECIES]

    views = [View(photo) for photo in photos if photo.domain != Domain.BARK]
    views += [View(photo) for photo in select_photos(Domain.BARK)[:BARK_PHOTO_COUNT]]
    views += [
        View(photo, Transform.EMPTY_SURFACE) for photo in select_photos(Domain.NON_LEAF)[:EMPTY_SURFACE_COUNT]
    ]

    foliage = select_photos(Domain.FOLIAGE)
    photo_counts = Counter(photo.species_id for photo in foliage)
    for photo in foliage:
        crop_count = min(
            MAX_CROPS_PER_PHOTO, ceil(FOLIAGE_CROPS_PER_SPECIES / photo_counts[photo.species_id])
        )
        views += [View(photo, Transform.CROP, index) for index in range(crop_count)]
    return views
