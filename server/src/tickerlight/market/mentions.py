"""Finds the companies that a question or a headline refers to.

Each candidate needs a context score that depends on how ambiguous its spelling is: none for
"Nvidia", some for "Target", and the most for "now".
"""

from collections.abc import Collection, Mapping
from dataclasses import dataclass, replace
from itertools import pairwise

from tickerlight.market.directory import Company, CompanyDirectory
from tickerlight.market.mention_candidates import Candidate, Spelling, find_candidates
from tickerlight.market.mention_context import (
    MODERATE,
    STRONG,
    WEAK,
    ends_clause,
    has_ticker_prefix,
    is_conjunction,
    is_modified,
    score_context,
)
from tickerlight.market.symbols import normalize_symbol
from tickerlight.market.typos import find_corrections
from tickerlight.market.vocabulary import (
    ABBREVIATIONS,
    GENERIC_SUBJECTS,
    ORDINARY_PHRASES,
    ORDINARY_WORDS,
)

_UNREACHABLE_SCORE = 100


@dataclass(frozen=True)
class Mention:
    company: Company
    start: int
    end: int
    is_fuzzy: bool


def find_question_mentions(
    directory: CompanyDirectory, text: str, *, reserved_words: Collection[str] = frozenset()
) -> list[Mention]:
    """Find companies in text that a user typed. `reserved_words` count as ordinary words."""
    candidates = [
        candidate
        if _is_word(candidate.key, reserved_words)
        else _correct_typo(directory, candidate)
        for candidate in find_candidates(directory, text)
    ]
    required_scores = {
        candidate: _get_question_requirement(
            text,
            candidate,
            is_word=_is_word(candidate.key, reserved_words),
            is_prominent=candidate.company in directory.prominent_companies,
        )
        for candidate in candidates
        if candidate.company
    }
    return _select_mentions(text, required_scores)


def find_headline_mentions(
    directory: CompanyDirectory, text: str, *, tagged_symbols: Collection[str] = ()
) -> list[Mention]:
    """Find companies in edited text, where capitals are reliable but may be Title Case."""
    required_scores = {
        candidate: _get_headline_requirement(
            text,
            candidate,
            is_tagged=candidate.company.symbol in tagged_symbols,
            is_prominent=candidate.company in directory.prominent_companies,
        )
        for candidate in find_candidates(directory, text)
        if candidate.company
    }
    return _select_mentions(text, required_scores)


def find_unknown_symbols(
    directory: CompanyDirectory, text: str, *, reserved_words: Collection[str] = frozenset()
) -> list[str]:
    """Return the words of a question that are written as tickers but match no priced security."""
    symbols = []
    for candidate in find_candidates(directory, text):
        written = text[candidate.start : candidate.end]
        is_emphasized = _is_emphasized(text, candidate)
        is_subject = score_context(text, candidate.start, candidate.end) >= STRONG
        looks_like_ticker = has_ticker_prefix(text, candidate.start) or (
            (is_emphasized or is_subject) and not _is_word(candidate.key, reserved_words)
        )
        if looks_like_ticker and _correct_typo(directory, candidate).company is None:
            symbols.append(normalize_symbol(written))
    return list(dict.fromkeys(filter(None, symbols)))


def _is_word(key: str, reserved_words: Collection[str] = ()) -> bool:
    word_lists = (ORDINARY_WORDS, ORDINARY_PHRASES, ABBREVIATIONS, reserved_words)
    return len(key) == 1 or any(key in words for words in word_lists)


def _is_emphasized(text: str, candidate: Candidate) -> bool:
    """Return whether `candidate` is in upper case where an ordinary word would not be."""
    written = text[candidate.start : candidate.end]
    starts_sentence = text[: candidate.start].rstrip()[-1:] in ("", ".", ":", "?", "!")
    is_always_upper = written == "I" or (written == "A" and starts_sentence)
    return written.isupper() and not text.isupper() and not is_always_upper


def _correct_typo(directory: CompanyDirectory, candidate: Candidate) -> Candidate:
    if candidate.spelling is not Spelling.UNKNOWN:
        return candidate
    corrections = find_corrections(candidate.key, directory.prominent_name_keys)
    if not corrections:
        return candidate
    company = directory.companies_by_name_key[corrections[0]]
    return replace(candidate, spelling=Spelling.TYPO, company=company)


def _get_question_requirement(
    text: str, candidate: Candidate, *, is_word: bool, is_prominent: bool
) -> int:
    if has_ticker_prefix(text, candidate.start):
        return 0
    if candidate.spelling is Spelling.TYPO:
        return WEAK
    if not is_word:
        return 0
    if candidate.key in ABBREVIATIONS or is_modified(text, candidate.start):
        return _UNREACHABLE_SCORE
    written = text[candidate.start : candidate.end]
    if candidate.spelling is Spelling.NAME:
        has_reliable_case = candidate.start > 0 and not text.isupper() and not text.istitle()
        required_score = 0 if written[0].isupper() and has_reliable_case else MODERATE
        return required_score if is_prominent else required_score + WEAK
    if _is_emphasized(text, candidate):
        return MODERATE if written == "A" else WEAK
    return _UNREACHABLE_SCORE if candidate.key in GENERIC_SUBJECTS else STRONG


def _get_headline_requirement(
    text: str, candidate: Candidate, *, is_tagged: bool, is_prominent: bool
) -> int:
    written = text[candidate.start : candidate.end]
    is_ticker = candidate.spelling is Spelling.TICKER
    if has_ticker_prefix(text, candidate.start):
        return 0
    has_expected_case = written.isupper() if is_ticker else not written.islower()
    if not has_expected_case or candidate.key in ABBREVIATIONS:
        return _UNREACHABLE_SCORE
    if not _is_word(candidate.key):
        return 0 if is_prominent or is_tagged or " " in written else WEAK
    if is_modified(text, candidate.start):
        return _UNREACHABLE_SCORE
    if is_ticker:
        return MODERATE if _is_emphasized(text, candidate) else _UNREACHABLE_SCORE
    if is_tagged:
        return 0
    return MODERATE if is_prominent else STRONG


def _select_mentions(text: str, required_scores: Mapping[Candidate, int]) -> list[Mention]:
    candidates = list(required_scores)
    accepted = {
        candidate
        for candidate, required_score in required_scores.items()
        if required_score == 0
        or score_context(text, candidate.start, candidate.end) >= required_score
    }
    # An accepted candidate supports its neighbour, first rightwards and then leftwards.
    for neighbour, candidate in [*pairwise(candidates), *pairwise(reversed(candidates))]:
        is_supported = neighbour in accepted and _are_linked(text, candidate, neighbour)
        if is_supported and _score_linked_candidate(text, candidate) >= required_scores[candidate]:
            accepted.add(candidate)
    return [
        Mention(company, candidate.start, candidate.end, candidate.spelling is Spelling.TYPO)
        for candidate in candidates
        if candidate in accepted and (company := candidate.company)
    ]


def _score_linked_candidate(text: str, candidate: Candidate) -> int:
    link_score = STRONG if ends_clause(text, candidate.end) else MODERATE
    return link_score + score_context(text, candidate.start, candidate.end)


def _are_linked(text: str, candidate: Candidate, other: Candidate) -> bool:
    """Return whether the two are listed together ("V and MA") or restate one ("Block (XYZ)")."""
    gap_start, gap_end = min(candidate.end, other.end), max(candidate.start, other.start)
    is_restated = candidate.company is other.company and text[gap_start:gap_end].startswith(" (")
    return is_restated or is_conjunction(text, gap_start, gap_end)
