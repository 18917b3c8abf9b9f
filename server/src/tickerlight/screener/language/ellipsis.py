"""Completes clauses with the words that they share with other clauses."""

from collections.abc import Iterable
from dataclasses import replace

from tickerlight.screener.language.binding import bind_clause
from tickerlight.screener.language.clauses import Reading
from tickerlight.screener.language.meanings import ANY_RETURN, Marker, Meaning, Measure, Preset
from tickerlight.screener.language.segmentation import Segment
from tickerlight.screener.metrics.catalogue import NUMERIC_METRICS


def resolve_ellipsis(original_segments: list[Segment]) -> list[Segment]:
    segments = list(original_segments)
    for index in range(1, len(segments)):
        segments[index] = _continue_previous(segments[index], segments[index - 1])
    for index in reversed(range(len(segments) - 1)):
        # Only the words after the next subject reach back: "sales and earnings up 20%".
        if segments[index].reading is None and segments[index + 1].clause.slots[:1] == ("subject",):
            segments[index] = _share_predicate(segments[index], segments[index + 1])
    return _share_period(_share_superlative(segments))


def _add_meanings(segment: Segment, meanings: Iterable[Meaning | None]) -> Segment:
    """Return `segment` with `meanings` in its free slots if it then binds, or else unchanged."""
    clause = segment.clause
    for meaning in filter(None, meanings):
        clause = clause.add_meaning(meaning) or clause
    reading = bind_clause(clause)
    return replace(segment, clause=clause, reading=reading) if reading else segment


def _continue_previous(segment: Segment, previous: Segment) -> Segment:
    clause, separator = segment.clause, segment.separator
    if clause.subject is None and (clause.quantity or clause.period) and not clause.superlative:
        segment = _share_subject(segment, previous)
    elif separator and separator.has_marker(Marker.AND, Marker.OR, Marker.COMMA):
        segment = _share_predicate(segment, previous)
    # "Not overbought or oversold" negates both.
    if separator and separator.has_marker(Marker.OR) and previous.clause.negation:
        clause = segment.clause._replace(negation=Marker.NEGATION)
        return replace(segment, clause=clause, reading=bind_clause(clause))
    return segment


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
        return _add_meanings(segment, [source.move]) if source.period and not is_signed else segment
    if previous.reading is None:
        return replace(segment, reading=None) if _completes_range(segment, previous) else segment
    if not previous.filters or (segment.reading and not _completes_range(segment, previous)):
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
    if segment.reading and not clause.side:
        return segment
    return _add_meanings(segment, [clause.side, clause.move, clause.level, clause.quantity])


def _share_superlative(segments: list[Segment]) -> list[Segment]:
    """Complete "the 5 smallest banks by P/E"."""
    sources = [
        item
        for item in segments
        if item.clause.superlative and item.clause.has_only("superlative", "quantity")
    ]
    targets = [
        item
        for item in segments
        if item.reading and item.reading.sort and not item.clause.superlative
    ]
    if not sources or not targets:
        return segments
    source, target = sources[0], targets[0]
    completed = _add_meanings(target, [source.clause.superlative, source.clause.quantity])
    if completed is target:
        return segments
    return [completed if item is target else item for item in segments if item is not source]


def _share_period(segments: list[Segment]) -> list[Segment]:
    """Complete "the best performing banks this year"."""
    source = next((item for item in segments if item.clause.slots == ("period",)), None)
    if source is None:
        return segments
    completed = [
        _add_meanings(item, [source.clause.period]) if _lacks_period(item, segments) else item
        for item in segments
    ]
    if completed == segments:
        return segments
    used_source = replace(source, reading=source.reading or Reading())
    return [used_source if item is source else item for item in completed]


def _lacks_period(segment: Segment, segments: list[Segment]) -> bool:
    clause = segment.clause
    if clause.subject:
        return clause.subject == Measure((ANY_RETURN,))
    # In "best oversold stocks today" the superlative does not refer to the period.
    is_only_criterion = not any(item.clause.subject or item.clause.move for item in segments)
    return bool(clause.move or (clause.superlative and is_only_criterion))
