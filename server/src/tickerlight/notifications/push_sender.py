"""The interface between the outbox and whatever delivers pushes to phones."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from enum import Enum, auto
from typing import Protocol

from flask import current_app

from tickerlight.notifications.models import DevicePlatform


@dataclass(frozen=True)
class Push:
    # The same in every attempt, so that a phone shows a repeated push once.
    collapse_id: str
    push_token: str
    platform: DevicePlatform
    title: str
    body: str
    data: Mapping[str, str]


class PushOutcome(Enum):
    ACCEPTED = auto()
    TOKEN_UNREGISTERED = auto()
    FAILED = auto()


class PushSender(Protocol):
    def send_pushes(self, pushes: Sequence[Push]) -> list[PushOutcome]:
        """Return one outcome for each item of `pushes`, in order. An outage is FAILED."""


def get_push_sender() -> PushSender:
    push_sender: PushSender = current_app.extensions["services"].push_sender
    return push_sender
