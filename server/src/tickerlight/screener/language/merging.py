"""Merges the segments into criteria, so that the order of the filters does not matter."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import replace

from tickerlight.screener.criteria import Criteria, Filter, NumericFilter, SetFilter, SetOperator
from tickerlight.screener.language.clauses import Binding, Clause
from tickerlight.screener.language.meanings import ANY_RETURN, Marker, Move, Preset
from tickerlight.screener.language.periods import select_timeframe
from tickerlight.screener.language.segmentation import Segment


def merge_criteria(query: str, group_filters: list[SetFilter], segments: list[Segment]) -> Criteria:
    segments = list(_reject_unsupported_combinations(segments))
    bindings = [segment.binding for segment in segments if segment.binding]
    filters = _merge_filters(group_filters, segments)
    sort = next((binding.sort for binding in bindings if binding.sort), None)
    unsupported_terms = [query[item.start : item.end] for item in segments if item.binding is None]
    if not (filters or unsupported_terms or any(item != Binding() for item in bindings)):
        unsupported_terms = query.strip().splitlines()
    return Criteria(
        filters=tuple(filters),
        sort=sort,
        limit=next((binding.limit for binding in bindings if binding.limit), None),
        timeframe=select_timeframe(bindings, filters),
        unsupported_terms=tuple(dict.fromkeys(unsupported_terms)),
    )


def _reject_unsupported_combinations(segments: Sequence[Segment]) -> Iterator[Segment]:
    """Mark as unsupported a second sort or limit, and an "or" between different criteria."""
    sort, limit = None, None
    for index, segment in enumerate(segments):
        binding = segment.binding or Binding()
        sort, limit = sort or binding.sort, limit or binding.limit
        if binding.sort not in (None, sort) or binding.limit not in (None, limit):
            yield replace(segment, binding=None)
        elif index and segment.separator and _are_alternatives(segments[index - 1], segment):
            yield replace(segment, binding=None, start=segment.separator.start)
        else:
            yield segment


def _are_alternatives(first: Segment, second: Segment) -> bool:
    is_disjunction = second.follows_marker(Marker.OR) and not first.clause.negation
    comparisons = {(item.metric, item.operator) for item in (*first.filters, *second.filters)}
    return bool(is_disjunction and first.filters and second.filters and len(comparisons) > 1)


def _merge_filters(group_filters: Sequence[SetFilter], segments: Sequence[Segment]) -> list[Filter]:
    set_filters = list(group_filters)
    bounds: dict[tuple[str, bool], list[tuple[bool, NumericFilter]]] = defaultdict(list)
    for segment in segments:
        if _is_superseded(segment, segments):
            continue
        for item in segment.filters:
            if isinstance(item, SetFilter):
                set_filters.append(item)
            else:
                is_explicit = segment.clause.quantity is not None
                bounds[item.metric, item.is_lower_bound].append((is_explicit, item))
    numeric_filters = [max(candidates, key=_rank_bound)[1] for candidates in bounds.values()]
    return [*_merge_set_filters(set_filters), *numeric_filters]


def _is_superseded(segment: Segment, segments: Sequence[Segment]) -> bool:
    subject, move = segment.clause.subject, segment.clause.move
    if move and move.metric == ANY_RETURN and segment.clause.has_only("move"):
        return any(_quantifies_move(other.clause, move) for other in segments if other.filters)
    return isinstance(subject, Preset) and any(
        item.metric in subject.superseded_by
        and item.operator.startswith(subject.filters[0].operator)
        for other in segments
        for item in other.filters
    )


def _quantifies_move(clause: Clause, move: Move) -> bool:
    """Whether `clause` defines the vague `move`: "momentum names up 40% in six months"."""
    is_same_move = clause.move and clause.move.sign == move.sign
    is_multi_day = clause.period and clause.period.value > 1
    is_return = clause.has_only("move", "quantity", "period")
    return bool(is_same_move and is_multi_day and is_return and clause.quantity)


def _rank_bound(candidate: tuple[bool, NumericFilter]) -> tuple[bool, float, bool]:
    """Prefer the user's own number to that of a vague term, and then the stricter bound."""
    is_explicit, bound = candidate
    return (
        is_explicit,
        bound.value if bound.is_lower_bound else -bound.value,
        not bound.is_inclusive,
    )


def _merge_set_filters(filters: Iterable[SetFilter]) -> list[SetFilter]:
    members: dict[tuple[str, SetOperator], set[str | bool]] = defaultdict(set)
    for item in filters:
        members[item.metric, item.operator].update(item.value)
    return [SetFilter(*key, tuple(sorted(values))) for key, values in members.items()]
