from tests.support.alerts import put_alert
from tests.support.database import count_rows, record_statements, run_concurrently
from tests.support.threads import deliver_pushes
from tickerlight.alerts.evaluation import evaluate_pending_updates
from tickerlight.alerts.models import PendingPriceUpdate
from tickerlight.alerts.tasks import evaluate_alerts


def test_concurrent_tasks_send_one_message_and_one_push(client, feed, list_titles, push_sender):
    put_alert(client)
    feed.ingest_prices(201)

    run_concurrently(lambda _: evaluate_alerts(), 4)

    assert (len(list_titles()), len(deliver_pushes(push_sender))) == (1, 1)


def test_evaluation_that_never_commits_is_repeated(session, client, clock, feed, push_sender):
    put_alert(client)
    feed.ingest_prices(201, 199)
    evaluate_pending_updates(session, clock.now)
    session.rollback()

    evaluate_alerts()

    assert len(deliver_pushes(push_sender)) == 1


def test_evaluation_empties_the_queue(session, feed):
    feed.ingest_prices(201, 199)

    evaluate_alerts()

    assert count_rows(session, PendingPriceUpdate) == 0


def test_alert_of_a_deleted_account_does_not_fire(client, feed, list_titles):
    put_alert(client)
    client.delete("/account")

    feed.evaluate_prices(201)

    assert list_titles() == []


def test_statement_count_does_not_grow_with_the_fired_alerts(client, other_client, feed):
    put_alert(client, value=200)
    for value in (210, 211, 212):
        put_alert(client, value=value)
        put_alert(other_client, value=value)

    feed.ingest_prices(201)
    with record_statements() as statements_for_one:
        evaluate_alerts()
    feed.ingest_prices(220)
    with record_statements() as statements_for_six:
        evaluate_alerts()

    assert len(statements_for_six) == len(statements_for_one)
