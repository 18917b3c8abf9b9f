"""Polls RSS and Atom feeds."""

import io
import logging
import re
import time
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor, as_completed
from datetime import datetime

import feedparser
import requests
from sqlalchemy.orm import Session
from urllib3.exceptions import HTTPError as TransportError

from tickerlight.ingestion import kinds

logger = logging.getLogger(__name__)

# Limits each wait for the server, and also the download as a whole.
FEED_TIMEOUT_SECONDS = 10.0
MAX_FEED_BYTES = 5 * 1024 * 1024
MAX_CONCURRENT_DOWNLOADS = 8
_CHUNK_BYTES = 64 * 1024


class FeedError(Exception):
    """A feed could not be read. The message omits its URL, which may hold a token."""


def poll_feeds(session: Session, urls: Sequence[str], now: datetime) -> None:
    """Store and commit each feed's headlines. A feed that fails is logged and skipped."""
    with ThreadPoolExecutor(MAX_CONCURRENT_DOWNLOADS) as executor:
        indexes = {executor.submit(_download_feed, url): index for index, url in enumerate(urls)}
        for download in as_completed(indexes):
            index = indexes[download]
            try:
                items = parse_feed(download.result())
            except FeedError as error:
                logger.warning("NEWS_FEED_URLS[%d] failed: %s", index, error)
                continue
            rejections = kinds.NEWS.ingest_items(session, items, now)
            session.commit()
            for reason in set(rejections.values()):
                logger.warning("NEWS_FEED_URLS[%d] has a rejected entry: %s", index, reason)


def parse_feed(content: bytes) -> list[dict[str, str | None]]:
    # feedparser would treat plain bytes as the name of a file to open.
    feed = feedparser.parse(io.BytesIO(content))
    if not feed.get("version"):
        raise FeedError("the response is neither RSS nor Atom")
    return [_build_item(entry) for entry in feed.entries[: kinds.MAX_BATCH_SIZE]]


def _download_feed(url: str) -> bytes:
    deadline = time.monotonic() + FEED_TIMEOUT_SECONDS
    headers = {"User-Agent": "Tickerlight"}
    try:
        with requests.get(
            url, headers=headers, timeout=FEED_TIMEOUT_SECONDS, stream=True
        ) as response:
            if not response.ok:
                raise FeedError(f"HTTP status {response.status_code}")
            return _read_body(response, deadline)
    except (requests.RequestException, TransportError) as error:
        raise FeedError(type(error).__name__) from None


def _read_body(response: requests.Response, deadline: float) -> bytes:
    content = bytearray()
    # Unlike iter_content, read1 returns what has arrived, so a slow server cannot evade `deadline`.
    while chunk := response.raw.read1(_CHUNK_BYTES, decode_content=True):
        content += chunk
        if len(content) > MAX_FEED_BYTES:
            raise FeedError(f"the response exceeds {MAX_FEED_BYTES} bytes")
        if time.monotonic() > deadline:
            raise FeedError(f"the download exceeds {FEED_TIMEOUT_SECONDS} seconds")
    return bytes(content)


def _build_item(entry: feedparser.FeedParserDict) -> dict[str, str | None]:
    utc_time = entry.get("published_parsed") or entry.get("updated_parsed")
    link = entry.get("link", "")
    # A feed's own title is often a section, such as "Economy", so the site names the source.
    site = re.match(r"https?://(?:www\.)?([^/?#]+)", link)
    return {
        "headline": entry.get("title"),
        "source": entry.get("source", {}).get("title") or (site[1] if site else None),
        "publishedAt": time.strftime("%Y-%m-%dT%H:%M:%SZ", utc_time) if utc_time else None,
        "url": link,
    }
