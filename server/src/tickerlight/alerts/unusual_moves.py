from datetime import date, datetime

from sqlalchemy import exists, func, select
from sqlalchemy.orm import Session

from tickerlight.alerts.announcements import Event, is_announced
from tickerlight.alerts.models import EventKind
from tickerlight.alerts.wording import describe_unusual_move
from tickerlight.market.attribution import MIN_UNUSUAL_MOVE_PERCENT
from tickerlight.market.calendar import get_calendar
from tickerlight.market.models import Quote, Security
from tickerlight.news.move_reasons import explain_moves
from tickerlight.watchlist.models import WatchlistItem


def find_unusual_moves(session: Session, now: datetime) -> list[Event]:
    """Return today's unusual moves of watched securities that are not yet announced."""
    today = get_calendar().get_last_opened_date(now)
    symbols_by_id = _find_large_movers(session, today)
    return [
        Event(key, today, EventKind.UNUSUAL_MOVE, describe_unusual_move(symbols_by_id[key], move))
        for key, move in explain_moves(session, symbols_by_id).items()
        if move.attribution.is_unusual_move
    ]


def _find_large_movers(session: Session, today: date) -> dict[int, str]:
    change = func.abs(Quote.price - Quote.previous_close)
    rows = session.execute(
        select(Security.id, Security.symbol)
        .join(Quote)
        .where(
            Quote.trading_date == today,
            change * 100 >= Quote.previous_close * MIN_UNUSUAL_MOVE_PERCENT,
            exists().where(WatchlistItem.security_id == Security.id),
            ~is_announced(EventKind.UNUSUAL_MOVE, Quote.trading_date),
        )
    )
    return {row.id: row.symbol for row in rows}
