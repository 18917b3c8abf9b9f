"""Reads a delimited text file into columns, whatever its delimiter and header spelling."""

import csv
import io
import re
from collections.abc import Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from enum import Enum, auto

DELIMITERS = ",;\t|"
MAX_HEADER_LINE_NUMBER = 50
_MISSING_VALUES = frozenset(
    spelling
    for marker in ("Null", "None", "NaN", "NA", "N/A", "#N/A", "-", "--", "–", "—")
    for spelling in (marker, marker.lower(), marker.upper())
)


class FileFormatError(Exception):
    """The file as a whole is unreadable or ambiguous. The message names the cause and the fix."""


class CellType(Enum):
    # Text in which "NA" and "NAN" are values.
    SYMBOL = auto()
    TEXT = auto()
    NUMBER = auto()
    # Rounded, because split-adjusted volumes can be fractional.
    INTEGER = auto()
    # A fraction (0.025) or a number with a percent sign (2.5%), converted to percent units.
    PERCENTAGE = auto()
    # "3:2", "3/2", "3-for-2" or "1.5".
    RATIO = auto()
    DATE = auto()
    INSTANT = auto()
    # A date if the cell has no time of day, otherwise an instant.
    DATE_OR_INSTANT = auto()


@dataclass(frozen=True)
class Column:
    """`headers` are the accepted header names, in order of preference."""

    headers: Sequence[str]
    cell_type: CellType = CellType.TEXT
    is_required: bool = False


@dataclass(frozen=True)
class Table:
    delimiter: str
    line_numbers: list[int]
    # A missing value is an empty string.
    cells_by_field: dict[str, list[str]]
    # The reason for each line whose cells do not align with the header.
    malformed_lines: dict[int, str]


@dataclass(frozen=True)
class _Header:
    line_number: int
    delimiter: str
    cell_count: int
    indexes_by_field: dict[str, int]


def read_table(content: bytes, columns: Mapping[str, Column]) -> Table:
    """Read the `columns` that `content` has. Title rows and empty rows are ignored."""
    lines = _decode_lines(content)
    header = _find_header(lines, columns)
    min_cell_count = max(header.indexes_by_field.values()) + 1
    rows: dict[int, list[str]] = {}
    malformed_lines = {}
    for line_number, cells in _read_rows(lines, header):
        if len(cells) < min_cell_count or "".join(cells[header.cell_count :]).strip():
            malformed_lines[line_number] = f"expected {header.cell_count} cells, found {len(cells)}"
        else:
            rows[line_number] = cells
    cells_by_field = {
        field: _extract_column(rows.values(), index, columns[field].cell_type)
        for field, index in header.indexes_by_field.items()
    }
    return Table(header.delimiter, list(rows), cells_by_field, malformed_lines)


def _extract_column(rows: Iterable[list[str]], index: int, cell_type: CellType) -> list[str]:
    cells = [row[index].strip() for row in rows]
    if cell_type is CellType.SYMBOL or _MISSING_VALUES.isdisjoint(cells):
        return cells
    return ["" if cell in _MISSING_VALUES else cell for cell in cells]


def _decode_lines(content: bytes) -> list[str]:
    try:
        return io.StringIO(content.decode("utf-8-sig"), newline=None).readlines()
    except UnicodeDecodeError as error:
        raise FileFormatError(f"byte {error.start} is not UTF-8; save the file as UTF-8") from None


def _find_header(lines: Sequence[str], columns: Mapping[str, Column]) -> _Header:
    candidates = (
        _match_header(line, line_number, delimiter, columns)
        for line_number, line in enumerate(lines[:MAX_HEADER_LINE_NUMBER], start=1)
        for delimiter in sorted(DELIMITERS, key=line.count, reverse=True)
    )
    required_fields = missing_fields = [field for field in columns if columns[field].is_required]
    for header in candidates:
        unmatched = [field for field in required_fields if field not in header.indexes_by_field]
        if not unmatched:
            return header
        missing_fields = min(missing_fields, unmatched, key=len)
    expected_headers = " or ".join(f'"{name}"' for name in columns[missing_fields[0]].headers)
    raise FileFormatError(f"no header row has a column named {expected_headers}")


def _match_header(
    line: str, line_number: int, delimiter: str, columns: Mapping[str, Column]
) -> _Header:
    try:
        cells = next(csv.reader([line], delimiter=delimiter, skipinitialspace=True))
    except csv.Error as error:
        raise FileFormatError(f"line {line_number}: {error}") from None
    names = [_normalize_header(cell) for cell in cells]
    indexes_by_field = {}
    for field, column in columns.items():
        matches = [name for name in map(_normalize_header, column.headers) if name in names]
        if matches and names.count(matches[0]) > 1:
            raise FileFormatError(f'line {line_number}: two columns are named "{matches[0]}"')
        if matches:
            indexes_by_field[field] = names.index(matches[0])
    return _Header(line_number, delimiter, len(cells), indexes_by_field)


def _normalize_header(name: str) -> str:
    return re.sub(r"[^a-z0-9]", "", name.lower())


def _read_rows(lines: Sequence[str], header: _Header) -> Iterator[tuple[int, list[str]]]:
    """Yield the first line number and the cells of each non-empty row after `header`."""
    reader = csv.reader(
        lines[header.line_number :], delimiter=header.delimiter, skipinitialspace=True
    )
    line_number = header.line_number + 1
    try:
        for cells in reader:
            next_line_number = header.line_number + reader.line_num + 1
            if next_line_number > line_number + 1:
                _check_quoting(lines[line_number - 1 : next_line_number - 1], header.delimiter)
            if "".join(cells).strip():
                yield line_number, cells
            line_number = next_line_number
    except csv.Error as error:
        raise FileFormatError(f"line {line_number}: unbalanced quotation mark ({error})") from None


def _check_quoting(row_lines: Sequence[str], delimiter: str) -> None:
    """Raise csv.Error if a stray quotation mark, not a quoted line break, joined `row_lines`."""
    list(csv.reader(row_lines, delimiter=delimiter, skipinitialspace=True, strict=True))
