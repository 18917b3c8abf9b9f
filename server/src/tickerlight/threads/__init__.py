"""Threads, messages, data cards and live updates."""
