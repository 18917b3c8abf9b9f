from unittest.mock import Mock

import pytest

from tickerlight.core.database import run_after_commit


@pytest.fixture
def callback(session):
    callback = Mock()
    session.begin()
    run_after_commit(session, callback)
    return callback


def test_callback_runs_once(session, callback):
    session.commit()
    session.commit()

    callback.assert_called_once()


def test_rollback_discards_the_callback(session, callback):
    session.rollback()
    session.commit()

    callback.assert_not_called()


def test_releasing_a_savepoint_does_not_run_the_callback(session, callback):
    session.begin_nested().commit()

    callback.assert_not_called()
