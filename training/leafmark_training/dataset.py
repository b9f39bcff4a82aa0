"""Reads a photo manifest and assigns each photo its role."""

import csv
import hashlib
from collections import defaultdict
from collections.abc import Callable, Hashable, Iterable
from dataclasses import dataclass
from enum import StrEnum
from itertools import chain, zip_longest
from pathlib import Path

NON_LEAF = "_non-leaf"
OTHER_SPECIES = "_other-species"
SYNTHETIC_SOURCE = "synthetic"
FOLIAGE_PARTS = {"leaf", "needle", "unknown"}

# Photos of one species in one source are near-duplicates, so more cost time and teach little.
MAX_PHOTOS_PER_SPECIES_AND_SOURCE = 16
MAX_OTHER_SPECIES_PHOTOS_PER_SOURCE = 60


class Domain(StrEnum):
    PLAIN = "plain"
    FOLIAGE = "foliage"
    OTHER_PART = "other-part"
    BARK = "bark"
    SILHOUETTE = "silhouette"
    SYNTHETIC_PLAIN = "synthetic-plain"
    SYNTHETIC_FOLIAGE = "synthetic-foliage"
    NON_LEAF = "non-leaf"


@dataclass(frozen=True)
class Photo:
    path: Path
    file: str
    species_id: str
    source: str
    specimen_group: str
    domain: Domain


def hash_text(text: str) -> int:
    return int.from_bytes(hashlib.sha256(text.encode()).digest()[:8])


def group_photos(photos: Iterable[Photo], get_key: Callable[[Photo], Hashable]) -> list[list[Photo]]:
    groups = defaultdict(list)
    for photo in photos:
        groups[get_key(photo)].append(photo)
    return list(groups.values())


def _classify_domain(row: dict[str, str]) -> Domain:
    if row["speciesId"] == NON_LEAF:
        return Domain.NON_LEAF
    if row["source"] == SYNTHETIC_SOURCE:
        return Domain.SYNTHETIC_PLAIN if row["background"] == "plain" else Domain.SYNTHETIC_FOLIAGE
    if row["background"] != "natural":
        return Domain(row["background"])
    if row["part"] in FOLIAGE_PARTS:
        return Domain.FOLIAGE
    return Domain.BARK if row["part"] == "bark" else Domain.OTHER_PART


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
                domain=_classify_domain(row),
            )
            for row in csv.DictReader(file)
            if row["part"] != "bud"
        ]
    return sorted(photos, key=lambda photo: hash_text(photo.file))


def subsample_photos(photos: list[Photo]) -> list[Photo]:
    """Caps each species in each source, taking from its specimen groups in turn."""
    limits = {NON_LEAF: len(photos), OTHER_SPECIES: MAX_OTHER_SPECIES_PHOTOS_PER_SOURCE}
    selected = []
    for cell in group_photos(photos, lambda photo: (photo.species_id, photo.source)):
        specimens = group_photos(cell, lambda photo: photo.specimen_group)
        interleaved = [photo for photo in chain.from_iterable(zip_longest(*specimens)) if photo]
        selected += interleaved[: limits.get(cell[0].species_id, MAX_PHOTOS_PER_SPECIES_AND_SOURCE)]
    return selected
