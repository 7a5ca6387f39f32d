import logging
from uuid import UUID

from redis import Redis, RedisError

from app.live_updates.schemas import (
    AccountEvent,
    ChangeEvent,
    DeletionEvent,
    Resource,
    RevocationEvent,
)

logger = logging.getLogger(__name__)


def get_channel_name(key_prefix: str) -> str:
    return f"{key_prefix}:live-updates"


class LiveUpdatePublisher:
    def __init__(self, redis: Redis, key_prefix: str) -> None:
        self._redis = redis
        self._channel_name = get_channel_name(key_prefix)

    def publish_changes(self, user_id: UUID, *resources: Resource) -> None:
        self._publish_event(ChangeEvent(user_id=user_id, resources=list(resources)))

    def publish_revocation(self, user_id: UUID, session_id: UUID) -> None:
        self._publish_event(RevocationEvent(user_id=user_id, session_id=session_id))

    def publish_deletion(self, user_id: UUID) -> None:
        self._publish_event(DeletionEvent(user_id=user_id))

    def _publish_event(self, event: AccountEvent) -> None:
        try:
            self._redis.publish(self._channel_name, event.model_dump_json())
        except RedisError as error:
            # The write is committed. The outage also closes the sockets, so clients refetch.
            logger.warning("Live update not published: %s", error)
