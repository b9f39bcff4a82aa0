"""Writes and runs head.onnx, which maps an embedding to a probability for each species."""

import numpy as np
import onnxruntime
from onnx import TensorProto, helper

from .arrays import Array
from .calibration import LOG_PRIOR, Calibration
from .catalogue import SPECIES_COUNT
from .exemplars import SHARPNESS, Exemplars
from .gate import Gate
from .graph_builder import GraphBuilder
from .prototypes import SETTINGS, Prototypes


def _add_int8_matrix(graph: GraphBuilder, matrix: Array) -> str:
    steps = (np.abs(matrix).max(axis=-2, keepdims=True) / 127 + 1e-12).astype(np.float32)
    codes = np.round(matrix / steps).astype(np.int8)
    return graph.add_node("Mul", graph.add_node("Cast", codes, to=TensorProto.FLOAT), steps)


def _add_exemplar_similarities(graph: GraphBuilder, directions: str, exemplars: Exemplars) -> str:
    add_node = graph.add_node
    logits = add_node("MatMul", directions, _add_int8_matrix(graph, exemplars.centers * SHARPNESS))
    logits = add_node("Reshape", logits, [0, 0, *exemplars.log_weights.shape])
    logits = add_node("ReduceLogSumExp", add_node("Add", logits, exemplars.log_weights), [3], keepdims=0)
    return add_node("Div", logits, np.array(SHARPNESS, np.float32))


def build_head(prototypes: Prototypes, gate: Gate, calibration: Calibration) -> bytes:
    graph = GraphBuilder()
    add_node = graph.add_node
    centered = add_node("Sub", "embedding", prototypes.centers.astype(np.float32))
    projected = add_node("MatMul", centered, _add_int8_matrix(graph, prototypes.projection))
    directions = add_node("LpNormalization", projected)
    similarities = add_node(
        "Add",
        add_node("MatMul", directions, _add_int8_matrix(graph, prototypes.directions)),
        _add_exemplar_similarities(graph, directions, prototypes.exemplars),
    )

    scales = calibration.scales[:, None, None].astype(np.float32)
    biases = scales * (prototypes.offsets - calibration.unknown_similarities[:, None, None]) + LOG_PRIOR
    logits = add_node("Add", add_node("Mul", similarities, scales), biases.astype(np.float32))
    # The appended zero is the logit of "none of the species".
    logits = add_node("Pad", logits, [0, 0, 0, 0, 0, 1])
    probabilities = add_node(
        "Flatten", add_node("Slice", add_node("Softmax", logits), [0], [SPECIES_COUNT], [2])
    )

    # Dropping the gate's non-leaf class scales every score by the probability that there is a leaf.
    gate_logits = add_node(
        "Gemm", "embedding", gate.weights.astype(np.float32), gate.biases.astype(np.float32)
    )
    setting_probabilities = add_node("Slice", add_node("Softmax", gate_logits), [0], [len(SETTINGS)], [1])
    return graph.serialize_model(
        helper.make_tensor_value_info("embedding", TensorProto.FLOAT, [1, len(prototypes.projection)]),
        {"scores": (add_node("MatMul", setting_probabilities, probabilities), [1, SPECIES_COUNT])},
    )


def run_head(head: bytes, embeddings: Array) -> Array:
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = 1
    session = onnxruntime.InferenceSession(head, options)
    scores = [session.run(None, {"embedding": embedding[None]})[0] for embedding in embeddings]
    return np.reshape(scores, (-1, SPECIES_COUNT))
