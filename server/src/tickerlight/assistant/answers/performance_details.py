"""The particular figures that a question about a period can ask for, beside the return."""

from tickerlight.assistant.answers import period_statistics
from tickerlight.assistant.answers.period_statistics import CARD_TITLE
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
from tickerlight.market.history import PriceHistory

VOLUME_PATTERN = r"volume|shares( \S+){0,3} traded?"
_STARTING_PRICE_PATTERN = (
    r"(what|where|how much) was (?!.*(return|gain)).* ago|at the (start|beginning) of"
)
_DRAWDOWN_PATTERN = "(max|maximum|biggest|largest|worst|deepest) drawdown|peak.to.trough"
_EXTREME_CHANGE_PATTERN = (
    "(best|worst) (single |trading )?(day|week|month|year)s?"
    "|(which|what) (day|week|month|year) .*(best|worst|the most)"
    "|(biggest|largest|best|worst) (percent(age)? )?"
    "(daily|weekly|monthly|(one|single|1).day|drop|gain|jump)"
)
_PEAK_TERMS = ("drawdown", "bearMarket", "correction")
# The first pattern that matches selects the statistic.
_STATISTIC_WRITERS = {
    _DRAWDOWN_PATTERN: period_statistics.write_max_drawdown,
    VOLUME_PATTERN: period_statistics.write_volume,
    "in a row|streak|consecutive": period_statistics.write_streak,
    r"how many (\w+ )?days": period_statistics.write_day_counts,
    _EXTREME_CHANGE_PATTERN: period_statistics.write_extreme_changes,
    r"(average|avg|mean) (\w+ )?(price|close)": period_statistics.write_average_close,
    "low|lowest|bottom|high|highest|peak": period_statistics.write_extreme_price,
}
_DAYS_PER_YEAR = 365.25


def write_requested_detail(
    context: AnswerContext, draft: AnswerDraft, history: PriceHistory, label: str
) -> None:
    stock, question = context.stock, context.question
    if purchase_price := find_purchase_price(question.text):
        _write_purchase_return(draft, stock, purchase_price)
    elif amount := find_invested_amount(question.text):
        _write_investment_value(draft, stock, history, amount)
    elif question.matches_pattern(_STARTING_PRICE_PATTERN):
        _write_starting_price(draft, stock, history)
    elif question.matches_pattern("annuali[sz]ed|cagr|(average|avg) (annual|yearly)|per year"):
        _write_annual_return(draft, stock, history)
    elif question.has_term(*_PEAK_TERMS) and not question.matches_pattern(_DRAWDOWN_PATTERN):
        write_peak(draft, stock, history)
        if question.has_term("bearMarket", "correction"):
            draft.add_sentence("A fall of a tenth is a correction, and a fifth is a bear market.")
    elif pattern := next(filter(question.matches_pattern, _STATISTIC_WRITERS), None):
        _STATISTIC_WRITERS[pattern](context, draft, history, label)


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
        owner = "The" if stock.name in draft.text else stock.possessive_name
        verb = "are" if history.last_date == stock.quote.trading_date else "ended"
        draft.add_sentence(
            f"{owner} shares {verb} {card.cite_magnitude(from_peak)} below their peak close of "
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


def _write_annual_return(draft: AnswerDraft, stock: Stock, history: PriceHistory) -> None:
    year_count = (history.last_date - history.dates[0].item()).days / _DAYS_PER_YEAR
    if year_count <= 1:
        return
    yearly_growth = (history.closes[-1] / history.closes[0]) ** (1 / year_count)
    change = figures.build_change("Per year", (yearly_growth - 1) * 100)
    percent = add_figures_card(draft, stock, CARD_TITLE).cite_figure(change)
    draft.add_sentence(f"{stock.name} averaged {percent} a year, not counting dividends.")
