"""SQL expressions for queries over many securities."""

from collections.abc import Iterable

from sqlalchemy import ColumnElement, Integer, SQLColumnExpression, any_, literal
from sqlalchemy.dialects.postgresql import ARRAY


def match_ids(column: SQLColumnExpression[int], ids: Iterable[int]) -> ColumnElement[bool]:
    """Return `column = ANY(ids)`. Unlike IN, it binds one parameter for any number of ids."""
    return column == any_(literal(list(ids), ARRAY(Integer)))
