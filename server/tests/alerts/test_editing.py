import uuid

import pytest

from tests.support.accounts import create_user
from tests.support.alerts import list_alerts, put_alert
from tests.support.database import run_concurrently


def create_alerts(client, count):
    return [put_alert(client, value=200 + index).json["id"] for index in range(count)]


def test_saved_alert_is_listed(client):
    alert_id = str(uuid.uuid4())

    put_alert(client, "priceBelow", 150.5, alert_id=alert_id, symbol="aapl")

    assert list_alerts(client) == [
        {
            "id": alert_id,
            "symbol": "AAPL",
            "type": "priceBelow",
            "value": 150.5,
            "active": True,
            "armed": True,
            "lastFiredAt": None,
        }
    ]


@pytest.mark.parametrize(
    ("alert_type", "value", "expected_value"),
    [("priceAbove", 337.32998657, 337.33), ("priceBelow", 0.04494, 0.0449), ("earnings", 5, None)],
)
def test_value_is_stored_at_its_displayed_precision(client, alert_type, value, expected_value):
    assert put_alert(client, alert_type, value).json["value"] == expected_value


@pytest.mark.parametrize(
    ("alert_type", "value"),
    [
        ("priceAbove", None),
        ("priceAbove", 0),
        ("priceBelow", -1),
        ("priceBelow", 1e300),
        ("priceBelow", "NaN"),
        ("dayMovePct", 0.001),
        ("dayMovePct", 1001),
    ],
)
def test_invalid_value_is_rejected(client, alert_type, value):
    assert put_alert(client, alert_type, value).status_code == 422


def test_unknown_symbol_is_not_found(client):
    assert put_alert(client, symbol="ZZZZ").status_code == 404


def test_concurrent_repeats_store_one_alert(client):
    alert_id = uuid.uuid4()

    statuses = run_concurrently(lambda _: put_alert(client, alert_id=alert_id).status_code, 8)

    assert (set(statuses), len(list_alerts(client))) == ({200}, 1)


def test_repeated_deletion_succeeds(client):
    [alert_id] = create_alerts(client, 1)

    statuses = [client.delete(f"/alerts/{alert_id}").status_code for _ in range(2)]

    assert (statuses, list_alerts(client)) == ([204, 204], [])


@pytest.mark.parametrize("method", ["PUT", "PATCH", "DELETE"])
def test_another_users_alert_is_not_found(client, other_client, method):
    alert = put_alert(client).json

    response = other_client.open(f"/alerts/{alert['id']}", method=method, json=alert)

    assert response.status_code == 404


def test_twenty_concurrent_requests_admit_five_alerts(client):
    statuses = run_concurrently(lambda _: put_alert(client).status_code, 20)

    assert (statuses.count(200), statuses.count(402), len(list_alerts(client))) == (5, 15, 5)


def test_inactive_alert_does_not_count_towards_the_quota(client):
    create_alerts(client, 5)

    assert put_alert(client, active=False).status_code == 200


def test_switching_an_alert_back_on_counts_towards_the_quota(client):
    alert_id = put_alert(client, active=False).json["id"]
    create_alerts(client, 5)

    response = client.patch(f"/alerts/{alert_id}", json={"active": True})

    assert (response.status_code, response.json["quota"]) == (402, "alerts")


def test_active_alert_can_be_edited_at_the_quota(client):
    alert_ids = create_alerts(client, 5)

    assert put_alert(client, value=250, alert_id=alert_ids[0]).json["value"] == 250


def test_lapsed_premium_keeps_its_alerts_and_gets_no_more(session, user, client):
    create_user(session, user.email, premium=True)
    create_alerts(client, 7)
    user.premium_expires_at = None
    session.commit()

    response = put_alert(client)

    assert response.status_code == 402
    assert [alert["active"] for alert in list_alerts(client)] == [True] * 7
