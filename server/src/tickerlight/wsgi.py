"""Production entry point of the API and of the `flask` commands."""

import click

from tickerlight.assistant.warm_up import warm_up_assistant
from tickerlight.core.connectivity import log_connection_failures
from tickerlight.core.garbage_collection import tune_garbage_collector
from tickerlight.core.logs import configure_logging
from tickerlight.production import create_production_app

configure_logging()
app = create_production_app()

_is_command = click.get_current_context(silent=True) is not None
if not _is_command:
    log_connection_failures(app.extensions["settings"])
    warm_up_assistant(app)

tune_garbage_collector()
