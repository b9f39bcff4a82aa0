"""Reads a photo manifest."""

import csv
import hashlib
from collections import defaultdict
from collections.abc import Callable, Hashable, Iterable
from dataclasses import dataclass
from enum import StrEnum
from itertools import chain, zip_longest
from pathlib import Path

NO_PLANT = "_non-leaf"
OTHER_SPECIES = "_other-species"
SYNTHETIC_SOURCE = "synthetic"
# Sources with one of these prefixes share trees and photographers, so they are held out together.
SOURCE_FAMILIES = ("bark101", "imageclef", "leafsnap")


class Subject(StrEnum):
    """What a photo shows, in the order of PHOTO_SUBJECTS in domain/src/api/identify.ts."""

    LEAF = "leaf"
    FOLIAGE = "foliage"
    FLOWER = "flower"
    FRUIT = "fruit"
    TWIG = "twig"
    BARK = "bark"
    TREE = "tree"
    NONE = "none"


SUBJECTS_BY_PART = {
    "leaf": Subject.FOLIAGE,
    "needle": Subject.FOLIAGE,
    "flower": Subject.FLOWER,
    "fruit": Subject.FRUIT,
    "cone": Subject.FRUIT,
    "seed": Subject.FRUIT,
    "bud": Subject.TWIG,
    "bark": Subject.BARK,
    "habit": Subject.TREE,
}


@dataclass(frozen=True)
class Photo:
    path: Path
    file: str
    species_id: str
    source: str
    # One tree, or one photographer's photos of one species.
    specimen_group: str
    # None where the manifest does not name the part.
    subject: Subject | None
    author: str = ""
    is_silhouette: bool = False
    is_model_labelled: bool = False

    @property
    def source_family(self) -> str:
        return next((family for family in SOURCE_FAMILIES if self.source.startswith(family)), self.source)


def hash_text(text: str) -> int:
    return int.from_bytes(hashlib.sha256(text.encode()).digest()[:8])


def group_photos(photos: Iterable[Photo], get_key: Callable[[Photo], Hashable]) -> list[list[Photo]]:
    groups = defaultdict(list)
    for photo in photos:
        groups[get_key(photo)].append(photo)
    return list(groups.values())


def interleave_groups(groups: Iterable[list[Photo]]) -> list[Photo]:
    """Takes one photo from each group in turn."""
    return [photo for photo in chain.from_iterable(zip_longest(*groups)) if photo]


def _parse_subject(row: dict[str, str]) -> Subject | None:
    if row["speciesId"] == NO_PLANT:
        return Subject.NONE
    subject = SUBJECTS_BY_PART.get(row["part"])
    return Subject.LEAF if subject == Subject.FOLIAGE and row["background"] != "natural" else subject


def read_manifest(directory: Path) -> list[Photo]:
    """Returns the photos in a fixed pseudo-random order."""
    with (directory / "manifest.csv").open(encoding="utf-8-sig", newline="") as file:
        photos = [
            Photo(
                path=directory / row["file"],
                file=row["file"],
                species_id=row["speciesId"],
                source=row["source"],
                specimen_group=f"{row['speciesId']}/{row['specimenGroup'] or row['file']}",
                subject=_parse_subject(row),
                author=row.get("author", ""),
                is_silhouette=row["background"] == "silhouette",
                is_model_labelled=row.get("labelOrigin") == "model-labelled",
            )
            for row in csv.DictReader(file)
        ]
    return sorted(photos, key=lambda photo: hash_text(photo.file))


def hash_dataset(photos: Iterable[Photo]) -> str:
    """SHA-256 over each photo's file name, labels and content."""
    digest = hashlib.sha256()
    for photo in sorted(photos, key=lambda photo: photo.file):
        digest.update(f"{photo.file},{photo.specimen_group},{photo.source},{photo.subject}\n".encode())
        digest.update(photo.path.read_bytes())
    return digest.hexdigest()
