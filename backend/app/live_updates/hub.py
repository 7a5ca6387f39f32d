"""Delivers events from one Redis subscription to this process's WebSockets."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from uuid import UUID

from redis import RedisError
from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from app.errors import ServiceUnavailableError
from app.live_updates.publisher import get_channel_name
from app.live_updates.schemas import (
    ACCOUNT_EVENT_ADAPTER,
    AccountEvent,
    ChangeEvent,
    CloseCode,
    DeletionEvent,
    Resource,
)

logger = logging.getLogger(__name__)

SUBSCRIBE_TIMEOUT_S = 1
MAX_SUBSCRIBERS_PER_ACCOUNT = 10


@dataclass(eq=False)
class Subscriber:
    """One socket's pending output. Changes are a set, so a slow reader takes bounded memory."""

    session_id: UUID
    changed_resources: set[Resource] = field(default_factory=set)
    close_code: CloseCode | None = None
    has_output: asyncio.Event = field(default_factory=asyncio.Event)

    def deliver_event(self, event: AccountEvent) -> None:
        if isinstance(event, ChangeEvent):
            self.changed_resources.update(event.resources)
            self.has_output.set()
        elif isinstance(event, DeletionEvent):
            self.request_close(CloseCode.ACCOUNT_DELETED)
        elif event.session_id == self.session_id:
            self.request_close(CloseCode.UNAUTHORIZED)

    def request_close(self, close_code: CloseCode) -> None:
        self.close_code = close_code
        self.has_output.set()


class LiveUpdateHub:
    def __init__(self, redis_url: str, key_prefix: str) -> None:
        self._redis_url = redis_url
        self._channel_name = get_channel_name(key_prefix)
        self._subscribers_by_user_id: dict[UUID, list[Subscriber]] = {}
        self._listener_task: asyncio.Task[None] | None = None
        self._is_subscribed = asyncio.Event()

    @asynccontextmanager
    async def subscribe(self, user_id: UUID, session_id: UUID) -> AsyncIterator[Subscriber]:
        await self._ensure_listener()
        subscriber = Subscriber(session_id)
        subscribers = self._subscribers_by_user_id.setdefault(user_id, [])
        subscribers.append(subscriber)
        for oldest_subscriber in subscribers[:-MAX_SUBSCRIBERS_PER_ACCOUNT]:
            oldest_subscriber.request_close(CloseCode.TRY_AGAIN_LATER)
        try:
            yield subscriber
        finally:
            subscribers.remove(subscriber)
            if not subscribers:
                del self._subscribers_by_user_id[user_id]

    async def close(self) -> None:
        if self._listener_task is not None:
            self._listener_task.cancel()
            await asyncio.wait([self._listener_task])

    async def _ensure_listener(self) -> None:
        if self._listener_task is None or self._listener_task.done():
            self._listener_task = asyncio.create_task(self._run_listener())
        try:
            await asyncio.wait_for(self._is_subscribed.wait(), SUBSCRIBE_TIMEOUT_S)
        except TimeoutError as error:
            raise ServiceUnavailableError("Redis is unavailable.") from error

    async def _run_listener(self) -> None:
        # No silent reconnection: events sent in the gap would be lost without clients knowing.
        redis = Redis.from_url(
            self._redis_url,
            socket_connect_timeout=SUBSCRIBE_TIMEOUT_S,
            socket_timeout=None,
            socket_keepalive=True,
            retry=Retry(NoBackoff(), retries=0),
        )
        try:
            async with redis, redis.pubsub() as pubsub:
                await pubsub.subscribe(self._channel_name)
                async for message in pubsub.listen():
                    if message["type"] == "subscribe":
                        self._is_subscribed.set()
                    elif message["type"] == "message":
                        self._dispatch_event(ACCOUNT_EVENT_ADAPTER.validate_json(message["data"]))
        except RedisError as error:
            logger.warning("Live update subscription lost: %s", error)
        finally:
            self._is_subscribed.clear()
            for subscribers in self._subscribers_by_user_id.values():
                for subscriber in subscribers:
                    subscriber.request_close(CloseCode.TRY_AGAIN_LATER)

    def _dispatch_event(self, event: AccountEvent) -> None:
        for subscriber in self._subscribers_by_user_id.get(event.user_id, ()):
            subscriber.deliver_event(event)
