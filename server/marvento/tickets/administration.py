"""What staff and the import command change: prices, capacity and the orders of closed days."""

from collections.abc import Iterable, Sequence
from datetime import date, datetime

from sqlalchemy import ColumnElement, and_, any_, literal
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.catalogue.models import Park
from marvento.catalogue.queries import ensure_exists
from marvento.payments.errors import CapacityBelowSoldError
from marvento.payments.locks import lock_purchases
from marvento.payments.models import FailureReason, Purchase, PurchaseStatus
from marvento.payments.transitions import cancel_purchases
from marvento.tickets.models import ParkCapacity, TicketOrder, TicketPrice, get_combination_key
from marvento.tickets.schemas import TicketPrices
from marvento.tickets.service import list_orders

AFFECTED_STATUSES = (PurchaseStatus.PENDING, PurchaseStatus.PAID)


async def set_ticket_prices(
    session: AsyncSession, park_ids: Sequence[str], dates: Iterable[date], prices: TicketPrices
) -> None:
    """Set the prices of one combination of parks. Existing orders keep theirs."""
    for park_id in park_ids:
        await ensure_exists(session, Park, park_id)
    values = prices.model_dump(by_alias=False)
    key = get_combination_key(park_ids)
    if rows := [{"combination_key": key, "date": day, **values} for day in sorted(set(dates))]:
        statement = insert(TicketPrice).on_conflict_do_update(
            index_elements=["combination_key", "date"], set_=values
        )
        await session.exec(statement, params=rows)


async def set_park_capacity(
    session: AsyncSession, park_id: str, dates: Iterable[date], capacity: int
) -> None:
    """Set the capacity of all `dates`, or of none if one of them has sold more."""
    await ensure_exists(session, Park, park_id)
    sorted_dates = sorted(set(dates))
    locked_counts = await session.exec(
        select(col(ParkCapacity.date), col(ParkCapacity.reserved_count))
        .where(ParkCapacity.park_id == park_id, col(ParkCapacity.date).in_(sorted_dates))
        .order_by(col(ParkCapacity.date))
        .with_for_update()
    )
    if sold_counts := {day: count for day, count in locked_counts if count > capacity}:
        raise CapacityBelowSoldError(capacity, sold_counts)
    if rows := [{"park_id": park_id, "date": day, "capacity": capacity} for day in sorted_dates]:
        statement = insert(ParkCapacity).on_conflict_do_update(
            index_elements=["park_id", "date"], set_={"capacity": capacity}
        )
        await session.exec(statement, params=rows)


async def list_affected_orders(
    session: AsyncSession, park_id: str, dates: Iterable[date]
) -> Sequence[TicketOrder]:
    """Return the pending and paid orders that closing the park on `dates` would cancel."""
    is_affected = col(Purchase.status).in_(AFFECTED_STATUSES)
    return await list_orders(session, _match_visits(park_id, dates), is_affected)


async def cancel_affected_orders(
    session: AsyncSession, park_id: str, dates: Iterable[date], now: datetime
) -> int:
    """Cancel those orders, with a refund and a mail for the paid ones. Return their number.

    Failed orders are cancelled too, but not counted: a concurrent late payment could confirm one.
    """
    purchases = await lock_purchases(
        session,
        col(Purchase.id) == TicketOrder.id,
        _match_visits(park_id, dates),
        col(Purchase.status).in_([*AFFECTED_STATUSES, PurchaseStatus.FAILED]),
    )
    affected_count = sum(purchase.status in AFFECTED_STATUSES for purchase in purchases)
    await cancel_purchases(session, purchases, FailureReason.DATE_UNAVAILABLE, now)
    return affected_count


def _match_visits(park_id: str, dates: Iterable[date]) -> ColumnElement[bool]:
    return and_(
        col(TicketOrder.visit_date).in_(list(dates)),
        literal(park_id) == any_(col(TicketOrder.park_ids)),
    )
