"""Locations in the repository."""

from pathlib import Path

REPOSITORY_ROOT = Path(__file__).resolve().parents[2]
MODELS_DIRECTORY = REPOSITORY_ROOT / "server" / "models"
CATALOGUE_PATH = REPOSITORY_ROOT / "domain" / "data" / "catalogue.json"
PLATES_DIRECTORY = REPOSITORY_ROOT / "mobile" / "assets" / "species"
CACHE_DIRECTORY = REPOSITORY_ROOT / ".cache" / "training"
SPLITS_DIRECTORY = REPOSITORY_ROOT / "training" / "splits"
OUTSIDE_PLANTS_PATH = REPOSITORY_ROOT / "training" / "outside-plants.csv"
WARM_START_DIRECTORY = REPOSITORY_ROOT / "training" / "warm-start"
