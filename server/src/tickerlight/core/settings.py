"""Settings, read from environment variables of the same name in upper case."""

from datetime import date
from typing import Annotated, TypeVar

from flask import current_app
from pydantic import BeforeValidator, Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url

ItemT = TypeVar("ItemT")


def _split_on_commas(value: object) -> object:
    if isinstance(value, str):
        return [item.strip() for item in value.split(",") if item.strip()]
    return value


CommaSeparated = Annotated[list[ItemT], NoDecode, BeforeValidator(_split_on_commas)]


class EnvironmentSettings(BaseSettings):
    """Base class of every settings group. An empty variable counts as unset."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)


class Settings(DatabaseSettings):
    """What `create_app` needs. Each external service declares its own settings group."""

    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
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
        raise SystemExit(f"Invalid settings. {'; '.join(problems)}") from None


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
