"""As-you-type search over symbols and names."""

from bisect import bisect_left
from collections.abc import Iterator, Sequence
from enum import IntEnum
from operator import attrgetter
from typing import NamedTuple

from tickerlight.market.names import build_name_key, remove_legal_suffixes, split_name_words
from tickerlight.market.typos import find_corrections
from tickerlight.market.vocabulary import ALIASES_BY_SYMBOL, INDEX_NAMES_BY_SYMBOL

# Sorts after every character of a key.
_AFTER_LAST_CHARACTER = "~"


class _Relevance(IntEnum):
    START = 0
    LATER_WORD = 1


class _Entry(NamedTuple):
    key: str
    relevance: _Relevance
    size_rank: int
    symbol: str


class SearchIndex:
    def __init__(self, listings: Sequence[tuple[str, str]]) -> None:
        """Index `listings`: (symbol, name) pairs, largest company first."""
        self._entries = sorted(
            _Entry(key, relevance, size_rank, symbol)
            for size_rank, (symbol, name) in enumerate(listings)
            for key, relevance in set(_list_keys(symbol, name))
        )
        self._keys = [entry.key for entry in self._entries]

    def find_symbols(self, query: str) -> list[str]:
        """Return the symbols that match `query` or, failing that, its corrections, best first."""
        query_key = build_name_key(
            remove_legal_suffixes(query.strip().lower().removeprefix("the "))
        )
        if not query_key:
            return []
        entries = self._find_by_prefix(query_key) or [
            entry
            for key in dict.fromkeys(find_corrections(query_key, self._keys))
            for entry in self._find_by_prefix(key)
        ]
        return list(dict.fromkeys(entry.symbol for entry in entries))

    def _find_by_prefix(self, prefix: str) -> list[_Entry]:
        start = bisect_left(self._keys, prefix)
        end = bisect_left(self._keys, prefix + _AFTER_LAST_CHARACTER)
        return sorted(self._entries[start:end], key=attrgetter("relevance", "size_rank"))


def _list_keys(symbol: str, name: str) -> Iterator[tuple[str, _Relevance]]:
    aliases = ALIASES_BY_SYMBOL.get(symbol, []) + INDEX_NAMES_BY_SYMBOL.get(symbol, [])
    for text in [symbol, *aliases]:
        yield build_name_key(text), _Relevance.START
    words = split_name_words(name)
    for index, word in enumerate(words):
        relevance = _Relevance.START if index == 0 else _Relevance.LATER_WORD
        yield "".join(words[index:]), relevance
        # Typos are corrected against whole keys, so single words and leading words are keys too.
        yield word, relevance
        yield "".join(words[: index + 1]), _Relevance.START
