"""The declarative base and the column types that the domains share."""

import enum
import uuid
from datetime import datetime
from decimal import Decimal
from typing import Annotated

from sqlalchemy import DateTime, Enum, MetaData, Numeric, Text
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

UuidPrimaryKey = Annotated[uuid.UUID, mapped_column(primary_key=True, default=uuid.uuid4)]


def _list_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    registry = registry(
        metadata=metadata,
        type_annotation_map={
            str: Text(),
            datetime: DateTime(timezone=True),
            Decimal: Numeric(),
            # VARCHAR instead of a native enum, so that a new member needs no migration.
            enum.StrEnum: Enum(
                enum.StrEnum, native_enum=False, length=40, values_callable=_list_enum_values
            ),
        },
    )
