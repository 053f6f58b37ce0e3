"""Writes of table services, shared by the staff console and the import command.

Existing bookings keep their times when a service changes or is archived.
"""

from collections import defaultdict
from collections.abc import Mapping
from datetime import date, datetime
from typing import Any

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.catalogue.editing import create_record, update_record
from marvento.catalogue.models import Poi
from marvento.clock import Period, create_period, get_service_date
from marvento.dining.errors import SeatsBelowBookedError
from marvento.dining.locks import lock_restaurant
from marvento.dining.models import SEATED_STATUSES, TableBooking, TableService
from marvento.dining.service import list_bookings
from marvento.dining.slots import (
    Occupancy,
    count_peak_seats,
    find_service_period,
    list_active_services,
)
from marvento.errors import InvalidInputError, NotFoundError


class InvalidTableServiceError(InvalidInputError):
    """`field_name` is the field of `TableServiceInput` that conflicts with stored records."""

    def __init__(self, field_name: str, message: str, *, code: str) -> None:
        super().__init__(message, code=code)
        self.field_name = field_name


async def create_table_service(session: AsyncSession, service: TableService, now: datetime) -> None:
    await lock_restaurant(session, service.restaurant_id)
    await validate_table_service(session, service, now)
    await create_record(session, service)


async def update_table_service(
    session: AsyncSession,
    service_id: str,
    values: Mapping[str, Any],
    *,
    expected_version: int,
    now: datetime,
) -> TableService:
    """`values` may include `is_archived`. On an error the caller rolls the transaction back."""
    service = await session.get(TableService, service_id)
    if service is None:
        raise NotFoundError(f"TableService {service_id!r} does not exist.")
    if values.get("restaurant_id", service.restaurant_id) != service.restaurant_id:
        raise InvalidTableServiceError(
            "restaurant_id", "A table service cannot change restaurant.", code="restaurant_fixed"
        )
    await lock_restaurant(session, service.restaurant_id)
    service = await update_record(
        session, TableService, service_id, values, expected_version=expected_version, now=now
    )
    await validate_table_service(session, service, now)
    return service


async def validate_table_service(
    session: AsyncSession, service: TableService, now: datetime
) -> None:
    """Check `service` against its restaurant, whose lock the caller holds, and its bookings."""
    if service.is_archived:
        return
    restaurant = await session.get(Poi, service.restaurant_id)
    if restaurant is None or not restaurant.table_service:
        raise InvalidTableServiceError(
            "restaurant_id",
            f"{service.restaurant_id!r} is not a restaurant with table service.",
            code="no_table_service",
        )
    today = get_service_date(now)
    for other in await list_active_services(session, service.restaurant_id):
        if other.id != service.id and are_overlapping(service, other, today):
            raise InvalidTableServiceError(
                "open_time",
                f"The hours overlap those of table service {other.id!r}.",
                code="overlapping_service",
            )
    peak_counts = await count_peak_seats_by_date(session, service, now)
    if excess := {day: count for day, count in peak_counts.items() if count > service.seat_count}:
        raise SeatsBelowBookedError(service.seat_count, excess)


def are_overlapping(first: TableService, second: TableService, day: date) -> bool:
    first_period = create_period(day, first.open_time, first.close_time)
    second_period = create_period(day, second.open_time, second.close_time)
    share_weekday = not set(first.weekdays).isdisjoint(second.weekdays)
    return share_weekday and first_period.intersect(second_period) is not None


def is_served_by(booking: TableBooking, service: TableService) -> bool:
    """A service also inherits the bookings that an earlier one took during its hours."""
    period = find_service_period(service, booking.service_date)
    return booking.service_id == service.id or (period is not None and booking.slot_start in period)


async def count_peak_seats_by_date(
    session: AsyncSession, service: TableService, now: datetime
) -> dict[date, int]:
    """Return the most seats that the unfinished bookings of `service` occupy at once."""
    bookings = await list_bookings(
        session,
        col(TableBooking.restaurant_id) == service.restaurant_id,
        col(TableBooking.service_date) >= get_service_date(now),
        col(TableBooking.slot_end) > now,
        col(TableBooking.status).in_(SEATED_STATUSES),
    )
    occupancies_by_date: dict[date, list[Occupancy]] = defaultdict(list)
    for booking in bookings:
        if is_served_by(booking, service):
            occupancy = Occupancy(booking.slot_start, booking.slot_end, booking.party_size)
            occupancies_by_date[booking.service_date].append(occupancy)
    return {
        day: count_peak_seats(occupancies, Period(now, max(item.end for item in occupancies)))
        for day, occupancies in occupancies_by_date.items()
    }
