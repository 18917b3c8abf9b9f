import pytest

from tickerlight.screener.interpretation import interpret_screen
from tickerlight.screener.schemas import ScreenDefinition

RSI_FILTER = {"metric": "rsi", "operator": "lt", "value": 30}


def interpret_query(query="", **fields):
    return interpret_screen(ScreenDefinition.model_validate({"query": query} | fields))


@pytest.mark.parametrize(
    ("query", "expected_summary"),
    [
        ("oversold near support", "RSI under 30 · Within 3% of support"),
        ("down more than 10% this month", "Down over 10% in a month"),
        ("green", "Up today"),
        ("below the 50-day", "Below 50-day average"),
        ("30% off highs", "At least 30% below 52-week high"),
        ("worth over $1.5T", "Market cap over $1.5T"),
        ("worth over $1.25B", "Market cap over $1,250,000,000"),
        ("under $12.50", "Price under $12.50"),
        ("yield over 3.25%", "Dividend yield over 3.25%"),
        ("twice the usual volume", "At least 2× usual volume"),
        ("missed estimates", "EPS below estimate"),
        ("earnings in the next 14 days", "Earnings within 14 days"),
        ("except energy and utilities", "Not Energy or Utilities"),
        ("not in a downtrend", "No downtrend · 1M"),
        ("5 cheapest", "Lowest P/E · Top 5"),
    ],
)
def test_criteria_are_labelled_in_plain_words(query, expected_summary):
    assert interpret_query(query).summary == expected_summary


@pytest.mark.parametrize(
    ("query", "chips", "expected_summary"),
    [
        ("", {"trend": "up", "timeframe": "3M", "sector": "Energy"}, "Energy · Uptrend · 3M"),
        ("oversold tech", {"sector": "Energy"}, "Energy · RSI under 30"),
        ("banks or chips", {"sector": "Technology"}, "Technology · Semiconductors"),
        ("uptrend over a year", {"trend": "down"}, "Downtrend · 1Y"),
        ("top gainers today", {"timeframe": "1W"}, "Highest 1-week return"),
    ],
)
def test_chips_take_precedence_over_the_text(query, chips, expected_summary):
    assert interpret_query(query, **chips).summary == expected_summary


def test_filter_that_a_chip_replaces_is_reported():
    interpretation = interpret_query("oversold tech", sector="Energy")

    assert [item.label for item in interpretation.overridden_filters] == ["Technology"]


@pytest.mark.parametrize(
    ("fields", "expected_summary"),
    [
        ({"edits": [{"filter": RSI_FILTER, "value": 35}]}, "RSI under 35 · Lowest P/E · Top 5"),
        ({"edits": [{"filter": RSI_FILTER, "value": None}]}, "Lowest P/E · Top 5"),
        ({"filters": [RSI_FILTER | {"value": 20}]}, "RSI under 20 · Lowest P/E · Top 5"),
        ({"ignoresSort": True}, "RSI under 30 · Top 5"),
        ({"ignoresLimit": True}, "RSI under 30 · Lowest P/E"),
    ],
)
def test_criteria_of_the_text_can_be_edited(fields, expected_summary):
    assert (
        interpret_query("5 cheapest stocks that are oversold", **fields).summary == expected_summary
    )


def test_edit_does_not_apply_to_another_number():
    edits = [{"filter": RSI_FILTER, "value": None}]

    assert interpret_query("RSI under 25", edits=edits).summary == "RSI under 25"


@pytest.mark.parametrize(
    ("query", "expected_pair"),
    [
        ("oversold and overbought", "“RSI under 30” and “RSI over 70”"),
        ("under $20, at least $20", "“Price under $20” and “Price at least $20”"),
        ("tech, not tech", "“Technology” and “Not Technology”"),
        ("uptrend, down 5% this month", "“Uptrend” and “Down at least 5% in a month”"),
    ],
)
def test_contradiction_names_both_criteria(query, expected_pair):
    assert interpret_query(query).contradictions == [f"{expected_pair} can’t both be true."]


@pytest.mark.parametrize(
    "query", ["RSI 30 to 70", "at most $20, at least $20", "uptrend, down 5% today"]
)
def test_compatible_criteria_are_no_contradiction(query):
    assert interpret_query(query).contradictions == []
