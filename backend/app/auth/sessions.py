"""Session tokens. A token is a JWT that names an `AuthSession` row, which holds its expiry."""

from dataclasses import dataclass
from datetime import timedelta
from functools import lru_cache
from uuid import UUID

import jwt
from sqlalchemy import Connection, Engine, bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete, select, update

from app.auth.errors import AccountDeletedError, UnauthorizedError
from app.auth.keys import derive_key
from app.auth.models import AuthSession
from app.auth.principal import Principal
from app.auth.schemas import SessionToken
from app.clock import get_current_time
from app.config import Settings
from app.profiles.models import Profile

SESSION_IDLE_TIMEOUT = timedelta(days=365)
# Renewing on every request would turn each read into a write.
SESSION_RENEWAL_INTERVAL = timedelta(days=7)
TOKEN_ALGORITHM = "HS256"
TOKEN_AUDIENCE = "steadyway-api"
MAX_CACHED_TOKEN_COUNT = 4096

# Built once, because it runs on every request.
FIND_SESSION = (
    select(AuthSession.expires_at, Profile.licence_type, Profile.is_premium)
    .join(Profile)
    .where(col(AuthSession.id) == bindparam("session_id"))
)


@dataclass(frozen=True)
class TokenClaims:
    session_id: UUID
    user_id: UUID


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(derive_key(settings, "session_token"), TOKEN_ALGORITHM)


def get_or_create_profile(
    session: Session, *, email: str | None = None, apple_subject: str | None = None
) -> Profile:
    """Find the account by its one identifier. Safe against a concurrent first sign-in."""
    fields = Profile(email=email, apple_subject=apple_subject).model_dump()
    session.exec(insert(Profile).values(fields).on_conflict_do_nothing())
    statement = select(Profile).where(
        Profile.email == email, Profile.apple_subject == apple_subject
    )
    return session.exec(statement).one()


def create_session_token(session: Session, settings: Settings, user_id: UUID) -> SessionToken:
    expires_at = get_current_time() + SESSION_IDLE_TIMEOUT
    auth_session = AuthSession(user_id=user_id, expires_at=expires_at)
    session.add(auth_session)
    claims = {"sub": str(user_id), "jti": str(auth_session.id), "aud": TOKEN_AUDIENCE}
    token = jwt.encode(claims, load_signing_key(settings), TOKEN_ALGORITHM)
    return SessionToken(token=token, account_id=user_id)


@lru_cache(maxsize=MAX_CACHED_TOKEN_COUNT)
def decode_token(token: str, secret: bytes) -> TokenClaims:
    try:
        claims = jwt.decode(
            token,
            jwt.Key.from_secret(secret, TOKEN_ALGORITHM),
            algorithms=[TOKEN_ALGORITHM],
            audience=TOKEN_AUDIENCE,
            # An `exp` claim would end a session that has been renewed.
            options={"require": ["jti", "sub"], "verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("The session token is invalid.") from error
    return TokenClaims(UUID(claims["jti"]), UUID(claims["sub"]))


def authenticate_token(lookup_engine: Engine, settings: Settings, token: str) -> Principal:
    """Return the caller that `token` identifies, and renew its session when that is due."""
    claims = decode_token(token, derive_key(settings, "session_token"))
    now = get_current_time()
    # A connection of its own, so that none is held while a route is computed.
    with lookup_engine.connect() as connection:
        row = connection.execute(FIND_SESSION, {"session_id": claims.session_id}).first()
        if row is None and not has_profile(connection, claims.user_id):
            raise AccountDeletedError("The account has been deleted.")
        if row is None or row.expires_at <= now:
            raise UnauthorizedError("The session has expired or has been revoked.")
        if row.expires_at - now < SESSION_IDLE_TIMEOUT - SESSION_RENEWAL_INTERVAL:
            renew_session(connection, claims.session_id)
    return Principal(claims.session_id, claims.user_id, row.licence_type, row.is_premium)


def has_profile(connection: Connection, user_id: UUID) -> bool:
    return connection.scalar(select(Profile.id).where(Profile.id == user_id)) is not None


def renew_session(connection: Connection, session_id: UUID) -> None:
    connection.execute(
        update(AuthSession)
        .where(col(AuthSession.id) == session_id)
        .values(expires_at=get_current_time() + SESSION_IDLE_TIMEOUT)
    )


def revoke_session(session: Session, session_id: UUID) -> None:
    session.exec(delete(AuthSession).where(col(AuthSession.id) == session_id))


def purge_expired_sessions(session: Session) -> None:
    session.exec(delete(AuthSession).where(col(AuthSession.expires_at) < get_current_time()))
