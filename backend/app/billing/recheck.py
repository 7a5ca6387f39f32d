"""The scheduled check for renewals, expiries and refunds."""

import logging
import time
from datetime import timedelta

from sqlmodel import col, select

from app.billing import service
from app.billing.errors import InvalidProofError, StoreUnavailableError
from app.billing.gateway import Store
from app.billing.models import Subscription
from app.clock import get_current_time
from app.database import open_session
from app.services import Services

logger = logging.getLogger(__name__)

BATCH_SIZE = 1000
# A slow store must not keep a worker from sending sign-in emails.
MAX_BATCH_DURATION_S = 60
UNVERIFIED_ENTITLEMENT_LIFETIME = timedelta(days=7)


def recheck_subscription(services: Services, store: Store, reference: str) -> None:
    with open_session(services.engine) as session:
        subscription = service.lock_subscription(session, store, reference)
        now = get_current_time()
        # Another worker may have checked it since the batch was selected.
        if not subscription or not subscription.next_check_at or subscription.next_check_at > now:
            return
        try:
            status = service.get_gateway(services, store).fetch_status(reference)
        except InvalidProofError:
            subscription.is_active = False
            # Checked again, so that correcting a wrong store setting restores the subscribers.
            subscription.next_check_at = service.get_next_check_time(subscription, now)
        except StoreUnavailableError as error:
            logger.warning("Subscription check failed: %s", error.message)
            if now - subscription.verified_at > UNVERIFIED_ENTITLEMENT_LIFETIME:
                subscription.is_active = False
            subscription.next_check_at = now + service.OVERDUE_CHECK_INTERVAL
        else:
            service.apply_status(subscription, status)
        service.commit_entitlements(session, services, {subscription.user_id})


def recheck_due_subscriptions(services: Services) -> None:
    statement = (
        select(Subscription.store, Subscription.reference)
        .where(col(Subscription.next_check_at) <= get_current_time())
        .order_by(col(Subscription.next_check_at))
        .limit(BATCH_SIZE)
    )
    with open_session(services.engine) as session:
        due_keys = session.exec(statement).all()
    deadline = time.monotonic() + MAX_BATCH_DURATION_S
    for store, reference in due_keys:
        if time.monotonic() > deadline:
            return
        try:
            recheck_subscription(services, Store(store), reference)
        except Exception:
            # The failed row stays first in every batch, so it must not end the batch.
            logger.exception("Subscription check failed unexpectedly")
