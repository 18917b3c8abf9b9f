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
    # Completes "Apple has the higher ...".
    description: str
    # The glossary keys that ask for this measure.
    terms: tuple[str, ...] = ()
    is_lowest_first: bool = False


_PRICE = Measure("Price", lambda stock: stock.quote.price, figures.build_price, "share price")
_MARKET_CAP = Measure(
    "Market cap",
    lambda stock: stock.valuation.market_cap,
    partial(figures.build_compact, prefix="$"),
    "market cap (the value of the whole company)",
    ("marketCap",),
)
_PE = Measure(
    "P/E",
    lambda stock: stock.valuation.pe,
    figures.build_number,
    "price for each dollar of yearly profit (P/E)",
    ("pe", "valuation", "eps"),
    is_lowest_first=True,
)
_GROWTH = Measure(
    "Sales growth",
    lambda stock: stock.quarter.revenue_growth if stock.quarter else None,
    figures.build_change,
    "sales growth from a year earlier",
    ("revenueGrowth",),
)
_MARGIN = Measure(
    "Profit margin",
    lambda stock: stock.quarter.net_margin if stock.quarter else None,
    figures.build_percent,
    "profit margin (the share of sales kept as profit)",
    ("netMargin", "netIncome", "earnings"),
)
_YIELD = Measure(
    "Dividend yield",
    lambda stock: stock.valuation.dividend_yield,
    partial(figures.build_percent, decimals=2),
    "dividend yield (a year’s payouts as a share of the price)",
    ("dividend", "dividendYield"),
)
_TYPICAL_MOVE = Measure(
    "Typical daily move",
    lambda stock: stock.typical_change,
    figures.build_percent,
    "volatility, going by a typical day’s move",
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
        "sales in the latest quarter",
        ("revenue",),
    ),
    Measure(
        "Gross margin",
        lambda stock: stock.quarter.gross_margin if stock.quarter else None,
        figures.build_percent,
        "gross margin (the share of sales left after direct costs)",
        ("grossMargin",),
    ),
    Measure(
        "Price to sales",
        lambda stock: stock.valuation.price_to_sales,
        figures.build_number,
        "price for each dollar of yearly sales",
        ("priceToSales",),
        is_lowest_first=True,
    ),
    Measure(
        "Price to book",
        lambda stock: stock.valuation.price_to_book,
        figures.build_number,
        "price for each dollar of book value",
        ("priceToBook",),
        is_lowest_first=True,
    ),
    Measure(
        "RSI",
        lambda stock: stock.rsi,
        figures.build_number,
        "RSI, a momentum score on which lower is closer to oversold",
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
    return list(dict.fromkeys(by_term or by_pattern))[:MAX_ASPECT_COUNT]
