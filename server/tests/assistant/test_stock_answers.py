import pytest

from tests.support.assistant import find_card, post_question, read_events
from tests.support.market import (
    create_history,
    create_security,
    create_stock,
    set_earnings_report,
    set_fundamentals,
    set_quarter,
)
from tests.support.news import create_headline


@pytest.fixture
def reporting_apple(session, apple):
    set_fundamentals(
        session, apple, trailing_eps=6, dividend_per_share=2.04, shares_outstanding=1e10
    )
    set_quarter(session, apple, "2025-09-30", revenue=80e9, net_income=10e9)
    set_quarter(session, apple, "2026-09-30", revenue=100e9, net_income=25e9)
    set_earnings_report(session, apple, "2026-10-29 16:30", estimate=1.99, actual=2.1)
    set_earnings_report(session, apple, "2027-01-28 16:30", estimate=2.9)
    return apple


@pytest.mark.usefixtures("reporting_apple")
@pytest.mark.parametrize(
    ("question", "expected_start"),
    [
        ("apple price", "Apple is trading at $204.00 [1] today, up 2.0% [1] on the day."),
        ("how much are 10 shares of apple", "10 [1] shares of Apple come to $2,040.00 [1]."),
        ("does apple pay a dividend", "Yes, Apple pays about $2.04 [1] a share in dividends"),
        ("apple p/e", "Apple’s P/E (share price divided by a year’s profit per share) is 34.0 [1]"),
        ("apple market cap", "Apple is worth $2.04T [1] on the stock market"),
        ("is apple growing", "Yes, Apple had sales of $100B [1] in the quarter that ended Sep 30"),
        ("is apple profitable", "Yes, Apple made a profit of $25B [1]"),
        ("when does apple report", "Apple reports next on Jan 28 [1], after the market closes."),
        ("did apple beat", "Yes, Apple beat expectations last time"),
        ("did apple miss", "No, Apple beat expectations last time"),
        ("did apple beat or miss", "Apple beat expectations last time"),
        ("is apple down today", "No, Apple is trading at $204.00 [1]"),
        ("is apple up 5% today", "Apple is "),
        ("apple all time high", "Apple’s highest price in my records is $204.00 [1]"),
        ("apple revenue in Q3 2025", "Apple’s sales came to $80B [1] in the quarter that ended"),
        ("apple revenue in 2019", "I don’t have its sales in 2019, so here is the latest."),
        ("what was apple's p/e in 2023", "I can’t show that as it stood in 2023"),
        ("apple vs Samsung", "No U.S. stock found for “Samsung”"),
        ("is the market open on Jan 18", "Monday, Jan 18 is not a trading day"),
        ("how much debt does apple have", "I don’t have debt figures, so here is what I do have."),
        ("analyst ratings for apple", "I don’t have analyst ratings"),
        ("is apple oversold", "Not enough history"),
        ("apple news", "No company news found for Apple."),
    ],
)
def test_answer_leads_with_what_was_asked(ask, question, expected_start):
    assert ask(question)["text"].startswith(expected_start)


@pytest.mark.usefixtures("apple")
def test_stale_price_is_dated_and_flagged(ask, clock):
    clock.set_eastern_time("2027-01-20 11:00")

    answer = ask("apple price today")

    assert "$204.00 [1] on Jan 12" in answer["text"]
    assert find_card(answer, "chart")["stale"]


def test_price_under_a_dollar_keeps_four_decimals(ask, session):
    create_stock(session, "TINY", "Tinyco", closes=[0.04, 0.0449])

    assert "$0.0449 [1]" in ask("Tinyco price")["text"]


def test_return_is_measured_from_the_close_before_the_period(ask, session):
    # The second close is that of Dec 31; seven trading days of 2027 follow.
    create_stock(session, "BA", "Boeing", closes=[50, 100, *[105] * 6, 110])

    text = ask("how has Boeing done this year")["text"]

    assert text.startswith("Boeing is up 10.0% [1] this year, from $100.00 [2] to $110.00 [1].")


@pytest.mark.usefixtures("apple")
def test_period_longer_than_the_history_is_disclosed(ask):
    assert ask("apple 5 year return")["text"].startswith("My prices only go back to Jan 11")


def test_rsi_matches_the_reference_value(ask, session):
    closes = [100 + (37 * index) % 23 - 11 + index / 10 for index in range(300)]
    create_stock(session, "CRM", "Salesforce", closes=closes)

    assert ask("is Salesforce oversold")["text"].startswith("No, Salesforce’s RSI is 46.6 [1]")


def test_price_below_every_pivot_has_no_support(ask, session):
    create_stock(session, "CRM", "Salesforce", closes=range(200, 150, -1))

    assert "there is no support level" in ask("where is support for Salesforce")["text"]


def test_report_without_a_result_is_named_before_the_last_known_one(ask, session, reporting_apple):
    set_earnings_report(session, reporting_apple, "2027-01-05 16:30", estimate=2.5)

    text = ask("did apple beat")["text"]

    assert text.startswith("Apple last reported on Jan 5 (result not available")
    assert "on Oct 29, 2026, it earned $2.10 [1]" in text


def test_smaller_loss_than_expected_is_a_beat(ask, session, apple):
    set_earnings_report(session, apple, "2026-10-29 16:30", estimate=-0.2, actual=-0.1)

    [row] = find_card(ask("apple earnings"), "earnings")["rows"]

    assert row["outcome"]["text"] == "Beat by $0.10"


def test_headline_that_recommends_is_shown_but_not_quoted(ask, session, apple):
    create_headline(session, apple, "Buy Apple before it is too late")

    answer = ask("apple news")

    assert "Buy" not in answer["text"]
    assert len(find_card(answer, "headlines")["headlines"]) == 1


@pytest.mark.usefixtures("apple")
def test_comparison_has_a_rebased_chart_and_a_table(ask, session):
    create_stock(session, "MSFT", "Microsoft", closes=[50, 45])

    answer = ask("apple vs microsoft today")

    assert [item["values"] for item in find_card(answer, "chart")["series"]] == [[0, 2], [0, -10]]
    assert find_card(answer, "comparison")["symbols"] == ["AAPL", "MSFT"]


@pytest.mark.usefixtures("reporting_apple")
def test_comparison_leads_with_the_measure_asked_for(ask, session):
    set_fundamentals(session, create_stock(session, "MSFT", "Microsoft"), trailing_eps=5)

    text = ask("which is cheaper, apple or microsoft")["text"]

    assert text.startswith("Microsoft is the cheaper stock relative to profit")


def test_fifth_stock_of_a_comparison_is_reported_as_left_out(ask, session):
    for symbol in ["AAPL", "MSFT", "NVDA", "AMZN", "META"]:
        create_stock(session, symbol)

    assert ask("compare AAPL MSFT NVDA AMZN META")["text"].endswith("so I left out META.")


@pytest.mark.usefixtures("apple")
def test_missing_stock_is_asked_for_with_choices(ask):
    answer = ask("is it oversold?")

    assert answer["text"].startswith("Which stock do you mean?")
    assert answer["followUps"][0] == "AAPL"


def test_misspelled_company_is_offered_as_a_choice(ask, session, apple):
    create_stock(session, "SBUX", "Starbucks")

    answer = ask("how is starbux doing")

    assert answer["text"].startswith("No U.S. stock found for “starbux”")
    assert answer["followUps"][0] == "SBUX"


@pytest.mark.parametrize(
    ("symbol", "listed_name", "expected_name"),
    [
        ("AMD", "Advanced Micro Devices", "AMD"),
        ("PLTR", "Palantir Technologies", "Palantir"),
        ("TGT", "Target Corporation", "Target"),
        ("UAL", "United Airlines", "United Airlines"),
    ],
)
def test_company_goes_by_its_common_name(ask, session, symbol, listed_name, expected_name):
    create_stock(session, symbol, listed_name)

    assert ask(f"{symbol} price")["text"].startswith(f"{expected_name} is trading at")


@pytest.mark.parametrize(
    ("question", "expected_start"),
    [
        ("Boeing's lowest price this year", "Boeing’s lowest price this year was $90.00 [2]"),
        (
            "I bought Boeing at $88 this year, what's my return",
            "From your price of $88.00 [2], Boeing is up 25.0%",
        ),
        ("what was Boeing's price a week ago", "Boeing closed at $90.00 [2] on Jan 5."),
    ],
)
def test_answer_about_a_period_leads_with_the_requested_figure(
    ask, session, question, expected_start
):
    create_stock(session, "BA", "Boeing", closes=[50, 100, 105, 90, *[105] * 4, 110])

    assert ask(question)["text"].startswith(expected_start)


def test_sales_of_a_year_are_the_sum_of_its_quarters(ask, session, apple):
    for quarter_end in ["2025-01-26", "2025-04-27", "2025-07-27", "2025-10-26", "2026-01-25"]:
        set_quarter(session, apple, quarter_end, revenue=10e9)

    text = ask("apple revenue in 2025")["text"]

    assert "$40B [1] in the four quarters that ended Jan 25, 2026." in text


def test_change_across_missing_days_is_disclosed(ask, session):
    boeing = create_security(session, "BA", "Boeing")
    create_history(session, boeing, [100], last_date="2027-01-05")
    create_history(session, boeing, [106])

    assert "no prices for Boeing between Jan 5 and Jan 12" in ask("Boeing price")["text"]


@pytest.mark.usefixtures("reporting_apple")
def test_both_parts_of_a_question_are_answered_in_five_sentences(client, thread):
    events = read_events(post_question(client, thread, "did apple beat and what's its market cap"))

    sentences = [event["text"] for event in events if event["type"] == "delta"]
    assert len(sentences) <= 5
    assert sentences[0].startswith("Yes, Apple beat expectations")
    assert sentences[2].startswith("It is worth $2.04T")


@pytest.mark.usefixtures("apple")
def test_each_stock_of_a_question_is_answered(ask, session):
    create_stock(session, "MSFT", "Microsoft", closes=[50, 45])

    text = ask("why did apple and microsoft move")["text"]

    assert "Apple is up 2.0%" in text
    assert "Microsoft is down 10.0%" in text


@pytest.mark.usefixtures("apple")
def test_recent_question_is_not_suggested_again(ask):
    ask("why did apple move")

    assert "Why did AAPL move?" not in ask("is it oversold")["followUps"]
