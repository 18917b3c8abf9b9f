"""The sockets are in a gunicorn process, and this process emits as a Celery worker does."""

from queue import Queue

import pytest
import socketio
from redis import Redis

from dev.settings import DevelopmentSettings
from tests.support.accounts import create_client, create_token
from tests.support.threads import build_draft, post_message
from tickerlight.core.clock import SystemClock
from tickerlight.threads.posting import post_messages

EVENT_TIMEOUT_SECONDS = 20


class Connection:
    def __init__(self):
        self._events = Queue()
        # React Native sends an Origin that need not match the Host behind a proxy.
        self.client = socketio.Client(
            reconnection=False, websocket_extra_options={"origin": "https://api.example.com"}
        )
        self.client.on("*", lambda name, payload: self._events.put((name, payload)))
        self.client.on("disconnect", lambda reason: self._events.put(("disconnect", reason)))

    def receive_event(self):
        return self._events.get(timeout=EVENT_TIMEOUT_SECONDS)


@pytest.fixture
def settings(database_url):
    return DevelopmentSettings(database_url=database_url)


@pytest.fixture
def clock():
    return SystemClock()


@pytest.fixture
def open_connection(api_url):
    connections = []

    def connect_client(auth):
        connection = Connection()
        connections.append(connection)
        connection.client.connect(
            api_url, auth=auth, transports=["websocket"], wait_timeout=EVENT_TIMEOUT_SECONDS
        )
        return connection

    yield connect_client
    for connection in connections:
        connection.client.disconnect()


@pytest.fixture
def connection(session, user, open_connection):
    return open_connection({"token": create_token(session, user)})


@pytest.mark.parametrize("auth", [None, {"token": "forged"}, {"token": 7}])
def test_connection_without_a_valid_token_is_refused(open_connection, auth):
    with pytest.raises(socketio.exceptions.ConnectionError):
        open_connection(auth)


def test_posted_message_arrives_as_the_http_api_serves_it(session, user, client, connection):
    message = post_message(session, user)

    [expected_payload] = client.get(f"/threads/{message.thread_id}/messages").json["items"]
    assert connection.receive_event() == ("messageSaved", expected_payload)


@pytest.mark.parametrize("is_owner_signed_in", [True, False])
def test_message_reaches_only_its_owner(session, user, other_user, connection, is_owner_signed_in):
    if is_owner_signed_in:
        create_token(session, other_user)

    post_message(session, other_user, title="Private")
    post_message(session, user, title="Own")

    assert connection.receive_event()[1]["title"] == "Own"


def test_rolled_back_message_is_not_emitted(session, user, clock, connection):
    post_messages(session, [build_draft(user, title="Rolled back")], clock.get_time())
    session.rollback()

    post_message(session, user, title="Committed")

    assert connection.receive_event()[1]["title"] == "Committed"


def test_reading_on_one_device_updates_the_count_on_another(session, user, client, open_connection):
    message = post_message(session, user)
    connection = open_connection({"token": create_token(session, user)})

    client.put(f"/threads/{message.thread_id}/read", json={"sequence": message.sequence})

    name, thread = connection.receive_event()
    assert (name, thread["unreadCount"]) == ("threadChanged", 0)


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/sign-out"), ("DELETE", "/account")])
def test_revocation_in_another_process_closes_the_connection(
    app, session, user, open_connection, method, path
):
    token = create_token(session, user)
    connection = open_connection({"token": token})

    create_client(app, token).open(path, method=method)

    assert connection.receive_event() == ("disconnect", "server disconnect")


def test_sign_out_on_another_device_leaves_the_connection_open(session, user, client, connection):
    client.post("/auth/sign-out")

    post_message(session, user)

    assert connection.receive_event()[0] == "messageSaved"


def test_connection_is_closed_after_a_redis_outage_so_that_the_app_refetches(
    session, user, settings, connection
):
    post_message(session, user)
    connection.receive_event()

    with Redis.from_url(settings.redis_url) as redis:
        ids_by_name = {client["name"]: client["id"] for client in redis.client_list("pubsub")}
        redis.client_kill_filter(ids_by_name[f"{settings.namespace}:live-events"])

    assert connection.receive_event() == ("disconnect", "server disconnect")
