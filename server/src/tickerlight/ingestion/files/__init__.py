"""Reads market data files from a directory or an S3 prefix."""
