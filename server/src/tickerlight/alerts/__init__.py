"""Price, move and earnings alerts."""
