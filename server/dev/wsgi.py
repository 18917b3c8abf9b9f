"""Development entry point of the API and of the `flask` commands."""

import logging

from dev.app import create_development_app
from tickerlight.assistant.warm_up import warm_up_assistant
from tickerlight.core.garbage_collection import tune_garbage_collector
from tickerlight.core.logs import configure_logging

# The access log would scroll Expo's QR code out of the shared terminal.
configure_logging(logging.WARNING)
app = create_development_app()
warm_up_assistant(app)
tune_garbage_collector()
