"""A linear classifier of what a photo shows: which part of a tree, or no plant."""

from dataclasses import dataclass, replace

import numpy as np
from scipy.special import softmax
from sklearn.linear_model import LogisticRegression

from .arrays import Array
from .graph_builder import GraphBuilder
from .samples import SUBJECTS, UNKNOWN, Samples

INVERSE_REGULARIZATION = 20
ABSENT_SUBJECT_LOGIT = -30


@dataclass(frozen=True)
class Gate:
    weights: Array
    biases: Array

    def compute_scores(self, embeddings: Array) -> Array:
        scores: Array = softmax(embeddings @ self.weights + self.biases, axis=1)
        return scores

    def add_scores(self, graph: GraphBuilder, embedding: str) -> str:
        return graph.add_node("Softmax", graph.add_node("Gemm", embedding, self.weights, self.biases))


def fit_gate(samples: Samples) -> Gate:
    samples = samples.select_rows(samples.subjects != UNKNOWN)
    model = LogisticRegression(C=INVERSE_REGULARIZATION, class_weight="balanced", max_iter=500)
    model.fit(samples.embeddings, samples.subjects)
    weights = np.zeros((samples.embeddings.shape[1], len(SUBJECTS)), np.float32)
    biases = np.full(len(SUBJECTS), ABSENT_SUBJECT_LOGIT, np.float32)
    weights[:, model.classes_], biases[model.classes_] = model.coef_.T, model.intercept_
    return Gate(weights, biases)


def fill_subjects(samples: Samples, subject_scores: Array) -> Samples:
    """Gives each plant photo with no part label its most likely part."""
    predicted = subject_scores[:, :-1].argmax(axis=1)
    return replace(samples, subjects=np.where(samples.subjects == UNKNOWN, predicted, samples.subjects))
