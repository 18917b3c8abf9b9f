"""What the assistant takes a question to mean."""

import re
from datetime import date

from pydantic import BaseModel

from tickerlight.assistant.intents import Intent

# Intents that are always about a stock.
STOCK_INTENTS = frozenset(
    {
        Intent.EXPLAIN_MOVE,
        Intent.QUOTE,
        Intent.PERFORMANCE,
        Intent.TECHNICALS,
        Intent.FUNDAMENTALS,
        Intent.EARNINGS,
        Intent.NEWS,
        Intent.COMPARE,
        Intent.CREATE_ALERT,
        Intent.EDIT_WATCHLIST,
    }
)
# The variant of advice and prediction that concerns no particular stock.
GENERAL_VARIANT = "general"


class Interpretation(BaseModel):
    intent: Intent
    variant: str = ""
    # The question, with its companies masked. A follow-up keeps the text that it continues.
    text: str = ""
    symbols: list[str] = []
    unknown_names: list[str] = []
    # Keys of the glossary.
    terms: list[str] = []
    period_text: str | None = None
    # The intents to offer as choices. Empty unless the classifier is unsure.
    alternatives: list[Intent] = []
    # The two questions of "What is its P/E and when does it report?"; empty for one question.
    clauses: list["Interpretation"] = []
    # Whether the question is "Is that good?" about the previous answer.
    is_assessment: bool = False
    # The unmasked text of a screen, including that of the screen that it refines.
    screen_query: str = ""
    # Copied from the AnswerDraft, for the next question to refer to.
    listed_symbols: list[str] = []
    answer_date: date | None = None

    @property
    def accepts_stock(self) -> bool:
        if self.intent in (Intent.ADVICE, Intent.PREDICTION, Intent.INSIGHT_STATISTICS):
            return self.variant != GENERAL_VARIANT
        return self.intent in STOCK_INTENTS

    @property
    def lacks_stock(self) -> bool:
        return self.intent in STOCK_INTENTS and not self.symbols

    @property
    def expects_yes_or_no(self) -> bool:
        starts_with_verb = self.matches_pattern(r"^(is|are|was|were|did|does|do|has|have)(?! you)")
        return starts_with_verb and not self.matches_pattern("or|not|why|how|what|when")

    @property
    def means_latest_quarter(self) -> bool:
        return bool(re.search("(last|past|previous|this|the) quarter$", self.period_text or ""))

    def matches_pattern(self, pattern: str) -> bool:
        """Return whether `pattern` matches whole words of the question, in any case."""
        return re.search(rf"\b(?:{pattern})\b", self.text, re.IGNORECASE) is not None

    def has_term(self, *keys: str) -> bool:
        return any(key in self.terms for key in keys)
