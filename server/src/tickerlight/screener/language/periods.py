"""Maps periods to return metrics and timeframes."""

from tickerlight.screener.criteria import ScreenTimeframe
from tickerlight.screener.language.meanings import Quantity

# Each range spans the period's length in trading days and in calendar days.
_RETURN_DAY_COUNTS = {
    "return1D": (0, 1),
    "return1W": (5, 7),
    "return1M": (20, 31),
    "return3M": (63, 92),
    "return6M": (126, 183),
    "return1Y": (250, 366),
}
TIMEFRAMES_BY_METRIC: dict[str | None, ScreenTimeframe] = {
    timeframe.return_metric: timeframe for timeframe in ScreenTimeframe
}


def find_return_metric(period: Quantity) -> str | None:
    """Return the key of the return over `period`, or None if the catalogue has none."""
    if period.tense == "yearToDate":
        return "returnYtd"
    if period.tense == "future" or period.upper_value is not None:
        return None
    matches = (
        key for key, (low, high) in _RETURN_DAY_COUNTS.items() if low <= period.value <= high
    )
    return next(matches, None)


def find_timeframe(period: Quantity) -> ScreenTimeframe | None:
    if period.tense == "yearToDate":
        return ScreenTimeframe.YEAR
    return TIMEFRAMES_BY_METRIC.get(find_return_metric(period))
