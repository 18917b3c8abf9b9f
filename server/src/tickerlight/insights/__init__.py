"""Calls on watched securities and their grading."""
