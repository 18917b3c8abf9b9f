"""The records that files, the ingest API and any other feed pass to the ingestion functions."""

from datetime import datetime
from decimal import Decimal
from typing import Literal, Self

from pydantic import Field, model_validator

from tickerlight.core.schemas import Schema
from tickerlight.ingestion.field_types import (
    Amount,
    CandlePrice,
    Date,
    DateOrInstant,
    Instant,
    Label,
    NonNegativeAmount,
    Percentage,
    Price,
    SectorName,
    ShareCount,
    Symbol,
    Volume,
)


class SecurityRecord(Schema):
    symbol: Symbol


class ListingRecord(SecurityRecord):
    name: Label | None = None
    exchange: Label | None = None
    sector: SectorName = None
    industry: Label | None = None
    is_etf: bool | None = None
    previous_symbol: Symbol | None = Field(default=None, description="Renames that security.")
    delisted_on: Date | None = Field(
        default=None, description="The first date without trading. An explicit null relists."
    )


class HaltRecord(SecurityRecord):
    started_at: Instant
    ended_at: Instant | None = None

    @model_validator(mode="after")
    def check_order(self) -> Self:
        if self.ended_at and self.ended_at <= self.started_at:
            raise ValueError("endedAt must be after startedAt")
        return self


class QuoteRecord(SecurityRecord):
    price: Price
    volume: Volume = Field(description="Cumulative for the trading day.")
    as_of: Instant = Field(description="The closing quote has exactly the time of the close.")


class CandleRecord(SecurityRecord):
    interval: Literal["1d", "1m"] = "1d"
    t: DateOrInstant = Field(description="The trading date, or the start of the minute.")
    o: CandlePrice
    h: CandlePrice
    l: CandlePrice  # noqa: E741
    c: CandlePrice
    v: Volume

    @model_validator(mode="after")
    def check_consistency(self) -> Self:
        if isinstance(self.t, datetime) != (self.interval == "1m"):
            raise ValueError("t must be a date for interval 1d and an instant for interval 1m")
        if not (self.l <= self.o <= self.h and self.l <= self.c <= self.h):
            raise ValueError("open and close must be between low and high")
        return self


class FundamentalsRecord(SecurityRecord):
    """Trailing figures, either per share or as the ratios that hold at `price`."""

    eps: Amount | None = None
    dividend_per_share: NonNegativeAmount | None = None
    revenue_per_share: Amount | None = None
    book_value_per_share: Amount | None = None
    shares_outstanding: NonNegativeAmount | None = None
    price: Price | None = None
    pe: Amount | None = None
    dividend_yield: Percentage | None = None
    price_to_sales: Amount | None = None
    price_to_book: Amount | None = None
    market_cap: NonNegativeAmount | None = None

    @model_validator(mode="after")
    def check_figures(self) -> Self:
        if not self.model_dump(exclude={"symbol", "price"}, exclude_none=True):
            raise ValueError("every figure is missing")
        ratios = (self.pe, self.dividend_yield, self.price_to_sales, self.price_to_book)
        if self.price is None and (any(ratios) or self.market_cap):
            raise ValueError("a ratio or market cap needs the price at which it holds")
        return self


class FinancialsRecord(SecurityRecord):
    period_end: Date = Field(description="The last day of the fiscal quarter.")
    revenue: Amount | None = None
    gross_profit: Amount | None = None
    net_income: Amount | None = None

    @model_validator(mode="after")
    def check_figures(self) -> Self:
        if self.revenue is None and self.gross_profit is None and self.net_income is None:
            raise ValueError("every figure is missing")
        return self


class EarningsRecord(SecurityRecord):
    reported_at: DateOrInstant = Field(description="A date alone if the time is unknown.")
    eps_estimate: Amount | None = None
    eps_actual: Amount | None = None


class SplitRecord(SecurityRecord):
    """A 10-for-1 split has newShares 10 and oldShares 1."""

    effective_date: Date = Field(description="The first date of trading at the new price.")
    new_shares: ShareCount
    old_shares: ShareCount = Field(default_factory=lambda: Decimal(1))
