import pytest

from marvento.dining import administration
from marvento.dining.models import TableBookingStatus
from marvento.errors import ConflictError
from tests.factories.catalogue import PARK_ID, create_restaurant
from tests.factories.dining import (
    RESTAURANT_ID,
    create_table_booking,
    create_table_service,
    get_slot_start,
)
from tests.fake_clock import NOW, TODAY, TOMORROW


def list_ids(bookings):
    return [booking.id for booking in bookings]


def test_day_list_is_in_time_order_without_cancellations(db, call_service):
    late = create_table_booking(db, slot_start=get_slot_start("15:00"))
    early = create_table_booking(db, slot_start=get_slot_start("13:00"))
    create_table_booking(db, status="cancelled")
    create_table_booking(db, slot_start=get_slot_start(day=TODAY))

    bookings = call_service(administration.list_day_bookings, TOMORROW, RESTAURANT_ID)

    assert list_ids(bookings) == [early.id, late.id]


def test_guest_count_excludes_no_shows(db, call_service):
    create_table_booking(db, party_size=4)
    create_table_booking(db, party_size=2, status="completed")
    create_table_booking(db, party_size=3, status="no_show")

    assert call_service(administration.count_guests, TOMORROW) == {RESTAURANT_ID: 6}


def test_search_accepts_a_reference_as_typed(db, call_service):
    booking = create_table_booking(db, reference="7KQ2M-X9HD4")

    assert list_ids(call_service(administration.search_bookings, " 7kq2m x9hd4")) == [booking.id]


def test_search_accepts_an_email_address(db, user, call_service):
    create_table_booking(db)
    booking = create_table_booking(db, user)

    bookings = call_service(administration.search_bookings, f" {user.email.upper()} ")

    assert list_ids(bookings) == [booking.id]


@pytest.mark.parametrize("status", [TableBookingStatus.COMPLETED, TableBookingStatus.NO_SHOW])
def test_attendance_reaches_the_visitor(client, db, user, auth_headers, call_service, status):
    booking = create_table_booking(db, user, get_slot_start(day=TODAY))

    call_service(administration.record_attendance, booking.id, status, NOW)

    assert client.get("/table-bookings", headers=auth_headers).json()[0]["status"] == status


@pytest.mark.parametrize(
    ("status", "day", "code"),
    [("confirmed", TOMORROW, "not_due_yet"), ("cancelled", TODAY, "not_confirmed")],
)
def test_attendance_needs_a_booking_that_is_due(db, call_service, status, day, code):
    booking = create_table_booking(db, slot_start=get_slot_start(day=day), status=status)

    with pytest.raises(ConflictError) as raised:
        call_service(administration.record_attendance, booking.id, TableBookingStatus.NO_SHOW, NOW)

    assert raised.value.code == code


def test_confirmation_can_be_sent_again(db, user, call_service, deliver_mails):
    booking = create_table_booking(db, user)

    call_service(administration.resend_confirmation, booking.id, NOW)

    assert booking.reference in deliver_mails()[0].text


@pytest.mark.parametrize(
    ("status", "code"), [("confirmed", "account_deleted"), ("cancelled", "not_confirmed")]
)
def test_resending_needs_a_confirmed_booking_with_a_recipient(db, call_service, status, code):
    booking = create_table_booking(db, user=None, status=status)

    with pytest.raises(ConflictError) as raised:
        call_service(administration.resend_confirmation, booking.id, NOW)

    assert raised.value.code == code


def test_staff_cancellation_mails_the_visitor(db, user, call_service, deliver_mails):
    booking = create_table_booking(db, user, get_slot_start("13:00", TODAY))

    call_service(administration.cancel_booking, booking.id)

    db.refresh(booking)
    assert (booking.status, booking.is_cancelled_by_resort) == ("cancelled", True)
    assert "we had to cancel" in deliver_mails()[0].text


def test_park_closure_affects_only_its_restaurants_on_that_date(db, call_service):
    affected = create_table_booking(db)
    create_table_booking(db, slot_start=get_slot_start(day=TODAY))
    create_restaurant(db, id="terrace", park_id=None)
    create_table_booking(db, service_id=create_table_service(db, "terrace", id="terrace-lunch").id)

    bookings = call_service(administration.list_affected_bookings, PARK_ID, [TOMORROW], NOW)

    assert list_ids(bookings) == [affected.id]


def test_park_closure_mails_each_visitor_with_an_account(db, user, call_service, deliver_mails):
    create_table_booking(db, user)
    create_table_booking(db, user=None)

    call_service(administration.cancel_affected_bookings, PARK_ID, [TOMORROW], NOW)

    assert [mail.recipient for mail in deliver_mails()] == [user.email]
