from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, SQLModel, col, delete

from app.auth.errors import UnauthorizedError
from app.clock import get_current_time
from app.errors import ApiError, NotFoundError
from app.live_updates.publisher import LiveUpdatePublisher
from app.live_updates.schemas import Resource
from app.profiles.models import Profile
from app.writes.models import AppliedWrite, Tombstone

IDEMPOTENCY_KEY_LIFETIME = timedelta(days=30)


class RowDeletedError(ApiError):
    status_code = 410
    code = "deleted"


def lock_profile(session: Session, user_id: UUID) -> Profile:
    """Serialise the account's writes until the transaction ends."""
    profile = session.get(Profile, user_id, with_for_update={"key_share": True})
    if profile is None:
        raise UnauthorizedError("The account has been deleted.")
    return profile


@dataclass(frozen=True)
class AccountWrite:
    """One request's change to an account. Call `lock_profile` first and `commit` last."""

    session: Session
    user_id: UUID
    idempotency_key: str | None
    live_updates: LiveUpdatePublisher

    def lock_profile(self) -> Profile:
        return lock_profile(self.session, self.user_id)

    def claim_idempotency_key(self) -> bool:
        """Return false for a duplicate, which must not overwrite a later write."""
        if self.idempotency_key is None:
            return True
        statement = (
            insert(AppliedWrite)
            .values(
                user_id=self.user_id,
                idempotency_key=self.idempotency_key,
                created_at=get_current_time(),
            )
            .on_conflict_do_nothing()
            .returning(col(AppliedWrite.user_id))
        )
        return self.session.exec(statement).first() is not None

    def reject_deleted_id(self, row_id: UUID) -> None:
        if self.session.get(Tombstone, (self.user_id, row_id)) is not None:
            raise RowDeletedError(f"The row with id {row_id} has been deleted.")

    def delete_row(self, model: type[SQLModel], row_id: UUID) -> None:
        """Delete a row keyed on `(user_id, id)`. Deleting it again succeeds."""
        row = self.session.get(model, (self.user_id, row_id))
        if row is not None:
            self.session.delete(row)
            self.session.merge(Tombstone(user_id=self.user_id, row_id=row_id))
        elif self.session.get(Tombstone, (self.user_id, row_id)) is None:
            raise NotFoundError(f"No {model.__name__} has id {row_id}.")

    def commit(self, *changed_resources: Resource) -> None:
        self.session.commit()
        self.live_updates.publish_changes(self.user_id, *changed_resources)


def purge_expired_idempotency_keys(session: Session) -> None:
    cutoff_time = get_current_time() - IDEMPOTENCY_KEY_LIFETIME
    session.exec(delete(AppliedWrite).where(col(AppliedWrite.created_at) < cutoff_time))
