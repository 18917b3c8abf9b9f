"""Runs the screener on the question."""

import re

from tickerlight.assistant.drafting.context import AnswerContext
from tickerlight.assistant.drafting.drafts import AnswerDraft, CitedCard
from tickerlight.assistant.drafting.suggestions import format_symbol
from tickerlight.core.formatting import join_words
from tickerlight.screener.runs import run_screen
from tickerlight.screener.schemas import ScreenResult, ScreenRunRequest, ScreenRunResponse
from tickerlight.threads.cards import CardScreenResult, ScreenCard

SHOWN_RESULT_COUNT = 5
MAX_SHOWN_RESULT_COUNT = 10
_EXAMPLE_SCREENS = ["Find oversold tech stocks", "Top gainers today", "Find cheap dividend stocks"]


def write_screen(context: AnswerContext, draft: AnswerDraft) -> None:
    request = ScreenRunRequest(request_id=context.request_id, query=context.question_text)
    screen = run_screen(context.session, context.user, request, context.now)
    ignored = join_words([draft.quote_text(term) for term in screen.unsupported_terms], "or")
    if not screen.is_understood:
        draft.add_caveat(f"I can’t screen for {ignored or 'that'}.")
        draft.add_sentence(
            "I can filter by sector, price, returns, trend, indicators, valuation, dividends, "
            "growth, earnings and news tone."
        )
        draft.follow_ups += _EXAMPLE_SCREENS
        return
    card = draft.add_card(_build_card(context, screen))
    if ignored:
        draft.add_caveat(f"I can’t screen for {ignored}, so I left that out.")
    _write_results(draft, card, screen)
    symbols = [format_symbol(result.symbol) for result in _list_results(screen)[:2]]
    draft.follow_ups += [f"Tell me about {symbol}" for symbol in symbols[:1]]
    if len(symbols) == 2:
        draft.follow_ups.append(f"Compare {join_words(symbols)}")


def _list_results(screen: ScreenRunResponse) -> list[ScreenResult]:
    """Return the exact matches, or the near misses if there are none."""
    return [result for result in screen.results if result.exact_match] or screen.results


def _build_card(context: AnswerContext, screen: ScreenRunResponse) -> ScreenCard:
    labels = [item.label for item in screen.filters]
    result_count = min(screen.limit or SHOWN_RESULT_COUNT, MAX_SHOWN_RESULT_COUNT)
    return ScreenCard(
        title="Screen results" if screen.match_count else "Closest results",
        source="Screener",
        as_of=screen.as_of or context.now,
        stale=screen.stale,
        request_id=context.request_id,
        query=context.question_text,
        filter_labels=[*labels, screen.sort_label] if screen.sort_label else labels,
        match_count=screen.match_count,
        results=[
            CardScreenResult.model_validate(result, from_attributes=True)
            for result in _list_results(screen)[:result_count]
        ],
    )


def _write_results(draft: AnswerDraft, card: CitedCard, screen: ScreenRunResponse) -> None:
    day = f" {draft.describe_day(screen.trading_date)}" if screen.trading_date else ""
    if screen.contradictions:
        draft.add_caveat("Those conditions contradict each other, so no stock can meet them all.")
    elif not screen.match_count:
        draft.add_sentence(f"No stock met all of those conditions{day}.")
    elif screen.filters:
        count = card.cite_text(f"{screen.match_count:,}")
        noun = "stock" if screen.match_count == 1 else "stocks"
        draft.add_sentence(f"{count} {noun} matched your screen{day}.")
    if not screen.results:
        draft.add_sentence("Try loosening or removing one of them.")
        return
    first, *others = _list_results(screen)[:3]
    position = "ranks first" if first.exact_match else "comes closest"
    when = "" if day in draft.text else day
    reason = first.reason.removeprefix("Close, but ").rstrip(".").replace(" · ", ", ")
    reason = card.cite_numbers(re.sub(r"^[A-Z](?=[a-z])", lambda match: match[0].lower(), reason))
    draft.add_sentence(f"{draft.add_label(first.name)} {position}{when}: {reason}.")
    if others:
        names = join_words([draft.add_label(result.name) for result in others])
        draft.add_sentence(f"Next {'come' if len(others) > 1 else 'comes'} {names}.")
