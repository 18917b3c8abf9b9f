"""Finds the spans of a text that are spelled like a ticker or a company name."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from enum import Enum, auto
from itertools import pairwise

from tickerlight.market.directory import Company, CompanyDirectory
from tickerlight.market.names import build_name_key
from tickerlight.market.symbols import normalize_symbol
from tickerlight.market.vocabulary import IDIOMS

_MAX_NAME_TOKEN_COUNT = 7
_MIN_SPLIT_NAME_LENGTH = 6
_TOKEN = re.compile(r"[^\W_]+")
_NAME_SEPARATOR = re.compile(r"[\s&.'’\-–]{1,3}|, (?=Inc\b)", re.IGNORECASE)
_SHARE_CLASS_SYMBOL = re.compile(r"[A-Za-z]{2,5}[./\- ][A-Za-z]\b")
# The "s" of "it's", the "P" and "E" of "P/E", the "T" of "T-bill".
_WORD_FRAGMENT = re.compile(
    r"(?<=\w['’&.])\w{1,2}\b|(?<=\w[/-])\w\b|\w[&./-]\w|\w{2}&\w|\w+['’]t\b"
)


class Spelling(Enum):
    TICKER = auto()
    NAME = auto()
    TYPO = auto()
    # An idiom, or a security without prices.
    EXCLUDED = auto()
    UNKNOWN = auto()


@dataclass(frozen=True)
class Candidate:
    start: int
    end: int
    key: str
    spelling: Spelling
    company: Company | None = None


def find_candidates(directory: CompanyDirectory, text: str) -> Iterator[Candidate]:
    """Classify the words of `text` from left to right, preferring the longest name."""
    tokens = [
        Candidate(match.start(), match.end(), build_name_key(match[0]), Spelling.UNKNOWN)
        for match in _TOKEN.finditer(text)
    ]
    consumed_end = 0
    for index, token in enumerate(tokens):
        if token.start < consumed_end or not token.key:
            continue
        following_tokens = tokens[index : index + _MAX_NAME_TOKEN_COUNT]
        candidate = (
            _match_share_class(directory, text, token)
            or _match_long_name(directory, text, following_tokens)
            or _match_token(directory, text, token)
        )
        if candidate is not None:
            consumed_end = candidate.end
            yield candidate


def _match_share_class(
    directory: CompanyDirectory, text: str, token: Candidate
) -> Candidate | None:
    match = _SHARE_CLASS_SYMBOL.match(text, token.start)
    if match is None or (symbol := normalize_symbol(match[0])) not in directory.companies_by_symbol:
        return None
    company = directory.companies_by_symbol[symbol]
    return Candidate(token.start, match.end(), build_name_key(symbol), Spelling.TICKER, company)


def _match_long_name(
    directory: CompanyDirectory, text: str, tokens: Sequence[Candidate]
) -> Candidate | None:
    start, key, longest = tokens[0].start, tokens[0].key, None
    for previous, token in pairwise(tokens):
        separator = _NAME_SEPARATOR.match(text, previous.end)
        if separator is None or separator.end() != token.start:
            break
        key += token.key
        company = directory.companies_by_name_key.get(key)
        if token.key and company and _is_split_plausible(text[start : token.end], company):
            longest = Candidate(start, token.end, key, Spelling.NAME, company)
        elif key in IDIOMS or (token.key and _extends_name(directory, key, longest or tokens[0])):
            longest = Candidate(start, token.end, key, Spelling.EXCLUDED)
    return longest


def _is_split_plausible(written_name: str, company: Company) -> bool:
    """Accept "pay pal" for PayPal, but not "for d" for Ford or "a very" for Avery."""
    words = written_name.lower().split()
    if len(words) == 1 or company.name.lower().startswith(written_name.lower()) or "&" in words:
        return True
    return words[0] != "a" and len("".join(words)) >= _MIN_SPLIT_NAME_LENGTH


def _extends_name(directory: CompanyDirectory, key: str, shorter: Candidate) -> bool:
    is_longer_name = key in directory.unpriced_keys and len(key) > _MIN_SPLIT_NAME_LENGTH
    return is_longer_name and shorter.key in directory.companies_by_name_key


def _match_token(directory: CompanyDirectory, text: str, token: Candidate) -> Candidate | None:
    if _WORD_FRAGMENT.match(text, token.start):
        return None
    by_name = directory.companies_by_name_key.get(token.key)
    by_symbol = directory.companies_by_symbol.get(token.key.upper())
    is_upper_case = text[token.start : token.end].isupper() and not text.isupper()
    if by_symbol and (by_name is None or is_upper_case or token.key.upper() == text):
        return replace(token, spelling=Spelling.TICKER, company=by_symbol)
    if by_name:
        # A security that was imported without a name has its symbol as its name.
        spelling = Spelling.TICKER if by_name.name == token.key.upper() else Spelling.NAME
        return replace(token, spelling=spelling, company=by_name)
    if token.key in directory.unpriced_keys:
        return replace(token, spelling=Spelling.EXCLUDED)
    return token
