"""Adds to a move's attribution the earnings report and the headlines that coincide with it."""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from datetime import date

from sqlalchemy import select
from sqlalchemy.orm import Session

from tickerlight.core.sql import equals_any
from tickerlight.market.attribution import MoveAttribution, attribute_moves
from tickerlight.market.calendar import get_calendar
from tickerlight.market.earnings import get_reaction_date
from tickerlight.market.models import EarningsReport, Quote
from tickerlight.news.move_wording import describe_reason
from tickerlight.news.queries import ScoredHeadline, list_named_headlines

MAX_HEADLINE_COUNT = 3


@dataclass(frozen=True)
class MoveExplanation:
    attribution: MoveAttribution
    earnings: EarningsReport | None
    headlines: list[ScoredHeadline]
    # One line, which names neither the stock nor the size of its move.
    reason: str


def explain_moves(
    session: Session,
    security_ids: Collection[int],
    start_date: date | None = None,
    end_date: date | None = None,
) -> dict[int, MoveExplanation]:
    """Explain the moves that `attribute_moves` finds for the same arguments."""
    moves = attribute_moves(session, security_ids, start_date, end_date)
    if not moves:
        return {}
    reports, headlines = _load_reports(session, moves), _load_headlines(session, moves)
    return {
        key: _build_explanation(move, reports.get(key), headlines.get(key, []))
        for key, move in moves.items()
    }


def _build_explanation(
    move: MoveAttribution, report: EarningsReport | None, headlines: Sequence[ScoredHeadline]
) -> MoveExplanation:
    # Headlines whose sentiment agrees with the direction of the move come first.
    ranked = sorted(headlines, key=lambda headline: -headline.sentiment_score * move.change_pct)
    selected = ranked[:MAX_HEADLINE_COUNT]
    return MoveExplanation(move, report, selected, describe_reason(move, report, selected))


def _load_reports(
    session: Session, moves: Mapping[int, MoveAttribution]
) -> dict[int, EarningsReport]:
    """Return each security's latest report to which a day of its move could first react."""
    first_date = min(move.start_date for move in moves.values())
    last_date = max(move.end_date for move in moves.values())
    reports = session.scalars(
        select(EarningsReport)
        .join(Quote, Quote.security_id == EarningsReport.security_id)
        .where(
            equals_any(EarningsReport.security_id, moves),
            EarningsReport.report_date >= get_calendar().add_trading_days(first_date, -1),
            EarningsReport.report_date <= last_date,
            # A report that is only scheduled for later in the day explains nothing yet.
            EarningsReport.eps_actual.is_not(None)
            | (EarningsReport.reported_at <= Quote.as_of)
            | (EarningsReport.report_date < Quote.trading_date),
        )
        .order_by(EarningsReport.report_date)
    )
    return {
        report.security_id: report
        for report in reports
        if _includes_reaction(moves[report.security_id], report)
    }


def _includes_reaction(move: MoveAttribution, report: EarningsReport) -> bool:
    first_date = last_date = get_reaction_date(report)
    if report.reported_at is None:
        # Without a time, the report may have come after the close.
        last_date = get_calendar().add_trading_days(report.report_date, 1)
    return first_date <= move.end_date and move.start_date <= last_date


def _load_headlines(
    session: Session, moves: Mapping[int, MoveAttribution]
) -> dict[int, list[ScoredHeadline]]:
    """Return the headlines between the closes that bound each move, in one query per period."""
    calendar = get_calendar()
    ids_by_period = defaultdict(list)
    for security_id, move in moves.items():
        ids_by_period[move.start_date, move.end_date].append(security_id)
    headlines: dict[int, list[ScoredHeadline]] = {}
    for (start_date, end_date), security_ids in ids_by_period.items():
        start_time = calendar.get_close_time(calendar.add_trading_days(start_date, -1))
        end_time = calendar.get_close_time(end_date)
        headlines |= list_named_headlines(session, security_ids, start_time, end_time)
    return headlines
