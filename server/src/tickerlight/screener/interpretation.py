"""Combines query text with the user's chips and edits into the criteria of a screen."""

from collections.abc import Iterable, Iterator
from dataclasses import replace

from tickerlight.market.models import Sector
from tickerlight.screener.contradictions import describe_contradictions
from tickerlight.screener.criteria import (
    Criteria,
    Filter,
    NumericFilter,
    ScreenTimeframe,
    SetFilter,
)
from tickerlight.screener.labels import format_filter_label, format_sort_label, summarize_criteria
from tickerlight.screener.language.parser import parse_screen_query
from tickerlight.screener.metrics.catalogue import NUMERIC_METRICS
from tickerlight.screener.metrics.industries import INDUSTRIES
from tickerlight.screener.schemas import (
    ScreenDefinition,
    ScreenFilter,
    ScreenFilterEdit,
    ScreenInterpretation,
    ScreenSort,
)


def interpret_screen(definition: ScreenDefinition) -> ScreenInterpretation:
    return describe_criteria(resolve_criteria(definition))


def resolve_criteria(definition: ScreenDefinition) -> Criteria:
    criteria = parse_screen_query(definition.query)
    if definition.timeframe:
        criteria = _override_timeframe(criteria, definition.timeframe)
    filters: Iterable[Filter] = criteria.filters
    if definition.filters is not None:
        filters = [filter_input.build_filter() for filter_input in definition.filters]
    filters = edited_filters = list(_apply_edits(filters, definition.edits))
    if definition.trend:
        filters = _override_filter(filters, SetFilter("trend", "in", (definition.trend.value,)))
    if definition.sector:
        filters = list(_override_sector(filters, definition.sector))
    return replace(
        criteria,
        filters=tuple(dict.fromkeys(filters)),
        overridden_filters=tuple(item for item in edited_filters if item not in filters),
        sort=None if definition.ignores_sort else criteria.sort,
        limit=None if definition.ignores_limit else criteria.limit,
    )


def describe_criteria(criteria: Criteria) -> ScreenInterpretation:
    sort = criteria.sort
    return ScreenInterpretation(
        filters=[describe_filter(screen_filter) for screen_filter in criteria.filters],
        sort=ScreenSort(metric=sort.metric, direction=sort.direction) if sort else None,
        sort_label=format_sort_label(sort) if sort else None,
        summary=summarize_criteria(criteria),
        limit=criteria.limit,
        timeframe=criteria.timeframe,
        unsupported_terms=list(criteria.unsupported_terms),
        overridden_filters=[describe_filter(item) for item in criteria.overridden_filters],
        contradictions=describe_contradictions(criteria),
        is_understood=criteria.is_understood,
    )


def describe_filter(screen_filter: Filter) -> ScreenFilter:
    metric, value = NUMERIC_METRICS.get(screen_filter.metric), screen_filter.value
    return ScreenFilter(
        metric=screen_filter.metric,
        operator=screen_filter.operator,
        value=list(value) if isinstance(value, tuple) else value,
        label=format_filter_label(screen_filter),
        unit=metric.unit if metric else None,
    )


def _override_timeframe(criteria: Criteria, timeframe: ScreenTimeframe) -> Criteria:
    """Move the returns over the timeframe of `criteria` to `timeframe`."""

    def get_metric(key: str) -> str:
        return timeframe.return_metric if key == criteria.timeframe.return_metric else key

    sort = criteria.sort
    return replace(
        criteria,
        filters=tuple(replace(item, metric=get_metric(item.metric)) for item in criteria.filters),
        sort=replace(sort, metric=get_metric(sort.metric)) if sort else None,
        timeframe=timeframe,
    )


def _apply_edits(filters: Iterable[Filter], edits: Iterable[ScreenFilterEdit]) -> Iterator[Filter]:
    new_values = {edit.filter.build_filter(): edit.value for edit in edits}
    for screen_filter in filters:
        new_value = new_values.get(screen_filter)
        if screen_filter not in new_values:
            yield screen_filter
        elif new_value is not None and isinstance(screen_filter, NumericFilter):
            yield replace(screen_filter, value=new_value)


def _override_filter(filters: Iterable[Filter], override: Filter) -> list[Filter]:
    return [override, *(item for item in filters if item.metric != override.metric)]


def _override_sector(filters: Iterable[Filter], sector: Sector) -> Iterator[Filter]:
    """Replace the sector filters, and drop the requested industries of other sectors."""
    for item in _override_filter(filters, SetFilter("sector", "in", (sector.value,))):
        match item:
            case SetFilter("industry", "in", names):
                kept_names = tuple(name for name in names if INDUSTRIES[str(name)].sector is sector)
                if kept_names:
                    yield SetFilter("industry", "in", kept_names)
            case _:
                yield item
