from itertools import islice, product
from string import ascii_uppercase

import pytest

from tests.support.database import record_statements, run_concurrently
from tests.support.market import create_security, create_stock
from tests.support.watchlist import watch_securities


def list_symbols(client):
    return [item["symbol"] for item in client.get("/watchlist").json["items"]]


def list_thread_symbols(client):
    return [item["symbol"] for item in client.get("/threads").json["items"]]


def fill_watchlist(session, user, count):
    symbols = ("X" + "".join(letters) for letters in product(ascii_uppercase, repeat=2))
    securities = [create_security(session, symbol) for symbol in islice(symbols, count)]
    watch_securities(session, user, *securities)


@pytest.fixture
def watched_stocks(session, user):
    watch_securities(session, user, *(create_stock(session, symbol) for symbol in "ABC"))


def test_added_stock_has_its_name_and_sparkline(session, client):
    create_stock(session, "AAPL", "Apple", closes=range(1, 41))

    [item] = client.put("/watchlist/aapl").json["items"]

    assert (item["symbol"], item["name"]) == ("AAPL", "Apple")
    assert item["sparkline"] == list(range(11, 41))


def test_adding_a_stock_creates_its_thread(session, client):
    create_stock(session, "AAPL")

    client.put("/watchlist/AAPL")

    assert list_thread_symbols(client) == [None, "AAPL"]


def test_share_class_spellings_are_one_stock(session, client):
    create_stock(session, "BRK.B")

    statuses = [client.put(f"/watchlist/{symbol}").status_code for symbol in ("brk-b", "BRK%2FB")]

    assert (statuses, list_symbols(client)) == ([200, 200], ["BRK.B"])


def test_unknown_symbol_is_not_found(client):
    response = client.put("/watchlist/ZZZZ")

    assert (response.status_code, response.json["message"]) == (404, "No U.S. stock found")


def test_repeated_add_keeps_the_position(client, watched_stocks):
    client.put("/watchlist/A")

    assert list_symbols(client) == ["A", "B", "C"]


@pytest.mark.parametrize(
    ("symbol", "position", "expected_order"), [("C", 0, "CAB"), ("A", 1, "BAC"), ("A", 99, "BCA")]
)
def test_position_moves_a_stock(client, watched_stocks, symbol, position, expected_order):
    items = client.put(f"/watchlist/{symbol}?position={position}").json["items"]

    assert [(item["position"], item["symbol"]) for item in items] == list(enumerate(expected_order))


def test_undo_restores_the_position(client, watched_stocks):
    client.delete("/watchlist/B")

    client.put("/watchlist/B?position=1")

    assert list_symbols(client) == ["A", "B", "C"]


def test_repeated_removal_succeeds(client, watched_stocks):
    client.delete("/watchlist/B")

    response = client.delete("/watchlist/B")

    assert (response.status_code, list_symbols(client)) == (200, ["A", "C"])


def test_removal_keeps_the_thread(client, watched_stocks):
    client.delete("/watchlist/B")

    assert "B" in list_thread_symbols(client)


def test_edit_does_not_reach_another_user(client, other_client, watched_stocks):
    other_client.delete("/watchlist/A")

    assert (list_symbols(other_client), list_symbols(client)) == ([], ["A", "B", "C"])


def test_concurrent_adds_stop_at_the_cap(session, user, client):
    fill_watchlist(session, user, 98)
    symbols = [create_stock(session, symbol).symbol for symbol in "ABCDEFGH"]

    responses = run_concurrently(lambda index: client.put(f"/watchlist/{symbols[index]}"), 8)

    assert [response.json.get("code") for response in responses].count("watchlistFull") == 6
    assert len(list_symbols(client)) == 100


def test_statement_count_does_not_grow_with_the_watchlist(session, user, client, watched_stocks):
    with record_statements() as statements_for_three:
        client.put("/watchlist/C?position=0")
    fill_watchlist(session, user, 7)

    with record_statements() as statements_for_ten:
        client.put("/watchlist/C?position=9")

    assert len(statements_for_ten) == len(statements_for_three)
