import os
from pathlib import Path
from typing import ClassVar

from pydantic import Field, SecretStr, field_validator

from tickerlight.assistant.language_model import LanguageModelSettings
from tickerlight.core.settings import CommaSeparated, Settings, load_settings

SERVER_DIRECTORY = Path(__file__).parents[1]


class DevelopmentSettings(Settings, LanguageModelSettings):
    """Adds defaults for the URLs and secrets that production requires."""

    data_kind: ClassVar[str]

    redis_url: str = "redis://127.0.0.1:6379/0"
    secret_key: SecretStr = SecretStr("development-secret-key-not-for-production")
    ingest_token: SecretStr = SecretStr("development-ingest-token")
    cors_origins: CommaSeparated[str] = Field(default=[r"^http://(localhost|127\.0\.0\.1):\d+$"])
    rate_limit_enabled: bool = True

    @property
    def state_directory(self) -> Path:
        """Holds the clock offset and the outboxes, which the API and the worker share."""
        return SERVER_DIRECTORY / ".dev-state" / self.namespace


class SimulatedDataSettings(DevelopmentSettings):
    data_kind = "simulated market data"

    database_url: str = "postgresql:///tickerlight_simulated"
    market_data_label: str | None = "Simulated prices"


class ImportedDataSettings(DevelopmentSettings):
    data_kind = "imported market data"

    database_url: str = "postgresql:///tickerlight_imported"
    market_data_directory: Path

    @field_validator("market_data_directory")
    @classmethod
    def resolve_directory(cls, directory: Path) -> Path:
        """Resolve `directory` against the repository root, where `npm run dev` is typed."""
        resolved = (SERVER_DIRECTORY.parent / directory).resolve()
        if not resolved.is_dir():
            raise ValueError(f"not a directory: {resolved}")
        return resolved


def load_development_settings() -> DevelopmentSettings:
    if os.environ.get("MARKET_DATA_DIRECTORY"):
        return load_settings(ImportedDataSettings)
    return load_settings(SimulatedDataSettings)
