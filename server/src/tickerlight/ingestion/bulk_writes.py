"""Writes a batch of rows in one statement."""

from collections.abc import Callable, Mapping, Sequence
from typing import Any

import psycopg
from psycopg import sql
from sqlalchemy import func
from sqlalchemy.dialects.postgresql import Insert
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from tickerlight.core.models import Base
from tickerlight.core.sql import build_bulk_insert

RowValues = dict[str, Any]


def upsert_rows(
    session: Session,
    model: type[Base],
    rows: Sequence[RowValues],
    build_updates: Callable[[Insert], Mapping[str, object]] = lambda _statement: {},
) -> None:
    """Insert `rows`, which have the same columns and distinct primary keys.

    A stored row takes the new values, except in the columns that `build_updates` returns.
    """
    if not rows:
        return
    column_names, key_names = list(rows[0]), _list_key_names(model)
    statement = build_bulk_insert(model, rows)
    updates = {name: statement.excluded[name] for name in column_names if name not in key_names}
    session.execute(
        statement.on_conflict_do_update(
            index_elements=key_names, set_={**updates, **build_updates(statement)}
        )
    )


def merge_rows(session: Session, model: type[Base], rows: Sequence[RowValues]) -> None:
    """Upsert `rows` so that the latest non-null value of each column wins."""
    key_names = _list_key_names(model)
    rows_by_key: dict[tuple[object, ...], RowValues] = {}
    for row in rows:
        merged_row = rows_by_key.setdefault(tuple(row[name] for name in key_names), dict(row))
        merged_row.update({name: value for name, value in row.items() if value is not None})

    def build_updates(statement: Insert) -> Mapping[str, object]:
        return {
            name: func.coalesce(statement.excluded[name], statement.table.c[name])
            for name in rows[0]
            if name not in key_names
        }

    upsert_rows(session, model, list(rows_by_key.values()), build_updates)


def copy_rows(session: Session, model: type[Base], rows: Sequence[RowValues]) -> None:
    """Insert `rows`, none of which is stored yet, with COPY: twice as fast as an upsert."""
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(model.__tablename__), sql.SQL(", ").join(map(sql.Identifier, rows[0]))
    )
    connection = session.connection().connection.driver_connection
    assert isinstance(connection, psycopg.Connection)
    try:
        with connection.cursor() as cursor, cursor.copy(statement) as copy:
            for row in rows:
                copy.write_row(tuple(row.values()))
    except psycopg.OperationalError as error:
        # SQLAlchemy does both for its own statements, but COPY bypasses it.
        session.connection().invalidate()
        raise OperationalError("COPY", None, error) from error


def _list_key_names(model: type[Base]) -> list[str]:
    return [column.name for column in model.__table__.primary_key]
