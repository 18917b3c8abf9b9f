"""Rejects candle files of an unsupported interval, which no column of theirs names."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import date, datetime, timedelta
from itertools import pairwise

from tickerlight.ingestion.files.source_quirks import Item
from tickerlight.ingestion.files.table_reader import FileFormatError

# Fewer candles may be corrections of unrelated days or minutes.
MIN_GAP_COUNT = 4
_LONG_WEEKEND = timedelta(days=4)
_MINUTE = timedelta(minutes=1)


def check_candle_interval(items: Iterable[Item]) -> None:
    starts_by_series: dict[tuple[str, str], list[date]] = defaultdict(list)
    for item in items:
        starts_by_series[item["symbol"], item["interval"]].append(item["t"])
    for (symbol, _), starts in starts_by_series.items():
        _check_series(symbol, starts)


def _check_series(symbol: str, starts: list[date]) -> None:
    distinct_starts = sorted(set(starts))
    if len(starts) > MIN_GAP_COUNT * len(distinct_starts):
        raise FileFormatError(
            f"{symbol} has {len(starts)} candles at only {len(distinct_starts)} distinct times; "
            "add a symbol column, or write the date and the time in one column"
        )
    gaps = [later - earlier for earlier, later in pairwise(distinct_starts)]
    max_gap = _MINUTE if isinstance(starts[0], datetime) else _LONG_WEEKEND
    if len(gaps) >= MIN_GAP_COUNT and min(gaps) > max_gap:
        raise FileFormatError(
            f"the candles of {symbol} are at least {min(gaps)} apart; expected daily candles "
            "(dates without a time) or one-minute candles"
        )
