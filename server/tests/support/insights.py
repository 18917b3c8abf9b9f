from decimal import Decimal

from tests.support.database import run_concurrently
from tests.support.market import create_history
from tickerlight.core.clock import get_current_time
from tickerlight.core.database import get_session
from tickerlight.insights.creation import InsightDraft, post_insights
from tickerlight.insights.models import SetupName
from tickerlight.insights.signals import Signal
from tickerlight.insights.tasks import grade_insights

SETUP_NAMES = {"up": SetupName.RESISTANCE_BREAK, "down": SetupName.SUPPORT_BREAK}


def create_insight(session, user, security, *, direction="up", required_move_pct=5, base_rate=40):
    """Make a five-day call at the current quote of `security`."""
    signal = Signal(SETUP_NAMES[direction], Decimal(str(required_move_pct)), base_rate)
    draft = InsightDraft(user.id, security.id, signal)
    [insight] = post_insights(session, [draft], get_current_time())
    session.commit()
    return insight


def close_window(session, clock, security, insight, close):
    """Move `clock` to the end of the window of `insight`, store `close` and run the grading."""
    clock.now = insight.window_end
    create_history(session, security, [close])
    grade_insights()


def run_job_concurrently(app, job):
    """Run `job` in four sessions at once, without the lock of its periodic task."""

    def run_job(_index):
        with app.app_context():
            job(get_session(), get_current_time())

    run_concurrently(run_job, 4)


def fetch_thread_insights(client, insight):
    return client.get(f"/threads/{insight.thread_id}/insights").json


def fetch_insight(client, insight):
    items = fetch_thread_insights(client, insight)["items"]
    return next(item for item in items if item["id"] == str(insight.id))
