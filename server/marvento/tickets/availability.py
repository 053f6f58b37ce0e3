"""Which dates are on sale, and at what price."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta

from sqlalchemy import and_, any_, bindparam
from sqlmodel import col, select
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

# Every order runs this, and building a statement costs more than executing it.
OPEN_PARK_DAYS = (
    select(ParkDay, col(ParkCapacity.capacity) - col(ParkCapacity.reserved_count), TicketPrice)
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


@dataclass(frozen=True)
class OpenParkDay:
    closes_at: datetime
    remaining_count: int | None
    # The price of the whole combination, so it is the same for each of its parks.
    price: TicketPrice | None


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
    park_days: defaultdict[date, list[OpenParkDay]] = defaultdict(list)
    for park_day, remaining_count, price in await session.exec(OPEN_PARK_DAYS, params=parameters):
        closes_at = create_period(park_day.date, park_day.open_time, park_day.close_time).end
        park_days[park_day.date].append(OpenParkDay(closes_at, remaining_count, price))
    return [
        _build_ticket_day(day, park_days[day], len(park_ids), now)
        for day in list_dates(first_date, last_date)
    ]


def _build_ticket_day(
    day: date, park_days: Sequence[OpenParkDay], park_count: int, now: datetime
) -> TicketDay:
    if len(park_days) < park_count:
        return TicketDay(date=day, status=TicketDayStatus.CLOSED)
    if any(park_day.closes_at <= now for park_day in park_days):
        return TicketDay(date=day, status=TicketDayStatus.SALES_ENDED)
    price = park_days[0].price
    counts = [item.remaining_count for item in park_days if item.remaining_count is not None]
    if price is None or len(counts) < park_count:
        return TicketDay(date=day, status=TicketDayStatus.NOT_ON_SALE)
    return TicketDay(
        date=day,
        status=TicketDayStatus.AVAILABLE if min(counts) > 0 else TicketDayStatus.SOLD_OUT,
        prices=TicketPrices.model_validate(price),
        max_ticket_count=min(*counts, MAX_TICKET_COUNT),
    )
