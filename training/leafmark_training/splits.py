"""Separates the photos that train, tune and test, by the frozen lists in training/splits."""

import csv
from dataclasses import dataclass
from pathlib import Path

from .dataset import NO_PLANT, OTHER_SPECIES, SYNTHETIC_SOURCE, Photo, hash_text
from .duplicates import find_copies
from .paths import SPLITS_DIRECTORY

FOLD_COUNT = 5
UNLISTED_TUNING_COUNT = 400


@dataclass(frozen=True)
class Splits:
    """`test` and `tuning` map each photo to the name of its set."""

    test: dict[Photo, str]
    # A subset of `training`. Each is scored by a head that was fitted without its source family.
    tuning: dict[Photo, str]
    training: list[Photo]
    # Training photos whose activations set the encoders' quantisation ranges.
    quantization: list[Photo]


def get_holdout_key(photo: Photo) -> str:
    """The tree, or the whole taxon of a plant outside the catalogue whose group starts with "taxon:"."""
    return photo.specimen_group.split(":")[0] if photo.species_id == OTHER_SPECIES else photo.specimen_group


def get_fold(photo: Photo) -> int:
    """The cross-validation fold of the photo's source family, or -1 for a photo that is never held out."""
    return -1 if photo.source == SYNTHETIC_SOURCE else hash_text(photo.source_family) % FOLD_COUNT


def _read_list(path: Path, photos: list[Photo]) -> dict[Photo, str]:
    with path.open(encoding="utf-8", newline="") as file:
        set_names = {row["file"]: row["set"] for row in csv.DictReader(file)}
    return {photo: set_names[photo.file] for photo in photos if photo.file in set_names}


def split_photos(photos: list[Photo], directory: Path = SPLITS_DIRECTORY) -> Splits:
    """Training gets no photo of a test tree, no copy of a test photo, and one copy of any other photo."""
    test = _read_list(directory / "test.csv", photos)
    test_keys = {get_holdout_key(photo) for photo in test}
    remaining = [photo for photo in photos if get_holdout_key(photo) not in test_keys]
    excluded = find_copies([*test, *remaining]) | set(_read_list(directory / "mislabelled.csv", photos))
    training = [photo for photo in remaining if photo not in excluded]
    tuning = _read_list(directory / "tuning.csv", training)
    if not tuning:
        plants = [photo for photo in training if photo.species_id != NO_PLANT and not photo.is_silhouette]
        tuning = dict.fromkeys(plants[:UNLISTED_TUNING_COUNT], "unlisted")
    return Splits(
        test, tuning, training, list(_read_list(directory / "quantization.csv", training) or tuning)
    )
