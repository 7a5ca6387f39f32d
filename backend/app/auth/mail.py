"""The sign-in email."""

import asyncio
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

import aiosmtplib
from email_validator import validate_email

from app.auth.email_codes import CODE_LIFETIME
from app.config import Settings

SMTP_TIMEOUT_S = 15
MIN_PERMANENT_SMTP_CODE = 500

BODY_TEMPLATE = """\
Your Steadyway sign-in code is:

{code}

It works once, for the next {lifetime_minutes} minutes.

If you didn't ask for it, you can ignore this email.
"""


def build_sign_in_message(sender: str, recipient: str, code: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    # The ASCII form of an internationalised domain needs no SMTPUTF8 support from the relay.
    message["To"] = validate_email(recipient, check_deliverability=False).ascii_email or recipient
    message["Subject"] = f"{code} is your Steadyway sign-in code"
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(
        BODY_TEMPLATE.format(code=code, lifetime_minutes=CODE_LIFETIME.seconds // 60)
    )
    return message


def send_sign_in_email(settings: Settings, recipient: str, code: str) -> None:
    asyncio.run(
        aiosmtplib.send(
            build_sign_in_message(settings.email_sender, recipient, code),
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=SMTP_TIMEOUT_S,
        )
    )


def is_permanent_failure(error: Exception) -> bool:
    if isinstance(error, aiosmtplib.SMTPRecipientsRefused):
        return all(map(is_permanent_failure, error.recipients))
    if isinstance(error, aiosmtplib.SMTPResponseException):
        return error.code >= MIN_PERMANENT_SMTP_CODE
    return isinstance(error, aiosmtplib.SMTPNotSupported)
