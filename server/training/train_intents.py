"""Trains the assistant's intent classifier on intent_questions.txt and writes its weights."""

import random
from collections.abc import Iterator, Mapping
from pathlib import Path
from typing import NamedTuple

import click
import numpy as np
from sklearn.feature_extraction.text import CountVectorizer
from sklearn.linear_model import LogisticRegression

from tickerlight.assistant.intents import Intent
from tickerlight.assistant.understanding.classifier import WEIGHTS_PATH, IntentClassifier
from tickerlight.assistant.understanding.features import COMPANY_MASK, extract_features
from tickerlight.assistant.understanding.interpretation import Interpretation

QUESTIONS_PATH = Path(__file__).with_name("intent_questions.txt")
INVERSE_REGULARIZATION = 0.4
# Each example is repeated with some features removed, so that no single word decides an intent.
DROPOUT_COPY_COUNT = 24
DROPOUT_RATE = 0.4
# The weight of a question in the less likely kind of thread for it.
UNLIKELY_THREAD_WEIGHT = 0.15
PRONOUN_COPY_WEIGHT = 0.4
WEIGHT_DECIMALS = 2


class Example(NamedTuple):
    features: list[str]
    label: str
    weight: float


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


def list_examples(labels_by_question: Mapping[str, str]) -> list[Example]:
    return [
        example
        for text, label in labels_by_question.items()
        for example in _build_examples(text, label)
    ]


def train_classifier(labels_by_question: Mapping[str, str]) -> IntentClassifier:
    generator = random.Random(0)
    complete_examples = list_examples(labels_by_question)
    examples = [
        example._replace(
            features=[name for name in example.features if generator.random() >= DROPOUT_RATE]
        )
        for example in complete_examples
        for _ in range(DROPOUT_COPY_COUNT)
    ]
    features, labels, weights = zip(*examples, strict=True)
    vectorizer = CountVectorizer(analyzer=list).fit(item.features for item in complete_examples)
    model = LogisticRegression(C=INVERSE_REGULARIZATION, fit_intercept=False, max_iter=1000)
    model.fit(vectorizer.transform(features), labels, sample_weight=weights)
    # A real question has all of its features, so the weights are scaled to keep the same sums.
    scaled_weights = (model.coef_.T * (1 - DROPOUT_RATE)).round(WEIGHT_DECIMALS)
    return IntentClassifier(model.classes_.tolist(), vectorizer.vocabulary_, scaled_weights)


def _build_examples(text: str, label: str) -> Iterator[Example]:
    """Yield `text` as asked in the general thread and in a stock's thread."""

    def build_example(wording: str, weight: float, *, has_implied_stock: bool) -> Example:
        features = extract_features(wording, has_implied_stock=has_implied_stock)
        return Example(sorted(features), label, weight)

    intent, _, variant = label.partition(".")
    is_about_stock = Interpretation(intent=Intent(intent), variant=variant).accepts_stock
    yield build_example(text, 1, has_implied_stock=is_about_stock)
    if COMPANY_MASK not in text:
        fits_any_thread = intent in (Intent.INSIGHT_STATISTICS, Intent.OUT_OF_SCOPE)
        weight = 0.5 if fits_any_thread else UNLIKELY_THREAD_WEIGHT
        yield build_example(text, weight, has_implied_stock=not is_about_stock)
    elif is_about_stock:
        wording = text.replace(COMPANY_MASK, "it", 1)
        yield build_example(wording, PRONOUN_COPY_WEIGHT, has_implied_stock=True)


@click.command(help=__doc__)
def train_intents() -> None:
    labels_by_question = read_training_questions()
    classifier = train_classifier(labels_by_question)
    np.savez_compressed(
        WEIGHTS_PATH,
        labels=classifier.labels,
        features=sorted(classifier.feature_indices, key=classifier.feature_indices.__getitem__),
        weights=classifier.weights.astype(np.float16),
    )
    click.echo(f"Trained on {len(labels_by_question)} questions; wrote {WEIGHTS_PATH.name}")


if __name__ == "__main__":
    train_intents()
