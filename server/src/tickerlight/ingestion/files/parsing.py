"""Turns the bytes of a file into batches of items for the ingestion functions."""

from collections.abc import Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass, field

from tickerlight.core.batching import split_into_batches
from tickerlight.ingestion import kinds
from tickerlight.ingestion.files.candle_intervals import check_candle_interval
from tickerlight.ingestion.files.cell_parsers import CellParser, build_cell_parsers
from tickerlight.ingestion.files.layouts import FileLayout
from tickerlight.ingestion.files.source_quirks import Item, find_file_symbol
from tickerlight.ingestion.files.table_reader import Column, FileFormatError, Table, read_table


@dataclass(frozen=True)
class ParsedBatch:
    items_by_line: dict[int, Item] = field(default_factory=dict)
    skip_reasons_by_line: dict[int, str] = field(default_factory=dict)


def parse_file(content: bytes, file_name: str, layout: FileLayout) -> Iterator[ParsedBatch]:
    table = read_table(content, layout.columns)
    if "symbol" not in table.cells_by_field:
        table.cells_by_field["symbol"] = _infer_symbols(table, file_name, layout)
    parsers = build_cell_parsers(table, layout.columns)
    rows = zip(table.line_numbers, zip(*table.cells_by_field.values(), strict=True), strict=True)
    for batch_rows in split_into_batches(rows, kinds.MAX_BATCH_SIZE):
        batch = _parse_rows(batch_rows, parsers, layout)
        if layout.kind is kinds.CANDLES:
            check_candle_interval(batch.items_by_line.values())
        yield batch
    if table.malformed_lines:
        yield ParsedBatch(skip_reasons_by_line=table.malformed_lines)


def _infer_symbols(table: Table, file_name: str, layout: FileLayout) -> list[str]:
    """Return the symbol of each row of a table that has no symbol column."""
    file_symbol = find_file_symbol(file_name)
    # Multi-symbol files may call the column "name"; in a one-symbol file it holds the company.
    names = table.cells_by_field.get("symbol_or_name")
    if names and (file_symbol is None or len(set(names) - {""}) > 1):
        return names
    if file_symbol is None and layout.kind is not kinds.NEWS:
        raise FileFormatError(
            "the file names its symbol nowhere; add a symbol column or rename it, as in AAPL.csv"
        )
    return [file_symbol or ""] * len(table.line_numbers)


def _parse_rows(
    rows: Iterable[tuple[int, Sequence[str]]], parsers: Mapping[str, CellParser], layout: FileLayout
) -> ParsedBatch:
    batch = ParsedBatch()
    for line_number, cells in rows:
        try:
            item = _parse_cells(cells, parsers, layout.columns)
            layout.adapt_item(item)
            batch.items_by_line[line_number] = item
        except ValueError as error:
            batch.skip_reasons_by_line[line_number] = str(error)
    return batch


def _parse_cells(
    cells: Sequence[str], parsers: Mapping[str, CellParser], columns: Mapping[str, Column]
) -> Item:
    item = {}
    for (name, parse_cell), cell in zip(parsers.items(), cells, strict=True):
        try:
            if cell:
                item[name] = parse_cell(cell)
            elif columns[name].is_required:
                raise ValueError("missing")
        except (ValueError, OverflowError) as error:
            quoted_cell = f" {cell[:40]!r}" if cell else ""
            raise ValueError(f"{columns[name].headers[0]}{quoted_cell}: {error}") from None
    return item
