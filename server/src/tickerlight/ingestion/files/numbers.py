"""Parses the numbers of a file: "1234.5", "$1,234.50", "1.234,5", "(0.10)", "1.2B"."""

import re
from collections.abc import Collection
from decimal import Decimal

from tickerlight.ingestion.files.table_reader import FileFormatError

_MAGNITUDES = {"": 1, "K": 10**3, "M": 10**6, "B": 10**9, "T": 10**12}
_IGNORED_CHARACTERS = re.compile(r"[\s$'’]|USD")
_PLAIN_NUMBER_LINES = re.compile(r"(?:(?:-?[0-9]++(?:\.[0-9]++)?+)?+\n)*+")
_FORMATTED_NUMBER = re.compile(
    r"(?P<digits>[+-]?(?:(?:[1-9]\d{0,2}(?:,\d{3})+|\d+)\.?\d*|\.\d+)(?:E[+-]?\d{1,3})?)"
    r"(?P<magnitude>[KMBT]?)"
)
_SWAPPED_MARKS = str.maketrans(".,", ",.")


def detect_decimal_mark(cells: Collection[str], delimiter: str) -> str:
    """Return "." or ",", judging by all numeric `cells` of a file."""
    text = "\n".join(cells)
    point_example, comma_example = (_find_decimal_example(text, mark) for mark in ".,")
    if point_example and comma_example:
        raise FileFormatError(
            f'numbers mix decimal marks ("{point_example}" and "{comma_example}"); use one'
        )
    if point_example or comma_example:
        return "." if point_example else ","
    # Spreadsheets delimit with semicolons or tabs in the locales that write a decimal comma.
    ambiguous_number = re.search(r"\d+[.,]\d+", text)
    if ambiguous_number and delimiter != ",":
        raise FileFormatError(
            f'"{ambiguous_number[0]}" has either a decimal mark or a thousands separator; '
            "save the file comma-separated, with decimal points"
        )
    return "."


def _find_decimal_example(text: str, mark: str) -> str | None:
    """Return a number in `text` that is valid only if `mark` is the decimal mark."""
    decimal, group = re.escape(mark), re.escape(mark.translate(_SWAPPED_MARKS))
    patterns = (
        rf"{decimal}(?:\d{{1,2}}|\d{{4,}})(?![\d.,])",
        rf"{decimal}(?:(?<=\d{{4}}.)|(?<=\b0.))\d",
        rf"{group}\d{{3}}[.,]\d",
    )
    for pattern in patterns:
        if match := re.search(pattern, text):
            return text[text.rfind("\n", 0, match.start()) + 1 :].partition("\n")[0]
    return None


def are_plain_numbers(cells: Collection[str]) -> bool:
    """Return whether each of `cells` is empty or is written as "-1234.5"."""
    return _PLAIN_NUMBER_LINES.fullmatch("\n".join([*cells, ""])) is not None


def parse_number(cell: str, decimal_mark: str) -> Decimal:
    text = cell if decimal_mark == "." else cell.translate(_SWAPPED_MARKS)
    text = _IGNORED_CHARACTERS.sub("", text.upper()).replace("−", "-")
    text = re.sub(r"^\((.+)\)$|^(.+)-$", r"-\1\2", text)
    match = _FORMATTED_NUMBER.fullmatch(text)
    if not match:
        raise ValueError("not a number")
    return Decimal(match["digits"].replace(",", "")) * _MAGNITUDES[match["magnitude"]]


def parse_percentage(cell: str, decimal_mark: str) -> Decimal:
    """Return 2.5 for both "0.025" and "2.5%"."""
    if cell.endswith("%"):
        return parse_number(cell.removesuffix("%"), decimal_mark)
    return parse_number(cell, decimal_mark) * 100


def parse_integer(cell: str, decimal_mark: str) -> int:
    return int(cell) if cell.isdecimal() else round(parse_number(cell, decimal_mark))


def parse_ratio(cell: str, decimal_mark: str) -> tuple[Decimal, Decimal]:
    terms = re.split(r":|/|-?for-?", cell.lower(), maxsplit=1)
    denominator = parse_number(terms[1], decimal_mark) if len(terms) > 1 else Decimal(1)
    return parse_number(terms[0], decimal_mark), denominator


def check_fractions(cells: Collection[str]) -> None:
    """Reject a percentage column that is written in percent units without percent signs."""
    for cell in cells:
        if re.fullmatch(r"[1-9][\d.,]*", cell):
            raise FileFormatError(
                f'"{cell}" is too large for a fraction; write percentages as 0.025 or 2.5%'
            )
