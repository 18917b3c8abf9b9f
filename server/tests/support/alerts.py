import uuid

from tickerlight.alerts.tasks import announce_events, evaluate_alerts


def put_alert(client, alert_type="priceAbove", value=200, *, alert_id=None, **fields):
    body = {"symbol": "AAPL", "type": alert_type, "value": value, "active": True} | fields
    return client.put(f"/alerts/{alert_id or uuid.uuid4()}", json=body)


def list_alerts(client):
    return client.get("/alerts").json["items"]


def run_alert_tasks():
    evaluate_alerts()
    announce_events()


class ScriptedFeed:
    """Sends one symbol's records through the ingest API, at the time of the test's clock."""

    def __init__(self, ingest_client, clock):
        self.symbol = "AAPL"
        self._client = ingest_client
        self._clock = clock

    def ingest_record(self, kind, **fields):
        body = {"items": [{"symbol": self.symbol, **fields}]}
        rejections = self._client.post(f"/ingest/{kind}", json=body).json["rejected"]
        assert not rejections, rejections

    def ingest_prices(self, *prices):
        for price in prices:
            self.ingest_record("quotes", price=price, volume=1000, asOf=self._clock.now.isoformat())
            self._clock.advance_time(seconds=1)

    def evaluate_prices(self, *prices):
        """Run the alert tasks after each of `prices`."""
        for price in prices:
            self.ingest_prices(price)
            run_alert_tasks()
