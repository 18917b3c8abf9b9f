"""Corrects typos conservatively: an unknown word is reported, but a wrong correction is not."""

from collections import defaultdict
from collections.abc import Set

from rapidfuzz import process
from rapidfuzz.distance import OSA

from tickerlight.screener.language.tokens import strip_plural

_MIN_LENGTH = 3
# One edit to a shorter word usually spells another word or a name: "float", "Micron".
_MIN_LENGTH_FOR_ANY_EDIT = 7
_MIN_LENGTH_FOR_TWO_EDITS = 10
# A correction to an ignored word hides the original, such as "AMD" for "amid".
_MIN_LENGTH_FOR_IGNORED_WORD = 5
_VOWELS = frozenset("aeiou")


class SpellingCorrector:
    def __init__(self, words: Set[str], ignored_words: Set[str]) -> None:
        self._words = words
        self._ignored_words = ignored_words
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
        return next((item for item, _, _ in candidates if self._is_typo(word, item)), word)

    def _is_typo(self, word: str, spelling: str) -> bool:
        if len(word) >= _MIN_LENGTH_FOR_ANY_EDIT:
            return True
        is_ignored = strip_plural(spelling) in self._ignored_words
        if is_ignored and len(word) < _MIN_LENGTH_FOR_IGNORED_WORD:
            return False
        # Without its last letter, other than "e", a word is usually another word: "Meta".
        lacks_letter = len(word) < len(spelling) and spelling[-1] in (word[-1], "e")
        if len(word) == _MIN_LENGTH:
            return lacks_letter and set(spelling) - set(word) <= _VOWELS
        # Transposed and doubled letters leave the set of letters unchanged.
        return lacks_letter or set(word) == set(spelling)
