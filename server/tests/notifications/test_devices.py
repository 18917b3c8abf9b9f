import pytest
from sqlalchemy import delete, text

from tests.support.accounts import create_client, create_token
from tests.support.threads import create_device, deliver_pushes, post_message
from tickerlight.core.database import get_engine
from tickerlight.notifications.models import Device


def register_device(client, push_token="phone", platform="ios"):
    return client.put("/devices", json={"pushToken": push_token, "platform": platform})


def list_recipients(push_sender):
    return sorted(push["pushToken"] for push in deliver_pushes(push_sender))


def test_each_signed_in_device_gets_the_push(app, session, user, client, push_sender):
    register_device(client, "phone")
    register_device(create_client(app, create_token(session, user)), "tablet")

    post_message(session, user)

    assert list_recipients(push_sender) == ["phone", "tablet"]


def test_repeated_registration_keeps_a_pending_push(session, user, client, push_sender):
    register_device(client)
    post_message(session, user)

    register_device(client)

    assert list_recipients(push_sender) == ["phone"]


def test_new_token_replaces_the_previous_token_of_the_sign_in(session, user, client, push_sender):
    register_device(client, "previous")
    register_device(client, "current")

    post_message(session, user)

    assert list_recipients(push_sender) == ["current"]


def test_another_sign_in_on_the_phone_takes_over_its_token(
    session, user, other_user, client, other_client, push_sender
):
    register_device(client)
    post_message(session, user, title="Pending for the previous user")

    register_device(other_client)
    post_message(session, user, title="New for the previous user")
    post_message(session, other_user, title="For the current user")

    assert [push["title"] for push in deliver_pushes(push_sender)] == ["For the current user"]


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/sign-out"), ("DELETE", "/account")])
def test_revoked_sign_in_gets_no_pending_or_new_push(
    session, user, client, push_sender, method, path
):
    register_device(client)
    post_message(session, user)

    client.open(path, method=method)
    post_message(session, user)

    assert list_recipients(push_sender) == []


@pytest.mark.parametrize(
    ("push_token", "platform"),
    [("", "ios"), ("a/b", "ios"), ("a\x00", "ios"), ("a" * 1025, "android"), ("phone", "web")],
)
def test_invalid_device_is_rejected(client, push_token, platform):
    assert register_device(client, push_token, platform).status_code == 422


def test_device_that_is_being_deleted_does_not_block_a_post(session, user, push_sender):
    create_device(session, user, "phone")
    deleted_device = create_device(session, user, "tablet")
    session.execute(text("SET LOCAL lock_timeout = '5s'"))

    with get_engine().begin() as connection:
        connection.execute(delete(Device).where(Device.id == deleted_device.id))
        post_message(session, user)

    assert list_recipients(push_sender) == ["phone"]
