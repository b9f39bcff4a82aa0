"""Writes the nodes that compare an embedding with every species.

Evidence is a flat tensor: photos x (features x species). Calibration weighs its features.
"""

import numpy as np
from onnx import TensorProto

from .arrays import Array, normalize_rows
from .catalogue import SPECIES_COUNT
from .graph_builder import GraphBuilder
from .prototypes import Prototypes
from .samples import PLANT_SUBJECTS, Samples

EXEMPLAR_SHARPNESS = 25
TEXT_RIDGE = 1
HALF_COVERAGE_PHOTO_COUNT = 2


def _add_int8_matrix(graph: GraphBuilder, matrix: Array) -> str:
    steps = (np.abs(matrix).max(axis=-2, keepdims=True) / 127 + 1e-12).astype(np.float32)
    codes = np.round(matrix / steps).astype(np.int8)
    return graph.add_node("Mul", graph.add_node("Cast", codes, to=TensorProto.FLOAT), steps)


def compute_text_smoothing(species_texts: Array) -> Array:
    """Kernel ridge smoothing, which lends each species the photos of those that SigLIP describes alike."""
    texts = species_texts.mean(axis=0)
    texts = normalize_rows(texts - texts.mean(axis=0))
    kernel = texts @ texts.T
    return np.linalg.solve(kernel + TEXT_RIDGE * np.eye(len(kernel)), kernel).astype(np.float32)


def add_part_scores(graph: GraphBuilder, subject_scores: str) -> str:
    """The probability of each plant subject, given that there is a plant."""
    plant_scores = graph.add_node("Slice", subject_scores, [0], [len(PLANT_SUBJECTS)], [1])
    return graph.add_node("LpNormalization", plant_scores, p=1)


def add_prototype_evidence(
    graph: GraphBuilder, embedding: str, part_scores: str, prototypes: Prototypes, smoothing: Array
) -> str:
    """Three features: similarity to the species' prototype, that times `smoothing`, and to its exemplars."""
    add_node, exemplars = graph.add_node, prototypes.exemplars
    # Until the last step, tensors are indexed by subject and then by photo.
    centered = add_node("Sub", embedding, prototypes.centers[:, None].astype(np.float32))
    directions = add_node(
        "LpNormalization", add_node("MatMul", centered, _add_int8_matrix(graph, prototypes.projection))
    )
    species = add_node(
        "MatMul", directions, _add_int8_matrix(graph, prototypes.directions.transpose(0, 2, 1))
    )
    smoothed = add_node("MatMul", species, smoothing)

    centers = _add_int8_matrix(graph, np.concatenate(exemplars.centers).T * EXEMPLAR_SHARPNESS)
    logits = add_node("Reshape", add_node("MatMul", directions, centers), [0, 0, SPECIES_COUNT, -1])
    logits = add_node("Add", logits, np.log(exemplars.weights[:, None]))
    nearest = add_node("Div", add_node("ReduceLogSumExp", logits, [3], keepdims=0), EXEMPLAR_SHARPNESS)

    weights = add_node("Unsqueeze", add_node("Transpose", part_scores, perm=[1, 0]), [2])
    features = add_node("Concat", species, smoothed, nearest, axis=2)
    return add_node("ReduceSum", add_node("Mul", features, weights), [0], keepdims=0)


def add_coverage_evidence(graph: GraphBuilder, part_scores: str, samples: Samples) -> str:
    """One feature that lets calibration offset the advantage of species with real photos of the subject."""
    real = samples.select_rows(samples.is_real & (samples.labels >= 0))
    counts = np.zeros((len(PLANT_SUBJECTS), SPECIES_COUNT), np.float32)
    np.add.at(counts, (real.subjects, real.labels), 1)
    return graph.add_node("MatMul", part_scores, counts / (counts + HALF_COVERAGE_PHOTO_COUNT))
