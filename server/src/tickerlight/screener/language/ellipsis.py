"""Completes clauses with the words that they share with other clauses."""

from collections.abc import Iterable, Sequence
from dataclasses import replace
from itertools import product

from tickerlight.screener.language.binding import bind_clause
from tickerlight.screener.language.clauses import Binding
from tickerlight.screener.language.meanings import (
    ANY_RETURN,
    Marker,
    Meaning,
    Measure,
    Preset,
    Quantity,
)
from tickerlight.screener.language.periods import is_incidental_period
from tickerlight.screener.language.segmentation import Segment
from tickerlight.screener.metrics.catalogue import NUMERIC_METRICS
from tickerlight.screener.metrics.definitions import MetricUnit

_SESSION_METRICS = ("relativeVolume", "openingGap")
_TODAY = Quantity(0, MetricUnit.DAYS)


def resolve_ellipsis(original_segments: list[Segment]) -> list[Segment]:
    segments = list(original_segments)
    for index in range(1, len(segments)):
        previous = segments[index - 1]
        segment = _complete_from_previous(segments[index], previous)
        segments[index] = _share_negation(segment, previous, segments[index + 1 :])
    for index in reversed(range(len(segments) - 1)):
        segments[index] = _complete_from_next(segments[index], segments[index + 1])
    return _share_period(_share_superlative(segments))


def _add_meanings(segment: Segment, meanings: Iterable[Meaning | None]) -> Segment:
    """Return `segment` with `meanings` in its free slots if it then binds, or else unchanged."""
    clause = segment.clause
    for meaning in filter(None, meanings):
        clause = clause.add_meaning(meaning) or clause
    binding = bind_clause(clause)
    return replace(segment, clause=clause, binding=binding) if binding else segment


def _complete_from_previous(segment: Segment, previous: Segment) -> Segment:
    clause = segment.clause
    if clause.subject is None and (clause.quantity or clause.period) and not clause.superlative:
        return _share_subject(segment, previous)
    if segment.follows_marker(Marker.AND, Marker.OR, Marker.COMMA):
        return _share_predicate(segment, previous)
    return segment


def _complete_from_next(segment: Segment, next_segment: Segment) -> Segment:
    """Complete "sales and earnings up 20%", and "up over 5% but under 15% this week"."""
    clause, source = segment.clause, next_segment.clause
    if segment.binding is None and source.slots[:1] == ("subject",):
        return _share_predicate(segment, next_segment)
    is_one_move = clause.move and clause.move == source.move and not clause.subject
    if is_one_move and not source.subject and _completes_range(next_segment, segment):
        return _add_meanings(segment, [source.period])
    return segment


def _share_negation(segment: Segment, previous: Segment, following: Sequence[Segment]) -> Segment:
    """Complete "not overbought or oversold" and "avoid cheap, small and volatile stocks"."""
    negation = previous.clause.negation
    is_adjective_list = all(
        item.clause.has_only("negation", "level", "subject") for item in (segment, previous)
    )
    is_inner_item = (
        segment.separator is not None
        and segment.separator.start == previous.end
        and any(item.follows_marker(Marker.AND, Marker.OR) for item in following)
    )
    is_excluded = (
        negation is Marker.EXCLUSION
        and is_adjective_list
        and (segment.follows_marker(Marker.AND) or is_inner_item)
    )
    if not (negation and (segment.follows_marker(Marker.OR) or is_excluded)):
        return segment
    clause = segment.clause._replace(negation=negation)
    return replace(segment, clause=clause, binding=bind_clause(clause))


def _share_subject(segment: Segment, previous: Segment) -> Segment:
    """Complete "RSI above 40 and below 60", and "up 5% this week and 20% this year"."""
    clause, source = segment.clause, previous.clause
    if clause.quantity and clause.quantity.is_count:
        return segment
    if clause.move:
        restates_move = source.move and source.move.sign == clause.move.sign and not source.subject
        return _add_meanings(segment, [source.period]) if restates_move else segment
    if clause.period:
        is_signed = clause.quantity and clause.quantity.is_signed
        shares_move = not is_signed and (source.period or _completes_range(segment, previous))
        return _add_meanings(segment, [source.move]) if shares_move else segment
    if previous.binding is None:
        return replace(segment, binding=None) if _completes_range(segment, previous) else segment
    if not previous.filters or (segment.binding and not _completes_range(segment, previous)):
        return segment
    if not isinstance(source.subject, Preset):
        return _add_meanings(segment, [source.subject, source.move, source.period])
    metric_key = previous.filters[0].metric
    is_numeric = metric_key in NUMERIC_METRICS
    return _add_meanings(segment, [Measure((metric_key,))]) if is_numeric else segment


def _completes_range(segment: Segment, previous: Segment) -> bool:
    """Whether the two numbers are the two ends of one range."""
    first, second = previous.clause.quantity, segment.clause.quantity
    if first is None or second is None or second.unit not in (None, first.unit):
        return False
    is_first_upper = (first.comparison in ("lt", "lte")) != bool(previous.clause.negation)
    is_second_upper = (second.comparison in ("lt", "lte")) != bool(segment.clause.negation)
    return is_first_upper != is_second_upper and (first.value > second.value) == is_first_upper


def _share_predicate(segment: Segment, source: Segment) -> Segment:
    """Complete "low P/E and P/B", and "revenue and earnings growth over 20%"."""
    clause = source.clause
    are_measures = all(isinstance(item.clause.subject, Measure) for item in (segment, source))
    if not are_measures or not segment.clause.has_only("subject"):
        return segment
    if segment.binding and not clause.side:
        return segment
    return _add_meanings(segment, [clause.side, clause.move, clause.level, clause.quantity])


def _share_superlative(segments: list[Segment]) -> list[Segment]:
    """Complete "the 5 smallest banks by P/E" and "top 5 tech losers"."""
    for source, target in product(segments, segments):
        clause, move = source.clause, target.clause.move
        is_sortable = (target.binding and target.binding.sort) or (move and move.is_noun)
        is_lone = clause.superlative and clause.has_only("superlative", "quantity")
        if is_lone and is_sortable and not (target.clause.superlative or target.clause.quantity):
            merged = _add_meanings(target, [clause.superlative, clause.quantity])
            others = [item for item in segments if item is not source or merged is target]
            return [merged if item is target else item for item in others]
    return segments


def _share_period(segments: list[Segment]) -> list[Segment]:
    """Complete "the best performing banks this year"."""
    source = next((item for item in segments if item.clause.slots == ("period",)), None)
    if source is None:
        return _share_session(segments)
    completed = [
        _add_meanings(item, [source.clause.period]) if _lacks_period(item, segments) else item
        for item in segments
    ]
    binding = source.binding
    if completed != segments:
        binding = binding or Binding()
    elif source.clause.period and _is_unsupported_history(source.clause.period, segments):
        binding = None
    return [replace(item, binding=binding) if item is source else item for item in completed]


def _is_unsupported_history(period: Quantity, segments: Sequence[Segment]) -> bool:
    """Whether `period` asks for a past value of current metrics: "P/E under 10 last year"."""
    keys = [item.metric for segment in segments for item in segment.filters]
    if not keys or period.tense == "current" or period.value <= 1:
        return False
    return not any(key == "trend" or is_incidental_period(key, period) for key in keys)


def _share_session(segments: list[Segment]) -> list[Segment]:
    """Read the move in "up 4% on heavy volume" as today's."""
    if all(item.metric not in _SESSION_METRICS for other in segments for item in other.filters):
        return segments
    return [
        _add_meanings(item, [_TODAY])
        if item.clause.move and not (item.clause.move.day_count or item.clause.subject)
        else item
        for item in segments
    ]


def _lacks_period(segment: Segment, segments: list[Segment]) -> bool:
    clause = segment.clause
    if clause.subject:
        return clause.subject == Measure((ANY_RETURN,))
    # In "best oversold stocks today" the superlative does not refer to the period.
    is_only_criterion = not any(item.clause.subject or item.clause.move for item in segments)
    return bool(clause.move or (clause.superlative and is_only_criterion))
