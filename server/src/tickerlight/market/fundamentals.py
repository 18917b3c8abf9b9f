"""Valuation ratios at the current price, and the fundamentals of Ticker Detail."""

from collections.abc import Iterable
from datetime import datetime
from decimal import Decimal
from typing import NamedTuple

from sqlalchemy import ColumnElement, Numeric, SQLColumnExpression, case, func, select, text
from sqlalchemy.orm import Session

from tickerlight.core.sql import equals_any
from tickerlight.market.earnings import get_report_timing, load_earnings_summaries
from tickerlight.market.financials import load_latest_quarters
from tickerlight.market.models import DailyCandle, Fundamentals, Quote, Sector, Security
from tickerlight.market.schemas import FundamentalsResponse

MARKET_CAP = Quote.price * Fundamentals.shares_outstanding


class Valuation(NamedTuple):
    pe: Decimal | None
    price_to_sales: Decimal | None
    price_to_book: Decimal | None
    # In percent.
    dividend_yield: Decimal | None
    market_cap: Decimal | None
    trailing_eps: Decimal | None


class PriceRange(NamedTuple):
    low: Decimal
    high: Decimal


def load_valuations(session: Session, security_ids: Iterable[int]) -> dict[int, Valuation]:
    """Return the valuation of each security that has a price."""
    rows = session.execute(
        select(
            Quote.security_id,
            _divide_price_by(Fundamentals.trailing_eps),
            _divide_price_by(Fundamentals.sales_per_share),
            _divide_price_by(Fundamentals.book_value_per_share),
            Fundamentals.dividend_per_share * 100 / Quote.price,
            MARKET_CAP,
            Fundamentals.trailing_eps,
        )
        .outerjoin(Fundamentals, Fundamentals.security_id == Quote.security_id)
        .where(equals_any(Quote.security_id, security_ids))
    )
    return {row[0]: Valuation(*row[1:]) for row in rows}


def get_sector_median_pe(session: Session, sector: Sector | None) -> Decimal | None:
    """Return the median P/E of the listed, profitable companies of `sector`."""
    if sector is None:
        return None
    median = func.percentile_cont(0.5).within_group(_divide_price_by(Fundamentals.trailing_eps))
    return session.scalar(
        select(median.cast(Numeric()))
        .join_from(Security, Quote)
        .join(Fundamentals)
        .where(Security.sector == sector, ~Security.is_etf, Security.delisted_on.is_(None))
    )


def load_52_week_ranges(session: Session, security_ids: Iterable[int]) -> dict[int, PriceRange]:
    rows = session.execute(
        select(DailyCandle.security_id, func.min(DailyCandle.low), func.max(DailyCandle.high))
        .join(Quote, Quote.security_id == DailyCandle.security_id)
        .where(equals_any(Quote.security_id, security_ids))
        .where(DailyCandle.trading_date > Quote.trading_date - text("INTERVAL '1 year'"))
        .group_by(DailyCandle.security_id)
    )
    return {security_id: PriceRange(low, high) for security_id, low, high in rows}


def load_fundamentals(session: Session, security: Security, now: datetime) -> FundamentalsResponse:
    valuation = load_valuations(session, [security.id])[security.id]
    quarter = load_latest_quarters(session, [security.id]).get(security.id)
    year_range = load_52_week_ranges(session, [security.id]).get(security.id)
    earnings = load_earnings_summaries(session, [security.id], now)[security.id]
    result, missing, upcoming = earnings.last_result, earnings.missing_result, earnings.next_report
    return FundamentalsResponse(
        symbol=security.symbol,
        sector=security.sector,
        industry=security.industry,
        is_etf=security.is_etf,
        pe=valuation.pe,
        sector_median_pe=get_sector_median_pe(session, security.sector),
        trailing_eps=valuation.trailing_eps,
        market_cap=valuation.market_cap,
        dividend_yield=valuation.dividend_yield,
        revenue_growth=quarter.revenue_growth if quarter else None,
        quarter_end=quarter.quarter_end if quarter else None,
        last_eps=result.eps_actual if result else None,
        eps_estimate=result.eps_estimate if result else None,
        last_earnings_date=result.report_date if result else None,
        missing_result_date=missing.report_date if missing else None,
        next_earnings_date=upcoming.report_date if upcoming else None,
        next_earnings_timing=get_report_timing(upcoming) if upcoming else None,
        low_52_week=year_range.low if year_range else None,
        high_52_week=year_range.high if year_range else None,
    )


def _divide_price_by(
    per_share_figure: SQLColumnExpression[Decimal | None],
) -> ColumnElement[Decimal | None]:
    """Return the ratio of the price to `per_share_figure`; NULL unless that is positive."""
    return case((per_share_figure > 0, Quote.price / per_share_figure))
