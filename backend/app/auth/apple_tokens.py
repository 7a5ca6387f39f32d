"""Apple refresh tokens, stored encrypted until their account is deleted."""

import logging
from base64 import urlsafe_b64encode
from uuid import UUID

from cryptography.fernet import Fernet, InvalidToken
from sqlmodel import Session, col, func, select

from app.auth.apple_id import AppleIdClient
from app.auth.errors import AppleUnavailableError
from app.auth.keys import derive_key
from app.auth.models import AppleRefreshToken
from app.config import Settings

logger = logging.getLogger(__name__)

REVOCATION_BATCH_SIZE = 100


def create_cipher(settings: Settings) -> Fernet:
    return Fernet(urlsafe_b64encode(derive_key(settings, "apple_refresh_token")))


def store_refresh_token(session: Session, settings: Settings, user_id: UUID, token: str) -> None:
    encrypted_token = create_cipher(settings).encrypt(token.encode())
    session.add(AppleRefreshToken(user_id=user_id, encrypted_token=encrypted_token))


def revoke_orphaned_tokens(session: Session, settings: Settings, apple_id: AppleIdClient) -> None:
    """Revoke the tokens of deleted accounts. One that fails is kept for the next run."""
    statement = (
        select(AppleRefreshToken)
        .where(col(AppleRefreshToken.user_id).is_(None))
        # Tokens that keep failing must not fill every batch.
        .order_by(func.random())
        .limit(REVOCATION_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    cipher = create_cipher(settings)
    for row in session.exec(statement).all():
        try:
            apple_id.revoke_refresh_token(cipher.decrypt(row.encrypted_token).decode())
        except AppleUnavailableError as error:
            logger.warning("Revocation of token %s will be retried: %s", row.id, error.message)
            continue
        except InvalidToken:
            logger.error("Apple token %s was encrypted under another TOKEN_SECRET", row.id)
        session.delete(row)
