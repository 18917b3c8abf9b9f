"""The base class and field types of request and response schemas."""

from datetime import date, datetime, timedelta
from decimal import Decimal
from typing import Annotated

from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    GetJsonSchemaHandler,
    GetPydanticSchema,
    PlainSerializer,
)
from pydantic.alias_generators import to_camel
from pydantic.json_schema import JsonSchemaValue
from pydantic_core import CoreSchema


class Schema(BaseModel):
    """snake_case in Python, camelCase in JSON. The class name is its name in openapi.json."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


def _reject_nul(text: str) -> str:
    if "\x00" in text:
        raise ValueError("text must not contain NUL characters")
    return text


def _reject_large_offset(value: date) -> date:
    offset = value.utcoffset() if isinstance(value, datetime) else None
    if offset and abs(offset) >= timedelta(hours=16):
        raise ValueError("UTC offset must be less than 16 hours")
    return value


def _build_number_schema(schema: CoreSchema, handler: GetJsonSchemaHandler) -> JsonSchemaValue:
    """Keep the number branch, with its bounds, of pydantic's number-or-string schema."""
    json_schema = handler(schema)
    branches: list[JsonSchemaValue] = json_schema.get("anyOf", [json_schema])
    return branches[0]


# PostgreSQL cannot store NUL. Annotate client text: Annotated[str, Field(max_length=9), NoNul].
NoNul = AfterValidator(_reject_nul)
# pydantic accepts larger UTC offsets than PostgreSQL does. Annotate each instant from a client.
StorableOffset = AfterValidator(_reject_large_offset)

JsonDecimal = Annotated[
    Decimal,
    PlainSerializer(float, return_type=float, when_used="json"),
    GetPydanticSchema(get_pydantic_json_schema=_build_number_schema),
]
