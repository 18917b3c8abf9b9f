"""What a phrase can mean. Each table of the vocabulary files builds one of these classes."""

from dataclasses import dataclass
from enum import StrEnum, auto
from typing import Literal

from tickerlight.screener.criteria import Filter, NumericOperator
from tickerlight.screener.metrics.definitions import MetricUnit

# Placeholder key for the return over whichever period its clause names.
ANY_RETURN = "return"

Comparison = NumericOperator | Literal["near", "far"]
# "interval" is the candle interval of a chart: "on the weekly".
Tense = Literal["past", "current", "future", "yearToDate", "interval"]


@dataclass(frozen=True)
class Measure:
    """The name of a metric, or of several: "the 50 and 200-day averages"."""

    metrics: tuple[str, ...]
    # True for a word that names the metric only when compared, as "high" in "near its high".
    requires_comparison: bool = False
    # True if only the number's unit identifies the metric: "15x earnings", "earnings up 15%".
    requires_unit: bool = False


@dataclass(frozen=True)
class Preset:
    """A complete criterion, such as "oversold". docs/screener.md lists each by `name`."""

    name: str
    filters: tuple[Filter, ...]
    # A filter on one of these metrics says what the user means instead: "cheap, under $10".
    superseded_by: tuple[str, ...] = ()


@dataclass(frozen=True)
class Group:
    members: tuple[str, ...]
    metric: Literal["sector", "industry"] = "sector"


@dataclass(frozen=True)
class Unsupported:
    """It keeps the number beside it, except that a topic leaves a share price or a move alone."""

    kind: Literal["measure", "topic", "unknown"]


@dataclass(frozen=True)
class Quantity:
    """A number or a range. With the unit DAYS it is a period."""

    value: float
    unit: MetricUnit | None = None
    upper_value: float | None = None
    comparison: Comparison | None = None
    tense: Tense | None = None
    # The magnitude that `value` already includes: 1e9 for "2B".
    factor: float = 1
    is_spelled: bool = False
    is_signed: bool = False
    # "The 50" is a count or starts a range; after a comparator it is a moving average.
    is_definite: bool = False
    # The number in "30 > RSI" belongs to the subject after it.
    is_left_operand: bool = False

    @property
    def is_count(self) -> bool:
        is_bare = not (self.unit or self.comparison or self.upper_value or self.is_signed)
        return is_bare and 1 <= self.value <= 1000 and self.value == int(self.value)


@dataclass(frozen=True)
class Unit:
    unit: MetricUnit | None = None
    factor: float = 1
    # "10 shares" are ten stocks, whereas "10,000 shares" is a volume.
    minimum: float = 0


@dataclass(frozen=True)
class PeriodPrefix:
    tense: Tense


@dataclass(frozen=True)
class Comparator:
    comparison: Comparison
    # What a symbol means with its number on the left: "30 > RSI" is "lt".
    mirrored: NumericOperator | None = None
    # True if it follows its number: "or more".
    is_suffix: bool = False
    # True if it compares the size of a negative number: "-5% or more".
    is_absolute: bool = False
    # False if it compares only with a price level: "lost the 200-day", but not "lost 10%".
    accepts_number: bool = True


@dataclass(frozen=True)
class Move:
    """A change in one direction. The other fields apply if the clause does not state them."""

    sign: int
    metric: str = ANY_RETURN
    threshold: float = 0
    day_count: int | None = None
    # Whether it can describe another metric, as "up" does in "revenue up 10%".
    is_generic: bool = False
    is_noun: bool = False


@dataclass(frozen=True)
class Level:
    """An adjective. In the order of the kinds: high, good, positive, above average."""

    sign: int
    kind: Literal["size", "quality", "sign", "average"]
    # The metrics that it can describe, if not all: "cheap dividend stocks" have no low yield.
    metrics: tuple[str, ...] = ()


@dataclass(frozen=True)
class Superlative:
    """Highest (size), best (quality) or most (degree), which also grades a preset or a level."""

    sign: int
    kind: Literal["size", "quality", "degree"]
    # The metric that it sorts by when the clause names none.
    metric: str | None = None


class Marker(StrEnum):
    FILLER = auto()
    FOCUS = auto()  # filler that ends a negated list: "no banks, only insurers"
    RESULT_NOUN = auto()  # makes the number before it a limit: "up to 20 stocks"
    BOUNDARY = auto()  # usually ends a clause: "stocks", "with"
    SEPARATOR = auto()  # always ends one, as the next three do
    COMMA = auto()
    AND = auto()
    OR = auto()
    BETWEEN = auto()
    TO = auto()
    PLUS = auto()
    UPWARD = auto()  # the last word of "$50 and up"
    NEGATION = auto()
    EXCLUSION = auto()  # a negation that also covers a list with "and": "avoid"
    EXCLUSION_SUFFIX = auto()  # negates the groups before it: "banks excluded"
    INDIFFERENCE = auto()  # cancels its subject: "regardless of"
    SORT = auto()
    BASELINE = auto()  # "its 20-day average", when it follows "volume"
    MODIFIER = auto()  # makes its clause unsupported: "failed" in "failed breakout"
    HEAD = auto()  # a noun that an unknown word redefines: "subscriber growth"


Meaning = (
    Measure
    | Preset
    | Group
    | Unsupported
    | Quantity
    | Unit
    | PeriodPrefix
    | Comparator
    | Move
    | Level
    | Superlative
    | Marker
)
