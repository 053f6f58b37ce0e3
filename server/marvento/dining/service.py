"""What visitors do with table bookings."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.accounts.models import User
from marvento.accounts.service import lock_user
from marvento.catalogue.models import Poi
from marvento.clock import get_service_date
from marvento.dining.errors import TableAlreadyBookedError
from marvento.dining.locks import lock_booking, lock_park_day, lock_restaurant
from marvento.dining.mails import enqueue_cancellation_mail, enqueue_confirmation_mail
from marvento.dining.models import TableBooking, TableBookingStatus
from marvento.dining.schemas import TableBookingRequest
from marvento.dining.slots import Slot, get_bookable_restaurant, list_slots
from marvento.errors import ConflictError, InvalidInputError
from marvento.payments.idempotency import IdempotencyKeyReusedError, hash_request
from marvento.payments.references import generate_reference


async def create_booking(
    session: AsyncSession,
    user: User,
    idempotency_key: str,
    request: TableBookingRequest,
    now: datetime,
) -> TableBooking:
    await lock_user(session, user.id)
    request_hash = hash_request(request)
    if first_booking := await find_repeated_booking(
        session, user.id, idempotency_key, request_hash
    ):
        return first_booking

    await enforce_daily_limit(session, user.id, request)
    await lock_restaurant(session, request.restaurant_id)
    restaurant = await get_bookable_restaurant(session, request.restaurant_id)
    slot = await get_free_slot(session, restaurant, request, now)
    booking = TableBooking(
        reference=generate_reference(),
        user_id=user.id,
        restaurant_id=restaurant.id,
        restaurant=restaurant,
        service_id=slot.service.id,
        service_date=get_service_date(slot.sitting.start),
        slot_start=slot.sitting.start,
        slot_end=slot.sitting.end,
        party_size=request.party_size,
        guest_name=request.guest_name,
        notes=request.notes,
        idempotency_key=idempotency_key,
        request_hash=request_hash,
        created_at=now,
    )
    session.add(booking)
    user.display_name = user.display_name or request.guest_name
    await enqueue_confirmation_mail(session, user, booking, now)
    return booking


async def find_repeated_booking(
    session: AsyncSession, user_id: UUID, idempotency_key: str, request_hash: str
) -> TableBooking | None:
    statement = select(TableBooking).where(
        TableBooking.user_id == user_id, TableBooking.idempotency_key == idempotency_key
    )
    booking = (await session.exec(statement)).first()
    if booking is not None and booking.request_hash != request_hash:
        raise IdempotencyKeyReusedError
    return booking


async def enforce_daily_limit(
    session: AsyncSession, user_id: UUID, request: TableBookingRequest
) -> None:
    """Name the booking that the index `uq_table_bookings_one_per_day` would conflict with."""
    statement = select(TableBooking.id).where(
        TableBooking.user_id == user_id,
        TableBooking.restaurant_id == request.restaurant_id,
        TableBooking.service_date == get_service_date(request.slot_start),
        TableBooking.status == TableBookingStatus.CONFIRMED,
    )
    if booking_id := (await session.exec(statement)).first():
        raise TableAlreadyBookedError(booking_id)


async def get_free_slot(
    session: AsyncSession, restaurant: Poi, request: TableBookingRequest, now: datetime
) -> Slot:
    """The caller holds the restaurant's lock, so the seats stay free until it commits."""
    service_date = get_service_date(request.slot_start)
    if restaurant.park_id is not None:
        await lock_park_day(session, restaurant.park_id, service_date)
    slots = await list_slots(session, restaurant, service_date, now)
    slot = next((slot for slot in slots if slot.sitting.start == request.slot_start), None)
    if slot is None:
        raise InvalidInputError(
            f"slotStart {request.slot_start.isoformat()} is not a future slot of"
            f" restaurant {restaurant.id!r}.",
            code="slot_not_offered",
        )
    if slot.free_seat_count < request.party_size:
        raise ConflictError(
            f"slotStart {request.slot_start.isoformat()} has no table for"
            f" partySize {request.party_size}.",
            code="slot_taken",
        )
    return slot


async def cancel_own_booking(
    session: AsyncSession, user: User, booking_id: UUID, now: datetime
) -> TableBooking:
    """Repeating a cancellation changes nothing."""
    booking = await lock_booking(session, booking_id, col(TableBooking.user_id) == user.id)
    if booking.status == TableBookingStatus.CANCELLED:
        return booking
    if not booking.is_cancellable(now):
        raise ConflictError(
            f"Table booking {booking_id} is {booking.status} and was cancellable until"
            f" {booking.cancellable_until.isoformat()}.",
            code="table_not_cancellable",
        )
    booking.status = TableBookingStatus.CANCELLED
    enqueue_cancellation_mail(session, user, booking)
    return booking


async def list_bookings(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> Sequence[TableBooking]:
    """Return the bookings that match `conditions`, earliest slot first."""
    order = (col(TableBooking.slot_start), col(TableBooking.created_at), col(TableBooking.id))
    return (await session.exec(select(TableBooking).where(*conditions).order_by(*order))).all()
