"""Development entry point of the Celery worker and of beat."""

import gc

from dev.app import create_development_app

celery = create_development_app().extensions["celery"]
# Exempts the start-up heap from garbage collection, whose full passes would otherwise scan it.
gc.freeze()
