"""Keeps the sample's tickets and rooms on sale for a year. Existing rows are never changed."""

from calendar import FRIDAY, SATURDAY, SUNDAY
from datetime import date, datetime, timedelta

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.seed.catalogue import ALWAYS_OPEN_LENGTH, CALENDAR_LENGTH
from marvento.catalogue.models import RoomType
from marvento.catalogue.queries import list_active
from marvento.clock import get_local_date, list_dates
from marvento.hotels.models import RoomNight
from marvento.tickets.models import ParkCapacity, TicketPrice, get_combination_key

# (weekday, weekend)
ADULT_EUROS = {
    ("marvento-park",): (49, 56),
    ("circuito",): (29, 34),
    ("laguna",): (32, 37),
    ("marvento-park", "circuito"): (59, 68),
    ("marvento-park", "laguna"): (62, 71),
    ("circuito", "laguna"): (45, 52),
    ("marvento-park", "circuito", "laguna"): (75, 85),
}
REDUCED_PRICE_FACTOR = 0.85
PARK_CAPACITIES = {"marvento-park": 22_000, "circuito": 8_000, "laguna": 6_000}

CHEAPEST_ROOM_EUROS = {
    "hotel-puerto-viejo": 142,
    "hotel-laguna": 236,
    "hotel-sierra-roja": 118,
    "hotel-gran-premio": 168,
    "hotel-masia-del-viento": 195,
}
# (price factor, room count) of a hotel's first, second and third room type.
ROOM_TIERS = [(1.0, 120), (1.3, 60), (1.8, 8)]
WEEKEND_NIGHT_FACTOR = 1.2

SOLD_OUT_PARK_ID = "marvento-park"
SOLD_OUT_HOTEL_ID = "hotel-laguna"


def get_sold_out_date(now: datetime) -> date:
    """Return the first Saturday after the two weeks in which everything is available."""
    first_date = get_local_date(now) + ALWAYS_OPEN_LENGTH + timedelta(days=1)
    return first_date + timedelta(days=(SATURDAY - first_date.weekday()) % 7)


async def seed_ticket_prices(session: AsyncSession, now: datetime) -> None:
    rows = []
    for day in await list_missing_dates(session, TicketPrice, now):
        for park_ids, (weekday_euros, weekend_euros) in ADULT_EUROS.items():
            euros = weekend_euros if day.weekday() in (SATURDAY, SUNDAY) else weekday_euros
            reduced_cents = 100 * round(euros * REDUCED_PRICE_FACTOR)
            rows.append(
                {
                    "combination_key": get_combination_key(park_ids),
                    "date": day,
                    "adult_cents": 100 * euros,
                    "child_cents": reduced_cents,
                    "senior_cents": reduced_cents,
                }
            )
    if rows:
        await session.exec(insert(TicketPrice).on_conflict_do_nothing(), params=rows)


async def seed_park_capacity(session: AsyncSession, now: datetime) -> None:
    sold_out_key = (SOLD_OUT_PARK_ID, get_sold_out_date(now))
    rows = [
        {"park_id": park_id, "date": day, "capacity": 0 if (park_id, day) == sold_out_key else size}
        for day in await list_missing_dates(session, ParkCapacity, now)
        for park_id, size in PARK_CAPACITIES.items()
    ]
    if rows:
        await session.exec(insert(ParkCapacity).on_conflict_do_nothing(), params=rows)


async def seed_room_rates(session: AsyncSession, now: datetime) -> None:
    dates = await list_missing_dates(session, RoomNight, now)
    room_types = await list_active(session, RoomType)
    sold_out_key = (SOLD_OUT_HOTEL_ID, get_sold_out_date(now))
    rows = []
    for hotel_id, euros in CHEAPEST_ROOM_EUROS.items():
        hotel_room_types = [room_type for room_type in room_types if room_type.hotel_id == hotel_id]
        for room_type, (tier_factor, room_count) in zip(hotel_room_types, ROOM_TIERS, strict=False):
            for day in dates:
                day_factor = WEEKEND_NIGHT_FACTOR if day.weekday() in (FRIDAY, SATURDAY) else 1
                rows.append(
                    {
                        "room_type_id": room_type.id,
                        "date": day,
                        "price_cents": 100 * round(euros * tier_factor * day_factor),
                        "room_count": 0 if (hotel_id, day) == sold_out_key else room_count,
                    }
                )
    if rows:
        await session.exec(insert(RoomNight).on_conflict_do_nothing(), params=rows)


async def list_missing_dates(
    session: AsyncSession, model: type[TicketPrice | ParkCapacity | RoomNight], now: datetime
) -> list[date]:
    """Return the dates from the last row of `model`, or from today, to the calendar's end."""
    today = get_local_date(now)
    last_date = await session.scalar(select(func.max(model.date))) or date.min
    return [day for day in list_dates(today, today + CALENDAR_LENGTH) if day > last_date]
