import pytest

from tests.support.screener import create_screened_stock, list_exact_symbols, post_screen


@pytest.fixture(autouse=True)
def stocks(session):
    for symbol, rsi, pe in [
        ("A", 31.5, 10),
        ("B", 33, 12),
        ("C", 36, 14),
        ("D", 50, 9),
        ("E", 25, 40),
    ]:
        create_screened_stock(session, symbol, rsi=rsi, pe=pe, ma_cross=0, dividend_yield=0)


def test_relaxation_names_the_filter_that_removed_the_most_stocks(client):
    relaxation = post_screen(client, "cheap oversold tech").json["relaxation"]

    assert (relaxation["filter"]["label"], relaxation["removedCount"]) == ("RSI under 30", 4)


@pytest.mark.parametrize(
    ("query", "expected_symbols"),
    [("cheap and oversold", {"A", "B", "C"}), ("overbought", {"B", "C", "D"})],
)
def test_proposed_threshold_admits_the_three_nearest_stocks(client, query, expected_symbols):
    relaxation = post_screen(client, query).json["relaxation"]
    edit = {"filter": relaxation["filter"], "value": relaxation["replacement"]["value"]}

    response = post_screen(client, query, edits=[edit])

    assert set(list_exact_symbols(response)) == expected_symbols


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("cheap golden cross", "Golden cross"),
        ("oversold energy", "Energy"),
        ("beta under 1", "Beta under 1"),
        ("yield over 5%", "Dividend yield over 5%"),
    ],
)
def test_filter_without_a_wider_threshold_is_proposed_for_removal(client, query, expected_label):
    relaxation = post_screen(client, query).json["relaxation"]

    assert (relaxation["filter"]["label"], relaxation["replacement"]) == (expected_label, None)


def test_screen_with_an_exact_match_has_no_relaxation(client):
    assert post_screen(client, "oversold").json["relaxation"] is None
