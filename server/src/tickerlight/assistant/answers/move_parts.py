"""The market, sector and company parts of a move, in words and as a card."""

from tickerlight.assistant.drafting import figures
from tickerlight.assistant.drafting.drafts import AnswerDraft, CitedCard
from tickerlight.assistant.drafting.stocks import Stock
from tickerlight.assistant.drafting.wording import add_figures_card
from tickerlight.market.attribution import MoveAttribution, MoveDriver
from tickerlight.news.move_wording import FLAT_MOVE_PERCENT, SECTOR_STOCK_NAMES
from tickerlight.threads.cards import BarsCard, Figure

# A company part this many times its typical size is large, even if it is not unusual.
LARGE_COMPANY_PART_RATIO = 1.3
SMALL_COMPANY_PART_FRACTION = 1 / 3


def describe_driver(move: MoveAttribution) -> str:
    """Return a clause, with its leading comma, that names the largest part of `move`."""
    if abs(move.change_pct) < FLAT_MOVE_PERCENT:
        return ", so there is little to explain"
    if move.market_change_pct is None:
        return ""
    if move.driver is MoveDriver.MARKET:
        return ", mostly along with the whole market"
    if move.driver is MoveDriver.SECTOR and move.sector:
        peers = SECTOR_STOCK_NAMES[move.sector]
        if (move.sector_change_pct or 0) * move.change_pct > 0:
            return f", mostly along with other {peers}"
        return f", as {peers} {'outpaced' if move.change_pct > 0 else 'lagged'} the market"
    return ", mostly for reasons of its own"


def write_company_part(draft: AnswerDraft, stock: Stock, move: MoveAttribution) -> None:
    """Show the three parts, and say whether the company's part and the volume are unusual."""
    if move.market_change_pct is None:
        draft.add_caveat("I have no market prices for that time, so I can’t split the move up.")
        return
    market_part, sector_part, company_part = move.round_parts()
    bars = [figures.build_change("Whole market", market_part)]
    if move.sector and move.sector_change_pct is not None:
        bars.append(figures.build_change(SECTOR_STOCK_NAMES[move.sector].capitalize(), sector_part))
    bars.append(figures.build_change(f"{stock.symbol} itself", company_part))
    title = f"What drove {stock.symbol}"
    card = draft.add_card(BarsCard(title=title, figures=bars, **stock.get_provenance()))
    draft.add_sentence(
        f"{_describe_share(card, move, bars[-1])}{_describe_volume(draft, stock, move)}."
    )


def _describe_share(card: CitedCard, move: MoveAttribution, company_bar: Figure) -> str:
    noun = "rise" if move.change_pct > 0 else "drop"
    others = "the market" if move.sector_change_pct is None else "the market and its sector"
    if abs(move.company_part) < FLAT_MOVE_PERCENT:
        return f"It moved about as {others} would suggest"
    fraction = move.company_part / move.change_pct if move.change_pct else 0
    points = card.cite_points(company_bar)
    if 0 < fraction <= 1:
        adverb = "Only" if fraction < SMALL_COMPANY_PART_FRACTION else "About"
        return f"{adverb} {points} of the {noun} are its own{_describe_size(move)}"
    comparison = "better" if company_bar.tone == "gain" else "worse"
    return f"It did {points} {comparison} than {others} would suggest{_describe_size(move)}"


def _describe_size(move: MoveAttribution) -> str:
    if move.typical_company_part is None:
        return ", with too little history to say whether that is unusual"
    if move.is_company_part_unusual:
        return ", which is unusually large for this stock"
    is_large = abs(move.company_part) > LARGE_COMPANY_PART_RATIO * move.typical_company_part
    return f", which is {'more than usual' if is_large else 'normal'} for this stock"


def _describe_volume(draft: AnswerDraft, stock: Stock, move: MoveAttribution) -> str:
    if move.relative_volume is None:
        return ""
    if not move.is_volume_unusual:
        is_ongoing = move.end_date == stock.quote.trading_date and not stock.quote.is_close
        return f", and trading {'hasn’t been heavy so far' if is_ongoing else 'wasn’t heavy'}"
    ratio = figures.build_number("Volume against usual", move.relative_volume, unit="×")
    card = add_figures_card(draft, stock, "trading")
    card.add_figures(ratio, figures.build_percent("Typical move", move.typical_change_pct))
    return f", and trading was heavy, at {card.cite_figure(ratio)} the usual volume"
