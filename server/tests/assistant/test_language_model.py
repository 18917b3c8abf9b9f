"""Runs the real client against a loopback chat-completions server."""

import json
import threading
import uuid

import pytest
from werkzeug import Response

from tests.support.assistant import count_remaining, post_question, read_events
from tests.support.threads import list_messages
from tests.support.watchlist import watch_securities
from tickerlight.assistant.conversation import accept_question
from tickerlight.assistant.language_model import LanguageModelSettings, create_language_model
from tickerlight.assistant.schemas import ChatRequest
from tickerlight.assistant.streaming import stream_answer
from tickerlight.assistant.tasks import fail_expired_answers

pytestmark = pytest.mark.usefixtures("apple")

PATH = "/v1/chat/completions"
QUESTION = "apple price"
BUILT_IN_START = "Apple is trading at $204.00 [1] today"
VALID_REPLY = "Apple shares cost $204.00 [1]. That’s up 2.0% [1] today."
END_EVENT = "data: [DONE]\n\n"


@pytest.fixture
def timeout_seconds():
    return 30


@pytest.fixture
def language_model(httpserver, timeout_seconds):
    settings = LanguageModelSettings(
        language_model_url=httpserver.url_for(PATH), language_model_timeout_seconds=timeout_seconds
    )
    return create_language_model(settings)


@pytest.fixture
def resume_event():
    """Set to let a stalled handler return."""
    event = threading.Event()
    yield event
    event.set()


@pytest.fixture
def streaming_question(session, user, thread, clock, apple):
    """A question whose answer is stored as streaming, as just before the model is called."""
    request = ChatRequest(request_id=uuid.uuid4(), thread_id=thread.id, text=QUESTION)
    accepted = accept_question(session, user, request, clock.now, can_reword=True)
    session.commit()
    return accepted


def encode_events(text):
    """Split `text` into three-character fragments, which cut through numbers and citations."""
    deltas = ({"content": text[index : index + 3]} for index in range(0, len(text), 3))
    return [f"data: {json.dumps({'choices': [{'delta': delta}]})}\n\n" for delta in deltas]


def serve_events(httpserver, events, status=200):
    response = Response(iter(events), status, mimetype="text/event-stream")
    httpserver.expect_oneshot_request(PATH).respond_with_response(response)


def serve_reply(httpserver, text):
    serve_events(httpserver, [*encode_events(text), END_EVENT])


def stall_before_headers(resume_event):
    resume_event.wait()
    yield END_EVENT


def stall_after_a_sentence(resume_event):
    yield from encode_events(VALID_REPLY)
    resume_event.wait()


def send_endless_comments(resume_event):
    while not resume_event.wait(0.02):
        yield ": keep-alive\n\n"


def test_verified_sentences_are_streamed_and_stored(httpserver, client, thread):
    serve_reply(httpserver, VALID_REPLY)

    events = read_events(post_question(client, thread, QUESTION))

    deltas = [event["text"] for event in events if event["type"] == "delta"]
    assert deltas == ["Apple shares cost $204.00 [1]. ", "That’s up 2.0% [1] today. "]
    assert events[-1]["message"]["text"] == VALID_REPLY


@pytest.mark.parametrize("sentence", ["It rose 77.7% [1].", "Buy it today."])
def test_failed_check_replaces_the_answer_unstreamed(httpserver, client, thread, sentence):
    serve_reply(httpserver, f"Apple shares cost $204.00 [1]. {sentence}")

    response = post_question(client, thread, QUESTION)

    assert sentence not in response.text
    assert read_events(response)[-1]["message"]["text"].startswith(BUILT_IN_START)


@pytest.mark.parametrize(
    ("events", "status"),
    [
        pytest.param([], 500, id="server error"),
        pytest.param(["data: {not json\n\n"], 200, id="invalid JSON"),
        pytest.param([END_EVENT], 200, id="empty reply"),
        pytest.param(encode_events(VALID_REPLY), 200, id="truncated stream"),
        pytest.param([*encode_events("word " * 400), END_EVENT], 200, id="overlong reply"),
    ],
)
def test_model_error_falls_back_to_the_built_in_text(httpserver, ask, events, status):
    serve_events(httpserver, events, status)

    assert ask(QUESTION)["text"].startswith(BUILT_IN_START)


def test_caveat_survives_the_models_wording(httpserver, ask, clock):
    clock.advance_time(days=7)
    serve_reply(httpserver, "Apple shares cost $204.00 [1].")

    assert ask(QUESTION)["text"].endswith("it may be out of date.")


def test_leading_caveat_precedes_the_models_wording(httpserver, ask):
    serve_reply(httpserver, "Apple shares cost $204.00 [1].")

    assert ask("apple after hours price")["text"].startswith("I have no pre-market or after-hours")


def test_model_receives_no_account_details(httpserver, ask, user, thread):
    serve_reply(httpserver, VALID_REPLY)

    ask(QUESTION)

    [(request, _)] = httpserver.log
    sent = f"{request.headers}{request.get_data(as_text=True)}"
    assert "$204.00" in sent
    assert [item for item in (user.email, user.id, thread.id, "Bearer") if str(item) in sent] == []


@pytest.mark.parametrize(
    "question", ["how is my watchlist", "should I buy apple", "why is apple up and should I buy it"]
)
def test_personal_answer_never_reaches_the_model(httpserver, ask, session, user, apple, question):
    watch_securities(session, user, apple)

    assert ask(question)["status"] == "done"
    assert httpserver.log == []


@pytest.mark.parametrize("timeout_seconds", [0.3])
@pytest.mark.parametrize(
    "stall", [stall_before_headers, stall_after_a_sentence, send_endless_comments]
)
def test_stalled_model_fails_the_answer_and_refunds_it(
    httpserver, ask, client, resume_event, stall
):
    serve_events(httpserver, stall(resume_event))

    assert ask(QUESTION)["status"] == "failed"
    assert count_remaining(client) == 10


@pytest.mark.parametrize("last_event_type", ["started", "cards", "delta"])
def test_dropped_connection_stores_the_built_in_answer(
    httpserver, language_model, streaming_question, session, user, last_event_type
):
    serve_reply(httpserver, VALID_REPLY)
    events = stream_answer(streaming_question, language_model)
    next(event for event in events if event.type == last_event_type)

    events.close()

    assert list_messages(session, user)[-1].text.startswith(BUILT_IN_START)


@pytest.mark.usefixtures("streaming_question")
@pytest.mark.parametrize(("seconds", "expected_status"), [(29, "streaming"), (30, "failed")])
def test_answer_of_a_killed_server_fails_at_its_deadline(
    session, user, clock, seconds, expected_status
):
    clock.advance_time(seconds=seconds)

    fail_expired_answers()

    assert list_messages(session, user)[-1].status == expected_status


def test_repeat_during_an_answer_is_a_conflict(client, thread, streaming_question):
    response = post_question(client, thread, QUESTION, streaming_question.turn.request_id)

    assert (response.status_code, response.json["code"]) == (409, "answerInProgress")


def test_retry_reuses_both_messages_and_no_quota(
    httpserver, ask, client, streaming_question, session, user, clock
):
    clock.advance_time(seconds=30)
    fail_expired_answers()
    serve_reply(httpserver, VALID_REPLY)

    ask(QUESTION, streaming_question.turn.request_id)

    assert [message.text for message in list_messages(session, user)] == [QUESTION, VALID_REPLY]
    assert count_remaining(client) == 10
