"""Parts of set-based statements, whose SQL text and parameter count do not grow with the batch."""

from collections.abc import Iterable, Mapping, Sequence
from typing import Any

from pydantic_core import to_json
from sqlalchemy import (
    ARRAY,
    JSON,
    ColumnElement,
    TableValuedAlias,
    Text,
    any_,
    bindparam,
    cast,
    func,
    literal,
    literal_column,
)
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.orm import InstrumentedAttribute

from tickerlight.core.models import Base


def equals_any(column: InstrumentedAttribute[Any], values: Iterable[object]) -> ColumnElement[bool]:
    """Return `column IN values`, with a single array parameter."""
    return column == any_(literal(list(values), ARRAY(column.type)))


def encode_rows(rows: Sequence[Mapping[str, object]]) -> str:
    """Return the JSON of `rows`, which must not be empty and must all have the same keys."""
    return to_json(rows).decode()


def build_row_source(model: type[Base], rows: Sequence[Mapping[str, object]]) -> TableValuedAlias:
    """Return `rows` as a table with the column types of `model`, from a single JSON parameter."""
    return _decode_rows(model, list(rows[0]), literal(encode_rows(rows)))


def build_bulk_insert(model: type[Base], rows: Sequence[Mapping[str, object]]) -> Insert:
    """Insert `rows` in order. A Python-side default is evaluated once for all of them."""
    return insert(model).from_select(list(rows[0]), build_row_source(model, rows).select())


def build_reusable_insert(model: type[Base], column_names: Sequence[str]) -> Insert:
    """Return a bulk insert whose `rows` parameter takes the result of `encode_rows`."""
    source = _decode_rows(model, column_names, bindparam("rows", type_=Text))
    statement = insert(model).from_select(column_names, source.select())
    # By default, a session takes the parameters of an insert for the values of a row.
    return statement.execution_options(dml_strategy="raw")


def _decode_rows(
    model: type[Base], column_names: Sequence[str], rows_json: ColumnElement[str]
) -> TableValuedAlias:
    row_type: ColumnElement[None] = literal_column(f"NULL::{model.__tablename__}")
    return func.json_populate_recordset(row_type, cast(rows_json, JSON)).table_valued(*column_names)
