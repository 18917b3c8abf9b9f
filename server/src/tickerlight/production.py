"""Constructs the application with the real services."""

from tickerlight.accounts.google import GoogleAuthTokenVerifier, GoogleSettings
from tickerlight.accounts.mailer import SmtpMailer, SmtpSettings
from tickerlight.app import create_app
from tickerlight.assistant.language_model import LanguageModelSettings, create_language_model
from tickerlight.billing.app_store import AppStoreSettings, AppStoreVerifier
from tickerlight.billing.models import Store
from tickerlight.billing.play_store import PlayStoreSettings, PlayStoreVerifier
from tickerlight.billing.receipts import ReceiptVerifier
from tickerlight.core.api import Api
from tickerlight.core.clock import SystemClock
from tickerlight.core.logs import redact_logged_exceptions
from tickerlight.core.settings import Settings, load_settings
from tickerlight.notifications.gateway import GatewayPushSender, PushGatewaySettings
from tickerlight.services import Services


class ProductionSettings(
    Settings,
    SmtpSettings,
    GoogleSettings,
    AppStoreSettings,
    PlayStoreSettings,
    PushGatewaySettings,
    LanguageModelSettings,
):
    """Every settings group, so that one error names all missing variables."""


def create_production_app() -> Api:
    settings = load_settings(ProductionSettings)
    redact_logged_exceptions()
    services = Services(
        clock=SystemClock(),
        mailer=SmtpMailer(settings),
        google_token_verifier=GoogleAuthTokenVerifier(settings),
        receipt_verifiers=_create_receipt_verifiers(settings),
        push_sender=GatewayPushSender(settings),
        language_model=create_language_model(settings),
    )
    return create_app(settings, services)


def _create_receipt_verifiers(settings: ProductionSettings) -> dict[Store, ReceiptVerifier]:
    """Create a verifier for each configured store. The receipts of any other store are refused."""
    verifiers: dict[Store, ReceiptVerifier] = {}
    if certificate_path := settings.app_store_root_certificate_path:
        verifiers[Store.APP_STORE] = AppStoreVerifier(settings, certificate_path.read_bytes())
    if service_account_path := settings.play_service_account_path:
        verifiers[Store.PLAY_STORE] = PlayStoreVerifier(settings, service_account_path)
    return verifiers
