"""Trains the sentiment model that the package ships."""
