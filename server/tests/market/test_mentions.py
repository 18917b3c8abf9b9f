import pytest

from tickerlight.market.directory import Company, CompanyDirectory
from tickerlight.market.mentions import (
    find_headline_mentions,
    find_question_mentions,
    find_unknown_symbols,
)

NAMES_BY_SYMBOL = {
    "AAPL": "Apple",
    "NVDA": "Nvidia",
    "GOOG": "Alphabet",
    "GOOGL": "Alphabet",
    "TSLA": "Tesla",
    "BRK.B": "Berkshire Hathaway",
    "JPM": "JPMorgan Chase",
    "V": "Visa",
    "MA": "Mastercard",
    "COST": "Costco",
    "PLTR": "Palantir Technologies",
    "KO": "Coca-Cola",
    "PEP": "PepsiCo",
    "MCD": "McDonald's",
    "T": "AT&T",
    "NOW": "ServiceNow",
    "LOW": "Lowe's",
    "CAT": "Caterpillar",
    "ALL": "Allstate",
    "TGT": "Target Corporation",
    "BBY": "Best Buy",
    "DOW": "Dow Inc.",
    "IT": "Gartner",
    "A": "Agilent Technologies",
    "ON": "ON Semiconductor",
    "TECH": "Bio-Techne",
    "GOOD": "Gladstone Commercial",
    "RSI": "Rush Street Interactive",
    "AI": "C3.ai",
    "E": "Eni",
    "S": "SentinelOne",
    "SPGI": "S&P Global",
    "NWSA": "News Corp",
}

directory = CompanyDirectory(
    [
        Company(index, symbol, name, sector=None, is_etf=False, is_delisted=False, size=1)
        for index, (symbol, name) in enumerate(NAMES_BY_SYMBOL.items())
    ],
    unpriced_listings=[("APLE", "Apple Hospitality REIT")],
)


def list_symbols(mentions):
    return [mention.company.symbol for mention in mentions]


@pytest.mark.parametrize(
    ("question", "expected_symbols"),
    [
        ("how is aapl doing", ["AAPL"]),
        ("AAPL/NVDA", ["AAPL", "NVDA"]),
        ("brk-b price", ["BRK.B"]),
        ("Berkshire's P/E", ["BRK.B"]),
        ("mcdonalds or McDonald’s", ["MCD", "MCD"]),
        ("jp morgan and at&t", ["JPM", "T"]),
        ("my friend likes palantir a lot", ["PLTR"]),
        ("google", ["GOOGL"]),
        ("coke or pepsi, which grew faster", ["KO", "PEP"]),
        ("how's nvidea doing", ["NVDA"]),
        ("telsa news", ["TSLA"]),
    ],
)
def test_question_names_a_company_in_any_spelling(question, expected_symbols):
    assert list_symbols(find_question_mentions(directory, question)) == expected_symbols


@pytest.mark.parametrize(
    ("question", "expected_symbols"),
    [
        ("Compare V and MA", ["V", "MA"]),
        ("compare v and ma", ["V", "MA"]),
        ("Why did NOW drop?", ["NOW"]),
        ("$all earnings", ["ALL"]),
        ("what happened to COST yesterday", ["COST"]),
        ("how is target doing", ["TGT"]),
        ("What is the Target stock price?", ["TGT"]),
        ("is best buy cheap", ["BBY"]),
    ],
)
def test_ordinary_word_is_a_company_in_the_right_context(question, expected_symbols):
    assert list_symbols(find_question_mentions(directory, question)) == expected_symbols


@pytest.mark.parametrize("change_case", [str, str.lower, str.upper])
@pytest.mark.parametrize(
    "question",
    [
        "Is it a good time now?",
        "What do RSI and the 50-day MA say?",
        "all low cost tech stocks on an uptrend",
        "Why did it drop?",
        "What's the price target?",
        "What is the best buy right now?",
        "A good AI stock with a low P/E",
        "Is the Dow up?",
        "How is the S&P 500 doing?",
        "News?",
        "Is this a dead cat bounce?",
        "How do I apply for an account?",
    ],
)
def test_ordinary_words_are_not_companies(question, change_case):
    assert find_question_mentions(directory, change_case(question)) == []


def test_mention_has_the_span_of_the_name():
    [mention] = find_question_mentions(directory, "What is Berkshire Hathaway's P/E?")

    assert (mention.start, mention.end) == (8, 26)


def test_reserved_word_is_not_corrected_to_a_company():
    assert find_question_mentions(directory, "goggle", reserved_words={"goggle"}) == []


@pytest.mark.parametrize(
    ("headline", "expected_symbols"),
    [
        ("Nvidia Soars as Apple Slumps", ["NVDA", "AAPL"]),
        ("Analyst Raises Tesla Price Target", ["TSLA"]),
        ("Target's Margins Recover", ["TGT"]),
        ("Dow Falls as AI Stocks Slide", []),
        ("Dow Inc. Cuts Its Dividend", ["DOW"]),
        ("Is Nvidia the Best Buy Now?", ["NVDA"]),
        ("Option Activity: AAPL, NOW, V", ["AAPL", "NOW", "V"]),
        ("An apple a day", []),
        ("A Stock Market Rally Fades", []),
        ("Apple Hospitality REIT Buys a Hotel", []),
        ("Nvidea Opens an Office", []),
    ],
)
def test_headline_links_only_the_companies_that_it_names(headline, expected_symbols):
    assert list_symbols(find_headline_mentions(directory, headline)) == expected_symbols


def test_tag_resolves_an_ambiguous_name_in_a_headline():
    headline = "Shoppers Return to Target Stores"

    mentions = find_headline_mentions(directory, headline, tagged_symbols=["TGT"])

    assert list_symbols(mentions) == ["TGT"]


@pytest.mark.parametrize(
    ("question", "expected_symbols"),
    [
        ("Compare ZZZZ and AAPL", ["ZZZZ"]),
        ("price of $xyzq", ["XYZQ"]),
        ("why is aple down", ["APLE"]),
        ("What is the CEO doing about EPS?", []),
    ],
)
def test_unknown_symbols_are_reported(question, expected_symbols):
    assert find_unknown_symbols(directory, question) == expected_symbols
