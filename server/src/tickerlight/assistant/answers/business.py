"""What a company is, and its latest quarter's sales, profit and margins."""

from tickerlight.assistant.drafting import figures
from tickerlight.assistant.drafting.context import AnswerContext
from tickerlight.assistant.drafting.drafts import AnswerDraft, CitedCard
from tickerlight.assistant.drafting.stocks import Stock
from tickerlight.assistant.drafting.wording import (
    add_figures_card,
    describe_direction,
    describe_verdict,
    get_possessive,
    get_subject,
)

# Year-over-year sales growth, in percent, from which growth is described as fast or as steady.
FAST_GROWTH_PERCENT = 15
STEADY_GROWTH_PERCENT = 4


def add_fundamentals_card(draft: AnswerDraft, stock: Stock) -> CitedCard:
    return add_figures_card(draft, stock, "fundamentals", "Company financials")


def write_profile(context: AnswerContext, draft: AnswerDraft) -> None:
    stock, sector = context.stock, context.stock.company.sector
    if stock.company.is_etf:
        draft.add_sentence(f"{stock.name} is a fund that holds many investments and trades as one.")
    elif sector is None:
        draft.add_caveat(f"I don’t have a description of {stock.possessive_name} business.")
    else:
        industry = f", in the {draft.add_label(stock.industry)} industry" if stock.industry else ""
        draft.add_sentence(f"{stock.name} is part of the {sector} sector{industry}.")


def write_sales(context: AnswerContext, draft: AnswerDraft) -> None:
    stock, quarter = context.stock, context.stock.quarter
    if quarter is None or quarter.revenue is None:
        draft.add_caveat(f"I don’t have sales figures for {stock.name}.")
        return
    card = add_fundamentals_card(draft, stock)
    sales = card.cite_figure(figures.build_compact("Quarterly sales", quarter.revenue, "$"))
    subject = get_subject(draft, stock)
    quarter_end = draft.format_date(quarter.quarter_end)
    sentence = f"{subject} had sales of {sales} in the quarter that ended {quarter_end}"
    if quarter.revenue_growth is None:
        draft.add_caveat(f"{sentence}, but I have no figure from a year earlier to compare with.")
        return
    growth = figures.build_change("Sales growth", quarter.revenue_growth)
    truth_by_claim = {"growing|grow": growth.tone == "gain", "shrinking": growth.tone == "loss"}
    verdict = "" if draft.sentences else describe_verdict(context, truth_by_claim)
    direction = describe_direction(card, growth)
    draft.add_sentence(f"{verdict}{sentence}, {direction} from a year earlier.")


def write_growth(context: AnswerContext, draft: AnswerDraft) -> None:
    write_sales(context, draft)
    quarter = context.stock.quarter
    if quarter is None or quarter.revenue_growth is None:
        return
    if quarter.revenue_growth >= FAST_GROWTH_PERCENT:
        draft.add_sentence("That is fast growth, which investors usually pay extra for.")
    elif quarter.revenue_growth >= STEADY_GROWTH_PERCENT:
        draft.add_sentence("That is steady rather than rapid growth.")
    elif quarter.revenue_growth >= 0:
        draft.add_sentence("That is slow growth, about what price increases alone can bring.")
    else:
        draft.add_sentence("One quarter of lower sales doesn’t make a trend, though.")


def write_profit(context: AnswerContext, draft: AnswerDraft) -> None:
    stock, quarter = context.stock, context.stock.quarter
    if quarter is None or quarter.net_income is None:
        draft.add_caveat(f"I don’t have profit figures for {stock.name}.")
        return
    card = add_fundamentals_card(draft, stock)
    amount = card.cite_magnitude(figures.build_compact("Quarterly profit", quarter.net_income, "$"))
    outcome = "made a profit of" if quarter.net_income >= 0 else "lost"
    subject = get_subject(draft, stock)
    quarter_end = draft.format_date(quarter.quarter_end)
    period = (
        "that quarter" if quarter_end in draft.text else f"the quarter that ended {quarter_end}"
    )
    is_profitable = quarter.net_income > 0
    truth_by_claim = {"profitable|mak(e|ing) money": is_profitable, "losing": not is_profitable}
    verdict = "" if draft.sentences else describe_verdict(context, truth_by_claim)
    sentence = f"{verdict}{subject} {outcome} {amount} in {period}"
    if quarter.earnings_growth is not None and quarter.net_income > 0:
        growth = figures.build_change("Profit growth", quarter.earnings_growth)
        sentence += f", {describe_direction(card, growth)} from a year earlier"
    draft.add_sentence(f"{sentence}.")


def write_profitability(context: AnswerContext, draft: AnswerDraft) -> None:
    write_profit(context, draft)
    if context.stock.quarter and context.stock.quarter.net_margin is not None:
        write_net_margin(context, draft)


def write_net_margin(context: AnswerContext, draft: AnswerDraft) -> None:
    stock, quarter = context.stock, context.stock.quarter
    if quarter is None or quarter.net_margin is None:
        draft.add_caveat(f"I don’t have a profit margin for {stock.name}.")
        return
    card = add_fundamentals_card(draft, stock)
    margin = card.cite_figure(figures.build_percent("Profit margin", quarter.net_margin))
    owner = get_possessive(draft, stock)
    draft.add_sentence(
        f"{owner} profit margin, the share of sales left after every cost, was {margin} in the "
        "latest quarter."
    )


def write_gross_margin(context: AnswerContext, draft: AnswerDraft) -> None:
    stock, quarter = context.stock, context.stock.quarter
    if quarter is None or quarter.gross_margin is None:
        draft.add_caveat(f"I don’t have a gross margin for {stock.name}.")
    else:
        card = add_fundamentals_card(draft, stock)
        if quarter.revenue and context.question.matches_pattern("gross profit(?! margin)"):
            profit = quarter.revenue * quarter.gross_margin / 100
            amount = card.cite_figure(figures.build_compact("Gross profit", profit, "$"))
            draft.add_sentence(f"{stock.name} made a gross profit of {amount} last quarter.")
        margin = card.cite_figure(figures.build_percent("Gross margin", quarter.gross_margin))
        draft.add_sentence(
            f"{get_possessive(draft, stock)} gross margin, the share of sales left after the "
            f"direct cost of its products, was {margin}."
        )
    write_net_margin(context, draft)


def write_margin(context: AnswerContext, draft: AnswerDraft) -> None:
    write_net_margin(context, draft)
    write_profit(context, draft)
