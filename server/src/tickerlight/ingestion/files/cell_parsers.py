"""Selects the parser of each column from the number and date conventions of the whole file."""

from collections.abc import Callable, Mapping

from tickerlight.ingestion.files import dates, numbers
from tickerlight.ingestion.files.table_reader import CellType, Column, Table

CellParser = Callable[[str], object]

_NUMERIC_TYPES = (CellType.NUMBER, CellType.INTEGER, CellType.PERCENTAGE, CellType.RATIO)
_TEMPORAL_TYPES = (CellType.DATE, CellType.INSTANT, CellType.DATE_OR_INSTANT)


def build_cell_parsers(table: Table, columns: Mapping[str, Column]) -> dict[str, CellParser]:
    """Return the parser of each field of `table`. A parser raises ValueError for a bad cell."""

    def list_cells(*cell_types: CellType) -> list[str]:
        fields = [field for field in table.cells_by_field if columns[field].cell_type in cell_types]
        return [cell for field in fields for cell in table.cells_by_field[field]]

    decimal_mark = numbers.detect_decimal_mark(list_cells(*_NUMERIC_TYPES), table.delimiter)
    numbers.check_fractions(list_cells(CellType.PERCENTAGE))
    is_day_first = dates.detect_day_first(list_cells(*_TEMPORAL_TYPES))
    parsers: dict[CellType, CellParser] = {
        CellType.SYMBOL: str,
        CellType.TEXT: str,
        CellType.NUMBER: lambda cell: numbers.parse_number(cell, decimal_mark),
        CellType.INTEGER: lambda cell: numbers.parse_integer(cell, decimal_mark),
        CellType.PERCENTAGE: lambda cell: numbers.parse_percentage(cell, decimal_mark),
        CellType.RATIO: lambda cell: numbers.parse_ratio(cell, decimal_mark),
        CellType.DATE: lambda cell: dates.parse_date(cell, is_day_first),
        CellType.INSTANT: lambda cell: dates.parse_instant(cell, is_day_first),
        CellType.DATE_OR_INSTANT: lambda cell: dates.parse_date_or_instant(cell, is_day_first),
    }
    if decimal_mark == "." and numbers.are_plain_numbers(list_cells(CellType.NUMBER)):
        # Record validation converts these, much faster than parse_number does.
        parsers[CellType.NUMBER] = str
    return {field: parsers[columns[field].cell_type] for field in table.cells_by_field}
