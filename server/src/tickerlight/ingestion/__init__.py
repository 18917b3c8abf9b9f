"""Market data from files, S3, the ingest API and news feeds."""
