import uuid
from datetime import datetime

import pytest

from tests.support.accounts import create_user
from tests.support.database import count_rows, run_concurrently
from tickerlight.core.clock import get_current_time
from tickerlight.core.database import get_session
from tickerlight.quotas.limits import QuotaExceededError, consume_daily_quota, refund_daily_quota
from tickerlight.quotas.models import Quota, QuotaUsage
from tickerlight.quotas.tasks import purge_quota_usage


def consume_quota(app, user, quota=Quota.SCREENS, request_id=None):
    """Consume `quota` in a transaction of its own; return whether the request was admitted."""
    with app.app_context():
        session = get_session()
        try:
            consume_daily_quota(
                session, user, quota, request_id or uuid.uuid4(), get_current_time()
            )
        except QuotaExceededError:
            return False
        session.commit()
        return True


def get_remaining_screens(client):
    return client.get("/quotas").json["screens"]["remaining"]


@pytest.mark.parametrize(("quota", "expected_count"), [(Quota.QUESTIONS, 10), (Quota.SCREENS, 3)])
def test_twenty_concurrent_requests_admit_exactly_the_limit(app, user, quota, expected_count):
    results = run_concurrently(lambda _: consume_quota(app, user, quota), 20)

    assert results.count(True) == expected_count


def test_premium_has_no_limit(app, session):
    user = create_user(session, premium=True)

    assert all(consume_quota(app, user) for _ in range(4))


def test_repeated_request_id_counts_once(app, client, user):
    request_id = uuid.uuid4()

    consume_quota(app, user, request_id=request_id)
    consume_quota(app, user, request_id=request_id)

    assert get_remaining_screens(client) == 2


def test_repeated_request_id_is_admitted_at_the_limit(app, user):
    request_ids = [uuid.uuid4() for _ in range(3)]
    for request_id in request_ids:
        consume_quota(app, user, request_id=request_id)

    assert consume_quota(app, user, request_id=request_ids[0])


def test_refused_request_inserts_no_usage(app, session, user):
    for _ in range(3):
        consume_quota(app, user)

    with pytest.raises(QuotaExceededError):
        consume_daily_quota(session, user, Quota.SCREENS, uuid.uuid4(), get_current_time())

    assert count_rows(session, QuotaUsage) == 3


def test_refunded_request_does_not_count(app, client, session, user):
    request_id = uuid.uuid4()
    consume_quota(app, user, request_id=request_id)

    refund_daily_quota(session, user.id, request_id)
    session.commit()

    assert get_remaining_screens(client) == 3


def test_another_users_requests_do_not_count(app, client, other_user):
    consume_quota(app, other_user)

    assert get_remaining_screens(client) == 3


@pytest.mark.parametrize(
    ("now", "expected_remaining"), [("2027-01-12 23:59", 2), ("2027-01-13 00:00", 3)]
)
def test_count_resets_at_midnight_in_new_york(app, client, clock, user, now, expected_remaining):
    consume_quota(app, user)

    clock.set_eastern_time(now)

    assert get_remaining_screens(client) == expected_remaining


@pytest.mark.parametrize(
    ("now", "expected_reset_time"),
    [
        ("2027-03-12T04:59:00Z", "2027-03-12T05:00:00Z"),
        ("2027-03-14T06:00:00Z", "2027-03-15T04:00:00Z"),
    ],
)
def test_reset_time_follows_daylight_saving(client, clock, now, expected_reset_time):
    clock.now = datetime.fromisoformat(now)

    assert client.get("/quotas").json["resetsAt"] == expected_reset_time


def test_purge_keeps_only_todays_usage(app, clock, session, user):
    consume_quota(app, user)
    clock.advance_time(days=1)
    consume_quota(app, user)

    purge_quota_usage()

    assert count_rows(session, QuotaUsage) == 1
