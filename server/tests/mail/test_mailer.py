import asyncio
import socket
import ssl
import subprocess
from base64 import b64encode
from concurrent.futures import ThreadPoolExecutor

import pytest

from marvento.mail.mailer import MailDeliveryError, RecipientRefusedError, SmtpMailer
from marvento.mail.message import Mail
from tests.mail.smtp_server import run_smtp_server

MAIL = Mail(recipient="ana@example.com", subject="Código", text="Hola", html="<p>Hola</p>")


@pytest.fixture(scope="module")
def certificate_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("certificate")
    command = (
        "openssl req -x509 -newkey rsa:2048 -nodes -days 1 -keyout key.pem -out certificate.pem"
        " -subj /CN=smtp -addext subjectAltName=IP:127.0.0.1"
    )
    subprocess.run(command.split(), cwd=directory, check=True, capture_output=True)
    return directory


@pytest.fixture
def tls_context(certificate_directory):
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(
        certificate_directory / "certificate.pem", certificate_directory / "key.pem"
    )
    return context


@pytest.fixture
def trusted_tls_context(tls_context, certificate_directory, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_directory / "certificate.pem"))
    return tls_context


def send_mail(server, host="127.0.0.1", **options):
    mailer = SmtpMailer(host, server.server_address[1], "Marvento <hola@example.com>", **options)
    asyncio.run(mailer.send_mail(MAIL))


@pytest.mark.parametrize("security", ["starttls", "tls", "none"])
def test_mail_is_delivered(trusted_tls_context, security):
    with run_smtp_server(security, trusted_tls_context) as server:
        send_mail(server, security=security)

    [message] = server.messages
    assert (message["To"], message["Subject"]) == ("ana@example.com", "Código")


def test_credentials_are_sent_after_starttls(trusted_tls_context):
    with run_smtp_server("starttls", trusted_tls_context) as server:
        send_mail(server, username="user", password="secret")

    credentials = b64encode(b"\0user\0secret").decode()
    assert server.commands.index("STARTTLS") < server.commands.index(f"AUTH PLAIN {credentials}")


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_untrusted_certificate_is_refused(tls_context, security):
    with (
        run_smtp_server(security, tls_context) as server,
        pytest.raises(MailDeliveryError, match="SSLCertVerificationError"),
    ):
        send_mail(server, security=security)


def test_certificate_of_another_host_is_refused(trusted_tls_context):
    with (
        run_smtp_server("starttls", trusted_tls_context) as server,
        pytest.raises(MailDeliveryError, match="SSLCertVerificationError"),
    ):
        send_mail(server, host="localhost")


def test_default_refuses_a_server_without_starttls():
    with (
        run_smtp_server("none", None) as server,
        pytest.raises(MailDeliveryError, match="SMTPNotSupportedError"),
    ):
        send_mail(server)


@pytest.mark.parametrize(
    ("reply", "expected_type"),
    [
        ("550 5.1.1 <ana@example.com>: User unknown", RecipientRefusedError),
        ("550 No such user here", RecipientRefusedError),
        ("450 4.2.0 Greylisted", MailDeliveryError),
        ("421 Shutting down", MailDeliveryError),
        ("552 5.2.2 Mailbox full", MailDeliveryError),
        ("554 5.7.1 Relay access denied", MailDeliveryError),
        ("550 relay not permitted", MailDeliveryError),
        ("553 5.1.8 Sender address rejected", MailDeliveryError),
        ("530 Authentication required", MailDeliveryError),
    ],
)
def test_only_a_missing_mailbox_is_a_permanent_refusal(reply, expected_type):
    with run_smtp_server("none", None, reply) as server, pytest.raises(MailDeliveryError) as error:
        send_mail(server, security="none")

    assert error.type is expected_type


def test_unresponsive_server_does_not_block_the_default_executor():
    async def run_in_thread_during_delivery():
        asyncio.get_running_loop().set_default_executor(ThreadPoolExecutor(1))
        with socket.create_server(("127.0.0.1", 0)) as listener:
            mailer = SmtpMailer("127.0.0.1", listener.getsockname()[1], "hola@example.com")
            delivery = asyncio.create_task(mailer.send_mail(MAIL))
            await asyncio.sleep(0)
            result = await asyncio.wait_for(asyncio.to_thread(str, "done"), timeout=4)
        with pytest.raises(MailDeliveryError):
            await delivery
        return result

    assert asyncio.run(run_in_thread_during_delivery()) == "done"
