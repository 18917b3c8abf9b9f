"""Fits the sentiment model in the form in which it is shipped."""

from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray
from scipy.sparse import csr_matrix, diags
from sklearn.feature_extraction.text import CountVectorizer
from sklearn.svm import LinearSVC

from tickerlight.news.sentiment.labels import Sentiment
from tickerlight.news.sentiment.model import INTERCEPT, WEIGHT_SCALE, SentimentModel
from training.datasets import PROJECT_EXAMPLES_PATH, Example

MAX_FEATURE_COUNT = 30_000
INVERSE_REGULARIZATION = 0.7
# The project's examples are few, and the only ones in the style of U.S. investing sites.
PROJECT_EXAMPLE_WEIGHT = 3
# Added to each class's margin. Neutral is the largest class, and is otherwise predicted too often.
MARGIN_OFFSETS = (0, -0.1, 0)
_COUNT_SMOOTHING = 2
_MIN_LOG_RATIO = 0.3


def train_model(examples: Sequence[Example]) -> SentimentModel:
    """Fit a linear SVM, and keep its most influential weights, rounded as they are stored."""
    vectorizer = CountVectorizer(analyzer=sorted, min_df=2)
    counts = vectorizer.fit_transform(example.features for example in examples)
    labels = np.array([list(Sentiment).index(example.label) for example in examples])
    row_scales = [1 / np.sqrt(len(example.features)) for example in examples]
    feature_scales = _compute_feature_scales(counts, labels)
    classifier = LinearSVC(C=INVERSE_REGULARIZATION, dual=True, tol=0.01, random_state=0).fit(
        diags(row_scales) @ counts @ diags(feature_scales),
        labels,
        sample_weight=[_get_sample_weight(example) for example in examples],
    )

    coefficients = classifier.coef_ * feature_scales
    influences = np.ptp(coefficients, axis=0) * np.sqrt(counts.getnnz(axis=0))
    features = vectorizer.get_feature_names_out()
    kept_indices = np.argsort(influences)[-MAX_FEATURE_COUNT:]
    weights = {features[index]: coefficients[:, index] for index in kept_indices}
    weights[INTERCEPT] = classifier.intercept_ + MARGIN_OFFSETS
    return SentimentModel(
        {name: tuple(round(value * WEIGHT_SCALE) for value in row) for name, row in weights.items()}
    )


def _compute_feature_scales(counts: csr_matrix, labels: NDArray[np.int64]) -> NDArray[np.float64]:
    """Scale up, and so regularize less, the features whose frequency differs between classes."""
    class_counts = np.array([counts[labels == label].getnnz(axis=0) for label in np.unique(labels)])
    smoothed_counts = class_counts + _COUNT_SMOOTHING
    log_frequencies = np.log(smoothed_counts / smoothed_counts.sum(axis=1, keepdims=True))
    log_ratios: NDArray[np.float64] = np.ptp(log_frequencies, axis=0)
    return np.sqrt(log_ratios + _MIN_LOG_RATIO)


def _get_sample_weight(example: Example) -> int:
    return PROJECT_EXAMPLE_WEIGHT if example.dataset_name == PROJECT_EXAMPLES_PATH.stem else 1
