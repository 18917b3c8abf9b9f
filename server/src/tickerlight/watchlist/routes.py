from tickerlight.accounts.authentication import get_current_user
from tickerlight.core.api import create_blueprint
from tickerlight.core.clock import get_current_time
from tickerlight.core.database import get_session
from tickerlight.core.errors import ErrorResponse
from tickerlight.market.schemas import SymbolParameters
from tickerlight.market.securities import require_security
from tickerlight.market.sparklines import load_sparklines
from tickerlight.watchlist.items import list_watchlist_items, unwatch_security, watch_security
from tickerlight.watchlist.schemas import (
    WatchlistItemResponse,
    WatchlistPositionQuery,
    WatchlistResponse,
)

blueprint = create_blueprint("watchlist", __name__)


@blueprint.get("/watchlist", responses={200: WatchlistResponse})
def get_watchlist() -> WatchlistResponse:
    """Return the watched stocks in the user's order."""
    return _build_response()


@blueprint.put("/watchlist/<path:symbol>", responses={200: WatchlistResponse, 409: ErrorResponse})
def put_watchlist_item(path: SymbolParameters, query: WatchlistPositionQuery) -> WatchlistResponse:
    """Add a stock and create its thread, or move a watched stock to `position`."""
    session, user, now = get_session(), get_current_user(), get_current_time()
    security = require_security(session, path.symbol)
    watch_security(session, user.id, security.id, now, position=query.position)
    session.commit()
    return _build_response()


@blueprint.delete("/watchlist/<path:symbol>", responses={200: WatchlistResponse})
def delete_watchlist_item(path: SymbolParameters) -> WatchlistResponse:
    """Remove a stock if it is watched. Its thread, insights and alerts remain."""
    session = get_session()
    unwatch_security(session, get_current_user().id, require_security(session, path.symbol).id)
    session.commit()
    return _build_response()


def _build_response() -> WatchlistResponse:
    session = get_session()
    items = list_watchlist_items(session, get_current_user().id)
    sparklines = load_sparklines(session, [item.security_id for item in items])
    return WatchlistResponse(
        items=[
            WatchlistItemResponse.from_item(item, sparklines.get(item.security_id, []))
            for item in items
        ]
    )
