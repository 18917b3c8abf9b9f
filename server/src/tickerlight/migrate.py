"""Applies the migrations to DATABASE_URL: `python -m tickerlight.migrate`."""

from alembic import command
from alembic.config import Config

from tickerlight.core.settings import DatabaseSettings, load_settings


def build_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "tickerlight:migrations")
    return config


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


if __name__ == "__main__":
    migrate_database(load_settings(DatabaseSettings).database_url)
    print("The schema is up to date.")
