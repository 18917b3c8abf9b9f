import json
from collections.abc import Iterable, Mapping
from pathlib import Path
from typing import Any


class Outbox:
    """An append-only JSON Lines file, so that one process can read what another one sent."""

    def __init__(self, path: Path) -> None:
        path.parent.mkdir(parents=True, exist_ok=True)
        path.touch()
        self._path = path

    def append_items(self, items: Iterable[Mapping[str, object]]) -> None:
        lines = "".join(f"{json.dumps(item)}\n" for item in items)
        # One unbuffered write keeps the lines of concurrent processes from interleaving.
        with self._path.open("ab", buffering=0) as file:
            file.write(lines.encode())

    def read_items(self) -> list[dict[str, Any]]:
        return [json.loads(line) for line in self._path.read_text().splitlines()]
