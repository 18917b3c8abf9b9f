"""One stock's market data, each part loaded when an answer first needs it."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace
from datetime import date, datetime
from functools import cached_property
from typing import TypedDict

from sqlalchemy import select
from sqlalchemy.orm import Session

from tickerlight.core.formatting import round_price
from tickerlight.core.settings import get_settings
from tickerlight.market.attribution import attribute_moves
from tickerlight.market.calendar import get_calendar
from tickerlight.market.directory import Company, CompanyDirectory
from tickerlight.market.earnings import EarningsSummary, load_earnings_summaries
from tickerlight.market.financials import QuarterSummary, load_latest_quarters
from tickerlight.market.fundamentals import (
    PriceRange,
    Valuation,
    load_52_week_ranges,
    load_valuations,
)
from tickerlight.market.history import PriceHistory, load_price_histories
from tickerlight.market.indicators import MIN_CANDLE_COUNT, compute_rsi
from tickerlight.market.levels import Levels, find_levels, slice_last_year
from tickerlight.market.models import EarningsReport, Security
from tickerlight.market.names import build_name_key, remove_legal_suffixes
from tickerlight.market.quotes import load_quotes
from tickerlight.market.schemas import QuoteResponse
from tickerlight.market.vocabulary import ABBREVIATIONS, COMMON_NAMES_BY_SYMBOL, NAME_DESCRIPTORS

PRICE_SOURCE = "Daily prices"


class Provenance(TypedDict):
    source: str
    as_of: datetime
    stale: bool


@dataclass
class Stock:
    session: Session
    company: Company
    name: str
    quote: QuoteResponse
    now: datetime
    # If set, `quote` and the price histories end on this past date.
    last_date: date | None = None

    @property
    def id(self) -> int:
        return self.company.security_id

    @property
    def symbol(self) -> str:
        return self.company.symbol

    @property
    def possessive_name(self) -> str:
        if self.name.endswith(("'s", "’s")):
            return self.name
        return f"{self.name}’" if self.name.endswith("s") else f"{self.name}’s"

    @property
    def price(self) -> float:
        return float(self.quote.price)

    @cached_property
    def industry(self) -> str | None:
        return self.session.scalar(select(Security.industry).where(Security.id == self.id))

    @cached_property
    def history(self) -> PriceHistory:
        return load_price_histories(self.session, [self.id], last_date=self.last_date)[self.id]

    @cached_property
    def full_history(self) -> PriceHistory:
        histories = load_price_histories(
            self.session, [self.id], candle_count=None, last_date=self.last_date
        )
        return histories[self.id]

    @cached_property
    def rsi(self) -> float | None:
        closes = self.history.closes
        return float(compute_rsi(closes)[-1]) if len(closes) >= MIN_CANDLE_COUNT else None

    @cached_property
    def typical_change(self) -> float | None:
        """The size of a usual day's move, in percent."""
        move = attribute_moves(self.session, [self.id]).get(self.id)
        return move.typical_change_pct if move else None

    @cached_property
    def levels(self) -> Levels:
        return find_levels(slice_last_year(self.history), self.price)

    @cached_property
    def year_range(self) -> PriceRange:
        return load_52_week_ranges(self.session, [self.id])[self.id]

    @cached_property
    def valuation(self) -> Valuation:
        return load_valuations(self.session, [self.id])[self.id]

    @cached_property
    def quarter(self) -> QuarterSummary | None:
        return load_latest_quarters(self.session, [self.id]).get(self.id)

    @cached_property
    def earnings(self) -> EarningsSummary:
        return load_earnings_summaries(self.session, [self.id], self.now)[self.id]

    @cached_property
    def reports(self) -> Sequence[EarningsReport]:
        """The next report and all earlier ones, newest first."""
        statement = select(EarningsReport).where(EarningsReport.security_id == self.id)
        if next_report := self.earnings.next_report:
            statement = statement.where(EarningsReport.report_date <= next_report.report_date)
        return self.session.scalars(statement.order_by(EarningsReport.report_date.desc())).all()

    def load_as_of(self, day: date) -> "Stock | None":
        """Return this stock at its last close up to `day`, for indicators; None without one."""
        history = load_price_histories(self.session, [self.id], candle_count=1, last_date=day).get(
            self.id
        )
        if history is None:
            return None
        closing_quote = {
            "price": round_price(history.closes[-1]),
            "trading_date": history.last_date,
            "as_of": get_calendar().get_close_time(history.last_date),
            "stale": False,
        }
        quote = self.quote.model_copy(update=closing_quote)
        return replace(self, quote=quote, last_date=history.last_date)

    def get_provenance(self, source: str = PRICE_SOURCE) -> Provenance:
        """Return the source and the time of a card about this stock."""
        label = get_settings().market_data_label
        return {"source": label or source, "as_of": self.quote.as_of, "stale": self.quote.stale}

    def find_peers(self, directory: CompanyDirectory) -> list[Company]:
        """Return the other listed companies of this stock's industry, largest first."""
        if self.industry is None or self.company.is_etf:
            return []
        symbols = self.session.scalars(
            select(Security.symbol).where(
                Security.industry == self.industry,
                Security.name != self.company.name,
                Security.delisted_on.is_(None),
            )
        )
        peers = filter(None, map(directory.companies_by_symbol.get, symbols))
        return sorted(peers, key=lambda peer: (peer.size, peer.symbol), reverse=True)


def get_common_name(directory: CompanyDirectory, company: Company) -> str:
    """Return what people call `company`: "Palantir", "AMD". A fund goes by its symbol."""
    if company.is_etf or company.symbol in COMMON_NAMES_BY_SYMBOL:
        return COMMON_NAMES_BY_SYMBOL.get(company.symbol, company.symbol)
    name = remove_legal_suffixes(company.name)
    if name.lower() in ABBREVIATIONS:
        return company.name
    short_name, _, last_word = name.rpartition(" ")
    is_unambiguous = directory.companies_by_name_key.get(build_name_key(short_name)) is company
    return short_name if last_word.lower() in NAME_DESCRIPTORS and is_unambiguous else name


def load_stocks(
    session: Session, directory: CompanyDirectory, symbols: Iterable[str], now: datetime
) -> list[Stock]:
    """Load those of `symbols` that have a price."""
    companies = list(filter(None, map(directory.companies_by_symbol.get, symbols)))
    if not companies:
        return []
    quotes = load_quotes(session, [company.security_id for company in companies], now)
    return [
        Stock(session, item, get_common_name(directory, item), quotes[item.security_id], now)
        for item in companies
    ]
