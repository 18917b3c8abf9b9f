from datetime import date
from decimal import Decimal

import pytest

from tests.support.clock import parse_eastern_time
from tickerlight.ingestion.files.layouts import LAYOUTS_BY_DIRECTORY
from tickerlight.ingestion.files.parsing import parse_file
from tickerlight.ingestion.files.table_reader import FileFormatError
from tickerlight.ingestion.records import CandleRecord

HEADER = "date,open,high,low,close,volume"
ROW = "2026-12-31,10.5,12,10,11.25,1500"
EXPECTED_CANDLE = CandleRecord(
    symbol="ACME", t=date(2026, 12, 31), o=10.5, h=12, l=10, c=Decimal("11.25"), v=1500
)
FORMATS = {
    "yahoo": "Date,Open,High,Low,Close,Adj Close,Volume\n2026-12-31,10.5,12,10,11.25,9.1,1500",
    "nasdaq": "Date,Close/Last,Volume,Open,High,Low\n12/31/2026,$11.25 ,1500,$10.50,$12,$10",
    "stooq": "<TICKER>,<PER>,<DATE>,<TIME>,<OPEN>,<HIGH>,<LOW>,<CLOSE>,<VOL>,<OPENINT>\n"
    "ACME.US,D,20261231,000000,10.5,12,10,11.25,1500.4,0",
    "alpha vantage": f"timestamp,open,high,low,close,volume\n{ROW}",
    "midnight timestamps": f"{HEADER}\n2026-12-31 00:00:00-05:00,10.5,12,10,11.25,1500.0",
    "company name column": f"{HEADER},Name\n{ROW},Anvil",
    "semicolons": "DATE;OPEN;HIGH;LOW;CLOSE;VOLUME\n31.12.2026;10,5;12;10;11,25;1.500",
    "tabs": f"{HEADER}\n{ROW}".replace(",", "\t"),
    "padded cells": f"{HEADER}\n{ROW}".replace(",", " , "),
    "byte order mark and CRLF": f"\ufeff{HEADER}\r\n{ROW}\r\n",
    "title and empty rows": f"Acme prices, daily\n\n{HEADER}\n,,,,,\n{ROW}\n\n",
    "quoted cells": f'{HEADER}\n"Dec 31, 2026",10.5,12,10,11.25,"1,500"',
}


def parse_batches(text, file_name="ACME.csv", encoding="utf-8"):
    return list(parse_file(text.encode(encoding), file_name, LAYOUTS_BY_DIRECTORY["candles"]))


def parse_candles(text, file_name="ACME.csv"):
    [batch] = parse_batches(text, file_name)
    return [CandleRecord.model_validate(item) for item in batch.items_by_line.values()]


def build_file(*starts):
    return "\n".join([HEADER, *[f"{start},1,1,1,1,1" for start in starts]])


@pytest.mark.parametrize("text", FORMATS.values(), ids=FORMATS)
def test_every_format_gives_the_same_candle(text):
    assert parse_candles(text) == [EXPECTED_CANDLE]


@pytest.mark.parametrize(
    "file_name", ["BRK-B.csv", "brk-b.us.txt", "brk_b_us_d.csv", "daily_BRK.B.csv", "BRK.B (1).csv"]
)
def test_file_name_supplies_the_symbol(file_name):
    assert parse_candles(f"{HEADER}\n{ROW}", file_name)[0].symbol == "BRK.B"


def test_name_column_supplies_the_symbols_of_a_multi_symbol_file():
    candles = parse_candles(f"{HEADER},Name\n{ROW},NA\n{ROW},NAN", "data.csv")

    assert [candle.symbol for candle in candles] == ["NA", "NAN"]


def test_rows_with_a_time_of_day_are_minute_candles():
    [candle] = parse_candles(build_file("2026-12-31 09:30"))

    assert (candle.interval, candle.t) == ("1m", parse_eastern_time("2026-12-31 09:30"))


@pytest.mark.parametrize(
    ("row", "expected_reason"),
    [
        ("2026-12-31,10.5,12,10,11.25,1,500", "expected 6 cells, found 7"),
        ("2026-12-31,10.5,12", "expected 6 cells, found 3"),
        ("2026-12-31,null,null,null,null,null", "open: missing"),
        ("2026-12-31,10.5,12,10,eleven,1500", "close 'eleven': not a number"),
    ],
)
def test_bad_row_is_skipped_with_its_line_number(row, expected_reason):
    [batch] = parse_batches(f"Title\n{HEADER}\n\n{row}")

    assert batch.skip_reasons_by_line == {4: expected_reason}


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("", 'no header row has a column named "datetime"'),
        ("date,open,high,low,adj close,volume", 'no header row has a column named "close"'),
        (f"{HEADER},Close", 'line 1: two columns are named "close"'),
        (f'{HEADER}\n"{ROW}\n{ROW}', "line 2: unbalanced quotation mark"),
        (build_file("01/04/2027"), "either day-first or month-first"),
        (build_file(*[f"2026-11-{day:02}" for day in range(2, 31, 7)]), "at least 7 days"),
        (build_file(*[f"2026-12-31 10:{minute}" for minute in range(10, 35, 5)]), "0:05:00 apart"),
        (build_file(*["2026-12-31"] * 5), "5 candles at only 1 distinct times"),
    ],
)
def test_unusable_file_is_refused_with_the_cause(text, expected_message):
    with pytest.raises(FileFormatError, match=expected_message):
        parse_batches(text)


def test_file_that_names_no_symbol_is_refused():
    with pytest.raises(FileFormatError, match="names its symbol nowhere"):
        parse_batches(f"{HEADER}\n{ROW}", "HistoricalData_1700000000000.csv")


def test_file_that_is_not_utf8_is_refused():
    with pytest.raises(FileFormatError, match="save the file as UTF-8"):
        parse_batches(f"{HEADER}\n{ROW}", encoding="utf-16")
