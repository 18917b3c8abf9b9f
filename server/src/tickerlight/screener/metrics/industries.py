"""Industries under everyday names, independent of a data source's taxonomy."""

import tomllib
from dataclasses import dataclass, field
from functools import lru_cache
from importlib.resources import files

from pydantic import TypeAdapter

from tickerlight.market.models import Sector


@dataclass(frozen=True)
class Industry:
    sector: Sector
    # Phrase pattern for the names that users type.
    synonyms: str
    # A source's industry name belongs here if it contains a keyword and no excluded keyword.
    keywords: list[str]
    excluded_keywords: list[str] = field(default_factory=list)


INDUSTRIES = TypeAdapter(dict[str, Industry]).validate_python(
    tomllib.loads(files(__package__).joinpath("industries.toml").read_text("utf-8"))
)


@lru_cache(maxsize=1024)
def classify_industry(source_name: str) -> tuple[str, ...]:
    """Return every industry that the data source's industry `source_name` belongs to."""
    text = source_name.lower()
    return tuple(
        name
        for name, industry in INDUSTRIES.items()
        if any(keyword in text for keyword in industry.keywords)
        and not any(keyword in text for keyword in industry.excluded_keywords)
    )
