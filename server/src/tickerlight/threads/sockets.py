"""The authenticated Socket.IO endpoint. Each connection joins the room of its sign-in."""

import logging
import uuid

from flask import Flask
from flask_socketio import SocketIO, join_room
from sqlalchemy.exc import SQLAlchemyError

from tickerlight.accounts.auth_sessions import auth_sessions_revoked, authenticate_token
from tickerlight.core.clock import get_current_time
from tickerlight.core.connectivity import REDIS_SOCKET_OPTIONS
from tickerlight.core.database import get_session
from tickerlight.core.settings import Settings
from tickerlight.threads.live_events import LivePublisher, get_live_publisher, get_room
from tickerlight.threads.redis_manager import DisconnectingRedisManager

logger = logging.getLogger(__name__)

# A client sends nothing but its token.
MAX_CLIENT_PACKET_BYTES = 4096


def init_live_updates(app: Flask) -> None:
    settings: Settings = app.extensions["settings"]
    # The type stubs lack the `transports` parameter.
    socketio = SocketIO(  # type: ignore[call-arg]
        app,
        async_mode="gevent",
        transports=["websocket"],
        client_manager=DisconnectingRedisManager(
            settings.redis_url,
            channel=f"{settings.namespace}:live-events",
            redis_options=REDIS_SOCKET_OPTIONS,
        ),
        # React Native sends the API's public URL as Origin, which is unknown behind a proxy. The
        # origin check protects cookies, and this endpoint accepts only an explicit token.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_CLIENT_PACKET_BYTES,
    )
    socketio.on_event("connect", _authenticate_connection)
    app.extensions["live_publisher"] = LivePublisher(socketio)


def _authenticate_connection(auth: object = None) -> bool:
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str):
        return False
    try:
        identity = authenticate_token(get_session(), token, get_current_time())
    except SQLAlchemyError:
        # An exception would leave the client waiting; a refusal makes it try again.
        logger.exception("Could not authenticate a socket")
        return False
    if identity is None:
        return False
    join_room(get_room(identity.auth_session_id))
    return True


@auth_sessions_revoked.connect
def _close_revoked_connections(_sender: object, auth_session_ids: list[uuid.UUID]) -> None:
    get_live_publisher().close_rooms([get_room(session_id) for session_id in auth_session_ids])
