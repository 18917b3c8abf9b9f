"""Every metric by its key. The table's columns, the vocabulary and the labels derive from it."""

from tickerlight.market.models import Sector
from tickerlight.screener.metrics.activity import ACTIVITY_METRICS
from tickerlight.screener.metrics.definitions import EventMetric, NumericMetric, SignalMetric
from tickerlight.screener.metrics.fundamentals import FUNDAMENTAL_METRICS
from tickerlight.screener.metrics.indicators import INDICATOR_METRICS
from tickerlight.screener.metrics.industries import INDUSTRIES
from tickerlight.screener.metrics.levels import LEVEL_METRICS
from tickerlight.screener.metrics.prices import PRICE_METRICS, TREND

STORED_METRICS: tuple[NumericMetric | EventMetric, ...] = (
    *PRICE_METRICS,
    *LEVEL_METRICS,
    *INDICATOR_METRICS,
    *ACTIVITY_METRICS,
    *FUNDAMENTAL_METRICS,
)

NUMERIC_METRICS = {
    metric.key: metric for metric in STORED_METRICS if isinstance(metric, NumericMetric)
}
EVENT_METRICS = {metric.key: metric for metric in STORED_METRICS if isinstance(metric, EventMetric)}
SIGNAL_METRICS: dict[str, SignalMetric] = {TREND.key: TREND, **EVENT_METRICS}

# These select the stocks under consideration: they also hold for close matches and have no score.
SCOPE_METRIC_KEYS = ("sector", "industry", "isWatched")

SET_MEMBERS: dict[str, frozenset[str | bool]] = {
    "sector": frozenset(Sector),
    "industry": frozenset(INDUSTRIES),
    "isWatched": frozenset([True]),
    **{key: frozenset(metric.signs) for key, metric in SIGNAL_METRICS.items()},
}

METRIC_KEYS = (*SET_MEMBERS, *NUMERIC_METRICS)
