"""Production entry point of the Celery workers and of beat."""

from celery.signals import setup_logging

from tickerlight.core.connectivity import log_connection_failures
from tickerlight.core.garbage_collection import tune_garbage_collector
from tickerlight.core.logs import configure_logging
from tickerlight.production import create_production_app

flask_app = create_production_app()
celery = flask_app.extensions["celery"]


@setup_logging.connect
def start_logging(loglevel: int, **_options: object) -> None:
    """Replace Celery's logging setup with that of the API."""
    configure_logging(loglevel)
    log_connection_failures(flask_app.extensions["settings"])


tune_garbage_collector()
