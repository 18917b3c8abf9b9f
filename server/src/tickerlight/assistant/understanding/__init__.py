"""Turns a question into an intent, stocks, terms and a period."""
