"""Requests for a forecast get the present facts and the usual size of moves, and no forecast."""

from tickerlight.assistant.answers.compare import write_comparison
from tickerlight.assistant.answers.earnings import write_earnings_outlook
from tickerlight.assistant.answers.market_overview import write_index
from tickerlight.assistant.answers.price_ranges import write_year_range
from tickerlight.assistant.answers.technicals import write_volatility
from tickerlight.assistant.answers.trend import write_trend
from tickerlight.assistant.drafting.context import AnswerContext
from tickerlight.assistant.drafting.drafts import AnswerDraft
from tickerlight.assistant.understanding.periods import DEFAULT_PERIOD_TEXT


def write_prediction(context: AnswerContext, draft: AnswerDraft) -> None:
    refusal = "I don’t forecast" if draft.caveats else "Nobody can know that, so I don’t forecast"
    draft.add_sentence(f"{refusal}, but here is where things stand.")
    if not context.stocks:
        write_index(context, draft, context.get_period(DEFAULT_PERIOD_TEXT))
    elif len(context.stocks) > 1:
        write_comparison(context, draft)
    elif context.question.matches_pattern("earnings|beat|miss|report"):
        write_earnings_outlook(context, draft)
    else:
        write_trend(context, draft)
        write_year_range(context, draft)
        if not draft.caveats:
            write_volatility(context, draft)
    draft.add_sentence(
        "From here, investors watch whether profits turn out better or worse than expected, "
        "and what interest rates do."
    )
