"""Reads the labelled headlines."""

import csv
import re
from collections import defaultdict
from dataclasses import dataclass
from pathlib import Path

from tickerlight.news.sentiment.features import extract_features
from tickerlight.news.sentiment.labels import Sentiment
from tickerlight.news.sentiment.tokens import Span

PUBLIC_FILE_NAMES = ("sentfin.csv", "twitter_financial_news.csv")
PROJECT_EXAMPLES_PATH = Path(__file__).with_name("examples.csv")


@dataclass(frozen=True)
class Example:
    dataset_name: str
    # Equal for the rows of one headline, and for reposts that differ only in their link.
    headline_key: str
    features: set[str]
    label: Sentiment


def read_examples(path: Path) -> list[Example]:
    """Read a CSV file with the columns `text`, `entity` (which may be blank) and `label`."""
    with path.open(encoding="utf-8", newline="") as file:
        rows = list(csv.DictReader(file))
    spans_by_text: dict[str, list[Span]] = defaultdict(list)
    for row in rows:
        spans_by_text[row["text"]] += _find_spans(row["text"], row["entity"])
    return [
        Example(
            dataset_name=path.stem,
            headline_key=re.sub(r"https?://\S+|\W", "", row["text"].lower()),
            features=extract_features(
                row["text"], _find_spans(row["text"], row["entity"]), spans_by_text[row["text"]]
            ),
            label=Sentiment(row["label"]),
        )
        for row in rows
    ]


def _find_spans(text: str, entity: str) -> list[Span]:
    if not entity:
        return []
    pattern = rf"(?<!\w){re.escape(entity)}(?!\w)"
    return [match.span() for match in re.finditer(pattern, text, re.IGNORECASE)]
