"""The stored data from which the metrics of a stock are calculated."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from functools import cached_property

from sqlalchemy import select
from sqlalchemy.orm import Session

from tickerlight.core.sql import equals_any
from tickerlight.market.attribution import MARKET_SYMBOL
from tickerlight.market.calendar import get_eastern_date
from tickerlight.market.earnings import EarningsSummary, load_earnings_summaries
from tickerlight.market.financials import QuarterSummary, load_latest_quarters
from tickerlight.market.fundamentals import Valuation, load_valuations
from tickerlight.market.gaps import find_price_gap
from tickerlight.market.history import FloatArray, PriceHistory, load_price_histories
from tickerlight.market.indicators import compute_moving_average
from tickerlight.market.levels import Levels, find_levels, slice_last_year
from tickerlight.market.models import Quote, Security
from tickerlight.market.securities import find_security
from tickerlight.news.aggregation import aggregate_sentiment
from tickerlight.news.schemas import AggregateSentiment

MOVING_AVERAGE_PERIODS = (20, 50, 200)


@dataclass(frozen=True)
class StockData:
    security: Security
    quote: Quote
    history: PriceHistory
    market_history: PriceHistory | None
    valuation: Valuation
    quarter: QuarterSummary | None
    earnings: EarningsSummary
    sentiment: AggregateSentiment | None
    # The latest stored trading date of the whole market: a screen's "today".
    latest_date: date
    current_date: date

    @cached_property
    def price(self) -> float:
        return float(self.quote.price)

    @property
    def has_traded_today(self) -> bool:
        return self.quote.trading_date == self.latest_date

    @cached_property
    def has_day_change(self) -> bool:
        """Whether the change from the previous close spans only today's session."""
        return self.has_traded_today and find_price_gap(self.history) is None

    @cached_property
    def last_year(self) -> PriceHistory:
        return slice_last_year(self.history)

    @cached_property
    def levels(self) -> Levels:
        return find_levels(self.last_year, self.price)

    @cached_property
    def moving_averages(self) -> Mapping[int, FloatArray]:
        closes = self.history.closes
        return {period: compute_moving_average(closes, period) for period in MOVING_AVERAGE_PERIODS}

    def compute_percent_above(self, reference_price: float) -> float:
        return (self.price / reference_price - 1) * 100


def load_stock_data(
    session: Session, security_ids: Sequence[int], latest_date: date, now: datetime
) -> list[StockData]:
    """Load the data of `security_ids` in a constant number of queries."""
    listings = session.execute(
        select(Security, Quote)
        .join(Quote)
        .where(equals_any(Security.id, security_ids))
        .order_by(Security.id)
        .execution_options(populate_existing=True)
    ).all()
    histories = load_price_histories(session, security_ids)
    market_history = _load_market_history(session)
    valuations = load_valuations(session, security_ids)
    quarters = load_latest_quarters(session, security_ids)
    earnings = load_earnings_summaries(session, security_ids, now)
    sentiments = aggregate_sentiment(session, security_ids, now)
    return [
        StockData(
            security=security,
            quote=quote,
            history=histories[security.id],
            market_history=market_history,
            valuation=valuations[security.id],
            quarter=quarters.get(security.id),
            earnings=earnings[security.id],
            sentiment=sentiments.get(security.id),
            latest_date=latest_date,
            current_date=get_eastern_date(now),
        )
        for security, quote in listings
        if security.id in histories
    ]


def _load_market_history(session: Session) -> PriceHistory | None:
    market_fund = find_security(session, MARKET_SYMBOL)
    if market_fund is None:
        return None
    return load_price_histories(session, [market_fund.id]).get(market_fund.id)
