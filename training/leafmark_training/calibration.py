"""Turns evidence into probabilities, fitted on photos from sources that the prototypes have not seen."""

from dataclasses import dataclass

import numpy as np
from scipy.optimize import minimize
from scipy.special import log_softmax, logsumexp
from sklearn.linear_model import LogisticRegression

from .arrays import Array, count_equal_rows
from .catalogue import HECTAD_COUNTS, SPECIES_COUNT
from .evidence_graph import add_part_scores
from .graph_builder import GraphBuilder

# The most widespread tree starts about twice as likely as the rarest.
LOG_PRIOR = (0.25 * np.log((HECTAD_COUNTS + 200) / (HECTAD_COUNTS.mean() + 200))).astype(np.float32)
# Subjects x groups that share weights: leaf; foliage; flower, fruit and twig; bark and whole tree.
SUBJECT_GROUPS = np.eye(4, dtype=np.float32)[[0, 1, 2, 2, 2, 3, 3]]
# Gaussian priors on standardised weights: shared ones, and each group's deviation from them.
SHARED_PRECISION = 1
GROUP_PRECISION = 20
# The assumed fraction of plant photos that show a species outside the catalogue.
OUTSIDE_PRIOR = 0.15
REAL_OUTSIDE_WEIGHT = 2.0


@dataclass(frozen=True)
class Calibration:
    # Subjects x features.
    feature_weights: Array
    # A logistic regression on the species logits' log-sum-exp and maximum, and on the context.
    inside_weights: Array
    inside_bias: float


def _fit_feature_weights(evidence: Array, group_scores: Array, labels: Array, weights: Array) -> Array:
    """A conditional logit model. Returns groups x features."""
    deviations = evidence.std(axis=2).mean(axis=0) + 1e-6
    evidence = (evidence - evidence.mean(axis=2, keepdims=True)) / deviations[:, None]
    design = np.hstack([np.ones_like(group_scores[:, :1]), group_scores])
    precisions = np.array([SHARED_PRECISION] + [GROUP_PRECISION] * group_scores.shape[1])[:, None]
    targets = np.eye(SPECIES_COUNT, dtype=np.float32)[labels]

    def compute_loss(flat_parameters: Array) -> tuple[float, Array]:
        parameters = flat_parameters.reshape(design.shape[1], -1).astype(np.float32)
        log_scores = log_softmax(((design @ parameters)[:, None] @ evidence)[:, 0] + LOG_PRIOR, axis=1)
        errors = (np.exp(log_scores) - targets)[..., None]
        gradient = (design.T * weights) @ (evidence @ errors)[..., 0] + precisions * parameters
        return (precisions * parameters**2).sum() / 2 - weights @ log_scores[targets > 0], gradient.ravel()

    start = np.zeros(design.shape[1] * evidence.shape[1])
    parameters = minimize(compute_loss, start, jac=True, method="L-BFGS-B", tol=1e-6).x.reshape(
        design.shape[1], -1
    )
    feature_weights: Array = (parameters[0] + parameters[1:]) / deviations
    return feature_weights.astype(np.float32)


def fit_calibration(
    evidence: Array, subject_scores: Array, labels: Array, context: Array | None
) -> Calibration:
    """`context` holds further features that tell plants outside the catalogue from those inside."""
    evidence = evidence.reshape(len(labels), -1, SPECIES_COUNT)
    group_scores = subject_scores[:, :-1] / subject_scores[:, :-1].sum(axis=1, keepdims=True) @ SUBJECT_GROUPS
    is_inside, groups = labels >= 0, group_scores.argmax(axis=1)
    weights = count_equal_rows(labels, groups)[is_inside] ** -0.6
    feature_weights = _fit_feature_weights(
        evidence[is_inside], group_scores[is_inside], labels[is_inside], weights
    )
    logits = ((group_scores @ feature_weights)[:, None] @ evidence)[:, 0] + LOG_PRIOR

    def describe_logits(rows: Array) -> Array:
        columns = [logsumexp(rows, axis=1), rows.max(axis=1), group_scores]
        return np.column_stack(columns if context is None else [*columns, context])

    # With its own species removed, each photo also stands for a plant outside the catalogue.
    masked_logits = np.where(labels[:, None] == np.arange(SPECIES_COUNT), -np.inf, logits)
    outside_weights = np.full(len(labels), REAL_OUTSIDE_WEIGHT)
    outside_weights[is_inside] = weights
    # The prior holds in each group, whichever subjects the photos of other plants happen to show.
    group_totals = np.bincount(groups[is_inside], weights, len(feature_weights))
    outside_weights *= group_totals[groups] / np.bincount(groups, outside_weights)[groups]
    outside_weights *= OUTSIDE_PRIOR / (1 - OUTSIDE_PRIOR)
    model = LogisticRegression(solver="newton-cholesky").fit(
        np.concatenate(
            [describe_logits(logits)[is_inside], describe_logits(masked_logits)], dtype=np.float64
        ),
        np.repeat([1, 0], [len(weights), len(labels)]),
        np.concatenate([weights, outside_weights]),
    )
    return Calibration(
        SUBJECT_GROUPS @ feature_weights, model.coef_.T.astype(np.float32), float(model.intercept_[0])
    )


def add_scores(
    graph: GraphBuilder, calibration: Calibration, evidence: str, subject_scores: str, context: str | None
) -> tuple[str, str, str]:
    """Returns the species' logits without the prior, their probabilities, and that of another plant."""
    add_node = graph.add_node
    part_scores = add_part_scores(graph, subject_scores)
    weights = add_node("Unsqueeze", add_node("MatMul", part_scores, calibration.feature_weights), [1])
    logits = add_node("MatMul", weights, add_node("Reshape", evidence, [0, -1, SPECIES_COUNT]))
    log_likelihoods = add_node("Flatten", logits)
    logits = add_node("Add", log_likelihoods, LOG_PRIOR)

    columns = [add_node(operator, logits, [1]) for operator in ("ReduceLogSumExp", "ReduceMax")]
    columns += [add_node("MatMul", part_scores, SUBJECT_GROUPS), *([context] if context else [])]
    inside_logit = add_node("MatMul", add_node("Concat", *columns, axis=1), calibration.inside_weights)
    plant_score = add_node("ReduceSum", add_node("Slice", subject_scores, [0], [-1], [1]), [1])
    inside_score = add_node(
        "Mul", plant_score, add_node("Sigmoid", add_node("Add", inside_logit, calibration.inside_bias))
    )
    scores = add_node("Mul", add_node("Softmax", logits), inside_score)
    return log_likelihoods, scores, add_node("Sub", plant_score, inside_score)
