"""A screen as data: filters, a sort, a limit and a timeframe."""

from dataclasses import dataclass, replace
from enum import StrEnum
from typing import Literal, Self

MAX_RESULT_COUNT = 100
MAX_THRESHOLD = 1e15
# Metrics and thresholds are rounded alike, so that a rise from 3.00 to 3.15 is exactly 5%.
METRIC_DECIMALS = 6

NumericOperator = Literal["lt", "lte", "gt", "gte"]
SetOperator = Literal["in", "notIn"]
SortDirection = Literal["asc", "desc"]

_NEGATED_OPERATORS: dict[str, NumericOperator] = {
    "lt": "gte",
    "lte": "gt",
    "gt": "lte",
    "gte": "lt",
}
_MIRRORED_OPERATORS: dict[str, NumericOperator] = {
    "lt": "gt",
    "lte": "gte",
    "gt": "lt",
    "gte": "lte",
}


class ScreenTimeframe(StrEnum):
    DAY = "1D"
    WEEK = "1W"
    MONTH = "1M"
    QUARTER = "3M"
    YEAR = "1Y"

    @property
    def return_metric(self) -> str:
        return f"return{self}"


DEFAULT_TIMEFRAME = ScreenTimeframe.MONTH


@dataclass(frozen=True)
class NumericFilter:
    metric: str
    operator: NumericOperator
    value: float

    @property
    def is_lower_bound(self) -> bool:
        return self.operator in ("gt", "gte")

    @property
    def is_inclusive(self) -> bool:
        return self.operator in ("lte", "gte")

    def negate_operator(self) -> Self:
        return replace(self, operator=_NEGATED_OPERATORS[self.operator])

    def apply_sign(self, sign: int) -> Self:
        """Mirror the filter around 0 if `sign` is negative: "> 10" becomes "< -10"."""
        if sign > 0:
            return self
        return replace(self, operator=_MIRRORED_OPERATORS[self.operator], value=0 - self.value)


@dataclass(frozen=True)
class SetFilter:
    metric: str
    operator: SetOperator
    value: tuple[str | bool, ...]

    def negate_operator(self) -> Self:
        return replace(self, operator="notIn" if self.operator == "in" else "in")


Filter = NumericFilter | SetFilter


@dataclass(frozen=True)
class Sort:
    metric: str
    direction: SortDirection


@dataclass(frozen=True)
class Criteria:
    filters: tuple[Filter, ...] = ()
    sort: Sort | None = None
    limit: int | None = None
    timeframe: ScreenTimeframe = DEFAULT_TIMEFRAME
    unsupported_terms: tuple[str, ...] = ()
    # The filters of the text that a chip replaced.
    overridden_filters: tuple[Filter, ...] = ()

    @property
    def is_understood(self) -> bool:
        return bool(self.filters or self.sort)
