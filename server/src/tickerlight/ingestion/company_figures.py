"""Stores fundamentals, quarterly financials and earnings. The latest non-empty value wins."""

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
    _delete_rescheduled_reports(session, matches)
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


def _delete_rescheduled_reports(session: Session, matches: Sequence[Match[EarningsRecord]]) -> None:
    """Delete each stored report without a result that `matches` move to a nearby date."""
    dates_by_security: dict[int, list[date]] = {}
    for _, security_id, record in matches:
        dates_by_security.setdefault(security_id, []).append(_get_report_date(record))
    query = select(EarningsReport).where(
        equals_any(EarningsReport.security_id, dates_by_security),
        EarningsReport.eps_actual.is_(None),
    )
    for report in session.scalars(query).all():
        new_dates = dates_by_security[report.security_id]
        distance = min(abs(new_date - report.report_date) for new_date in new_dates)
        if timedelta(0) < distance <= MAX_RESCHEDULING_DISTANCE:
            session.delete(report)
