"""The limits of the free tier."""
