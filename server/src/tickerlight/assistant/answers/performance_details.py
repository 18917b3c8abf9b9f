"""The particular figures that a question about a period can ask for, beside the return."""

from tickerlight.assistant.drafting import figures
from tickerlight.assistant.drafting.context import AnswerContext
from tickerlight.assistant.drafting.drafts import AnswerDraft
from tickerlight.assistant.drafting.stocks import Stock
from tickerlight.assistant.drafting.wording import (
    add_figures_card,
    compute_distance,
    describe_direction,
)
from tickerlight.assistant.understanding.amounts import find_invested_amount, find_purchase_price
from tickerlight.market.benchmarks import compute_returns
from tickerlight.market.history import PriceHistory

CARD_TITLE = "in context"
_DAYS_PER_YEAR = 365.25


def write_requested_detail(
    context: AnswerContext, draft: AnswerDraft, history: PriceHistory
) -> None:
    stock, question = context.stock, context.question
    if purchase_price := find_purchase_price(question.text):
        _write_purchase_return(draft, stock, purchase_price)
    elif amount := find_invested_amount(question.text):
        _write_investment_value(draft, stock, history, amount)
    elif question.matches_pattern(r"(what|where|how much) was (?!.*(return|gain)).* ago"):
        _write_starting_price(draft, stock, history)
    elif question.matches_pattern("(best|worst) days?"):
        _write_extreme_days(draft, stock, history)
    elif question.has_term("volume"):
        _write_average_volume(draft, stock, history)
    elif question.matches_pattern("annuali[sz]ed|cagr|(average|avg) (annual|yearly)|per year"):
        _write_annual_return(draft, stock, history)
    elif question.has_term("drawdown"):
        write_peak(draft, stock, history)
    elif question.matches_pattern("low|lowest|bottom|high|highest|peak"):
        _write_extreme_price(context, draft, history[1:])


def write_peak(draft: AnswerDraft, stock: Stock, history: PriceHistory) -> None:
    peak_index = int(history.closes.argmax())
    peak = history.closes[peak_index]
    from_peak = figures.build_change("From the peak", compute_distance(history.closes[-1], peak))
    if from_peak.tone == "neutral":
        draft.add_sentence("It finished at its highest close of that stretch.")
    elif peak_index == 0:
        draft.add_sentence("It never closed above its starting price in that stretch.")
    else:
        card = add_figures_card(draft, stock, CARD_TITLE)
        peak_price = card.cite_figure(figures.build_price("Highest close", peak))
        verb = "are" if history.last_date == stock.quote.trading_date else "ended"
        draft.add_sentence(
            f"The shares {verb} {card.cite_magnitude(from_peak)} below their peak close of "
            f"{peak_price}, reached {draft.describe_day(history.dates[peak_index].item())}."
        )


def _write_starting_price(draft: AnswerDraft, stock: Stock, history: PriceHistory) -> None:
    figure = figures.build_price("Starting price", history.closes[0])
    price = add_figures_card(draft, stock, CARD_TITLE).cite_figure(figure)
    day = draft.describe_day(history.dates[0].item())
    draft.add_sentence(f"{stock.name} closed at {price} {day}.")


def _write_purchase_return(draft: AnswerDraft, stock: Stock, purchase_price: float) -> None:
    card = add_figures_card(draft, stock, CARD_TITLE)
    price = card.cite_figure(figures.build_price("Your price", purchase_price))
    change = figures.build_change("From your price", compute_distance(stock.price, purchase_price))
    draft.add_sentence(
        f"From your price of {price}, {stock.name} is {describe_direction(card, change)}."
    )


def _write_investment_value(
    draft: AnswerDraft, stock: Stock, history: PriceHistory, amount: int
) -> None:
    card = add_figures_card(draft, stock, CARD_TITLE)
    final_amount = amount * history.closes[-1] / history.closes[0]
    invested = card.cite_figure(figures.build_whole_dollars("Invested", amount))
    value = card.cite_figure(figures.build_whole_dollars("Final value", final_amount))
    draft.add_sentence(
        f"{invested} in {stock.name} would have become {value}, not counting dividends."
    )


def _write_extreme_days(draft: AnswerDraft, stock: Stock, history: PriceHistory) -> None:
    card, returns = add_figures_card(draft, stock, CARD_TITLE), compute_returns(history.closes)
    for adjective, index in (("Best", returns.argmax()), ("Worst", returns.argmin())):
        change = card.cite_figure(figures.build_change(f"{adjective} day", returns[index] * 100))
        day = draft.format_date(history.dates[index + 1].item())
        draft.add_sentence(f"The {adjective.lower()} day was {day}, at {change}.")


def _write_extreme_price(context: AnswerContext, draft: AnswerDraft, history: PriceHistory) -> None:
    stock, is_low = context.stock, context.question.matches_pattern("low|lowest|bottom")
    noun, prices = "price", history.lows if is_low else history.highs
    if context.question.matches_pattern("close|closing"):
        noun, prices = "close", history.closes
    index = prices.argmin() if is_low else prices.argmax()
    figure = figures.build_price(f"{'Lowest' if is_low else 'Highest'} {noun}", prices[index])
    price = add_figures_card(draft, stock, CARD_TITLE).cite_figure(figure)
    day = draft.describe_day(history.dates[index].item())
    draft.add_sentence(
        f"{stock.possessive_name} {figure.label.lower()} in that time was {price}, {day}."
    )


def _write_average_volume(draft: AnswerDraft, stock: Stock, history: PriceHistory) -> None:
    figure = figures.build_compact("Average daily volume", history.volumes[1:].mean())
    volume = add_figures_card(draft, stock, CARD_TITLE).cite_figure(figure)
    draft.add_sentence(f"About {volume} {stock.name} shares changed hands each day in that time.")


def _write_annual_return(draft: AnswerDraft, stock: Stock, history: PriceHistory) -> None:
    year_count = (history.last_date - history.dates[0].item()).days / _DAYS_PER_YEAR
    if year_count <= 1:
        return
    yearly_growth = (history.closes[-1] / history.closes[0]) ** (1 / year_count)
    change = figures.build_change("Per year", (yearly_growth - 1) * 100)
    percent = add_figures_card(draft, stock, CARD_TITLE).cite_figure(change)
    draft.add_sentence(f"{stock.name} averaged {percent} a year, not counting dividends.")
