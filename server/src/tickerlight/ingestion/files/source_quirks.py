"""Converts rows as their sources publish them to the fields of a record.

Each function edits `item` in place, or raises ValueError with the reason for skipping the row.
"""

import re
from datetime import datetime
from pathlib import PurePath
from typing import Any

from tickerlight.market.symbols import normalize_symbol

Item = dict[str, Any]

# Nasdaq Trader's exchange codes and market categories, and names in upper case.
_EXCHANGE_NAMES = {
    **dict.fromkeys(["Q", "G", "S", "NASDAQ"], "Nasdaq"),
    **dict.fromkeys(["N", "NYSE"], "NYSE"),
    **dict.fromkeys(["Z", "CBOE", "BATS"], "Cboe"),
    "A": "NYSE American",
    "P": "NYSE Arca",
    "V": "IEX",
}
_NON_STOCK_NAME = re.compile(
    r"\d%.*\b(preferred|notes|debentures)\b|\bpreferred stock$|\bwarrants?\b"
    r"|\b(units?|rights?), each\b|( - units?| rights?)$",
    re.IGNORECASE,
)
# "AAPL", Stooq's "aapl.us" and "aapl_us_d", Alpha Vantage's "daily_AAPL", a browser's "AAPL (1)".
_FILE_STEM = re.compile(r"(?:daily_)?(.*?)(?:[._]us(?:_d)?)?(?: \(\d+\))?", re.IGNORECASE)


def find_file_symbol(file_name: str) -> str | None:
    match = _FILE_STEM.fullmatch(PurePath(file_name).stem)
    return normalize_symbol(match[1].replace("_", ".")) if match else None


def adapt_listing(item: Item) -> None:
    if _is_yes(item.get("is_test_issue", "")):
        raise ValueError("test issue")
    if not _is_yes(item.get("is_etf", "")) and _NON_STOCK_NAME.search(item.get("name", "")):
        raise ValueError("preferred share, note, warrant, right or unit")
    exchange = item.get("exchange", "")
    item["exchange"] = _EXCHANGE_NAMES.get(exchange.upper(), exchange if len(exchange) > 1 else "")


def adapt_candle(item: Item) -> None:
    if item.get("period", "D").upper() != "D":
        raise ValueError(f"period must be D (daily), not {item['period']}")
    item["symbol"] = item.get("symbol", "").upper().removesuffix(".US")
    item["interval"] = "1m" if isinstance(item["t"], datetime) else "1d"


def adapt_split(item: Item) -> None:
    item["new_shares"], item["old_shares"] = item["ratio"]


def adapt_headline(item: Item) -> None:
    item["symbols"] = re.findall(r"[^\s,;|]+", item.get("symbol", ""))


def _is_yes(cell: str) -> bool:
    return cell.lower() in {"y", "yes", "true", "1"}
