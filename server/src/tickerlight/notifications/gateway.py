"""Sends pushes through a Gorush gateway: https://github.com/appleboy/gorush."""

import json
import logging
import re
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from itertools import chain

import requests
from pydantic import BaseModel, Field, ValidationError

from tickerlight.core.batching import split_into_batches
from tickerlight.core.settings import EnvironmentSettings
from tickerlight.notifications.models import DevicePlatform
from tickerlight.notifications.push_sender import Push, PushOutcome

logger = logging.getLogger(__name__)

# The default of Gorush's core.max_notification.
MAX_PUSHES_PER_REQUEST = 100
MAX_CONCURRENT_REQUESTS = 10
ANDROID_CHANNEL_ID = "default"

_GORUSH_PLATFORMS = {DevicePlatform.IOS: 1, DevicePlatform.ANDROID: 2}
# Gorush passes on the `reason` of APNs and the error message of FCM.
_UNREGISTERED_TOKEN_PATTERN = re.compile(
    "Unregistered|BadDeviceToken|ExpiredToken|NotRegistered|Requested entity was not found",
    re.IGNORECASE,
)


class PushGatewaySettings(EnvironmentSettings):
    push_gateway_url: str = Field(pattern=r"^https?://", repr=False)
    push_gateway_timeout_seconds: float = Field(default=10, gt=0, le=25)
    # The app's iOS bundle identifier.
    push_apns_topic: str = "com.tickerlight.app"


class _GatewayFailure(BaseModel):
    notif_id: int
    error: str


class _GatewayResponse(BaseModel):
    logs: list[_GatewayFailure]


class GatewayPushSender:
    def __init__(self, settings: PushGatewaySettings) -> None:
        self._settings = settings

    def send_pushes(self, pushes: Sequence[Push]) -> list[PushOutcome]:
        batches = split_into_batches(pushes, MAX_PUSHES_PER_REQUEST)
        with ThreadPoolExecutor(MAX_CONCURRENT_REQUESTS) as executor:
            return list(chain.from_iterable(executor.map(self._send_batch, batches)))

    def _send_batch(self, pushes: Sequence[Push]) -> list[PushOutcome]:
        notifications = [self._build_notification(index, push) for index, push in enumerate(pushes)]
        try:
            response = requests.post(
                f"{self._settings.push_gateway_url.rstrip('/')}/api/push",
                json={"notifications": notifications},
                timeout=self._settings.push_gateway_timeout_seconds,
            )
            response.raise_for_status()
            failures = _GatewayResponse.model_validate_json(response.content).logs
        except (requests.RequestException, ValidationError) as error:
            # The text of the error can hold the URL's credentials or a push token.
            logger.warning("Push gateway request failed: error=%s", type(error).__name__)
            return [PushOutcome.FAILED] * len(pushes)
        outcomes = {failure.notif_id: _classify_error(failure.error) for failure in failures}
        return [outcomes.get(index, PushOutcome.ACCEPTED) for index in range(len(pushes))]

    def _build_notification(self, index: int, push: Push) -> dict[str, object]:
        notification: dict[str, object] = {
            # Gorush masks the tokens in its response, so failures are matched by this id.
            "notif_id": str(index),
            "tokens": [push.push_token],
            "platform": _GORUSH_PLATFORMS[push.platform],
            "title": push.title,
            "message": push.body,
            "priority": "high",
            "sound": "default",
        }
        # expo-notifications reads `data.body`: an object on iOS, a JSON string on Android.
        if push.platform is DevicePlatform.IOS:
            # iOS only: on Android, `topic` would also broadcast to the FCM topic of that name.
            return {
                **notification,
                "topic": self._settings.push_apns_topic,
                "collapse_id": push.collapse_id,
                "data": {"body": dict(push.data)},
            }
        return {
            **notification,
            "android": {
                "notification": {"channel_id": ANDROID_CHANNEL_ID, "tag": push.collapse_id}
            },
            "data": {"body": json.dumps(push.data)},
        }


def _classify_error(error: str) -> PushOutcome:
    is_unregistered = _UNREGISTERED_TOKEN_PATTERN.search(error)
    return PushOutcome.TOKEN_UNREGISTERED if is_unregistered else PushOutcome.FAILED
