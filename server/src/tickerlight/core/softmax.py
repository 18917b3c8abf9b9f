"""Converts the scores of a linear classifier to probabilities."""

import numpy as np
from numpy.typing import NDArray


def compute_softmax(scores: NDArray[np.float64]) -> NDArray[np.float64]:
    # Subtracting the maximum prevents overflow and leaves the result unchanged.
    exponentials: NDArray[np.float64] = np.exp(scores - scores.max())
    return exponentials / float(exponentials.sum())
