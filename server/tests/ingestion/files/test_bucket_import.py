import boto3
import pytest
from moto import mock_aws

from tests.support.ingestion import select_values
from tickerlight.ingestion.files.importer import ImportLocationError
from tickerlight.ingestion.tasks import import_bucket
from tickerlight.market.models import DailyCandle


@pytest.fixture(autouse=True)
def bucket(app, settings):
    settings.market_data_s3_url = "s3://market/live"
    with mock_aws():
        yield boto3.resource("s3", region_name="us-east-1").create_bucket(Bucket="market")


def put_candle(bucket, close, key="live/candles/ACME.csv"):
    body = f"date,open,high,low,close,volume\n2027-01-11,{close},{close},{close},{close},100"
    bucket.put_object(Key=key, Body=body)


def test_only_objects_under_the_prefix_are_imported(bucket, session):
    put_candle(bucket, 50)
    put_candle(bucket, 60, key="live-archive/candles/OLD.csv")

    import_bucket()

    assert select_values(session, DailyCandle.close) == [50]


def test_changed_object_is_imported_again(bucket, session):
    put_candle(bucket, 50)
    import_bucket()
    put_candle(bucket, 51)

    import_bucket()

    assert select_values(session, DailyCandle.close) == [51]


def test_unchanged_object_is_not_imported_again(bucket, session, clock):
    put_candle(bucket, 50)
    first_import_time = clock.now
    import_bucket()
    clock.advance_time(minutes=5)

    import_bucket()

    assert select_values(session, DailyCandle.stored_at) == [first_import_time]


def test_unusable_object_is_logged_and_does_not_stop_the_next(bucket, session, caplog):
    bucket.put_object(Key="live/candles/AAA.csv", Body=b"\xff")
    put_candle(bucket, 50)

    import_bucket()

    assert "Could not import file=s3://market/live/candles/AAA.csv" in caplog.text
    assert select_values(session, DailyCandle.close) == [50]


def test_missing_bucket_is_named_in_the_error(settings):
    settings.market_data_s3_url = "s3://absent"

    with pytest.raises(ImportLocationError, match="cannot list s3://absent"):
        import_bucket()
