"""Parts of set-based statements, whose SQL text and parameter count do not grow with the batch."""

from collections.abc import Iterable, Mapping, Sequence
from typing import Any

from pydantic_core import to_json
from sqlalchemy import (
    ARRAY,
    JSON,
    ColumnElement,
    TableValuedAlias,
    any_,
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


def build_row_source(model: type[Base], rows: Sequence[Mapping[str, object]]) -> TableValuedAlias:
    """Return `rows` as a table with the column types of `model`, from a single JSON parameter.

    `rows` must not be empty, and all of them must have the same keys.
    """
    row_type: ColumnElement[None] = literal_column(f"NULL::{model.__tablename__}")
    rows_json = cast(literal(to_json(rows).decode()), JSON)
    return func.json_populate_recordset(row_type, rows_json).table_valued(*rows[0])


def build_bulk_insert(model: type[Base], rows: Sequence[Mapping[str, object]]) -> Insert:
    """Insert `rows` in order. A Python-side default is evaluated once for all of them."""
    return insert(model).from_select(list(rows[0]), build_row_source(model, rows).select())
