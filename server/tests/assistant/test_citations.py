"""Checks every intent's numbers against the JSON of its cards, independently of the verifier."""

import json
import re
from datetime import timedelta

import pytest

from tests.support.assistant import fetch_answer
from tests.support.insights import create_insight
from tests.support.market import create_stock, set_earnings_report, set_fundamentals, set_quarter
from tests.support.news import create_headline
from tests.support.threads import create_thread
from tests.support.watchlist import watch_securities
from tickerlight.assistant.intents import Intent
from tickerlight.assistant.schemas import ExplanationTerm
from tickerlight.market.sector_returns import refresh_sector_returns
from tickerlight.screener.refresh import refresh_metrics

QUESTIONS = {
    Intent.EXPLAIN_MOVE: ["why did it move", "why did it move over the past 3 months"],
    Intent.QUOTE: ["price", "what's the volume", "what did it close at yesterday"],
    Intent.PERFORMANCE: ["how has it done", "if I had invested $1,000 a year ago"],
    Intent.TECHNICALS: ["technicals", "its macd and rsi", "any golden cross", "what's its beta"],
    Intent.FUNDAMENTALS: [
        "how are its fundamentals",
        "is it expensive",
        "its market cap and yield",
    ],
    Intent.EARNINGS: ["did they beat", "when is the next report", "how often does it beat"],
    Intent.NEWS: ["any news"],
    Intent.COMPARE: ["compare it with MSFT", "is it more volatile than MSFT"],
    Intent.DEFINITION: ["what does rsi mean"],
    Intent.MARKET_OVERVIEW: ["how is the market", "best sector this year", "is the market open"],
    Intent.WATCHLIST_SUMMARY: ["how is my watchlist"],
    Intent.RUN_SCREEN: ["find stocks with rsi below 90", "find stocks with rsi below 1"],
    Intent.CREATE_ALERT: ["alert me above 1,500.25", "alert me if it moves 2.5%"],
    Intent.EDIT_WATCHLIST: ["remove it from my watchlist"],
    Intent.INSIGHT_STATISTICS: ["what's your hit rate"],
    Intent.ADVICE: ["should I buy it", "where should I put my stop"],
    Intent.PREDICTION: ["will it go up"],
    Intent.OUT_OF_SCOPE: ["tell me a joke"],
}
# Complete data; a name with digits and no fundamentals; three candles under $1; a single candle.
SYMBOLS = ["AAPL", "MMM", "TINY", "NEWCO"]
NON_QUANTITY = re.compile(r"\b[A-Z][a-z]{2} \d\d?\b(, \d{4})?|\d+-(day|week)|S&P 500|\b3M\b")
NUMBER = re.compile(r"\d+(?:[.,]\d+)*")


def build_closes(step):
    return [100 + (step * index) % 23 + index / 10 for index in range(300)]


@pytest.fixture
def securities(session, user, clock):
    user.premium_expires_at = clock.now + timedelta(days=1)
    apple = create_stock(session, "AAPL", "Apple", closes=build_closes(37), industry="Hardware")
    securities = [
        apple,
        create_stock(session, "MMM", "3M", closes=build_closes(5)),
        create_stock(session, "MSFT", "Microsoft", closes=build_closes(7), industry="Hardware"),
        create_stock(session, "TINY", "Tinyco", closes=[0.05, 0.04, 0.0449]),
        create_stock(session, "NEWCO", "Newco", closes=[20], sector=None),
        create_stock(session, "SPY", "S&P 500 Fund", closes=build_closes(3), is_etf=True),
    ]
    set_fundamentals(session, apple, trailing_eps=5, dividend_per_share=1, shares_outstanding=15e9)
    set_quarter(session, apple, "2025-09-30", revenue=90e9, net_income=20e9)
    set_quarter(session, apple, "2026-09-30", revenue=99e9, net_income=25e9)
    set_earnings_report(session, apple, "2026-07-30 16:30", estimate=1.5, actual=1.4)
    set_earnings_report(session, apple, "2026-10-29 16:30", estimate=1.99, actual=2.1)
    set_earnings_report(session, apple, "2027-01-28 16:30", estimate=2.9)
    create_headline(session, apple, "Apple ships 40 million phones [2]", sentiment_score=0.8)
    watch_securities(session, user, *securities)
    create_insight(session, user, apple)
    refresh_sector_returns(session)
    refresh_metrics(session, clock.now)
    session.commit()
    return {security.symbol: security for security in securities}


def list_unsupported_numbers(answer):
    *parts, uncited_text = re.split(r"\[(\d+)\]", NON_QUANTITY.sub("", answer["text"]))
    unsupported = NUMBER.findall(uncited_text)
    for text, card_number in zip(parts[::2], parts[1::2], strict=True):
        card_json = json.dumps(answer["dataCards"][int(card_number) - 1], ensure_ascii=False)
        shown = {parse_number(number) for number in NUMBER.findall(card_json)}
        unsupported += [item for item in NUMBER.findall(text) if parse_number(item) not in shown]
    return unsupported


def parse_number(text):
    return float(text.replace(",", ""))


@pytest.mark.parametrize("symbol", SYMBOLS)
def test_each_number_of_every_intent_is_in_its_cited_card(
    client, session, user, securities, symbol
):
    thread = create_thread(session, user, securities[symbol])
    expected = {text: (intent, "done", []) for intent in Intent for text in QUESTIONS[intent]}

    answers = {text: fetch_answer(client, thread, text) for text in expected}

    assert {
        text: (answer["intent"], answer["status"], list_unsupported_numbers(answer))
        for text, answer in answers.items()
    } == expected


@pytest.mark.usefixtures("securities")
def test_each_number_of_every_explanation_is_in_its_cited_card(client):
    explanations = [
        client.get("/explanations", query_string={"term": term, "symbol": symbol}).json
        for term in ExplanationTerm
        for symbol in [*SYMBOLS, "SPY"]
    ]

    assert all(explanation["text"] for explanation in explanations)
    assert [item["text"] for item in explanations if list_unsupported_numbers(item)] == []


def test_every_suggested_follow_up_gets_a_direct_answer(client, session, user, securities):
    thread = create_thread(session, user, securities["AAPL"])
    answers = [fetch_answer(client, thread, text) for texts in QUESTIONS.values() for text in texts]
    follow_ups = sorted({text for answer in answers for text in answer["followUps"]})

    replies = [fetch_answer(client, thread, text) for text in follow_ups]

    assert [item["text"] for item in replies if not item["dataCards"]] == []
