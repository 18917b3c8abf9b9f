"""Cross-validates the sentiment model, then trains it on all rows and writes its weights."""

import csv
from collections import defaultdict
from collections.abc import Sequence
from pathlib import Path

import click
import numpy as np
from scipy.sparse import diags
from sklearn.feature_extraction.text import CountVectorizer
from sklearn.model_selection import GroupKFold
from sklearn.svm import LinearSVC

from tickerlight.news.sentiment.labels import Sentiment
from tickerlight.news.sentiment.model import INTERCEPT, WEIGHT_SCALE, WEIGHTS_PATH, SentimentModel
from training.datasets import PROJECT_EXAMPLES_PATH, PUBLIC_FILE_NAMES, Example, read_examples

FOLD_COUNT = 5
MAX_FEATURE_COUNT = 16_000
INVERSE_REGULARIZATION = 0.8
# The project's examples are few, and the only ones in the style of U.S. investing sites.
PROJECT_EXAMPLE_WEIGHT = 3

# The labelled and the predicted sentiment of one row.
Outcome = tuple[Sentiment, Sentiment]


def train_model(examples: Sequence[Example]) -> SentimentModel:
    """Fit a linear SVM, and keep its largest weights, rounded as they are stored."""
    vectorizer = CountVectorizer(analyzer=sorted, min_df=2)
    counts = vectorizer.fit_transform(example.features for example in examples)
    row_scales = diags([1 / np.sqrt(len(example.features)) for example in examples])
    classifier = LinearSVC(C=INVERSE_REGULARIZATION, dual=True, random_state=0).fit(
        row_scales @ counts,
        [list(Sentiment).index(example.label) for example in examples],
        sample_weight=[_get_sample_weight(example) for example in examples],
    )
    features = vectorizer.get_feature_names_out()
    kept_indices = np.argsort(np.ptp(classifier.coef_, axis=0))[-MAX_FEATURE_COUNT:]
    weights = {features[index]: classifier.coef_[:, index] for index in kept_indices}
    weights[INTERCEPT] = classifier.intercept_
    return SentimentModel(
        {name: tuple(round(value * WEIGHT_SCALE) for value in row) for name, row in weights.items()}
    )


def cross_validate_model(examples: Sequence[Example], seed: int) -> dict[str, list[Outcome]]:
    """Predict each row with a model that saw no row of its headline. Group them by dataset."""
    folds = GroupKFold(FOLD_COUNT, shuffle=True, random_state=seed)
    groups = [example.headline_key for example in examples]
    outcomes: dict[str, list[Outcome]] = defaultdict(list)
    for training_indices, test_indices in folds.split(examples, groups=groups):
        model = train_model([examples[index] for index in training_indices])
        for example in (examples[index] for index in test_indices):
            prediction = model.predict_sentiment(example.features)
            outcomes[example.dataset_name].append((example.label, prediction.sentiment))
    return outcomes


def format_outcomes(outcomes: Sequence[Outcome]) -> str:
    accuracy = np.mean([label is predicted for label, predicted in outcomes])
    polarities = {Sentiment.POSITIVE, Sentiment.NEGATIVE}
    opposite_rate = np.mean([set(outcome) == polarities for outcome in outcomes])
    return f"{len(outcomes):,} rows, accuracy {accuracy:.2%}, opposite polarity {opposite_rate:.2%}"


def write_weights(model: SentimentModel) -> None:
    with WEIGHTS_PATH.open("w", encoding="utf-8", newline="") as file:
        writer = csv.writer(file, lineterminator="\n")
        writer.writerow(["feature", *Sentiment])
        writer.writerows([feature, *weights] for feature, weights in sorted(model.weights.items()))


def _get_sample_weight(example: Example) -> int:
    return PROJECT_EXAMPLE_WEIGHT if example.dataset_name == PROJECT_EXAMPLES_PATH.stem else 1


@click.command()
@click.argument("data_directory", type=click.Path(exists=True, file_okay=False, path_type=Path))
@click.option("--seed", default=0, help="Seed of the assignment of headlines to folds.")
def main(data_directory: Path, seed: int) -> None:
    """Train on sentfin.csv and twitter_financial_news.csv in DATA_DIRECTORY."""
    paths = [*(data_directory / name for name in PUBLIC_FILE_NAMES), PROJECT_EXAMPLES_PATH]
    examples = [example for path in paths for example in read_examples(path)]
    for dataset_name, outcomes in cross_validate_model(examples, seed).items():
        click.echo(f"{dataset_name}: {format_outcomes(outcomes)}")
    write_weights(train_model(examples))
    click.echo(f"Wrote {WEIGHTS_PATH}")


if __name__ == "__main__":
    main()
