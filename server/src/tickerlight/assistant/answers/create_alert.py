"""Proposes an alert, which the user saves with one tap."""

import uuid
from decimal import Decimal

from pydantic import ValidationError

from tickerlight.alerts.models import AlertType
from tickerlight.alerts.schemas import AlertRequest
from tickerlight.assistant.drafting.context import AnswerContext
from tickerlight.assistant.drafting.drafts import AnswerDraft, CitedCard
from tickerlight.assistant.drafting.stocks import Stock
from tickerlight.assistant.drafting.suggestions import format_subject
from tickerlight.assistant.understanding.alert_conditions import (
    AlertCondition,
    parse_alert_conditions,
)
from tickerlight.core.formatting import format_price, join_words, round_price
from tickerlight.threads.cards import AlertProposalCard

SUGGESTED_DISTANCE = Decimal("0.05")
_MANAGEMENT_PATTERN = r"delete|remove|cancel|turn off|switch off|disable|my alerts"
_UNSUPPORTED_TERMS = (
    "rsi",
    "oversold",
    "overbought",
    "macd",
    "movingAverage",
    "goldenCross",
    "deathCross",
    "volume",
    "pe",
    "marketCap",
    "dividendYield",
)


def is_alert_management(context: AnswerContext) -> bool:
    return context.question.matches_pattern(_MANAGEMENT_PATTERN)


def write_alert_proposal(context: AnswerContext, draft: AnswerDraft) -> None:
    if is_alert_management(context):
        draft.add_sentence("I can set up new alerts here, but not list or change existing ones.")
        draft.add_sentence(
            "You’ll find them all under Alerts in Settings, each with its own switch."
        )
        return
    stock = context.stock
    if context.question.has_term(*_UNSUPPORTED_TERMS):
        draft.add_caveat("I can’t alert on that, only on a price, a day’s move or earnings.")
        _ask_for_condition(context, draft)
        return
    conditions = parse_alert_conditions(context.question.text, stock.quote.price)
    if not conditions and (named_condition := _find_named_condition(context)):
        conditions = [named_condition]
    if not conditions or not all(_is_valid(stock, condition) for condition in conditions):
        if conditions:
            draft.add_caveat("That value is outside the range that an alert can use.")
        _ask_for_condition(context, draft)
        return
    cards = {item: draft.add_card(_build_card(stock, item)) for item in conditions}
    events = [card.cite_numbers(_describe_event(item)) for item, card in cards.items()]
    position = "below" if len(cards) == 1 else "on each card"
    draft.add_sentence(
        f"Tap “Set alert” {position}, and I’ll tell you when {stock.name} "
        f"{join_words(events, 'or')}."
    )
    for condition, card in cards.items():
        _write_behaviour(draft, card, stock, condition)


def _build_card(stock: Stock, condition: AlertCondition) -> AlertProposalCard:
    return AlertProposalCard(
        title="Suggested alert",
        alert_id=uuid.uuid4(),
        symbol=stock.symbol,
        alert_type=condition.type.value,
        value=condition.value,
        current_price=stock.quote.price,
        **stock.get_provenance("Latest price"),
    )


def _find_named_condition(context: AnswerContext) -> AlertCondition | None:
    """Return a condition that is named and not a number: earnings, a level, a 52-week extreme."""
    stock, question = context.stock, context.question
    if question.matches_pattern(r"earnings|reports?|results"):
        return AlertCondition(AlertType.EARNINGS, None)
    if question.has_term("support") and stock.levels.supports:
        return AlertCondition(AlertType.PRICE_BELOW, round_price(stock.levels.supports[0]))
    if question.has_term("resistance", "breakout") and stock.levels.resistances:
        return AlertCondition(AlertType.PRICE_ABOVE, round_price(stock.levels.resistances[0]))
    if question.matches_pattern("(week|new|yearly) high"):
        return AlertCondition(AlertType.PRICE_ABOVE, round_price(stock.year_range.high))
    if question.matches_pattern("(week|new|yearly) low"):
        return AlertCondition(AlertType.PRICE_BELOW, round_price(stock.year_range.low))
    return None


def _is_valid(stock: Stock, condition: AlertCondition) -> bool:
    try:
        AlertRequest(symbol=stock.symbol, type=condition.type, value=condition.value, active=True)
    except ValidationError:
        return False
    return True


def _describe_event(condition: AlertCondition) -> str:
    if condition.value is None:
        return "reports earnings"
    if condition.type is AlertType.DAY_MOVE_PCT:
        return f"moves {condition.value.normalize():f}% in a day"
    verb = "rises above" if condition.type is AlertType.PRICE_ABOVE else "falls below"
    return f"{verb} {format_price(condition.value)}"


def _write_behaviour(
    draft: AnswerDraft, card: CitedCard, stock: Stock, condition: AlertCondition
) -> None:
    if condition.value is None:
        draft.add_sentence("You’ll get its profit per share beside what analysts expected.")
        return
    if condition.type is AlertType.DAY_MOVE_PCT:
        draft.add_sentence("It covers moves both up and down, measured from the previous close.")
        return
    price = card.cite_text(format_price(stock.quote.price))
    direction = 1 if condition.type is AlertType.PRICE_ABOVE else -1
    if direction * (round_price(stock.quote.price) - condition.value) >= 0:
        draft.add_sentence(
            f"At {price} it is already past that level, so the alert waits until the price comes "
            "back and crosses it again."
        )
    elif format_price(stock.quote.price) not in draft.text:
        draft.add_sentence(f"Its latest price is {price}.")


def _ask_for_condition(context: AnswerContext, draft: AnswerDraft) -> None:
    stock = context.stock
    subject, price = format_subject(context, stock.symbol), stock.quote.price
    draft.add_sentence(f"When should I alert you about {stock.name}?")
    draft.add_sentence("Pick one below, or type a price.")
    draft.follow_ups += [
        f"Alert me if {subject} goes above {format_price(price * (1 + SUGGESTED_DISTANCE))}",
        f"Alert me if {subject} goes below {format_price(price * (1 - SUGGESTED_DISTANCE))}",
        f"Alert me if {subject} moves {SUGGESTED_DISTANCE:.0%}",
    ]
