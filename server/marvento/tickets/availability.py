"""Which dates are on sale, and at what price."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime, timedelta
from typing import Any

from sqlalchemy import Row, and_, any_, bindparam, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.catalogue.models import Park, ParkDay
from marvento.clock import create_period, get_local_date, list_dates
from marvento.payments.errors import DateUnavailableError
from marvento.tickets.models import ParkCapacity, StoredOrderLine, TicketPrice, get_combination_key
from marvento.tickets.schemas import (
    MAX_TICKET_COUNT,
    OrderLineRequest,
    TicketDay,
    TicketDayStatus,
    TicketPrices,
)

SALES_HORIZON = timedelta(days=365)
ERROR_CODES = {
    TicketDayStatus.CLOSED: "park_closed",
    TicketDayStatus.SALES_ENDED: "sales_ended",
    TicketDayStatus.NOT_ON_SALE: "not_on_sale",
}

# One row per open park and date. Built once, because every order runs it.
OPEN_PARK_DAYS = (
    select(
        col(ParkDay.date),
        col(ParkDay.open_time),
        col(ParkDay.close_time),
        (col(ParkCapacity.capacity) - col(ParkCapacity.reserved_count)).label("remaining_count"),
        col(TicketPrice.adult_cents),
        col(TicketPrice.child_cents),
        col(TicketPrice.senior_cents),
    )
    .select_from(ParkDay)
    .join(Park, and_(col(Park.id) == ParkDay.park_id, ~col(Park.is_archived)))
    .outerjoin(
        ParkCapacity,
        and_(col(ParkCapacity.park_id) == ParkDay.park_id, col(ParkCapacity.date) == ParkDay.date),
    )
    .outerjoin(
        TicketPrice,
        and_(
            col(TicketPrice.combination_key) == bindparam("combination_key"),
            col(TicketPrice.date) == ParkDay.date,
        ),
    )
    .where(
        col(ParkDay.park_id) == any_(bindparam("park_ids")),
        col(ParkDay.date).between(bindparam("first_date"), bindparam("last_date")),
    )
)


async def list_ticket_days(
    session: AsyncSession, park_ids: Sequence[str], now: datetime
) -> list[TicketDay]:
    """Return each date from today to the last one that has a price for `park_ids`."""
    today = get_local_date(now)
    days = await _load_ticket_days(session, park_ids, today, today + SALES_HORIZON, now)
    while days and days[-1].prices is None:
        days.pop()
    return days


async def price_lines(
    session: AsyncSession, visit_date: date, lines: Sequence[OrderLineRequest], now: datetime
) -> list[StoredOrderLine]:
    """Enforce the date rules and return `lines` with their prices. Capacity is not checked."""
    prices: dict[str, TicketPrices] = {}
    priced_lines = []
    for line in lines:
        key = get_combination_key(line.park_ids)
        if key not in prices:
            prices[key] = await _get_prices(session, line.park_ids, visit_date, now)
        priced_lines.append(
            StoredOrderLine(
                park_ids=line.park_ids,
                ticket_type=line.ticket_type,
                qty=line.qty,
                unit_cents=prices[key].get_unit_cents(line.ticket_type),
            )
        )
    return priced_lines


def calculate_total_cents(lines: Sequence[StoredOrderLine]) -> int:
    return sum(line["qty"] * line["unit_cents"] for line in lines)


async def _get_prices(
    session: AsyncSession, park_ids: Sequence[str], visit_date: date, now: datetime
) -> TicketPrices:
    if visit_date < get_local_date(now):
        code = "date_in_past"
    else:
        [day] = await _load_ticket_days(session, park_ids, visit_date, visit_date, now)
        if day.prices is not None:
            return day.prices
        code = ERROR_CODES[day.status]
    raise DateUnavailableError(
        f"visitDate {visit_date} is unavailable for parkIds {list(park_ids)}: {code}.",
        code=code,
        field_errors={"visitDate": code},
    )


async def _load_ticket_days(
    session: AsyncSession, park_ids: Sequence[str], first_date: date, last_date: date, now: datetime
) -> list[TicketDay]:
    parameters = {
        "combination_key": get_combination_key(park_ids),
        "park_ids": list(park_ids),
        "first_date": first_date,
        "last_date": last_date,
    }
    connection = await session.connection()
    rows_by_date: defaultdict[date, list[Row[Any]]] = defaultdict(list)
    for row in await connection.execute(OPEN_PARK_DAYS, parameters):
        rows_by_date[row.date].append(row)
    return [
        _build_ticket_day(day, rows_by_date[day], len(park_ids), now)
        for day in list_dates(first_date, last_date)
    ]


def _build_ticket_day(
    day: date, rows: Sequence[Row[Any]], park_count: int, now: datetime
) -> TicketDay:
    """`rows` are those of OPEN_PARK_DAYS for `day`; each repeats the combination's prices."""
    if len(rows) < park_count:
        return TicketDay(date=day, status=TicketDayStatus.CLOSED)
    if any(create_period(day, row.open_time, row.close_time).end <= now for row in rows):
        return TicketDay(date=day, status=TicketDayStatus.SALES_ENDED)
    if any(row.adult_cents is None or row.remaining_count is None for row in rows):
        return TicketDay(date=day, status=TicketDayStatus.NOT_ON_SALE)
    remaining_count = min(row.remaining_count for row in rows)
    return TicketDay(
        date=day,
        status=TicketDayStatus.AVAILABLE if remaining_count > 0 else TicketDayStatus.SOLD_OUT,
        prices=TicketPrices.model_validate(rows[0]._asdict()),
        max_ticket_count=min(remaining_count, MAX_TICKET_COUNT),
    )
