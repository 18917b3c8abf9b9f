"""The investing terms of glossary.toml, which documents the fields."""

import tomllib
from dataclasses import dataclass, field
from functools import cache
from pathlib import Path

from tickerlight.assistant.understanding.phrases import PhraseIndex

_GLOSSARY_PATH = Path(__file__).with_name("glossary.toml")


@dataclass(frozen=True)
class Term:
    title: str
    topic: str
    synonyms: list[str]
    definition: str
    reference: dict[str, int] = field(default_factory=dict)
    missing_data: str | None = None

    @property
    def phrases(self) -> list[str]:
        return [*self.synonyms, *(f"{synonym}s" for synonym in self.synonyms)]


@cache
def load_glossary() -> dict[str, Term]:
    with _GLOSSARY_PATH.open("rb") as file:
        return {key: Term(**entry) for key, entry in tomllib.load(file).items()}


@cache
def load_term_index() -> PhraseIndex:
    return PhraseIndex({key: term.phrases for key, term in load_glossary().items()})
