"""Stores fundamentals, quarterly financials and earnings. The latest non-empty value wins."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime, timedelta
from decimal import Decimal

from sqlalchemy import select
from sqlalchemy.orm import Session

from tickerlight.alerts.hooks import record_earnings_results
from tickerlight.core.sql import equals_any
from tickerlight.ingestion.batches import Match, Rejections, get_security_ids, match_securities
from tickerlight.ingestion.bulk_writes import RowValues, merge_rows
from tickerlight.ingestion.records import EarningsRecord, FinancialsRecord, FundamentalsRecord
from tickerlight.ingestion.splits import apply_due_splits
from tickerlight.market.calendar import get_eastern_date
from tickerlight.market.directory import invalidate_directory
from tickerlight.market.models import EarningsReport, Fundamentals, QuarterlyFinancials

# Two report dates this close together are the same quarterly report.
MAX_RESCHEDULING_DISTANCE = timedelta(days=30)


def ingest_fundamentals(
    session: Session, records: Sequence[FundamentalsRecord], now: datetime
) -> Rejections:
    matches, rejections = match_securities(session, records)
    apply_due_splits(session, get_security_ids(matches), now)
    rows = [
        {"security_id": security_id, **_compute_per_share_figures(record), "stored_at": now}
        for _, security_id, record in matches
    ]
    merge_rows(session, Fundamentals, rows)
    invalidate_directory(session)
    return rejections


def ingest_financials(
    session: Session, records: Sequence[FinancialsRecord], _now: datetime
) -> Rejections:
    matches, rejections = match_securities(session, records)
    rows = [
        {
            "security_id": security_id,
            "quarter_end": record.period_end,
            "revenue": record.revenue,
            "gross_profit": record.gross_profit,
            "net_income": record.net_income,
        }
        for _, security_id, record in matches
    ]
    merge_rows(session, QuarterlyFinancials, rows)
    return rejections


def ingest_earnings(
    session: Session, records: Sequence[EarningsRecord], now: datetime
) -> Rejections:
    matches, rejections = match_securities(session, records)
    apply_due_splits(session, get_security_ids(matches), now)
    _reschedule_reports(session, matches)
    rows = [
        {
            "security_id": security_id,
            "report_date": _get_report_date(record),
            "reported_at": record.reported_at if isinstance(record.reported_at, datetime) else None,
            "eps_estimate": record.eps_estimate,
            "eps_actual": record.eps_actual,
            "stored_at": now,
        }
        for _, security_id, record in matches
    ]
    merge_rows(session, EarningsReport, rows)
    record_earnings_results(session)
    return rejections


def _compute_per_share_figures(record: FundamentalsRecord) -> RowValues:
    """Return the per-share figures of `record`, deriving each missing one from its ratio."""
    figures = {
        "trailing_eps": record.eps,
        "dividend_per_share": record.dividend_per_share,
        "sales_per_share": record.revenue_per_share,
        "book_value_per_share": record.book_value_per_share,
        "shares_outstanding": record.shares_outstanding or None,
    }
    derived = _convert_ratios(record, record.price) if record.price else {}
    return {name: derived.get(name) if value is None else value for name, value in figures.items()}


def _convert_ratios(record: FundamentalsRecord, price: Decimal) -> dict[str, Decimal]:
    price_ratios = {
        "trailing_eps": record.pe,
        "sales_per_share": record.price_to_sales,
        "book_value_per_share": record.price_to_book,
    }
    figures = {name: price / ratio for name, ratio in price_ratios.items() if ratio}
    if record.dividend_yield is not None:
        figures["dividend_per_share"] = price * record.dividend_yield / 100
    if record.market_cap:
        figures["shares_outstanding"] = record.market_cap // price
    return {name: round(value, 6) for name, value in figures.items()}


def _get_report_date(record: EarningsRecord) -> date:
    reported_at = record.reported_at
    return get_eastern_date(reported_at) if isinstance(reported_at, datetime) else reported_at


def _reschedule_reports(session: Session, matches: Sequence[Match[EarningsRecord]]) -> None:
    """Move each stored report without a result, and its estimate, to a new date near its own."""
    new_dates: dict[int, set[date]] = defaultdict(set)
    for _, security_id, record in matches:
        new_dates[security_id].add(_get_report_date(record))
    query = select(EarningsReport).where(equals_any(EarningsReport.security_id, new_dates))
    unmatched_reports = []
    for report in session.scalars(query):
        if report.report_date in new_dates[report.security_id]:
            new_dates[report.security_id].remove(report.report_date)
        elif report.eps_actual is None:
            unmatched_reports.append(report)
    for report in unmatched_reports:
        if new_date := _find_nearby_date(report.report_date, new_dates[report.security_id]):
            new_dates[report.security_id].remove(new_date)
            report.report_date, report.reported_at = new_date, None
    session.flush()


def _find_nearby_date(report_date: date, dates: set[date]) -> date | None:
    nearby_dates = (day for day in dates if abs(day - report_date) <= MAX_RESCHEDULING_DISTANCE)
    return min(nearby_dates, default=None)
