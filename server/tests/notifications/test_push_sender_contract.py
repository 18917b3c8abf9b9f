"""The behaviour that the gateway sender and its fake share."""

import pytest

from tests.support.gorush import build_push
from tickerlight.notifications.push_sender import PushOutcome


class FakeSenderHarness:
    def __init__(self, request):
        self.sender = request.getfixturevalue("push_sender")

    def unregister_token(self, push_token):
        self.sender.unregistered_tokens.add(push_token)

    def start_outage(self):
        self.sender.is_available = False

    def list_recipients(self):
        return [push["pushToken"] for push in self.sender.outbox.read_items()]


class GatewaySenderHarness:
    def __init__(self, request):
        self.sender = request.getfixturevalue("gateway_sender")
        self._gorush = request.getfixturevalue("gorush")

    def unregister_token(self, push_token):
        self._gorush.errors_by_token[push_token] = "Unregistered"

    def start_outage(self):
        self._gorush.is_available = False

    def list_recipients(self):
        return [notification["tokens"][0] for notification in self._gorush.accepted_notifications]


@pytest.fixture(params=[FakeSenderHarness, GatewaySenderHarness])
def harness(request):
    return request.param(request)


def test_every_push_of_a_large_batch_is_delivered_once(harness):
    push_tokens = [f"token-{index:03}" for index in range(250)]

    harness.sender.send_pushes([build_push(push_token) for push_token in push_tokens])

    assert sorted(harness.list_recipients()) == push_tokens


def test_unregistered_token_is_reported_at_its_index(harness):
    harness.unregister_token("token-120")

    outcomes = harness.sender.send_pushes([build_push(f"token-{index}") for index in range(150)])

    assert outcomes.pop(120) is PushOutcome.TOKEN_UNREGISTERED
    assert outcomes == [PushOutcome.ACCEPTED] * 149


def test_outage_fails_every_push_without_raising(harness):
    harness.start_outage()

    outcomes = harness.sender.send_pushes([build_push("phone"), build_push("tablet")])

    assert outcomes == [PushOutcome.FAILED] * 2


def test_empty_batch_has_no_outcomes(harness):
    assert harness.sender.send_pushes([]) == []
