"""Runs the screener on the question."""

import re

from tickerlight.assistant.drafting.context import AnswerContext
from tickerlight.assistant.drafting.drafts import AnswerDraft, CitedCard
from tickerlight.assistant.drafting.stocks import get_common_name
from tickerlight.assistant.drafting.suggestions import format_symbol
from tickerlight.assistant.understanding.phrases import spell_count
from tickerlight.core.formatting import join_words
from tickerlight.screener.runs import run_screen
from tickerlight.screener.schemas import (
    MAX_QUERY_LENGTH,
    ScreenResult,
    ScreenRunRequest,
    ScreenRunResponse,
)
from tickerlight.threads.cards import CardScreenResult, ScreenCard

SHOWN_RESULT_COUNT = 5
MAX_SHOWN_RESULT_COUNT = 10
_EXAMPLE_SCREENS = ["Find oversold tech stocks", "Top gainers today", "Find cheap dividend stocks"]


def write_screen(context: AnswerContext, draft: AnswerDraft) -> None:
    query = context.question.screen_query[:MAX_QUERY_LENGTH]
    request = ScreenRunRequest(request_id=context.request_id, query=query)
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
    card = draft.add_card(_build_card(context, screen, query))
    draft.listed_symbols = [result.symbol for result in _list_results(screen)]
    if ignored:
        draft.add_caveat(f"I can’t screen for {ignored}, so I left that out.")
    _write_results(context, draft, card, screen)
    symbols = [format_symbol(result.symbol) for result in _list_results(screen)[:2]]
    draft.follow_ups += [f"Tell me about {symbol}" for symbol in symbols[:1]]
    if len(symbols) == 2:
        draft.follow_ups.append(f"Compare {join_words(symbols)}")


def _list_results(screen: ScreenRunResponse) -> list[ScreenResult]:
    """Return the exact matches to show, or the near misses if there are none."""
    results = [result for result in screen.results if result.exact_match] or screen.results
    return results[: min(screen.limit or SHOWN_RESULT_COUNT, MAX_SHOWN_RESULT_COUNT)]


def _build_card(context: AnswerContext, screen: ScreenRunResponse, query: str) -> ScreenCard:
    labels = [item.label for item in screen.filters]
    return ScreenCard(
        title="Screen results" if screen.match_count else "Closest results",
        source="Screener",
        as_of=screen.as_of or context.now,
        stale=screen.stale,
        request_id=context.request_id,
        query=query,
        filter_labels=[*labels, screen.sort_label] if screen.sort_label else labels,
        match_count=screen.match_count,
        results=[
            CardScreenResult.model_validate(result, from_attributes=True)
            for result in _list_results(screen)
        ],
    )


def _write_results(
    context: AnswerContext, draft: AnswerDraft, card: CitedCard, screen: ScreenRunResponse
) -> None:
    day = f" {draft.describe_day(screen.trading_date)}" if screen.trading_date else ""
    if screen.contradictions:
        draft.add_caveat("Those conditions contradict each other, so no stock can meet them all.")
    elif not screen.match_count:
        draft.add_sentence(f"No stock met all of those conditions{day}.")
    elif screen.filters:
        count = spell_count(screen.match_count).capitalize()
        noun = "stock" if screen.match_count == 1 else "stocks"
        draft.add_sentence(f"{card.cite_numbers(count)} {noun} matched your screen{day}.")
    if not screen.results:
        draft.add_sentence("Try loosening or removing one of them.")
        return
    results = _list_results(screen)[:3]
    # Two share classes of one company have the same name.
    first_name, *other_names = dict.fromkeys(
        _get_result_name(context, draft, item) for item in results
    )
    opening = f"{first_name} {'ranks first' if results[0].exact_match else 'comes closest'}"
    if screen.match_count == 1 and screen.filters:
        opening = f"It is {first_name}"
    reason = card.cite_numbers(_describe_reason(results[0], is_today=day == " today"))
    draft.add_sentence(f"{opening}{'' if day in draft.text else day}: {reason}.")
    if other_names:
        verb = "come" if len(other_names) > 1 else "comes"
        draft.add_sentence(f"Next {verb} {join_words(other_names)}.")


def _get_result_name(context: AnswerContext, draft: AnswerDraft, result: ScreenResult) -> str:
    company = context.directory.companies_by_symbol.get(result.symbol)
    return draft.add_label(get_common_name(context.directory, company) if company else result.name)


def _describe_reason(result: ScreenResult, *, is_today: bool) -> str:
    """Turn the screener's one-line reason into a clause."""
    reason = result.reason.removeprefix("Close, but ").rstrip(".").replace(" · ", ", ")
    reason = re.sub(r"^[A-Z](?=[a-z])", lambda match: match[0].lower(), reason)
    return reason if is_today else reason.replace("today", "that day")
