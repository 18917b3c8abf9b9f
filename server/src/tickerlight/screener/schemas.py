import uuid
from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Self

from pydantic import (
    AfterValidator,
    Field,
    StrictBool,
    StringConstraints,
    WithJsonSchema,
    model_validator,
)

from tickerlight.core.schemas import NoNul, Schema
from tickerlight.market.models import Sector
from tickerlight.screener.criteria import (
    MAX_THRESHOLD,
    Filter,
    NumericFilter,
    NumericOperator,
    ScreenTimeframe,
    SetFilter,
    SetOperator,
    SortDirection,
)
from tickerlight.screener.metrics.catalogue import METRIC_KEYS, NUMERIC_METRICS, SET_MEMBERS
from tickerlight.screener.metrics.definitions import MetricUnit

MAX_QUERY_LENGTH = 500
MAX_FILTER_COUNT = 30
MAX_NAME_LENGTH = 60


def _require_metric(key: str) -> str:
    if key not in METRIC_KEYS:
        raise ValueError("metric is not in the catalogue")
    return key


MetricKey = Annotated[
    str, AfterValidator(_require_metric), WithJsonSchema({"type": "string", "enum": [*METRIC_KEYS]})
]
Threshold = Annotated[float, Field(ge=-MAX_THRESHOLD, le=MAX_THRESHOLD)]
SetMembers = Annotated[list[StrictBool | str], Field(min_length=1, max_length=60)]


class ScreenTrend(StrEnum):
    UP = "up"
    DOWN = "down"
    SIDEWAYS = "sideways"


class ScreenFilterInput(Schema):
    metric: MetricKey
    operator: NumericOperator | SetOperator
    value: Threshold | SetMembers

    @model_validator(mode="after")
    def _validate_filter(self) -> Self:
        self.build_filter()
        return self

    def build_filter(self) -> Filter:
        if self.operator == "in" or self.operator == "notIn":
            members = SET_MEMBERS.get(self.metric, frozenset())
            if isinstance(self.value, list) and members.issuperset(self.value):
                return SetFilter(self.metric, self.operator, tuple(dict.fromkeys(self.value)))
        elif self.metric in NUMERIC_METRICS and not isinstance(self.value, list):
            return NumericFilter(self.metric, self.operator, self.value)
        raise ValueError(
            f"operator={self.operator} or its value is invalid for metric={self.metric}"
        )


class ScreenFilterEdit(Schema):
    """Gives a filter of the query a new number, or removes it if `value` is null."""

    filter: ScreenFilterInput
    value: Threshold | None


class ScreenDefinition(Schema):
    """Query text with the user's overrides. `filters` replaces the filters of the text."""

    query: Annotated[str, Field(max_length=MAX_QUERY_LENGTH), NoNul] = ""
    trend: ScreenTrend | None = None
    timeframe: ScreenTimeframe | None = None
    sector: Sector | None = None
    filters: Annotated[list[ScreenFilterInput], Field(max_length=MAX_FILTER_COUNT)] | None = None
    edits: list[ScreenFilterEdit] = Field(default_factory=list, max_length=MAX_FILTER_COUNT)
    ignores_sort: bool = False
    ignores_limit: bool = False


class ScreenRunRequest(ScreenDefinition):
    request_id: uuid.UUID


class ScreenFilter(Schema):
    metric: MetricKey
    operator: NumericOperator | SetOperator
    value: float | list[bool | str]
    label: str
    unit: MetricUnit | None


class ScreenSort(Schema):
    metric: MetricKey
    direction: SortDirection


class ScreenInterpretation(Schema):
    filters: list[ScreenFilter]
    sort: ScreenSort | None
    sort_label: str | None
    summary: str
    limit: int | None
    timeframe: ScreenTimeframe
    unsupported_terms: list[str]
    overridden_filters: list[ScreenFilter]
    contradictions: list[str]
    is_understood: bool


class ScreenResult(Schema):
    rank: int
    symbol: str
    name: str
    price: float
    change_pct: float | None
    score: int
    reason: str
    exact_match: bool
    is_new: bool


class ScreenRelaxation(Schema):
    """The filter that removed the most stocks. A null `replacement` proposes its removal."""

    filter: ScreenFilter
    removed_count: int
    replacement: ScreenFilter | None


class ScreenRunResponse(ScreenInterpretation):
    match_count: int = 0
    results: list[ScreenResult] = Field(default_factory=list)
    relaxation: ScreenRelaxation | None = None
    excludes_thinly_traded: bool = True
    trading_date: date | None = None
    as_of: datetime | None = None
    stale: bool = False


class RecentScreen(Schema):
    definition: ScreenDefinition
    summary: str
    match_count: int
    last_run_at: datetime


class RecentScreenList(Schema):
    items: list[RecentScreen]


class SavedScreenPath(Schema):
    id: uuid.UUID


class SavedScreenRequest(Schema):
    name: Annotated[
        str,
        StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH),
        NoNul,
    ]
    definition: ScreenDefinition


class SavedScreenResponse(Schema):
    id: uuid.UUID
    name: str
    definition: ScreenDefinition
    summary: str
    created_at: datetime


class SavedScreenList(Schema):
    items: list[SavedScreenResponse]
