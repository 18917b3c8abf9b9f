"""Relays Socket.IO events between processes through Redis."""

import logging
import time
from collections.abc import Iterator

from redis import ConnectionPool, RedisError
from redis.client import PubSub
from socketio import RedisManager

from tickerlight.core.connectivity import REDIS_SOCKET_OPTIONS, describe_redis_failure

logger = logging.getLogger(__name__)

RESUBSCRIBE_DELAY_SECONDS = 1


class DisconnectingRedisManager(RedisManager):  # type: ignore[misc]
    def basic_close_room(self, room: str | None, namespace: str) -> None:
        """Disconnect the members of `room`. Every API process runs this when a room is closed."""
        for socket_id, _ in list(self.get_participants(namespace, room)):
            self.server.disconnect(socket_id, namespace, ignore_queue=True)

    def _listen(self) -> Iterator[bytes]:
        """Yield published events. After an outage, disconnect every client so that it refetches."""
        pool = ConnectionPool.from_url(
            self.redis_url, client_name=self.channel, **REDIS_SOCKET_OPTIONS
        )
        has_missed_events = False
        while True:
            try:
                with PubSub(pool, ignore_subscribe_messages=True) as subscription:
                    subscription.subscribe(self.channel)
                    if has_missed_events:
                        self.basic_close_room(room=None, namespace="/")
                    has_missed_events = False
                    yield from (message["data"] for message in subscription.listen())
            except RedisError as error:
                if not has_missed_events:
                    logger.warning(describe_redis_failure(self.redis_url, error))
                has_missed_events = True
                time.sleep(RESUBSCRIBE_DELAY_SECONDS)
