import pytest

from tests.support.accounts import create_user


def test_new_account_has_the_default_settings(client, user):
    assert client.get("/account").json == {
        "id": str(user.id),
        "email": "investor@example.com",
        "createdAt": "2027-01-12T16:00:00Z",
        "summaryTime": "08:30",
        "pushEnabled": True,
        "entitlement": "free",
    }


@pytest.mark.parametrize("change", [{"summaryTime": "17:45"}, {"pushEnabled": False}])
def test_update_changes_only_the_given_field(client, change):
    previous_account = client.get("/account").json

    client.patch("/account", json=change)

    assert client.get("/account").json == previous_account | change


@pytest.mark.parametrize("summary_time", ["24:00", "8:30", "08:30+01:00", ""])
def test_invalid_summary_time_is_refused(client, summary_time):
    assert client.patch("/account", json={"summaryTime": summary_time}).status_code == 422


def test_premium_ends_at_its_expiry(session):
    user = create_user(session, premium=True)

    assert user.get_entitlement(user.premium_expires_at) == "free"
