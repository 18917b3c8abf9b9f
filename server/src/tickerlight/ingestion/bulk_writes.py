"""Writes a batch of rows in one statement."""

from collections.abc import Callable, Mapping, Sequence
from functools import cache
from typing import Any

import psycopg
from psycopg import sql
from sqlalchemy import func
from sqlalchemy.dialects.postgresql import Insert
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from tickerlight.core.models import Base
from tickerlight.core.sql import build_reusable_insert, encode_rows

RowValues = dict[str, Any]
UpdateBuilder = Callable[[Insert], Mapping[str, object]]


def upsert_rows(
    session: Session,
    model: type[Base],
    rows: Sequence[RowValues],
    build_updates: UpdateBuilder = lambda _statement: {},
) -> None:
    """Insert `rows`, which have the same columns and distinct primary keys.

    A stored row takes the new values, except in the columns that `build_updates` returns.
    The statement is cached, so `build_updates` must be a module-level function.
    """
    if rows:
        statement = _build_upsert(model, tuple(rows[0]), build_updates)
        session.execute(statement, {"rows": encode_rows(rows)})


def merge_rows(session: Session, model: type[Base], rows: Sequence[RowValues]) -> None:
    """Upsert `rows` so that the latest non-null value of each column wins."""
    key_names = _list_key_names(model)
    rows_by_key: dict[tuple[object, ...], RowValues] = {}
    for row in rows:
        merged_row = rows_by_key.setdefault(tuple(row[name] for name in key_names), dict(row))
        merged_row.update({name: value for name, value in row.items() if value is not None})
    upsert_rows(session, model, list(rows_by_key.values()), _coalesce_with_stored_values)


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


@cache
def _build_upsert(
    model: type[Base], column_names: tuple[str, ...], build_updates: UpdateBuilder
) -> Insert:
    statement, key_names = build_reusable_insert(model, column_names), _list_key_names(model)
    values = {**statement.excluded, **build_updates(statement)}
    updates = {name: values[name] for name in column_names if name not in key_names}
    return statement.on_conflict_do_update(index_elements=key_names, set_=updates)


def _coalesce_with_stored_values(statement: Insert) -> Mapping[str, object]:
    return {
        name: func.coalesce(statement.excluded[name], stored_value)
        for name, stored_value in statement.table.c.items()
    }


def _list_key_names(model: type[Base]) -> list[str]:
    return [column.name for column in model.__table__.primary_key]
