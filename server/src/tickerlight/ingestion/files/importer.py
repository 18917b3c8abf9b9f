"""Imports new and changed files, each in a transaction of its own."""

from dataclasses import dataclass, field
from datetime import datetime

from botocore.exceptions import BotoCoreError, ClientError
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from tickerlight.core.sql import equals_any
from tickerlight.ingestion.bulk_writes import upsert_rows
from tickerlight.ingestion.files.layouts import LAYOUTS_BY_DIRECTORY
from tickerlight.ingestion.files.parsing import parse_file
from tickerlight.ingestion.files.sources import SourceFile, list_source_files
from tickerlight.ingestion.files.table_reader import FileFormatError
from tickerlight.ingestion.models import ImportedFile

MAX_FILE_MEGABYTES = 40
_READ_ERRORS = (OSError, BotoCoreError, ClientError)


class ImportLocationError(Exception):
    """The location cannot be listed, or holds no market data files."""


@dataclass(frozen=True)
class FileResult:
    stored_count: int = 0
    skip_reasons_by_line: dict[int, str] = field(default_factory=dict)
    # Why nothing of the file was stored.
    error: str | None = None


def list_pending_files(session: Session, location: str, *, force: bool = False) -> list[SourceFile]:
    """Return the new and changed files under `location`, or all if `force`, in import order.

    Commits the removal of their fingerprints, so that they stay pending after an interruption.
    """
    query = select(ImportedFile.uri, ImportedFile.fingerprint)
    fingerprints = {} if force else dict(session.execute(query).all())
    pending_files: list[SourceFile] = []
    for file in _list_data_files(location):
        # Symbol lists overlap and the later one wins, so those after a changed one are repeated.
        overrides_pending_file = bool(pending_files) and get_directory_name(file) == "symbols"
        if overrides_pending_file or fingerprints.get(file.uri) != file.fingerprint:
            pending_files.append(file)
    pending_uris = [file.uri for file in pending_files]
    session.execute(delete(ImportedFile).where(equals_any(ImportedFile.uri, pending_uris)))
    session.commit()
    return pending_files


def import_file(session: Session, file: SourceFile, now: datetime) -> FileResult:
    """Commit the valid rows of `file`, or nothing if it is unreadable or ambiguous."""
    try:
        result = _store_rows(session, file, now)
    except (FileFormatError, *_READ_ERRORS) as error:
        result = FileResult(error=str(error))
    if result.error:
        session.rollback()
        return result
    row = {"uri": file.uri, "fingerprint": file.fingerprint, "imported_at": now}
    upsert_rows(session, ImportedFile, [row])
    session.commit()
    return result


def get_directory_name(file: SourceFile) -> str:
    return file.relative_path.parts[0].lower()


def _list_data_files(location: str) -> list[SourceFile]:
    try:
        files = list_source_files(location)
    except _READ_ERRORS as error:
        raise ImportLocationError(f"cannot list {location}: {error}") from error
    data_files = [
        file for name in LAYOUTS_BY_DIRECTORY for file in files if get_directory_name(file) == name
    ]
    if not data_files:
        directories = ", ".join(f"{name}/" for name in LAYOUTS_BY_DIRECTORY)
        raise ImportLocationError(f"{location} has no files in any of {directories}")
    return data_files


def _store_rows(session: Session, file: SourceFile, now: datetime) -> FileResult:
    if file.size_bytes > MAX_FILE_MEGABYTES * 1024**2:
        raise FileFormatError(f"the file exceeds {MAX_FILE_MEGABYTES} MB; split it")
    layout = LAYOUTS_BY_DIRECTORY[get_directory_name(file)]
    stored_count, skip_reasons = 0, {}
    for batch in parse_file(file.read_bytes(), file.relative_path.name, layout):
        line_numbers, items = list(batch.items_by_line), list(batch.items_by_line.values())
        rejections = layout.kind.ingest_items(session, items, now)
        stored_count += len(items) - len(rejections)
        skip_reasons.update(batch.skip_reasons_by_line)
        skip_reasons.update({line_numbers[index]: reason for index, reason in rejections.items()})
    error = "every row was skipped" if skip_reasons and not stored_count else None
    return FileResult(stored_count, dict(sorted(skip_reasons.items())), error)
