"""Constructs the application with fakes in place of the external services."""

from dev import insight_routes
from dev.adjustable_clock import AdjustableClock
from dev.commands import commands as database_commands
from dev.fake_google_token_verifier import FakeGoogleTokenVerifier
from dev.fake_mailer import FakeMailer
from dev.fake_push_sender import FakePushSender
from dev.fake_receipt_verifier import FakeReceiptVerifier
from dev.routes import create_development_blueprint
from dev.settings import load_development_settings
from dev.simulation.commands import commands as feed_commands
from tickerlight import registry
from tickerlight.app import create_app
from tickerlight.assistant.language_model import create_language_model
from tickerlight.billing.models import Store
from tickerlight.core.api import Api
from tickerlight.services import Services


def create_development_app() -> Api:
    settings = load_development_settings()
    clock = AdjustableClock(settings.state_directory)
    mailer = FakeMailer(settings.state_directory)
    push_sender = FakePushSender(settings.state_directory)
    services = Services(
        clock=clock,
        mailer=mailer,
        google_token_verifier=FakeGoogleTokenVerifier(),
        receipt_verifiers={store: FakeReceiptVerifier(store) for store in Store},
        push_sender=push_sender,
        language_model=create_language_model(settings),
    )
    blueprint = create_development_blueprint(clock, mailer.outbox, push_sender.outbox)
    app = create_app(
        settings,
        services,
        public_blueprints=[*registry.PUBLIC_BLUEPRINTS, blueprint, insight_routes.blueprint],
        rate_limits=registry.RATE_LIMITS if settings.rate_limit_enabled else [],
    )
    app.cli.add_command(database_commands)
    app.cli.add_command(feed_commands)
    return app
