"""Look-ups of the securities that users are offered: those with a price."""

from datetime import date

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tickerlight.core.errors import NotFoundError
from tickerlight.market.calendar import get_calendar
from tickerlight.market.models import Quote, Security
from tickerlight.market.symbols import normalize_symbol

STOPPED_TRADING_DAYS = 5


def find_security(session: Session, symbol: str) -> Security | None:
    """Return the priced security with `symbol`, in any spelling."""
    normalized_symbol = normalize_symbol(symbol)
    if normalized_symbol is None:
        return None
    return session.scalar(select(Security).join(Quote).where(Security.symbol == normalized_symbol))


def require_security(session: Session, symbol: str) -> Security:
    security = find_security(session, symbol)
    if security is None:
        raise NotFoundError("No U.S. stock found", code="unknownSymbol")
    return security


def get_latest_trading_date(session: Session) -> date | None:
    """Return the latest trading date with a stored price, from which "today" is measured."""
    return session.scalar(select(func.max(Quote.trading_date)))


def get_stopped_trading_cutoff(latest_trading_date: date) -> date:
    """Return the date on or before which a last price means that trading has stopped."""
    return get_calendar().add_trading_days(latest_trading_date, -STOPPED_TRADING_DAYS)
