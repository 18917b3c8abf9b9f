"""Collects the cards and the sentences of an answer, and verifies each sentence as it is added."""

import re
from dataclasses import dataclass, field
from datetime import date

from tickerlight.assistant.drafting.verification import verify_numbers
from tickerlight.core.formatting import MINUS_SIGN, format_date
from tickerlight.threads.cards import BarsCard, ChartCard, DataCard, Figure, FiguresCard

DISCLAIMER = "For information and education only. Not financial advice."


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

    @property
    def text(self) -> str:
        return " ".join(self.sentences)

    def add_card(self, card: DataCard) -> CitedCard:
        """Add `card`, or return the card that already has its title."""
        titles = [existing.title for existing in self.data_cards]
        if card.title not in titles:
            self.data_cards.append(card)
            titles.append(card.title)
        index = titles.index(card.title)
        return CitedCard(self.data_cards[index], f"[{index + 1}]")

    def add_sentence(self, sentence: str) -> None:
        verify_numbers(sentence, self.data_cards, self.labels)
        sentence = re.sub(r"^it(?=s? )", "It", sentence)
        if sentence not in self.sentences:
            self.sentences.append(sentence)

    def add_caveat(self, sentence: str) -> None:
        sentence_count = len(self.sentences)
        self.add_sentence(sentence)
        self.caveats += self.sentences[sentence_count:]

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
