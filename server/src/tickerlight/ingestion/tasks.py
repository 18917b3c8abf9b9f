import logging
from datetime import timedelta

from celery import shared_task

from tickerlight.core.clock import get_current_time
from tickerlight.core.database import get_session
from tickerlight.core.settings import get_settings
from tickerlight.core.tasks import PeriodicTask, skip_if_running
from tickerlight.ingestion.candles import delete_expired_intraday_candles
from tickerlight.ingestion.derived_tables import refresh_derived_tables
from tickerlight.ingestion.files.importer import FileResult, import_file, list_pending_files
from tickerlight.ingestion.news_feeds import poll_feeds
from tickerlight.ingestion.splits import apply_all_due_splits
from tickerlight.market.sector_returns import refresh_sector_returns

logger = logging.getLogger(__name__)

FEED_POLL_INTERVAL = timedelta(minutes=2)


@shared_task
@skip_if_running
def import_bucket() -> None:
    """Import the new and changed files under MARKET_DATA_S3_URL."""
    session, location = get_session(), get_settings().market_data_s3_url
    if location is None:
        return
    stored_count = 0
    for file in list_pending_files(session, location):
        result = import_file(session, file, get_current_time())
        _log_result(file.uri, result)
        stored_count += result.stored_count
    if stored_count:
        refresh_derived_tables(session, get_current_time())


# A server that sends its headers byte by byte evades the timeout of a download.
@shared_task(time_limit=FEED_POLL_INTERVAL.seconds)
@skip_if_running
def poll_news_feeds() -> None:
    poll_feeds(get_session(), get_settings().news_feed_urls, get_current_time())


@shared_task
def apply_splits() -> None:
    session = get_session()
    apply_all_due_splits(session, get_current_time())
    session.commit()


@shared_task
def purge_intraday_candles() -> None:
    session = get_session()
    delete_expired_intraday_candles(session, timedelta(days=get_settings().intraday_retention_days))
    session.commit()


@shared_task
@skip_if_running
def recompute_sector_returns() -> None:
    session = get_session()
    refresh_sector_returns(session)
    session.commit()


def _log_result(uri: str, result: FileResult) -> None:
    for line_number, reason in result.skip_reasons_by_line.items():
        logger.info("Skipped file=%s line=%d: %s", uri, line_number, reason)
    if result.error:
        logger.error("Could not import file=%s: %s", uri, result.error)
    else:
        logger.info("Imported file=%s row_count=%d", uri, result.stored_count)


PERIODIC_TASKS = [
    PeriodicTask(import_bucket, timedelta(minutes=5)),
    PeriodicTask(poll_news_feeds, FEED_POLL_INTERVAL),
    PeriodicTask(apply_splits, timedelta(minutes=1)),
    PeriodicTask(purge_intraday_candles, timedelta(hours=1)),
    PeriodicTask(recompute_sector_returns, timedelta(hours=1)),
]
