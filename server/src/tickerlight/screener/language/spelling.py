"""Corrects typos, cautiously: an unknown word is reported, whereas a wrong guess is not."""

from collections import defaultdict
from collections.abc import Set

from rapidfuzz import process
from rapidfuzz.distance import OSA

from tickerlight.screener.language.tokens import strip_plural

_MIN_LENGTH = 3
# In a shorter word, an extra or a changed letter usually spells another word: "float", "moat".
_MIN_LENGTH_FOR_EXTRA_LETTER = 6
_MIN_LENGTH_FOR_CHANGED_LETTER = 7
_MIN_LENGTH_FOR_TWO_EDITS = 10
_VOWELS = frozenset("aeiou")


class SpellingCorrector:
    def __init__(self, words: Set[str]) -> None:
        self._words = words
        self._spellings_by_initial: dict[str, list[str]] = defaultdict(list)
        for word in sorted(words):
            plural = word[:-1] + "ies" if word.endswith("y") else word + "s"
            self._spellings_by_initial[word[0]] += [word, plural]

    def correct_word(self, word: str) -> str:
        """Return the known word that `word` misspells, or else `word`."""
        if len(word) < _MIN_LENGTH or not word.isalpha() or strip_plural(word) in self._words:
            return word
        candidates = process.extract(
            word,
            self._spellings_by_initial.get(word[0], []),
            scorer=OSA.distance,
            score_cutoff=2 if len(word) >= _MIN_LENGTH_FOR_TWO_EDITS else 1,
        )
        return next((spelling for spelling, _, _ in candidates if _is_typo(word, spelling)), word)


def _is_typo(word: str, spelling: str) -> bool:
    if len(word) == _MIN_LENGTH:
        return (
            len(spelling) > len(word)
            and spelling[-1] == word[-1]
            and set(spelling) - set(word) <= _VOWELS
        )
    # Transposed and doubled letters leave the set of letters unchanged.
    if len(word) < len(spelling) or set(word) == set(spelling):
        return True
    if len(word) > len(spelling):
        return len(word) >= _MIN_LENGTH_FOR_EXTRA_LETTER
    return len(word) >= _MIN_LENGTH_FOR_CHANGED_LETTER
