from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, SQLModel, col, delete, select

from app.auth.errors import UnauthorizedError
from app.clock import get_current_time
from app.errors import ApiError, NotFoundError
from app.live_updates.publisher import LiveUpdatePublisher
from app.live_updates.schemas import Resource
from app.profiles.models import Profile
from app.writes.models import AppliedWrite, Tombstone

IDEMPOTENCY_KEY_LIFETIME = timedelta(days=30)

# Built once and run outside the ORM, which takes twice the CPU time, because every write runs them.
LOCK_ACCOUNT = (
    select(Profile.id).where(Profile.id == bindparam("user_id")).with_for_update(key_share=True)
)
CLAIM_IDEMPOTENCY_KEY = (
    insert(AppliedWrite).on_conflict_do_nothing().returning(col(AppliedWrite.user_id))
)
FIND_TOMBSTONE = select(Tombstone.row_id).where(
    Tombstone.user_id == bindparam("user_id"), Tombstone.row_id == bindparam("row_id")
)


class RowDeletedError(ApiError):
    status_code = 410
    code = "deleted"


def lock_account(session: Session, user_id: UUID) -> None:
    """Serialise the account's writes until the transaction ends."""
    if session.connection().scalar(LOCK_ACCOUNT, {"user_id": user_id}) is None:
        raise UnauthorizedError("The account has been deleted.")


def lock_profile(session: Session, user_id: UUID) -> Profile:
    """Call `lock_account`, and return the profile as it stands under the lock."""
    lock_account(session, user_id)
    return session.get_one(Profile, user_id, populate_existing=True)


@dataclass(frozen=True)
class AccountWrite:
    """One request's change to an account. Take the lock first and call `commit` last."""

    session: Session
    user_id: UUID
    idempotency_key: str | None
    live_updates: LiveUpdatePublisher

    def lock_account(self) -> None:
        lock_account(self.session, self.user_id)

    def lock_profile(self) -> Profile:
        return lock_profile(self.session, self.user_id)

    def claim_idempotency_key(self) -> bool:
        """Return false for a duplicate, which must not overwrite a later write."""
        if self.idempotency_key is None:
            return True
        fields = {
            "user_id": self.user_id,
            "idempotency_key": self.idempotency_key,
            "created_at": get_current_time(),
        }
        return self.session.connection().scalar(CLAIM_IDEMPOTENCY_KEY, fields) is not None

    def has_tombstone(self, row_id: UUID) -> bool:
        parameters = {"user_id": self.user_id, "row_id": row_id}
        return self.session.connection().scalar(FIND_TOMBSTONE, parameters) is not None

    def reject_deleted_id(self, row_id: UUID) -> None:
        if self.has_tombstone(row_id):
            raise RowDeletedError(f"The row with id {row_id} has been deleted.")

    def delete_row(self, model: type[SQLModel], row_id: UUID) -> None:
        """Delete a row keyed on `(user_id, id)`. Deleting it again succeeds."""
        row = self.session.get(model, (self.user_id, row_id))
        if row is not None:
            self.session.delete(row)
            self.session.merge(Tombstone(user_id=self.user_id, row_id=row_id))
        elif not self.has_tombstone(row_id):
            raise NotFoundError(f"No {model.__name__} has id {row_id}.")

    def commit(self, *changed_resources: Resource) -> None:
        self.session.commit()
        self.live_updates.publish_changes(self.user_id, *changed_resources)


def purge_expired_idempotency_keys(session: Session) -> None:
    cutoff_time = get_current_time() - IDEMPOTENCY_KEY_LIFETIME
    session.exec(delete(AppliedWrite).where(col(AppliedWrite.created_at) < cutoff_time))
