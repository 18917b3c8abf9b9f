from datetime import datetime
from itertools import groupby, islice
from operator import attrgetter

from sqlalchemy.orm import Session

from tickerlight.market.directory import Company, CompanyDirectory, get_directory
from tickerlight.market.quotes import load_quotes
from tickerlight.market.schemas import SymbolMatch
from tickerlight.market.symbols import normalize_symbol

MAX_MATCH_COUNT = 20
POPULAR_STOCK_COUNT = 8


def search_symbols(session: Session, query: str, now: datetime) -> list[SymbolMatch]:
    """Return the matches of `query` with their prices, or popular stocks if it is blank."""
    directory = get_directory(session)
    companies = _find_companies(directory, query) if query.strip() else _list_popular(directory)
    quotes = load_quotes(session, [company.security_id for company in companies], now)
    return [
        SymbolMatch.model_validate(quotes[company.security_id], from_attributes=True)
        for company in companies
    ]


def _find_companies(directory: CompanyDirectory, query: str) -> list[Company]:
    symbols = directory.search_index.find_symbols(query)
    exact_symbol = normalize_symbol(query.strip().removeprefix("$"))
    if exact_symbol in directory.companies_by_symbol:
        symbols = list(dict.fromkeys([exact_symbol, *symbols]))
    return [directory.companies_by_symbol[symbol] for symbol in symbols[:MAX_MATCH_COUNT]]


def _list_popular(directory: CompanyDirectory) -> list[Company]:
    """Return the largest companies, each with one share class."""
    first_classes = (next(classes) for _, classes in groupby(directory.stocks, attrgetter("name")))
    return list(islice(first_classes, POPULAR_STOCK_COUNT))
