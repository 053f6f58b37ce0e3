from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.accounts.models import User
from marvento.catalogue.models import Hotel, RoomType
from marvento.catalogue.queries import get_active
from marvento.errors import NotFoundError
from marvento.hotels.inventory import reserve_nights
from marvento.hotels.models import HotelBooking
from marvento.hotels.offers import price_stay
from marvento.hotels.schemas import HotelBookingRequest
from marvento.hotels.stays import get_cancellation_deadline
from marvento.payments.checkout import Checkout, begin_checkout, build_purchase, insert_purchase
from marvento.payments.models import Purchase, PurchaseKind


async def create_booking(
    session: AsyncSession,
    user: User,
    idempotency_key: str,
    request: HotelBookingRequest,
    now: datetime,
) -> HotelBooking:
    checkout = Checkout(user.id, PurchaseKind.HOTEL, idempotency_key, request, now)
    if first_booking_id := await begin_checkout(session, checkout):
        return await get_booking(session, user.id, first_booking_id)

    hotel = await get_active(session, Hotel, request.hotel_id)
    room_type = await get_active(session, RoomType, request.room_type)
    if room_type.hotel_id != hotel.id:
        raise NotFoundError(f"Hotel {hotel.id!r} has no roomType {room_type.id!r}.")
    nightly_cents = await price_stay(session, room_type, request, now)
    purchase = build_purchase(
        checkout, sum(nightly_cents), get_cancellation_deadline(request.check_in)
    )
    booking = HotelBooking(
        id=purchase.id,
        hotel_id=hotel.id,
        room_type_id=room_type.id,
        check_in=request.check_in,
        check_out=request.check_out,
        adults=request.adults,
        children=request.children,
        guest_name=request.guest_name,
        nightly_cents=nightly_cents,
        purchase=purchase,
        hotel=hotel,
        room_type=room_type,
    )
    user.display_name = user.display_name or request.guest_name
    await insert_purchase(session, purchase, booking)
    await reserve_nights(session, booking)
    return booking


async def get_booking(session: AsyncSession, user_id: UUID, booking_id: UUID) -> HotelBooking:
    bookings = await list_bookings(
        session, col(Purchase.user_id) == user_id, col(HotelBooking.id) == booking_id
    )
    if not bookings:
        raise NotFoundError(f"Hotel booking {booking_id} does not exist.")
    return bookings[0]


async def list_bookings(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> Sequence[HotelBooking]:
    """Return the bookings matching `conditions` on `HotelBooking` and `Purchase`, newest first."""
    statement = select(HotelBooking).join(Purchase).where(*conditions)
    return (await session.exec(statement.order_by(col(Purchase.created_at).desc()))).all()
