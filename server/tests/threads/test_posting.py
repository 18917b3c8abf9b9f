import pytest

from tests.support.accounts import create_user
from tests.support.database import record_statements, run_concurrently
from tests.support.market import create_security
from tests.support.threads import (
    build_draft,
    create_device,
    create_thread,
    deliver_pushes,
    list_messages,
    post_message,
)
from tickerlight.core.database import get_session
from tickerlight.threads.models import MessageKind, MessageRole
from tickerlight.threads.posting import post_messages


def test_message_is_posted_to_the_thread_of_its_security(session, user):
    security = create_security(session, "AAPL", "Apple")

    post_message(session, user, security, text="Apple is at $201.00.")

    [message] = list_messages(session, user, security)
    assert (message.role, message.text) == (MessageRole.ALERT, "Apple is at $201.00.")


def test_insight_kind_has_the_insight_role(session, user):
    assert post_message(session, user, kind=MessageKind.INSIGHT).role is MessageRole.INSIGHT


def test_drafts_are_stored_in_order(session, user, clock):
    drafts = [build_draft(user, text=text) for text in "abcde"]

    post_messages(session, drafts, clock.get_time())

    assert [message.text for message in list_messages(session, user)] == list("abcde")


def test_each_posted_message_is_unread(session, user, client, clock):
    post_message(session, user)

    post_messages(session, [build_draft(user), build_draft(user)], clock.get_time())
    session.commit()

    assert client.get("/threads").json["items"][0]["unreadCount"] == 3


def test_push_has_the_title_the_text_and_the_thread(session, user, push_sender):
    create_device(session, user, "phone")

    message = post_message(session, user, title="Title", text="Text")

    expected_data = {"threadId": str(message.thread_id)}
    assert deliver_pushes(push_sender) == [
        {"pushToken": "phone", "title": "Title", "body": "Text", "data": expected_data}
    ]


def test_repeated_deduplication_key_is_reported_as_none(session, user, clock):
    post_message(session, user, deduplication_key="stored")
    drafts = [build_draft(user, deduplication_key=key) for key in ("stored", "new", "new")]

    messages = post_messages(session, drafts, clock.get_time())

    assert [message is not None for message in messages] == [False, True, False]


def test_concurrent_workers_post_and_push_each_message_once(app, session, clock, push_sender):
    users = [create_user(session, f"user{index}@example.com") for index in range(5)]
    for user in users:
        create_device(session, user)
    drafts = [build_draft(user) for user in users]

    def post_rotated_drafts(index):
        with app.app_context():
            post_messages(get_session(), drafts[index:] + drafts[:index], clock.get_time())
            get_session().commit()

    run_concurrently(post_rotated_drafts, 4)

    assert [len(list_messages(session, user)) for user in users] == [1] * 5
    assert len(deliver_pushes(push_sender)) == 5


def test_rollback_discards_the_message_and_its_push(session, user, clock, push_sender):
    create_device(session, user)
    post_messages(session, [build_draft(user)], clock.get_time())

    session.rollback()

    assert list_messages(session, user) == []
    assert deliver_pushes(push_sender) == []


@pytest.mark.parametrize(
    ("kind", "expected_push_count"),
    [(kind, int(kind is MessageKind.USER_ALERT)) for kind in MessageKind],
)
def test_muted_thread_gets_every_message_but_pushes_only_user_alerts(
    session, user, push_sender, kind, expected_push_count
):
    create_device(session, user)
    create_thread(session, user, is_muted=True)

    post_message(session, user, kind=kind)

    assert len(list_messages(session, user)) == 1
    assert len(deliver_pushes(push_sender)) == expected_push_count


def test_draft_can_omit_its_push(session, user, push_sender):
    create_device(session, user)

    post_message(session, user, sends_push=False)

    assert deliver_pushes(push_sender) == []


def test_statement_count_does_not_grow_with_the_draft_count(session, clock):
    users = [create_user(session, f"user{index}@example.com") for index in range(12)]
    for user in users:
        create_device(session, user)
    drafts = [build_draft(user, kind=MessageKind.EARNINGS) for user in users]

    with record_statements() as small_batch_statements:
        post_messages(session, drafts[:2], clock.get_time())
    with record_statements() as large_batch_statements:
        post_messages(session, drafts[2:], clock.get_time())

    assert len(large_batch_statements) == len(small_batch_statements)
