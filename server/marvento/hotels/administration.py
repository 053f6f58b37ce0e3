"""What staff and the import command change: the price and number of rooms per night."""

from collections.abc import Iterable
from datetime import date

from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.catalogue.models import CATALOGUE_TOPIC, RoomType
from marvento.catalogue.queries import ensure_exists
from marvento.database import notify_change
from marvento.hotels.inventory import lock_nights
from marvento.hotels.models import RoomNight
from marvento.payments.errors import CapacityBelowSoldError


async def set_room_rates(
    session: AsyncSession,
    room_type_id: str,
    dates: Iterable[date],
    *,
    price_cents: int,
    room_count: int,
) -> None:
    """Set the nights of all `dates`, or of none if one of them has sold more rooms."""
    await ensure_exists(session, RoomType, room_type_id)
    sorted_dates = sorted(set(dates))
    nights = await lock_nights(session, [(room_type_id, day) for day in sorted_dates])
    sold_counts = {
        night.date: night.reserved_count for night in nights if night.reserved_count > room_count
    }
    if sold_counts:
        raise CapacityBelowSoldError(room_count, sold_counts)
    values = {"price_cents": price_cents, "room_count": room_count}
    if rows := [{"room_type_id": room_type_id, "date": day, **values} for day in sorted_dates]:
        statement = insert(RoomNight).on_conflict_do_update(
            index_elements=["room_type_id", "date"], set_=values
        )
        await session.exec(statement, params=rows)
        # The catalogue shows each hotel's cheapest night.
        await notify_change(session, CATALOGUE_TOPIC)
