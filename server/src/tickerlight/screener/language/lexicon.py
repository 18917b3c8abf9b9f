"""Every known phrase, from the vocabulary files, the catalogue and the industries."""

import tomllib
from collections import defaultdict
from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from functools import cache
from importlib.resources import files
from typing import get_args

from pydantic import TypeAdapter
from pydantic.alias_generators import to_snake

from tickerlight.screener.language.meanings import Group, Marker, Meaning, Measure
from tickerlight.screener.language.patterns import expand_pattern
from tickerlight.screener.language.spelling import SpellingCorrector
from tickerlight.screener.language.tokens import strip_plural
from tickerlight.screener.metrics.catalogue import NUMERIC_METRICS
from tickerlight.screener.metrics.industries import INDUSTRIES

Phrase = tuple[str, ...]

_MIN_COMPOUND_LENGTH = 6
_IGNORED_MARKERS = frozenset({Marker.FILLER, Marker.BOUNDARY})
_CLASSES_BY_TABLE = {to_snake(item.__name__): item for item in get_args(Meaning)}


@dataclass(frozen=True)
class Lexicon:
    # A phrase that is listed more than once has several meanings; its clause selects one.
    meanings_by_phrase: Mapping[Phrase, tuple[Meaning, ...]]
    max_phrase_length: int
    spelling_corrector: SpellingCorrector


@cache
def get_lexicon() -> Lexicon:
    listed_meanings: dict[Phrase, list[Meaning]] = defaultdict(list)
    for meaning, pattern in load_entries():
        for text in expand_pattern(pattern):
            listed_meanings[tuple(map(strip_plural, text.split()))].append(meaning)
    phrases = {phrase: tuple(dict.fromkeys(items)) for phrase, items in listed_meanings.items()}
    # Two words can be typed as one: "marketcap".
    compounds: dict[Phrase, tuple[Meaning, ...]] = {
        (compound,): items
        for phrase, items in phrases.items()
        if len(phrase) == 2 and len(compound := "".join(phrase)) >= _MIN_COMPOUND_LENGTH
    }
    ignored_words = {
        phrase[0]
        for phrase, items in phrases.items()
        if len(phrase) == 1 and _IGNORED_MARKERS.issuperset(items)
    }
    words = {word for phrase in phrases for word in phrase}
    return Lexicon(
        meanings_by_phrase=compounds | phrases,
        max_phrase_length=max(map(len, phrases)),
        spelling_corrector=SpellingCorrector(words, ignored_words),
    )


def load_entries() -> Iterator[tuple[Meaning, str]]:
    """Yield each meaning with its phrase pattern."""
    for name, industry in INDUSTRIES.items():
        yield Group((name,), "industry"), industry.synonyms
    for metric in NUMERIC_METRICS.values():
        yield Measure((metric.key,)), "|".join(metric.synonyms)
    for path in sorted(files(__package__).joinpath("vocabulary").iterdir(), key=str):
        tables = tomllib.loads(path.read_text("utf-8"))
        for name, pattern in tables.pop("markers", {}).items():
            yield Marker(name), pattern
        for table_name, entries in tables.items():
            adapter: TypeAdapter[Meaning] = TypeAdapter(_CLASSES_BY_TABLE[table_name])
            for entry in entries:
                yield adapter.validate_python(entry), entry["phrases"]
