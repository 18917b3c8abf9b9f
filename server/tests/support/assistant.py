import json
import uuid

from tickerlight.market.directory import Company, CompanyDirectory


def post_question(client, thread, text, request_id=None, **options):
    body = {"requestId": str(request_id or uuid.uuid4()), "threadId": str(thread.id), "text": text}
    return client.post("/chat", json=body, **options)


def read_events(response):
    return [json.loads(line) for line in response.text.splitlines()]


def fetch_answer(client, thread, text, request_id=None):
    """Ask `text` and return the message of the last event."""
    return read_events(post_question(client, thread, text, request_id))[-1]["message"]


def find_card(answer, card_type):
    return next(card for card in answer["dataCards"] if card["type"] == card_type)


def count_remaining(client, quota="questions"):
    return client.get("/quotas").json[quota]["remaining"]


def build_directory(names_by_symbol):
    return CompanyDirectory(
        [
            Company(index, symbol, name, sector=None, is_etf=False, is_delisted=False, size=1e11)
            for index, (symbol, name) in enumerate(names_by_symbol.items())
        ]
    )
