"""Seeds the simulated market and a demo login, by running the real jobs over its last weeks."""

import uuid
from dataclasses import replace
from datetime import datetime, timedelta
from decimal import Decimal

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from dev.simulation.feed import DEFAULT_OPTIONS, FeedOptions, advance_market, seed_market
from tickerlight.accounts.models import User
from tickerlight.accounts.users import get_or_create_user
from tickerlight.alerts.due_events import announce_due_events
from tickerlight.alerts.editing import save_alert
from tickerlight.alerts.evaluation import evaluate_pending_updates
from tickerlight.alerts.models import AlertType
from tickerlight.alerts.schemas import AlertRequest
from tickerlight.assistant.conversation import accept_question
from tickerlight.assistant.schemas import ChatRequest
from tickerlight.ingestion.derived_tables import refresh_derived_tables
from tickerlight.ingestion.halts import ingest_halts
from tickerlight.ingestion.records import HaltRecord
from tickerlight.insights.jobs import create_due_insights, grade_due_insights
from tickerlight.insights.models import Insight
from tickerlight.market.calendar import get_calendar
from tickerlight.market.models import Quote, Security
from tickerlight.market.securities import get_latest_trading_date, require_security
from tickerlight.summaries.delivery import deliver_due_summaries
from tickerlight.threads.models import Thread
from tickerlight.threads.threads import get_or_create_thread
from tickerlight.watchlist.items import watch_security
from tickerlight.watchlist.models import WatchlistItem

DEMO_EMAIL = "demo@tickerlight.test"
HISTORY_TRADING_DAYS = 30
WATCHED_SYMBOLS = ["NVDA", "AAPL", "MSFT", "TSLA", "AMZN", "AMD", "JPM", "XOM", "KO", "RIVN"]
# By the symbol of their thread; None is the general thread.
QUESTIONS = {
    None: ["How is the market doing?", "Find profitable tech stocks in an uptrend"],
    "NVDA": ["Why did it move today?", "Compare it with AMD"],
    "AAPL": ["How were its last earnings?", "What's the latest news?"],
    "TSLA": ["Is it overbought?", "Should I buy it?"],
    "MSFT": ["Alert me if it moves 3% in a day"],
}


def seed_market_with_demo_account(
    session: Session, now: datetime, options: FeedOptions = DEFAULT_OPTIONS
) -> None:
    """Bring the simulated market up to `now`. An empty database also gets the demo account."""
    if get_latest_trading_date(session) is None:
        _create_demo_account(
            session, _list_close_times(now), replace(options, backfills_intraday=False)
        )
    seed_market(session, now, options)
    _run_jobs(session, now)


def _list_close_times(now: datetime) -> list[datetime]:
    calendar = get_calendar()
    last_date = calendar.get_last_closed_date(now)
    first_date = calendar.add_trading_days(last_date, -HISTORY_TRADING_DAYS)
    return list(map(calendar.get_close_time, calendar.list_trading_days(first_date, last_date)))


def _create_demo_account(
    session: Session, close_times: list[datetime], options: FeedOptions
) -> None:
    seed_market(session, close_times[0], options)
    user = _create_user(session, close_times[0])

    halt: HaltRecord | None = None
    for close_time in close_times[1:]:
        halted_symbols = _get_halted_symbols(halt, close_time)
        advance_market(session, close_time, replace(options, halted_symbols=halted_symbols))
        _run_jobs(session, close_time)
        halt = halt or _halt_called_stock(session, close_time)
        # Visiting before the last close leaves today's quotas unused, and some messages unread.
        if close_time == close_times[-2]:
            _visit_threads(session, user, close_time + timedelta(hours=2))
            deliver_due_summaries(
                session, get_calendar().get_next_open_time(close_time) - timedelta(hours=1)
            )


def _create_user(session: Session, now: datetime) -> User:
    user = get_or_create_user(session, DEMO_EMAIL, now)
    for symbol in WATCHED_SYMBOLS:
        watch_security(session, user.id, require_security(session, symbol).id, now)
    price = session.get_one(Quote, require_security(session, "NVDA").id).price
    for request in [
        AlertRequest(
            symbol="NVDA", type=AlertType.PRICE_ABOVE, value=round(price * Decimal("1.03"), 0)
        ),
        AlertRequest(
            symbol="NVDA", type=AlertType.PRICE_BELOW, value=round(price * Decimal("0.97"), 0)
        ),
        AlertRequest(symbol="TSLA", type=AlertType.DAY_MOVE_PCT, value=Decimal(5)),
        AlertRequest(symbol="AAPL", type=AlertType.EARNINGS),
    ]:
        save_alert(session, user, uuid.uuid4(), request, now)
    session.commit()
    return user


def _run_jobs(session: Session, now: datetime) -> None:
    evaluate_pending_updates(session, now)
    announce_due_events(session, now)
    grade_due_insights(session, now)
    create_due_insights(session, now)
    session.commit()


def _halt_called_stock(session: Session, now: datetime) -> HaltRecord | None:
    """Halt a stock that got a call at `now` for that call's whole window, which voids it."""
    call = session.execute(
        select(Security.symbol, Insight.window_end)
        .join_from(Security, Insight)
        .join(WatchlistItem)
        .where(Insight.created_at == now, Security.symbol.not_in(QUESTIONS.keys() - {None}))
        .order_by(WatchlistItem.position.desc())
    ).first()
    if call is None:
        return None
    resumption_time = get_calendar().get_next_open_time(call.window_end)
    halt = HaltRecord(symbol=call.symbol, started_at=now, ended_at=resumption_time)
    ingest_halts(session, [halt], now)
    return halt


def _get_halted_symbols(halt: HaltRecord | None, now: datetime) -> frozenset[str]:
    if halt and halt.ended_at and now < halt.ended_at:
        return frozenset([halt.symbol])
    return frozenset()


def _visit_threads(session: Session, user: User, now: datetime) -> None:
    """Ask the demo's questions, and mark every thread as read."""
    refresh_derived_tables(session, now)
    for symbol, questions in QUESTIONS.items():
        security_id = require_security(session, symbol).id if symbol else None
        thread = get_or_create_thread(session, user.id, security_id, now)
        for question in questions:
            request = ChatRequest(request_id=uuid.uuid4(), thread_id=thread.id, text=question)
            accept_question(session, user, request, now)
            session.commit()
    session.execute(update(Thread).where(Thread.user_id == user.id).values(unread_count=0))
