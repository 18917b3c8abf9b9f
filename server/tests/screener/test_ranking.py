import pytest

from tests.support.database import record_statements
from tests.support.screener import create_screened_stock, list_exact_symbols, post_screen
from tests.support.watchlist import watch_securities


def list_fields(response, *names):
    return [tuple(result[name] for name in names) for result in response.json["results"]]


def test_exact_match_scores_higher_the_further_inside_it_is(client, session):
    create_screened_stock(session, "A", rsi=29)
    create_screened_stock(session, "B", rsi=25)

    response = post_screen(client, "oversold")

    # 50 + 50 * tanh(5 / 5) and 50 + 50 * tanh(1 / 5).
    assert list_fields(response, "rank", "symbol", "score") == [(1, "B", 88), (2, "A", 60)]


@pytest.mark.parametrize(
    "query", ["no dividend", "no death cross", "P/E 10 to 20", "sideways", "near support"]
)
def test_best_possible_figure_has_the_maximum_score(client, session, query):
    create_screened_stock(
        session, "A", dividend_yield=0, ma_cross=0, pe=15, return1M=0, support_distance=0
    )

    assert list_fields(post_screen(client, query), "score") == [(100,)]


def test_score_of_a_range_falls_towards_its_bounds(client, session):
    for symbol, pe in {"A": 10, "B": 14, "C": 18}.items():
        create_screened_stock(session, symbol, pe=pe)

    response = post_screen(client, "P/E 10 to 20")

    # 50 + 50 * (1 - (1 / 5) ** 2) and 50 + 50 * (1 - (3 / 5) ** 2).
    assert list_fields(response, "symbol", "score") == [("B", 98), ("C", 82), ("A", 50)]


def test_close_match_ranks_below_every_exact_match(client, session):
    create_screened_stock(session, "A", rsi=29.99, support_distance=2.99)
    create_screened_stock(session, "B", rsi=35, support_distance=0)

    response = post_screen(client, "oversold near support")

    # 49 * (1 / (1 + 5 / 5) + 1) / 2.
    assert list_fields(response, "symbol", "score", "exactMatch") == [
        ("A", 50, True),
        ("B", 37, False),
    ]


@pytest.mark.parametrize(
    ("query", "expected_reason"),
    [
        ("RSI under 40 near support", "RSI 33.3, 0.6% above support"),
        ("oversold near support", "0.6% above support, but RSI is 33.3"),
        ("oversold", "Close, but RSI is 33.3"),
        ("downtrend", "Down 6.2% in a month"),
        ("golden cross", "Golden cross 3 sessions ago"),
        ("tech", "Market cap $2.5B, down 6.2% in a month"),
    ],
)
def test_reason_quotes_the_figures_of_the_stock(client, session, query, expected_reason):
    create_screened_stock(
        session, "A", rsi=33.3, support_distance=0.6, return1M=-6.2, ma_cross=7, market_cap=2.5e9
    )

    assert list_fields(post_screen(client, query), "reason") == [(expected_reason,)]


@pytest.mark.parametrize(
    ("query", "figures", "expected_reason"),
    [
        ("no dividend", {"dividend_yield": 0}, "No dividend"),
        ("low yield", {"dividend_yield": 0.03}, "Dividend yield 0.03%"),
        ("below the 50-day", {"ma50Distance": -0.04}, "At its 50-day average"),
        ("sideways", {"return1M": -0.04}, "Flat in a month"),
    ],
)
def test_reason_never_quotes_a_rounded_zero(client, session, query, figures, expected_reason):
    create_screened_stock(session, "A", **figures)

    assert list_fields(post_screen(client, query), "reason") == [(expected_reason,)]


@pytest.mark.parametrize(
    ("query", "expected_counts"),
    [("RSI under 23", (3, 10)), ("RSI under 31", (11, 11)), ("top 5 with RSI under 22", (2, 5))],
)
def test_close_matches_fill_the_list_to_ten(client, session, query, expected_counts):
    for index, symbol in enumerate("ABCDEFGHIJKLM"):
        create_screened_stock(session, symbol, rsi=20 + index)

    body = post_screen(client, query).json

    assert (body["matchCount"], len(body["results"])) == expected_counts


@pytest.mark.parametrize("query", ["oversold energy", "oversold banks", "oversold on my watchlist"])
def test_scope_also_holds_for_close_matches(client, session, query):
    create_screened_stock(session, "A", rsi=31, industries=["Software"])

    assert post_screen(client, query).json["results"] == []


@pytest.mark.parametrize(
    "query",
    [
        "P/E under 15",
        "not expensive",
        "oversold and cheap",
        "lowest P/E",
        "no death cross",
        "not energy",
    ],
)
def test_missing_value_never_matches(client, session, query):
    create_screened_stock(session, "A", rsi=20, sector=None)

    assert post_screen(client, query).json["results"] == []


def test_stock_without_the_event_is_no_close_match(client, session):
    create_screened_stock(session, "A", ma_cross=0)

    assert post_screen(client, "golden cross").json["results"] == []


def test_sort_scores_by_percentile_among_the_listed_matches(client, session):
    for symbol, pe in {"A": 10, "B": 20, "C": 5000, "D": 6000}.items():
        create_screened_stock(session, symbol, pe=pe)

    results = post_screen(client, "3 lowest P/E").json["results"]

    assert [result["score"] for result in results] == [100, 75, 50]


def test_equal_fits_are_ordered_by_market_cap(client, session):
    for symbol, market_cap in {"A": None, "B": 1e9, "C": 2e9}.items():
        create_screened_stock(session, symbol, market_cap=market_cap)

    assert list_exact_symbols(post_screen(client, "tech")) == ["C", "B", "A"]


@pytest.mark.parametrize(
    ("fields", "expected_symbols"),
    [
        ({"trend": "up"}, ["UP"]),
        ({"trend": "down"}, ["DOWN"]),
        ({"trend": "sideways"}, ["FLAT"]),
        ({"trend": "up", "timeframe": "1W"}, ["DOWN"]),
        ({"query": "not in a downtrend"}, ["UP", "FLAT"]),
    ],
)
def test_trend_is_measured_over_the_timeframe(client, session, fields, expected_symbols):
    create_screened_stock(session, "UP", return1M=8, return1W=0)
    create_screened_stock(session, "FLAT", return1M=2.9, return1W=0)
    create_screened_stock(session, "DOWN", return1M=-8, return1W=2)

    assert list_exact_symbols(post_screen(client, **fields)) == expected_symbols


@pytest.mark.parametrize(
    ("query", "expected_symbols"),
    [
        ("banks or utilities", ["BANK", "UTIL"]),
        ("banks in financials", ["BANK"]),
        ("financials except banks", ["INS"]),
    ],
)
def test_sectors_and_industries_combine(client, session, query, expected_symbols):
    create_screened_stock(session, "BANK", sector="Financials", industries=["Banks"])
    create_screened_stock(session, "INS", sector="Financials", industries=["Insurance"])
    create_screened_stock(session, "UTIL", sector="Utilities", industries=[])

    assert list_exact_symbols(post_screen(client, query)) == expected_symbols


def test_watchlist_filter_uses_the_watchlist_of_each_user(
    client, other_client, session, user, other_user
):
    watch_securities(session, user, create_screened_stock(session, "A"))
    watch_securities(session, other_user, create_screened_stock(session, "B"))

    responses = [post_screen(item, "my watchlist") for item in (client, other_client)]

    assert [list_exact_symbols(response) for response in responses] == [["A"], ["B"]]


@pytest.mark.parametrize(
    ("query", "expected_symbols"), [("tech", []), ("volume under 5000", ["THIN"])]
)
def test_thinly_traded_stock_needs_a_volume_filter(client, session, query, expected_symbols):
    create_screened_stock(session, "THIN", dollar_volume=999_999, volume=1000)

    response = post_screen(client, query)

    assert list_exact_symbols(response) == expected_symbols
    assert response.json["excludesThinlyTraded"] == (not expected_symbols)


def test_query_count_does_not_grow_with_the_results(client, session):
    create_screened_stock(session, "A", rsi=20)
    with record_statements() as initial_statements:
        post_screen(client, "oversold")
    for symbol in "BCDEF":
        create_screened_stock(session, symbol, rsi=20)

    with record_statements() as statements:
        post_screen(client, "oversold")

    assert len(statements) == len(initial_statements)
