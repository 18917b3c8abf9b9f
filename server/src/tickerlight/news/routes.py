from tickerlight.core.api import create_blueprint
from tickerlight.core.clock import get_current_time
from tickerlight.core.database import get_session
from tickerlight.market.securities import require_security
from tickerlight.news.pages import load_news_page
from tickerlight.news.schemas import NewsPage, NewsQuery

blueprint = create_blueprint("news", __name__)


@blueprint.get("/news", responses={200: NewsPage})
def list_news(query: NewsQuery) -> NewsPage:
    """Return a page of a symbol's headlines, and its aggregate sentiment."""
    session = get_session()
    security = require_security(session, query.symbol)
    return load_news_page(session, security.id, query.order, query.cursor, get_current_time())
