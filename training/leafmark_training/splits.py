"""Separates the photos that train, calibrate and test. Every split keeps specimen groups whole."""

from .dataset import NON_LEAF, OTHER_SPECIES, Photo, group_photos, hash_text

BENCHMARK_SOURCE = "leafsnap-field"


def is_test_photo(photo: Photo) -> bool:
    """Half of the specimen groups are reported on; settings and calibration are fitted to the other half."""
    return hash_text(photo.specimen_group) % 2 == 0


def select_benchmark_photos(photos: list[Photo]) -> list[Photo]:
    """Photos that no shipped model sees: one field specimen group a species, and the non-leaf test half."""
    selected = [photo for photo in photos if photo.species_id == NON_LEAF and is_test_photo(photo)]
    field_photos = [
        photo for photo in photos if photo.source == BENCHMARK_SOURCE and photo.species_id != OTHER_SPECIES
    ]
    for species_photos in group_photos(field_photos, lambda photo: photo.species_id):
        specimens = group_photos(species_photos, lambda photo: photo.specimen_group)
        if len(specimens) > 1:
            selected += min(specimens, key=lambda specimen: hash_text(specimen[0].specimen_group))
    return selected
