"""Maps periods to return metrics and timeframes."""

from tickerlight.screener.criteria import DEFAULT_TIMEFRAME, Filter, ScreenTimeframe
from tickerlight.screener.language.clauses import Binding
from tickerlight.screener.language.meanings import Quantity
from tickerlight.screener.metrics.catalogue import EVENT_METRICS, NUMERIC_METRICS
from tickerlight.screener.metrics.definitions import MetricKind

_MAX_RECENT_DAY_COUNT = 31

# Each range spans the period's length in trading days and in calendar days.
_RETURN_DAY_COUNTS = {
    "return1D": (0, 1),
    "return1W": (5, 7),
    "return1M": (20, 31),
    "return3M": (63, 92),
    "return6M": (126, 183),
    "return1Y": (250, 366),
}
_TIMEFRAMES_BY_METRIC: dict[str | None, ScreenTimeframe] = {
    timeframe.return_metric: timeframe for timeframe in ScreenTimeframe
}


def find_return_metric(period: Quantity) -> str | None:
    """Return the key of the return over `period`, or None if the catalogue has none."""
    if period.tense == "yearToDate":
        return "returnYtd"
    if period.tense == "future" or period.upper_value is not None:
        return None
    ranges = _RETURN_DAY_COUNTS.items()
    return next((key for key, (low, high) in ranges if low <= period.value <= high), None)


def find_timeframe(period: Quantity) -> ScreenTimeframe | None:
    if period.tense == "yearToDate":
        return ScreenTimeframe.YEAR
    return _TIMEFRAMES_BY_METRIC.get(find_return_metric(period))


def select_timeframe(bindings: list[Binding], filters: list[Filter]) -> ScreenTimeframe:
    """Prefer the trend's period, then a period on its own, then, without a trend, a return's."""
    timeframes = [binding.timeframe for binding in bindings if binding.filters]
    timeframes += [binding.timeframe for binding in bindings]
    keys = [item.sort.metric for item in bindings if item.sort] + [item.metric for item in filters]
    if "trend" not in keys:
        timeframes += map(_TIMEFRAMES_BY_METRIC.get, keys)
    return next(filter(None, timeframes), DEFAULT_TIMEFRAME)


def is_incidental_period(metric_key: str, period: Quantity) -> bool:
    """Whether `period` only restates when the metric applies: "beat estimates last quarter"."""
    metric = NUMERIC_METRICS.get(metric_key)
    if metric and metric.kind is MetricKind.COUNTDOWN:
        return True
    if period.tense in ("future", "interval"):
        return False
    if metric_key in EVENT_METRICS:
        return period.value <= _MAX_RECENT_DAY_COUNT
    return metric is not None and metric.own_periods.start <= period.value < metric.own_periods.stop
