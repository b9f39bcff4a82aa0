"""Rebuilds everything in server/models."""

import json
import subprocess
from pathlib import Path
from tempfile import TemporaryDirectory

from .backbones import BACKBONES
from .calibration import fit_calibration
from .catalogue import SPECIES_IDS
from .cross_validation import fit_source_folds, fit_species_folds
from .dataset import Domain, read_manifest, subsample_photos
from .embeddings import embed_views
from .encoders import build_encoder
from .gate import fit_gate
from .head_graph import build_head, run_head
from .paths import MODELS_DIRECTORY, REPOSITORY_ROOT
from .prototypes import fit_prototypes
from .report import FoldReport, print_rejection
from .samples import Samples, create_samples
from .splits import select_benchmark_photos
from .view_plan import plan_views
from .views import Transform

SYNTHETIC_COMMAND = ["npm", "run", "synthetic", "--", "--count", "24", "--seed", "1", "--output"]


def _train_head(model_name: str, samples: Samples) -> None:
    source_folds, species_folds = fit_source_folds(samples), fit_species_folds(samples)
    calibration = fit_calibration(source_folds, species_folds)
    training = samples.select_rows(~samples.is_benchmark)
    head = build_head(fit_prototypes(training), fit_gate(training), calibration)
    (MODELS_DIRECTORY / model_name / "head.onnx").write_bytes(head)

    print(f"\nModel: {model_name}")
    source_report = FoldReport(source_folds, calibration)
    source_report.print_accuracy("Source left out")
    source_report.print_sources()
    FoldReport(species_folds, calibration).print_accuracy("Real photos withheld")
    source_report.print_calibration()
    is_non_leaf_photo = (samples.domains == Domain.NON_LEAF) & (samples.transforms == Transform.NONE)
    non_leaf = samples.select_rows(samples.is_benchmark & is_non_leaf_photo)
    print_rejection("Non-leaf photos", run_head(head, non_leaf.embeddings))
    source_report.print_species()


def build_models(dataset_directory: Path, synthetic_directory: Path | None, thread_count: int) -> None:
    photos = read_manifest(dataset_directory)
    benchmark_photos = set(select_benchmark_photos(photos))
    for model_name in BACKBONES:
        build_encoder(model_name, [photo for photo in photos if photo not in benchmark_photos])

    with TemporaryDirectory() as temporary_directory:
        if synthetic_directory is None:
            subprocess.run([*SYNTHETIC_COMMAND, temporary_directory], cwd=REPOSITORY_ROOT, check=True)
            synthetic_directory = Path(temporary_directory)
        views = plan_views(subsample_photos(photos) + read_manifest(synthetic_directory))
        large_embeddings = embed_views("large", views, thread_count)
        built_in_embeddings = embed_views("built-in", views, thread_count)

    _train_head("large", create_samples(views, large_embeddings, None, benchmark_photos))
    _train_head("built-in", create_samples(views, built_in_embeddings, large_embeddings, benchmark_photos))
    (MODELS_DIRECTORY / "species.json").write_text(json.dumps(SPECIES_IDS, indent=2) + "\n")
    (MODELS_DIRECTORY / "held-out.txt").write_text(
        "".join(sorted(f"{photo.file}\n" for photo in benchmark_photos))
    )
