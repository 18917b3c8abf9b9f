from datetime import date

import pytest

from tests.support.market import create_security, create_stock, set_fundamentals
from tickerlight.market.directory import invalidate_directory


def search_symbols(client, query):
    items = client.get("/symbols", query_string={"query": query}).json["items"]
    return [item["symbol"] for item in items]


def create_companies(session, **names_by_symbol):
    """Create the companies in descending order of size."""
    for index, (symbol, name) in enumerate(names_by_symbol.items()):
        set_fundamentals(session, create_stock(session, symbol, name), shares_outstanding=9 - index)


def test_exact_ticker_comes_first_and_then_larger_companies(session, client):
    create_companies(session, AMZN="Amazon", AAPL="Apple", A="Agilent Technologies", KO="Coca-Cola")

    assert search_symbols(client, "a") == ["A", "AMZN", "AAPL"]


@pytest.mark.parametrize(
    "query", ["brk-b", "BRK/B", "$brk.b", "berk", "hathaway", "berkshre", "Berkshire Hathaway Inc."]
)
def test_company_is_found_by_any_spelling(session, client, query):
    create_stock(session, "BRK.B", "Berkshire Hathaway")

    assert search_symbols(client, query) == ["BRK.B"]


def test_company_is_found_by_its_alias(session, client):
    create_stock(session, "KO", "Coca-Cola")

    assert search_symbols(client, "coke") == ["KO"]


def test_index_name_finds_its_fund(session, client):
    create_stock(session, "SPY", "SPDR S&P 500 ETF Trust", is_etf=True)

    assert search_symbols(client, "S&P 500") == ["SPY"]


@pytest.mark.parametrize("query", ["ZZZZ", "%", "\x00", "苹果"])
def test_unknown_text_finds_nothing(session, client, query):
    create_stock(session, "AAPL", "Apple")

    assert search_symbols(client, query) == []


def test_symbol_without_prices_is_not_offered(session, client):
    create_security(session, "AAPL", "Apple")

    assert search_symbols(client, "AAPL") == []


def test_delisted_company_is_found_only_by_its_exact_ticker(session, client):
    create_stock(session, "TWTR", "Twitter", delisted_on=date(2027, 1, 4))

    assert (search_symbols(client, "twit"), search_symbols(client, "twtr")) == ([], ["TWTR"])


def test_company_is_found_by_name_until_its_delisting_date(session, client):
    create_stock(session, "TWTR", "Twitter", delisted_on=date(2027, 2, 1))

    assert search_symbols(client, "twit") == ["TWTR"]


def test_blank_query_lists_each_large_company_once(session, client):
    create_companies(session, AAPL="Apple", GOOG="Alphabet", GOOGL="Alphabet")

    assert search_symbols(client, "") == ["AAPL", "GOOG"]


def test_newly_priced_stock_is_found_at_once(session, client):
    search_symbols(client, "apple")

    create_stock(session, "AAPL", "Apple")

    assert search_symbols(client, "apple") == ["AAPL"]


def test_invalidation_publishes_a_rename(session, client):
    security = create_stock(session, "OLD", "Example")
    search_symbols(client, "example")

    security.symbol = "NEW"
    invalidate_directory(session)
    session.commit()

    assert search_symbols(client, "example") == ["NEW"]
