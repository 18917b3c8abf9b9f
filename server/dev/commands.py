"""The `flask --app dev.wsgi dev ...` commands."""

import shutil

import click
from flask.cli import AppGroup

from dev import databases
from dev.settings import load_development_settings
from tickerlight.core.connectivity import check_database_connection, check_redis_connection

commands = AppGroup("dev", help="Manage the development database.")


@commands.command("prepare")
@click.option("--seed/--no-seed", default=True, help="Load market data (the default) or none.")
def prepare_database(seed: bool) -> None:
    """Create the database if it is absent, migrate it and load market data."""
    settings = load_development_settings()
    check_database_connection(databases.get_maintenance_url(settings.database_url))
    check_redis_connection(settings.redis_url)
    databases.create_database_if_absent(settings.database_url)
    databases.migrate_database(settings.database_url)


@commands.command("drop-database")
def drop_database() -> None:
    """Drop the development database, its clock offset and its outboxes."""
    settings = load_development_settings()
    databases.drop_database(settings.database_url)
    shutil.rmtree(settings.state_directory)
