"""The columns of each kind of file. Headers match in any letter case and punctuation."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from typing import Any

from tickerlight.ingestion import kinds
from tickerlight.ingestion.files import source_quirks
from tickerlight.ingestion.files.table_reader import CellType, Column

_SYMBOL_HEADERS = ["symbol", "ticker", "ticker symbol", "act symbol"]
_SYMBOL_COLUMN = Column(_SYMBOL_HEADERS, CellType.SYMBOL)
_REQUIRED_SYMBOL_COLUMN = Column(_SYMBOL_HEADERS, CellType.SYMBOL, is_required=True)


@dataclass(frozen=True)
class FileLayout:
    kind: kinds.RecordKind[Any]
    columns: Mapping[str, Column]
    adapt_item: Callable[[source_quirks.Item], None] = lambda _item: None


def _build_number_column(*headers: str, is_required: bool = False) -> Column:
    return Column(headers, CellType.NUMBER, is_required)


_LISTING_COLUMNS = {
    "symbol": _REQUIRED_SYMBOL_COLUMN,
    "name": Column(["name", "security name", "security", "company name", "company"]),
    "exchange": Column(["exchange", "listing exchange", "market category"]),
    "sector": Column(["sector", "gics sector"]),
    "industry": Column(["industry", "gics sub-industry"]),
    "is_etf": Column(["etf", "is etf"]),
    "is_test_issue": Column(["test issue"]),
    "previous_symbol": Column(["previous symbol", "old symbol"], CellType.SYMBOL),
    "delisted_on": Column(["delisted on", "delisting date"], CellType.DATE),
}
_CANDLE_COLUMNS = {
    "symbol": _SYMBOL_COLUMN,
    "symbol_or_name": Column(["name"], CellType.SYMBOL),
    "t": Column(
        ["datetime", "timestamp", "date", "time", "t"], CellType.DATE_OR_INSTANT, is_required=True
    ),
    "period": Column(["per"]),
    "o": _build_number_column("open", "open price", "o", is_required=True),
    "h": _build_number_column("high", "high price", "h", is_required=True),
    "l": _build_number_column("low", "low price", "l", is_required=True),
    "c": _build_number_column("close", "close/last", "close price", "price", "c", is_required=True),
    "v": Column(["volume", "vol", "v"], CellType.INTEGER, is_required=True),
}
_FUNDAMENTALS_COLUMNS = {
    "symbol": _REQUIRED_SYMBOL_COLUMN,
    "eps": _build_number_column("eps", "earnings/share", "trailing eps", "eps (ttm)"),
    "dividend_per_share": _build_number_column("dividend per share"),
    "revenue_per_share": _build_number_column("revenue per share", "sales per share"),
    "book_value_per_share": _build_number_column("book value per share"),
    "shares_outstanding": _build_number_column("shares outstanding"),
    "price": _build_number_column("price"),
    "pe": _build_number_column("p/e", "price/earnings", "p/e ratio"),
    "dividend_yield": Column(["dividend yield"], CellType.PERCENTAGE),
    "price_to_sales": _build_number_column("p/s", "price/sales", "price to sales"),
    "price_to_book": _build_number_column("p/b", "price/book", "price to book"),
    "market_cap": _build_number_column("market cap", "market capitalization"),
}
_FINANCIALS_COLUMNS = {
    "symbol": _SYMBOL_COLUMN,
    "period_end": Column(
        ["period end", "quarter end", "fiscal quarter end", "fiscal date ending"],
        CellType.DATE,
        is_required=True,
    ),
    "revenue": _build_number_column("revenue", "total revenue", "sales"),
    "gross_profit": _build_number_column("gross profit"),
    "net_income": _build_number_column("net income"),
}
_EARNINGS_COLUMNS = {
    "symbol": _SYMBOL_COLUMN,
    "reported_at": Column(
        ["reported at", "earnings dt", "earnings date", "report date", "reported date", "date"],
        CellType.DATE_OR_INSTANT,
        is_required=True,
    ),
    "eps_estimate": _build_number_column("eps estimate", "estimated eps", "estimate"),
    "eps_actual": _build_number_column("eps actual", "actual eps", "reported eps", "actual"),
}
_SPLIT_COLUMNS = {
    "symbol": _SYMBOL_COLUMN,
    "effective_date": Column(
        ["effective date", "ex-date", "date"], CellType.DATE, is_required=True
    ),
    "ratio": Column(
        ["ratio", "split ratio", "stock splits", "split factor"], CellType.RATIO, is_required=True
    ),
}
_NEWS_COLUMNS = {
    "symbol": Column([*_SYMBOL_HEADERS, "symbols", "tickers"], CellType.SYMBOL),
    "published_at": Column(
        ["published at", "published", "datetime", "date"], CellType.INSTANT, is_required=True
    ),
    "headline": Column(["headline", "title"], is_required=True),
    "source": Column(["source", "publisher", "domain"], is_required=True),
    "url": Column(["url", "link"], is_required=True),
}

# In import order: securities come before their data, and splits after what they rescale.
LAYOUTS_BY_DIRECTORY = {
    "symbols": FileLayout(kinds.LISTINGS, _LISTING_COLUMNS, source_quirks.adapt_listing),
    "candles": FileLayout(kinds.CANDLES, _CANDLE_COLUMNS, source_quirks.adapt_candle),
    "fundamentals": FileLayout(kinds.FUNDAMENTALS, _FUNDAMENTALS_COLUMNS),
    "financials": FileLayout(kinds.FINANCIALS, _FINANCIALS_COLUMNS),
    "earnings": FileLayout(kinds.EARNINGS, _EARNINGS_COLUMNS),
    "splits": FileLayout(kinds.SPLITS, _SPLIT_COLUMNS, source_quirks.adapt_split),
    "news": FileLayout(kinds.NEWS, _NEWS_COLUMNS, source_quirks.adapt_headline),
}
