"""An in-memory index of company names and symbols, shared by search, news and the assistant."""

import uuid
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from functools import cached_property

from flask import current_app
from sqlalchemy import Double, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tickerlight.market.fundamentals import MARKET_CAP
from tickerlight.market.models import DirectoryRevision, Fundamentals, Quote, Sector, Security
from tickerlight.market.names import build_name_key, remove_legal_suffixes, split_name_words
from tickerlight.market.search_index import SearchIndex
from tickerlight.market.vocabulary import ALIASES_BY_SYMBOL, NAME_DESCRIPTORS, ORDINARY_WORDS

# Only the largest companies are recognized by the start of their name, or despite a typo.
PROMINENT_COMPANY_COUNT = 600
# Estimates a missing market cap from the dollar volume.
_TYPICAL_DAILY_TURNOVER = 0.01
_CACHE_KEY = "company_directory"

_SELECT_VERSION = select(
    select(DirectoryRevision.revision).scalar_subquery(),
    func.count(),
    func.max(Quote.trading_date),
)


@dataclass(frozen=True)
class Company:
    security_id: int
    symbol: str
    name: str
    sector: Sector | None
    is_etf: bool
    is_delisted: bool
    # The market cap in dollars, or an estimate of it.
    size: float


class CompanyDirectory:
    def __init__(
        self, companies: Sequence[Company], unpriced_listings: Iterable[tuple[str, str]] = ()
    ) -> None:
        """Index `companies`, largest first. `unpriced_listings` are (symbol, name) pairs."""
        self.companies = companies
        self.companies_by_symbol = {company.symbol: company for company in companies}
        self.stocks = [company for company in companies if not company.is_etf]
        self.prominent_companies = frozenset(self.stocks[:PROMINENT_COMPANY_COUNT])
        self.companies_by_name_key = self._index_names()
        self.prominent_name_keys = [
            key
            for key, company in self.companies_by_name_key.items()
            if company in self.prominent_companies and key not in ORDINARY_WORDS
        ]
        # With these, "Apple Hospitality" is not Apple, and "Roku" is not a typo.
        self.unpriced_keys = frozenset(
            key
            for symbol, name in unpriced_listings
            for key in (symbol.lower(), *_list_short_keys(name, is_prominent=False))
        )

    @cached_property
    def search_index(self) -> SearchIndex:
        listed_companies = [company for company in self.companies if not company.is_delisted]
        return SearchIndex([(company.symbol, company.name) for company in listed_companies])

    def _index_names(self) -> dict[str, Company]:
        """Map keys to companies. An alias wins, then a full name, then the larger company."""
        entries = [
            (build_name_key(alias), company)
            for company in self.stocks
            for alias in ALIASES_BY_SYMBOL.get(company.symbol, [])
        ]
        entries += [(build_name_key(company.name), company) for company in self.companies]
        entries += [
            (key, company)
            for company in self.stocks
            for key in _list_short_keys(
                company.name, is_prominent=company in self.prominent_companies
            )
        ]
        companies_by_key: dict[str, Company] = {}
        for key, company in entries:
            companies_by_key.setdefault(key, company)
        return companies_by_key


def get_directory(session: Session) -> CompanyDirectory:
    """Return this process's directory, rebuilt if listings or the trading date have changed."""
    version = session.execute(_SELECT_VERSION).one()
    cached: tuple[object, CompanyDirectory] | None = current_app.extensions.get(_CACHE_KEY)
    if cached is None or cached[0] != version:
        cached = current_app.extensions[_CACHE_KEY] = (version, _load_directory(session))
    return cached[1]


def invalidate_directory(session: Session) -> None:
    """Make every process rebuild its directory once the transaction of `session` commits."""
    new_values = {"revision": uuid.uuid4()}
    session.execute(
        insert(DirectoryRevision)
        .values(id=1, **new_values)
        .on_conflict_do_update(index_elements=[DirectoryRevision.id], set_=new_values)
    )


def _load_directory(session: Session) -> CompanyDirectory:
    estimated_market_cap = Quote.price * Quote.volume / _TYPICAL_DAILY_TURNOVER
    size = func.coalesce(MARKET_CAP, estimated_market_cap).cast(Double)
    # Share classes have the size of their company, and the most traded class comes first.
    company_size = func.max(size).over(partition_by=Security.name)
    latest_date = func.max(Quote.trading_date).over()
    is_delisted = (Security.delisted_on <= latest_date).is_(True)
    companies = session.execute(
        select(Security.id, Security.symbol, Security.name, Security.sector, Security.is_etf)
        .add_columns(is_delisted, company_size)
        .join_from(Security, Quote)
        .outerjoin(Fundamentals)
        .order_by(is_delisted, company_size.desc(), Quote.volume.desc(), Security.symbol)
    )
    unpriced_listings = session.execute(
        select(Security.symbol, Security.name).outerjoin(Quote).where(Quote.security_id.is_(None))
    )
    return CompanyDirectory([Company(*row) for row in companies], unpriced_listings)


def _list_short_keys(name: str, *, is_prominent: bool) -> Iterator[str]:
    """Yield the key of `name` without its legal form, and of each usual shortening."""
    words = split_name_words(remove_legal_suffixes(name))
    yield "".join(words)
    for word_count in range(1, len(words)):
        kept_words, dropped_words = words[:word_count], words[word_count:]
        is_distinctive = any(len(word) > 2 and word not in ORDINARY_WORDS for word in kept_words)
        drops_descriptors = NAME_DESCRIPTORS.issuperset(dropped_words)
        is_recognizable = is_distinctive or (drops_descriptors and word_count > 1)
        key = "".join(kept_words)
        if is_recognizable and len(key) > 2 and (is_prominent or drops_descriptors):
            yield key
