from dataclasses import dataclass

from marvento.clock import Clock, SystemClock
from marvento.config import Settings
from marvento.mail.mailer import Mailer, SmtpMailer
from marvento.payments.gateway import HttpPaymentGateway, PaymentGateway


@dataclass(frozen=True, kw_only=True)
class ServerServices:
    """What the server needs from the outside world; tests and development hand in their own."""

    clock: Clock
    mailer: Mailer
    payment_gateway: PaymentGateway


def create_services(settings: Settings) -> ServerServices:
    """Build the real implementations."""
    return ServerServices(
        clock=SystemClock(),
        mailer=SmtpMailer(
            host=settings.smtp_host,
            port=settings.smtp_port,
            sender=settings.mail_sender,
            security=settings.smtp_security,
            username=settings.smtp_username,
            password=settings.smtp_password,
        ),
        payment_gateway=HttpPaymentGateway(
            settings.payment_gateway_url, settings.payment_gateway_secret.get_secret_value()
        ),
    )
