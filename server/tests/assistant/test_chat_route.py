import uuid

import pytest

from tests.support.assistant import count_remaining, fetch_answer, post_question, read_events
from tests.support.database import run_concurrently
from tests.support.threads import create_thread, list_messages

pytestmark = pytest.mark.usefixtures("apple")

QUESTION = "apple price"


def test_events_arrive_in_order_as_ndjson(client, thread):
    response = post_question(client, thread, QUESTION)

    assert response.mimetype == "application/x-ndjson"
    types = [event["type"] for event in read_events(response)]
    assert types == ["started", "cards", "delta", "delta", "done"]


def test_deltas_add_up_to_the_final_text(client, thread):
    events = read_events(post_question(client, thread, QUESTION))

    streamed_text = "".join(event["text"] for event in events if event["type"] == "delta")
    assert streamed_text.strip() == events[-1]["message"]["text"]


def test_question_and_answer_are_stored_in_the_thread(client, thread):
    events = read_events(post_question(client, thread, QUESTION))

    stored = client.get(f"/threads/{thread.id}/messages").json["items"]
    assert stored == [events[0]["question"], events[-1]["message"]]


def test_follow_up_survives_small_talk(ask):
    ask(QUESTION)
    ask("thanks")

    answer = ask("why?")

    assert (answer["intent"], answer["symbols"]) == ("explainMove", ["AAPL"])


@pytest.mark.parametrize("text", ["", "   ", "x" * 501, "a\x00b"])
def test_invalid_question_is_refused(client, thread, text):
    response = post_question(client, thread, text)

    assert response.status_code == 422
    assert response.json["message"].startswith("text: ")


def test_other_users_thread_is_not_found(other_client, thread, session, user):
    assert post_question(other_client, thread, QUESTION).status_code == 404
    assert list_messages(session, user) == []


def test_concurrent_repeats_share_one_answer(client, thread, session, user):
    request_id = uuid.uuid4()

    answers = run_concurrently(lambda _: fetch_answer(client, thread, QUESTION, request_id), 4)

    assert answers == [answers[0]] * 4
    assert len(list_messages(session, user)) == 2


def test_request_id_with_another_text_is_a_conflict(client, thread):
    request_id = fetch_answer(client, thread, QUESTION)["requestId"]

    assert post_question(client, thread, "apple news", request_id).status_code == 409


def test_request_id_in_another_thread_is_a_conflict(client, thread, session, user, apple):
    request_id = fetch_answer(client, thread, QUESTION)["requestId"]

    response = post_question(client, create_thread(session, user, apple), QUESTION, request_id)

    assert response.status_code == 409


class TestUnexpectedError:
    @pytest.fixture(autouse=True)
    def _break_composition(self, monkeypatch):
        def raise_error(context):
            raise ValueError(context.question_text)

        monkeypatch.setattr("tickerlight.assistant.conversation.compose_answer", raise_error)

    def test_answer_fails_without_using_the_quota(self, ask, client):
        assert ask(QUESTION)["status"] == "failed"
        assert count_remaining(client) == 10
