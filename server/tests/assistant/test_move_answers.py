import pytest

from tests.support.assistant import find_card
from tests.support.market import create_history, create_security, create_stock, set_earnings_report
from tests.support.news import create_headline

QUIET_CLOSES = [101, 100] * 40


def create_market(session, last_close):
    create_stock(session, "SPY", closes=[*QUIET_CLOSES, last_close], is_etf=True)


@pytest.fixture
def fallen_stock(session):
    """Meta falls 25% on five times its usual volume while the market is flat."""
    create_market(session, 100)
    meta = create_security(session, "META", "Meta")
    create_history(session, meta, [*QUIET_CLOSES, 75], volumes=[1000] * 80 + [5000])
    return meta


@pytest.mark.usefixtures("fallen_stock")
def test_company_specific_move_is_named_first(ask):
    text = ask("why is Meta down")["text"]

    assert text.startswith("Meta is down 25.0% [1] today, mostly for reasons of its own.")


@pytest.mark.usefixtures("fallen_stock")
def test_unusual_size_and_volume_are_stated(ask):
    text = ask("why is Meta down")["text"]

    assert "unusually large for this stock, and trading was heavy, at 5.0× [3]" in text


def test_market_wide_move_is_attributed_to_the_market(ask, session):
    create_market(session, 109)
    create_stock(session, "MSFT", "Microsoft", closes=[*QUIET_CLOSES, 110])

    answer = ask("why did Microsoft jump")

    assert "mostly along with the whole market" in answer["text"]
    assert [item["text"] for item in find_card(answer, "bars")["figures"]] == ["+9.0%", "+1.0%"]


def test_report_after_the_close_belongs_to_the_next_day(ask, session, fallen_stock):
    set_earnings_report(session, fallen_stock, "2027-01-11 16:05", estimate=3.83, actual=3.67)

    text = ask("why is Meta down")["text"]

    assert "followed its earnings report on Jan 11: it earned $3.67 [2] a share, worse" in text


@pytest.mark.usefixtures("fallen_stock")
def test_absence_of_news_is_stated(ask):
    assert "No company news found" in ask("why is Meta down")["text"]


def test_headline_is_presented_as_coinciding(ask, session, fallen_stock):
    create_headline(session, fallen_stock, "Meta loses users", sentiment_score=-0.9)

    text = ask("why is Meta down")["text"]

    assert "“Meta loses users” [4], though timing alone doesn’t prove a cause." in text


@pytest.mark.usefixtures("fallen_stock")
def test_wrong_premise_is_corrected(ask):
    assert ask("why is Meta up today")["text"].startswith("Actually, Meta is down 25.0%")


def test_question_about_a_fall_looks_past_a_small_rise(ask, session):
    create_stock(session, "META", "Meta", closes=[*QUIET_CLOSES, 80, 81])

    assert "It is down 19.8% [1] over the past week" in ask("why is Meta falling")["text"]


@pytest.mark.usefixtures("fallen_stock")
@pytest.mark.parametrize(
    ("day", "expected_start"),
    [
        ("Jan 9, 2027", "The market was closed on Jan 9, so here is the trading day before."),
        ("Feb 3, 2015", "I don’t have price data for Meta on Feb 3, 2015."),
        ("Feb 30", "That date isn’t on the calendar."),
    ],
)
def test_day_without_prices_is_never_replaced_silently(ask, day, expected_start):
    assert ask(f"what happened to Meta on {day}")["text"].startswith(expected_start)


@pytest.mark.parametrize(
    ("last_close", "expected_text"),
    [
        (95, "Only 1.0 [2] percentage points of the drop are its own"),
        (96, "It moved about as the market would suggest"),
        (99, "It did 3.0 [2] percentage points better than the market would suggest"),
    ],
)
def test_company_part_is_worded_by_its_share_of_the_move(ask, session, last_close, expected_text):
    create_market(session, 96)
    create_stock(session, "MSFT", "Microsoft", closes=[*QUIET_CLOSES, last_close])

    assert expected_text in ask("why did Microsoft fall")["text"]


def test_round_up_headline_is_not_quoted(ask, session, fallen_stock):
    create_headline(session, fallen_stock, "Notable option activity: META, GS, KO")

    assert "option activity" not in ask("why is Meta down")["text"]
