"""Plain-English screens over per-security metrics."""
