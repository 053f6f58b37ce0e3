import pytest

from tests.factories.dining import create_table_booking, get_slot_start
from tests.fake_clock import TODAY
from tests.staff.console_client import read_text


@pytest.fixture
def booking(db, user):
    return create_table_booking(db, user, get_slot_start(day=TODAY), notes="<b>High chair</b>")


def test_the_list_shows_the_tables_of_today_with_notes_as_text(operator, db, booking):
    create_table_booking(db, guest_name="Later Guest")

    text = read_text(operator.get("/staff/tables"))

    assert "The Tavern 1 table · 4 guests" in text
    assert "14:00 Ana Puig <b>High chair</b> 4 Confirmed" in text


@pytest.mark.parametrize("status", ["completed", "no_show"])
def test_attendance_is_recorded(operator, db, booking, status):
    operator.post(f"/staff/tables/{booking.id}/attendance", {"status": status})

    db.refresh(booking)
    assert booking.status == status


def test_attendance_cannot_cancel_a_table(operator, booking):
    response = operator.post(f"/staff/tables/{booking.id}/attendance", {"status": "cancelled"})

    assert response.status_code == 422


def test_marking_a_table_keeps_the_restaurant_filter(operator, booking):
    values = {"status": "completed", "venue_id": "tavern"}

    response = operator.post(f"/staff/tables/{booking.id}/attendance", values)

    assert response.url.params["venue_id"] == "tavern"


@pytest.mark.parametrize("action", ["cancel", "resend"])
def test_cancelling_and_resending_mail_the_visitor(
    administrator, booking, mailer, run_payment_jobs, action
):
    response = administrator.post(f"/staff/tables/{booking.id}/{action}")
    run_payment_jobs()

    assert (response.status_code, len(mailer.sent_mails)) == (200, 1)


def test_a_table_of_a_deleted_account_still_opens(operator, db):
    booking = create_table_booking(db, guest_name="")

    assert "deleted their account" in read_text(operator.get(f"/staff/tables/{booking.id}"))
