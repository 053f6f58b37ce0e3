"""Mail delivery by SMTP."""

import asyncio
import re
import smtplib
import ssl
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass, field
from typing import Literal, Protocol

from marvento.mail.message import Mail, build_mime_message

SMTP_TIMEOUT_SECONDS = 8
MAX_CONNECTION_COUNT = 16

# Not the default executor: an unresponsive SMTP server would occupy all its threads, and stall
# code verification and the payment webhook, which renders QR codes there.
smtp_executor = ThreadPoolExecutor(MAX_CONNECTION_COUNT, thread_name_prefix="smtp")

# The replies to RCPT that mean "no such mailbox", in RFC 5321 and as RFC 3463 status codes.
MAILBOX_REPLY_CODES = {501, 550, 551, 553}
MAILBOX_STATUS_CODES = {b"5.1.1", b"5.1.2", b"5.1.3", b"5.1.6", b"5.1.10", b"5.2.1"}

SmtpSecurity = Literal["starttls", "tls", "none"]


class MailDeliveryError(Exception):
    """The SMTP server did not accept the mail. The message contains no address."""


class RecipientRefusedError(MailDeliveryError):
    """The recipient's mailbox does not exist, so a retry cannot succeed."""


def is_recipient_refused(error: OSError) -> bool:
    """smtplib raises `SMTPRecipientsRefused` for any reply to RCPT other than 250 and 251.

    That includes 4xx replies, and 5xx replies that blame this server's settings, such as a denied
    relay. Both can end, like an outage.
    """
    if not isinstance(error, smtplib.SMTPRecipientsRefused):
        return False
    reply_code, text = next(iter(error.recipients.values()))
    if status_code := re.match(rb"\d\.\d+\.\d+", text):
        return status_code[0] in MAILBOX_STATUS_CODES
    return reply_code in MAILBOX_REPLY_CODES and not re.search(rb"(?i)relay|auth|sender", text)


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Deliver `mail` or raise `MailDeliveryError`."""


@dataclass(frozen=True)
class SmtpMailer:
    """Sends each mail over its own connection, in a thread because smtplib blocks."""

    host: str
    port: int
    sender: str
    security: SmtpSecurity = "starttls"
    username: str | None = None
    password: str = field(default="", repr=False)

    async def send_mail(self, mail: Mail) -> None:
        loop = asyncio.get_running_loop()
        try:
            await loop.run_in_executor(smtp_executor, self._send_blocking, mail)
        except OSError as error:  # The base class of SMTP, TLS and socket errors.
            error_type = RecipientRefusedError if is_recipient_refused(error) else MailDeliveryError
            # SMTP replies quote the recipient, so only the error type is kept for logs.
            raise error_type(
                f"SMTP delivery through {self.host}:{self.port} failed: {type(error).__name__}"
            ) from None

    def _send_blocking(self, mail: Mail) -> None:
        with self._open_connection() as connection:
            if self.security == "starttls":
                connection.starttls(context=ssl.create_default_context())
            if self.username:
                connection.login(self.username, self.password)
            connection.send_message(build_mime_message(mail, self.sender))

    def _open_connection(self) -> smtplib.SMTP:
        if self.security == "tls":
            # Without a context, smtplib verifies neither the certificate nor the host name.
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(
                self.host, self.port, timeout=SMTP_TIMEOUT_SECONDS, context=context
            )
        return smtplib.SMTP(self.host, self.port, timeout=SMTP_TIMEOUT_SECONDS)
