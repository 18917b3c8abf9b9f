"""Production entry point of the API and of the `flask` commands."""

from tickerlight.core.logs import configure_logging
from tickerlight.production import create_production_app

configure_logging()
app = create_production_app()
