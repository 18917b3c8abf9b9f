from tickerlight.accounts.authentication import get_current_user
from tickerlight.core.api import create_blueprint
from tickerlight.core.clock import get_current_time
from tickerlight.core.database import get_session
from tickerlight.summaries.composition import build_summary
from tickerlight.summaries.schemas import SummaryResponse

blueprint = create_blueprint("summaries", __name__)


@blueprint.get("/summary", responses={200: SummaryResponse})
def get_summary() -> SummaryResponse:
    """Return what moved in the watchlist on its latest trading day, and why."""
    summary = build_summary(get_session(), get_current_user().id, get_current_time())
    return SummaryResponse(summary=summary)
