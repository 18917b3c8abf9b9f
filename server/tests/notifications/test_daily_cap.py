import pytest

from tests.support.database import run_concurrently
from tests.support.market import create_security
from tests.support.threads import (
    build_draft,
    create_device,
    deliver_pushes,
    list_messages,
    post_message,
)
from tickerlight.core.clock import get_current_time
from tickerlight.core.database import get_session
from tickerlight.threads.models import MessageKind
from tickerlight.threads.posting import post_messages


@pytest.fixture(autouse=True)
def device(session, user):
    return create_device(session, user)


def post_automatic_messages(user, message_count, security=None):
    kind = MessageKind.UNUSUAL_MOVE
    drafts = [build_draft(user, security, kind=kind) for _ in range(message_count)]
    post_messages(get_session(), drafts, get_current_time())
    get_session().commit()


def test_messages_beyond_five_a_day_are_posted_without_a_push(session, user, push_sender):
    for message_count in (3, 4, 1):
        post_automatic_messages(user, message_count)

    assert len(list_messages(session, user)) == 8
    assert len(deliver_pushes(push_sender)) == 5


def test_each_user_has_their_own_cap(session, user, other_user, push_sender):
    create_device(session, other_user)
    post_automatic_messages(user, 6)

    post_automatic_messages(other_user, 1)

    assert len(deliver_pushes(push_sender)) == 6


@pytest.mark.parametrize("kind", [MessageKind.USER_ALERT, MessageKind.DAILY_SUMMARY])
def test_requested_push_ignores_the_cap(session, user, push_sender, kind):
    post_automatic_messages(user, 5)

    post_message(session, user, kind=kind)

    assert len(deliver_pushes(push_sender)) == 6


@pytest.mark.parametrize(
    ("eastern_time", "expected_push_count"), [("2027-01-12 23:59", 5), ("2027-01-13 00:00", 6)]
)
def test_cap_resets_at_midnight_eastern_time(
    user, clock, push_sender, eastern_time, expected_push_count
):
    post_automatic_messages(user, 5)
    deliver_pushes(push_sender)

    clock.set_eastern_time(eastern_time)
    post_automatic_messages(user, 1)

    assert len(deliver_pushes(push_sender)) == expected_push_count


def test_cap_holds_under_concurrent_workers(app, session, user, push_sender):
    securities = [create_security(session, symbol, symbol) for symbol in "ABCD"]

    def post_to_thread(index):
        with app.app_context():
            post_automatic_messages(user, 2, securities[index])

    run_concurrently(post_to_thread, len(securities))

    assert len(deliver_pushes(push_sender)) == 5
