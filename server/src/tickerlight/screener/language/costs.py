"""The costs that segmentation minimizes, relative to that of one bound clause.

Two clauses cost less than one that spans a boundary, which costs less than an unsupported one.
"""

from tickerlight.screener.language.clauses import Clause
from tickerlight.screener.language.meanings import Level, Unsupported
from tickerlight.screener.language.terms import Term

# Two skipped terms cost more than the clause that they form: "upcoming reports".
_SKIPPED_TERM_COST = 0.6
_CLAUSE_COST = 1.0
_SKIPPED_ADJECTIVE_COST = 1.5
BOUNDARY_COST = 2.0
_UNSUPPORTED_COST = 5.0
ISOLATED_TERM_COST = 10.0

# These only break ties.
_PENALTY_COST = 0.1
_UNSUPPORTED_TERM_COST = 0.2
_SURPLUS_NUMBER_COST = 0.3


def compute_clause_cost(clause: Clause, *, is_bound: bool) -> float:
    order_cost = _compute_order_cost(clause)
    if is_bound:
        return order_cost + _CLAUSE_COST * (2 if _has_detached_threshold(clause) else 1)
    # The discount keeps an unsupported subject's adjective and number out of adjacent clauses.
    is_described = clause.has_order("level", "subject") or (
        clause.slots[-1] == "quantity" and not _has_surplus_number(clause)
    )
    discount = _CLAUSE_COST if isinstance(clause.subject, Unsupported) and is_described else 0
    return order_cost + _UNSUPPORTED_COST + _UNSUPPORTED_TERM_COST * len(clause.slots) - discount


def get_skip_cost(term: Term) -> float:
    # "Strong" is filler in "strong uptrend" only because it has no measure to describe.
    return _SKIPPED_ADJECTIVE_COST if term.find_meaning(Level) else _SKIPPED_TERM_COST


def _has_detached_threshold(clause: Clause) -> bool:
    """Whether a unitless threshold lacks a subject before it: "> 10 volume"."""
    quantity = clause.quantity
    if quantity is None or quantity.unit or not quantity.comparison:
        return False
    return clause.has_order("quantity", "subject") if clause.subject else bool(clause.move)


def _compute_order_cost(clause: Clause) -> float:
    """Penalize the terms that `clause` lacks, those in an unusual order, and a negation."""
    head = "subject" if clause.subject else "move"
    leading_count = sum(clause.has_order(slot, head) for slot in ("quantity", "move", "period"))
    has_trailing_level = clause.level is not None and not clause.has_order("level", "subject")
    missing_count = 0 if clause.subject else 1 + (clause.move is None)
    penalty_count = leading_count + has_trailing_level + missing_count + bool(clause.negation)
    return _PENALTY_COST * penalty_count + _SURPLUS_NUMBER_COST * _has_surplus_number(clause)


def _has_surplus_number(clause: Clause) -> bool:
    """Whether a bare number follows a complete criterion, as in "high yield 20% growth"."""
    if clause.quantity is None or clause.quantity.comparison or clause.slots[-1] != "quantity":
        return False
    match clause.slots[:-1]:
        case [] | ["subject"]:
            return clause.subject == Unsupported("topic")
        case [*_, "move"]:
            return not (clause.move and clause.move.is_generic)
    return True
