from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from dev.databases import build_alembic_config, migrate_database
from tickerlight.core.database import get_engine
from tickerlight.core.models import Base


def test_migrations_build_the_schema_of_the_models(session):
    context = MigrationContext.configure(session.connection())

    assert compare_metadata(context, Base.metadata) == []


def test_downgrade_drops_every_table(app, database_url):
    command.downgrade(build_alembic_config(database_url), "base")
    table_names = inspect(get_engine()).get_table_names()
    migrate_database(database_url)

    assert table_names == ["alembic_version"]
