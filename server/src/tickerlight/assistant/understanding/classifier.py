"""Applies the logistic regression that `training/train_intents.py` fits with scikit-learn.

Only the weights are loaded, which saves each API process the import of scikit-learn.
"""

from collections import defaultdict
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from tickerlight.assistant.intents import Intent
from tickerlight.assistant.understanding.features import extract_features
from tickerlight.core.softmax import compute_softmax

WEIGHTS_PATH = Path(__file__).with_name("intent_weights.npz")


class IntentScore(NamedTuple):
    """`variant` is the intent's most likely subdivision, such as "remove"; "" if it has none."""

    intent: Intent
    variant: str
    probability: float


@dataclass(frozen=True)
class IntentClassifier:
    # Each label is "intent" or "intent.variant".
    labels: list[str]
    feature_indices: dict[str, int]
    # One row for each feature and one column for each label.
    weights: NDArray[np.float32]

    def rank_intents(self, masked_text: str, *, has_implied_stock: bool) -> list[IntentScore]:
        """Score every intent, most likely first."""
        features = extract_features(masked_text, has_implied_stock=has_implied_stock)
        known_features = features & self.feature_indices.keys()
        rows = sorted(self.feature_indices[feature] for feature in known_features)
        probabilities = compute_softmax(self.weights[rows].sum(axis=0, dtype=np.float64))
        variants: defaultdict[Intent, dict[str, float]] = defaultdict(dict)
        for label, probability in zip(self.labels, probabilities.tolist(), strict=True):
            intent, _, variant = label.partition(".")
            variants[Intent(intent)][variant] = probability
        scores = [
            IntentScore(intent, max(values, key=values.__getitem__), sum(values.values()))
            for intent, values in variants.items()
        ]
        return sorted(scores, key=lambda score: score.probability, reverse=True)


@cache
def load_classifier() -> IntentClassifier:
    with np.load(WEIGHTS_PATH, allow_pickle=False) as arrays:
        feature_indices = {name: index for index, name in enumerate(arrays["features"].tolist())}
        return IntentClassifier(
            arrays["labels"].tolist(), feature_indices, arrays["weights"].astype(np.float32)
        )
