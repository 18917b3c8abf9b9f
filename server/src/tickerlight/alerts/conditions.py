"""When an alert's condition holds. Every comparison is in decimal, at the displayed precision."""

from collections.abc import Iterable
from datetime import date
from decimal import Decimal
from typing import NamedTuple

from tickerlight.alerts.models import Alert, AlertType

PERCENT_DECIMALS = 2


class Tick(NamedTuple):
    """A pending price update, rounded as it is displayed."""

    update_id: int
    price: Decimal
    change_percent: Decimal | None
    trading_date: date


class Replay(NamedTuple):
    # The first triggering tick of each trading date.
    triggers: list[Tick]
    is_armed: bool


def is_beyond_level(alert: Alert, price: Decimal) -> bool:
    """Return whether `price` is at or beyond the level of a price alert."""
    if alert.value is None:
        return False
    if alert.type is AlertType.PRICE_ABOVE:
        return price >= alert.value
    return alert.type is AlertType.PRICE_BELOW and price <= alert.value


def replay_ticks(alert: Alert, ticks: Iterable[Tick]) -> Replay:
    """Run `ticks` past `alert` in order, so that a crossing between two evaluations counts."""
    triggers: dict[date, Tick] = {}
    is_armed = alert.is_armed
    for tick in ticks:
        if tick.update_id <= alert.ignored_update_id:
            continue
        is_beyond = is_beyond_level(alert, tick.price)
        if (is_armed and is_beyond) or _reaches_day_move(alert, tick):
            triggers.setdefault(tick.trading_date, tick)
        is_armed = not is_beyond
    return Replay(list(triggers.values()), is_armed)


def _reaches_day_move(alert: Alert, tick: Tick) -> bool:
    if alert.value is None or tick.change_percent is None:
        return False
    return alert.type is AlertType.DAY_MOVE_PCT and abs(tick.change_percent) >= alert.value
