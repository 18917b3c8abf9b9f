"""Turns the bytes of a file into batches of items for the ingestion functions."""

from collections.abc import Iterator, Mapping
from dataclasses import dataclass, field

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
    for start in range(0, len(table.line_numbers), kinds.MAX_BATCH_SIZE):
        row_slice = slice(start, start + kinds.MAX_BATCH_SIZE)
        batch = _adapt_items(_parse_cells(table, row_slice, parsers, layout.columns), layout)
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


def _parse_cells(
    table: Table, row_slice: slice, parsers: Mapping[str, CellParser], columns: Mapping[str, Column]
) -> ParsedBatch:
    """Parse one column at a time, which is faster. A row is skipped for its first bad cell."""
    items: dict[int, Item] = {line_number: {} for line_number in table.line_numbers[row_slice]}
    skip_reasons: dict[int, str] = {}
    for name, parse_cell in parsers.items():
        column, cells = columns[name], table.cells_by_field[name][row_slice]
        for (line_number, item), cell in zip(items.items(), cells, strict=True):
            try:
                if cell:
                    item[name] = parse_cell(cell)
                elif column.is_required:
                    raise ValueError("missing")
            except (ValueError, OverflowError) as error:
                quoted_cell = f" {cell[:40]!r}" if cell else ""
                skip_reasons.setdefault(line_number, f"{column.headers[0]}{quoted_cell}: {error}")
    for line_number in skip_reasons:
        del items[line_number]
    return ParsedBatch(items, skip_reasons)


def _adapt_items(batch: ParsedBatch, layout: FileLayout) -> ParsedBatch:
    items, skip_reasons = {}, dict(batch.skip_reasons_by_line)
    for line_number, item in batch.items_by_line.items():
        try:
            layout.adapt_item(item)
            items[line_number] = item
        except ValueError as error:
            skip_reasons[line_number] = str(error)
    return ParsedBatch(items, skip_reasons)
