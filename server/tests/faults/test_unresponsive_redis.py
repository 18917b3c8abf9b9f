import socket
import time
from contextlib import suppress
from unittest.mock import patch

import pytest

from tests.support.alerts import put_alert, run_alert_tasks
from tests.support.ingestion import build_quote, ingest_items
from tests.support.market import create_stock
from tests.support.threads import list_messages
from tickerlight.core.connectivity import REDIS_SOCKET_OPTIONS


@pytest.fixture
def redis_listener(monkeypatch):
    """Completes TCP connections and never responds, as a stopped Redis process does."""
    monkeypatch.setitem(REDIS_SOCKET_OPTIONS, "socket_timeout", 0.01)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        listener.setblocking(False)
        yield listener


@pytest.fixture
def settings(settings, redis_listener):
    port = redis_listener.getsockname()[1]
    return settings.model_copy(update={"redis_url": f"redis://127.0.0.1:{port}/0"})


@pytest.fixture
def stock(session):
    return create_stock(session, "ACME")


def count_new_connections(listener):
    connection_count = 0
    with suppress(BlockingIOError):
        while True:
            listener.accept()[0].close()
            connection_count += 1
    return connection_count


def start_sign_in(client, index=0):
    return client.post("/auth/email/start", json={"email": f"user{index}@example.com"})


def test_read_does_not_contact_redis_after_the_rate_limiter_failed(client, redis_listener):
    start_sign_in(client)
    count_new_connections(redis_listener)

    # The limiter would probe its storage again once its backoff of a few seconds has passed.
    with patch("time.time", return_value=time.time() + 60):
        response = client.get("/watchlist")

    assert (response.status_code, count_new_connections(redis_listener)) == (200, 0)


def test_rate_limit_is_counted_in_memory(anonymous_client):
    statuses = [start_sign_in(anonymous_client, index).status_code for index in range(21)]

    assert statuses == [204] * 20 + [429]


def test_only_the_first_write_waits_for_redis(ingest_client, stock, redis_listener):
    ingest_items(ingest_client, "quotes", build_quote(101))
    count_new_connections(redis_listener)

    result = ingest_items(ingest_client, "quotes", build_quote(102))

    assert (result["acceptedCount"], count_new_connections(redis_listener)) == (1, 0)


def test_periodic_task_fires_an_alert_whose_enqueue_failed(
    session, user, client, ingest_client, stock
):
    put_alert(client, value=101, symbol="ACME")
    ingest_items(ingest_client, "quotes", build_quote(102))

    run_alert_tasks()

    assert len(list_messages(session, user, stock)) == 1
