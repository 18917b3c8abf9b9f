from datetime import UTC, datetime

from tickerlight.assistant.answers.definition import write_term
from tickerlight.assistant.drafting.drafts import AnswerDraft
from tickerlight.assistant.understanding.glossary import load_glossary, load_term_index
from tickerlight.assistant.understanding.phrases import tokenize_text

NOW = datetime(2027, 1, 12, 16, tzinfo=UTC)


def test_glossary_has_at_least_60_terms():
    assert len(load_glossary()) >= 60


def test_each_synonym_leads_to_its_own_term():
    misdirected = [
        synonym
        for key, term in load_glossary().items()
        for synonym in term.synonyms
        if load_term_index().find_keys(tokenize_text(synonym)) != [key]
    ]

    assert misdirected == []


def count_sentences(term):
    draft = AnswerDraft(NOW.date())
    write_term(draft, term, NOW)
    return len(draft.sentences)


def test_every_definition_has_two_or_three_verified_sentences():
    assert {count_sentences(term) for term in load_glossary().values()} == {2, 3}
