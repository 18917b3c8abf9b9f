"""Takes the sectors and industries out of a query, wherever they stand."""

from dataclasses import replace

from tickerlight.screener.criteria import SetFilter
from tickerlight.screener.language.meanings import Group, Level, Marker, Preset
from tickerlight.screener.language.terms import Term

_LIST_MARKERS = (Marker.AND, Marker.OR, Marker.COMMA, Marker.BOUNDARY, Marker.FILLER)


def extract_groups(terms: list[Term]) -> tuple[list[SetFilter], list[Term]]:
    """Return a filter for each group, and `terms` with a boundary in the place of each.

    A negation covers the whole list that follows it: "except banks, energy and utilities".
    """
    filters: list[SetFilter] = []
    remaining_terms = list(terms)
    negation_index: int | None = None
    for index, term in enumerate(terms):
        if group := term.find_meaning(Group):
            is_negated = negation_index is not None
            filters.append(SetFilter(group.metric, "notIn" if is_negated else "in", group.members))
            remaining_terms[index] = _convert_to_boundary(term)
            # In "the dip in big tech" the adjective describes the group and not the move.
            if (
                index
                and terms[index - 1].find_meaning(Level)
                and (preset := terms[index - 1].find_meaning(Preset))
            ):
                remaining_terms[index - 1] = replace(terms[index - 1], meanings=(preset,))
            if negation_index is not None:
                remaining_terms[negation_index] = _convert_to_boundary(terms[negation_index])
        elif term.has_marker(Marker.NEGATION):
            negation_index = index
        elif not term.has_marker(*_LIST_MARKERS):
            negation_index = None
    return filters, remaining_terms


def _convert_to_boundary(term: Term) -> Term:
    return replace(term, meanings=(Marker.BOUNDARY,))
