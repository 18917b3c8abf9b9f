"""The keys that identify a story. They are hashes, because a URL can exceed an index entry."""

import re
import uuid
from datetime import datetime
from urllib.parse import parse_qsl, urlencode, urlsplit

from tickerlight.market.calendar import get_eastern_date


def compute_url_key(url: str) -> uuid.UUID:
    """Hash `url` without its scheme, trailing slash and campaign parameters."""
    parts = urlsplit(url)
    parameters = parse_qsl(parts.query, keep_blank_values=True)
    query = urlencode([(name, value) for name, value in parameters if not name.startswith("utm_")])
    canonical_parts = parts._replace(scheme="", path=parts.path.rstrip("/"), query=query)
    return uuid.uuid5(uuid.NAMESPACE_URL, canonical_parts.geturl())


def compute_text_key(text: str, published_at: datetime) -> uuid.UUID:
    """Hash the words of `text` with its date: a recurring title is a new story on another day."""
    words = re.findall(r"\w+", text.casefold())
    return uuid.uuid5(uuid.NAMESPACE_OID, f"{get_eastern_date(published_at)} {' '.join(words)}")
