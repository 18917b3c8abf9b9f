"""Prices that `feed set-price` holds, in a file that the running feed reads on each tick."""

from decimal import Decimal
from pathlib import Path

from pydantic import TypeAdapter

_FILE_NAME = "held_prices.json"
_HELD_PRICES = TypeAdapter(dict[str, Decimal])


def read_held_prices(state_directory: Path) -> dict[str, Decimal]:
    path = state_directory / _FILE_NAME
    return _HELD_PRICES.validate_json(path.read_bytes()) if path.exists() else {}


def write_held_prices(state_directory: Path, prices_by_symbol: dict[str, Decimal]) -> None:
    temporary_path = state_directory / f"{_FILE_NAME}.tmp"
    temporary_path.write_bytes(_HELD_PRICES.dump_json(prices_by_symbol))
    temporary_path.replace(state_directory / _FILE_NAME)
