from typing import Literal

from sqlalchemy import text

from tickerlight.core.api import create_blueprint
from tickerlight.core.database import get_session
from tickerlight.core.schemas import Schema

blueprint = create_blueprint("health", __name__, security_scheme=None)


class HealthResponse(Schema):
    status: Literal["ok"] = "ok"


@blueprint.get("/health", responses={200: HealthResponse})
def get_health() -> HealthResponse:
    """Check that the API can query PostgreSQL."""
    get_session().execute(text("SELECT 1"))
    return HealthResponse()
