from datetime import date, datetime
from enum import StrEnum
from typing import Annotated

from pydantic import Field, field_validator

from tickerlight.core.schemas import JsonDecimal, Schema
from tickerlight.market.calendar import MarketState
from tickerlight.market.earnings import ReportTiming
from tickerlight.market.models import Sector
from tickerlight.market.ranges import CandleInterval, ChartRange

MAX_SYMBOLS_PER_REQUEST = 200

SymbolText = Annotated[str, Field(min_length=1, max_length=20)]


class SymbolParameters(Schema):
    symbol: SymbolText


class MarketStatus(Schema):
    state: MarketState
    next_open_at: datetime
    next_close_at: datetime
    seconds_until_change: int = Field(description="Until `state` changes, by the server's clock.")
    latest_trading_date: date | None = Field(description="The latest date with a stored price.")
    data_label: str | None = Field(description="A notice to show beside prices.")


class SymbolSearchQuery(Schema):
    query: str = Field(default="", max_length=100)


class SymbolMatch(Schema):
    symbol: str
    name: str
    exchange: str | None
    price: JsonDecimal
    change_pct: JsonDecimal | None


class SymbolMatchList(Schema):
    items: list[SymbolMatch]


class QuotesQuery(Schema):
    symbols: str = Field(max_length=2000, description="Comma-separated symbols.")

    @field_validator("symbols")
    @classmethod
    def limit_symbol_count(cls, symbols: str) -> str:
        if symbols.count(",") >= MAX_SYMBOLS_PER_REQUEST:
            raise ValueError(f"at most {MAX_SYMBOLS_PER_REQUEST} symbols are allowed")
        return symbols


class TradingStatus(StrEnum):
    ACTIVE = "active"
    HALTED = "halted"
    DELISTED = "delisted"


class ExtendedHoursQuote(Schema):
    """A price from outside regular hours. Its change is against the regular-hours price."""

    price: JsonDecimal
    change: JsonDecimal | None
    change_pct: JsonDecimal | None
    as_of: datetime
    session: MarketState


class QuoteResponse(Schema):
    symbol: str
    name: str
    exchange: str | None
    price: JsonDecimal
    change: JsonDecimal | None
    change_pct: JsonDecimal | None
    previous_close: JsonDecimal | None
    volume: int
    as_of: datetime
    trading_date: date
    market_state: MarketState
    is_close: bool
    stale: bool
    trading_status: TradingStatus
    extended_hours: ExtendedHoursQuote | None


class QuoteList(Schema):
    items: list[QuoteResponse]
    market: MarketStatus


class CandlesQuery(SymbolParameters):
    range: ChartRange = ChartRange.ONE_YEAR
    interval: CandleInterval | None = None


class Candle(Schema):
    t: datetime | date = Field(description="A date for 1d and 1wk; otherwise the start instant.")
    o: float
    h: float
    l: float  # noqa: E741
    c: float
    v: int


class CandleSeries(Schema):
    interval: CandleInterval
    warmup_count: int = Field(description="How many leading items precede the visible range.")
    items: list[Candle]


class FundamentalsResponse(Schema):
    symbol: str
    sector: Sector | None
    industry: str | None
    is_etf: bool
    pe: JsonDecimal | None
    sector_median_pe: JsonDecimal | None
    trailing_eps: JsonDecimal | None
    market_cap: JsonDecimal | None
    dividend_yield: JsonDecimal | None
    revenue_growth: JsonDecimal | None = Field(serialization_alias="revenueGrowthYoY")
    quarter_end: date | None
    last_eps: JsonDecimal | None
    eps_estimate: JsonDecimal | None
    last_earnings_date: date | None
    missing_result_date: date | None = Field(description="A later past report without a result.")
    next_earnings_date: date | None
    next_earnings_timing: ReportTiming | None
    low_52_week: JsonDecimal | None
    high_52_week: JsonDecimal | None
