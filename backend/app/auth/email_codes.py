"""One-time sign-in codes."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete

from app.auth.errors import CodeExpiredError, InvalidCodeError, TooManyAttemptsError
from app.auth.keys import compute_digest
from app.auth.models import EmailCode
from app.clock import get_current_time
from app.config import Settings

CODE_LIFETIME = timedelta(minutes=10)
CODE_LENGTH = 6
MAX_ATTEMPTS = 5


def compute_email_digest(settings: Settings, email: str) -> str:
    return compute_digest(settings, "email_address", email)


def compute_code_digest(settings: Settings, email: str, code: str) -> str:
    return compute_digest(settings, "email_code", f"{code}:{email}")


def issue_code(session: Session, settings: Settings, email: str) -> str:
    """Return a new code, which replaces any earlier code for `email`."""
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    fields = EmailCode(
        email_digest=compute_email_digest(settings, email),
        code_digest=compute_code_digest(settings, email, code),
        expires_at=get_current_time() + CODE_LIFETIME,
    ).model_dump()
    session.exec(
        insert(EmailCode)
        .values(fields)
        .on_conflict_do_update(index_elements=["email_digest"], set_=fields)
    )
    return code


def consume_code(session: Session, settings: Settings, email: str, code: str) -> None:
    """Delete a matching code. The row lock makes concurrent attempts count one by one."""
    email_code = session.get(EmailCode, compute_email_digest(settings, email), with_for_update=True)
    if email_code is None or email_code.expires_at <= get_current_time():
        raise CodeExpiredError("No unexpired code is pending for email.")
    if email_code.attempt_count >= MAX_ATTEMPTS:
        raise TooManyAttemptsError(f"The code is locked after {MAX_ATTEMPTS} failed attempts.")
    if not hmac.compare_digest(email_code.code_digest, compute_code_digest(settings, email, code)):
        email_code.attempt_count += 1
        session.commit()
        raise InvalidCodeError("code does not match the latest code sent to email.")
    session.delete(email_code)


def delete_code(session: Session, settings: Settings, email: str) -> None:
    email_digest = compute_email_digest(settings, email)
    session.exec(delete(EmailCode).where(col(EmailCode.email_digest) == email_digest))


def purge_expired_codes(session: Session) -> None:
    session.exec(delete(EmailCode).where(col(EmailCode.expires_at) < get_current_time()))
