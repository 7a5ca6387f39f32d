"""The Celery configuration and task names that the API and the worker share."""

from enum import StrEnum

from celery import Celery
from kombu.exceptions import OperationalError

from app.config import Settings
from app.errors import ServiceUnavailableError

BROKER_TIMEOUT_S = 1
# A task that a killed worker had taken is delivered again after this long.
VISIBILITY_TIMEOUT_S = 120


class TaskName(StrEnum):
    SEND_SIGN_IN_CODE = "send_sign_in_code"
    REVOKE_APPLE_TOKENS = "revoke_apple_tokens"
    RECHECK_SUBSCRIPTIONS = "recheck_subscriptions"
    PURGE_EXPIRED_ROWS = "purge_expired_rows"


def create_celery(settings: Settings) -> Celery:
    celery = Celery("steadyway", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        broker_connection_max_retries=None,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:celery:",
            "socket_connect_timeout": BROKER_TIMEOUT_S,
            "visibility_timeout": VISIBILITY_TIMEOUT_S,
        },
        task_acks_late=True,
        task_ignore_result=True,
        task_reject_on_worker_lost=True,
        worker_enable_remote_control=False,
        worker_prefetch_multiplier=1,
    )
    return celery


class TaskQueue:
    """The API's side of the queue. It fails quickly when the broker is down."""

    def __init__(self, settings: Settings) -> None:
        self._celery = create_celery(settings)
        self._celery.conf.broker_transport_options |= {
            "max_retries": 0,
            "socket_timeout": BROKER_TIMEOUT_S,
        }

    def enqueue(self, name: TaskName, *arguments: str, expires_s: float | None = None) -> None:
        try:
            self._celery.send_task(
                name.value,
                arguments,
                argsrepr="[redacted]",
                expires=expires_s,
                # One retry replaces a pooled connection that a Redis restart has closed.
                retry=True,
                retry_policy={"max_retries": 1, "interval_start": 0},
            )
        except OperationalError as error:
            raise ServiceUnavailableError("The task queue is unavailable.") from error
