"""The replaceable dependencies that an entry point passes to `create_app`."""

from dataclasses import dataclass

from tickerlight.accounts.google import GoogleTokenVerifier
from tickerlight.accounts.mailer import Mailer
from tickerlight.assistant.language_model import LanguageModel
from tickerlight.core.clock import Clock
from tickerlight.notifications.push_sender import PushSender


@dataclass(frozen=True)
class Services:
    clock: Clock
    mailer: Mailer
    google_token_verifier: GoogleTokenVerifier
    push_sender: PushSender
    language_model: LanguageModel | None
