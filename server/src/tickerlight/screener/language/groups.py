"""Extracts the sectors and industries from any position in a query."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import takewhile

from tickerlight.screener.criteria import SetFilter, SetOperator
from tickerlight.screener.language.meanings import Group, Level, Marker, Preset
from tickerlight.screener.language.terms import Term

_CONJUNCTIONS = (Marker.AND, Marker.OR, Marker.COMMA)
_NON_CONTENT_MARKERS = (Marker.BOUNDARY, Marker.FILLER)
_LIST_MARKERS = (*_CONJUNCTIONS, *_NON_CONTENT_MARKERS, Marker.FOCUS)


def extract_groups(terms: Sequence[Term]) -> tuple[list[SetFilter], list[Term]]:
    """Return a filter for each group, and `terms` with each group replaced by a boundary."""
    filters: list[SetFilter] = []
    other_terms = list(terms)
    for index, term in enumerate(terms):
        group = term.find_meaning(Group)
        if group is None:
            continue
        negation_indexes = {_find_negation(terms, index), _find_suffix(terms, index)} - {None}
        operator: SetOperator = "notIn" if negation_indexes else "in"
        filters.append(SetFilter(group.metric, operator, group.members))
        for used_index in (index, *negation_indexes, _find_disjunction(terms, index)):
            if used_index is not None:
                other_terms[used_index] = replace(terms[used_index], meanings=(Marker.BOUNDARY,))
        if index:
            other_terms[index - 1] = _resolve_adjective(other_terms[index - 1])
    return filters, other_terms


def _resolve_adjective(term: Term) -> Term:
    """Restrict an adjective before a group to its preset: "big" in "a selloff in big banks"."""
    preset = term.find_meaning(Preset)
    return replace(term, meanings=(preset,)) if preset and term.find_meaning(Level) else term


def _find_suffix(terms: Sequence[Term], group_index: int) -> int | None:
    """Return the index of a negation after the group's list: "banks and utilities excluded"."""
    for index, term in enumerate(terms[group_index:], group_index):
        if term.has_marker(Marker.EXCLUSION_SUFFIX):
            return index
        if not (term.find_meaning(Group) or term.has_marker(Marker.AND, *_NON_CONTENT_MARKERS)):
            break
    return None


def _find_negation(terms: Sequence[Term], group_index: int) -> int | None:
    """Return the index of a negation before the group's list: "except banks and utilities"."""
    for index in reversed(range(group_index)):
        term = terms[index]
        if term.has_marker(Marker.NEGATION, Marker.EXCLUSION):
            return index
        if term.has_marker(Marker.COMMA) and not _starts_with_list_item(terms[index + 1 :]):
            return None
        if not (term.find_meaning(Group) or term.has_marker(*_LIST_MARKERS)):
            return None
    return None


def _starts_with_list_item(terms: Sequence[Term]) -> bool:
    """Whether `terms` start with a group alone, unlike "tech under $50" and "only tech"."""
    item_terms = takewhile(
        lambda term: not term.has_marker(Marker.SEPARATOR, *_CONJUNCTIONS), terms
    )
    return all(
        term.find_meaning(Group) or term.has_marker(*_NON_CONTENT_MARKERS) for term in item_terms
    )


def _find_disjunction(terms: Sequence[Term], group_index: int) -> int | None:
    """Return the index of an "or" between the group and the previous one."""
    or_index = None
    for index in reversed(range(group_index)):
        if terms[index].has_marker(Marker.OR):
            or_index = index
        elif not terms[index].has_marker(*_LIST_MARKERS):
            return or_index if terms[index].find_meaning(Group) else None
    return None
