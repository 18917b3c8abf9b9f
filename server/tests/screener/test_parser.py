from pathlib import Path

import pytest

from evaluation.screen_queries import load_cases, matches_case
from tickerlight.screener.criteria import NumericFilter, SetFilter, Sort
from tickerlight.screener.language.parser import parse_screen_query

CASES = load_cases(Path(__file__).parents[1] / "fixtures" / "screen_queries.jsonl")


def test_regression_set_fails_only_on_its_known_failures():
    failed_queries = {
        case.query for case in CASES if not matches_case(case, parse_screen_query(case.query))
    }

    assert failed_queries == {case.query for case in CASES if case.known_failure}


def test_regression_set_has_no_silently_dropped_criterion():
    queries = [case.query for case in CASES if case.unsupported]

    assert [query for query in queries if not parse_screen_query(query).unsupported_terms] == []


@pytest.mark.parametrize(
    "criterion",
    ["oversold a week ago", "failed breakout", "yield greater than P/E", "up 20% since their IPO"],
)
def test_unsupported_modifier_is_reported_with_its_criterion(criterion):
    criteria = parse_screen_query(f"under $50, {criterion}")

    assert criteria.filters == (NumericFilter("price", "lt", 50),)
    assert criteria.unsupported_terms == (criterion,)


@pytest.mark.parametrize(
    ("query", "expected_terms"),
    [
        ("Debt to Equity under 1", ("Debt to Equity under 1",)),
        ("over 20% short interest", ("over 20% short interest",)),
        ("analyst rating above 4", ("analyst rating above 4",)),
        ("backlog over $5B", ("backlog over $5B",)),
        ("backlog growth over 10%", ("backlog growth over 10%",)),
        ("debt down 10%", ("debt down 10%",)),
        ("ROE above 10 and below 30", ("ROE above 10", "below 30")),
        ("revenue over $1B", ("revenue over $1B",)),
        ("RSI above 150", ("RSI above 150",)),
        ("up 50% in 2 years", ("up 50% in 2 years",)),
        ("above the 100 day", ("above the 100 day",)),
        ("up 10% in 2024", ("up 10% in 2024",)),
        ("up 3% premarket", ("up 3% premarket",)),
        ("down $5", ("down $5",)),
    ],
)
def test_number_of_an_unsupported_criterion_is_reported_with_it(query, expected_terms):
    criteria = parse_screen_query(query)

    assert (criteria.filters, criteria.unsupported_terms) == ((), expected_terms)


@pytest.mark.parametrize(
    ("query", "expected_operator"),
    [
        ("P/E under 15", "lt"),
        ("P/E at most 15", "lte"),
        ("P/E 15 or less", "lte"),
        ("P/E not above 15", "lte"),
        ("15 < P/E", "gt"),
        ("P/E 15+", "gte"),
    ],
)
def test_comparison_keeps_its_strictness(query, expected_operator):
    assert parse_screen_query(query).filters == (NumericFilter("pe", expected_operator, 15),)


def test_decimal_comma_is_read_as_a_decimal_point():
    assert parse_screen_query("yield over 3,5%").filters == (
        NumericFilter("dividendYield", "gt", 3.5),
    )


def test_explicit_number_replaces_that_of_a_vague_term():
    assert parse_screen_query("oversold, RSI under 35").filters == (NumericFilter("rsi", "lt", 35),)


def test_alternative_criterion_is_reported_instead_of_required():
    criteria = parse_screen_query("oversold or P/E under 10")

    assert criteria.filters == (NumericFilter("rsi", "lt", 30),)
    assert criteria.unsupported_terms == ("or P/E under 10",)


def test_unknown_adjective_leaves_the_criterion_after_its_noun():
    criteria = parse_screen_query("whimsical stocks under $12")

    assert criteria.filters == (NumericFilter("price", "lt", 12),)
    assert criteria.unsupported_terms == ("whimsical",)


def test_second_sort_is_reported():
    criteria = parse_screen_query("highest yield and lowest beta")

    assert criteria.sort == Sort("dividendYield", "desc")
    assert criteria.unsupported_terms == ("lowest beta",)


def test_query_of_filler_alone_is_reported_whole():
    assert parse_screen_query("good stocks to buy").unsupported_terms == ("good stocks to buy",)


def test_ordinary_words_that_are_also_symbols_are_read_as_words():
    criteria = parse_screen_query("all low cost tech stocks on an uptrend")

    assert set(criteria.filters) == {
        SetFilter("sector", "in", ("Technology",)),
        SetFilter("trend", "in", ("up",)),
        NumericFilter("price", "lt", 20),
    }


@pytest.mark.parametrize("word", ["moat", "float", "debt", "cash", "AMD", "Boeing", "Meta", "Visa"])
def test_real_word_is_not_corrected_into_a_known_one(word):
    assert parse_screen_query(f"tech, {word}").unsupported_terms == (word,)
