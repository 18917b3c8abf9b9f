"""The types of catalogue entries."""

import math
from collections.abc import Callable, Mapping
from dataclasses import dataclass
from enum import Enum, StrEnum, auto

from tickerlight.core.formatting import Number
from tickerlight.screener.metrics.stock_data import StockData

# Values of `NumericMetric.own_periods`.
LATEST_SESSION = range(2)
UP_TO_A_MONTH = range(32)
UP_TO_A_YEAR = range(367)
QUARTER_TO_YEAR = range(63, 367)


class MetricUnit(StrEnum):
    NUMBER = "number"
    DOLLARS = "dollars"
    PERCENT = "percent"
    MULTIPLE = "multiple"
    RATIO = "ratio"
    SHARES = "shares"
    DAYS = "days"


class MetricKind(Enum):
    """Determines how a metric is parsed in queries and formatted in labels."""

    PLAIN = auto()  # "P/E under 15"
    CHANGE = auto()  # signed: "down more than 10%"
    OFFSET = auto()  # signed: "5% above the 50-day average"
    DISTANCE = auto()  # never negative: "within 3% of support"
    COUNTDOWN = auto()  # "earnings in the next 7 days"


@dataclass(frozen=True, kw_only=True)
class NumericMetric:
    key: str
    name: str
    unit: MetricUnit
    calculate: Callable[[StockData], Number | None]
    # Formats a label and a reason. Signed kinds also fill {direction} (up) or {side} (above).
    template: str
    # Replaces `template` for the value 0.
    zero_text: str | None = None
    # The difference from a threshold that counts as one unit of margin in the score. For
    # dollars and shares it is a multiple of the threshold.
    scale: float
    kind: MetricKind = MetricKind.PLAIN
    # Phrase patterns, in the syntax of `language.patterns`.
    synonyms: tuple[str, ...] = ()
    # The thresholds of "low <metric>" and "high <metric>".
    low: float | None = None
    high: float | None = None
    # The day counts of the periods that only restate its own: "revenue growth last quarter".
    own_periods: range = range(0)
    # Whether "best" and a number without a comparison refer to low values.
    prefers_low: bool = False
    bounds: tuple[float, float] = (-math.inf, math.inf)
    # DISTANCE only: 1 if the price is above the level, -1 if it is below.
    side: int = 1

    def get_scale(self, threshold: float) -> float:
        if self.unit in (MetricUnit.DOLLARS, MetricUnit.SHARES):
            return self.scale * max(abs(threshold), 1)
        return self.scale


@dataclass(frozen=True, kw_only=True)
class SignalMetric:
    """A category stored as a signed strength: 1 or more, -1 or less, or between the two."""

    key: str
    # The sign of each category; 0 is the range between -1 and 1.
    signs: Mapping[str, int]
    labels: Mapping[str, str]
    scale: float


@dataclass(frozen=True, kw_only=True)
class EventMetric(SignalMetric):
    """A signal with a column of its own. Its strength is 0 if the event has not occurred."""

    calculate: Callable[[StockData], float | None]
    describe: Callable[[float], str]
