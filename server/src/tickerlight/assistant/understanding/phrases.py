"""Tokenization, and longest-match look-up of phrases."""

import re
from collections.abc import Iterable, Iterator, Mapping, Sequence
from typing import NamedTuple

_TOKEN_PATTERN = re.compile(r"<\w+>|[a-z]+|\d+(?:[.,]\d+)*|[$%]")
_COUNT_WORDS = "one two three four five six seven eight nine ten eleven twelve"
WORDS_BY_COUNT = dict(enumerate(_COUNT_WORDS.split(), start=1))


class PhraseMatch(NamedTuple):
    """`key` is None for a single token that belongs to no phrase."""

    tokens: tuple[str, ...]
    key: str | None


def tokenize_text(text: str) -> list[str]:
    """Split `text` into lower-case tokens. Apostrophes are dropped, so "what's" equals "whats"."""
    return _TOKEN_PATTERN.findall(re.sub("['’]", "", text.lower()))


def spell_count(count: int) -> str:
    """Return a small `count` as a word, and a larger one in digits."""
    return WORDS_BY_COUNT.get(count, f"{count:,}")


class PhraseIndex:
    def __init__(self, phrases_by_key: Mapping[str, Iterable[str]]) -> None:
        """Index each phrase under its key. Of two keys with the same phrase, the later wins."""
        self._keys = {
            tuple(tokenize_text(phrase)): key
            for key, phrases in phrases_by_key.items()
            for phrase in phrases
        }
        self._max_length = max(map(len, self._keys))
        self.words = frozenset(token for phrase in self._keys for token in phrase)

    def segment_tokens(self, tokens: Sequence[str]) -> Iterator[PhraseMatch]:
        index = 0
        while index < len(tokens):
            phrase = tuple(tokens[index : index + self._max_length])
            while len(phrase) > 1 and phrase not in self._keys:
                phrase = phrase[:-1]
            yield PhraseMatch(phrase, self._keys.get(phrase))
            index += len(phrase)

    def find_keys(self, tokens: Sequence[str]) -> list[str]:
        """Return the keys of the phrases in `tokens`, in order and without repeats."""
        return list(dict.fromkeys(key for _, key in self.segment_tokens(tokens) if key))

    def mask_phrases(self, tokens: Sequence[str], mask: str | None = None) -> list[str]:
        """Replace each phrase in `tokens` with "<mask>", or with "<key>" if `mask` is None."""
        return [
            f"<{mask or key}>" if key else phrase[0] for phrase, key in self.segment_tokens(tokens)
        ]
