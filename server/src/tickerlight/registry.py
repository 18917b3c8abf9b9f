"""What each domain contributes to the application: routes, periodic tasks and commands."""

from tickerlight.accounts import routes as account_routes
from tickerlight.accounts import sign_in_routes
from tickerlight.accounts import tasks as account_tasks
from tickerlight.accounts.authentication import get_current_user
from tickerlight.alerts import routes as alert_routes
from tickerlight.alerts import tasks as alert_tasks
from tickerlight.assistant import routes as assistant_routes
from tickerlight.assistant import tasks as assistant_tasks
from tickerlight.billing import notification_routes as store_notification_routes
from tickerlight.billing import routes as billing_routes
from tickerlight.billing import tasks as billing_tasks
from tickerlight.core import routes as health_routes
from tickerlight.core.rate_limits import RateLimit
from tickerlight.ingestion import commands as ingestion_commands
from tickerlight.ingestion import routes as ingestion_routes
from tickerlight.ingestion import tasks as ingestion_tasks
from tickerlight.insights import commands as insight_commands
from tickerlight.insights import routes as insight_routes
from tickerlight.insights import tasks as insight_tasks
from tickerlight.market import routes as market_routes
from tickerlight.news import routes as news_routes
from tickerlight.news import tasks as news_tasks
from tickerlight.notifications import routes as notification_routes
from tickerlight.notifications import tasks as notification_tasks
from tickerlight.quotas import routes as quota_routes
from tickerlight.quotas import tasks as quota_tasks
from tickerlight.screener import routes as screener_routes
from tickerlight.screener import tasks as screener_tasks
from tickerlight.summaries import routes as summary_routes
from tickerlight.summaries import tasks as summary_tasks
from tickerlight.threads import routes as thread_routes
from tickerlight.watchlist import routes as watchlist_routes

# The only routes that need no user token. Ingestion checks INGEST_TOKEN instead, and store
# notifications carry the store's signature.
PUBLIC_BLUEPRINTS = [
    health_routes.blueprint,
    sign_in_routes.blueprint,
    ingestion_routes.blueprint,
    store_notification_routes.blueprint,
]

AUTHENTICATED_BLUEPRINTS = [
    account_routes.blueprint,
    alert_routes.blueprint,
    assistant_routes.blueprint,
    billing_routes.blueprint,
    insight_routes.blueprint,
    market_routes.blueprint,
    news_routes.blueprint,
    notification_routes.blueprint,
    quota_routes.blueprint,
    screener_routes.blueprint,
    summary_routes.blueprint,
    thread_routes.blueprint,
    watchlist_routes.blueprint,
]

PERIODIC_TASKS = [
    *account_tasks.PERIODIC_TASKS,
    *alert_tasks.PERIODIC_TASKS,
    *assistant_tasks.PERIODIC_TASKS,
    *billing_tasks.PERIODIC_TASKS,
    *ingestion_tasks.PERIODIC_TASKS,
    *insight_tasks.PERIODIC_TASKS,
    *news_tasks.PERIODIC_TASKS,
    *notification_tasks.PERIODIC_TASKS,
    *quota_tasks.PERIODIC_TASKS,
    *screener_tasks.PERIODIC_TASKS,
    *summary_tasks.PERIODIC_TASKS,
]

REALTIME_TASKS = [alert_tasks.evaluate_alerts, notification_tasks.deliver_pending_pushes]

COMMAND_GROUPS = [ingestion_commands.commands, insight_commands.commands]


def _get_user_key() -> str:
    return str(get_current_user().id)


RATE_LIMITS = [
    RateLimit(sign_in_routes.blueprint, "20/minute;200/hour"),
    RateLimit(assistant_routes.blueprint, "120/minute", _get_user_key),
    RateLimit(screener_routes.blueprint, "600/minute", _get_user_key),
    RateLimit(billing_routes.blueprint, "30/minute", _get_user_key),
]
