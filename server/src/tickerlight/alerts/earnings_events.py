"""Announces an earnings result when it arrives, and the price reaction at the next close."""

from collections.abc import Sequence
from datetime import date, datetime

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from tickerlight.alerts.announcements import Event, claim_events, is_announced, post_to_watchers
from tickerlight.alerts.firing import Trigger, fire_alerts, select_active_alerts
from tickerlight.alerts.models import Alert, AlertType, EventKind
from tickerlight.alerts.wording import describe_earnings_reaction, describe_earnings_result
from tickerlight.core.sql import equals_any
from tickerlight.market.calendar import get_calendar, get_eastern_date
from tickerlight.market.changes import compute_change_percent
from tickerlight.market.earnings import get_reaction_date
from tickerlight.market.models import EarningsReport, Quote, Security


def announce_earnings_results(session: Session, now: datetime) -> None:
    """Fire the earnings alerts of each new result, then post it to the remaining watchers."""
    kind = EventKind.EARNINGS_RESULT
    rows = session.execute(
        _select_recent_results(now).where(~is_announced(kind, EarningsReport.report_date))
    )
    events = [
        Event(item.security_id, item.report_date, kind, describe_earnings_result(symbol, item))
        for item, symbol in rows
    ]
    if claimed_events := claim_events(session, events):
        _fire_earnings_alerts(session, claimed_events, now)
        post_to_watchers(session, claimed_events, now)


def announce_earnings_reactions(session: Session, now: datetime) -> None:
    kind, today = EventKind.EARNINGS_REACTION, get_calendar().get_last_opened_date(now)
    rows = session.execute(
        _select_recent_results(now)
        .add_columns(Quote, is_announced(EventKind.UNUSUAL_MOVE, Quote.trading_date))
        .join(Quote, Quote.security_id == Security.id)
        .where(Quote.trading_date == today, Quote.is_final, ~is_announced(kind, Quote.trading_date))
        .where(~is_announced(kind, EarningsReport.report_date))
    )
    events = []
    for report, symbol, quote, is_move_announced in rows:
        change_percent = compute_change_percent(quote.price, quote.previous_close)
        if _get_confirmed_reaction_date(report) == today and change_percent is not None:
            wording = describe_earnings_reaction(symbol, report, quote.price, change_percent)
            events.append(
                Event(report.security_id, today, kind, wording, sends_push=not is_move_announced)
            )
    post_to_watchers(session, claim_events(session, events), now)


def _get_confirmed_reaction_date(report: EarningsReport) -> date:
    """Return the first trading day whose close is known to follow `report`."""
    calendar = get_calendar()
    is_stored_after_close = report.stored_at >= calendar.get_close_time(report.report_date)
    if report.reported_at is None and is_stored_after_close:
        return calendar.add_trading_days(report.report_date, 1)
    return get_reaction_date(report)


def _select_recent_results(now: datetime) -> Select[EarningsReport, str]:
    """Select results from the previous trading day onwards; older ones are history."""
    calendar = get_calendar()
    first_date = calendar.add_trading_days(calendar.get_last_opened_date(now), -1)
    return (
        select(EarningsReport, Security.symbol)
        .join_from(EarningsReport, Security)
        .where(EarningsReport.report_date.between(first_date, get_eastern_date(now)))
        .where(EarningsReport.eps_actual.is_not(None))
    )


def _fire_earnings_alerts(session: Session, events: Sequence[Event], now: datetime) -> None:
    events_by_security_id = {event.security_id: event for event in events}
    alerts = session.scalars(
        select_active_alerts().where(
            Alert.type == AlertType.EARNINGS, equals_any(Alert.security_id, events_by_security_id)
        )
    )
    triggers = []
    for alert in alerts:
        event = events_by_security_id[alert.security_id]
        triggers.append(Trigger(alert, event.event_date, event.wording))
    fire_alerts(session, triggers, now)
