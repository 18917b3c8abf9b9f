from tickerlight.core.api import create_blueprint
from tickerlight.core.clock import get_current_time
from tickerlight.core.database import get_session
from tickerlight.market.candles import load_candle_series
from tickerlight.market.fundamentals import load_fundamentals
from tickerlight.market.quotes import list_quotes, load_market_status
from tickerlight.market.ranges import get_default_interval
from tickerlight.market.schemas import (
    CandleSeries,
    CandlesQuery,
    FundamentalsResponse,
    MarketStatus,
    QuoteList,
    QuotesQuery,
    SymbolMatchList,
    SymbolParameters,
    SymbolSearchQuery,
)
from tickerlight.market.search import search_symbols
from tickerlight.market.securities import require_security

blueprint = create_blueprint("market", __name__)


@blueprint.get("/market/status", responses={200: MarketStatus})
def get_market_status() -> MarketStatus:
    """Return the state of the market and the times at which it changes."""
    return load_market_status(get_session(), get_current_time())


@blueprint.get("/symbols", responses={200: SymbolMatchList})
def get_symbols(query: SymbolSearchQuery) -> SymbolMatchList:
    """Search by ticker or company name. A blank query returns popular stocks."""
    return SymbolMatchList(items=search_symbols(get_session(), query.query, get_current_time()))


@blueprint.get("/quotes", responses={200: QuoteList})
def get_quotes(query: QuotesQuery) -> QuoteList:
    """Return the latest quotes, in the requested order. Unknown symbols are left out."""
    session, now = get_session(), get_current_time()
    return QuoteList(
        items=list_quotes(session, query.symbols.split(","), now),
        market=load_market_status(session, now),
    )


@blueprint.get("/candles", responses={200: CandleSeries})
def get_candles(query: CandlesQuery) -> CandleSeries:
    """Return the candles of a range, oldest first, after up to 250 warm-up candles."""
    session = get_session()
    security = require_security(session, query.symbol)
    interval = query.interval or get_default_interval(query.range)
    return load_candle_series(session, security.id, query.range, interval)


@blueprint.get("/fundamentals", responses={200: FundamentalsResponse})
def get_fundamentals(query: SymbolParameters) -> FundamentalsResponse:
    """Return valuation, growth and earnings. A figure that is not available is null."""
    session = get_session()
    return load_fundamentals(session, require_security(session, query.symbol), get_current_time())
