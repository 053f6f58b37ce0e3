"""Row locks of dining, in the order that every transaction takes them.

1. the user, if it creates a booking or deletes the account;
2. the restaurant, which guards its seats and its table services;
3. the park day;
4. table bookings, by id.
"""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.catalogue.models import ParkDay, Poi
from marvento.dining.models import TableBooking
from marvento.errors import NotFoundError


async def lock_restaurant(session: AsyncSession, restaurant_id: str) -> None:
    statement = select(Poi.id).where(Poi.id == restaurant_id)
    await session.exec(statement.with_for_update(key_share=True))


async def lock_park_day(session: AsyncSession, park_id: str, day: date) -> None:
    """Make a concurrent closure of `day` wait, so that it finds this transaction's booking."""
    statement = select(ParkDay.park_id).where(ParkDay.park_id == park_id, ParkDay.date == day)
    await session.exec(statement.with_for_update(read=True, key_share=True))


async def lock_bookings(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> Sequence[TableBooking]:
    """Lock the matching bookings and return their current state."""
    statement = (
        select(TableBooking)
        .where(*conditions)
        .order_by(col(TableBooking.id))
        .with_for_update(of=TableBooking, key_share=True)
        .execution_options(populate_existing=True)
    )
    return (await session.exec(statement)).all()


async def lock_booking(
    session: AsyncSession, booking_id: UUID, *conditions: ColumnElement[bool]
) -> TableBooking:
    bookings = await lock_bookings(session, col(TableBooking.id) == booking_id, *conditions)
    if not bookings:
        raise NotFoundError(f"Table booking {booking_id} does not exist.")
    return bookings[0]
