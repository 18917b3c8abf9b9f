import pytest

from tickerlight.market.symbols import normalize_symbol


@pytest.mark.parametrize("text", ["brk-b", "BRK/B", "BRK B", " BRK.B "])
def test_share_class_has_one_spelling(text):
    assert normalize_symbol(text) == "BRK.B"


@pytest.mark.parametrize("text", ["NA", "NAN", "TRUE"])
def test_symbol_that_resembles_a_literal_is_kept(text):
    assert normalize_symbol(text) == text


@pytest.mark.parametrize("text", ["", "TOOLONG", "BAC^B", "BRK.BB", "123", "ÄPL", "A\x00"])
def test_invalid_symbol_is_rejected(text):
    assert normalize_symbol(text) is None
