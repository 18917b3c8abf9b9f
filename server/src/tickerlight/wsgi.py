"""Production entry point of the API and of the `flask` commands."""

import gc

from tickerlight.assistant.warm_up import warm_up_assistant
from tickerlight.core.logs import configure_logging
from tickerlight.production import create_production_app

configure_logging()
app = create_production_app()
warm_up_assistant(app)
# Exempts the start-up heap from garbage collection, whose full passes would otherwise scan it.
gc.freeze()
