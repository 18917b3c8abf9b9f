from tests.support.database import record_statements
from tickerlight.app import create_app
from tickerlight.assistant.warm_up import warm_up_assistant
from tickerlight.market.directory import get_directory


def test_directory_needs_only_its_version_check_after_the_warm_up(app, session, apple):
    warm_up_assistant(app)

    with record_statements() as statements:
        directory = get_directory(session)

    assert (list(directory.companies_by_symbol), len(statements)) == ([apple.symbol], 1)


def test_absent_database_does_not_stop_the_start_up(settings, services, caplog):
    absent_database = {"database_url": f"{settings.database_url}_absent"}
    app = create_app(settings.model_copy(update=absent_database), services)

    with caplog.at_level("INFO"):
        warm_up_assistant(app)

    assert "Database is not ready" in caplog.text
