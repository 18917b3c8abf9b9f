from typing import Protocol

from tickerlight.core.settings import EnvironmentSettings


class LanguageModel(Protocol):
    pass


class LanguageModelSettings(EnvironmentSettings):
    language_model_url: str | None = None


def create_language_model(settings: LanguageModelSettings) -> LanguageModel | None:
    return None
