"""Session tokens: JWTs that are valid only while their `AuthSession` row exists."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import lru_cache
from uuid import UUID

import jwt
from sqlalchemy import Engine, bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete, select

from app.auth.errors import AccountDeletedError, UnauthorizedError
from app.auth.keys import derive_key
from app.auth.models import AuthSession
from app.auth.schemas import SessionToken
from app.clock import get_current_time
from app.config import Settings
from app.profiles.models import Profile

SESSION_LIFETIME = timedelta(days=365)
TOKEN_ALGORITHM = "HS256"
TOKEN_AUDIENCE = "steadyway-api"
MAX_CACHED_TOKEN_COUNT = 4096

# Built once, because it runs on every request.
PROFILE_BY_SESSION_ID = (
    select(Profile).join(AuthSession).where(col(AuthSession.id) == bindparam("session_id"))
)


@dataclass(frozen=True)
class TokenClaims:
    session_id: UUID
    user_id: UUID
    expires_at: datetime


@dataclass(frozen=True)
class Principal:
    session_id: UUID
    profile: Profile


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
    auth_session = AuthSession(user_id=user_id, expires_at=get_current_time() + SESSION_LIFETIME)
    session.add(auth_session)
    claims = {
        "sub": str(user_id),
        "jti": str(auth_session.id),
        "aud": TOKEN_AUDIENCE,
        "exp": auth_session.expires_at,
    }
    token = jwt.encode(claims, load_signing_key(settings), TOKEN_ALGORITHM)
    return SessionToken(token=token, account_id=user_id)


@lru_cache(maxsize=MAX_CACHED_TOKEN_COUNT)
def decode_token(token: str, secret: bytes) -> TokenClaims:
    """Verify `token`. A cached result may have expired since."""
    try:
        claims = jwt.decode(
            token,
            jwt.Key.from_secret(secret, TOKEN_ALGORITHM),
            algorithms=[TOKEN_ALGORITHM],
            audience=TOKEN_AUDIENCE,
            options={"require": ["exp", "jti", "sub"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("The session token is invalid or has expired.") from error
    expires_at = datetime.fromtimestamp(claims["exp"], UTC)
    return TokenClaims(UUID(claims["jti"]), UUID(claims["sub"]), expires_at)


def authenticate_token(engine: Engine, settings: Settings, token: str) -> Principal:
    claims = decode_token(token, derive_key(settings, "session_token"))
    if claims.expires_at <= get_current_time():
        raise UnauthorizedError("The session token has expired.")
    # A connection of its own, so that none is held while a route is computed.
    with engine.connect() as connection:
        parameters = {"session_id": claims.session_id}
        if row := connection.execute(PROFILE_BY_SESSION_ID, parameters).mappings().first():
            return Principal(claims.session_id, Profile(**row))
        if connection.scalar(select(Profile.id).where(Profile.id == claims.user_id)) is None:
            raise AccountDeletedError("The account has been deleted.")
    raise UnauthorizedError("The session has been revoked.")


def revoke_session(session: Session, session_id: UUID) -> None:
    session.exec(delete(AuthSession).where(col(AuthSession.id) == session_id))


def purge_expired_sessions(session: Session) -> None:
    session.exec(delete(AuthSession).where(col(AuthSession.expires_at) < get_current_time()))
