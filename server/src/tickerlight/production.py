"""Constructs the application with the real services."""

from tickerlight.accounts.google import GoogleAuthTokenVerifier, GoogleSettings
from tickerlight.accounts.mailer import SmtpMailer, SmtpSettings
from tickerlight.app import create_app
from tickerlight.assistant.language_model import LanguageModelSettings, create_language_model
from tickerlight.core.api import Api
from tickerlight.core.clock import SystemClock
from tickerlight.core.settings import Settings, load_settings
from tickerlight.notifications.gateway import GatewayPushSender, PushGatewaySettings
from tickerlight.services import Services


class ProductionSettings(
    Settings, SmtpSettings, GoogleSettings, PushGatewaySettings, LanguageModelSettings
):
    """Every settings group, so that one error names all missing variables."""


def create_production_app() -> Api:
    settings = load_settings(ProductionSettings)
    services = Services(
        clock=SystemClock(),
        mailer=SmtpMailer(settings),
        google_token_verifier=GoogleAuthTokenVerifier(settings),
        push_sender=GatewayPushSender(settings),
        language_model=create_language_model(settings),
    )
    return create_app(settings, services)
