from collections.abc import Sequence
from pathlib import Path

from dev.outbox import Outbox
from tickerlight.notifications.push_sender import Push, PushOutcome


class FakePushSender:
    """Records the pushes that it accepts. Tests can unregister tokens and cause an outage."""

    def __init__(self, state_directory: Path) -> None:
        self.outbox = Outbox(state_directory / "pushes.jsonl")
        self.unregistered_tokens: set[str] = set()
        self.is_available = True

    def send_pushes(self, pushes: Sequence[Push]) -> list[PushOutcome]:
        outcomes = [self._get_outcome(push) for push in pushes]
        self.outbox.append_items(
            {
                "pushToken": push.push_token,
                "title": push.title,
                "body": push.body,
                "data": push.data,
            }
            for push, outcome in zip(pushes, outcomes, strict=True)
            if outcome is PushOutcome.ACCEPTED
        )
        return outcomes

    def _get_outcome(self, push: Push) -> PushOutcome:
        if not self.is_available:
            return PushOutcome.FAILED
        if push.push_token in self.unregistered_tokens:
            return PushOutcome.TOKEN_UNREGISTERED
        return PushOutcome.ACCEPTED
