"""Prints sign-in codes in the development terminal."""

import re
from dataclasses import dataclass

from marvento.mail.mailer import Mailer
from marvento.mail.message import Mail

CODE_SUBJECT_PATTERN = re.compile(r"^(\d{6}) ")


@dataclass(frozen=True)
class CodePrintingMailer:
    """Delivers through `mailer` and prints the code that starts a sign-in mail's subject."""

    mailer: Mailer

    async def send_mail(self, mail: Mail) -> None:
        await self.mailer.send_mail(mail)
        if match := CODE_SUBJECT_PATTERN.match(mail.subject):
            print(f"Sign-in code for {mail.recipient}: {match[1]}", flush=True)
