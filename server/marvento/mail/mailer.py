"""Mail delivery by SMTP."""

import asyncio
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

SmtpSecurity = Literal["starttls", "tls", "none"]


class MailDeliveryError(Exception):
    """The SMTP server did not accept the mail. The message contains no address."""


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
            # SMTP replies quote the recipient, so only the error type is kept for logs.
            raise MailDeliveryError(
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
