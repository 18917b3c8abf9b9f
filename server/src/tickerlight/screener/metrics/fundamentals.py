"""Valuation, growth, margins, earnings events and news sentiment."""

import math

from tickerlight.core.formatting import Number
from tickerlight.market.earnings import compute_eps_surprise_percent
from tickerlight.news.aggregation import NEUTRAL_SCORE_LIMIT
from tickerlight.screener.metrics.definitions import (
    QUARTER_TO_YEAR,
    UP_TO_A_MONTH,
    UP_TO_A_YEAR,
    MetricKind,
    MetricUnit,
    NumericMetric,
)
from tickerlight.screener.metrics.stock_data import StockData


def _compute_eps_surprise(stock: StockData) -> Number | None:
    # An older result does not stand in for a latest report whose result is missing.
    if stock.earnings.last_result is None or stock.earnings.missing_result is not None:
        return None
    return compute_eps_surprise_percent(stock.earnings.last_result)


def _count_days_to_earnings(stock: StockData) -> int | None:
    next_report = stock.earnings.next_report
    return (next_report.report_date - stock.current_date).days if next_report else None


FUNDAMENTAL_METRICS = (
    NumericMetric(
        key="marketCap",
        name="market cap",
        unit=MetricUnit.DOLLARS,
        calculate=lambda stock: stock.valuation.market_cap,
        template="market cap {value}",
        synonyms=("[market|mkt] (cap|capitalization)", "mcap|mc|market value|worth|valued|size"),
        scale=4,
        low=2e9,
        high=10e9,
        bounds=(1e6, math.inf),
    ),
    NumericMetric(
        key="pe",
        name="P/E",
        unit=MetricUnit.RATIO,
        calculate=lambda stock: stock.valuation.pe,
        template="P/E {value}",
        synonyms=(
            "(pe|pes|p e|p es|p to e|price [to] earnings) [multiple]|per ratio",
            "earnings multiple|multiple|valuation",
        ),
        scale=6,
        low=15,
        high=35,
        prefers_low=True,
        bounds=(0, 99_999),
    ),
    NumericMetric(
        key="priceToSales",
        name="price/sales",
        unit=MetricUnit.RATIO,
        calculate=lambda stock: stock.valuation.price_to_sales,
        template="price/sales {value}",
        synonyms=("ps|p s|psr|price [to] (sales|revenue)|(sales|revenue) multiple",),
        scale=1,
        low=2,
        high=10,
        prefers_low=True,
        bounds=(0, 99_999),
    ),
    NumericMetric(
        key="priceToBook",
        name="price/book",
        unit=MetricUnit.RATIO,
        calculate=lambda stock: stock.valuation.price_to_book,
        template="price/book {value}",
        synonyms=("pb|pbr|p b|p bv|[price [to]] book [value]",),
        scale=1,
        low=1.5,
        high=8,
        prefers_low=True,
        bounds=(0, 99_999),
    ),
    NumericMetric(
        key="dividendYield",
        name="dividend yield",
        unit=MetricUnit.PERCENT,
        calculate=lambda stock: stock.valuation.dividend_yield,
        template="dividend yield {value}",
        zero_text="no dividend",
        synonyms=(
            "(dividend|div|divi|divvy|divy) [yield|yielding|yld|payer|paying|payment|income|rate]",
            "yield|yielding|yielder|yld|dy|payer|dividend of|distribution [yield]",
        ),
        scale=3,
        low=1,
        high=3,
        own_periods=UP_TO_A_YEAR,
        bounds=(0, 100),
    ),
    NumericMetric(
        key="revenueGrowth",
        name="revenue growth",
        unit=MetricUnit.PERCENT,
        kind=MetricKind.CHANGE,
        calculate=lambda stock: stock.quarter.revenue_growth if stock.quarter else None,
        template="revenue {direction} {value}",
        zero_text="revenue flat",
        synonyms=("[revenue|rev|sales|top line] growth [rate]",),
        scale=20,
        low=5,
        high=15,
        own_periods=QUARTER_TO_YEAR,
    ),
    NumericMetric(
        key="earningsGrowth",
        name="earnings growth",
        unit=MetricUnit.PERCENT,
        kind=MetricKind.CHANGE,
        calculate=lambda stock: stock.quarter.earnings_growth if stock.quarter else None,
        template="earnings {direction} {value}",
        zero_text="earnings flat",
        synonyms=(
            "(earnings|eps|earnings per share|profit|[net] income|bottom line) growth [rate]",
        ),
        scale=40,
        low=5,
        high=15,
        own_periods=QUARTER_TO_YEAR,
    ),
    NumericMetric(
        key="grossMargin",
        name="gross margin",
        unit=MetricUnit.PERCENT,
        calculate=lambda stock: stock.quarter.gross_margin if stock.quarter else None,
        template="gross margin {value}",
        synonyms=("gross [[profit] margin]", "gm|gpm"),
        scale=20,
        own_periods=QUARTER_TO_YEAR,
        low=25,
        high=50,
        bounds=(-math.inf, 100),
    ),
    NumericMetric(
        key="netMargin",
        name="net margin",
        unit=MetricUnit.PERCENT,
        calculate=lambda stock: stock.quarter.net_margin if stock.quarter else None,
        template="net margin {value}",
        synonyms=(
            "[net] [profit|income] margin",
            "profitability|net|npm|(as|into) profit|profit per dollar of (sales|revenue)",
        ),
        scale=20,
        own_periods=QUARTER_TO_YEAR,
        low=5,
        high=20,
    ),
    NumericMetric(
        key="epsSurprise",
        name="EPS surprise",
        unit=MetricUnit.PERCENT,
        kind=MetricKind.CHANGE,
        calculate=_compute_eps_surprise,
        template="EPS {value} {side} estimate",
        zero_text="EPS in line with estimate",
        synonyms=("[eps|earnings] (surprise|surprised)",),
        scale=15,
        low=-10,
        high=10,
        own_periods=UP_TO_A_YEAR,
    ),
    NumericMetric(
        key="daysToEarnings",
        name="days to earnings",
        unit=MetricUnit.DAYS,
        kind=MetricKind.COUNTDOWN,
        calculate=_count_days_to_earnings,
        template="earnings in {value}",
        zero_text="earnings today",
        synonyms=(
            "(report|reporting|announce|announcing|release|releasing) [earnings|result]",
            "(will [be]|gonna|(going|expected) to) (report|reporting|announce) [earnings|result]",
            "[next] earnings (report|date|call|announcement|release)|next earnings|er",
            "(pre|before|[going|heading] into) earnings|earnings (play|calendar)",
            "days (to|until|till|before) earnings",
        ),
        scale=10,
        low=14,
        high=30,
        prefers_low=True,
        bounds=(0, 999),
    ),
    NumericMetric(
        key="newsSentiment",
        name="news sentiment",
        unit=MetricUnit.NUMBER,
        calculate=lambda stock: stock.sentiment.score if stock.sentiment else None,
        template="news sentiment {value}",
        synonyms=(
            "(news|headline|press|media) [sentiment|coverage|flow|tone]",
            "sentiment|buzz|coverage|publicity",
        ),
        scale=0.3,
        own_periods=UP_TO_A_MONTH,
        low=-NEUTRAL_SCORE_LIMIT,
        high=NEUTRAL_SCORE_LIMIT,
        bounds=(-1, 1),
    ),
)
