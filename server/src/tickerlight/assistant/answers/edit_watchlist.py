"""Proposes watchlist changes, which the user confirms with one tap each."""

from tickerlight.assistant.drafting.context import AnswerContext
from tickerlight.assistant.drafting.drafts import AnswerDraft
from tickerlight.core.formatting import join_words
from tickerlight.threads.cards import WatchlistProposalCard
from tickerlight.watchlist.items import MAX_WATCHLIST_SIZE, list_watched_securities


def write_watchlist_proposal(context: AnswerContext, draft: AnswerDraft) -> None:
    is_removal = context.question.variant == "remove"
    watched_ids = {item.id for item in list_watched_securities(context.session, context.user.id)}
    changed = [stock for stock in context.stocks if (stock.id in watched_ids) == is_removal]
    if unchanged := [stock.name for stock in context.stocks if stock not in changed]:
        verb = "are" if len(unchanged) > 1 else "is"
        state = "not" if is_removal else "already"
        draft.add_sentence(f"{join_words(unchanged)} {verb} {state} on your watchlist.")
    if not changed:
        draft.add_sentence("There’s nothing to change.")
        return
    if not is_removal and len(watched_ids) >= MAX_WATCHLIST_SIZE:
        draft.add_sentence("Your watchlist is full.")
        draft.add_sentence("Remove a stock first, then ask me again.")
        return
    for stock in changed:
        draft.add_card(
            WatchlistProposalCard(
                title=f"{'Remove' if is_removal else 'Add'} {stock.symbol}",
                source="Your watchlist",
                as_of=context.now,
                symbol=stock.symbol,
                name=stock.name,
                action="remove" if is_removal else "add",
            )
        )
    names = join_words([stock.name for stock in changed])
    if is_removal:
        draft.add_sentence(f"Tap below to take {names} off your watchlist.")
        draft.add_sentence("Automatic updates stop, but your messages and your own alerts stay.")
    else:
        draft.add_sentence(f"Tap below to add {names} to your watchlist.")
        draft.add_sentence("You’ll then hear about earnings and unusual moves without asking.")
