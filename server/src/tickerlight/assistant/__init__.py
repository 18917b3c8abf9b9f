"""Answers whose numbers cite data cards."""
