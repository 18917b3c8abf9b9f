from datetime import UTC, datetime

import pytest

from tickerlight.assistant.drafting import figures
from tickerlight.assistant.drafting.drafts import AnswerDraft
from tickerlight.assistant.drafting.verification import UnverifiedSentenceError
from tickerlight.assistant.rewording import verify_sentence
from tickerlight.threads.cards import CardHeadline, FiguresCard, HeadlinesCard

NOW = datetime(2027, 1, 12, 16, tzinfo=UTC)


def build_card(title, *card_figures):
    return FiguresCard(title=title, source="Test", as_of=NOW, figures=list(card_figures))


@pytest.fixture
def draft():
    price = build_card(
        "Price", figures.build_price("Price", 1234.5), figures.build_change("Change", -3.14)
    )
    size = build_card("Size", figures.build_compact("Market cap", 4.9e12, "$"))
    return AnswerDraft(NOW.date(), [price, size], labels={"3M", "Feb 3", "Best Buy"})


def is_verified(sentence, draft):
    try:
        verify_sentence(sentence, draft)
    except UnverifiedSentenceError:
        return False
    return True


@pytest.mark.parametrize(
    "sentence",
    [
        "It fell 3.1% [1] to $1,234.50 [1].",
        "It moved −3.1% [1] and is worth $4.9T [2].",
        "3M is below its 50-day average and the S&P 500, as on Feb 3.",
        "Best Buy was caught in the sell-off.",
    ],
)
def test_supported_sentence_is_accepted(draft, sentence):
    assert is_verified(sentence, draft)


@pytest.mark.parametrize(
    "sentence",
    [
        pytest.param("It fell 4.2% [1].", id="invented number"),
        pytest.param("It fell 3.1%.", id="no citation"),
        pytest.param("It fell 3.1% [2].", id="other card"),
        pytest.param("It fell 3.1% [3].", id="absent card"),
        pytest.param("It rose 3.1% [1].", id="opposite direction"),
        pytest.param("It is 3.1% [1] higher.", id="opposite direction after the number"),
        pytest.param("It moved +3.1% [1].", id="opposite sign"),
        pytest.param("It is worth $4.9B [2].", id="other magnitude"),
        pytest.param("It is worth 4.9bn [2].", id="other magnitude in lower case"),
        pytest.param("It rose tenfold.", id="multiple in words"),
        pytest.param("It costs $3.1 [1].", id="other unit"),
        pytest.param("It fell on Feb 30.", id="invented date"),
        pytest.param("It fell twenty percent.", id="number in words"),
        pytest.param("It lost ½ of its value [1].", id="fraction character"),
        pytest.param("See https://example.com for more.", id="link"),
    ],
)
def test_unsupported_sentence_is_rejected(draft, sentence):
    assert not is_verified(sentence, draft)


@pytest.mark.parametrize(
    "sentence",
    [
        "Buy it now.",
        "This is a strong sell.",
        "You should wait.",
        "I’d get out.",
        "It looks like a great opportunity.",
        "It will recover.",
        "The stock is likely to rise.",
    ],
)
def test_recommendation_or_forecast_is_rejected(draft, sentence):
    assert not is_verified(sentence, draft)


def test_built_in_sentence_cannot_hold_an_uncited_number(draft):
    with pytest.raises(UnverifiedSentenceError):
        draft.add_sentence("It fell 9.9%.")


def test_number_of_a_headline_supports_nothing(draft):
    headline = CardHeadline(
        headline="Up 900%", source="Test", published_at=NOW, url="", sentiment="positive"
    )
    draft.add_card(HeadlinesCard(title="News", source="Test", as_of=NOW, headlines=[headline]))

    assert not is_verified("It is up 900% [3].", draft)
