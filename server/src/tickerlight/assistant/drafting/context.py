"""What an answer is written from."""

import uuid
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import cached_property

from sqlalchemy.orm import Session

from tickerlight.accounts.models import User
from tickerlight.assistant.drafting.stocks import Stock, load_stocks
from tickerlight.assistant.understanding.interpretation import Interpretation
from tickerlight.assistant.understanding.period_parsing import parse_period
from tickerlight.assistant.understanding.periods import Period, ReferenceDates
from tickerlight.market.calendar import get_eastern_date
from tickerlight.market.directory import CompanyDirectory
from tickerlight.market.securities import get_latest_trading_date

MAX_STOCK_COUNT = 4


@dataclass
class AnswerContext:
    session: Session
    user: User
    request_id: uuid.UUID
    now: datetime
    directory: CompanyDirectory
    question_text: str
    question: Interpretation
    thread_symbol: str | None
    # The thread's last few questions, newest first.
    recent_questions: Sequence[Interpretation] = ()
    # Whether the reader has just been given the definition, which the answer then leaves out.
    is_term_defined: bool = False

    @cached_property
    def stocks(self) -> list[Stock]:
        return self.load_stocks(self.question.symbols[:MAX_STOCK_COUNT])

    @property
    def stock(self) -> Stock:
        return self.stocks[0]

    @cached_property
    def dates(self) -> ReferenceDates:
        current_date = get_eastern_date(self.now)
        return ReferenceDates(get_latest_trading_date(self.session) or current_date, current_date)

    def get_period(self, default_text: str = "today") -> Period:
        """Return the period that the question names, or else that of `default_text`."""
        return parse_period(self.question.period_text or default_text, self.dates)

    def load_stocks(self, symbols: Iterable[str]) -> list[Stock]:
        return load_stocks(self.session, self.directory, symbols, self.now)
