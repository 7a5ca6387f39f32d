"""Binds verified subscriptions to accounts. Only this module sets `Profile.is_premium`."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import Session, col, func, select

from app.billing.errors import PurchaseOwnedByAnotherAccountError, StoreUnavailableError
from app.billing.gateway import Store, StoreGateway, SubscriptionStatus
from app.billing.models import Subscription
from app.billing.schemas import Entitlement
from app.clock import get_current_time
from app.live_updates.schemas import Resource
from app.profiles.models import Profile
from app.services import Services
from app.writes.service import lock_profile

CHECK_INTERVAL = timedelta(days=1)
OVERDUE_CHECK_INTERVAL = timedelta(hours=1)
# Both stores retry a failed renewal for up to 60 days.
BILLING_RETRY_PERIOD = timedelta(days=60)


def get_gateway(services: Services, store: Store) -> StoreGateway:
    gateway = services.integrations.store_gateways.get(store)
    if gateway is None:
        raise StoreUnavailableError(f"store {store} is not configured.")
    return gateway


def list_subscriptions(session: Session, user_id: UUID) -> Sequence[Subscription]:
    statement = (
        select(Subscription)
        .where(Subscription.user_id == user_id)
        .order_by(col(Subscription.expires_at).desc())
    )
    return session.exec(statement).all()


def get_entitlement(session: Session, user_id: UUID) -> Entitlement:
    for subscription in list_subscriptions(session, user_id):
        if subscription.is_active:
            return Entitlement(
                is_premium=True,
                store=subscription.store,
                product_id=subscription.product_id,
                expires_at=subscription.expires_at,
            )
    return Entitlement(is_premium=False, store=None, product_id=None, expires_at=None)


def get_next_check_time(subscription: Subscription, now: datetime) -> datetime | None:
    """Check daily for refunds, at expiry for renewal, and never once billing retries end."""
    expires_at = subscription.expires_at
    if subscription.is_active and expires_at is not None:
        if expires_at <= now:
            return now + OVERDUE_CHECK_INTERVAL
        return min(now + CHECK_INTERVAL, expires_at)
    last_renewal_time = (expires_at or subscription.verified_at) + BILLING_RETRY_PERIOD
    return now + CHECK_INTERVAL if now < last_renewal_time else None


def apply_status(subscription: Subscription, status: SubscriptionStatus) -> None:
    now = get_current_time()
    subscription.product_id = status.product_id
    subscription.is_active = status.is_active
    subscription.expires_at = status.expires_at
    subscription.verified_at = now
    subscription.next_check_at = get_next_check_time(subscription, now)


def lock_subscription(session: Session, store: Store, reference: str) -> Subscription | None:
    """Take an advisory lock, which unlike a row lock also covers a row that does not exist yet."""
    session.exec(select(func.pg_advisory_xact_lock(func.hashtextextended(reference, 0))))
    return session.get(Subscription, (store, reference))


def commit_entitlements(session: Session, services: Services, user_ids: set[UUID]) -> None:
    """Recompute `is_premium` for `user_ids`, commit, and notify their devices of a change."""
    changed_user_ids = []
    for user_id in sorted(user_ids):
        with session.no_autoflush:
            profile = lock_profile(session, user_id)
        is_premium = get_entitlement(session, user_id).is_premium
        if profile.is_premium != is_premium:
            profile.is_premium = is_premium
            changed_user_ids.append(user_id)
    session.commit()
    for user_id in changed_user_ids:
        services.live_updates.publish_changes(user_id, Resource.ENTITLEMENT, Resource.PROFILE)


def find_owner_id(
    session: Session, status: SubscriptionStatus, subscription: Subscription | None
) -> UUID | None:
    """Return None if the buyer's account is unknown or deleted, and nobody has restored it."""
    if status.account_id is not None:
        statement = select(Profile.id).where(Profile.id == status.account_id)
        if session.exec(statement).first() is not None:
            return status.account_id
    return subscription.user_id if subscription else None


def bind_subscription(
    session: Session,
    services: Services,
    user_id: UUID,
    store: Store,
    reference: str,
    status: SubscriptionStatus,
) -> None:
    subscription = lock_subscription(session, store, reference)
    if find_owner_id(session, status, subscription) not in (None, user_id):
        raise PurchaseOwnedByAnotherAccountError("The subscription belongs to another account.")
    subscription = subscription or Subscription(
        store=store, reference=reference, user_id=user_id, product_id=status.product_id
    )
    # The owners differ when the same store customer has subscribed again from a new account.
    affected_user_ids = {subscription.user_id, user_id}
    subscription.user_id = user_id
    apply_status(subscription, status)
    session.add(subscription)
    commit_entitlements(session, services, affected_user_ids)
