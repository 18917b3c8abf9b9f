from dataclasses import asdict
from pathlib import Path

from dev.outbox import Outbox
from tickerlight.accounts.mailer import Email


class FakeMailer:
    """Records each e-mail and prints its subject, which holds the sign-in code."""

    def __init__(self, state_directory: Path) -> None:
        self.outbox = Outbox(state_directory / "emails.jsonl")

    def send_email(self, email: Email) -> None:
        self.outbox.append_items([asdict(email)])
        print(f"E-mail to {email.to}: {email.subject}", flush=True)
