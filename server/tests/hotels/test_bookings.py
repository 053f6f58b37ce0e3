from datetime import UTC, date, datetime, timedelta

import pytest

from marvento.hotels.administration import set_room_rates
from marvento.hotels.stays import get_cancellation_deadline
from marvento.payments.errors import CapacityBelowSoldError
from tests.factories.base import save
from tests.factories.sales import (
    ROOM_TYPE_ID,
    SALE_DATES,
    VISIT_DATE,
    create_room_sale,
    get_reserved_room_count,
)

SECOND_NIGHT = VISIT_DATE + timedelta(days=1)
CHECK_OUT = VISIT_DATE + timedelta(days=2)


@pytest.fixture(autouse=True)
def last_room(db):
    create_room_sale(db, room_count=1)


def get_display_name(visitor):
    return visitor.client.get("/account", headers=visitor.headers).json()["displayName"]


def test_server_prices_every_night(visitor):
    booking = visitor.create_booking(night_count=3)

    assert [night["priceCents"] for night in booking["nights"]] == [10_000] * 3
    assert booking["totalCents"] == 30_000


def test_check_out_night_stays_free(visitor):
    visitor.create_booking()

    assert visitor.post_booking(check_in=CHECK_OUT).status_code == 201


def test_stay_reserves_all_its_nights_or_none(db, visitor):
    visitor.create_booking(check_in=SECOND_NIGHT, night_count=1)

    response = visitor.post_booking()

    assert (response.status_code, response.json()["code"]) == (409, "sold_out")
    assert get_reserved_room_count(db) == 0


@pytest.mark.parametrize(
    ("overrides", "code"),
    [
        ({"adults": 3}, "occupancy_exceeded"),
        ({"night_count": 0}, "check_out_not_after_check_in"),
        ({"night_count": 15}, "stay_too_long"),
        ({"check_in": SALE_DATES[-1]}, "not_on_sale"),
        ({"guestName": "  "}, "invalid_input"),
    ],
)
def test_invalid_booking_is_refused(visitor, overrides, code):
    response = visitor.post_booking(**overrides)

    assert (response.status_code, response.json()["code"]) == (422, code)


def test_room_of_another_hotel_is_not_found(db, visitor):
    create_room_sale(db, "lagoon-room", hotel_id="lagoon-hotel")

    assert visitor.post_booking(roomType="lagoon-room").status_code == 404


def test_guest_name_fills_an_empty_profile(visitor):
    visitor.create_booking(guestName=" Núria Puig ")

    assert get_display_name(visitor) == "Núria Puig"


def test_guest_name_does_not_replace_the_profile_name(db, visitor, user):
    user.display_name = "Jordi"
    save(db, user)

    visitor.create_booking()

    assert get_display_name(visitor) == "Jordi"


def test_list_shows_the_booking(client, visitor):
    booking = visitor.create_booking()

    assert client.get("/hotel-bookings", headers=visitor.headers).json() == [booking]


@pytest.mark.parametrize(("local_time", "status_code"), [("15:00:00", 200), ("15:00:01", 409)])
def test_cancelling_ends_48_hours_before_check_in(visitor, clock, local_time, status_code):
    booking = visitor.pay(visitor.create_booking())
    clock.set_local(local_time, VISIT_DATE - timedelta(days=2))

    assert visitor.cancel(booking).status_code == status_code


def test_cancellation_deadline_is_48_real_hours_across_a_clock_change():
    assert get_cancellation_deadline(date(2027, 10, 31)) == datetime(2027, 10, 29, 14, tzinfo=UTC)


def test_confirmation_has_the_reference_and_the_stay_as_an_event(visitor, mailer, run_payment_jobs):
    booking = visitor.pay(visitor.create_booking())
    run_payment_jobs()

    [mail] = mailer.sent_mails
    assert booking["reference"] in mail.text
    assert b"DTSTART:20270621T130000Z\r\nDTEND:20270623T090000Z" in mail.attachments[0].content


def test_guest_name_stays_text_in_the_confirmation(visitor, mailer, run_payment_jobs):
    visitor.pay(visitor.create_booking(guestName="<b>{name}</b>"))
    run_payment_jobs()

    assert "&lt;b&gt;{name}&lt;/b&gt;" in mailer.sent_mails[0].html


def test_room_count_cannot_drop_below_the_number_sold(visitor, call_service):
    visitor.create_booking()

    with pytest.raises(CapacityBelowSoldError) as error:
        call_service(set_room_rates, ROOM_TYPE_ID, SALE_DATES, price_cents=9000, room_count=0)

    assert error.value.sold_counts == {VISIT_DATE: 1, SECOND_NIGHT: 1}


def test_room_reserved_for_tonight_can_be_paid_after_midnight(visitor, clock):
    clock.set_local("23:50", VISIT_DATE)
    booking = visitor.create_booking()
    clock.advance(minutes=15)

    assert visitor.pay(booking)["status"] == "confirmed"
