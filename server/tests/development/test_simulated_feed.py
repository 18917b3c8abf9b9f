from dataclasses import replace
from datetime import timedelta

import pytest
from sqlalchemy import select

from dev import settings as development_settings
from dev.simulation.commands import commands
from dev.simulation.feed import FeedOptions, advance_market, seed_market
from dev.simulation.price_holds import read_held_prices
from tests.support.alerts import put_alert, run_alert_tasks
from tests.support.ingestion import fetch_quote, select_values
from tickerlight.market.models import QuarterlyFinancials, Security
from tickerlight.threads.models import Message

OPTIONS = FeedOptions(history=timedelta(days=5), backfills_intraday=False)


@pytest.fixture
def settings(settings, tmp_path, monkeypatch):
    monkeypatch.setattr(development_settings, "SERVER_DIRECTORY", tmp_path)
    simulated_settings = development_settings.SimulatedDataSettings(**dict(settings))
    simulated_settings.state_directory.mkdir(parents=True)
    return simulated_settings


@pytest.fixture(autouse=True)
def seeded_market(session, clock):
    seed_market(session, clock.now, OPTIONS)


def run_feed_command(app, *arguments):
    return app.test_cli_runner().invoke(commands, arguments, catch_exceptions=False)


def test_tick_moves_the_price(session, clock, client):
    seeded_price = fetch_quote(client, "AAPL")["price"]
    clock.advance_time(minutes=1)

    advance_market(session, clock.now, OPTIONS)

    assert fetch_quote(client, "AAPL")["price"] != seeded_price


def test_restart_fills_the_missed_trading_days(session, clock, client):
    clock.set_eastern_time("2027-01-18 12:00")

    advance_market(session, clock.now, OPTIONS)

    candles = client.get("/candles?symbol=AAPL").json["items"]
    assert [candle["t"][-2:] for candle in candles] == ["07", "08", "11", "12", "13", "14", "15"]


def test_report_brings_fundamentals_and_the_next_report_date(session, clock, client):
    clock.set_eastern_time("2027-01-29 17:00")

    advance_market(session, clock.now, OPTIONS)

    symbol = session.scalar(select(Security.symbol).join(QuarterlyFinancials))
    fundamentals = client.get(f"/fundamentals?symbol={symbol}").json
    assert fundamentals["marketCap"] > 0
    assert fundamentals["nextEarningsDate"].startswith("2027-04")


@pytest.mark.parametrize("eastern_time", ["2027-01-12 11:00", "2027-01-16 03:00"])
def test_set_price_fires_an_alert_at_any_hour(app, session, clock, client, eastern_time):
    clock.set_eastern_time(eastern_time)
    run_feed_command(app, "set-price", "AAPL", "198")
    put_alert(client, "priceAbove", 200)

    run_feed_command(app, "set-price", "aapl", "201")
    run_alert_tasks()

    assert select_values(session, Message.title) == ["AAPL rose above $200.00"]


@pytest.mark.parametrize("eastern_time", ["2027-01-12 11:05", "2027-01-13 17:00"])
def test_held_price_survives_ticks_and_closes(app, session, clock, client, settings, eastern_time):
    run_feed_command(app, "set-price", "AAPL", "198")
    clock.set_eastern_time(eastern_time)

    held_prices = read_held_prices(settings.state_directory)
    advance_market(session, clock.now, replace(OPTIONS, held_prices=held_prices))

    assert fetch_quote(client, "AAPL")["price"] == 198


def test_release_restores_the_simulated_price(app, client):
    simulated_price = fetch_quote(client, "AAPL")["price"]
    run_feed_command(app, "set-price", "AAPL", "198")

    run_feed_command(app, "release-price", "AAPL")

    assert fetch_quote(client, "AAPL")["price"] == simulated_price


@pytest.mark.parametrize(
    ("symbol", "price", "expected_message"),
    [("NOPE", "1", "NOPE is not a simulated symbol"), ("AAPL", "0", "greater than or equal to")],
)
def test_set_price_names_a_bad_argument(app, symbol, price, expected_message):
    assert expected_message in run_feed_command(app, "set-price", symbol, price).stderr
