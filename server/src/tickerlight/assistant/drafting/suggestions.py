"""Suggested questions. The app sends each one verbatim, so each must stand on its own."""

from tickerlight.assistant.drafting.context import AnswerContext
from tickerlight.assistant.intents import Intent
from tickerlight.assistant.understanding.companies import is_ordinary_word

FOLLOW_UP_COUNT = 3

STOCK_QUESTIONS = {
    Intent.EXPLAIN_MOVE: "Why did {stock} move?",
    Intent.QUOTE: "What is {stock} trading at?",
    Intent.PERFORMANCE: "How has {stock} done this year?",
    Intent.TECHNICALS: "Is {stock} oversold?",
    Intent.FUNDAMENTALS: "Is {stock} expensive?",
    Intent.EARNINGS: "Did {stock} beat earnings?",
    Intent.NEWS: "Any news on {stock}?",
    Intent.CREATE_ALERT: "Alert me if {stock} moves 5%",
}
GENERAL_QUESTIONS = {
    Intent.MARKET_OVERVIEW: "How is the market doing?",
    Intent.WATCHLIST_SUMMARY: "How is my watchlist doing?",
    Intent.RUN_SCREEN: "Find oversold tech stocks",
    Intent.DEFINITION: "What is a P/E ratio?",
    Intent.INSIGHT_STATISTICS: "What is your hit rate?",
}

_NEXT_INTENTS = {
    Intent.EXPLAIN_MOVE: [Intent.TECHNICALS, Intent.COMPARE, Intent.EARNINGS],
    Intent.QUOTE: [Intent.EXPLAIN_MOVE, Intent.PERFORMANCE, Intent.FUNDAMENTALS],
    Intent.PERFORMANCE: [Intent.COMPARE, Intent.FUNDAMENTALS, Intent.TECHNICALS],
    Intent.TECHNICALS: [Intent.EXPLAIN_MOVE, Intent.CREATE_ALERT, Intent.FUNDAMENTALS],
    Intent.FUNDAMENTALS: [Intent.COMPARE, Intent.EARNINGS, Intent.PERFORMANCE],
    Intent.EARNINGS: [Intent.FUNDAMENTALS, Intent.NEWS, Intent.PERFORMANCE],
    Intent.ADVICE: [Intent.COMPARE, Intent.EARNINGS, Intent.NEWS],
    Intent.PREDICTION: [Intent.CREATE_ALERT, Intent.FUNDAMENTALS, Intent.EARNINGS],
}
_FALLBACK_INTENTS = [intent for intent in STOCK_QUESTIONS if intent is not Intent.QUOTE]
_COMPANY_INTENTS = {Intent.FUNDAMENTALS, Intent.EARNINGS, Intent.NEWS}


def format_symbol(symbol: str) -> str:
    """Spell `symbol` so that it cannot be read as a word: "AAPL", but "$ALL"."""
    return f"${symbol}" if is_ordinary_word(symbol) else symbol


def format_subject(context: AnswerContext, symbol: str) -> str:
    return "it" if symbol == context.thread_symbol else format_symbol(symbol)


def suggest_follow_ups(context: AnswerContext) -> list[str]:
    intent = context.question.intent
    answered_intents = {
        clause.intent
        for question in (context.question, *context.recent_questions)
        for clause in question.clauses or [question]
        if clause.symbols[:1] == context.question.symbols[:1]
    }
    if not context.stocks:
        intents = sorted(GENERAL_QUESTIONS, key=answered_intents.__contains__)
        return [GENERAL_QUESTIONS[key] for key in intents if key is not intent]
    templates = dict(STOCK_QUESTIONS)
    next_intents = [*_NEXT_INTENTS.get(intent, []), *_FALLBACK_INTENTS]
    if Intent.COMPARE in next_intents and (peers := context.stock.find_peers(context.directory)):
        templates[Intent.COMPARE] = f"Compare {{stock}} with {format_symbol(peers[0].symbol)}"
    excluded = answered_intents | (_COMPANY_INTENTS if context.stock.company.is_etf else set())
    subject = format_subject(context, context.stock.symbol)
    return [
        templates[key].format(stock=subject)
        for key in dict.fromkeys(next_intents)
        if key in templates and key not in excluded
    ]
