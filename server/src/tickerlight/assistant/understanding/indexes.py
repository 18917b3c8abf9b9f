"""The market indexes, each represented by the fund that tracks it."""

from tickerlight.assistant.understanding.interpretation import Interpretation
from tickerlight.market.attribution import MARKET_SYMBOL

INDEX_NAMES = {MARKET_SYMBOL: "S&P 500", "QQQ": "Nasdaq 100", "DIA": "Dow", "IWM": "Russell 2000"}
_INDEX_PATTERNS = {
    "QQQ": "nasdaq",
    "DIA": "dow|djia",
    "IWM": "russell",
    MARKET_SYMBOL: r"s ?& ?p(500)?|sp ?500|spx|index|market(?! (cap|value))",
}


def find_index_symbols(question: Interpretation) -> list[str]:
    return [key for key, pattern in _INDEX_PATTERNS.items() if question.matches_pattern(pattern)]
