"""Greetings, and questions that are not about U.S. stocks."""

from tickerlight.assistant.drafting.context import AnswerContext
from tickerlight.assistant.drafting.drafts import AnswerDraft

_CAPABILITIES = (
    "Ask me why a stock moved, how its earnings went, how two stocks compare, or what a term means."
)
_SENTENCES_BY_VARIANT = {
    "greeting": [
        "Hi, I’m Tickerlight’s automated assistant, and I answer from stored prices, company "
        "reports and headlines.",
        _CAPABILITIES,
    ],
    "thanks": ["Any time.", "I’m here when you want to look at another stock."],
    "account": [
        "I can’t see or change your account from here.",
        "Your subscription, notifications, sign-out and account deletion are all in Settings.",
    ],
    "otherAsset": [
        "I only cover U.S. stocks and ETFs, so I have no data on crypto, currencies, commodities "
        "or property.",
        _CAPABILITIES,
    ],
    "other": ["I can’t help with that, because I only research U.S. stocks.", _CAPABILITIES],
}


def write_out_of_scope(context: AnswerContext, draft: AnswerDraft) -> None:
    for sentence in _SENTENCES_BY_VARIANT[context.question.variant]:
        draft.add_sentence(sentence)
