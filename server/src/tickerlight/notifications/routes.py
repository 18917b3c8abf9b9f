from tickerlight.accounts.authentication import get_current_identity
from tickerlight.core.api import NO_CONTENT, NoContent, create_blueprint
from tickerlight.core.clock import get_current_time
from tickerlight.core.database import get_session
from tickerlight.notifications.devices import register_device
from tickerlight.notifications.schemas import DeviceRequest

blueprint = create_blueprint("notifications", __name__)


@blueprint.put("/devices", responses={204: None})
def save_device(body: DeviceRequest) -> NoContent:
    """Send this sign-in's pushes to `pushToken`, which its previous owner loses."""
    session, identity = get_session(), get_current_identity()
    register_device(session, identity, body.push_token, body.platform, get_current_time())
    session.commit()
    return NO_CONTENT
