"""The measures on which stocks can be compared."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import partial

from tickerlight.assistant.drafting import figures
from tickerlight.assistant.drafting.stocks import Stock
from tickerlight.assistant.drafting.wording import MAX_ASPECT_COUNT
from tickerlight.assistant.understanding.interpretation import Interpretation
from tickerlight.core.formatting import Number
from tickerlight.threads.cards import Figure


@dataclass(frozen=True)
class Measure:
    label: str
    get_value: Callable[[Stock], Number | None]
    build_figure: Callable[[str, Number | None], Figure]
    # Completes "Apple ... 37.3". The placeholder is the suffix "er" or "est".
    leader_phrase: str
    # The glossary keys that ask for this measure.
    terms: tuple[str, ...] = ()
    is_lowest_first: bool = False


_PRICE = Measure(
    "Price", lambda stock: stock.quote.price, figures.build_price, "has the high{} share price, at"
)
_MARKET_CAP = Measure(
    "Market cap",
    lambda stock: stock.valuation.market_cap,
    partial(figures.build_compact, prefix="$"),
    "is the bigg{} company, with a market value of",
    ("marketCap",),
)
_PE = Measure(
    "P/E",
    lambda stock: stock.valuation.pe,
    figures.build_number,
    "is the cheap{} stock relative to profit, with a P/E of",
    ("pe", "valuation", "eps"),
    is_lowest_first=True,
)
_GROWTH = Measure(
    "Sales growth",
    lambda stock: stock.quarter.revenue_growth if stock.quarter else None,
    figures.build_change,
    "has the strong{} sales growth from a year ago, at",
    ("revenueGrowth",),
)
_MARGIN = Measure(
    "Profit margin",
    lambda stock: stock.quarter.net_margin if stock.quarter else None,
    figures.build_percent,
    "keeps the larg{} share of its sales as profit, at",
    ("netMargin", "netIncome"),
)
_YIELD = Measure(
    "Dividend yield",
    lambda stock: stock.valuation.dividend_yield,
    partial(figures.build_percent, decimals=2),
    "has the high{} dividend yield (a year’s payouts as a share of the price), at",
    ("dividend", "dividendYield"),
)
_TYPICAL_MOVE = Measure(
    "Typical daily move",
    lambda stock: stock.typical_change,
    figures.build_percent,
    "has the bigg{} swings, with a typical daily move of",
    ("volatility", "beta"),
)
DEFAULT_MEASURES = [_PE, _GROWTH]
TABLE_MEASURES = [_PRICE, _MARKET_CAP, _PE, _GROWTH, _MARGIN, _YIELD]
_MEASURES = [
    *TABLE_MEASURES,
    _TYPICAL_MOVE,
    Measure(
        "Quarterly sales",
        lambda stock: stock.quarter.revenue if stock.quarter else None,
        partial(figures.build_compact, prefix="$"),
        "had the high{} sales in the latest quarter, at",
        ("revenue",),
    ),
    Measure(
        "Gross margin",
        lambda stock: stock.quarter.gross_margin if stock.quarter else None,
        figures.build_percent,
        "has the high{} gross margin (the share of sales left after direct costs), at",
        ("grossMargin",),
    ),
    Measure(
        "Price to sales",
        lambda stock: stock.valuation.price_to_sales,
        figures.build_number,
        "is the cheap{} stock relative to sales, with a price-to-sales ratio of",
        ("priceToSales",),
        is_lowest_first=True,
    ),
    Measure(
        "Price to book",
        lambda stock: stock.valuation.price_to_book,
        figures.build_number,
        "is the cheap{} stock relative to book value, with a price-to-book ratio of",
        ("priceToBook",),
        is_lowest_first=True,
    ),
    Measure(
        "RSI",
        lambda stock: stock.rsi,
        figures.build_number,
        "has the high{} RSI (a momentum score, where low means oversold), at",
        ("rsi", "oversold", "overbought", "momentum", "macd", "technicalAnalysis"),
    ),
]
_MEASURES_BY_PATTERN = {
    "worth|size|biggest|largest": _MARKET_CAP,
    "risk|risky|riskier|safer": _TYPICAL_MOVE,
    "pays?": _YIELD,
    "prices? (of|for)|quotes?|prices": _PRICE,
}


def select_measures(question: Interpretation) -> list[Measure]:
    """Return the measures that `question` asks about."""
    by_term = [measure for key in question.terms for measure in _MEASURES if key in measure.terms]
    by_pattern = [
        measure
        for pattern, measure in _MEASURES_BY_PATTERN.items()
        if question.matches_pattern(pattern)
    ]
    fallback = [_MARGIN] if question.has_term("earnings") else []
    return list(dict.fromkeys(by_term or by_pattern or fallback))[:MAX_ASPECT_COUNT]
