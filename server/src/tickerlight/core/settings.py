"""Settings, read from environment variables of the same name in upper case."""

import sys
from contextlib import suppress
from datetime import date
from typing import Annotated, TypeVar

from flask import current_app
from pydantic import AfterValidator, BeforeValidator, Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

# gunicorn stops if a worker exits with this status, and restarts it forever after status 1.
INVALID_SETTINGS_EXIT_STATUS = 4

ItemT = TypeVar("ItemT")


def _split_on_commas(value: object) -> object:
    if isinstance(value, str):
        return [item.strip() for item in value.split(",") if item.strip()]
    return value


def _validate_server_url(url: str) -> str:
    # The parser's own message quotes the rejected part, which can be the password.
    with suppress(ArgumentError):
        if "@" not in (make_url(url).host or ""):
            return url
    raise ValueError("the port must be a number, and the password must be percent-encoded")


CommaSeparated = Annotated[list[ItemT], NoDecode, BeforeValidator(_split_on_commas)]
ServerUrl = Annotated[str, AfterValidator(_validate_server_url)]


class EnvironmentSettings(BaseSettings):
    """Base class of every settings group. An empty variable counts as unset."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: ServerUrl = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)


class Settings(DatabaseSettings):
    """What `create_app` needs. Each external service declares its own settings group."""

    redis_url: ServerUrl = Field(pattern=r"^rediss?://", repr=False)
    secret_key: SecretStr = Field(min_length=32)
    ingest_token: SecretStr = Field(min_length=16)
    cors_origins: CommaSeparated[str] = []
    trusted_proxy_count: int = Field(default=0, ge=0)

    market_closures: CommaSeparated[date] = []
    market_data_label: str | None = None
    market_data_s3_url: str | None = Field(default=None, pattern=r"^s3://")
    quote_stale_seconds: int = Field(default=300, gt=0)
    intraday_retention_days: int = Field(default=14, gt=0)
    news_feed_urls: CommaSeparated[str] = []

    @property
    def namespace(self) -> str:
        """The prefix of every Redis key and channel, so that databases can share one Redis."""
        return make_url(self.database_url).database or "tickerlight"


SettingsT = TypeVar("SettingsT", bound=EnvironmentSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment, or exit with the names of invalid variables."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        print(f"Invalid settings. {'; '.join(problems)}", file=sys.stderr)
        raise SystemExit(INVALID_SETTINGS_EXIT_STATUS) from None


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
