import pytest

from tickerlight.market.names import shorten_company_name


@pytest.mark.parametrize(
    ("listed_name", "expected_name"),
    [
        ("Apple Inc. - Common Stock", "Apple"),
        ("Alcoa Corporation Common Stock ", "Alcoa"),
        ("Alphabet Inc. (Class A)", "Alphabet"),
        ("Coca-Cola Company (The)", "Coca-Cola"),
        ("JPMorgan Chase & Co.", "JPMorgan Chase"),
        ("Arm Holdings plc American Depositary Shares", "Arm"),
        ("Lilly (Eli)", "Eli Lilly"),
        ("SPDR S&P 500 ETF Trust", "SPDR S&P 500 ETF Trust"),
    ],
)
def test_name_loses_its_legal_form_and_share_description(listed_name, expected_name):
    assert shorten_company_name(listed_name) == expected_name


def test_ordinary_word_keeps_its_legal_form():
    assert shorten_company_name("News Corp (Class A)") == "News Corp"
