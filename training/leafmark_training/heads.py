"""Fits and writes each model's head.onnx, which maps an embedding and earlier models' outputs to scores."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass, field

import numpy as np
import onnxruntime

from .arrays import Array, normalize_rows
from .calibration import Calibration, add_scores, fit_calibration
from .dataset import Subject
from .evidence_graph import add_coverage_evidence, add_part_scores, add_prototype_evidence
from .gate import Gate
from .graph_builder import GraphBuilder
from .prompts import TEMPLATE_WEIGHTS
from .prototypes import fit_prototypes
from .samples import SUBJECTS, Samples
from .splits import get_fold
from .view_plan import is_in_warm_start
from .warm_start import WarmStart

# Turns SigLIP's cosines into logits.
TEXT_SCALE = 100
# Captions say little about a lone leaf or needle, which the prototypes know best.
LEAF_TEXT_WEIGHT = 0.5

# Tensors by name, with one row for each photo.
Tensors = Mapping[str, Array]


@dataclass(frozen=True)
class EvidenceGraph:
    """A head up to its calibration. The other fields are tensor names."""

    graph: GraphBuilder
    evidence: str
    subject_scores: str
    context: str | None = None
    # For later models: further outputs, and the output name of the calibrated logits.
    outputs: Mapping[str, str] = field(default_factory=dict)
    logits_name: str | None = None


def run_head(head: bytes, inputs: Tensors) -> Tensors:
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = 1
    session = onnxruntime.InferenceSession(head, options)
    names = [output.name for output in session.get_outputs()]
    outputs = session.run(names, {entry.name: inputs[entry.name] for entry in session.get_inputs()})
    return dict(zip(names, outputs, strict=True))


def _add_inputs(graph: GraphBuilder, *names: str) -> list[str]:
    return [graph.add_input(name, [None, None]) for name in names]


def build_built_in_evidence(
    samples: Samples, gate: Gate, smoothing: Array, warm_start: WarmStart | None
) -> EvidenceGraph:
    graph = GraphBuilder()
    (embedding,) = _add_inputs(graph, "embedding")
    subject_scores = gate.add_scores(graph, embedding)
    part_scores = add_part_scores(graph, subject_scores)
    prototype_sets = [fit_prototypes(samples)]
    if warm_start:
        is_new = np.array([not is_in_warm_start(view.photo) for view in samples.views])
        prototype_sets.append(fit_prototypes(samples.select_rows(is_new), warm_start))
    features = [
        add_prototype_evidence(graph, embedding, part_scores, entry, smoothing) for entry in prototype_sets
    ]
    evidence = graph.add_node("Concat", *features, add_coverage_evidence(graph, part_scores, samples), axis=1)
    return EvidenceGraph(
        graph,
        evidence,
        subject_scores,
        outputs={"subjectScores": subject_scores, "builtInEvidence": evidence},
    )


def build_medium_evidence(samples: Samples, smoothing: Array, warm_start: WarmStart | None) -> EvidenceGraph:
    graph = GraphBuilder()
    embedding, subject_scores, built_in = _add_inputs(graph, "embedding", "subjectScores", "builtInEvidence")
    part_scores = add_part_scores(graph, subject_scores)
    features = add_prototype_evidence(
        graph, embedding, part_scores, fit_prototypes(samples, warm_start), smoothing
    )
    evidence = graph.add_node("Concat", built_in, features, axis=1)
    return EvidenceGraph(graph, evidence, subject_scores, logits_name="mediumLogits")


def build_large_evidence(species_texts: Array, outside_texts: Array) -> EvidenceGraph:
    """`species_texts` is templates x species x dimensions."""
    graph = GraphBuilder()
    add_node = graph.add_node
    embedding, subject_scores, medium = _add_inputs(
        graph, "imageTextEmbedding", "subjectScores", "mediumLogits"
    )
    texts = normalize_rows(np.average(species_texts, 0, TEMPLATE_WEIGHTS)).T.astype(np.float32)
    subject_weights = np.where(np.array(SUBJECTS) == Subject.LEAF, LEAF_TEXT_WEIGHT, 1).astype(np.float32)
    text_weight = add_node("MatMul", subject_scores, subject_weights[:, None])
    similarities = add_node(
        "Mul", add_node("MatMul", embedding, texts - texts.mean(axis=1, keepdims=True)), text_weight
    )
    inside, outside = (
        add_node("ReduceLogSumExp", add_node("MatMul", embedding, rows.T * TEXT_SCALE), [1])
        for rows in (species_texts[0], outside_texts)
    )
    evidence = add_node("Concat", medium, similarities, axis=1)
    return EvidenceGraph(
        graph, evidence, subject_scores, add_node("Softplus", add_node("Sub", outside, inside))
    )


def _serialize_head(head: EvidenceGraph, calibration: Calibration) -> bytes:
    logits, scores, outside = add_scores(
        head.graph, calibration, head.evidence, head.subject_scores, head.context
    )
    outputs = {"scores": scores, "outsideScore": outside, **head.outputs}
    if head.logits_name:
        outputs[head.logits_name] = logits
    return _serialize_outputs(head.graph, outputs)


def _serialize_outputs(graph: GraphBuilder, outputs: Mapping[str, str | None]) -> bytes:
    return graph.serialize_model({name: (tensor, [None, None]) for name, tensor in outputs.items() if tensor})


def _get_folds(samples: Samples) -> Array:
    return np.array([get_fold(view.photo) for view in samples.views])


def train_head(
    build_evidence: Callable[[Samples], EvidenceGraph],
    training: Samples,
    validation: Samples,
    inputs: Tensors,
) -> tuple[bytes, Tensors]:
    """Returns the head, and the outputs for `validation` of heads fitted without each photo's source family.

    `inputs` holds the head's inputs for `validation`.
    """
    folds = _get_folds(validation)
    heads = {
        fold: build_evidence(training.select_rows(_get_folds(training) != fold)) for fold in np.unique(folds)
    }
    row_order = np.argsort(np.argsort(folds, kind="stable"))

    def run_folds(serialize: Callable[[EvidenceGraph], bytes]) -> Tensors:
        parts = [
            run_head(serialize(head), {name: rows[folds == fold] for name, rows in inputs.items()})
            for fold, head in heads.items()
        ]
        return {name: np.concatenate([part[name] for part in parts])[row_order] for name in parts[0]}

    held_out = run_folds(
        lambda head: _serialize_outputs(
            head.graph, {"evidence": head.evidence, "subjects": head.subject_scores, "context": head.context}
        )
    )
    calibration = fit_calibration(
        held_out["evidence"], held_out["subjects"], validation.labels, held_out.get("context")
    )
    outputs = run_folds(lambda head: _serialize_head(head, calibration))
    return _serialize_head(build_evidence(training), calibration), outputs
