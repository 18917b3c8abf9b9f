"""Trading days without a price before a security's latest one, after an outage or a halt."""

from collections.abc import Collection
from datetime import date
from typing import NamedTuple

from sqlalchemy.orm import Session

from tickerlight.market.calendar import get_calendar
from tickerlight.market.history import PriceHistory, load_price_histories


class PriceGap(NamedTuple):
    """The latest change is measured from `previous_date`, so it is not one day's move."""

    previous_date: date
    missing_day_count: int


def find_price_gap(history: PriceHistory) -> PriceGap | None:
    if len(history) < 2:
        return None
    previous_date = history.dates[-2].item()
    missing_dates = get_calendar().list_trading_days(previous_date, history.last_date)[1:-1]
    return PriceGap(previous_date, len(missing_dates)) if missing_dates else None


def load_price_gaps(session: Session, security_ids: Collection[int]) -> dict[int, PriceGap]:
    if not security_ids:
        return {}
    histories = load_price_histories(session, security_ids, candle_count=2)
    return {key: gap for key, history in histories.items() if (gap := find_price_gap(history))}
