import pytest

from tests.support.assistant import build_directory
from tickerlight.assistant.understanding.interpreter import interpret_question

DIRECTORY = build_directory(
    {
        "AAPL": "Apple",
        "NVDA": "Nvidia",
        "MSFT": "Microsoft",
        "GOOGL": "Alphabet",
        "BRK.B": "Berkshire Hathaway",
        "V": "Visa",
        "MA": "Mastercard",
        "NOW": "ServiceNow",
        "ALL": "Allstate",
        "LOW": "Lowe's",
        "COST": "Costco",
        "ON": "ON Semiconductor",
        "IT": "Gartner",
        "A": "Agilent Technologies",
        "TGT": "Target",
    }
)


def interpret_conversation(*texts, thread_symbol=None):
    question = None
    for text in texts:
        question = interpret_question(DIRECTORY, text, thread_symbol, question)
    return question


@pytest.mark.parametrize(
    ("text", "thread_symbol", "expected_symbols"),
    [
        ("Is it a good time now?", "AAPL", ["AAPL"]),
        ("IS IT A GOOD TIME NOW?", "AAPL", ["AAPL"]),
        ("What do RSI and the 50-day MA say?", "AAPL", ["AAPL"]),
        ("all low cost tech stocks on an uptrend", None, []),
        ("Compare V and MA", None, ["V", "MA"]),
        ("should I swap it for Costco", "TGT", ["TGT", "COST"]),
        ("compare it with Visa and Mastercard", "AAPL", ["AAPL", "V", "MA"]),
        ("Why did NOW drop?", None, ["NOW"]),
        ("$all earnings", None, ["ALL"]),
        ("how's nvidea doing", None, ["NVDA"]),
        ("google", None, ["GOOGL"]),
        ("Berkshire's P/E", None, ["BRK.B"]),
        ("is target cheaper than costco", None, ["TGT", "COST"]),
        ("microsoft price", "AAPL", ["MSFT"]),
        ("compare with nvidia", "AAPL", ["AAPL", "NVDA"]),
        ("how does nvidia compare", "AAPL", ["AAPL", "NVDA"]),
        ("compare nvidia with its peers", "AAPL", ["NVDA"]),
        ("how is the market doing", "AAPL", []),
        ("where did it close on Tuesday", "AAPL", ["AAPL"]),
        ("how did it do in October", "AAPL", ["AAPL"]),
        ("macd?", "AAPL", ["AAPL"]),
        ("how much is V today", None, ["V"]),
        ("why is nvidia down and is it oversold", "AAPL", ["NVDA"]),
    ],
)
def test_symbols_come_from_the_text_or_the_thread(text, thread_symbol, expected_symbols):
    assert interpret_conversation(text, thread_symbol=thread_symbol).symbols == expected_symbols


@pytest.mark.parametrize(
    ("previous_text", "text", "expected"),
    [
        ("apple ytd", "and Microsoft?", ("performance", ["MSFT"], "ytd")),
        ("apple ytd", "why?", ("explainMove", ["AAPL"], "ytd")),
        ("apple ytd", "what about last month?", ("performance", ["AAPL"], "last month")),
        ("apple ytd", "is it oversold?", ("technicals", ["AAPL"], None)),
        ("apple ytd", "MSFT", ("quote", ["MSFT"], None)),
        ("did they beat earnings?", "MSFT", ("earnings", ["MSFT"], None)),
        ("apple vs nvidia", "and visa?", ("compare", ["AAPL", "NVDA", "V"], None)),
        ("apple vs nvidia", "which is cheaper?", ("compare", ["AAPL", "NVDA"], None)),
        ("what is RSI?", "and for apple?", ("technicals", ["AAPL"], None)),
        ("apple p/e", "is that high?", ("fundamentals", ["AAPL"], None)),
        ("apple rsi", "tell me more", ("technicals", ["AAPL"], None)),
        ("what is RSI?", "and MACD?", ("definition", [], None)),
    ],
)
def test_follow_up_continues_the_previous_question(previous_text, text, expected):
    question = interpret_conversation(previous_text, text)

    assert (question.intent, question.symbols, question.period_text) == expected


@pytest.mark.parametrize("name", ["ZZZZ", "Zorblax", "zorblax", "Stripe"])
def test_unknown_company_is_not_replaced_by_the_threads_stock(name):
    question = interpret_conversation(f"why is {name} falling", thread_symbol="AAPL")

    assert (question.symbols, question.unknown_names) == ([], [name])


@pytest.mark.parametrize(
    ("text", "expected_terms"),
    [
        ("Berkshire's P/E", ["pe"]),
        ("apple divident yield", ["dividendYield"]),
        ("RSI and MA200 for visa", ["rsi", "movingAverage"]),
    ],
)
def test_glossary_terms_are_recognized(text, expected_terms):
    assert interpret_conversation(text).terms == expected_terms
