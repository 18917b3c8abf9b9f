"""Turns a plain-English query into criteria. Each word is used, is filler or is reported."""

from collections.abc import Iterator, Sequence
from dataclasses import replace
from functools import lru_cache

from tickerlight.screener.criteria import DEFAULT_TIMEFRAME, Criteria, Filter, ScreenTimeframe, Sort
from tickerlight.screener.language.clauses import Reading
from tickerlight.screener.language.ellipsis import resolve_ellipsis
from tickerlight.screener.language.groups import extract_groups
from tickerlight.screener.language.meanings import Marker
from tickerlight.screener.language.merging import merge_filters
from tickerlight.screener.language.periods import TIMEFRAMES_BY_METRIC
from tickerlight.screener.language.quantities import merge_quantities
from tickerlight.screener.language.segmentation import Segment, split_segments
from tickerlight.screener.language.terms import match_terms


# The app parses a query while it is typed, so its run finds it cached.
@lru_cache(maxsize=1024)
def parse_screen_query(query: str) -> Criteria:
    group_filters, terms = extract_groups(merge_quantities(match_terms(query)))
    segments = list(_reject_inexpressible(resolve_ellipsis(split_segments(terms))))
    readings = [segment.reading for segment in segments if segment.reading]
    filters = merge_filters(group_filters, segments)
    sort = next((reading.sort for reading in readings if reading.sort), None)
    unsupported_terms = [query[item.start : item.end] for item in segments if item.reading is None]
    if not (filters or sort or unsupported_terms or any(item != Reading() for item in readings)):
        unsupported_terms = query.strip().splitlines()
    return Criteria(
        filters=tuple(filters),
        sort=sort,
        limit=next((reading.limit for reading in readings if reading.limit), None),
        timeframe=_select_timeframe(readings, filters, sort),
        unsupported_terms=tuple(dict.fromkeys(unsupported_terms)),
    )


def _reject_inexpressible(segments: Sequence[Segment]) -> Iterator[Segment]:
    """Mark as unsupported a second sort or limit, and an "or" between different criteria."""
    sort: Sort | None = None
    limit: int | None = None
    for index, segment in enumerate(segments):
        reading, separator = segment.reading or Reading(), segment.separator
        sort, limit = sort or reading.sort, limit or reading.limit
        if reading.sort not in (None, sort) or reading.limit not in (None, limit):
            yield replace(segment, reading=None)
        elif (
            index
            and separator
            and separator.has_marker(Marker.OR)
            and _are_alternatives(segments[index - 1], segment)
        ):
            yield replace(segment, reading=None, start=separator.start)
        else:
            yield segment


def _are_alternatives(first: Segment, second: Segment) -> bool:
    if not first.filters or not second.filters or first.clause.negation:
        return False
    return len({(item.metric, item.operator) for item in (*first.filters, *second.filters)}) > 1


def _select_timeframe(
    readings: Sequence[Reading], filters: Sequence[Filter], sort: Sort | None
) -> ScreenTimeframe:
    """Prefer the trend's period, then a period on its own, then, without a trend, a return's."""
    timeframes = [reading.timeframe for reading in readings if reading.filters]
    timeframes += [reading.timeframe for reading in readings]
    if all(item.metric != "trend" for item in filters):
        metric_keys = [sort.metric if sort else None, *(item.metric for item in filters)]
        timeframes += map(TIMEFRAMES_BY_METRIC.get, metric_keys)
    return next(filter(None, timeframes), DEFAULT_TIMEFRAME)
