import socket

import pytest

from tests.support.gorush import build_push
from tickerlight.notifications.gateway import GatewayPushSender, PushGatewaySettings
from tickerlight.notifications.models import DevicePlatform
from tickerlight.notifications.push_sender import PushOutcome

COMMON_FIELDS = {
    "notif_id": "0",
    "tokens": ["phone"],
    "title": "Title",
    "message": "Body",
    "priority": "high",
    "sound": "default",
}


def test_ios_notification_has_the_apns_topic_and_an_object_payload(gateway_sender, gorush):
    gateway_sender.send_pushes([build_push(platform=DevicePlatform.IOS)])

    assert gorush.accepted_notifications == [
        {
            **COMMON_FIELDS,
            "platform": 1,
            "topic": "com.tickerlight.app",
            "collapse_id": "7",
            "data": {"body": {"threadId": "thread-1"}},
        }
    ]


def test_android_notification_has_no_topic_and_a_string_payload(gateway_sender, gorush):
    gateway_sender.send_pushes([build_push(platform=DevicePlatform.ANDROID)])

    assert gorush.accepted_notifications == [
        {
            **COMMON_FIELDS,
            "platform": 2,
            "android": {"notification": {"channel_id": "default", "tag": "7"}},
            "data": {"body": '{"threadId": "thread-1"}'},
        }
    ]


@pytest.mark.parametrize(
    ("error", "expected_outcome"),
    [
        ("Unregistered", PushOutcome.TOKEN_UNREGISTERED),
        ("BadDeviceToken", PushOutcome.TOKEN_UNREGISTERED),
        ("Requested entity was not found.", PushOutcome.TOKEN_UNREGISTERED),
        ("ExpiredProviderToken", PushOutcome.FAILED),
        ("TooManyRequests", PushOutcome.FAILED),
        ("max capacity reached", PushOutcome.FAILED),
    ],
)
def test_provider_error_is_classified(gateway_sender, gorush, error, expected_outcome):
    gorush.errors_by_token["phone"] = error

    assert gateway_sender.send_pushes([build_push("phone")]) == [expected_outcome]


def test_response_in_another_format_is_a_failure(gateway_sender, httpserver):
    httpserver.expect_request("/api/push").respond_with_data("<html>Welcome</html>")

    assert gateway_sender.send_pushes([build_push()]) == [PushOutcome.FAILED]


def test_gateway_that_never_responds_is_a_failure():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        settings = PushGatewaySettings(
            push_gateway_url=f"http://127.0.0.1:{listener.getsockname()[1]}",
            push_gateway_timeout_seconds=0.05,
        )

        assert GatewayPushSender(settings).send_pushes([build_push()]) == [PushOutcome.FAILED]
