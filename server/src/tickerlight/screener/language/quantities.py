"""Merges numbers with their units, ranges and comparators into single terms."""

from collections.abc import Callable, Sequence
from dataclasses import replace
from itertools import product

from tickerlight.screener.language.meanings import (
    Comparator,
    Level,
    Marker,
    Meaning,
    Measure,
    Move,
    PeriodPrefix,
    Quantity,
    Unit,
    Unsupported,
)
from tickerlight.screener.language.terms import Term
from tickerlight.screener.metrics.definitions import MetricUnit

# How many consecutive terms a rule merges, and into what.
Merge = tuple[int, Meaning]
MergeRule = Callable[[Sequence[Meaning]], Merge | None]

_MAX_RULE_LENGTH = 4


def merge_quantities(terms: list[Term]) -> list[Term]:
    for rule in (
        _merge_amount,
        _merge_lone_unit,
        _merge_sign,
        _merge_range,
        _merge_tense,
        _merge_comparator,
        _merge_suffix,
        _merge_dollar_move,
    ):
        terms = _apply_rule(terms, rule)
    return terms


def _apply_rule(original_terms: list[Term], rule: MergeRule) -> list[Term]:
    terms = list(original_terms)
    for index in range(len(terms)):
        while merges := _list_merges(terms[index : index + _MAX_RULE_LENGTH], rule):
            length = merges[0][0]
            meanings = tuple(dict.fromkeys(item for count, item in merges if count == length))
            end = index + length
            terms[index:end] = [Term(meanings, terms[index].start, terms[end - 1].end)]
    return terms


def _list_merges(window: Sequence[Term], rule: MergeRule) -> list[Merge]:
    if not any(term.find_meaning(Quantity) or term.find_meaning(Unit) for term in window):
        return []
    return list(filter(None, map(rule, product(*(term.meanings for term in window)))))


def _merge_amount(meanings: Sequence[Meaning]) -> Merge | None:
    """Merge "twenty five", "2 and a half", "5 million shares" and "25%+"."""
    match meanings:
        case [Quantity(unit=None) as first, Quantity(is_spelled=True) as last, *_] if (
            first.is_spelled or 0 < last.value < 1
        ):
            return 2, replace(first, value=first.value + last.value, factor=1)
        case [Quantity() as amount, Unit() as unit, *_] if _accepts_unit(amount, unit):
            return 2, replace(
                amount,
                value=amount.value * unit.factor,
                factor=amount.factor * unit.factor,
                unit=unit.unit or amount.unit,
            )
        case [Quantity() as amount, Marker.PLUS, *_]:
            return 2, replace(amount, comparison="gte")
    return None


def _accepts_unit(amount: Quantity, unit: Unit) -> bool:
    if unit.unit is MetricUnit.DAYS:
        return amount.unit is None and amount.factor == 1
    is_dollar_amount = amount.unit is MetricUnit.DOLLARS and unit.unit in (None, amount.unit)
    return (amount.unit is None or is_dollar_amount) and abs(amount.value) >= unit.minimum


def _merge_lone_unit(meanings: Sequence[Meaning]) -> Merge | None:
    """Read the last word of "a billion" or "past week" as one of that unit."""
    match meanings:
        case [Unit(unit, factor), *_] if factor > 1 or unit is MetricUnit.DAYS:
            return 1, Quantity(factor, unit, factor=factor)
    return None


def _merge_sign(meanings: Sequence[Meaning]) -> Merge | None:
    """Merge "minus 10%"."""
    match meanings:
        case [Level(sign, "sign"), Quantity(unit=MetricUnit.PERCENT) as amount, *_]:
            return 2, replace(amount, value=sign * abs(amount.value), is_signed=True)
    return None


def _merge_range(meanings: Sequence[Meaning]) -> Merge | None:
    match meanings:
        case [Marker.BETWEEN, Quantity() as first, Marker.AND | Marker.TO, Quantity() as last]:
            return 4, _build_range(first, last)
        # "10 < price < 45", in which "< price" is one term, as in "200-day < price".
        case [Quantity() as first, Comparator(accepts_number=False), Comparator() as bound, last]:
            if bound.mirrored and isinstance(last, Quantity):
                return 4, replace(_build_range(first, last), unit=MetricUnit.DOLLARS)
        case [Quantity() as first, Marker.TO, Quantity() as last, *_]:
            has_one_unit = first.unit is last.unit or None in (first.unit, last.unit)
            return (3, _build_range(first, last)) if has_one_unit else None
    return None


def _build_range(first: Quantity, last: Quantity) -> Quantity:
    # In "2 to 10 billion" the magnitude applies to both numbers.
    shares_factor = first.factor == 1 and first.value * last.factor <= last.value
    lower, upper = sorted([first.value * (last.factor if shares_factor else 1), last.value])
    return Quantity(lower, last.unit or first.unit, upper_value=upper, is_signed=first.is_signed)


def _merge_tense(meanings: Sequence[Meaning]) -> Merge | None:
    match meanings:
        case [PeriodPrefix(tense), Quantity(unit=MetricUnit.DAYS) as period, *_]:
            return 2, replace(period, tense=period.tense or tense)
    return None


def _merge_comparator(meanings: Sequence[Meaning]) -> Merge | None:
    match meanings:
        case [Comparator(is_suffix=True) | Comparator(accepts_number=False), *_]:
            return None
        case [Comparator("lte" | "gte" | "near"), Quantity(is_count=True), Marker.RESULT_NOUN, *_]:
            return 2, meanings[1]
        case [Comparator(comparison), Quantity(is_definite=False) as amount, *_]:
            return 2, replace(amount, comparison=comparison)
    return None


def _merge_suffix(meanings: Sequence[Meaning]) -> Merge | None:
    """Merge "30 >" before "RSI", "3% or more" and "$50 and up", not "5% and above the 200-day"."""
    amount = meanings[0]
    if not isinstance(amount, Quantity) or amount.comparison not in (None, "near") or amount.tense:
        return None
    match meanings[1:]:
        case [Comparator(_, mirrored), Measure(), *_] if mirrored:
            return 2, replace(amount, comparison=mirrored, is_left_operand=True)
        case [Comparator(comparison, is_suffix=True) as suffix, *_]:
            is_loss = suffix.is_absolute and amount.value < 0
            return 2, replace(amount, comparison="lte" if is_loss else comparison)
        case [Marker.AND, _, Measure() | Quantity() | Marker.BASELINE]:
            return None
        case [Marker.OR | Marker.AND, Marker.UPWARD | Comparator("gt"), *_]:
            return 3, replace(amount, comparison="gte")
        case [Marker.OR | Marker.AND, Comparator("lt"), *_]:
            return 3, replace(amount, comparison="lte")
    return None


def _merge_dollar_move(meanings: Sequence[Meaning]) -> Merge | None:
    """Reject "down $5", which is neither a return nor a price."""
    match meanings:
        case [Move(is_generic=True), Quantity(_, MetricUnit.DOLLARS, None, None), *_]:
            return 2, Unsupported("measure")
    return None
