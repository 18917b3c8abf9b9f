"""Checks that each number of a sentence is in the card that it cites."""

import re
from collections.abc import Collection, Iterator, Sequence

from tickerlight.core.formatting import MINUS_SIGN, format_price
from tickerlight.threads import cards

CITATION_PATTERN = re.compile(r"\[(\d{1,3})\]")
_NUMBER_PATTERN = re.compile(
    r"(?P<sign>(?<!\w)[−+-])?(?P<amount>\$?(?P<digits>\d+(?:[,.]\d+)*)(?:[%×]|[A-Za-z]+)?)"
)
# Names that contain digits and state no quantity.
_NAME_PATTERN = re.compile(r"\b(?:(?:20|50|200)-day|52-week|S&P 500|Nasdaq 100)\b")
_DIRECTION_PATTERN = re.compile(
    r"\b(?:(?P<rise>up|higher|rose|risen|gained|gain|climbed|jumped|grew|rallied|surged|increased)"
    r"|down|lower|fell|fallen|lost|loss|dropped|drop|slid|sank|declined|shrank|decreased)"
    r"(?: (?:by|of|about|just|only))* $",
    re.IGNORECASE,
)
_TRAILING_DIRECTION_PATTERN = re.compile(r"(\S+ \[\d+\]) (higher|lower)\b")


class UnverifiedSentenceError(ValueError):
    """The message names the failed check and never the sentence, which may echo the question."""


def verify_numbers(
    sentence: str, data_cards: Sequence[cards.DataCard], labels: Collection[str] = ()
) -> None:
    """Raise UnverifiedSentenceError unless each number is in the next card that `sentence` cites.

    `labels` are names and dates, such as "3M" and "Feb 3", whose digits need no citation.
    """
    if any(
        character.isnumeric() and not character.isascii()
        for character in _remove_labels(sentence, labels)
    ):
        raise UnverifiedSentenceError("a number is not in ASCII digits")
    # "3.1% [1] higher" becomes "higher 3.1% [1]", so that its direction is checked too.
    sentence = _TRAILING_DIRECTION_PATTERN.sub(r"\2 \1", sentence)
    *cited_parts, uncited_part = CITATION_PATTERN.split(sentence)
    if _NUMBER_PATTERN.search(_remove_labels(uncited_part, labels)):
        raise UnverifiedSentenceError("a number has no citation")
    for part, card_number in zip(cited_parts[::2], map(int, cited_parts[1::2]), strict=True):
        if not 1 <= card_number <= len(data_cards):
            raise UnverifiedSentenceError(f"no such card: card_number={card_number}")
        card = data_cards[card_number - 1]
        # A headline is third-party text, so its numbers support nothing.
        card_text = "" if card.type == "headlines" else " | ".join(list_card_texts(card))
        shown_numbers = list(_NUMBER_PATTERN.finditer(_remove_labels(card_text, labels)))
        for number in _NUMBER_PATTERN.finditer(_remove_labels(part, labels)):
            if not any(_is_same_number(number, shown) for shown in shown_numbers):
                raise UnverifiedSentenceError(f"a number is not in card_number={card_number}")


def list_card_texts(card: cards.DataCard) -> Iterator[str]:
    """Yield the facts of `card` as the app shows them."""
    match card:
        case cards.FiguresCard() | cards.BarsCard() | cards.ChartCard():
            yield from map(_describe_figure, card.figures)
        case cards.ComparisonCard():
            for row in card.rows:
                yield f"{row.label}: {'; '.join(map(_describe_figure, row.cells))}"
        case cards.EarningsCard():
            for report in card.rows:
                figures = (report.estimate, report.actual, report.outcome)
                yield "; ".join(map(_describe_figure, figures))
        case cards.HeadlinesCard():
            yield from (f"{item.source}: {item.headline}" for item in card.headlines)
        case cards.ScreenCard():
            yield from (f"Matches: {card.match_count:,}", *card.filter_labels)
            yield from (f"{result.name}: {result.reason}" for result in card.results)
        case cards.AlertProposalCard():
            yield f"Price: {format_price(card.current_price)}"
            yield from _list_alert_values(card)


def _list_alert_values(card: cards.AlertProposalCard) -> list[str]:
    if card.value is None:
        return []
    is_percent = card.alert_type == "dayMovePct"
    return [f"{card.value.normalize():f}%" if is_percent else format_price(card.value)]


def _describe_figure(figure: cards.Figure) -> str:
    return f"{figure.label}: {figure.text}"


def _remove_labels(text: str, labels: Collection[str]) -> str:
    numeric_labels = [label for label in labels if any(map(str.isnumeric, label))]
    for label in sorted(numeric_labels, key=len, reverse=True):
        text = re.sub(rf"(?<![\w$.]){re.escape(label)}(?![\w%]|[.,]\d)", " ", text)
    return _NAME_PATTERN.sub(" ", text)


def _is_same_number(stated: re.Match[str], shown: re.Match[str]) -> bool:
    """The sentence may leave out the unit or the sign, but may not change either."""
    if stated["amount"] not in (shown["amount"], shown["digits"]):
        return False
    is_shown_negative = shown["sign"] in (MINUS_SIGN, "-")
    if stated["sign"]:
        return (stated["sign"] != "+") == is_shown_negative
    direction = _DIRECTION_PATTERN.search(stated.string, 0, stated.start())
    if direction and shown["sign"]:
        return (direction["rise"] is None) == is_shown_negative
    return True
