"""The `flask --app dev.wsgi dev ...` commands."""

import shutil

import click
from flask.cli import AppGroup

from dev import databases
from dev.demo_account import seed_market_with_demo_account
from dev.settings import DevelopmentSettings, ImportedDataSettings, load_development_settings
from dev.simulation.feed import seed_market
from tickerlight.core.clock import get_current_time
from tickerlight.core.connectivity import find_database_failure, find_redis_failure
from tickerlight.core.database import get_session
from tickerlight.ingestion.commands import run_import
from tickerlight.migrate import migrate_database

commands = AppGroup("dev", help="Manage the development database.")


@commands.command("prepare")
@click.option("--seed/--no-seed", default=True, help="Load market data.")
@click.option("--demo/--no-demo", default=True, help="Create the demo login on simulated data.")
def prepare_database(seed: bool, demo: bool) -> None:
    """Create the database if it is absent, migrate it and load market data."""
    settings = load_development_settings()
    maintenance_url = databases.get_maintenance_url(settings.database_url)
    if failure := find_database_failure(maintenance_url) or find_redis_failure(settings.redis_url):
        raise SystemExit(failure)
    databases.create_database_if_absent(settings.database_url)
    _claim_database(settings)
    migrate_database(settings.database_url)
    if seed:
        _load_market_data(settings, demo)


@commands.command("drop-database")
def drop_database() -> None:
    """Drop the development database, with its Redis keys, clock offset and outboxes."""
    settings = load_development_settings()
    databases.drop_database(settings.database_url)
    databases.delete_redis_keys(settings.redis_url, settings.namespace)
    shutil.rmtree(settings.state_directory)


def _claim_database(settings: DevelopmentSettings) -> None:
    """Record the kind of market data in the database's comment, and refuse to mix two kinds."""
    stored_kind = databases.get_database_comment(settings.database_url)
    if stored_kind not in (None, settings.data_kind):
        raise click.ClickException(
            f"DATABASE_URL: database {settings.namespace} holds {stored_kind} and cannot take "
            f"{settings.data_kind}. Name another database, or unset DATABASE_URL."
        )
    databases.set_database_comment(settings.database_url, settings.data_kind)


def _load_market_data(settings: DevelopmentSettings, demo: bool) -> None:
    if isinstance(settings, ImportedDataSettings):
        run_import(str(settings.market_data_directory))
        return
    click.echo("Bringing the simulated market up to date")
    seed_database = seed_market_with_demo_account if demo else seed_market
    seed_database(get_session(), get_current_time())
