import pytest

from marvento.i18n import Locale
from tests.factories.base import save
from tests.factories.catalogue import create_resort, create_restaurant
from tests.factories.dining import create_table_booking, create_table_service
from tests.fake_clock import TODAY


def test_confirmation_states_the_reference_and_the_local_time(db, book_table, deliver_mails):
    create_table_service(db)
    booking = book_table().json()

    [mail] = deliver_mails()

    assert booking["reference"] in mail.text
    assert "14:00" in mail.text


def test_confirmation_attaches_the_sitting_as_a_calendar_event(db, book_table, deliver_mails):
    create_resort(db)
    create_table_service(db)
    book_table()

    [attachment] = deliver_mails()[0].attachments

    assert attachment.filename.endswith(".ics")
    assert b"DTSTART:20270617T120000Z\r\nDTEND:20270617T133000Z" in attachment.content


@pytest.mark.parametrize(("park_id", "needs_ticket"), [("main-park", True), (None, False)])
def test_confirmation_says_when_a_ticket_is_needed(
    db, book_table, deliver_mails, park_id, needs_ticket
):
    create_restaurant(db, park_id=park_id)
    create_table_service(db)
    book_table()

    assert ("needs a park ticket" in deliver_mails()[0].text) is needs_ticket


def test_confirmation_within_two_hours_offers_no_cancellation(db, book_table, deliver_mails):
    create_table_service(db)
    book_table("13:00", TODAY)

    assert "can't be cancelled" in deliver_mails()[0].text


def test_confirmation_is_in_the_users_language(db, user, book_table, deliver_mails):
    create_table_service(db)
    save(db, user.sqlmodel_update({"locale": Locale.FR}))
    book_table()

    assert deliver_mails()[0].subject.startswith("Votre table est réservée")


def test_notes_stay_text(db, book_table, deliver_mails):
    create_table_service(db)
    book_table(notes="<b>{name}</b>")

    assert "&lt;b&gt;{name}&lt;/b&gt;" in deliver_mails()[0].html


def test_repeated_cancellation_sends_one_mail(db, user, cancel_table, deliver_mails):
    booking_id = create_table_booking(db, user).id
    cancel_table(booking_id)

    assert cancel_table(booking_id).status_code == 200
    assert [mail.subject for mail in deliver_mails()] == [
        "Your table is cancelled · Thu, 17 Jun 2027"
    ]
