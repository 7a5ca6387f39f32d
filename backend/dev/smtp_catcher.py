"""An SMTP server that delivers nothing and remembers the sign-in codes that it receives."""

import re
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP, Envelope, Session

CODE_PATTERN = re.compile(r"\b[0-9]{6}\b")


class SmtpCatcher:
    def __init__(self) -> None:
        self._codes_by_recipient: dict[str, str] = {}
        self._latest_code: str | None = None

    def create_protocol(self) -> SMTP:
        return SMTP(self, hostname="localhost", enable_SMTPUTF8=True)

    def get_latest_code(self, recipient: str | None = None) -> str | None:
        if recipient is None:
            return self._latest_code
        return self._codes_by_recipient.get(recipient.strip().lower())

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        if match := CODE_PATTERN.search(message.get_content()):
            self._latest_code = match[0]
            self._codes_by_recipient.update(dict.fromkeys(envelope.rcpt_tos, match[0]))
        return "250 OK"
