"""Splits terms into the clauses of least total cost, which also selects each term's meaning."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace

from tickerlight.screener.criteria import Filter
from tickerlight.screener.language.binding import bind_clause
from tickerlight.screener.language.clauses import Clause, Reading
from tickerlight.screener.language.meanings import Comparator, Level, Marker, Preset, Unsupported
from tickerlight.screener.language.terms import Term
from tickerlight.screener.metrics.definitions import MetricUnit

# Relative to one bound clause: two clauses are better than one that spans a boundary, and that
# is better than one that is unsupported. The small costs only break ties.
_CLAUSE_COST = 1.0
_BOUNDARY_COST = 2.0
_UNSUPPORTED_COST = 5.0
_UNSUPPORTED_TERM_COST = 0.2
_LEADING_TERM_COST = 0.4
_IGNORED_TERM_COST = 0.3
_IGNORED_ADJECTIVE_COST = 1.5
_WEAKNESS_COST = 0.1

_MAX_CLAUSE_LENGTH = 12

_SEPARATORS = (Marker.SEPARATOR, Marker.COMMA, Marker.AND, Marker.OR, Marker.PLUS)


@dataclass(frozen=True)
class Segment:
    clause: Clause
    reading: Reading | None
    start: int
    end: int
    # The separator between this segment and the previous one.
    separator: Term | None = None

    @property
    def filters(self) -> tuple[Filter, ...]:
        return self.reading.filters if self.reading else ()


def split_segments(terms: Sequence[Term]) -> list[Segment]:
    segments: list[Segment] = []
    for separator, run in _split_on_separators(terms):
        run_segments = _find_cheapest_segments(run)
        if run_segments:
            segments += [replace(run_segments[0], separator=separator), *run_segments[1:]]
    return segments


def _split_on_separators(terms: Sequence[Term]) -> list[tuple[Term | None, list[Term]]]:
    runs: list[tuple[Term | None, list[Term]]] = [(None, [])]
    for term in terms:
        if term.has_marker(*_SEPARATORS):
            runs.append((term, []))
        else:
            runs[-1][1].append(term)
    return runs


def _find_cheapest_segments(terms: Sequence[Term]) -> tuple[Segment, ...]:
    # cheapest[index] holds the cost and the segments of terms[index:].
    cheapest: dict[int, tuple[float, tuple[Segment, ...]]] = {len(terms): (0, ())}
    for start in reversed(range(len(terms))):
        options = [
            (cost + cheapest[end][0], (segment, *cheapest[end][1]))
            for end, cost, segment in _list_candidates(terms, start)
        ]
        if terms[start].has_marker(Marker.BOUNDARY, Marker.FILLER):
            cost, segments = cheapest[start + 1]
            options.append((cost + _get_ignoring_cost(terms[start]), segments))
        cheapest[start] = min(options, key=lambda option: option[0])
    return cheapest[0][1]


def _list_candidates(terms: Sequence[Term], start: int) -> Iterator[tuple[int, float, Segment]]:
    """Yield the end index, cost and segment of each clause that can begin at `terms[start]`."""
    first_term = terms[start]
    yield (
        start + 1,
        2 * _UNSUPPORTED_COST,
        Segment(Clause(), None, first_term.start, first_term.end),
    )
    gap_costs = {Clause(): 0.0}
    for end, term in enumerate(terms[start : start + _MAX_CLAUSE_LENGTH], start + 1):
        extended_costs = {
            extended: gap_cost
            for clause, gap_cost in gap_costs.items()
            for meaning in term.meanings
            if (extended := clause.add_meaning(meaning)) and _is_well_formed(extended)
        }
        for clause, gap_cost in extended_costs.items():
            reading = bind_clause(clause)
            if reading or _is_one_unsupported_criterion(clause, gap_cost >= _BOUNDARY_COST):
                segment = Segment(clause, reading, first_term.start, term.end)
                yield end, gap_cost + _compute_cost(segment), segment
        gap_costs = _skip_term(gap_costs, term) | extended_costs
        if not gap_costs:
            return


def _skip_term(gap_costs: dict[Clause, float], term: Term) -> dict[Clause, float]:
    """Return the clauses that continue past `term` without using it."""
    if not term.has_marker(Marker.BOUNDARY, Marker.FILLER):
        return {}
    minimum_cost = _BOUNDARY_COST if term.has_marker(Marker.BOUNDARY) else 0
    return {
        clause: max(gap_cost, minimum_cost) + _get_ignoring_cost(term)
        for clause, gap_cost in gap_costs.items()
        if clause.slots
    }


def _is_well_formed(clause: Clause) -> bool:
    """Reject word orders that join two criteria: "up today sales", "under $20 low beta"."""
    if clause.subject is None:
        return True
    if clause.precedes_subject("move") and clause.precedes_subject("period"):
        return False
    if clause.level is None or clause.level.kind == "average":
        return True
    is_described = clause.precedes_subject("level") and not clause.superlative
    return not (is_described and (clause.precedes_subject("quantity") or clause.slots[0] == "move"))


def _is_one_unsupported_criterion(clause: Clause, spans_boundary: bool) -> bool:
    """Whether the terms of an unbound clause belong together, so that none is used elsewhere."""
    subject, quantity = clause.subject, clause.quantity
    if isinstance(subject, Preset):
        return clause.slots == ("negation", "subject")
    if spans_boundary and isinstance(subject, Unsupported) and subject.kind != "measure":
        return False
    if quantity and quantity.is_count and clause.precedes_subject("quantity"):
        return False
    # "AI under $50", "low float under $5" and "high debt up today" are two criteria each.
    is_complete = subject == Unsupported("topic") or (subject and clause.level)
    has_price = quantity and quantity.unit is MetricUnit.DOLLARS and quantity.factor == 1
    return not (is_complete and (has_price or clause.move))


def _compute_cost(segment: Segment) -> float:
    clause = segment.clause
    leading_count = sum(map(clause.precedes_subject, ("quantity", "move", "period")))
    if segment.reading:
        return _CLAUSE_COST + _WEAKNESS_COST * (leading_count + _count_weaknesses(clause))
    # The adjective before an unsupported subject and the number after it belong to no other.
    is_described = clause.precedes_subject("level") or clause.slots[-1] == "quantity"
    discount = _CLAUSE_COST if isinstance(clause.subject, Unsupported) and is_described else 0
    term_cost = _UNSUPPORTED_TERM_COST * len(clause.slots) + _LEADING_TERM_COST * leading_count
    return _UNSUPPORTED_COST + term_cost - discount


def _count_weaknesses(clause: Clause) -> int:
    """Weigh the signs that a bound clause lacks a term, or has taken one from another."""
    lacks_distance = clause.side == Comparator("far") and not clause.quantity
    is_bare = len(clause.slots) == 1 and not isinstance(clause.subject, Preset)
    is_inverted = clause.slots[:2] == ("quantity", "move")
    missing_count = 0 if clause.subject else 1 + (clause.move is None)
    return 4 * lacks_distance + 2 * is_inverted + is_bare + missing_count


def _get_ignoring_cost(term: Term) -> float:
    # "Strong" is filler in "strong uptrend" only because it has nothing to describe.
    return _IGNORED_ADJECTIVE_COST if term.find_meaning(Level) else _IGNORED_TERM_COST
