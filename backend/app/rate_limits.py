"""Rate limits shared between processes through Redis."""

import logging
import math
import time
from functools import cache

from limits import RateLimitItem, parse_many
from limits.storage import MemoryStorage, RedisStorage
from limits.strategies import FixedWindowRateLimiter
from redis import Redis, RedisError

from app.errors import ApiError

logger = logging.getLogger(__name__)

REDIS_RETRY_INTERVAL_S = 5


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"


@cache
def parse_rate_limits(expression: str) -> list[RateLimitItem]:
    return parse_many(expression)


def consume_rate_limits(limiter: FixedWindowRateLimiter, expression: str, key: str) -> None:
    for limit in parse_rate_limits(expression):
        if not limiter.hit(limit, key):
            reset_time = limiter.get_window_stats(limit, key).reset_time
            retry_after_s = max(1, math.ceil(reset_time - time.time()))
            raise RateLimitedError(
                f"The limit of {limit} is exceeded.", {"Retry-After": str(retry_after_s)}
            )


class RateLimiter:
    """Counts per process while Redis is down, so an outage neither blocks nor slows requests."""

    def __init__(self, redis: Redis, key_prefix: str) -> None:
        storage = RedisStorage(
            "redis://", connection_pool=redis.connection_pool, key_prefix=f"{key_prefix}:rate"
        )
        self._shared_limiter = FixedWindowRateLimiter(storage)
        self._local_limiter = FixedWindowRateLimiter(MemoryStorage())
        self._redis_retry_time = 0.0

    def consume(self, expression: str, key: str) -> None:
        """Count one request for `key`, and raise `RateLimitedError` past `expression`."""
        if time.monotonic() >= self._redis_retry_time:
            try:
                consume_rate_limits(self._shared_limiter, expression, key)
                return
            except RedisError as error:
                logger.warning("Redis unavailable, counting rate limits locally: %s", error)
                self._redis_retry_time = time.monotonic() + REDIS_RETRY_INTERVAL_S
        consume_rate_limits(self._local_limiter, expression, key)
