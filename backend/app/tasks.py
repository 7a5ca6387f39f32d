"""The Celery tasks and their schedule."""

import logging
from datetime import timedelta

from aiosmtplib import SMTPException
from celery import Celery

from app.auth.apple_tokens import revoke_orphaned_tokens
from app.auth.email_codes import purge_expired_codes
from app.auth.mail import is_permanent_failure, send_sign_in_email
from app.auth.sessions import purge_expired_sessions
from app.billing.recheck import recheck_due_subscriptions
from app.database import open_session
from app.services import Services
from app.task_queue import TaskName, create_celery
from app.writes.service import purge_expired_idempotency_keys

logger = logging.getLogger(__name__)

MAX_SMTP_RETRY_DELAY_S = 30
TASK_INTERVALS = {
    TaskName.RECHECK_SUBSCRIPTIONS: timedelta(minutes=5),
    TaskName.REVOKE_APPLE_TOKENS: timedelta(minutes=15),
    TaskName.PURGE_EXPIRED_ROWS: timedelta(hours=1),
}


class TransientSmtpError(Exception):
    """Carries no message, since an SMTP reply may quote the recipient."""


def create_worker(services: Services) -> Celery:
    celery = create_celery(services.settings)

    # The retries end when the task expires, which is when its code does.
    @celery.task(
        name=TaskName.SEND_SIGN_IN_CODE.value,
        shared=False,
        autoretry_for=(TransientSmtpError,),
        max_retries=None,
        retry_backoff=True,
        retry_backoff_max=MAX_SMTP_RETRY_DELAY_S,
    )
    def send_sign_in_code(email: str, code: str) -> None:
        try:
            send_sign_in_email(services.settings, email, code)
        except (SMTPException, OSError) as error:
            if is_permanent_failure(error):
                logger.error("Sign-in email refused: %s", error)
                return
            logger.warning("Sign-in email failed and will be retried: %s", error)
            raise TransientSmtpError from error

    @celery.task(name=TaskName.REVOKE_APPLE_TOKENS.value, shared=False)
    def revoke_apple_tokens() -> None:
        if services.integrations.apple_id is None:
            return
        with open_session(services.engine) as session, session.begin():
            revoke_orphaned_tokens(session, services.settings, services.integrations.apple_id)

    @celery.task(name=TaskName.RECHECK_SUBSCRIPTIONS.value, shared=False)
    def recheck_subscriptions() -> None:
        recheck_due_subscriptions(services)

    @celery.task(name=TaskName.PURGE_EXPIRED_ROWS.value, shared=False)
    def purge_expired_rows() -> None:
        with open_session(services.engine) as session, session.begin():
            purge_expired_codes(session)
            purge_expired_sessions(session)
            purge_expired_idempotency_keys(session)

    celery.conf.beat_schedule = {
        name.value: {
            "task": name.value,
            "schedule": interval,
            "options": {"expires": interval.total_seconds()},
        }
        for name, interval in TASK_INTERVALS.items()
    }
    return celery
