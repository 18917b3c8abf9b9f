from tickerlight.core.clock import get_current_time
from tickerlight.watchlist.items import watch_security


def watch_securities(session, user, *securities):
    for security in securities:
        watch_security(session, user.id, security.id, get_current_time())
    session.commit()
