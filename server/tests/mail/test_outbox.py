import pytest
from sqlmodel import select

from marvento.mail.message import Mail, MailAttachment
from marvento.mail.models import OutboxMail
from marvento.mail.outbox import (
    MAX_FAILURE_COUNT,
    count_stuck_mails,
    deliver_outbox_mails,
    enqueue_mail,
)
from tests.factories.sales import create_ticket_sale


@pytest.fixture
def queue_mail(db, user):
    def queue(recipient="ana@example.com", **fields):
        mail = Mail(recipient=recipient, subject="Subject", text="Text", html="HTML", **fields)
        enqueue_mail(db, user.id, mail)
        db.commit()
        return mail

    return queue


@pytest.fixture
def run_job(run_async, context):
    return lambda: run_async(deliver_outbox_mails, context)


def test_queued_mail_is_delivered_once_with_its_attachments(queue_mail, run_job, mailer):
    image = MailAttachment(filename="code.png", media_type="image/png", content=b"\x89\x00\xff")
    mail = queue_mail(attachments=[image])

    run_job()
    run_job()

    assert mailer.sent_mails == [mail]


def test_mail_is_delivered_after_a_long_smtp_outage(queue_mail, run_job, mailer, clock):
    mail = queue_mail()
    mailer.is_available = False
    for _ in range(8):
        run_job()
        clock.advance(hours=1)
    mailer.is_available = True

    run_job()

    assert mailer.sent_mails == [mail]


def test_failed_mail_waits_for_its_retry_delay(queue_mail, run_job, mailer):
    queue_mail()
    mailer.is_available = False
    run_job()
    mailer.is_available = True

    run_job()

    assert mailer.sent_mails == []


def test_rejected_mails_do_not_block_later_ones(queue_mail, run_job, mailer):
    mailer.rejected_recipients = {"full@example.com"}
    for _ in range(6):
        queue_mail("full@example.com")
    deliverable_mail = queue_mail()

    run_job()

    assert mailer.sent_mails == [deliverable_mail]


def test_only_failed_mail_counts_as_stuck(queue_mail, run_job, mailer, call_service):
    mailer.is_available = False
    queue_mail()
    run_job()
    queue_mail()

    assert call_service(count_stuck_mails) == 1


def test_mail_to_an_unknown_mailbox_is_not_retried(db, queue_mail, run_job, mailer):
    mailer.unknown_recipients = {queue_mail().recipient}

    run_job()

    assert db.exec(select(OutboxMail)).all() == []


def test_mail_is_discarded_after_the_last_retry(db, queue_mail, run_job, mailer):
    queue_mail()
    db.exec(select(OutboxMail)).one().failure_count = MAX_FAILURE_COUNT
    db.commit()

    run_job()

    assert (mailer.sent_mails, db.exec(select(OutboxMail)).all()) == ([], [])


def test_a_confirmation_is_not_retried_after_the_visit(db, visitor, run_job, mailer, clock):
    create_ticket_sale(db)
    visitor.pay(visitor.create_order())
    mailer.is_available = False
    run_job()
    clock.advance(days=6)
    mailer.is_available = True

    run_job()

    assert mailer.sent_mails == []


def test_mail_about_a_past_booking_gets_a_first_attempt(queue_mail, run_job, mailer, clock):
    mail = queue_mail(expires_at=clock.now())

    run_job()

    assert mailer.sent_mails == [mail]


def test_a_new_mail_does_not_overtake_one_that_awaits_a_retry(queue_mail, run_job, mailer):
    first_mail = queue_mail("first@example.com")
    mailer.is_available = False
    run_job()
    mailer.is_available = True
    second_mail = queue_mail("second@example.com")

    run_job()

    assert mailer.sent_mails == [first_mail, second_mail]
