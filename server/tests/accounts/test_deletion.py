import uuid
from datetime import UTC, date, datetime

import pytest
from sqlalchemy import ARRAY, JSON, Enum, select

from tests.support.accounts import create_client, create_token
from tests.support.database import count_rows
from tests.support.market import create_stock
from tests.support.threads import create_device, deliver_pushes, post_message
from tickerlight.accounts.tasks import purge_deleted_accounts
from tickerlight.core.models import Base

SAMPLE_VALUES_BY_TYPE = {
    uuid.UUID: uuid.uuid4(),
    date: date(2027, 1, 12),
    datetime: datetime(2027, 1, 12, tzinfo=UTC),
}


def list_user_owned_tables():
    """Return, parents first, each table with a user_id or a chain of foreign keys to users."""
    tables = [Base.metadata.tables["users"]]
    for table in Base.metadata.sorted_tables:
        if "user_id" in table.c or any(key.column.table in tables for key in table.foreign_keys):
            tables.append(table)
    return tables


def build_sample_value(session, column):
    if column.foreign_keys:
        [foreign_key] = column.foreign_keys
        populate_table(session, foreign_key.column.table)
        return session.scalar(select(foreign_key.column))
    if isinstance(column.type, Enum):
        return column.type.enums[0]
    if isinstance(column.type, ARRAY | JSON):
        return []
    python_type = column.type.python_type
    return SAMPLE_VALUES_BY_TYPE.get(python_type) or python_type(1)


def populate_table(session, table):
    if count_rows(session, table) == 0:
        row = {column.name: build_sample_value(session, column) for column in table.c}
        session.execute(table.insert().values(row))


@pytest.fixture
def populated_tables(session, client):
    """Every user-owned table, each with a row of the only user."""
    tables = list_user_owned_tables()
    for table in tables:
        populate_table(session, table)
    session.commit()
    return tables


def sign_in_again(app, email):
    response = app.test_client().post("/auth/google", json={"idToken": f"fake-google:{email}"})
    return create_client(app, response.json["token"])


def test_purge_empties_every_user_owned_table(client, session, populated_tables):
    client.delete("/account")

    purge_deleted_accounts()

    assert [table.name for table in populated_tables if count_rows(session, table)] == []


def test_purge_keeps_the_rows_of_other_users(session, populated_tables, other_client):
    other_client.delete("/account")

    purge_deleted_accounts()

    assert [table.name for table in populated_tables if count_rows(session, table) != 1] == []


def test_deletion_revokes_the_tokens_of_other_devices(app, client, session, user):
    second_client = create_client(app, create_token(session, user))

    client.delete("/account")

    assert second_client.get("/account").status_code == 401


def test_deletion_cancels_pending_pushes(client, session, user, push_sender):
    create_device(session, user)
    post_message(session, user)

    client.delete("/account")

    assert deliver_pushes(push_sender) == []


def test_signing_in_before_the_purge_gives_an_empty_account(app, client, session, user):
    client.put(f"/watchlist/{create_stock(session).symbol}")
    client.delete("/account")

    new_client = sign_in_again(app, user.email)

    assert new_client.get("/watchlist").json["items"] == []
