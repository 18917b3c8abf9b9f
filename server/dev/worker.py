"""Development entry point of the Celery worker and of beat."""

from dev.app import create_development_app
from tickerlight.core.garbage_collection import tune_garbage_collector

celery = create_development_app().extensions["celery"]
tune_garbage_collector()
