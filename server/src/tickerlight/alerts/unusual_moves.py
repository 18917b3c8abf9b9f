from collections.abc import Collection
from datetime import date, datetime

from sqlalchemy import exists, func, select, true
from sqlalchemy.orm import Session

from tickerlight.alerts.announcements import Event, is_announced
from tickerlight.alerts.models import EventKind
from tickerlight.alerts.wording import describe_unusual_move
from tickerlight.core.sql import equals_any
from tickerlight.market.attribution import MIN_UNUSUAL_MOVE_PERCENT
from tickerlight.market.calendar import get_calendar
from tickerlight.market.models import Quote, Security
from tickerlight.news.move_reasons import explain_moves
from tickerlight.watchlist.models import WatchlistItem


def find_unusual_moves(
    session: Session, security_ids: Collection[int] | None, now: datetime
) -> list[Event]:
    """Return today's unannounced unusual moves among the watched `security_ids` (None for all)."""
    today = get_calendar().get_last_opened_date(now)
    symbols_by_id = _find_large_movers(session, security_ids, today)
    return [
        Event(key, today, EventKind.UNUSUAL_MOVE, describe_unusual_move(symbols_by_id[key], move))
        for key, move in explain_moves(session, symbols_by_id).items()
        if move.attribution.is_unusual_move
    ]


def _find_large_movers(
    session: Session, security_ids: Collection[int] | None, today: date
) -> dict[int, str]:
    change = func.abs(Quote.price - Quote.previous_close)
    rows = session.execute(
        select(Security.id, Security.symbol)
        .join(Quote)
        .where(
            true() if security_ids is None else equals_any(Security.id, security_ids),
            Quote.trading_date == today,
            change * 100 >= Quote.previous_close * MIN_UNUSUAL_MOVE_PERCENT,
            exists().where(WatchlistItem.security_id == Security.id),
            ~is_announced(EventKind.UNUSUAL_MOVE, Quote.trading_date),
        )
    )
    return {row.id: row.symbol for row in rows}
