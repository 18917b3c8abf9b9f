"""Matches the longest known phrase at each position of a query."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from typing import TypeVar

from tickerlight.screener.language.lexicon import Lexicon, get_lexicon
from tickerlight.screener.language.meanings import Marker, Meaning, Quantity, Unsupported
from tickerlight.screener.language.tokens import Token, strip_plural, tokenize_text
from tickerlight.screener.metrics.definitions import MetricUnit

MeaningT = TypeVar("MeaningT", bound=Meaning)

_UNKNOWN = Unsupported("unknown")


@dataclass(frozen=True)
class Term:
    """The possible meanings of the query's characters from `start` to `end`."""

    meanings: tuple[Meaning, ...]
    start: int
    end: int

    def find_meaning(self, meaning_class: type[MeaningT]) -> MeaningT | None:
        return next((item for item in self.meanings if isinstance(item, meaning_class)), None)

    def has_marker(self, *markers: Marker) -> bool:
        return any(marker in self.meanings for marker in markers)


def match_terms(query: str) -> list[Term]:
    """Return the terms of `query` without its filler. Adjacent unknown words form one term."""
    lexicon = get_lexicon()
    tokens = tokenize_text(query)
    words = tuple(_normalize_word(lexicon, token.text) for token in tokens)
    terms: list[Term] = []
    index = 0
    while index < len(tokens):
        length, meanings = _match_longest_phrase(lexicon, words[index:])
        term = Term(
            meanings or (_get_literal_meaning(tokens[index]),),
            start=tokens[index].start,
            end=tokens[index + length - 1].end,
        )
        continues_unknown = _UNKNOWN in term.meanings or term.has_marker(Marker.HEAD)
        if continues_unknown and terms and _UNKNOWN in terms[-1].meanings:
            term = replace(terms.pop(), end=term.end)
        terms.append(term)
        index += length
    return [term for term in terms if term.meanings != (Marker.FILLER,)]


def _normalize_word(lexicon: Lexicon, text: str) -> str:
    is_known = (strip_plural(text),) in lexicon.meanings_by_phrase
    return strip_plural(text if is_known else lexicon.spelling_corrector.correct_word(text))


def _match_longest_phrase(
    lexicon: Lexicon, words: Sequence[str]
) -> tuple[int, tuple[Meaning, ...]]:
    for length in range(min(lexicon.max_phrase_length, len(words)), 0, -1):
        if meanings := lexicon.meanings_by_phrase.get(tuple(words[:length])):
            return length, meanings
    return 1, ()


def _get_literal_meaning(token: Token) -> Meaning:
    if token.number is None:
        return _UNKNOWN
    unit = MetricUnit.DOLLARS if "$" in token.text else None
    return Quantity(token.number, unit, is_signed=token.text[0] in "+-−")
