"""Fills a process's caches at start-up, so that its first question is not slower than the rest."""

import logging

from flask import Flask
from sqlalchemy.exc import SQLAlchemyError

from tickerlight.assistant.understanding.interpreter import interpret_question
from tickerlight.core.clock import get_current_time
from tickerlight.core.database import get_engine, get_session
from tickerlight.market.calendar import get_calendar
from tickerlight.market.directory import CompanyDirectory, get_directory
from tickerlight.screener.interpretation import interpret_screen
from tickerlight.screener.schemas import ScreenDefinition

logger = logging.getLogger(__name__)

_QUESTION = "find oversold tech stocks that fell this week"


def warm_up_assistant(app: Flask) -> None:
    interpret_question(CompanyDirectory([]), _QUESTION)
    interpret_screen(ScreenDefinition(query=_QUESTION))
    with app.app_context():
        get_calendar().get_state(get_current_time())
        try:
            with get_session() as session:
                get_directory(session)
        except SQLAlchemyError:
            logger.info("Database is not ready; the company directory loads on first use")
        # No pooled connection may survive into a forked worker or hold the database open.
        get_engine().dispose()
