"""The words that the assistant knows, and the correction of typos in them."""

import re
from functools import cache

from rapidfuzz import process
from rapidfuzz.distance import OSA

from tickerlight.assistant.understanding.classifier import load_classifier
from tickerlight.assistant.understanding.features import load_word_classes

# One edit turns a shorter word into another valid word too often.
_MIN_CORRECTION_LENGTH = 6
# A capitalized word after a lower-case one is a name: "Stripe" is not a typo of "strike".
_CORRECTABLE_WORD = re.compile(r"\b(?!(?<=[a-z] )[A-Z][a-z])[A-Za-z]{5,}\b")


@cache
def load_vocabulary() -> frozenset[str]:
    training_words = filter(str.isalpha, load_classifier().feature_indices)
    return load_word_classes().words.union(training_words)


def correct_spelling(text: str) -> str:
    """Replace each unknown word that is one edit away from an investing word."""
    return _CORRECTABLE_WORD.sub(lambda match: _correct_word(match.group()), text)


def _correct_word(word: str) -> str:
    if not load_vocabulary().isdisjoint({word.lower(), f"{word.lower()}s"}):
        return word
    candidates = _list_corrections(word[0].lower())
    match = process.extractOne(word.lower(), candidates, scorer=OSA.distance, score_cutoff=1)
    return match[0] if match else word


@cache
def _list_corrections(first_letter: str) -> list[str]:
    return sorted(
        word
        for word in load_word_classes().words
        if word.startswith(first_letter) and len(word) >= _MIN_CORRECTION_LENGTH
    )
