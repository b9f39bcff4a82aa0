"""Rebuilds everything in server/models."""

from collections.abc import Mapping
from functools import partial

import numpy as np

from .arrays import Array
from .backbones import BACKBONES
from .dataset import NO_PLANT, Photo, hash_dataset
from .embeddings import Encoder
from .encoders import build_encoder
from .evidence_graph import compute_text_smoothing
from .gate import fill_subjects, fit_gate
from .heads import Tensors, build_built_in_evidence, build_large_evidence, build_medium_evidence, train_head
from .model_files import write_model
from .prompts import TEMPLATES, list_outside_prompts, list_species_prompts
from .report import print_disputed_labels, print_tuning_accuracy
from .samples import Samples, create_samples
from .splits import Splits, split_photos
from .text_encoder import embed_prompts
from .view_plan import is_in_warm_start, plan_built_in_views, plan_medium_views
from .views import View
from .warm_start import read_warm_start

LARGE_SKIP_SCORE = 0.9


class HeadTrainer:
    """Each model is calibrated on the held-out outputs of those before it, so they are trained in order."""

    def __init__(self, splits: Splits, synthetic_photos: list[Photo], *, has_warm_start: bool) -> None:
        self._splits = splits
        self._synthetic_photos = synthetic_photos
        self._has_warm_start = has_warm_start
        self._outputs: dict[str, dict[View, Array]] = {}
        self._texts = np.stack([embed_prompts(list_species_prompts(template)) for template in TEMPLATES])
        self._smoothing = compute_text_smoothing(self._texts)

    def train_built_in(self, encoder: Encoder) -> bytes:
        views = plan_built_in_views(self._splits, self._synthetic_photos)
        samples = create_samples(views, encoder.embed_views(views))
        gate = fit_gate(samples)
        subject_scores = gate.compute_scores(samples.embeddings)
        samples = fill_subjects(samples, subject_scores)
        warm_start = read_warm_start("built-in") if self._has_warm_start else None
        validation = self._select_validation(samples)
        build_evidence = partial(
            build_built_in_evidence, gate=gate, smoothing=self._smoothing, warm_start=warm_start
        )
        head, outputs = train_head(build_evidence, samples, validation, {"embedding": validation.embeddings})
        self._record_outputs("built-in", validation, outputs)
        self._outputs["subjectScores"] = dict(zip(views, subject_scores, strict=True))
        return head

    def train_medium(self, encoder: Encoder) -> bytes:
        views = plan_medium_views(self._splits, self._synthetic_photos, has_warm_start=self._has_warm_start)
        samples = create_samples(views, encoder.embed_views(views))
        samples = fill_subjects(samples, self._get_outputs(samples, "subjectScores")["subjectScores"])
        warm_start = read_warm_start("medium") if self._has_warm_start else None
        validation = self._select_validation(samples)
        inputs = {
            "embedding": validation.embeddings,
            **self._get_outputs(validation, "subjectScores", "builtInEvidence"),
        }
        head, outputs = train_head(
            partial(build_medium_evidence, smoothing=self._smoothing, warm_start=warm_start),
            samples,
            validation,
            inputs,
        )
        self._record_outputs("medium", validation, outputs)
        print_disputed_labels(validation, outputs["scores"])
        return head

    def train_large(self, encoder: Encoder) -> bytes:
        views = [View(photo) for photo in self._splits.tuning]
        samples = create_samples(views, encoder.embed_views(views))
        outside_texts = embed_prompts(list_outside_prompts())
        inputs = {
            "imageTextEmbedding": samples.embeddings,
            **self._get_outputs(samples, "subjectScores", "mediumLogits"),
        }
        head, outputs = train_head(
            lambda _: build_large_evidence(self._texts, outside_texts),
            samples,
            samples,
            inputs,
        )
        self._record_outputs("large", samples, outputs)
        return head

    def _select_validation(self, samples: Samples) -> Samples:
        def is_usable(photo: Photo) -> bool:
            is_seen = self._has_warm_start and is_in_warm_start(photo)
            return photo in self._splits.tuning or not (
                is_seen or photo.is_model_labelled or photo.species_id == NO_PLANT
            )

        usable = [is_usable(view.photo) for view in samples.views]
        return samples.select_rows(samples.is_real & np.array(usable))

    def _record_outputs(self, model_name: str, validation: Samples, outputs: Tensors) -> None:
        self._outputs |= {
            name: dict(zip(validation.views, rows, strict=True)) for name, rows in outputs.items()
        }
        print_tuning_accuracy(model_name, validation, outputs["scores"], self._splits.tuning)

    def _get_outputs(self, samples: Samples, *names: str) -> Mapping[str, Array]:
        return {name: np.stack([self._outputs[name][view] for view in samples.views]) for name in names}


def build_models(
    photos: list[Photo], synthetic_photos: list[Photo], thread_count: int, *, has_warm_start: bool
) -> None:
    splits = split_photos(photos)
    built_in, medium, large = (build_encoder(name, splits.quantization, thread_count) for name in BACKBONES)
    trainer = HeadTrainer(splits, synthetic_photos, has_warm_start=has_warm_start)
    # The models depend on each other, so none is written until all are trained.
    heads = trainer.train_built_in(built_in), trainer.train_medium(medium), trainer.train_large(large)
    provenance = {
        "datasetSha256": hash_dataset(photos),
        "syntheticSha256": hash_dataset(synthetic_photos),
        "hasWarmStart": has_warm_start,
    }
    write_model("built-in", built_in, heads[0], provenance)
    write_model("medium", medium, heads[1], provenance)
    write_model("large", large, heads[2], {"skipScore": LARGE_SKIP_SCORE, **provenance})
