"""The record of the graded calls in the user's threads."""

from sqlalchemy import select

from tickerlight.assistant.drafting import figures
from tickerlight.assistant.drafting.context import AnswerContext
from tickerlight.assistant.drafting.drafts import AnswerDraft, CitedCard
from tickerlight.assistant.understanding.phrases import spell_count
from tickerlight.insights.models import Insight, InsightState
from tickerlight.insights.statistics import get_insight_statistics
from tickerlight.market.calendar import get_eastern_date
from tickerlight.market.models import Security
from tickerlight.threads.cards import FiguresCard
from tickerlight.threads.models import Thread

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
    card.add_figures(
        figures.build_count("Open", record.open_count),
        figures.build_count("Void", record.void_count),
    )

    if context.question.matches_pattern("open|pending"):
        draft.add_sentence(_describe_open_calls(card, record.open_count))
    elif context.question.matches_pattern(
        "(last|latest|recent) (time|one|call|insight|prediction)"
    ):
        _write_latest_call(context, draft)
    if record.hit_rate is None:
        draft.add_sentence(f"No resolved calls yet {scope}.")
        draft.add_sentence(
            "I make a call when a stock on your watchlist shows a known chart setup, "
            "and mark it Right or Wrong a week or two later."
        )
    else:
        hit_rate = card.cite_figure(figures.build_percent("Hit rate", record.hit_rate, decimals=0))
        draft.add_sentence(
            f"So far, my calls {scope} have been right {hit_rate} of the time: "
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
        draft.add_sentence(_describe_open_calls(card, record.open_count))


def _describe_open_calls(card: CitedCard, open_count: int) -> str:
    count = card.cite_numbers(spell_count(open_count).capitalize()) if open_count else "No"
    return f"{count} {'call is' if open_count == 1 else 'calls are'} open right now."


def _write_latest_call(context: AnswerContext, draft: AnswerDraft) -> None:
    statement = (
        select(Insight, Security.symbol)
        .join(Thread, Thread.id == Insight.thread_id)
        .join(Security, Security.id == Insight.security_id)
        .where(Thread.user_id == context.user.id)
        .where(Insight.state.in_([InsightState.RIGHT, InsightState.WRONG]))
        .order_by(Insight.window_end.desc())
        .limit(1)
    )
    if context.stocks:
        statement = statement.where(Insight.security_id == context.stock.id)
    if row := context.session.execute(statement).first():
        insight, symbol = row
        day = draft.describe_day(get_eastern_date(insight.created_at))
        draft.add_sentence(
            f"My latest graded call was {insight.state.capitalize()}: "
            f"the {insight.direction} call on {symbol} that I made {day}."
        )
