"""Settings, database, clock, errors and the HTTP and Celery plumbing."""
