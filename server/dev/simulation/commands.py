"""The `flask --app dev.wsgi feed ...` commands."""

import logging
import time
from decimal import Decimal
from pathlib import Path

import click
import psycopg
from flask.cli import AppGroup
from pydantic import TypeAdapter, ValidationError
from sqlalchemy.exc import OperationalError

from dev.settings import SimulatedDataSettings
from dev.simulation.companies import COMPANIES
from dev.simulation.feed import FeedOptions, advance_market
from dev.simulation.price_holds import read_held_prices, write_held_prices
from dev.simulation.price_records import build_quotes
from dev.simulation.sessions import TICK_INTERVAL
from tickerlight.core.clock import get_current_time
from tickerlight.core.database import get_session
from tickerlight.core.formatting import format_price
from tickerlight.core.settings import get_settings
from tickerlight.ingestion.field_types import Price
from tickerlight.ingestion.quotes import ingest_quotes
from tickerlight.market.symbols import normalize_symbol

logger = logging.getLogger(__name__)

commands = AppGroup("feed", help="Run the simulated market feed.")


def _parse_symbol(text: str) -> str:
    symbol = normalize_symbol(text)
    if symbol is None or all(company.symbol != symbol for company in COMPANIES):
        raise ValueError(f"{text} is not a simulated symbol")
    return symbol


def _parse_price(text: str) -> Decimal:
    try:
        return TypeAdapter(Price).validate_python(text)
    except ValidationError as error:
        raise ValueError(error.errors()[0]["msg"]) from None


@commands.command("run")
def run_feed() -> None:
    """Catch up, then tick every 15 seconds. Does nothing with MARKET_DATA_DIRECTORY."""
    if not isinstance(get_settings(), SimulatedDataSettings):
        return
    click.echo(f"Simulating {len(COMPANIES)} securities; prices move during regular market hours.")
    while True:
        options = FeedOptions(held_prices=read_held_prices(_get_state_directory()))
        try:
            advance_market(get_session(), get_current_time(), options)
        except (OperationalError, psycopg.OperationalError) as error:
            get_session().rollback()
            logger.warning("Tick failed; the next one catches up: %s", type(error).__name__)
        time.sleep(TICK_INTERVAL.total_seconds())


@commands.command("set-price")
@click.argument("symbol", type=_parse_symbol)
@click.argument("price", type=_parse_price)
def set_price(symbol: str, price: Decimal) -> None:
    """Hold SYMBOL at PRICE. Outside regular hours this corrects the last close."""
    _apply_holds(symbol, read_held_prices(_get_state_directory()) | {symbol: price})
    click.echo(f"{symbol} is held at {format_price(price)} until `feed release-price {symbol}`.")


@commands.command("release-price")
@click.argument("symbol", type=_parse_symbol)
def release_price(symbol: str) -> None:
    """Return SYMBOL to its simulated price."""
    held_prices = read_held_prices(_get_state_directory())
    held_prices.pop(symbol, None)
    _apply_holds(symbol, held_prices)
    click.echo(f"{symbol} follows the simulation again.")


def _apply_holds(symbol: str, held_prices: dict[str, Decimal]) -> None:
    """Ingest the quote of `symbol` under `held_prices`, and save them for the running feed."""
    session, now = get_session(), get_current_time()
    quotes = [quote for quote in build_quotes(now, held_prices) if quote.symbol == symbol]
    if rejections := ingest_quotes(session, quotes, now):
        raise click.ClickException(f"the quote was rejected: {rejections[0]}")
    write_held_prices(_get_state_directory(), held_prices)
    session.commit()


def _get_state_directory() -> Path:
    settings = get_settings()
    if not isinstance(settings, SimulatedDataSettings):
        raise click.ClickException("MARKET_DATA_DIRECTORY is set, so no price is simulated")
    return settings.state_directory
