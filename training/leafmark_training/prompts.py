"""The captions that photos are compared with."""

import csv

from .catalogue import SPECIES_NAMES
from .paths import OUTSIDE_PLANTS_PATH

# The first is also used for plants outside the catalogue.
TEMPLATES = (
    "{scientific_name} ({common_name}) leaves",
    "{scientific_name}",
    "a photo of a {common_name} tree, {scientific_name}.",
)
# The bare scientific name is the most accurate alone.
TEMPLATE_WEIGHTS = (1, 2, 0.5)


def _format_prompt(template: str, scientific_name: str, common_name: str) -> str:
    return template.format(
        scientific_name=scientific_name.replace("\N{MULTIPLICATION SIGN}", "x"), common_name=common_name
    )


def list_species_prompts(template: str) -> list[str]:
    return [_format_prompt(template, *names) for names in SPECIES_NAMES]


def list_outside_prompts() -> list[str]:
    with OUTSIDE_PLANTS_PATH.open(encoding="utf-8", newline="") as file:
        return [
            _format_prompt(TEMPLATES[0], row["scientificName"], row["commonName"])
            for row in csv.DictReader(file)
        ]
