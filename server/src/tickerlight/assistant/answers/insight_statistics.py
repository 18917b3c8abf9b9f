"""The record of the graded calls in the user's threads."""

from tickerlight.assistant.drafting import figures
from tickerlight.assistant.drafting.context import AnswerContext
from tickerlight.assistant.drafting.drafts import AnswerDraft
from tickerlight.insights.statistics import get_insight_statistics
from tickerlight.threads.cards import FiguresCard

# With fewer graded calls, a hit rate is mostly noise.
MIN_MEANINGFUL_CALL_COUNT = 30


def write_insight_statistics(context: AnswerContext, draft: AnswerDraft) -> None:
    stock = context.stock if context.stocks else None
    record = get_insight_statistics(context.session, context.user.id, stock.id if stock else None)
    scope = f"on {stock.name}" if stock else "in your threads"
    title = f"{stock.symbol} calls" if stock else "All calls"
    card = draft.add_card(
        FiguresCard(title=title, source="Graded insights", as_of=context.now, figures=[])
    )
    right = card.cite_figure(figures.build_count("Right", record.right_count))
    wrong = card.cite_figure(figures.build_count("Wrong", record.wrong_count))
    still_open = card.cite_figure(figures.build_count("Open", record.open_count))
    card.add_figures(figures.build_count("Void", record.void_count))

    if record.hit_rate is None:
        draft.add_sentence(f"No resolved calls yet {scope}.")
        draft.add_sentence(
            "I make a call when a stock on your watchlist shows a known chart setup, "
            "and mark it Right or Wrong a week or two later."
        )
    else:
        hit_rate = card.cite_figure(figures.build_percent("Hit rate", record.hit_rate, decimals=0))
        draft.add_sentence(
            f"My calls {scope} have been right {hit_rate} of the time: "
            f"{right} Right and {wrong} Wrong."
        )
        if record.chance_rate is not None:
            chance = figures.build_percent("By chance", record.chance_rate, decimals=0)
            draft.add_sentence(f"Chance alone would have scored about {card.cite_figure(chance)}.")
        if record.right_count + record.wrong_count < MIN_MEANINGFUL_CALL_COUNT:
            draft.add_sentence("That is too few calls to tell skill from luck.")
        else:
            draft.add_sentence("A past record doesn’t tell you how the next call turns out.")
    if record.open_count:
        noun = "call is" if record.open_count == 1 else "calls are"
        draft.add_sentence(f"{still_open} {noun} still open.")
