from decimal import Decimal

import pytest

from tickerlight.ingestion.files import numbers
from tickerlight.ingestion.files.table_reader import FileFormatError


@pytest.mark.parametrize(
    ("cell", "decimal_mark", "expected"),
    [
        ("$1,234.50", ".", "1234.5"),
        ("1.234,5", ",", "1234.5"),
        ("1\u00a0234,5", ",", "1234.5"),
        ("1'234.5", ".", "1234.5"),
        ("(0.10)", ".", "-0.1"),
        ("−$0.10", ".", "-0.1"),
        ("0.10-", ".", "-0.1"),
        (".5", ".", "0.5"),
        ("1.5e+3", ".", "1500"),
        ("2.5B", ".", "2500000000"),
    ],
)
def test_formatted_number_is_parsed(cell, decimal_mark, expected):
    assert numbers.parse_number(cell, decimal_mark) == Decimal(expected)


@pytest.mark.parametrize("cell", ["12,34", "1.2.3", "€5", "5%", "inf", "1e99999", "1_000"])
def test_malformed_number_is_refused(cell):
    with pytest.raises(ValueError, match="not a number"):
        numbers.parse_number(cell, ".")


@pytest.mark.parametrize(
    ("cells", "delimiter", "expected_mark"),
    [
        (["1,234", "1.5"], ";", "."),
        (["1.234", "1,5"], ",", ","),
        (["0,125"], ";", ","),
        (["1234,125"], ";", ","),
        (["1.234.567"], ";", ","),
        (["1,234.567"], ";", "."),
        (["1.234"], ",", "."),
        (["12"], ";", "."),
    ],
)
def test_decimal_mark_is_detected_from_all_cells(cells, delimiter, expected_mark):
    assert numbers.detect_decimal_mark(cells, delimiter) == expected_mark


@pytest.mark.parametrize(
    ("cells", "expected_message"),
    [(["1.234"], '"1.234" has either'), (["1.5", "2,5"], "mix decimal marks")],
)
def test_undecidable_decimal_mark_is_an_error(cells, expected_message):
    with pytest.raises(FileFormatError, match=expected_message):
        numbers.detect_decimal_mark(cells, ";")


@pytest.mark.parametrize("cell", ["0.025", "2.5%", "2.5 %"])
def test_percentage_is_a_fraction_or_has_a_percent_sign(cell):
    assert numbers.parse_percentage(cell, ".") == Decimal("2.5")


def test_percent_units_without_a_sign_are_an_error():
    with pytest.raises(FileFormatError, match="too large for a fraction"):
        numbers.check_fractions(["0.4", "2.5"])
