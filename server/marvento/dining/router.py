from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlmodel import col

from marvento.auth.dependencies import CurrentUser
from marvento.dependencies import NowDep, SessionDep
from marvento.dining import models, schemas, service, slots
from marvento.i18n import Locale, translate_text
from marvento.payments.idempotency import IdempotencyKey

router = APIRouter(tags=["dining"])


@router.get("/table-slots")
async def list_table_slots(
    search: Annotated[schemas.TableSlotSearch, Query()], session: SessionDep, now: NowDep
) -> list[schemas.TableSlot]:
    """The future slots of a service date, those after midnight included; none on a closed day."""
    restaurant = await slots.get_bookable_restaurant(session, search.restaurant_id)
    return [
        schemas.TableSlot(
            slot_start=slot.sitting.start,
            slot_end=slot.sitting.end,
            meal=slot.service.meal,
            is_available=slot.free_seat_count >= search.party_size,
        )
        for slot in await slots.list_slots(session, restaurant, search.date, now)
    ]


@router.post("/table-bookings", status_code=201)
async def create_table_booking(
    body: schemas.TableBookingRequest,
    idempotency_key: IdempotencyKey,
    user: CurrentUser,
    session: SessionDep,
    now: NowDep,
) -> schemas.TableBooking:
    """Refused with 409 `table_already_booked` and its `bookingId`, or 409 `slot_taken`."""
    booking = await service.create_booking(session, user, idempotency_key, body, now)
    return serialize_booking(booking, user.locale)


@router.get("/table-bookings")
async def list_table_bookings(user: CurrentUser, session: SessionDep) -> list[schemas.TableBooking]:
    bookings = await service.list_bookings(session, col(models.TableBooking.user_id) == user.id)
    return [serialize_booking(booking, user.locale) for booking in bookings]


@router.post("/table-bookings/{id}/cancel")
async def cancel_table_booking(
    id: UUID, user: CurrentUser, session: SessionDep, now: NowDep
) -> schemas.TableBooking:
    booking = await service.cancel_own_booking(session, user, id, now)
    return serialize_booking(booking, user.locale)


def serialize_booking(booking: models.TableBooking, locale: Locale) -> schemas.TableBooking:
    return schemas.TableBooking(
        **booking.model_dump(),
        restaurant_name=translate_text(booking.restaurant.name, locale),
        cancellable_until=booking.cancellable_until,
    )
