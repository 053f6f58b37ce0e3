"""The upcoming bookings of something that is already archived, closed or rescheduled."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date, datetime

from sqlalchemy import true
from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.catalogue.models import Hotel, Park, RoomType
from marvento.catalogue.queries import list_park_days
from marvento.clock import get_service_date
from marvento.dining.models import TableBooking
from marvento.hotels.models import HotelBooking
from marvento.staff.catalogue.bookings.affected import AffectedBookings, list_unfinished_stays
from marvento.staff.catalogue.bookings.sittings import list_unserved_tables
from marvento.staff.formatting import format_date, translate_to_english
from marvento.tickets.administration import list_affected_orders
from marvento.tickets.models import ParkCapacity


@dataclass(frozen=True)
class Cause:
    """Why bookings cannot be honoured. `key` identifies it in a URL."""

    key: str
    title: str
    icon: str


@dataclass(frozen=True)
class CauseFinder:
    parks: dict[str, Park]
    archived_hotels: dict[str, Hotel]
    open_days: set[tuple[str, date]]

    def find_park_cause(self, park_id: str, day: date) -> Cause | None:
        name = translate_to_english(self.parks[park_id].name)
        if self.parks[park_id].is_archived:
            return Cause(f"park:{park_id}", f"{name} is archived", "map")
        if (park_id, day) not in self.open_days:
            title = f"{name} is closed on {format_date(day)}"
            return Cause(f"day:{park_id}:{day}", title, "calendar")
        return None

    def find_hotel_cause(self, hotel_id: str | None) -> Cause | None:
        if (hotel := self.archived_hotels.get(hotel_id or "")) is None:
            return None
        title = f"{translate_to_english(hotel.name)} is archived"
        return Cause(f"hotel:{hotel.id}", title, "buildings")

    def get_stay_cause(self, stay: HotelBooking) -> Cause:
        names = map(translate_to_english, (stay.hotel.name, stay.room_type.name))
        room_cause = Cause(f"room:{stay.room_type_id}", f"{' · '.join(names)} is archived", "bed")
        return self.find_hotel_cause(stay.hotel_id) or room_cause

    def get_table_cause(self, table: TableBooking) -> Cause:
        restaurant = table.restaurant
        if restaurant.park_id:
            area_cause = self.find_park_cause(restaurant.park_id, table.service_date)
        else:
            area_cause = self.find_hotel_cause(restaurant.hotel_id)
        state = "is archived" if restaurant.is_archived else "no longer has these sittings"
        title = f"{translate_to_english(restaurant.name)} {state}"
        return area_cause or Cause(f"restaurant:{restaurant.id}", title, "chef-hat")


async def load_unresolved_bookings(
    session: AsyncSession, now: datetime
) -> dict[Cause, AffectedBookings]:
    """An order for several parks is listed under each of its causes."""
    today = get_service_date(now)
    archived_hotels = await session.exec(select(Hotel).where(Hotel.is_archived))
    finder = CauseFinder(
        parks={park.id: park for park in await session.exec(select(Park))},
        archived_hotels={hotel.id: hotel for hotel in archived_hotels},
        open_days={(day.park_id, day.date) for day in await list_park_days(session, today)},
    )
    bookings: defaultdict[Cause, AffectedBookings] = defaultdict(AffectedBookings)
    for park_id, causes in (await _find_causes_of_sold_days(session, finder, today)).items():
        orders = await list_affected_orders(session, park_id, causes)
        for order in sorted(orders, key=lambda order: order.visit_date):
            bookings[causes[order.visit_date]].orders.append(order)
    for stay in await _list_stays_of_archived_rooms(session, now):
        bookings[finder.get_stay_cause(stay)].stays.append(stay)
    for table in await list_unserved_tables(session, true(), now):
        bookings[finder.get_table_cause(table)].tables.append(table)
    return dict(bookings)


async def _list_stays_of_archived_rooms(session: AsyncSession, now: datetime) -> list[HotelBooking]:
    """Passes the ids as values: for a subquery, PostgreSQL plans a scan of every purchase."""
    is_archived = or_(col(RoomType.is_archived), col(Hotel.is_archived))
    room_type_ids = (await session.exec(select(RoomType.id).join(Hotel).where(is_archived))).all()
    is_of_archived_room = col(HotelBooking.room_type_id).in_(room_type_ids)
    return await list_unfinished_stays(session, now, is_of_archived_room)


async def _find_causes_of_sold_days(
    session: AsyncSession, finder: CauseFinder, today: date
) -> dict[str, dict[date, Cause]]:
    """Reads the inventory counters, so that the orders of open days are never loaded."""
    statement = select(col(ParkCapacity.park_id), col(ParkCapacity.date)).where(
        ParkCapacity.date >= today, ParkCapacity.reserved_count > 0
    )
    causes: defaultdict[str, dict[date, Cause]] = defaultdict(dict)
    for park_id, day in await session.exec(statement):
        if cause := finder.find_park_cause(park_id, day):
            causes[park_id][day] = cause
    return causes
