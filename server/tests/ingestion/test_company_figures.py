from datetime import date

import pytest

from tests.support.ingestion import ingest_items, select_rows, select_values
from tickerlight.market.models import EarningsReport, Fundamentals, QuarterlyFinancials

pytestmark = pytest.mark.usefixtures("security")


def build_report(reported_at, **fields):
    return {"symbol": "ACME", "reportedAt": reported_at, **fields}


@pytest.mark.parametrize(
    ("fields", "column", "expected_value"),
    [
        ({"pe": 25}, Fundamentals.trailing_eps, 8),
        ({"pe": 25, "eps": 7}, Fundamentals.trailing_eps, 7),
        ({"dividendYield": 1.5}, Fundamentals.dividend_per_share, 3),
        ({"dividendYield": 0}, Fundamentals.dividend_per_share, 0),
        ({"priceToSales": 4}, Fundamentals.sales_per_share, 50),
        ({"priceToSales": 0}, Fundamentals.sales_per_share, None),
        ({"priceToBook": -10}, Fundamentals.book_value_per_share, -20),
        ({"marketCap": 2e9}, Fundamentals.shares_outstanding, 10_000_000),
    ],
)
def test_ratio_is_stored_per_share(ingest_client, session, fields, column, expected_value):
    ingest_items(ingest_client, "fundamentals", {"symbol": "ACME", "price": 200, **fields})

    assert select_values(session, column) == [expected_value]


def test_ratio_without_its_price_is_rejected(ingest_client):
    [rejection] = ingest_items(ingest_client, "fundamentals", {"symbol": "ACME", "pe": 25})[
        "rejected"
    ]

    assert rejection["reason"] == "a ratio or market cap needs the price at which it holds"


def test_restated_quarter_keeps_the_figures_that_it_omits(ingest_client, session):
    quarter = {"symbol": "ACME", "periodEnd": "2026-09-30"}
    ingest_items(ingest_client, "financials", quarter | {"revenue": 900, "netIncome": 90})

    ingest_items(ingest_client, "financials", quarter | {"netIncome": 0})

    columns = (QuarterlyFinancials.revenue, QuarterlyFinancials.net_income)
    assert select_rows(session, *columns) == [(900, 0)]


def test_duplicate_reports_in_a_batch_are_merged(ingest_client, session):
    reports = [build_report("2027-01-11", epsActual=3), build_report("2027-01-11", epsEstimate=2)]

    ingest_items(ingest_client, "earnings", *reports)

    assert select_rows(session, EarningsReport.eps_estimate, EarningsReport.eps_actual) == [(2, 3)]


def test_report_date_is_the_date_in_new_york(ingest_client, session):
    ingest_items(ingest_client, "earnings", build_report("2027-01-12T01:30:00Z"))

    assert select_values(session, EarningsReport.report_date) == [date(2027, 1, 11)]


@pytest.mark.parametrize(
    ("new_date", "expected_dates"),
    [("2027-02-02", ["2027-02-02"]), ("2027-04-29", ["2027-01-28", "2027-04-29"])],
)
def test_only_a_nearby_date_reschedules_a_report(ingest_client, session, new_date, expected_dates):
    ingest_items(ingest_client, "earnings", build_report("2027-01-28"))

    ingest_items(ingest_client, "earnings", build_report(new_date))

    assert list(map(str, select_values(session, EarningsReport.report_date))) == expected_dates


def test_rescheduled_report_keeps_its_estimate(ingest_client, session):
    ingest_items(ingest_client, "earnings", build_report("2027-01-13", epsEstimate=2))

    ingest_items(ingest_client, "earnings", build_report("2027-01-11", epsActual=3))

    assert select_rows(session, EarningsReport.eps_estimate, EarningsReport.eps_actual) == [(2, 3)]


def test_repeated_result_does_not_reschedule_the_next_report(ingest_client, session):
    result = build_report("2027-01-11", epsActual=3)
    ingest_items(ingest_client, "earnings", result, build_report("2027-02-08"))

    ingest_items(ingest_client, "earnings", result)

    assert select_values(session, EarningsReport.eps_actual) == [3, None]
