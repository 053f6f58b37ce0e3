"""The day's totals. Each reads counters or one day's rows, however many orders exist."""

from dataclasses import dataclass
from datetime import date, datetime

from sqlalchemy import ColumnElement
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.catalogue.models import Hotel, Park, ParkDay, Poi, RoomType
from marvento.catalogue.queries import list_active, list_park_days
from marvento.dining.administration import count_guests
from marvento.hotels.models import RoomNight
from marvento.poi_live.models import PoiOverride, PoiReading, PoiStatus
from marvento.staff.live.board import STALE_AGE
from marvento.tickets.admissions import count_admissions
from marvento.tickets.models import ParkCapacity


@dataclass(frozen=True)
class ParkAttendance:
    park: Park
    hours: ParkDay | None
    expected_count: int
    admitted_count: int


@dataclass(frozen=True)
class HotelOccupancy:
    hotel: Hotel
    reserved_count: int
    room_count: int


async def list_park_attendance(session: AsyncSession, day: date) -> list[ParkAttendance]:
    hours = {row.park_id: row for row in await list_park_days(session, day, day)}
    capacities = await session.exec(select(ParkCapacity).where(ParkCapacity.date == day))
    expected_counts = {row.park_id: row.reserved_count for row in capacities}
    admitted_counts = await count_admissions(session, day)
    return [
        ParkAttendance(
            park=park,
            hours=hours.get(park.id),
            expected_count=expected_counts.get(park.id, 0),
            admitted_count=admitted_counts.get(park.id, 0),
        )
        for park in await list_active(session, Park)
    ]


async def list_hotel_occupancy(session: AsyncSession, night: date) -> list[HotelOccupancy]:
    statement = (
        select(Hotel, func.sum(col(RoomNight.reserved_count)), func.sum(col(RoomNight.room_count)))
        .join_from(Hotel, RoomType)
        .join(RoomNight)
        .where(RoomNight.date == night, ~col(Hotel.is_archived))
        .where(~col(RoomType.is_archived) | (col(RoomNight.reserved_count) > 0))
        .group_by(col(Hotel.id))
        .order_by(col(Hotel.sort_order), col(Hotel.id))
    )
    return [HotelOccupancy(*row) for row in await session.exec(statement)]


async def list_restaurant_guests(session: AsyncSession, day: date) -> list[tuple[Poi, int]]:
    """Return each restaurant with bookings and its guest count, busiest first."""
    guest_counts = await count_guests(session, day)
    restaurants = await session.exec(select(Poi).where(col(Poi.id).in_(guest_counts)))
    pairs = [(restaurant, guest_counts[restaurant.id]) for restaurant in restaurants]
    return sorted(pairs, key=lambda pair: pair[1], reverse=True)


def match_alert_candidates(now: datetime) -> ColumnElement[bool]:
    """Match the POIs that can be down or stale: overridden, or not recently reported open."""
    reported_open_ids = select(PoiReading.poi_id).where(
        PoiReading.status == PoiStatus.OPEN, PoiReading.confirmed_at >= now - STALE_AGE
    )
    has_override = col(Poi.id).in_(select(PoiOverride.poi_id))
    return has_override | (col(Poi.has_feed) & col(Poi.id).not_in(reported_open_ids))
