from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from tickerlight.core.database import get_engine
from tickerlight.core.models import Base
from tickerlight.migrate import build_alembic_config, migrate_database


def test_migrations_build_the_schema_of_the_models(session):
    context = MigrationContext.configure(session.connection())

    assert compare_metadata(context, Base.metadata) == []


def test_downgrade_drops_every_table(app, database_url):
    command.downgrade(build_alembic_config(database_url), "base")
    table_names = inspect(get_engine()).get_table_names()
    migrate_database(database_url)

    assert table_names == ["alembic_version"]


def test_import_into_an_empty_database_names_the_migration_command(app, database_url):
    command.downgrade(build_alembic_config(database_url), "base")
    result = app.test_cli_runner().invoke(args="market import data")
    migrate_database(database_url)

    assert result.output.endswith("does not exist. Run: python -m tickerlight.migrate\n")
