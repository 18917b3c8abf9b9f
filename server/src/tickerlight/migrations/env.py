"""Alembic environment. It connects to DATABASE_URL unless the caller passes `database_url`."""

from alembic import context

import tickerlight.registry  # noqa: F401  Importing every domain registers its models.
from tickerlight.core.connectivity import find_database_failure
from tickerlight.core.database import create_database_engine
from tickerlight.core.models import Base
from tickerlight.core.settings import DatabaseSettings, load_settings

database_url = (
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)
if failure := find_database_failure(database_url):
    raise SystemExit(failure)

engine = create_database_engine(database_url)
with engine.begin() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()
engine.dispose()
