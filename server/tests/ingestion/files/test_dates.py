from datetime import UTC, date, datetime

import pytest

from tickerlight.ingestion.files import dates
from tickerlight.ingestion.files.table_reader import FileFormatError


@pytest.mark.parametrize(
    "cell",
    [
        "2026-03-02",
        "2026/03/02",
        "20260302",
        "3/2/2026",
        "3/2/26",
        "Mar 2, 2026",
        "2-Mar-26",
        "Monday, 2 March 2026",
        "2026-03-02T00:00:00Z",
        "2026-03-02T05:00:00Z",
        "46083",
        "1772409600",
        "1772409600000",
    ],
)
def test_every_spelling_gives_the_same_date(cell):
    assert dates.parse_date_or_instant(cell, is_day_first=False) == date(2026, 3, 2)


@pytest.mark.parametrize(
    "cell",
    ["2026-07-01 16:05", "7/1/2026 4:05 PM ET", "2026-07-01T20:05Z", "1 Jul 2026 20:05:00 GMT"],
)
def test_time_without_an_offset_is_new_york_time(cell):
    assert dates.parse_instant(cell, is_day_first=False) == datetime(2026, 7, 1, 20, 5, tzinfo=UTC)


@pytest.mark.parametrize(
    "cell", ["March 2026", "3/2", "2026", "26-03-02", "2026-02-30", "2026-03-02 10:00 XYZ", "Total"]
)
def test_incomplete_or_impossible_date_is_refused(cell):
    with pytest.raises(ValueError, match="not a complete date"):
        dates.parse_instant(cell, is_day_first=False)


@pytest.mark.parametrize(
    ("cells", "expected"),
    [(["01/02/2026", "13/02/2026"], True), (["01/02/2026", "02/13/2026"], False)],
)
def test_one_unambiguous_date_settles_the_order(cells, expected):
    assert dates.detect_day_first(cells) is expected


def test_mixed_orders_are_an_error():
    with pytest.raises(FileFormatError, match="dates mix"):
        dates.detect_day_first(["13/02/2026", "02/13/2026"])
