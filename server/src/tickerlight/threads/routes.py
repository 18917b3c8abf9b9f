from tickerlight.accounts.authentication import get_current_user
from tickerlight.core.api import create_blueprint
from tickerlight.core.clock import get_current_time
from tickerlight.core.database import get_session
from tickerlight.market.securities import require_security
from tickerlight.threads.listing import list_user_threads, load_thread_response
from tickerlight.threads.live_events import LiveEvent, LiveEventName, emit_after_commit
from tickerlight.threads.messages import get_message_page, mark_messages_read
from tickerlight.threads.models import Thread
from tickerlight.threads.schemas import (
    MessagePage,
    MessagePageQuery,
    ThreadList,
    ThreadPath,
    ThreadReadRequest,
    ThreadRequest,
    ThreadResponse,
    ThreadUpdateRequest,
)
from tickerlight.threads.threads import get_or_create_thread, get_user_thread

blueprint = create_blueprint("threads", __name__)


@blueprint.get("/threads", responses={200: ThreadList})
def list_threads() -> ThreadList:
    """List the general thread, then one thread for each stock by latest activity."""
    session, user = get_session(), get_current_user()
    threads = list_user_threads(session, user.id)
    has_general_thread = bool(threads) and threads[0].symbol is None
    if not has_general_thread:
        get_or_create_thread(session, user.id, None, get_current_time())
        session.commit()
        threads = list_user_threads(session, user.id)
    return ThreadList(items=threads)


@blueprint.put("/threads", responses={200: ThreadResponse})
def open_thread(body: ThreadRequest) -> ThreadResponse:
    """Return the thread of `symbol`, or the general thread for null. Create it if absent."""
    session = get_session()
    security_id = None if body.symbol is None else require_security(session, body.symbol).id
    thread = get_or_create_thread(session, get_current_user().id, security_id, get_current_time())
    session.commit()
    return load_thread_response(session, thread)


@blueprint.get("/threads/<threadId>", responses={200: ThreadResponse})
def get_thread(path: ThreadPath) -> ThreadResponse:
    """Return one thread."""
    return load_thread_response(get_session(), _require_thread(path))


@blueprint.patch("/threads/<threadId>", responses={200: ThreadResponse})
def update_thread(path: ThreadPath, body: ThreadUpdateRequest) -> ThreadResponse:
    """Mute or unmute a thread. A muted thread pushes only the user's own alerts."""
    thread = _require_thread(path)
    thread.is_muted = body.muted
    return _commit_thread_change(thread)


@blueprint.put("/threads/<threadId>/read", responses={200: ThreadResponse})
def mark_thread_read(path: ThreadPath, body: ThreadReadRequest) -> ThreadResponse:
    """Mark the messages up to `sequence` as read."""
    thread = _require_thread(path)
    mark_messages_read(get_session(), thread, body.sequence)
    return _commit_thread_change(thread)


@blueprint.get("/threads/<threadId>/messages", responses={200: MessagePage})
def list_messages(path: ThreadPath, query: MessagePageQuery) -> MessagePage:
    """Return the newest messages, or those that precede the cursor `before`."""
    return get_message_page(get_session(), _require_thread(path).id, query.before, query.limit)


def _require_thread(path: ThreadPath) -> Thread:
    return get_user_thread(get_session(), get_current_user().id, path.thread_id)


def _commit_thread_change(thread: Thread) -> ThreadResponse:
    session = get_session()
    response = load_thread_response(session, thread)
    emit_after_commit(session, [LiveEvent(thread.user_id, LiveEventName.THREAD, response)])
    session.commit()
    return response
