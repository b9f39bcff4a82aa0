"""Tells the photo settings apart, and both from a photo with no leaf."""

from dataclasses import dataclass

import numpy as np
from sklearn.linear_model import LogisticRegression

from .arrays import Array
from .catalogue import CONIFER_IDS
from .dataset import OTHER_SPECIES, Domain
from .prototypes import SETTINGS
from .samples import Samples

PLAIN_CLASS = SETTINGS.index(Domain.PLAIN)
FOLIAGE_CLASS = SETTINGS.index(Domain.FOLIAGE)
NON_LEAF_CLASS = len(SETTINGS)
CLASS_BY_DOMAIN = {
    Domain.PLAIN: PLAIN_CLASS,
    Domain.SILHOUETTE: PLAIN_CLASS,
    Domain.SYNTHETIC_PLAIN: PLAIN_CLASS,
    Domain.FOLIAGE: FOLIAGE_CLASS,
    Domain.SYNTHETIC_FOLIAGE: FOLIAGE_CLASS,
    Domain.BARK: NON_LEAF_CLASS,
    Domain.NON_LEAF: NON_LEAF_CLASS,
}
INVERSE_REGULARIZATION = 10


@dataclass(frozen=True)
class Gate:
    weights: Array
    biases: Array


def fit_gate(samples: Samples) -> Gate:
    samples = samples.select_rows(
        np.isin(samples.domains, list(CLASS_BY_DOMAIN)) & (samples.species_ids != OTHER_SPECIES)
    )
    classes = np.array([CLASS_BY_DOMAIN[domain] for domain in samples.domains])
    # Real plain photos of conifers show single needles, so a whole shoot on paper is nearer to foliage.
    is_shoot = (samples.domains == Domain.SYNTHETIC_PLAIN) & np.isin(samples.species_ids, list(CONIFER_IDS))
    classes[is_shoot] = FOLIAGE_CLASS
    model = LogisticRegression(C=INVERSE_REGULARIZATION, class_weight="balanced", max_iter=500)
    model.fit(samples.embeddings, classes)
    return Gate(model.coef_.T, model.intercept_)
