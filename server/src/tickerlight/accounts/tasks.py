from datetime import timedelta

from celery import shared_task

from tickerlight.accounts.auth_sessions import revoke_expired_auth_sessions
from tickerlight.accounts.deletion import purge_deleted_users
from tickerlight.accounts.sign_in_codes import delete_old_sign_in_codes
from tickerlight.core.clock import get_current_time
from tickerlight.core.database import get_session
from tickerlight.core.tasks import PeriodicTask


@shared_task
def purge_deleted_accounts() -> None:
    session = get_session()
    purge_deleted_users(session)
    session.commit()


@shared_task
def purge_expired_credentials() -> None:
    session, now = get_session(), get_current_time()
    delete_old_sign_in_codes(session, now)
    revoke_expired_auth_sessions(session, now)
    session.commit()


PERIODIC_TASKS = [
    PeriodicTask(purge_deleted_accounts, timedelta(minutes=5)),
    PeriodicTask(purge_expired_credentials, timedelta(hours=1)),
]
