"""The daily summary of a watchlist."""
