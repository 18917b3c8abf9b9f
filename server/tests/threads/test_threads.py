import pytest

from tests.support.database import record_statements, run_concurrently
from tests.support.market import create_security, create_stock
from tests.support.threads import create_message, create_thread, post_message
from tickerlight.threads.listing import PREVIEW_LENGTH
from tickerlight.threads.models import MessageRole


def list_threads(client):
    return client.get("/threads").json["items"]


def test_new_user_has_only_the_general_thread(client):
    [thread] = list_threads(client)

    assert (thread["symbol"], thread["lastMessage"], thread["unreadCount"]) == (None, None, 0)


def test_general_thread_is_first_and_the_others_follow_by_activity(session, user, client, clock):
    apple, microsoft = (create_security(session, symbol, symbol) for symbol in ("AAPL", "MSFT"))
    for security in (microsoft, apple):
        create_thread(session, user, security)
        clock.advance_time(minutes=1)

    post_message(session, user, microsoft)

    assert [thread["symbol"] for thread in list_threads(client)] == [None, "MSFT", "AAPL"]


@pytest.mark.parametrize(
    ("text", "expected_preview"),
    [
        ("Apple fell 3.1% [1] to $97.00 [12].", "Apple fell 3.1% to $97.00."),
        ("x" * (PREVIEW_LENGTH - 3) + " [1] more", "x" * (PREVIEW_LENGTH - 3)),
    ],
)
def test_preview_is_the_last_message_without_citations(
    session, user, client, text, expected_preview
):
    thread = create_thread(session, user)
    create_message(session, thread, "Why?")

    create_message(session, thread, text, MessageRole.ASSISTANT)

    assert list_threads(client)[0]["lastMessage"]["preview"] == expected_preview


def test_preview_of_a_posted_message_is_its_title(session, user, client):
    post_message(session, user, title="AAPL rose above $200.00")

    assert list_threads(client)[0]["lastMessage"]["preview"] == "AAPL rose above $200.00"


def test_list_excludes_the_threads_of_other_users(session, other_user, client):
    post_message(session, other_user, create_security(session, "AAPL", "Apple"))

    assert [thread["symbol"] for thread in list_threads(client)] == [None]


def test_list_statement_count_does_not_grow_with_the_thread_count(session, user, client):
    create_thread(session, user)
    with record_statements() as short_list_statements:
        list_threads(client)
    for symbol in "ABCD":
        post_message(session, user, create_security(session, symbol, symbol))

    with record_statements() as long_list_statements:
        list_threads(client)

    assert len(long_list_statements) == len(short_list_statements)


def test_concurrent_requests_in_any_spelling_open_one_thread(session, client):
    create_stock(session, "BRK.B", "Berkshire Hathaway")
    spellings = ["BRK.B", "brk-b", "BRK/B", "BRK B"]

    responses = run_concurrently(
        lambda index: client.put("/threads", json={"symbol": spellings[index]}), len(spellings)
    )

    assert {response.json["id"] for response in responses} == {list_threads(client)[1]["id"]}


def test_null_symbol_opens_the_general_thread(client):
    response = client.put("/threads", json={"symbol": None})

    assert list_threads(client) == [response.json]


def test_unknown_symbol_has_no_thread(client):
    response = client.put("/threads", json={"symbol": "ZZZZ"})

    assert (response.status_code, response.json["code"]) == (404, "unknownSymbol")


@pytest.mark.parametrize("muted", [True, False])
def test_mute_setting_is_stored(session, user, client, muted):
    thread = create_thread(session, user, is_muted=not muted)

    client.patch(f"/threads/{thread.id}", json={"muted": muted})

    assert list_threads(client)[0]["muted"] is muted


@pytest.mark.parametrize(
    ("method", "suffix", "body"),
    [
        ("GET", "", None),
        ("GET", "/messages", None),
        ("PATCH", "", {"muted": True}),
        ("PUT", "/read", {"sequence": 1}),
    ],
)
def test_thread_of_another_user_is_not_found(session, user, other_client, method, suffix, body):
    thread = create_thread(session, user)

    response = other_client.open(f"/threads/{thread.id}{suffix}", method=method, json=body)

    assert response.status_code == 404
