"""Builders of ingest API items, and readers of what was stored."""

from sqlalchemy import select

from tests.support.clock import parse_eastern_time


def ingest_items(ingest_client, kind, *items):
    return ingest_client.post(f"/ingest/{kind}", json={"items": items}).json


def build_quote(price, eastern_time="2027-01-12 11:00", *, symbol="ACME", volume=1000):
    as_of = parse_eastern_time(eastern_time).isoformat()
    return {"symbol": symbol, "price": price, "volume": volume, "asOf": as_of}


def build_candle(trading_date, close, *, symbol="ACME", **fields):
    prices = dict.fromkeys("ohlc", close)
    return {"symbol": symbol, "t": trading_date, **prices, "v": 100, **fields}


def build_minute_candle(eastern_time, close):
    return build_candle(parse_eastern_time(eastern_time).isoformat(), close, interval="1m")


def fetch_quote(client, symbol="ACME"):
    [quote] = client.get("/quotes", query_string={"symbols": symbol}).json["items"]
    return quote


def select_rows(session, *columns):
    """Return the values of `columns` for every row of their table, in primary key order."""
    primary_key = columns[0].class_.__table__.primary_key
    return [tuple(row) for row in session.execute(select(*columns).order_by(*primary_key))]


def select_values(session, column):
    return [value for (value,) in select_rows(session, column)]
