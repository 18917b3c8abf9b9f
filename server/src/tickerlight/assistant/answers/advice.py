"""Requests for a recommendation get the facts and what investors weigh, and no recommendation."""

from tickerlight.assistant.answers.business import write_sales
from tickerlight.assistant.answers.compare import write_comparison
from tickerlight.assistant.answers.fundamentals import write_pe
from tickerlight.assistant.answers.price_ranges import write_year_range
from tickerlight.assistant.answers.quote import write_price
from tickerlight.assistant.answers.technicals import write_volatility
from tickerlight.assistant.answers.trend import write_levels, write_trend
from tickerlight.assistant.drafting.context import AnswerContext
from tickerlight.assistant.drafting.drafts import AnswerDraft

_LEVEL_PATTERN = r"stops?|stoploss|entry|exit|what price|take profit at"


def write_advice(context: AnswerContext, draft: AnswerDraft) -> None:
    if not context.stocks:
        _write_general_guidance(draft)
    elif len(context.stocks) > 1:
        draft.add_sentence("I can’t choose for you, but I can show you how they differ.")
        write_comparison(context, draft)
        draft.add_sentence(
            "Investors weigh price against growth, and how each would fit with what they own."
        )
    elif context.question.matches_pattern(_LEVEL_PATTERN):
        _write_level_facts(context, draft)
    elif context.question.variant == "risk":
        _write_sizing_facts(context, draft)
    else:
        _write_stock_facts(context, draft)


def _write_general_guidance(draft: AnswerDraft) -> None:
    draft.add_sentence(
        "I can’t tell you what to do with your money, because that depends on your life and goals."
    )
    draft.add_sentence(
        "Investors usually start with three questions: when they’ll need the money, how big a "
        "drop they could sit through, and whether it is spread across enough companies."
    )
    draft.add_sentence("I can explain those ideas, or show you the facts on any U.S. stock.")
    draft.follow_ups += ["What is diversification?", "What is an index fund?"]


def _write_stock_facts(context: AnswerContext, draft: AnswerDraft) -> None:
    stock = context.stock
    draft.add_sentence("I can’t make that decision for you, but I can give you the main facts.")
    write_trend(context, draft)
    if stock.valuation.trailing_eps is not None:
        write_pe(context, draft)
    if stock.quarter and stock.quarter.revenue is not None:
        write_sales(context, draft)
    else:
        write_volatility(context, draft)
    if not draft.data_cards:
        write_price(context, draft, stock.history)
    draft.add_sentence(
        "Investors weigh facts like these against how long they can wait, how big a loss they "
        "could bear, and how much already rides on one stock."
    )


def _write_level_facts(context: AnswerContext, draft: AnswerDraft) -> None:
    draft.add_sentence("I can’t pick a price for you, but I can show you the levels.")
    write_levels(context, draft)
    write_volatility(context, draft)
    draft.add_sentence(
        "Traders weigh the loss that they could bear against the chance that an ordinary swing "
        "reaches their level."
    )


def _write_sizing_facts(context: AnswerContext, draft: AnswerDraft) -> None:
    draft.add_sentence("I can’t say how much is right for you, but I can show you the risk.")
    write_volatility(context, draft)
    write_year_range(context, draft)
    draft.add_sentence(
        "Investors usually ask what a deep fall would do to their savings, "
        "and how much already rides on similar stocks."
    )
    draft.follow_ups.append("What is diversification?")
