"""Cross-validates the sentiment model, then trains it on all rows and writes its weights."""

import csv
from collections import defaultdict
from collections.abc import Iterator, Sequence
from pathlib import Path

import click
import numpy as np
from sklearn.model_selection import GroupKFold

from tickerlight.news.sentiment.labels import Sentiment
from tickerlight.news.sentiment.model import WEIGHTS_PATH, SentimentModel
from training.datasets import PROJECT_EXAMPLES_PATH, PUBLIC_FILE_NAMES, Example, read_examples
from training.fitting import train_model

FOLD_COUNT = 5
# Accuracy varies with the assignment of headlines to folds, so several are averaged.
REPETITION_COUNT = 3

# The labelled and the predicted sentiment of one row.
Outcome = tuple[Sentiment, Sentiment]


def split_folds(examples: Sequence[Example]) -> Iterator[tuple[Sequence[int], Sequence[int]]]:
    """Yield training and test indices. The rows of one headline stay in one fold."""
    groups = [example.headline_key for example in examples]
    for seed in range(REPETITION_COUNT):
        folds = GroupKFold(FOLD_COUNT, shuffle=True, random_state=seed)
        yield from folds.split(examples, groups=groups)


def cross_validate_model(examples: Sequence[Example]) -> dict[str, list[Outcome]]:
    """Predict each row with a model that saw no row of its headline. Group them by dataset."""
    outcomes: dict[str, list[Outcome]] = defaultdict(list)
    for training_indices, test_indices in split_folds(examples):
        model = train_model([examples[index] for index in training_indices])
        for example in (examples[index] for index in test_indices):
            prediction = model.predict_sentiment(example.features)
            outcomes[example.dataset_name].append((example.label, prediction.sentiment))
    return outcomes


def format_outcomes(outcomes: Sequence[Outcome]) -> str:
    accuracy = np.mean([label is predicted for label, predicted in outcomes])
    polarities = {Sentiment.POSITIVE, Sentiment.NEGATIVE}
    opposite_rate = np.mean([set(outcome) == polarities for outcome in outcomes])
    return f"accuracy {accuracy:.2%}, opposite polarity {opposite_rate:.2%}"


def write_weights(model: SentimentModel) -> None:
    with WEIGHTS_PATH.open("w", encoding="utf-8", newline="") as file:
        writer = csv.writer(file, lineterminator="\n")
        writer.writerow(["feature", *Sentiment])
        writer.writerows([feature, *weights] for feature, weights in sorted(model.weights.items()))


@click.command()
@click.argument("data_directory", type=click.Path(exists=True, file_okay=False, path_type=Path))
def main(data_directory: Path) -> None:
    """Train on sentfin.csv and twitter_financial_news.csv in DATA_DIRECTORY."""
    paths = [*(data_directory / name for name in PUBLIC_FILE_NAMES), PROJECT_EXAMPLES_PATH]
    examples = [example for path in paths for example in read_examples(path)]
    for dataset_name, outcomes in cross_validate_model(examples).items():
        click.echo(f"{dataset_name}: {format_outcomes(outcomes)}")
    write_weights(train_model(examples))
    click.echo(f"Wrote {WEIGHTS_PATH}")


if __name__ == "__main__":
    main()
