"""Production entry point of the Celery workers and of beat."""

import gc

from tickerlight.production import create_production_app

celery = create_production_app().extensions["celery"]
# Exempts the start-up heap from garbage collection, whose full passes would otherwise scan it.
gc.freeze()
