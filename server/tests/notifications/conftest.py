import pytest

from tests.support.gorush import FakeGorush
from tickerlight.notifications.gateway import GatewayPushSender, PushGatewaySettings


@pytest.fixture
def gorush(httpserver):
    gorush = FakeGorush()
    httpserver.expect_request("/api/push", "POST").respond_with_handler(gorush.handle_request)
    return gorush


@pytest.fixture
def gateway_sender(httpserver):
    return GatewayPushSender(PushGatewaySettings(push_gateway_url=httpserver.url_for("/")))
