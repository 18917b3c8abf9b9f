"""Collects the cards and the sentences of an answer, and verifies each sentence as it is added."""

import re
from dataclasses import dataclass, field
from datetime import date
from itertools import cycle

from tickerlight.assistant.drafting.verification import verify_numbers
from tickerlight.core.formatting import MINUS_SIGN, format_date
from tickerlight.threads.cards import BarsCard, ChartCard, DataCard, Figure, FiguresCard

DISCLAIMER = "For information and education only. Not financial advice."
MAX_SINGLE_PARAGRAPH_LENGTH = 280


@dataclass(frozen=True)
class CitedCard:
    """A card of a draft, with the marker that cites it."""

    card: DataCard
    marker: str

    def add_figures(self, *figures: Figure) -> None:
        """Show `figures` in the card, if it is a list of figures that lacks them."""
        if isinstance(self.card, FiguresCard | BarsCard | ChartCard):
            self.card.figures.extend(item for item in figures if item not in self.card.figures)

    def cite_figure(self, figure: Figure) -> str:
        """Show `figure` in the card and return its citation: "−3.1% [1]"."""
        self.add_figures(figure)
        return self.cite_text(figure.text)

    def cite_magnitude(self, figure: Figure) -> str:
        """Cite `figure` without its sign, for a sentence that states the direction in words."""
        return self.cite_figure(figure).lstrip(f"+{MINUS_SIGN}")

    def cite_points(self, figure: Figure) -> str:
        """Cite the size of a part of a percent change: "0.7 [2] percentage points"."""
        return f"{self.cite_magnitude(figure).replace('%', '')} percentage points"

    def cite_text(self, text: str) -> str:
        return f"{text} {self.marker}"

    def cite_numbers(self, text: str) -> str:
        """Insert the marker after each number of `text`, which the card already shows."""
        return re.sub(r"\d[%×KMBT]?(?=,? |$)", rf"\g<0> {self.marker}", text)


@dataclass
class AnswerDraft:
    current_date: date
    data_cards: list[DataCard] = field(default_factory=list)
    sentences: list[str] = field(default_factory=list)
    follow_ups: list[str] = field(default_factory=list)
    # Names and dates whose digits need no citation.
    labels: set[str] = field(default_factory=set)
    # The sentences that say what is missing. A language model's wording keeps them verbatim.
    caveats: list[str] = field(default_factory=list)
    # The stocks that "the first one" and "the second one" refer to in the next question.
    listed_symbols: list[str] = field(default_factory=list)
    # The day, or a day of the calendar quarter, that "the day before" or "why?" refers to.
    answer_date: date | None = None

    @property
    def text(self) -> str:
        return "".join(self.list_segments()).rstrip()

    def list_segments(self) -> list[str]:
        """Return each sentence with the whitespace after it. A long answer gets paragraphs."""
        is_long = sum(map(len, self.sentences)) > MAX_SINGLE_PARAGRAPH_LENGTH
        separators = cycle([" ", "\n\n"] if is_long else [" "])
        return [sentence + next(separators) for sentence in self.sentences]

    def add_card(self, card: DataCard) -> CitedCard:
        """Add `card`, or return the same card if the draft already has it."""
        for number, existing in enumerate(self.data_cards, start=1):
            if _is_same_card(existing, card):
                return CitedCard(existing, f"[{number}]")
        self.data_cards.append(card)
        return CitedCard(card, f"[{len(self.data_cards)}]")

    def add_sentence(self, sentence: str) -> None:
        verify_numbers(sentence, self.data_cards, self.labels)
        sentence = re.sub(r"^it(?=s?\b)", "It", sentence)
        if sentence not in self.sentences:
            self.sentences.append(sentence)

    def add_caveat(self, sentence: str) -> None:
        sentence_count = len(self.sentences)
        self.add_sentence(sentence)
        self.caveats += self.sentences[sentence_count:]

    def truncate_sentences(self, max_count: int, start_index: int = 0) -> None:
        """Keep `max_count` sentences from `start_index`, but every caveat and the direct reply."""
        sentences = self.sentences[start_index:]
        optional_sentences = [item for item in sentences if item not in self.caveats][1:]
        for sentence in optional_sentences[::-1][: max(len(sentences) - max_count, 0)]:
            self.sentences.remove(sentence)

    def add_label(self, label: str) -> str:
        self.labels.add(label)
        return label

    def quote_text(self, text: str) -> str:
        """Quote the user's words, without the square brackets that would read as a citation."""
        return self.add_label(f"“{text.replace('[', '(').replace(']', ')')}”")

    def format_date(self, day: date) -> str:
        """Format `day`, with its year unless it is within a month or in the current year."""
        is_near = day.year == self.current_date.year or abs(day - self.current_date).days <= 31
        return self.add_label(format_date(day, with_year=not is_near))

    def describe_day(self, day: date) -> str:
        return "today" if day == self.current_date else f"on {self.format_date(day)}"


def _is_same_card(first: DataCard, second: DataCard) -> bool:
    """Compare every field but `figures`, which grows as sentences cite the card."""
    return {**vars(first), "figures": None} == {**vars(second), "figures": None}
