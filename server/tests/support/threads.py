import uuid

from sqlalchemy import select

from tickerlight.accounts.auth_sessions import AUTH_SESSION_LIFETIME
from tickerlight.accounts.models import AuthSession
from tickerlight.core.clock import get_current_time
from tickerlight.notifications.models import Device, DevicePlatform
from tickerlight.notifications.tasks import deliver_pending_pushes
from tickerlight.threads.messages import append_messages
from tickerlight.threads.models import Message, MessageKind, MessageRole, Thread
from tickerlight.threads.posting import MessageDraft, post_messages
from tickerlight.threads.threads import get_or_create_thread


def create_thread(session, user, security=None, *, is_muted=False):
    thread = get_or_create_thread(session, user.id, security and security.id, get_current_time())
    thread.is_muted = is_muted
    session.commit()
    return thread


def create_message(session, thread, text="Why is it down?", role=MessageRole.USER, **columns):
    message = Message(text=text, role=role, **columns)
    append_messages(session, thread, [message], get_current_time())
    session.commit()
    return message


def build_draft(user, security=None, **fields):
    defaults = {
        "kind": MessageKind.USER_ALERT,
        "title": "AAPL rose above $200.00",
        "text": "Apple is at $201.00.",
        "deduplication_key": uuid.uuid4().hex,
    }
    return MessageDraft(user_id=user.id, security_id=security and security.id, **defaults | fields)


def post_message(session, user, security=None, **fields):
    [message] = post_messages(session, [build_draft(user, security, **fields)], get_current_time())
    session.commit()
    return message


def list_messages(session, user, security=None):
    """Return the messages of one thread, oldest first; of the general one without `security`."""
    statement = (
        select(Message)
        .join(Thread)
        .where(Thread.user_id == user.id, Thread.security_id == (security and security.id))
        .order_by(Message.sequence)
        .execution_options(populate_existing=True)
    )
    return list(session.scalars(statement))


def create_device(session, user, push_token=None):
    now = get_current_time()
    auth_session = AuthSession(
        user_id=user.id, created_at=now, expires_at=now + AUTH_SESSION_LIFETIME
    )
    session.add(auth_session)
    session.flush()
    device = Device(
        user_id=user.id,
        auth_session_id=auth_session.id,
        push_token=push_token or uuid.uuid4().hex,
        platform=DevicePlatform.IOS,
        updated_at=now,
    )
    session.add(device)
    session.commit()
    return device


def deliver_pushes(push_sender):
    """Run the delivery task and return every push that `push_sender` has accepted so far."""
    deliver_pending_pushes()
    return push_sender.outbox.read_items()
