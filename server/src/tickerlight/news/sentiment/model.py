"""Scores features with the weights that `training/train_sentiment.py` writes."""

import csv
from collections.abc import Mapping, Set
from dataclasses import dataclass
from functools import cache
from pathlib import Path

import numpy as np

from tickerlight.core.softmax import compute_softmax
from tickerlight.news.sentiment.labels import Sentiment

WEIGHTS_PATH = Path(__file__).with_name("weights.csv")
INTERCEPT = "<intercept>"
# Weights are stored as integers, in units of 1 / WEIGHT_SCALE.
WEIGHT_SCALE = 100
# Scales margins before the softmax, so that a clear-cut headline scores close to 1 or -1.
_MARGIN_SCALE = 2.0

# One weight for each member of Sentiment, in its order.
ClassWeights = tuple[int, ...]


@dataclass(frozen=True)
class SentimentPrediction:
    sentiment: Sentiment
    score: float


@dataclass(frozen=True)
class SentimentModel:
    weights: Mapping[str, ClassWeights]

    def predict_sentiment(self, features: Set[str]) -> SentimentPrediction:
        """Return the most likely class, with a score from -1 to 1 that is 0 if it is neutral."""
        known_weights = [self.weights[feature] for feature in features if feature in self.weights]
        margins = np.sum(known_weights, axis=0) / np.sqrt(len(features)) + self.weights[INTERCEPT]
        sentiment = list(Sentiment)[margins.argmax()]
        negative, _, positive = compute_softmax(margins * _MARGIN_SCALE / WEIGHT_SCALE)
        score = 0.0 if sentiment is Sentiment.NEUTRAL else round(float(positive - negative), 3)
        return SentimentPrediction(sentiment, score)


@cache
def load_sentiment_model() -> SentimentModel:
    with WEIGHTS_PATH.open(encoding="utf-8", newline="") as file:
        _, *rows = csv.reader(file)
    return SentimentModel({feature: tuple(map(int, weights)) for feature, *weights in rows})
