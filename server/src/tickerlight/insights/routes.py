from tickerlight.accounts.authentication import get_current_user
from tickerlight.core.api import create_blueprint
from tickerlight.core.clock import get_current_time
from tickerlight.core.database import get_session
from tickerlight.insights.listing import load_thread_insights
from tickerlight.insights.schemas import ThreadInsights
from tickerlight.insights.statistics import get_insight_statistics
from tickerlight.threads.schemas import ThreadPath
from tickerlight.threads.threads import get_user_thread

blueprint = create_blueprint("insights", __name__)


@blueprint.get("/threads/<threadId>/insights", responses={200: ThreadInsights})
def list_thread_insights(path: ThreadPath) -> ThreadInsights:
    """Return a thread's calls, newest first, and its summary (of all stocks if it is general)."""
    session, user = get_session(), get_current_user()
    thread = get_user_thread(session, user.id, path.thread_id)
    return ThreadInsights(
        items=load_thread_insights(session, thread.id, get_current_time()),
        statistics=get_insight_statistics(session, user.id, thread.security_id),
    )
