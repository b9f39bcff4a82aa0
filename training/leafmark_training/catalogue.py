"""The species, in the order of the models' outputs."""

import json

import numpy as np

from .paths import CATALOGUE_PATH

_SPECIES = sorted(json.loads(CATALOGUE_PATH.read_text(encoding="utf-8")), key=lambda species: species["id"])

SPECIES_IDS: list[str] = [species["id"] for species in _SPECIES]
SPECIES_COUNT = len(SPECIES_IDS)
SPECIES_NAMES: list[tuple[str, str]] = [
    (species["scientificName"], species["commonName"]) for species in _SPECIES
]
HECTAD_COUNTS = np.array([species.get("gbHectads", 0) for species in _SPECIES])
IS_NATIVE = np.array([species["native"] for species in _SPECIES])
CONIFER_IDS = {species["id"] for species in _SPECIES if species["group"] == "conifer"}
