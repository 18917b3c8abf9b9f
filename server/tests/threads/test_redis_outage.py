import socket

import pytest

from tests.support.threads import create_device, deliver_pushes, list_messages, post_message


@pytest.fixture
def settings(settings):
    """Points REDIS_URL at a port that this test holds without listening on it."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        port = reserved_socket.getsockname()[1]
        yield settings.model_copy(update={"redis_url": f"redis://127.0.0.1:{port}/0"})


def test_message_and_its_push_survive_a_redis_outage(session, user, push_sender):
    create_device(session, user)

    post_message(session, user)

    assert len(list_messages(session, user)) == 1
    assert len(deliver_pushes(push_sender)) == 1
