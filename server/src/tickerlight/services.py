"""The replaceable dependencies that an entry point passes to `create_app`."""

from collections.abc import Mapping
from dataclasses import dataclass

from tickerlight.accounts.google import GoogleTokenVerifier
from tickerlight.accounts.mailer import Mailer
from tickerlight.assistant.language_model import LanguageModel
from tickerlight.billing.models import Store
from tickerlight.billing.receipts import ReceiptVerifier
from tickerlight.core.clock import Clock
from tickerlight.notifications.push_sender import PushSender


@dataclass(frozen=True)
class Services:
    clock: Clock
    mailer: Mailer
    google_token_verifier: GoogleTokenVerifier
    receipt_verifiers: Mapping[Store, ReceiptVerifier]
    push_sender: PushSender
    language_model: LanguageModel | None
