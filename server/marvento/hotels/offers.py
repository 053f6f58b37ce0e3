"""Which rooms are free, and at what price."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import ColumnElement, and_
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.catalogue.models import Hotel, RoomType
from marvento.catalogue.queries import get_active
from marvento.clock import get_local_date
from marvento.errors import InvalidInputError
from marvento.hotels.models import RoomNight
from marvento.hotels.schemas import RoomOffer, RoomSearch, Stay, list_night_prices
from marvento.hotels.stays import get_cancellation_deadline, list_nights, validate_stay_dates
from marvento.payments.errors import DateUnavailableError

MAX_DISCLOSED_ROOM_COUNT = 10

IS_ON_SALE = and_(~col(RoomType.is_archived), ~col(Hotel.is_archived))
HAS_FREE_ROOM = col(RoomNight.reserved_count) < RoomNight.room_count


async def list_room_offers(
    session: AsyncSession, search: RoomSearch, now: datetime
) -> list[RoomOffer]:
    await get_active(session, Hotel, search.hotel_id)
    return await _load_offers(session, search, now, col(Hotel.id) == search.hotel_id)


async def list_alternative_offers(
    session: AsyncSession, search: RoomSearch, now: datetime
) -> list[RoomOffer]:
    """Return the cheapest offer of each other hotel."""
    cheapest_offers: dict[str, RoomOffer] = {}
    for offer in await _load_offers(session, search, now, col(Hotel.id) != search.hotel_id):
        cheapest_offers.setdefault(offer.hotel_id, offer)
    return list(cheapest_offers.values())


async def price_stay(
    session: AsyncSession, room_type: RoomType, stay: Stay, now: datetime
) -> list[int]:
    """Enforce the rules of a stay and return the price of each night. Inventory is not checked."""
    validate_stay_dates(stay.check_in, stay.check_out, now)
    if not _fits_party(room_type, stay):
        raise InvalidInputError(
            f"roomType {room_type.id} does not fit {stay.adults} adults and"
            f" {stay.children} children.",
            code="occupancy_exceeded",
        )
    rows = await _load_nights(session, stay, col(RoomType.id) == room_type.id)
    if len(rows) < (stay.check_out - stay.check_in).days:
        raise DateUnavailableError(
            f"roomType {room_type.id} is not on sale from {stay.check_in} to {stay.check_out}.",
            code="not_on_sale",
        )
    return [night.price_cents for _, night in rows]


async def load_from_prices(session: AsyncSession, now: datetime) -> dict[str, int]:
    """Return the price of the cheapest free night from today on, by hotel id."""
    statement = (
        select(RoomType.hotel_id, func.min(RoomNight.price_cents))
        .select_from(RoomNight)
        .join(RoomType)
        .join(Hotel)
        .where(IS_ON_SALE, HAS_FREE_ROOM, RoomNight.date >= get_local_date(now))
        .group_by(col(RoomType.hotel_id))
    )
    return dict((await session.exec(statement)).all())


def _fits_party(room_type: RoomType, stay: Stay) -> bool:
    return (
        stay.adults <= room_type.max_adults
        and stay.children <= room_type.max_children
        and stay.adults + stay.children <= room_type.max_guests
    )


async def _load_offers(
    session: AsyncSession, stay: Stay, now: datetime, hotel_condition: ColumnElement[bool]
) -> list[RoomOffer]:
    """Return the room types that fit the party and are free on every night, cheapest first."""
    validate_stay_dates(stay.check_in, stay.check_out, now)
    free_nights: defaultdict[tuple[str, str], list[RoomNight]] = defaultdict(list)
    for room_type, night in await _load_nights(session, stay, hotel_condition, HAS_FREE_ROOM):
        if _fits_party(room_type, stay):
            free_nights[room_type.hotel_id, room_type.id].append(night)

    deadline = get_cancellation_deadline(stay.check_in)
    offers = [
        RoomOffer(
            hotel_id=hotel_id,
            room_type=room_type_id,
            total_cents=sum(night.price_cents for night in nights),
            nights=list_night_prices(stay.check_in, [night.price_cents for night in nights]),
            remaining_count=min(
                MAX_DISCLOSED_ROOM_COUNT,
                *(night.room_count - night.reserved_count for night in nights),
            ),
            cancellable_until=deadline if now <= deadline else None,
        )
        for (hotel_id, room_type_id), nights in free_nights.items()
        if len(nights) == (stay.check_out - stay.check_in).days
    ]
    return sorted(offers, key=lambda offer: (offer.total_cents, offer.room_type))


async def _load_nights(
    session: AsyncSession, stay: Stay, *conditions: ColumnElement[bool]
) -> Sequence[tuple[RoomType, RoomNight]]:
    is_in_stay = col(RoomNight.date).in_(list_nights(stay.check_in, stay.check_out))
    statement = (
        select(RoomType, RoomNight)
        .select_from(RoomNight)
        .join(RoomType)
        .join(Hotel)
        .where(IS_ON_SALE, is_in_stay, *conditions)
        .order_by(col(RoomNight.date))
    )
    return (await session.exec(statement)).all()
