from datetime import UTC, datetime, timedelta
from pathlib import Path


class AdjustableClock:
    """The system time plus an offset, which a file shares between processes."""

    def __init__(self, state_directory: Path) -> None:
        state_directory.mkdir(parents=True, exist_ok=True)
        self._offset_path = state_directory / "clock_offset_seconds"

    def get_time(self) -> datetime:
        try:
            offset_seconds = float(self._offset_path.read_bytes())
        except FileNotFoundError:
            offset_seconds = 0
        return datetime.now(UTC) + timedelta(seconds=offset_seconds)

    def set_time(self, now: datetime | None) -> None:
        """Run on from `now`, or from the system time if `now` is None."""
        offset_seconds = (now - datetime.now(UTC)).total_seconds() if now else 0
        temporary_path = self._offset_path.with_suffix(".tmp")
        temporary_path.write_text(str(offset_seconds))
        temporary_path.replace(self._offset_path)
