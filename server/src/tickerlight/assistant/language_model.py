"""The client of an optional chat-completions server that the deployment runs."""

import threading
import time
from collections.abc import Generator, Iterator
from contextlib import suppress
from typing import Protocol

import requests
from flask import current_app
from pydantic import BaseModel, Field, SecretStr, ValidationError

from tickerlight.core.settings import EnvironmentSettings

ANSWER_TIMEOUT_SECONDS = 30
CONNECT_TIMEOUT_SECONDS = 3
MAX_TOKEN_COUNT = 400


class LanguageModelError(Exception):
    """The server is unreachable, refused the request or sent an invalid or incomplete stream."""


class LanguageModel(Protocol):
    def stream_completion(self, instructions: str, prompt: str) -> Generator[str, None, None]:
        """Yield fragments of the reply. Raise LanguageModelError or TimeoutError."""


class LanguageModelSettings(EnvironmentSettings):
    # The full URL of the endpoint, such as http://127.0.0.1:8080/v1/chat/completions.
    language_model_url: str | None = Field(default=None, pattern=r"^https?://", repr=False)
    language_model_name: str = "default"
    language_model_api_key: SecretStr | None = None
    language_model_timeout_seconds: float = Field(
        default=ANSWER_TIMEOUT_SECONDS, gt=0, le=ANSWER_TIMEOUT_SECONDS
    )


class _Delta(BaseModel):
    content: str | None = None


class _Choice(BaseModel):
    delta: _Delta = _Delta()
    finish_reason: str | None = None


class _Chunk(BaseModel):
    choices: list[_Choice]


class ChatCompletionsModel:
    def __init__(self, url: str, settings: LanguageModelSettings) -> None:
        self._url = url
        self._settings = settings

    def stream_completion(self, instructions: str, prompt: str) -> Generator[str, None, None]:
        timeout_seconds = self._settings.language_model_timeout_seconds
        deadline = time.monotonic() + timeout_seconds
        try:
            with self._post_request(instructions, prompt) as response:
                # The timeout of requests applies to each read, so a slow stream would outlast it.
                timer = threading.Timer(deadline - time.monotonic(), _abort_read, [response])
                timer.start()
                try:
                    yield from _read_fragments(response)
                finally:
                    timer.cancel()
        except (requests.RequestException, ValidationError, LanguageModelError) as error:
            if time.monotonic() >= deadline:
                raise TimeoutError(
                    f"no complete reply: timeout_seconds={timeout_seconds}"
                ) from None
            if isinstance(error, LanguageModelError):
                raise
            # The messages of these errors can hold the URL or the reply.
            raise LanguageModelError(type(error).__name__) from None

    def _post_request(self, instructions: str, prompt: str) -> requests.Response:
        api_key = self._settings.language_model_api_key
        return requests.post(
            self._url,
            json={
                "model": self._settings.language_model_name,
                "messages": [
                    {"role": "system", "content": instructions},
                    {"role": "user", "content": prompt},
                ],
                "max_tokens": MAX_TOKEN_COUNT,
                "stream": True,
            },
            headers={"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {},
            stream=True,
            allow_redirects=False,
            timeout=(CONNECT_TIMEOUT_SECONDS, self._settings.language_model_timeout_seconds),
        )


def create_language_model(settings: LanguageModelSettings) -> LanguageModel | None:
    url = settings.language_model_url
    return ChatCompletionsModel(url, settings) if url else None


def get_language_model() -> LanguageModel | None:
    language_model: LanguageModel | None = current_app.extensions["services"].language_model
    return language_model


def _read_fragments(response: requests.Response) -> Iterator[str]:
    """Yield the content of each server-sent event, up to the end marker."""
    if response.status_code != requests.codes.ok:
        raise LanguageModelError(f"status_code={response.status_code}")
    for line in response.iter_lines():
        if not line.startswith(b"data:"):
            continue
        data = line.removeprefix(b"data:").strip()
        if data == b"[DONE]":
            return
        for choice in _Chunk.model_validate_json(data).choices[:1]:
            if choice.finish_reason not in (None, "stop"):
                raise LanguageModelError("the reply was cut short")
            yield choice.delta.content or ""
    raise LanguageModelError("the stream ended without [DONE]")


def _abort_read(response: requests.Response) -> None:
    # These are raised if the response has finished in the meantime.
    with suppress(OSError, RuntimeError, ValueError):
        response.raw.shutdown()
