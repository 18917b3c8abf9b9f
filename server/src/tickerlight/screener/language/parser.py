"""Parses a plain-English query into criteria. Each word is used, is filler or is reported."""

from collections.abc import Iterator, Sequence
from dataclasses import replace
from functools import lru_cache

from tickerlight.screener.criteria import DEFAULT_TIMEFRAME, Criteria, Filter, ScreenTimeframe, Sort
from tickerlight.screener.language.clauses import Binding
from tickerlight.screener.language.ellipsis import resolve_ellipsis
from tickerlight.screener.language.groups import extract_groups
from tickerlight.screener.language.meanings import Marker
from tickerlight.screener.language.merging import merge_filters
from tickerlight.screener.language.periods import TIMEFRAMES_BY_METRIC
from tickerlight.screener.language.quantities import merge_quantities
from tickerlight.screener.language.segmentation import Segment, split_segments
from tickerlight.screener.language.terms import match_terms, remove_filler


# The app parses a query while it is typed, so its run finds it cached.
@lru_cache(maxsize=1024)
def parse_screen_query(query: str) -> Criteria:
    group_filters, terms = extract_groups(match_terms(query))
    terms = merge_quantities(remove_filler(terms))
    segments = list(_reject_unsupported_combinations(resolve_ellipsis(split_segments(terms))))
    bindings = [segment.binding for segment in segments if segment.binding]
    filters = merge_filters(group_filters, segments)
    sort = next((binding.sort for binding in bindings if binding.sort), None)
    unsupported_terms = [query[item.start : item.end] for item in segments if item.binding is None]
    if not (filters or sort or unsupported_terms or any(item != Binding() for item in bindings)):
        unsupported_terms = query.strip().splitlines()
    return Criteria(
        filters=tuple(filters),
        sort=sort,
        limit=next((binding.limit for binding in bindings if binding.limit), None),
        timeframe=_select_timeframe(bindings, filters, sort),
        unsupported_terms=tuple(dict.fromkeys(unsupported_terms)),
    )


def _reject_unsupported_combinations(segments: Sequence[Segment]) -> Iterator[Segment]:
    """Mark as unsupported a second sort or limit, and an "or" between different criteria."""
    sort: Sort | None = None
    limit: int | None = None
    for index, segment in enumerate(segments):
        binding, separator = segment.binding or Binding(), segment.separator
        sort, limit = sort or binding.sort, limit or binding.limit
        if binding.sort not in (None, sort) or binding.limit not in (None, limit):
            yield replace(segment, binding=None)
        elif (
            index
            and separator
            and separator.has_marker(Marker.OR)
            and _are_alternatives(segments[index - 1], segment)
        ):
            yield replace(segment, binding=None, start=separator.start)
        else:
            yield segment


def _are_alternatives(first: Segment, second: Segment) -> bool:
    if not first.filters or not second.filters or first.clause.negation:
        return False
    return len({(item.metric, item.operator) for item in (*first.filters, *second.filters)}) > 1


def _select_timeframe(
    bindings: Sequence[Binding], filters: Sequence[Filter], sort: Sort | None
) -> ScreenTimeframe:
    """Prefer the trend's period, then a period on its own, then, without a trend, a return's."""
    timeframes = [binding.timeframe for binding in bindings if binding.filters]
    timeframes += [binding.timeframe for binding in bindings]
    if all(item.metric != "trend" for item in filters):
        metric_keys = [sort.metric if sort else None, *(item.metric for item in filters)]
        timeframes += map(TIMEFRAMES_BY_METRIC.get, metric_keys)
    return next(filter(None, timeframes), DEFAULT_TIMEFRAME)
