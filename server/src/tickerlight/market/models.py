"""Market data tables. Only the ingestion domain writes to them.

Candles, fundamentals and earnings have `stored_at`, the time at which their values were received.
A split rescales the rows stored before it took effect, and leaves `stored_at` unchanged.
"""

import uuid
from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tickerlight.core.models import Base

SecurityId = Annotated[int, mapped_column(ForeignKey("securities.id"))]
Volume = Annotated[int, mapped_column(BigInteger)]


class Sector(StrEnum):
    TECHNOLOGY = "Technology"
    HEALTH_CARE = "Health Care"
    FINANCIALS = "Financials"
    CONSUMER_DISCRETIONARY = "Consumer Discretionary"
    CONSUMER_STAPLES = "Consumer Staples"
    COMMUNICATION_SERVICES = "Communication Services"
    INDUSTRIALS = "Industrials"
    ENERGY = "Energy"
    MATERIALS = "Materials"
    UTILITIES = "Utilities"
    REAL_ESTATE = "Real Estate"


class Security(Base):
    """A stock or an ETF. A rename changes `symbol` and keeps `id`."""

    __tablename__ = "securities"

    id: Mapped[int] = mapped_column(primary_key=True)
    symbol: Mapped[str] = mapped_column(unique=True)
    # The display name, as `shorten_company_name` returns it.
    name: Mapped[str]
    exchange: Mapped[str | None]
    sector: Mapped[Sector | None]
    industry: Mapped[str | None]
    is_etf: Mapped[bool] = mapped_column(server_default="false")
    # The first date without trading.
    delisted_on: Mapped[date | None]


class DirectoryRevision(Base):
    """A single row whose `revision` tells each process to rebuild its company directory."""

    __tablename__ = "directory_revisions"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    revision: Mapped[uuid.UUID]


class TradingHalt(Base):
    __tablename__ = "trading_halts"

    security_id: Mapped[SecurityId] = mapped_column(primary_key=True)
    started_at: Mapped[datetime] = mapped_column(primary_key=True)
    ended_at: Mapped[datetime | None]


class Split(Base):
    __tablename__ = "splits"

    security_id: Mapped[SecurityId] = mapped_column(primary_key=True)
    # The first date of trading at the new price.
    effective_date: Mapped[date] = mapped_column(primary_key=True)
    # A 10-for-1 split has new_shares=10 and old_shares=1.
    new_shares: Mapped[Decimal]
    old_shares: Mapped[Decimal]
    # NULL until the stored rows have been rescaled.
    applied_at: Mapped[datetime | None]

    @property
    def price_factor(self) -> Decimal:
        return self.old_shares / self.new_shares


class Quote(Base):
    """The latest regular-hours price. A security without this row is not offered to users."""

    __tablename__ = "quotes"
    # Room for a second version of every row lets a whole-market update skip the indexes.
    __table_args__ = ({"postgresql_with": {"fillfactor": 45}},)

    security_id: Mapped[SecurityId] = mapped_column(primary_key=True)
    price: Mapped[Decimal]
    # The close of the trading day before `trading_date`.
    previous_close: Mapped[Decimal | None]
    # Cumulative for `trading_date`.
    volume: Mapped[Volume]
    as_of: Mapped[datetime]
    trading_date: Mapped[date] = mapped_column(index=True)
    # Whether `price` is the closing price of `trading_date`.
    is_final: Mapped[bool]


class ExtendedQuote(Base):
    """The latest pre-market or after-hours price."""

    __tablename__ = "extended_quotes"

    security_id: Mapped[SecurityId] = mapped_column(primary_key=True)
    price: Mapped[Decimal]
    as_of: Mapped[datetime]


class CandleColumns:
    open: Mapped[Decimal]
    high: Mapped[Decimal]
    low: Mapped[Decimal]
    close: Mapped[Decimal]
    volume: Mapped[Volume]
    stored_at: Mapped[datetime]


class DailyCandle(CandleColumns, Base):
    __tablename__ = "daily_candles"

    security_id: Mapped[SecurityId] = mapped_column(primary_key=True)
    trading_date: Mapped[date] = mapped_column(primary_key=True)
    # False while the candle is built from quotes and no closing quote has arrived.
    is_final: Mapped[bool]


class IntradayCandle(CandleColumns, Base):
    """One minute of regular-hours trading. Five-minute candles derive from these."""

    __tablename__ = "intraday_candles"

    security_id: Mapped[SecurityId] = mapped_column(primary_key=True)
    start_time: Mapped[datetime] = mapped_column(primary_key=True)


class Fundamentals(Base):
    """Trailing per-share figures. Ratios are computed from them at the current price."""

    __tablename__ = "fundamentals"

    security_id: Mapped[SecurityId] = mapped_column(primary_key=True)
    trailing_eps: Mapped[Decimal | None]
    dividend_per_share: Mapped[Decimal | None]
    sales_per_share: Mapped[Decimal | None]
    book_value_per_share: Mapped[Decimal | None]
    shares_outstanding: Mapped[Decimal | None]
    stored_at: Mapped[datetime]


class QuarterlyFinancials(Base):
    __tablename__ = "quarterly_financials"

    security_id: Mapped[SecurityId] = mapped_column(primary_key=True)
    quarter_end: Mapped[date] = mapped_column(primary_key=True)
    revenue: Mapped[Decimal | None]
    gross_profit: Mapped[Decimal | None]
    net_income: Mapped[Decimal | None]


class EarningsReport(Base):
    """A past or scheduled report."""

    __tablename__ = "earnings_reports"

    security_id: Mapped[SecurityId] = mapped_column(primary_key=True)
    # The date in America/New_York.
    report_date: Mapped[date] = mapped_column(primary_key=True, index=True)
    # NULL if the source gives only a date.
    reported_at: Mapped[datetime | None]
    eps_estimate: Mapped[Decimal | None]
    eps_actual: Mapped[Decimal | None]
    stored_at: Mapped[datetime]


class SectorReturn(Base):
    """A sum and a count instead of a mean, so that a stock can be left out of its own sector."""

    __tablename__ = "sector_returns"

    sector: Mapped[Sector] = mapped_column(primary_key=True)
    trading_date: Mapped[date] = mapped_column(primary_key=True)
    return_sum: Mapped[float]
    stock_count: Mapped[int]
