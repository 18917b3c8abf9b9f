"""The application factory."""

from collections.abc import Sequence

from flask_cors import CORS
from flask_openapi.blueprint import APIBlueprint
from werkzeug.middleware.proxy_fix import ProxyFix

from tickerlight import registry
from tickerlight.accounts.authentication import init_authentication
from tickerlight.core.api import Api
from tickerlight.core.database import init_database
from tickerlight.core.error_handlers import register_error_handlers
from tickerlight.core.logs import init_request_logging
from tickerlight.core.rate_limits import RateLimit, init_rate_limits
from tickerlight.core.settings import Settings
from tickerlight.core.tasks import init_celery
from tickerlight.services import Services
from tickerlight.threads.sockets import init_live_updates


def create_app(
    settings: Settings,
    services: Services,
    *,
    public_blueprints: Sequence[APIBlueprint] = registry.PUBLIC_BLUEPRINTS,
    rate_limits: Sequence[RateLimit] = registry.RATE_LIMITS,
) -> Api:
    app = Api()
    app.extensions["settings"] = settings
    app.extensions["services"] = services
    init_database(app, settings.database_url)
    init_celery(app, settings, registry.PERIODIC_TASKS, registry.REALTIME_TASKS)

    for blueprint in [*public_blueprints, *registry.AUTHENTICATED_BLUEPRINTS]:
        app.register_api(blueprint)
    for command_group in registry.COMMAND_GROUPS:
        app.cli.add_command(command_group)

    # Request hooks run in this order; per-user rate limits need the authenticated user.
    init_request_logging(app)
    init_authentication(app, {blueprint.name for blueprint in public_blueprints})
    init_rate_limits(app, settings, rate_limits)
    register_error_handlers(app)
    CORS(app, origins=settings.cors_origins)

    init_live_updates(app)
    proxy_count = settings.trusted_proxy_count
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    return app
