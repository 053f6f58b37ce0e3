from marvento.mail.mailer import MailDeliveryError, RecipientRefusedError
from marvento.mail.message import Mail


class FakeMailer:
    def __init__(self):
        self.sent_mails: list[Mail] = []
        self.is_available = True
        self.rejected_recipients: set[str] = set()
        self.unknown_recipients: set[str] = set()

    async def send_mail(self, mail):
        if not self.is_available or mail.recipient in self.rejected_recipients:
            raise MailDeliveryError("SMTP delivery failed")
        if mail.recipient in self.unknown_recipients:
            raise RecipientRefusedError("SMTP recipient refused")
        self.sent_mails.append(mail)
