"""Devices and push delivery."""
