"""Securities, prices, fundamentals and the exchange calendar."""
