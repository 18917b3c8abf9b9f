"""None of these headlines is among the training examples."""

import re

import pytest

from tickerlight.news.sentiment.features import extract_features
from tickerlight.news.sentiment.model import load_sentiment_model


def predict_for_nike(text):
    target_spans = [match.span() for match in re.finditer("Nike|NKE", text)]
    other_spans = [match.span() for match in re.finditer("Costco|Citigroup", text)]
    features = extract_features(text, target_spans, other_spans)
    return load_sentiment_model().predict_sentiment(features)


@pytest.mark.parametrize(
    ("text", "expected_sentiment"),
    [
        ("Nike tops forecasts and lifts its guidance", "positive"),
        ("Nike slashes outlook on weak demand", "negative"),
        ("Nike's quarterly loss narrows", "positive"),
        ("Nike's quarterly profit shrinks", "negative"),
        ("Nike to hold its annual meeting in May", "neutral"),
        ("Is Nike Stock a Buy Today?", "neutral"),
        ("Nike Has Lost 30% Since June. Should You Buy?", "negative"),
    ],
)
def test_headline_about_one_company_is_classified(text, expected_sentiment):
    assert predict_for_nike(text).sentiment == expected_sentiment


@pytest.mark.parametrize(
    ("text", "expected_sentiment"),
    [
        ("Nike surges as Costco plunges", "positive"),
        ("Costco surges as Nike plunges", "negative"),
        ("Costco drops on weak sales while Nike hits a record high", "positive"),
        ("Nike, Costco tumble on tariff fears", "negative"),
        ("Citigroup downgrades Nike", "negative"),
        ("Nike vs. Costco: Which Is the Better Dividend Stock?", "neutral"),
    ],
)
def test_headline_about_two_companies_is_classified_for_the_target(text, expected_sentiment):
    assert predict_for_nike(text).sentiment == expected_sentiment


def test_score_is_ordered_by_sentiment():
    texts = ["Nike plunges on fraud probe", "Nike names a director", "Nike soars on record profit"]

    negative, neutral, positive = (predict_for_nike(text).score for text in texts)

    assert -1 <= negative < neutral == 0 < positive <= 1


def test_legal_suffix_and_ticker_do_not_change_the_score():
    assert predict_for_nike("Nike, Inc. (NKE) jumps 8%") == predict_for_nike("Nike jumps 8%")


@pytest.mark.parametrize("text", ["?", "$$$", "株式市場", "1" * 500])
def test_text_without_known_words_is_neutral(text):
    assert predict_for_nike(text).sentiment == "neutral"
