from collections import Counter
from datetime import timedelta

from marvento.accounts.models import User
from marvento.hotels.schemas import HotelBookingRequest
from marvento.hotels.service import create_booking
from tests.factories.accounts import create_user
from tests.factories.sales import (
    SALE_DATES,
    VISIT_DATE,
    build_booking_body,
    create_room_sale,
    get_reserved_room_count,
)
from tests.fake_clock import NOW
from tests.payments.concurrency import create_buyer_headers, post_concurrently, run_interleaved


def build_booking_call(db):
    user_id = create_user(db).id
    request = HotelBookingRequest.model_validate(build_booking_body())

    async def book_room(session):
        return await create_booking(session, await session.get(User, user_id), "key", request, NOW)

    return book_room


def test_last_room_goes_to_one_of_two_open_transactions(db, context, run_async):
    create_room_sale(db, room_count=1)

    _, second_result = run_async(
        run_interleaved, context, build_booking_call(db), build_booking_call(db)
    )

    assert second_result == "sold_out"


def test_overlapping_stays_neither_oversell_nor_deadlock(db, settings, app, run_async):
    create_room_sale(db, room_count=4)
    bodies = [
        build_booking_body(check_in=VISIT_DATE + timedelta(index % 5), night_count=1 + index % 4)
        for index in range(30)
    ]
    requests = zip(create_buyer_headers(db, settings, len(bodies)), bodies, strict=True)

    responses = run_async(post_concurrently, app, "/hotel-bookings", requests)

    bookings = [response.json() for response in responses if response.is_success]
    sold_counts = Counter(night["date"] for booking in bookings for night in booking["nights"])
    assert {response.status_code for response in responses} == {201, 409}
    assert max(sold_counts.values()) == 4
    assert sold_counts == Counter({str(d): get_reserved_room_count(db, d) for d in SALE_DATES})
