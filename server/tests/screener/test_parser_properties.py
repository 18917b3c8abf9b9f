from hypothesis import given, settings
from hypothesis import strategies as st

from tickerlight.screener.interpretation import interpret_screen
from tickerlight.screener.language.lexicon import load_entries
from tickerlight.screener.language.parser import parse_screen_query
from tickerlight.screener.language.patterns import expand_pattern
from tickerlight.screener.schemas import MAX_QUERY_LENGTH, ScreenDefinition

CRITERIA = [
    "tech",
    "oversold",
    "near support",
    "P/E under 20",
    "yield over 3%",
    "under $50",
    "20% revenue growth",
    "up 10% this month",
    "above the 200-day",
    "market cap from 2 to 10 billion",
    "not volatile",
    "golden cross",
    "heavy volume",
    "earnings within 7 days",
    "debt to equity under 1",
    "short interest above 20%",
]

# Sampling a meaning first gives small and large phrase lists equal probability.
PHRASE_LISTS = [expand_pattern(pattern) for _, pattern in load_entries() if pattern]
phrases = st.sampled_from(PHRASE_LISTS).flatmap(st.sampled_from)
numbers = st.from_regex(r"[-+]?\$?[0-9]{1,4}(\.[0-9]{1,9}|e[0-9]{1,3})?[%xkmb]?", fullmatch=True)
vocabulary_queries = st.lists(phrases | numbers, max_size=12).map(" ".join)
queries = (st.text(st.characters(exclude_characters="\0", codec="utf-8")) | vocabulary_queries).map(
    lambda text: text[:MAX_QUERY_LENGTH]
)
criteria_lists = st.lists(st.sampled_from(CRITERIA), min_size=2, max_size=5, unique=True)


@settings(max_examples=300)
@given(queries)
def test_any_text_has_a_serializable_interpretation(query):
    interpretation = interpret_screen(ScreenDefinition(query=query))

    assert (
        type(interpretation).model_validate_json(interpretation.model_dump_json()) == interpretation
    )


@given(queries)
def test_unsupported_terms_quote_the_query(query):
    assert all(term in query for term in parse_screen_query(query).unsupported_terms)


@given(vocabulary_queries)
def test_letter_case_does_not_change_the_filters(query):
    assert parse_screen_query(query.upper()).filters == parse_screen_query(query).filters


@settings(max_examples=300)
@given(criteria_lists, st.sampled_from([", ", " and ", " with ", " "]))
def test_criteria_give_the_same_filters_in_any_order(criteria, separator):
    expected_filters = {item for text in criteria for item in parse_screen_query(text).filters}

    assert set(parse_screen_query(separator.join(criteria)).filters) == expected_filters


@given(vocabulary_queries, vocabulary_queries)
def test_unknown_word_is_always_reported(prefix, suffix):
    criteria = parse_screen_query(f"{prefix} xylophone {suffix}")

    assert any("xylophone" in term for term in criteria.unsupported_terms)
