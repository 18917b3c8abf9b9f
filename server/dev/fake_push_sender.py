from pathlib import Path

from dev.outbox import Outbox


class FakePushSender:
    def __init__(self, state_directory: Path) -> None:
        self.outbox = Outbox(state_directory / "pushes.jsonl")
