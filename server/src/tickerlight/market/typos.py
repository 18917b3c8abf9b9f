from collections.abc import Sequence

from rapidfuzz import process
from rapidfuzz.distance import OSA

_MIN_TYPED_LENGTH = 4
_MIN_CORRECTED_LENGTH = 5
_MIN_LENGTH_FOR_TWO_EDITS = 8


def find_corrections(typed_key: str, keys: Sequence[str]) -> list[str]:
    """Return the `keys` of which `typed_key` is a plausible misspelling, closest first."""
    if len(typed_key) < _MIN_TYPED_LENGTH:
        return []
    max_edit_count = 2 if len(typed_key) >= _MIN_LENGTH_FOR_TWO_EDITS else 1
    matches = process.extract(
        typed_key, keys, scorer=OSA.distance, score_cutoff=max_edit_count, limit=None
    )
    return [key for key, _distance, _index in matches if _is_plausible(typed_key, key)]


def _is_plausible(typed_key: str, key: str) -> bool:
    # One other letter in a short key makes another word, so only swapped letters are accepted.
    is_transposition = sorted(typed_key) == sorted(key)
    return typed_key[0] == key[0] and (len(key) >= _MIN_CORRECTED_LENGTH or is_transposition)
