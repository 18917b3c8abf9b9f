import pytest

from tests.support.threads import create_message, create_thread, post_message


@pytest.fixture
def thread(session, user):
    return create_thread(session, user)


def get_page(client, thread, **query):
    return client.get(f"/threads/{thread.id}/messages", query_string=query)


def mark_read(client, message):
    return client.put(f"/threads/{message.thread_id}/read", json={"sequence": message.sequence})


def list_texts(page):
    return [message["text"] for message in page.json["items"]]


def test_first_page_has_the_newest_messages_in_chronological_order(session, client, thread):
    for text in "abc":
        create_message(session, thread, text)

    assert list_texts(get_page(client, thread, limit=2)) == ["b", "c"]


def test_cursor_is_unaffected_by_a_new_message(session, client, thread):
    for text in "abcd":
        create_message(session, thread, text)
    cursor = get_page(client, thread, limit=2).json["nextCursor"]

    create_message(session, thread, "e")

    assert list_texts(get_page(client, thread, limit=2, before=cursor)) == ["a", "b"]


def test_full_last_page_has_no_cursor(session, client, thread):
    for text in "ab":
        create_message(session, thread, text)

    assert get_page(client, thread, limit=2).json["nextCursor"] is None


@pytest.mark.parametrize("query", [{"limit": 0}, {"limit": 101}, {"before": 10**30}])
def test_out_of_range_page_parameter_is_rejected(client, thread, query):
    assert get_page(client, thread, **query).status_code == 422


def test_reading_the_newest_message_clears_the_unread_count(session, user, client):
    post_message(session, user)
    newest_message = post_message(session, user)

    assert mark_read(client, newest_message).json["unreadCount"] == 0


def test_message_posted_after_the_one_read_stays_unread(session, user, client):
    seen_message = post_message(session, user)
    post_message(session, user)

    assert mark_read(client, seen_message).json["unreadCount"] == 1


def test_late_read_request_does_not_make_messages_unread_again(session, user, client):
    older_message = post_message(session, user)
    mark_read(client, post_message(session, user))

    assert mark_read(client, older_message).json["unreadCount"] == 0
