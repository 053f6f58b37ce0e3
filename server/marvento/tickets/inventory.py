"""Park capacity. Rows are always locked in the order (date, park_id)."""

from collections import Counter
from collections.abc import Iterable
from datetime import date

from sqlalchemy import bindparam
from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.payments.errors import SoldOutError
from marvento.tickets.models import ParkCapacity, TicketOrder

# Built once, because every order runs it.
ADD_RESERVED_COUNT = (
    update(ParkCapacity)
    .where(
        col(ParkCapacity.park_id) == bindparam("park"),
        col(ParkCapacity.date) == bindparam("day"),
        col(ParkCapacity.reserved_count) + bindparam("change") <= ParkCapacity.capacity,
    )
    .values(reserved_count=col(ParkCapacity.reserved_count) + bindparam("change"))
)


async def reserve_capacity(session: AsyncSession, order: TicketOrder) -> None:
    for (day, park_id), ticket_count in _count_tickets([order]):
        if not await _add_reserved_count(session, park_id, day, ticket_count):
            raise SoldOutError(f"Park {park_id} has fewer than {ticket_count} tickets on {day}.")


async def release_capacity(session: AsyncSession, orders: Iterable[TicketOrder]) -> None:
    for (day, park_id), ticket_count in _count_tickets(orders):
        await _add_reserved_count(session, park_id, day, -ticket_count)


def _count_tickets(orders: Iterable[TicketOrder]) -> list[tuple[tuple[date, str], int]]:
    """Return the ticket count per (date, park_id), in lock order."""
    counts: Counter[tuple[date, str]] = Counter()
    for order in orders:
        for line in order.lines:
            for park_id in line["park_ids"]:
                counts[order.visit_date, park_id] += line["qty"]
    return sorted(counts.items())


async def _add_reserved_count(session: AsyncSession, park_id: str, day: date, change: int) -> bool:
    """Return False, and change nothing, if the result would exceed the capacity."""
    connection = await session.connection()
    parameters = {"park": park_id, "day": day, "change": change}
    return (await connection.execute(ADD_RESERVED_COUNT, parameters)).rowcount == 1
