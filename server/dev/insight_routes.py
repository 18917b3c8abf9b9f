"""Makes a call with chosen figures, through the same function as the periodic task."""

import uuid
from decimal import Decimal

from pydantic import Field

from tickerlight.core.api import create_blueprint
from tickerlight.core.clock import get_current_time
from tickerlight.core.database import get_session
from tickerlight.core.errors import ConflictError
from tickerlight.core.schemas import Schema
from tickerlight.insights.creation import InsightDraft, post_insights
from tickerlight.insights.listing import load_thread_insights
from tickerlight.insights.models import SetupName
from tickerlight.insights.schemas import InsightResponse
from tickerlight.insights.signals import Signal
from tickerlight.insights.statistics import get_insight_statistics
from tickerlight.market.securities import require_security

blueprint = create_blueprint("development_insights", __name__, security_scheme=None)


class InsightRequest(Schema):
    user_id: uuid.UUID
    symbol: str
    setup_name: SetupName = SetupName.CROSS_ABOVE_AVERAGE
    required_move_pct: Decimal = Field(gt=0, lt=100)
    base_rate: float = Field(ge=0, le=100)


@blueprint.post("/dev/insights", responses={200: InsightResponse})
def create_insight(body: InsightRequest) -> InsightResponse:
    session, now = get_session(), get_current_time()
    security = require_security(session, body.symbol)
    if get_insight_statistics(session, body.user_id, security.id).open_count:
        raise ConflictError(f"The thread already has an open insight: symbol={body.symbol}")
    signal = Signal(body.setup_name, body.required_move_pct, body.base_rate)
    insights = post_insights(session, [InsightDraft(body.user_id, security.id, signal)], now)
    if not insights:
        raise ConflictError(f"The quote is stale or trading is suspended: symbol={body.symbol}")
    session.commit()
    return load_thread_insights(session, insights[0].thread_id, now)[0]
