"""Verification of Google ID tokens."""

from typing import Protocol

import requests
from cachecontrol import CacheControl
from flask import current_app
from google.auth import exceptions, jwt
from pydantic import Field

from tickerlight.core.errors import InvalidRequestError, ServiceUnavailableError
from tickerlight.core.settings import CommaSeparated, EnvironmentSettings

GOOGLE_ISSUERS = ("accounts.google.com", "https://accounts.google.com")
CLOCK_SKEW_SECONDS = 30
REQUEST_TIMEOUT_SECONDS = 10


class InvalidGoogleTokenError(InvalidRequestError):
    def __init__(self) -> None:
        super().__init__("Google couldn’t confirm this sign-in.", code="invalidGoogleToken")


class GoogleUnavailableError(ServiceUnavailableError):
    def __init__(self) -> None:
        super().__init__("Google sign-in isn’t available right now. Use e-mail instead.")


class GoogleTokenVerifier(Protocol):
    def verify_id_token(self, id_token: str) -> str:
        """Return the verified e-mail address in `id_token`, or raise InvalidGoogleTokenError."""


class GoogleSettings(EnvironmentSettings):
    google_client_ids: CommaSeparated[str] = Field(default_factory=list)
    google_certificates_url: str = "https://www.googleapis.com/oauth2/v1/certs"


class GoogleAuthTokenVerifier:
    def __init__(self, settings: GoogleSettings) -> None:
        self._settings = settings
        # Reuses the certificates for as long as Google's Cache-Control header allows.
        self._http = CacheControl(requests.Session())

    def verify_id_token(self, id_token: str) -> str:
        if not self._settings.google_client_ids:
            raise GoogleUnavailableError
        certificates = self._fetch_certificates()
        try:
            claims = jwt.decode(
                id_token,
                certificates,
                audience=self._settings.google_client_ids,
                clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
            )
        except (ValueError, TypeError, exceptions.GoogleAuthError):
            raise InvalidGoogleTokenError from None
        # jwt.decode checks the signature, audience and expiry, but none of these claims.
        is_verified = claims.get("email_verified") is True and "email" in claims
        if claims.get("iss") not in GOOGLE_ISSUERS or not is_verified:
            raise InvalidGoogleTokenError
        return str(claims["email"])

    def _fetch_certificates(self) -> dict[str, str]:
        try:
            response = self._http.get(
                self._settings.google_certificates_url, timeout=REQUEST_TIMEOUT_SECONDS
            )
            response.raise_for_status()
            return dict(response.json())
        except requests.RequestException as error:
            raise GoogleUnavailableError from error


def get_google_token_verifier() -> GoogleTokenVerifier:
    verifier: GoogleTokenVerifier = current_app.extensions["services"].google_token_verifier
    return verifier
