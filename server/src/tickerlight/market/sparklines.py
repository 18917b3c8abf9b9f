from collections.abc import Iterable

from sqlalchemy.orm import Session

from tickerlight.market.history import load_price_histories

SPARKLINE_CLOSE_COUNT = 30


def load_sparklines(session: Session, security_ids: Iterable[int]) -> dict[int, list[float]]:
    """Return the latest daily closes of each security, oldest first, including today's price."""
    histories = load_price_histories(session, security_ids, candle_count=SPARKLINE_CLOSE_COUNT)
    return {key: history.closes.round(4).tolist() for key, history in histories.items()}
