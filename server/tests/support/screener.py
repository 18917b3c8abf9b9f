import uuid

from pydantic.alias_generators import to_snake
from sqlalchemy import delete, insert, select

from tests.support.market import create_security
from tickerlight.core.clock import get_current_time
from tickerlight.market.models import Security
from tickerlight.screener.models import StockMetrics


def create_screened_stock(session, symbol, **columns):
    """Replace the metrics row of `symbol`, and create its security if absent. Commits."""
    security = session.scalar(select(Security).where(Security.symbol == symbol))
    security = security or create_security(session, symbol)
    defaults = {
        "as_of": get_current_time(),
        "dollar_volume": 1e8,
        "sector": "Technology",
        "price": 100,
    }
    values = {to_snake(key): value for key, value in (defaults | columns).items()}
    session.execute(delete(StockMetrics).filter_by(security_id=security.id))
    session.execute(insert(StockMetrics).values(security_id=security.id, **values))
    session.commit()
    return security


def post_screen(client, query="", **fields):
    return client.post(
        "/screens/run", json={"requestId": str(uuid.uuid4()), "query": query} | fields
    )


def list_exact_symbols(response):
    return [result["symbol"] for result in response.json["results"] if result["exactMatch"]]
