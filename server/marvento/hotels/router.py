from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request
from sqlmodel import col

from marvento.auth.dependencies import CurrentUser
from marvento.dependencies import NowDep, SessionDep
from marvento.hotels import models, offers, schemas, service
from marvento.hotels.stays import get_stay_period
from marvento.i18n import Locale, translate_text
from marvento.payments import checkout
from marvento.payments.idempotency import IdempotencyKey
from marvento.payments.models import Purchase, PurchaseStatus
from marvento.payments.schemas import PurchaseRequest, get_purchase_fields

router = APIRouter(tags=["hotels"])

BOOKING_STATUSES = {
    PurchaseStatus.PENDING: schemas.HotelBookingStatus.PENDING,
    PurchaseStatus.PAID: schemas.HotelBookingStatus.CONFIRMED,
    PurchaseStatus.FAILED: schemas.HotelBookingStatus.FAILED,
    PurchaseStatus.CANCELLED: schemas.HotelBookingStatus.CANCELLED,
    PurchaseStatus.REFUNDED: schemas.HotelBookingStatus.CANCELLED,
}

RoomSearchQuery = Annotated[schemas.RoomSearch, Query()]


@router.get("/room-offers")
async def list_room_offers(
    search: RoomSearchQuery, session: SessionDep, now: NowDep
) -> list[schemas.RoomOffer]:
    """The hotel's room types that fit the party and are free, cheapest first."""
    return await offers.list_room_offers(session, search, now)


@router.get("/room-offers/alternatives")
async def list_alternative_room_offers(
    search: RoomSearchQuery, session: SessionDep, now: NowDep
) -> list[schemas.RoomOffer]:
    """The cheapest offer of each hotel other than `hotelId`, cheapest first."""
    return await offers.list_alternative_offers(session, search, now)


@router.post("/hotel-bookings", status_code=201)
async def create_hotel_booking(
    body: schemas.HotelBookingRequest,
    idempotency_key: IdempotencyKey,
    request: Request,
    user: CurrentUser,
    session: SessionDep,
    now: NowDep,
) -> schemas.HotelBooking:
    booking = await service.create_booking(session, user, idempotency_key, body, now)
    return serialize_booking(booking, user.locale, request)


@router.get("/hotel-bookings/{id}")
async def get_hotel_booking(
    id: UUID, request: Request, user: CurrentUser, session: SessionDep
) -> schemas.HotelBooking:
    return serialize_booking(await service.get_booking(session, user.id, id), user.locale, request)


@router.get("/hotel-bookings")
async def list_hotel_bookings(
    request: Request, user: CurrentUser, session: SessionDep
) -> list[schemas.HotelBooking]:
    bookings = await service.list_bookings(session, col(Purchase.user_id) == user.id)
    return [serialize_booking(booking, user.locale, request) for booking in bookings]


@router.post("/hotel-bookings/{id}/payment-attempts")
async def retry_hotel_booking_payment(
    id: UUID,
    request: Request,
    user: CurrentUser,
    session: SessionDep,
    now: NowDep,
    body: PurchaseRequest | None = None,
) -> schemas.HotelBooking:
    booking = await service.get_booking(session, user.id, id)
    await checkout.retry_purchase(session, user.id, id, body or PurchaseRequest(), now)
    return serialize_booking(booking, user.locale, request)


@router.post("/hotel-bookings/{id}/cancel")
async def cancel_hotel_booking(
    id: UUID, request: Request, user: CurrentUser, session: SessionDep, now: NowDep
) -> schemas.HotelBooking:
    booking = await service.get_booking(session, user.id, id)
    await checkout.cancel_own_purchase(session, user.id, id, now)
    return serialize_booking(booking, user.locale, request)


def serialize_booking(
    booking: models.HotelBooking, locale: Locale, request: Request
) -> schemas.HotelBooking:
    period = get_stay_period(booking.check_in, booking.check_out)
    return schemas.HotelBooking(
        **get_purchase_fields(booking.purchase, str(request.base_url)),
        status=BOOKING_STATUSES[booking.purchase.status],
        hotel_id=booking.hotel_id,
        hotel_name=translate_text(booking.hotel.name, locale),
        room_type=booking.room_type_id,
        room_name=translate_text(booking.room_type.name, locale),
        check_in=booking.check_in,
        check_out=booking.check_out,
        check_in_at=period.start,
        check_out_at=period.end,
        adults=booking.adults,
        children=booking.children,
        guest_name=booking.guest_name,
        nights=schemas.list_night_prices(booking.check_in, booking.nightly_cents),
    )
