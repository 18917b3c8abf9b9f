import pytest


@pytest.fixture
def settings(settings, trusted_proxy_count):
    return settings.model_copy(update={"trusted_proxy_count": trusted_proxy_count})


@pytest.mark.parametrize(("trusted_proxy_count", "expected_status"), [(0, 429), (1, 204)])
def test_forwarded_address_is_rate_limited_separately_only_behind_a_proxy(
    anonymous_client, expected_status
):
    responses = [
        anonymous_client.post(
            "/auth/email/start",
            json={"email": f"user{index}@example.com"},
            headers={"X-Forwarded-For": f"192.0.2.{index}"},
        )
        for index in range(21)
    ]

    assert responses[-1].status_code == expected_status
