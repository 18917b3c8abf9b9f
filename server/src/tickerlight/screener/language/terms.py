"""Splits a query into the minimum number of lexicon phrases."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from typing import TypeVar

from tickerlight.screener.language.lexicon import Lexicon, get_lexicon
from tickerlight.screener.language.meanings import Marker, Meaning, Quantity, Unsupported
from tickerlight.screener.language.tokens import Token, strip_plural, tokenize_text
from tickerlight.screener.metrics.definitions import MetricUnit

MeaningT = TypeVar("MeaningT", bound=Meaning)

_UNKNOWN = Unsupported("unknown")
_UNKNOWN_WORD_COST = 2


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
    """Return the terms of `query`. Adjacent unknown words form one term."""
    terms: list[Term] = []
    for term in _find_min_cost_terms(tokenize_text(query)):
        if terms and _continues_unknown_term(query, terms[-1], term):
            terms[-1] = replace(terms[-1], end=term.end)
        else:
            terms.append(term)
    return terms


def remove_filler(terms: Sequence[Term]) -> list[Term]:
    return [term for term in terms if not {Marker.FILLER, Marker.FOCUS}.issuperset(term.meanings)]


def _continues_unknown_term(query: str, previous: Term, term: Term) -> bool:
    if _UNKNOWN not in previous.meanings or ":" in query[previous.end : term.start]:
        return False
    return _UNKNOWN in term.meanings or term.has_marker(Marker.HEAD)


def _find_min_cost_terms(tokens: Sequence[Token]) -> tuple[Term, ...]:
    """Of overlapping phrases, the later one wins a tie: "positive", "earnings growth"."""
    lexicon = get_lexicon()
    words = tuple(_normalize_word(lexicon, token.text) for token in tokens)
    # best_splits[index] holds the cost and the terms of tokens[index:].
    best_splits: dict[int, tuple[int, tuple[Term, ...]]] = {len(tokens): (0, ())}
    for start in reversed(range(len(tokens))):
        meanings_by_end = {start + 1: (_get_literal_meaning(tokens[start]),)} | {
            end: meanings
            for end in range(start + 1, min(start + lexicon.max_phrase_length, len(tokens)) + 1)
            if (meanings := lexicon.meanings_by_phrase.get(words[start:end]))
        }
        options = [
            (
                best_splits[end][0] + (_UNKNOWN_WORD_COST if _UNKNOWN in meanings else 1),
                (Term(meanings, tokens[start].start, tokens[end - 1].end), *best_splits[end][1]),
            )
            for end, meanings in meanings_by_end.items()
        ]
        best_splits[start] = min(options, key=lambda option: option[0])
    return best_splits[0][1]


def _normalize_word(lexicon: Lexicon, text: str) -> str:
    is_known = (strip_plural(text),) in lexicon.meanings_by_phrase
    return strip_plural(text if is_known else lexicon.spelling_corrector.correct_word(text))


def _get_literal_meaning(token: Token) -> Meaning:
    if token.number is None:
        return _UNKNOWN
    unit = MetricUnit.DOLLARS if "$" in token.text else None
    return Quantity(token.number, unit, is_signed=token.text[0] in "+-−")
