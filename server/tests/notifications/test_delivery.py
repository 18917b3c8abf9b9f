from unittest.mock import patch

import pytest
from sqlalchemy import select

from tests.support.database import count_rows, run_concurrently
from tests.support.threads import (
    build_draft,
    create_device,
    deliver_pushes,
    list_messages,
    post_message,
)
from tickerlight.notifications.delivery import BATCH_SIZE, CLAIM_DURATION
from tickerlight.notifications.models import Device, PendingPush
from tickerlight.notifications.outbox import MAX_BODY_LENGTH, PUSH_LIFETIME
from tickerlight.notifications.tasks import deliver_pending_pushes
from tickerlight.threads.posting import post_messages


@pytest.fixture(autouse=True)
def device(session, user):
    return create_device(session, user, "phone")


def fail_delivery(push_sender):
    push_sender.is_available = False
    deliver_pending_pushes()
    push_sender.is_available = True


def test_accepted_push_is_not_sent_again(session, user, clock, push_sender):
    post_message(session, user)
    deliver_pending_pushes()

    clock.now += CLAIM_DURATION

    assert len(deliver_pushes(push_sender)) == 1


def test_concurrent_workers_send_each_push_once(session, user, push_sender):
    for title in "abc":
        post_message(session, user, title=title)

    run_concurrently(lambda _index: deliver_pending_pushes(), 4)

    assert sorted(push["title"] for push in push_sender.outbox.read_items()) == list("abc")


def test_one_task_sends_more_than_one_batch(session, user, clock, push_sender):
    post_messages(session, [build_draft(user) for _ in range(BATCH_SIZE + 1)], clock.get_time())
    session.commit()

    assert len(deliver_pushes(push_sender)) == BATCH_SIZE + 1


@pytest.mark.parametrize(("elapsed_seconds", "expected_push_count"), [(9, 0), (10, 1)])
def test_failed_push_is_retried_after_its_delay(
    session, user, clock, push_sender, elapsed_seconds, expected_push_count
):
    post_message(session, user)
    fail_delivery(push_sender)

    clock.advance_time(seconds=elapsed_seconds)

    assert len(deliver_pushes(push_sender)) == expected_push_count


def test_retry_delay_doubles_up_to_five_minutes(session, user, clock, push_sender):
    post_message(session, user)
    delays = []

    for _ in range(7):
        fail_delivery(push_sender)
        delays.append(session.scalar(select(PendingPush.next_attempt_at)) - clock.get_time())
        clock.now += delays[-1]

    assert [delay.total_seconds() for delay in delays] == [10, 20, 40, 80, 160, 300, 300]


def test_push_of_an_interrupted_worker_is_sent_after_its_claim_ends(
    session, user, clock, push_sender
):
    post_message(session, user)
    with (
        patch.object(push_sender, "send_pushes", side_effect=SystemExit),
        pytest.raises(SystemExit),
    ):
        deliver_pending_pushes()

    clock.now += CLAIM_DURATION

    assert len(deliver_pushes(push_sender)) == 1


def test_push_keeps_its_own_collapse_id_when_retried(session, user, clock, push_sender):
    post_message(session, user)
    post_message(session, user)

    with patch.object(push_sender, "send_pushes", wraps=push_sender.send_pushes) as send_pushes:
        fail_delivery(push_sender)
        clock.now += CLAIM_DURATION
        deliver_pending_pushes()

    first_ids, retried_ids = (
        {push.collapse_id for push in call.args[0]} for call in send_pushes.call_args_list
    )
    assert (len(first_ids), retried_ids) == (2, first_ids)


def test_expired_push_is_dropped(session, user, clock, push_sender):
    post_message(session, user)

    clock.now += PUSH_LIFETIME

    assert deliver_pushes(push_sender) == []
    assert count_rows(session, PendingPush) == 0


def test_only_the_unregistered_token_is_removed(session, user, push_sender):
    create_device(session, user, "uninstalled")
    push_sender.unregistered_tokens.add("uninstalled")
    post_message(session, user)

    deliver_pending_pushes()

    assert session.scalars(select(Device.push_token)).all() == ["phone"]


def test_message_reaches_the_thread_with_push_switched_off(session, user, client, push_sender):
    client.patch("/account", json={"pushEnabled": False})

    post_message(session, user)

    assert len(list_messages(session, user)) == 1
    assert deliver_pushes(push_sender) == []


def test_switching_push_off_drops_a_pending_push(session, user, client, push_sender):
    post_message(session, user)

    client.patch("/account", json={"pushEnabled": False})

    assert deliver_pushes(push_sender) == []


def test_long_body_is_truncated_at_a_word(session, user, push_sender):
    post_message(session, user, text="word " * 1000)

    [push] = deliver_pushes(push_sender)

    assert len(push["body"]) <= MAX_BODY_LENGTH
    assert push["body"].endswith("word…")
