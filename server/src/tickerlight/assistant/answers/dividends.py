"""A stock's dividend, and the income that it gives a holding."""

from decimal import Decimal

from tickerlight.assistant.answers.business import add_fundamentals_card
from tickerlight.assistant.drafting import figures
from tickerlight.assistant.drafting.context import AnswerContext
from tickerlight.assistant.drafting.drafts import AnswerDraft
from tickerlight.assistant.drafting.wording import describe_verdict
from tickerlight.assistant.understanding.amounts import find_invested_amount, find_share_count

EXAMPLE_INVESTMENT = 1000
_PAYS_DIVIDEND_PATTERN = "(pay|have|offer|there)( a| any)? (dividends?|div)"


def write_dividend(context: AnswerContext, draft: AnswerDraft) -> None:
    stock, valuation = context.stock, context.stock.valuation
    if not valuation.dividend_yield:
        if valuation.dividend_yield is None and valuation.trailing_eps is None:
            draft.add_caveat(f"I don’t have dividend data for {stock.name}.")
        else:
            verdict = describe_verdict(context, {_PAYS_DIVIDEND_PATTERN: False})
            draft.add_sentence(f"{verdict}{stock.name} pays no dividend, as far as my data shows.")
            draft.add_sentence("So any return to its shareholders comes from the share price.")
        return
    card = add_fundamentals_card(draft, stock)
    verdict = describe_verdict(context, {_PAYS_DIVIDEND_PATTERN: True})
    fraction = valuation.dividend_yield / 100
    per_share = figures.build_dollars("Yearly dividend per share", fraction * stock.quote.price)
    percent = figures.build_percent("Dividend yield", valuation.dividend_yield, decimals=2)
    draft.add_sentence(
        f"{verdict}{stock.name} pays about {card.cite_figure(per_share)} a share in dividends "
        f"each year, a yield of {card.cite_figure(percent)} at the current price."
    )
    _write_dividend_income(context, draft, fraction)


def _write_dividend_income(context: AnswerContext, draft: AnswerDraft, fraction: Decimal) -> None:
    """State the yearly dividends of the holding that the question names, or of an example."""
    card, text = add_fundamentals_card(draft, context.stock), context.question.text
    if share_count := find_share_count(text):
        value = share_count * context.stock.quote.price
        holding = f"{card.cite_figure(figures.build_count('Shares held', share_count))} shares"
    else:
        value = Decimal(find_invested_amount(text) or EXAMPLE_INVESTMENT)
        holding = f"{card.cite_figure(figures.build_whole_dollars('Holding', value))} of the stock"
    income = card.cite_figure(figures.build_dollars("Its yearly dividends", fraction * value))
    draft.add_sentence(f"At that rate, {holding} would bring in about {income} a year in cash.")
