from tickerlight.accounts.authentication import get_current_user
from tickerlight.alerts.editing import list_alerts, remove_alert, save_alert, switch_alert
from tickerlight.alerts.schemas import (
    AlertList,
    AlertPath,
    AlertRequest,
    AlertResponse,
    AlertUpdateRequest,
)
from tickerlight.core.api import NO_CONTENT, NoContent, create_blueprint
from tickerlight.core.clock import get_current_time
from tickerlight.core.database import get_session
from tickerlight.core.errors import ErrorResponse
from tickerlight.quotas.schemas import QuotaExceededResponse

blueprint = create_blueprint("alerts", __name__)


@blueprint.get("/alerts", responses={200: AlertList})
def get_alerts() -> AlertList:
    """Return the user's alerts, oldest first."""
    alerts = list_alerts(get_session(), get_current_user().id)
    return AlertList(items=[AlertResponse.from_alert(alert) for alert in alerts])


@blueprint.put(
    "/alerts/<id>", responses={200: AlertResponse, 402: QuotaExceededResponse, 409: ErrorResponse}
)
def put_alert(path: AlertPath, body: AlertRequest) -> AlertResponse:
    """Create or replace the alert with this client-generated id."""
    session = get_session()
    alert = save_alert(session, get_current_user(), path.id, body, get_current_time())
    session.commit()
    return AlertResponse.from_alert(alert)


@blueprint.patch("/alerts/<id>", responses={200: AlertResponse, 402: QuotaExceededResponse})
def update_alert(path: AlertPath, body: AlertUpdateRequest) -> AlertResponse:
    """Switch the alert on or off."""
    session = get_session()
    alert = switch_alert(session, get_current_user(), path.id, body.active, get_current_time())
    session.commit()
    return AlertResponse.from_alert(alert)


@blueprint.delete("/alerts/<id>", responses={204: None})
def delete_alert(path: AlertPath) -> NoContent:
    """Delete the alert. Deleting it again succeeds."""
    session = get_session()
    remove_alert(session, get_current_user().id, path.id)
    session.commit()
    return NO_CONTENT
