import pytest

from tests.support.assistant import count_remaining
from tests.support.market import set_fundamentals


def test_explanation_has_the_definition_and_the_stocks_value(client, session, apple):
    set_fundamentals(session, apple, trailing_eps=6)

    explanation = client.get("/explanations?term=pe&symbol=aapl").json

    assert explanation["definition"].startswith("The P/E ratio is the share price divided by")
    assert explanation["text"].startswith("Apple’s P/E is 34.0 [1]")


@pytest.mark.usefixtures("apple")
def test_explanation_uses_no_quota(client):
    assert client.get("/explanations?term=rsi&symbol=AAPL").status_code == 200
    assert count_remaining(client) == 10


def test_unknown_symbol_is_not_found(client):
    response = client.get("/explanations?term=rsi&symbol=ZZZZ")

    assert (response.status_code, response.json["message"]) == (404, "No U.S. stock found")
