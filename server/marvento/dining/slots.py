"""Which sittings a restaurant offers on a service date, and how many seats each has left."""

from collections import Counter
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from itertools import accumulate
from typing import NamedTuple

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.catalogue.hours import get_opening_period
from marvento.catalogue.models import Hotel, Park, ParkDay, Poi
from marvento.catalogue.queries import get_active
from marvento.clock import Period, create_period, get_local_date, get_service_date
from marvento.dining.models import (
    SEATED_STATUSES,
    SLOT_INTERVAL_MINUTES,
    TableBooking,
    TableService,
)
from marvento.errors import InvalidInputError
from marvento.importing.fields import Weekday
from marvento.poi_live.models import PoiOverride, PoiStatus

MAX_DAYS_AHEAD = 30


@dataclass(frozen=True)
class Slot:
    service: TableService
    sitting: Period
    free_seat_count: int


class Occupancy(NamedTuple):
    """The seats that one or more bookings occupy from `start` until before `end`."""

    start: datetime
    end: datetime
    seat_count: int


async def get_bookable_restaurant(session: AsyncSession, restaurant_id: str) -> Poi:
    restaurant = await get_active(session, Poi, restaurant_id)
    if restaurant.park_id is not None:
        await get_active(session, Park, restaurant.park_id)
    if restaurant.hotel_id is not None:
        await get_active(session, Hotel, restaurant.hotel_id)
    if not restaurant.table_service:
        raise InvalidInputError(
            f"POI {restaurant_id!r} has no table service.", code="no_table_service"
        )
    return restaurant


async def list_slots(
    session: AsyncSession, restaurant: Poi, service_date: date, now: datetime
) -> list[Slot]:
    """Return the future slots of `service_date` in time order; none on a closed day."""
    validate_service_date(service_date, now)
    opening_period = await find_opening_period(session, restaurant, service_date, now)
    if opening_period is None:
        return []
    services = await list_active_services(session, restaurant.id)
    occupancies = await list_occupancies(session, restaurant.id, service_date)
    slots = [
        Slot(service, sitting, service.seat_count - count_peak_seats(occupancies, sitting))
        for service in services
        for sitting in generate_sittings(service, service_date, opening_period)
        if sitting.start > now
    ]
    return sorted(slots, key=lambda slot: slot.sitting.start)


def validate_service_date(service_date: date, now: datetime) -> None:
    if service_date < get_service_date(now):
        raise InvalidInputError(f"date {service_date} is in the past.", code="date_in_past")
    if service_date > get_local_date(now) + timedelta(days=MAX_DAYS_AHEAD):
        raise InvalidInputError(
            f"date {service_date} is more than {MAX_DAYS_AHEAD} days ahead.",
            code="date_too_far_ahead",
        )


async def find_opening_period(
    session: AsyncSession, restaurant: Poi, service_date: date, now: datetime
) -> Period | None:
    """A closure on the staff's live board applies to the current service date only."""
    if service_date == get_service_date(now):
        override = await session.get(PoiOverride, restaurant.id)
        if override is not None and override.status == PoiStatus.CLOSED:
            return None
    park_day = None
    if restaurant.park_id is not None:
        park_day = await session.get(ParkDay, (restaurant.park_id, service_date))
    return get_opening_period(restaurant, service_date, park_day)


def find_service_period(service: TableService, service_date: date) -> Period | None:
    """Return the hours in which sittings start, or None if `service` does not run that day."""
    weekday = list(Weekday)[service_date.weekday()]
    if weekday not in service.weekdays or service_date in service.closed_dates:
        return None
    return create_period(service_date, service.open_time, service.close_time)


def generate_sittings(
    service: TableService, service_date: date, opening_period: Period
) -> Iterator[Period]:
    """Yield the sittings that start during `service` and fit into `opening_period`.

    The grid advances in UTC, so a daylight-saving change neither repeats nor invents an instant.
    """
    service_period = find_service_period(service, service_date)
    if service_period is None:
        return
    start = service_period.start
    while start in service_period:
        end = start + timedelta(minutes=service.sitting_minutes)
        if opening_period.start <= start and end <= opening_period.end:
            yield Period(start, end)
        start += timedelta(minutes=SLOT_INTERVAL_MINUTES)


def count_peak_seats(occupancies: Iterable[Occupancy], period: Period) -> int:
    """Return the most seats that `occupancies` take at any one instant of `period`."""
    changes: Counter[datetime] = Counter()
    for start, end, seat_count in occupancies:
        if start < period.end and period.start < end:
            changes[max(start, period.start)] += seat_count
            changes[end] -= seat_count
    return max(accumulate(changes[instant] for instant in sorted(changes)), default=0)


async def list_active_services(session: AsyncSession, restaurant_id: str) -> Sequence[TableService]:
    statement = select(TableService).where(
        TableService.restaurant_id == restaurant_id, ~col(TableService.is_archived)
    )
    return (await session.exec(statement)).all()


async def list_occupancies(
    session: AsyncSession, restaurant_id: str, service_date: date
) -> list[Occupancy]:
    """Return one item per booked sitting, however many bookings share it."""
    start, end = col(TableBooking.slot_start), col(TableBooking.slot_end)
    statement = (
        select(start, end, func.sum(col(TableBooking.party_size)))
        .where(
            TableBooking.restaurant_id == restaurant_id,
            TableBooking.service_date == service_date,
            col(TableBooking.status).in_(SEATED_STATUSES),
        )
        .group_by(start, end)
    )
    return [Occupancy(*row) for row in await session.exec(statement)]
