from collections import Counter

from marvento.accounts.models import User
from marvento.catalogue.editing import close_park
from marvento.dining.administration import cancel_affected_bookings
from marvento.dining.schemas import TableBookingRequest
from marvento.dining.service import create_booking
from marvento.dining.table_services import update_table_service
from tests.factories.accounts import create_user
from tests.factories.catalogue import PARK_ID
from tests.factories.dining import SERVICE_ID, build_table_body, create_table_service
from tests.fake_clock import NOW, TOMORROW
from tests.payments.concurrency import create_buyer_headers, post_concurrently, run_interleaved


def build_booking_call(user_id, local_time="14:00", idempotency_key="key"):
    request = TableBookingRequest.model_validate(build_table_body(local_time))

    async def book_table(session):
        user = await session.get(User, user_id)
        return await create_booking(session, user, idempotency_key, request, NOW)

    return book_table


async def close_park_tomorrow(session):
    await close_park(session, PARK_ID, [TOMORROW])
    return await cancel_affected_bookings(session, PARK_ID, [TOMORROW], NOW)


def test_last_table_goes_to_one_of_two_open_transactions(db, context, run_async):
    create_table_service(db, seat_count=4)
    first_call = build_booking_call(create_user(db).id, "14:00")
    second_call = build_booking_call(create_user(db).id, "14:45")

    _, second_result = run_async(run_interleaved, context, first_call, second_call)

    assert second_result == "slot_taken"


def test_simultaneous_requests_fill_the_room_exactly(db, settings, app, run_async):
    create_table_service(db, seat_count=12)
    bodies = [build_table_body(local_time) for local_time in ["14:00", "14:15", "14:30"] * 8]
    requests = zip(create_buyer_headers(db, settings, len(bodies)), bodies, strict=True)

    responses = run_async(post_concurrently, app, "/table-bookings", requests)

    assert Counter(response.status_code for response in responses) == {201: 3, 409: 21}


def test_two_devices_of_one_user_get_one_booking(db, user, context, run_async):
    create_table_service(db)
    first_call = build_booking_call(user.id, "13:00", "phone")
    second_call = build_booking_call(user.id, "15:00", "tablet")

    _, second_result = run_async(run_interleaved, context, first_call, second_call)

    assert second_result == "table_already_booked"


def test_seat_reduction_sees_an_uncommitted_booking(db, user, context, run_async):
    create_table_service(db)

    async def reduce_seats(session):
        values = {"seat_count": 3}
        await update_table_service(session, SERVICE_ID, values, expected_version=1, now=NOW)

    _, result = run_async(run_interleaved, context, build_booking_call(user.id), reduce_seats)

    assert result == "seats_below_booked"


def test_park_closure_sees_an_uncommitted_booking(db, user, context, run_async):
    create_table_service(db)

    booking, cancelled_bookings = run_async(
        run_interleaved, context, build_booking_call(user.id), close_park_tomorrow
    )

    assert [cancelled.id for cancelled in cancelled_bookings] == [booking.id]


def test_booking_sees_an_uncommitted_park_closure(db, user, context, run_async):
    create_table_service(db)

    _, result = run_async(
        run_interleaved, context, close_park_tomorrow, build_booking_call(user.id)
    )

    assert result == "slot_not_offered"
