from enum import StrEnum


class Intent(StrEnum):
    EXPLAIN_MOVE = "explainMove"
    QUOTE = "quote"
    PERFORMANCE = "performance"
    TECHNICALS = "technicals"
    FUNDAMENTALS = "fundamentals"
    EARNINGS = "earnings"
    NEWS = "news"
    COMPARE = "compare"
    DEFINITION = "definition"
    MARKET_OVERVIEW = "marketOverview"
    WATCHLIST_SUMMARY = "watchlistSummary"
    RUN_SCREEN = "runScreen"
    CREATE_ALERT = "createAlert"
    EDIT_WATCHLIST = "editWatchlist"
    INSIGHT_STATISTICS = "insightStatistics"
    ADVICE = "advice"
    PREDICTION = "prediction"
    OUT_OF_SCOPE = "outOfScope"
