"""Production entry point of the Celery workers and of beat."""

from tickerlight.production import create_production_app

celery = create_production_app().extensions["celery"]
