"""Questions that refer to the previous answer."""

import pytest

from tests.support.assistant import find_card
from tests.support.market import create_stock, set_earnings_report
from tickerlight.market.models import Sector
from tickerlight.screener.refresh import refresh_metrics


@pytest.fixture
def _screened_stocks(session, clock):
    falling_closes, rising_closes = range(150, 100, -1), range(100, 150)
    create_stock(session, "CRM", "Salesforce", closes=falling_closes)
    create_stock(session, "XOM", "Exxon", closes=falling_closes, sector=Sector.ENERGY)
    create_stock(session, "MSFT", "Microsoft", closes=rising_closes)
    create_stock(session, "NVDA", "Nvidia", closes=rising_closes)
    refresh_metrics(session, clock.now)
    session.commit()


def list_screen_symbols(answer):
    return [result["symbol"] for result in find_card(answer, "screen")["results"]]


@pytest.mark.usefixtures("_screened_stocks")
def test_condition_refines_the_previous_screen(ask):
    ask("find oversold stocks")

    assert list_screen_symbols(ask("only tech")) == ["CRM"]


@pytest.mark.usefixtures("_screened_stocks")
def test_request_for_advice_does_not_refine_the_previous_screen(ask):
    ask("find oversold stocks")

    assert ask("just tell me what to buy")["intent"] == "advice"


@pytest.mark.usefixtures("_screened_stocks")
def test_positions_refer_to_the_screen_over_several_questions(ask):
    symbols = list_screen_symbols(ask("find oversold stocks"))

    answers = [ask("why did the first one move?"), ask("and the second?")]

    assert [symbol for answer in answers for symbol in answer["symbols"]] == symbols


@pytest.mark.usefixtures("_screened_stocks")
def test_assessment_ranks_the_measure_in_its_sector(ask):
    ask("Salesforce RSI")

    assert "is lower than that of all 2 [1] other tech stocks" in ask("Is that good?")["text"]


def test_next_day_is_the_next_trading_day(ask, session):
    create_stock(session, "BA", "Boeing", closes=[90, 100, 105, 110])
    ask("what did Boeing close at on Jan 8")

    assert ask("and the next day?")["text"].startswith("Boeing closed at $105.00 [1] on Jan 11")


def test_previous_quarter_is_the_report_before_the_one_described(ask, session, apple):
    set_earnings_report(session, apple, "2026-07-30 16:30", estimate=1.5, actual=1.4)
    set_earnings_report(session, apple, "2026-10-29 16:30", estimate=1.99, actual=2.1)
    ask("did apple beat")

    assert "it earned $1.40" in ask("and the quarter before?")["text"]
