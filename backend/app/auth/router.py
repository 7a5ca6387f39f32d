from fastapi import APIRouter, Depends, Response

from app.auth import apple_tokens, email_codes, sessions
from app.auth.dependencies import PrincipalDep, limit_sign_in_requests
from app.auth.errors import AppleUnavailableError
from app.auth.schemas import AppleCredential, EmailCodeRequest, EmailCodeVerification, SessionToken
from app.database import open_session
from app.request_session import SessionDep
from app.services import ServicesDep
from app.task_queue import TaskName

router = APIRouter(prefix="/auth", tags=["auth"])

SIGN_IN_DEPENDENCIES = [Depends(limit_sign_in_requests)]


@router.post(
    "/email/request", status_code=202, response_class=Response, dependencies=SIGN_IN_DEPENDENCIES
)
def request_email_code(body: EmailCodeRequest, session: SessionDep, services: ServicesDep) -> None:
    """Email a six-digit code. The reply is the same whether or not the account exists."""
    settings = services.settings
    email_digest = email_codes.compute_email_digest(settings, body.email)
    services.rate_limiter.consume(settings.email_rate_limit, f"email:{email_digest}")
    code = email_codes.issue_code(session, settings, body.email)
    session.commit()
    services.task_queue.enqueue(
        TaskName.SEND_SIGN_IN_CODE,
        body.email,
        code,
        expires_s=email_codes.CODE_LIFETIME.total_seconds(),
    )


@router.post("/email/verify", dependencies=SIGN_IN_DEPENDENCIES)
def verify_email_code(
    body: EmailCodeVerification, session: SessionDep, services: ServicesDep
) -> SessionToken:
    """A refusal is 400 `invalid_code`, `code_expired` or `too_many_attempts`."""
    email_codes.consume_code(session, services.settings, body.email, body.code)
    profile = sessions.get_or_create_profile(session, email=body.email)
    session_token = sessions.create_session_token(session, services.settings, profile.id)
    session.commit()
    return session_token


@router.post("/apple", dependencies=SIGN_IN_DEPENDENCIES)
def sign_in_with_apple(credential: AppleCredential, services: ServicesDep) -> SessionToken:
    """A refusal is 401 `invalid_apple_credential` or 503 `apple_sign_in_unavailable`."""
    apple_id = services.integrations.apple_id
    if apple_id is None:
        raise AppleUnavailableError("Sign in with Apple is not configured.")
    grant = apple_id.redeem_credential(credential)
    # Opened after Apple's reply, so that a slow reply does not occupy a request session.
    with open_session(services.engine) as session:
        profile = sessions.get_or_create_profile(session, apple_subject=grant.subject)
        apple_tokens.store_refresh_token(
            session, services.settings, profile.id, grant.refresh_token
        )
        session_token = sessions.create_session_token(session, services.settings, profile.id)
        session.commit()
    return session_token


@router.post("/sign-out", status_code=204)
def sign_out(principal: PrincipalDep, session: SessionDep, services: ServicesDep) -> None:
    """Revoke this token. The account's other devices stay signed in."""
    sessions.revoke_session(session, principal.session_id)
    session.commit()
    services.live_updates.publish_revocation(principal.user_id, principal.session_id)
