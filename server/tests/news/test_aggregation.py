from datetime import timedelta

import pytest

from tests.support.news import create_headline
from tickerlight.news.aggregation import aggregate_sentiment


def test_weight_halves_every_three_days(session, clock, amd):
    create_headline(session, amd, "Today", sentiment_score=0.9)
    earlier = clock.now - timedelta(days=3)
    create_headline(session, amd, "Earlier", sentiment_score=-0.9, published_at=earlier)

    assert aggregate_sentiment(session, [amd.id], clock.now)[amd.id].score == 0.3


@pytest.mark.parametrize(
    ("score", "expected_sentiment"), [(0.2, "positive"), (0.1, "neutral"), (-0.2, "negative")]
)
def test_average_near_zero_is_neutral(session, clock, amd, score, expected_sentiment):
    create_headline(session, amd, "Story", sentiment_score=score)

    assert aggregate_sentiment(session, None, clock.now)[amd.id].sentiment == expected_sentiment


def test_headlines_are_counted_by_sentiment(session, clock, amd):
    for score in (0.9, 0.8, 0.7, 0, 0, -0.9):
        create_headline(session, amd, "Story", sentiment_score=score)

    aggregate = aggregate_sentiment(session, [amd.id], clock.now)[amd.id]

    assert (aggregate.positive_count, aggregate.neutral_count, aggregate.negative_count) == (
        3,
        2,
        1,
    )


def test_tagged_only_headline_is_left_out(session, clock, amd):
    create_headline(session, amd, "Stocks plunge", sentiment_score=-0.9, is_named=False)

    assert aggregate_sentiment(session, [amd.id], clock.now) == {}


def test_headline_before_the_window_is_left_out(session, clock, amd, intel):
    create_headline(session, amd, "Old", published_at=clock.now - timedelta(days=15))
    create_headline(session, intel, "New")

    assert list(aggregate_sentiment(session, None, clock.now)) == [intel.id]


def test_window_ends_at_the_newest_stored_headline(session, clock, amd):
    create_headline(session, amd, "Last", published_at=clock.now - timedelta(days=30))

    assert aggregate_sentiment(session, [amd.id], clock.now)[amd.id].count == 1
