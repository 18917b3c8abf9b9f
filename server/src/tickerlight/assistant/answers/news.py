"""Recent headlines and their tone."""

import re
from collections.abc import Sequence
from datetime import UTC, datetime, time

from tickerlight.assistant.drafting import figures
from tickerlight.assistant.drafting.context import AnswerContext
from tickerlight.assistant.drafting.drafts import AnswerDraft, CitedCard
from tickerlight.assistant.drafting.recommendations import contains_recommendation
from tickerlight.assistant.drafting.stocks import Stock
from tickerlight.assistant.drafting.trading_periods import describe_period
from tickerlight.assistant.drafting.wording import get_possessive
from tickerlight.core.clock import EASTERN_TIME
from tickerlight.market.calendar import get_eastern_date
from tickerlight.news.aggregation import aggregate_sentiment
from tickerlight.news.queries import ScoredHeadline, list_named_headlines
from tickerlight.news.sentiment.labels import Sentiment
from tickerlight.threads.cards import CardHeadline, FiguresCard, HeadlinesCard

SHOWN_HEADLINE_COUNT = 5
SEARCHED_HEADLINE_COUNT = 100
MAX_QUOTED_LENGTH = 120
MIN_TONE_HEADLINE_COUNT = 4
_UNQUOTABLE_PATTERN = re.compile(r"[\d?\[\]]|\b(I|[Mm]y|[Yy]our?|Prediction|Could)\b")
# A round-up lists several tickers or names and says nothing about any one of them.
_ROUND_UP_PATTERN = re.compile(r"\b[A-Z]{1,5}, ?[A-Z]{1,5}\b|(?i:highlights|reports for).*, ")
_SOURCE = "News feeds"
_TONES = {
    Sentiment.POSITIVE: "leans positive",
    Sentiment.NEUTRAL: "is neutral overall",
    Sentiment.NEGATIVE: "leans negative",
}
# The pattern of each subject matches both the question and the headlines.
_SUBJECT_PATTERNS = {
    "legal matters": r"lawsuits?|sued?|sues|court|antitrust|settle\w*|legal|probe",
    "deals": r"mergers?|acqui\w+|buyouts?|takeovers?",
    "job cuts": r"layoffs?|job cuts|lays? off|laying off",
    "rating changes": r"upgrade[sd]?|downgrade[sd]?",
}
_TONE_PATTERNS = {Sentiment.POSITIVE: "good|positive", Sentiment.NEGATIVE: "bad|negative"}


def write_news(context: AnswerContext, draft: AnswerDraft) -> None:
    stock = context.stock
    headlines = _load_headlines(context, draft)
    if not headlines:
        draft.add_caveat(f"No company news found for {stock.name}.")
        draft.add_sentence(
            "My feeds don’t cover every story, so there may be news that I can’t see."
        )
        return
    headlines = _filter_headlines(context, draft, headlines)[:SHOWN_HEADLINE_COUNT]
    asks_for_tone = context.question.matches_pattern(r"sentiment|tone|mood|vibe|or (bad|negative)")
    if asks_for_tone or context.question.has_term("newsSentiment"):
        _write_tone(context, draft, headlines[0].published_at)
        _write_headlines(draft, stock, headlines)
    else:
        _write_headlines(draft, stock, headlines)
        _write_tone(context, draft, headlines[0].published_at)


def add_headlines_card(
    draft: AnswerDraft, stock: Stock, headlines: Sequence[ScoredHeadline]
) -> CitedCard:
    items = [
        CardHeadline(
            headline=headline.text,
            source=headline.source,
            published_at=headline.published_at,
            url=headline.url,
            sentiment=headline.sentiment.value,
        )
        for headline in headlines
    ]
    as_of = max(item.published_at for item in items)
    title = f"{stock.symbol} headlines"
    return draft.add_card(HeadlinesCard(title=title, source=_SOURCE, as_of=as_of, headlines=items))


def find_quotable_headline(headlines: Sequence[ScoredHeadline]) -> ScoredHeadline | None:
    """Return the first headline that brings no opinion or unverified number into an answer."""
    quotable = (
        headline
        for headline in headlines
        if len(headline.text) <= MAX_QUOTED_LENGTH
        and not _UNQUOTABLE_PATTERN.search(headline.text)
        and not _ROUND_UP_PATTERN.search(headline.text)
        and not contains_recommendation(headline.text)
    )
    return next(quotable, None)


def _write_headlines(draft: AnswerDraft, stock: Stock, headlines: Sequence[ScoredHeadline]) -> None:
    card = add_headlines_card(draft, stock, headlines)
    if headline := find_quotable_headline(headlines):
        day = draft.describe_day(get_eastern_date(headline.published_at))
        quotation = card.cite_text(f"“{headline.text}”")
        draft.add_sentence(f"{stock.name} was in the news {day}: {quotation}.")
    else:
        day = card.cite_text(draft.describe_day(get_eastern_date(headlines[0].published_at)))
        draft.add_sentence(f"The newest headline that mentions {stock.name} came out {day}.")


def _load_headlines(context: AnswerContext, draft: AnswerDraft) -> list[ScoredHeadline]:
    """Return the headlines of the question's period, or else the latest ones."""

    def list_headlines(start: datetime, end: datetime) -> list[ScoredHeadline]:
        return list_named_headlines(
            context.session, [stock_id], start, end, limit_per_security=SEARCHED_HEADLINE_COUNT
        ).get(stock_id, [])

    stock_id = context.stock.id
    latest_headlines = list_headlines(datetime.fromtimestamp(0, UTC), context.now)
    if not context.question.period_text or not latest_headlines:
        return latest_headlines
    period = context.get_period()
    end = datetime.combine(period.end, time.max, EASTERN_TIME)
    if period.start <= context.dates.latest_trading_date <= period.end:
        end = context.now
    headlines = list_headlines(datetime.combine(period.start, time.min, EASTERN_TIME), end)
    if not headlines:
        label = describe_period(draft, period)
        draft.add_caveat(f"No company news found {label}, so here is the most recent.")
    return headlines or latest_headlines


def _filter_headlines(
    context: AnswerContext, draft: AnswerDraft, headlines: list[ScoredHeadline]
) -> list[ScoredHeadline]:
    """Keep the headlines of the subject or the tone that the question asks for, if it has any."""
    question = context.question
    for subject, pattern in _SUBJECT_PATTERNS.items():
        if question.matches_pattern(pattern):
            matching = [item for item in headlines if re.search(rf"(?i)\b({pattern})\b", item.text)]
            if not matching:
                draft.add_caveat(f"I found no recent headlines about {subject}.")
            return matching or headlines
    tones = [tone for tone, pattern in _TONE_PATTERNS.items() if question.matches_pattern(pattern)]
    if len(tones) != 1:
        return headlines
    matching = [item for item in headlines if item.sentiment is tones[0]]
    if matching:
        draft.add_sentence(f"I picked out the recent stories that read as {tones[0]}.")
    else:
        draft.add_caveat(f"None of the recent headlines read as {tones[0]}.")
    return matching or headlines


def _write_tone(context: AnswerContext, draft: AnswerDraft, as_of: datetime) -> None:
    stock = context.stock
    tone = aggregate_sentiment(context.session, [stock.id], context.now).get(stock.id)
    if tone is None:
        draft.add_caveat("There has been too little coverage lately to judge its tone.")
        return
    title = f"{stock.symbol} news tone"
    card = draft.add_card(FiguresCard(title=title, source=_SOURCE, as_of=as_of, figures=[]))
    positive = card.cite_figure(figures.build_count("Positive headlines", tone.positive_count))
    negative = card.cite_figure(figures.build_count("Negative headlines", tone.negative_count))
    neutral = card.cite_figure(figures.build_count("Neutral headlines", tone.neutral_count))
    summary = f"{get_possessive(draft, stock)} recent coverage {_TONES[tone.sentiment]}"
    if tone.positive_count + tone.negative_count + tone.neutral_count < MIN_TONE_HEADLINE_COUNT:
        draft.add_sentence(f"{card.cite_text(summary)}, though there has been very little of it.")
    else:
        draft.add_sentence(
            f"{summary}: I read the headlines as {positive} positive, {negative} negative and "
            f"{neutral} neutral."
        )
