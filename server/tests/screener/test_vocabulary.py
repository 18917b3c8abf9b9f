from pathlib import Path

import pytest

from tickerlight.screener.interpretation import describe_filter
from tickerlight.screener.labels import format_filter_label
from tickerlight.screener.language.lexicon import get_lexicon, load_entries
from tickerlight.screener.language.meanings import Group, Marker, Preset, Unsupported
from tickerlight.screener.language.patterns import expand_pattern
from tickerlight.screener.metrics.catalogue import METRIC_KEYS
from tickerlight.screener.metrics.industries import INDUSTRIES, classify_industry
from tickerlight.screener.schemas import ScreenFilterInput

DOCUMENTATION_PATH = Path(__file__).parents[3] / "docs" / "screener.md"
PRESETS = [meaning for meaning, _ in load_entries() if isinstance(meaning, Preset)]


@pytest.fixture(scope="module")
def documentation():
    return " ".join(DOCUMENTATION_PATH.read_text("utf-8").split())


@pytest.mark.parametrize(
    ("pattern", "expected_phrases"),
    [
        ("a|b c", ["a", "b c"]),
        ("a\nb\n", ["a", "b"]),
        ("(a|b) [c]", ["a c", "a", "b c", "b"]),
        ("a [b [c]|d]", ["a b c", "a b", "a d", "a"]),
    ],
)
def test_pattern_expands_to_its_phrases(pattern, expected_phrases):
    assert expand_pattern(pattern) == expected_phrases


def test_no_criterion_can_be_read_as_filler():
    ambiguous_phrases = [
        phrase
        for phrase, meanings in get_lexicon().meanings_by_phrase.items()
        if {Marker.FILLER, Marker.BOUNDARY} & set(meanings)
        and any(isinstance(meaning, Preset | Group | Unsupported) for meaning in meanings)
    ]

    assert ambiguous_phrases == []


def test_every_preset_filter_is_valid_api_input():
    filters = [item for preset in PRESETS for item in preset.filters]

    inputs = [
        ScreenFilterInput.model_validate(describe_filter(item).model_dump()) for item in filters
    ]

    assert [filter_input.build_filter() for filter_input in inputs] == filters


@pytest.mark.parametrize(
    ("source_name", "expected_industries"),
    [
        ("Regional Banks", ("Banks", "Regional banks")),
        ("Diversified Banks", ("Banks",)),
        ("Air Freight/Delivery Services", ("Airlines", "Transportation")),
        ("Air Freight & Logistics", ("Transportation",)),
        ("Telecommunications Equipment", ("Telecom",)),
        ("Asset Management & Custody Banks", ("Asset managers",)),
        ("Semiconductor Materials & Equipment", ("Semiconductors",)),
        ("Retail REITs", ("Retail REITs",)),
    ],
)
def test_source_industry_is_classified_by_keyword(source_name, expected_industries):
    assert classify_industry(source_name) == expected_industries


def test_documentation_lists_every_metric(documentation):
    assert [key for key in METRIC_KEYS if f"`{key}`" not in documentation] == []


def test_documentation_lists_every_industry(documentation):
    assert [name for name in INDUSTRIES if name not in documentation] == []


def test_documentation_gives_the_reading_of_every_preset(documentation):
    rows = [
        f"| {preset.name} | {'; '.join(map(format_filter_label, preset.filters))} |"
        for preset in PRESETS
    ]

    assert [row for row in rows if row not in documentation] == []
