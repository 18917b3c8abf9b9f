"""Valuation, and the choice of the fundamentals that a question asks for."""

from decimal import Decimal

from tickerlight.assistant.answers import business
from tickerlight.assistant.answers.business import add_fundamentals_card
from tickerlight.assistant.answers.dividends import write_dividend
from tickerlight.assistant.answers.past_financials import write_period_financials
from tickerlight.assistant.answers.quote import write_price
from tickerlight.assistant.drafting import figures
from tickerlight.assistant.drafting.context import AnswerContext
from tickerlight.assistant.drafting.drafts import AnswerDraft
from tickerlight.assistant.drafting.trading_periods import write_unsupported_period
from tickerlight.assistant.drafting.wording import (
    Writer,
    describe_change,
    describe_verdict,
    get_possessive,
    get_subject,
    select_writers,
)
from tickerlight.market.fundamentals import get_sector_median_pe
from tickerlight.news.move_wording import SECTOR_STOCK_NAMES

# A P/E within this fraction of its sector's median is in line with it.
SIMILAR_PE_FRACTION = Decimal("0.15")
# The lower limit of each size class, in dollars of market cap.
_SIZE_CLASSES = {
    200e9: "one of the market’s giants",
    10e9: "a large company",
    2e9: "a mid-sized company",
    0: "a small company, and those tend to swing more",
}
_PROFILE_PATTERN = (
    r"what (does|do) .* (do|make|sell)(?=\W*$)|what(['’]s| is) <company(?=>\W*$)|sector|industry"
    r"|kind of (company|business)|what business|how (does|do) \S+ make money"
)


def write_fundamentals(context: AnswerContext, draft: AnswerDraft) -> None:
    stock = context.stock
    if stock.company.is_etf and not context.question.has_term("dividend", "dividendYield"):
        draft.add_caveat(
            f"{stock.name} is a fund, and I have neither its holdings nor their financials."
        )
    elif not write_period_financials(context, draft):
        write_unsupported_period(context, draft)
        if context.question.matches_pattern("how many") and not context.question.terms:
            draft.add_caveat("I don’t have that figure, so here is what I do have.")
        for write_aspect in _select_aspects(context):
            write_aspect(context, draft)
    if draft.caveats and not draft.data_cards and not context.is_term_defined:
        write_price(context, draft, stock.history)


def write_pe(context: AnswerContext, draft: AnswerDraft) -> None:
    """State the P/E beside its sector's median, in one sentence."""
    stock, pe, sector = context.stock, context.stock.valuation.pe, context.stock.company.sector
    if pe is None:
        _write_missing_pe(context, draft)
        return
    card = add_fundamentals_card(draft, stock)
    ratio = card.cite_figure(figures.build_number("P/E ratio", pe))
    owner = get_possessive(draft, stock)
    gloss = "" if context.is_term_defined else " (share price divided by a year’s profit per share)"
    sentence = f"{owner} P/E{gloss} is {ratio}"
    median = get_sector_median_pe(context.session, sector)
    if sector and median:
        relation = "pricier than" if pe > median else "cheaper than"
        if abs(pe / median - 1) <= SIMILAR_PE_FRACTION:
            relation = "close to"
        typical = card.cite_figure(figures.build_number("Sector median P/E", median))
        sentence += f", {relation} the {typical} typical of {SECTOR_STOCK_NAMES[sector]}"
        truth_by_claim = {
            "expensive|pricey|high": relation == "pricier than",
            "cheap|low": relation == "cheaper than",
        }
        if not draft.sentences and (verdict := describe_verdict(context, truth_by_claim)):
            sentence = f"Next to its sector, {verdict.lower().replace(',', ':')}{sentence}"
    draft.add_sentence(f"{sentence}.")


def _select_aspects(context: AnswerContext) -> list[Writer]:
    question = context.question
    writers = select_writers(question.terms, _WRITERS)
    # "How does it make money" matches the term for profit but asks for the profile.
    if question.matches_pattern(_PROFILE_PATTERN) and set(writers) <= {
        business.write_profitability
    }:
        return [business.write_profile, _write_market_cap, business.write_sales]
    if not writers and question.matches_pattern("worth|trillion|size"):
        return [_write_market_cap]
    if not writers and question.matches_pattern("pays?"):
        return [write_dividend]
    return writers or [write_pe, business.write_sales, business.write_profit]


def _write_missing_pe(context: AnswerContext, draft: AnswerDraft) -> None:
    stock, eps = context.stock, context.stock.valuation.trailing_eps
    if eps is None:
        draft.add_caveat(f"I have no yearly profit figure for {stock.name}, so I can’t give a P/E.")
        return
    card = add_fundamentals_card(draft, stock)
    result = card.cite_figure(figures.build_dollars("Yearly profit per share", eps))
    draft.add_sentence(
        f"{stock.name} has no P/E (price divided by profit), because it made no profit over the "
        f"past year: its earnings were {result} a share."
    )


def _write_valuation(context: AnswerContext, draft: AnswerDraft) -> None:
    stock = context.stock
    write_pe(context, draft)
    if stock.valuation.pe is None:
        if stock.valuation.price_to_sales is not None:
            _write_price_to_sales(context, draft)
    elif stock.quarter and stock.quarter.revenue_growth is not None:
        growth = figures.build_change("Sales growth", stock.quarter.revenue_growth)
        movement = describe_change(add_fundamentals_card(draft, stock), growth)
        draft.add_sentence(
            "Investors usually pay more for growth, and its latest quarterly sales "
            f"{movement} from a year earlier."
        )
    elif not context.is_term_defined:
        draft.add_sentence("A higher P/E means that investors expect more growth.")


def _write_price_to_sales(context: AnswerContext, draft: AnswerDraft) -> None:
    ratio = context.stock.valuation.price_to_sales
    _write_price_ratio(context, draft, "price-to-sales ratio", ratio, "a year of its sales")


def _write_price_to_book(context: AnswerContext, draft: AnswerDraft) -> None:
    ratio = context.stock.valuation.price_to_book
    basis = "what it owns minus what it owes"
    _write_price_ratio(context, draft, "price-to-book ratio", ratio, basis)


def _write_price_ratio(
    context: AnswerContext, draft: AnswerDraft, name: str, ratio: Decimal | None, basis: str
) -> None:
    stock = context.stock
    if ratio is None:
        draft.add_caveat(f"I don’t have a {name} for {stock.name}.")
        return
    figure = figures.build_number(name.capitalize(), ratio)
    value = add_fundamentals_card(draft, stock).cite_figure(figure)
    owner = get_possessive(draft, stock)
    draft.add_sentence(f"{owner} {name} is {value}.")
    draft.add_sentence(f"In other words, its market value is {value} times {basis}.")


def _write_market_cap(context: AnswerContext, draft: AnswerDraft) -> None:
    stock, market_cap = context.stock, context.stock.valuation.market_cap
    if market_cap is None:
        draft.add_caveat(f"I don’t have a market cap for {stock.name}.")
        return
    card = add_fundamentals_card(draft, stock)
    value = card.cite_figure(figures.build_compact("Market cap", market_cap, "$"))
    size = next(text for limit, text in _SIZE_CLASSES.items() if market_cap >= limit)
    subject = get_subject(draft, stock)
    draft.add_sentence(f"{subject} is worth {value} on the stock market, which makes it {size}.")
    shares = card.cite_figure(figures.build_compact("Shares", market_cap / stock.quote.price))
    price = card.cite_figure(figures.build_price("Price", stock.quote.price))
    draft.add_sentence(f"That figure, its market cap, is {shares} shares at {price} each.")


def _write_eps(context: AnswerContext, draft: AnswerDraft) -> None:
    stock, eps = context.stock, context.stock.valuation.trailing_eps
    if eps is not None and eps > 0:
        figure = figures.build_dollars("Yearly profit per share", eps)
        amount = add_fundamentals_card(draft, stock).cite_figure(figure)
        draft.add_sentence(f"{stock.name} earned {amount} per share (its EPS) over the past year.")
    write_pe(context, draft)


_WRITERS: dict[str, Writer] = {
    "pe": _write_valuation,
    "valuation": _write_valuation,
    "forwardPe": _write_valuation,
    "peg": _write_valuation,
    "fairValue": _write_valuation,
    "priceToSales": _write_price_to_sales,
    "priceToBook": _write_price_to_book,
    "marketCap": _write_market_cap,
    "sharesOutstanding": _write_market_cap,
    "enterpriseValue": _write_market_cap,
    "float": _write_market_cap,
    "dividend": write_dividend,
    "dividendYield": write_dividend,
    "exDividendDate": write_dividend,
    "payoutRatio": write_dividend,
    "eps": _write_eps,
    "revenue": business.write_growth,
    "revenueGrowth": business.write_growth,
    "netIncome": business.write_profitability,
    "netMargin": business.write_margin,
    "operatingMargin": business.write_margin,
    "grossMargin": business.write_gross_margin,
    "management": business.write_profile,
}
