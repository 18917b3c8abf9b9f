"""Splits terms into the clauses of least total cost, which also selects each term's meaning."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace

from tickerlight.screener.criteria import Filter
from tickerlight.screener.language import costs
from tickerlight.screener.language.binding import bind_clause
from tickerlight.screener.language.clauses import Binding, Clause
from tickerlight.screener.language.meanings import Marker, Preset, Quantity, Unsupported
from tickerlight.screener.language.terms import Term
from tickerlight.screener.metrics.definitions import MetricUnit

_MAX_CLAUSE_LENGTH = 12

_SEPARATORS = (Marker.SEPARATOR, Marker.COMMA, Marker.AND, Marker.OR, Marker.PLUS)


@dataclass(frozen=True)
class Segment:
    clause: Clause
    binding: Binding | None
    start: int
    end: int
    # The separator between this segment and the previous one.
    separator: Term | None = None

    @property
    def filters(self) -> tuple[Filter, ...]:
        return self.binding.filters if self.binding else ()

    def follows_marker(self, *markers: Marker) -> bool:
        return self.separator is not None and self.separator.has_marker(*markers)


def split_segments(terms: Sequence[Term]) -> list[Segment]:
    segments: list[Segment] = []
    for separator, run in _split_on_separators(terms):
        run_segments = _find_min_cost_segments(run)
        if _is_isolated_count(separator, run, terms):
            run_segments = tuple(replace(segment, binding=None) for segment in run_segments)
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


def _is_isolated_count(separator: Term | None, run: Sequence[Term], terms: Sequence[Term]) -> bool:
    """Whether `run` is a number that counts nothing. Only "oversold, show 10" sets a limit."""
    quantity = run[0].find_meaning(Quantity) if len(run) == 1 else None
    if quantity is None or not quantity.is_count:
        return False
    is_conjunct = separator is not None and separator.has_marker(Marker.AND, Marker.OR)
    return is_conjunct or run[0] is not terms[-1]


def _find_min_cost_segments(terms: Sequence[Term]) -> tuple[Segment, ...]:
    # best_splits[index] holds the cost and the segments of terms[index:].
    best_splits: dict[int, tuple[float, tuple[Segment, ...]]] = {len(terms): (0, ())}
    for start in reversed(range(len(terms))):
        options = [
            (cost + best_splits[end][0], (segment, *best_splits[end][1]))
            for end, cost, segment in _list_candidates(terms, start)
        ]
        if terms[start].has_marker(Marker.BOUNDARY, Marker.FILLER):
            cost, segments = best_splits[start + 1]
            options.append((cost + costs.get_skip_cost(terms[start]), segments))
        best_splits[start] = min(options, key=lambda option: option[0])
    return best_splits[0][1]


def _list_candidates(terms: Sequence[Term], start: int) -> Iterator[tuple[int, float, Segment]]:
    """Yield the end index, cost and segment of each clause that can begin at `terms[start]`."""
    first = terms[start]
    yield start + 1, costs.ISOLATED_TERM_COST, Segment(Clause(), None, first.start, first.end)
    gap_costs = {Clause(): 0.0}
    for end, term in enumerate(terms[start : start + _MAX_CLAUSE_LENGTH], start + 1):
        extended_costs = {
            extended: gap_cost
            for clause, gap_cost in gap_costs.items()
            for meaning in term.meanings
            if (extended := clause.add_meaning(meaning)) and _is_well_formed(extended)
        }
        for clause, gap_cost in extended_costs.items():
            binding = bind_clause(clause)
            if binding or _is_one_unsupported_criterion(clause, gap_cost >= costs.BOUNDARY_COST):
                cost = costs.compute_clause_cost(clause, is_bound=binding is not None)
                yield end, gap_cost + cost, Segment(clause, binding, first.start, term.end)
        gap_costs = _skip_term(gap_costs, term) | extended_costs
        if not gap_costs:
            return


def _skip_term(gap_costs: dict[Clause, float], term: Term) -> dict[Clause, float]:
    """Return the clauses that continue past `term` without using it."""
    if not term.has_marker(Marker.BOUNDARY, Marker.FILLER):
        return {}
    minimum_cost = costs.BOUNDARY_COST if term.has_marker(Marker.BOUNDARY) else 0
    return {
        clause: max(gap_cost, minimum_cost) + costs.get_skip_cost(term)
        for clause, gap_cost in gap_costs.items()
        if clause.slots
    }


def _is_well_formed(clause: Clause) -> bool:
    """Reject word orders that join two criteria: "up today sales", "under $20 low beta"."""
    if clause.subject is None:
        return True
    if clause.has_order("move", "subject") and clause.has_order("period", "subject"):
        return False
    if clause.level is None or clause.level.kind == "average":
        return True
    is_described = clause.has_order("level", "subject") and not clause.superlative
    follows_criterion = clause.has_order("quantity", "subject") or clause.slots[0] == "move"
    return not (is_described and follows_criterion)


def _is_one_unsupported_criterion(clause: Clause, spans_boundary: bool) -> bool:
    """Whether the terms of an unbound clause belong together, so that none is used elsewhere."""
    subject, quantity = clause.subject, clause.quantity
    if isinstance(subject, Preset):
        is_modified = bool(clause.modifier) and clause.has_only("subject", "modifier", "period")
        return is_modified or clause.slots == ("negation", "subject")
    if isinstance(subject, Unsupported) and clause.level and clause.level.metrics:
        return False
    if spans_boundary and isinstance(subject, Unsupported) and subject.kind != "measure":
        return False
    if quantity and quantity.is_count and clause.has_order("quantity", "subject"):
        # The number is a limit in "10 AI stocks", but not in "5 star stocks".
        return subject == Unsupported("unknown")
    # "AI under $50", "low float under $5" and "high debt up today" are two criteria each.
    is_complete = subject == Unsupported("topic") or (subject and clause.level)
    has_price = quantity and quantity.unit is MetricUnit.DOLLARS and quantity.factor == 1
    return not (is_complete and (has_price or clause.move))
