"""Trains the assistant's intent classifier on intent_questions.txt and writes its weights."""

from pathlib import Path

import click
import numpy as np
from sklearn.feature_extraction.text import CountVectorizer
from sklearn.linear_model import LogisticRegression

from tickerlight.assistant.understanding.classifier import WEIGHTS_PATH
from tickerlight.assistant.understanding.features import extract_features

QUESTIONS_PATH = Path(__file__).with_name("intent_questions.txt")
INVERSE_REGULARIZATION = 10
WEIGHT_DECIMALS = 2


def read_training_questions() -> dict[str, str]:
    """Return the label of each question: the heading under which it stands."""
    labels_by_question = {}
    label = ""
    for line in QUESTIONS_PATH.read_text(encoding="utf-8").splitlines():
        if line.startswith("["):
            label = line.strip("[]")
        elif line and not line.startswith("#"):
            labels_by_question[line] = label
    return labels_by_question


@click.command(help=__doc__)
def train_intents() -> None:
    labels_by_question = read_training_questions()
    vectorizer = CountVectorizer(analyzer=extract_features)
    # The company count is a feature of every question, and serves as the intercept.
    classifier = LogisticRegression(C=INVERSE_REGULARIZATION, fit_intercept=False, max_iter=1000)
    classifier.fit(vectorizer.fit_transform(labels_by_question), list(labels_by_question.values()))
    np.savez_compressed(
        WEIGHTS_PATH,
        labels=classifier.classes_.astype(str),
        features=vectorizer.get_feature_names_out().astype(str),
        weights=classifier.coef_.T.round(WEIGHT_DECIMALS).astype(np.float16),
    )
    click.echo(f"Trained on {len(labels_by_question)} questions; wrote {WEIGHTS_PATH.name}")


if __name__ == "__main__":
    train_intents()
