"""Room inventory. Rows are always locked in the order (room_type_id, date)."""

from collections import Counter
from collections.abc import Collection, Iterable, Sequence
from datetime import date

from sqlmodel import col, select, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.hotels.models import HotelBooking, RoomNight
from marvento.hotels.stays import list_nights
from marvento.payments.errors import SoldOutError

NightKey = tuple[str, date]


async def reserve_nights(session: AsyncSession, booking: HotelBooking) -> None:
    """Reserve every night of `booking`, or none."""
    nights = await lock_nights(session, _list_night_keys(booking))
    for night in nights:
        if night.reserved_count >= night.room_count:
            raise SoldOutError(f"roomType {night.room_type_id} is sold out on {night.date}.")
    for night in nights:
        night.reserved_count += 1


async def release_nights(session: AsyncSession, bookings: Iterable[HotelBooking]) -> None:
    room_counts = Counter(key for booking in bookings for key in _list_night_keys(booking))
    for night in await lock_nights(session, room_counts):
        night.reserved_count -= room_counts[night.room_type_id, night.date]


async def lock_nights(session: AsyncSession, keys: Collection[NightKey]) -> Sequence[RoomNight]:
    key_columns = (col(RoomNight.room_type_id), col(RoomNight.date))
    statement = (
        select(RoomNight)
        .where(tuple_(*key_columns).in_(list(keys)))
        .order_by(*key_columns)
        .with_for_update()
        .execution_options(populate_existing=True)
    )
    return (await session.exec(statement)).all()


def _list_night_keys(booking: HotelBooking) -> list[NightKey]:
    return [(booking.room_type_id, day) for day in list_nights(booking.check_in, booking.check_out)]
