import uuid

import pytest

from tickerlight.screener.saved_screens import MAX_SAVED_SCREEN_COUNT

SCREEN_ID = uuid.uuid4()


def put_screen(client, name="Dips", query="oversold", screen_id=SCREEN_ID):
    body = {"name": name, "definition": {"query": query, "sector": "Energy"}}
    return client.put(f"/screens/saved/{screen_id}", json=body)


def list_names(client):
    return [item["name"] for item in client.get("/screens/saved").json["items"]]


def test_saved_screen_keeps_its_text_and_chips(client):
    put_screen(client)

    [screen] = client.get("/screens/saved").json["items"]

    assert (screen["definition"]["query"], screen["summary"]) == (
        "oversold",
        "Energy · RSI under 30",
    )


def test_saved_screens_are_listed_newest_first(client, clock):
    put_screen(client, "First")
    clock.advance_time(minutes=1)
    put_screen(client, "Second", screen_id=uuid.uuid4())

    assert list_names(client) == ["Second", "First"]


def test_saving_under_the_same_id_renames(client):
    put_screen(client)

    put_screen(client, "  Bargains ")

    assert list_names(client) == ["Bargains"]


def test_deletion_is_idempotent(client):
    put_screen(client)

    statuses = [client.delete(f"/screens/saved/{SCREEN_ID}").status_code for _ in range(2)]

    assert (statuses, list_names(client)) == ([204, 204], [])


def test_screen_of_another_user_cannot_be_changed(client, other_client):
    put_screen(other_client)

    responses = [put_screen(client, "Mine"), client.delete(f"/screens/saved/{SCREEN_ID}")]

    assert [response.status_code for response in responses] == [404, 404]
    assert (list_names(client), list_names(other_client)) == ([], ["Dips"])


@pytest.mark.parametrize("name", [" ", "a" * 61, "a\x00"])
def test_invalid_name_is_rejected(client, name):
    assert put_screen(client, name).status_code == 422


def test_screen_without_a_criterion_is_rejected(client):
    body = {"name": "Dips", "definition": {"query": "purple elephants"}}

    assert client.put(f"/screens/saved/{SCREEN_ID}", json=body).status_code == 422


def test_screen_over_the_limit_is_refused(client):
    for _ in range(MAX_SAVED_SCREEN_COUNT):
        put_screen(client, screen_id=uuid.uuid4())

    assert put_screen(client).json["code"] == "savedScreensFull"
