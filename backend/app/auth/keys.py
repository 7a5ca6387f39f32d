"""Independent keys derived from `TOKEN_SECRET`, one per purpose."""

import hmac
from typing import Literal

from app.config import Settings

KeyPurpose = Literal["session_token", "email_address", "email_code", "apple_refresh_token"]


def derive_key(settings: Settings, purpose: KeyPurpose) -> bytes:
    secret = settings.token_secret.get_secret_value()
    return hmac.digest(secret.encode(), purpose.encode(), "sha256")


def compute_digest(settings: Settings, purpose: KeyPurpose, value: str) -> str:
    """Hash with a key, since a plain hash of a six-digit code is reversed by enumeration."""
    return hmac.digest(derive_key(settings, purpose), value.encode(), "sha256").hex()
