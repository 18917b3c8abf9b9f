"""Development entry point of the API and of the `flask` commands."""

import gc
import logging

from dev.app import create_development_app
from tickerlight.assistant.warm_up import warm_up_assistant
from tickerlight.core.logs import configure_logging

# The access log would scroll Expo's QR code out of the shared terminal.
configure_logging(logging.WARNING)
app = create_development_app()
warm_up_assistant(app)
# Exempts the start-up heap from garbage collection, whose full passes would otherwise scan it.
gc.freeze()
