"""Which earnings reports matter now, and how a result compares with its estimate."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tickerlight.core.formatting import format_dollars, round_half_up
from tickerlight.core.sql import equals_any
from tickerlight.market.calendar import get_calendar, get_eastern_date
from tickerlight.market.models import EarningsReport


class ReportTiming(StrEnum):
    BEFORE_OPEN = "beforeOpen"
    DURING_MARKET = "duringMarket"
    AFTER_CLOSE = "afterClose"


@dataclass(frozen=True)
class EarningsSummary:
    last_result: EarningsReport | None
    # The latest past report after `last_result`; it has no actual EPS.
    missing_result: EarningsReport | None
    next_report: EarningsReport | None


def load_earnings_summaries(
    session: Session, security_ids: Collection[int], now: datetime
) -> dict[int, EarningsSummary]:
    last_results = (
        select(EarningsReport.security_id, func.max(EarningsReport.report_date).label("date"))
        .where(equals_any(EarningsReport.security_id, security_ids))
        .where(EarningsReport.eps_actual.is_not(None))
        .group_by(EarningsReport.security_id)
        .subquery()
    )
    recent_reports = session.scalars(
        select(EarningsReport)
        .outerjoin(last_results, last_results.c.security_id == EarningsReport.security_id)
        .where(equals_any(EarningsReport.security_id, security_ids))
        .where(EarningsReport.report_date >= func.coalesce(last_results.c.date, date.min))
        .order_by(EarningsReport.report_date)
    )
    reports_by_id: dict[int, list[EarningsReport]] = {key: [] for key in security_ids}
    for report in recent_reports:
        reports_by_id[report.security_id].append(report)
    return {key: _summarize_reports(reports, now) for key, reports in reports_by_id.items()}


def compute_eps_surprise(report: EarningsReport) -> Decimal | None:
    """Return the actual EPS minus the estimate, in dollars, from the figures as displayed."""
    if report.eps_actual is None or report.eps_estimate is None:
        return None
    return round_half_up(report.eps_actual, 2) - round_half_up(report.eps_estimate, 2)


def compute_eps_surprise_percent(report: EarningsReport) -> Decimal | None:
    """Return the surprise relative to the estimate's magnitude, so that a beat is positive."""
    surprise = compute_eps_surprise(report)
    if surprise is None or not report.eps_estimate:
        return None
    return surprise / abs(report.eps_estimate) * 100


def describe_eps_result(report: EarningsReport) -> str:
    """Return a clause such as "EPS of $2.10 beat the $1.99 estimate by $0.11"."""
    if report.eps_actual is None:
        return "The result is not available"
    actual = f"EPS of {format_dollars(report.eps_actual)}"
    if report.eps_estimate is None:
        return f"{actual} had no estimate to compare with"
    estimate = f"the {format_dollars(report.eps_estimate)} estimate"
    surprise = compute_eps_surprise(report)
    if not surprise:
        return f"{actual} matched {estimate}"
    verb = "beat" if surprise > 0 else "missed"
    return f"{actual} {verb} {estimate} by {format_dollars(abs(surprise))}"


def get_report_timing(report: EarningsReport) -> ReportTiming | None:
    if report.reported_at is None:
        return None
    calendar = get_calendar()
    if report.reported_at < calendar.get_open_time(report.report_date):
        return ReportTiming.BEFORE_OPEN
    if report.reported_at < calendar.get_close_time(report.report_date):
        return ReportTiming.DURING_MARKET
    return ReportTiming.AFTER_CLOSE


def get_reaction_date(report: EarningsReport) -> date:
    """Return the first trading day whose regular hours can react to `report`."""
    calendar = get_calendar()
    is_after_close = get_report_timing(report) is ReportTiming.AFTER_CLOSE
    if calendar.is_trading_day(report.report_date) and not is_after_close:
        return report.report_date
    return calendar.add_trading_days(report.report_date, 1)


def _summarize_reports(reports: Sequence[EarningsReport], now: datetime) -> EarningsSummary:
    pending = [report for report in reports if report.eps_actual is None]
    return EarningsSummary(
        last_result=next((report for report in reports if report.eps_actual is not None), None),
        missing_result=next((report for report in pending[::-1] if _is_past(report, now)), None),
        next_report=next((report for report in pending if not _is_past(report, now)), None),
    )


def _is_past(report: EarningsReport, now: datetime) -> bool:
    if report.reported_at is None:
        return report.report_date < get_eastern_date(now)
    return report.reported_at < now
