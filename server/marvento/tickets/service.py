from collections.abc import Sequence
from datetime import date, datetime, time, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.clock import combine_local
from marvento.errors import NotFoundError
from marvento.payments.checkout import Checkout, begin_checkout, build_purchase, insert_purchase
from marvento.payments.models import Purchase, PurchaseKind
from marvento.tickets.availability import calculate_total_cents, price_lines
from marvento.tickets.inventory import reserve_capacity
from marvento.tickets.models import TicketOrder
from marvento.tickets.schemas import OrderRequest


async def create_order(
    session: AsyncSession, user_id: UUID, idempotency_key: str, request: OrderRequest, now: datetime
) -> TicketOrder:
    checkout = Checkout(user_id, PurchaseKind.TICKETS, idempotency_key, request, now)
    if first_order_id := await begin_checkout(session, checkout):
        return await get_order(session, user_id, first_order_id)

    lines = await price_lines(session, request.visit_date, request.lines, now)
    purchase = build_purchase(
        checkout, calculate_total_cents(lines), get_cancellation_deadline(request.visit_date)
    )
    order = TicketOrder(
        id=purchase.id,
        visit_date=request.visit_date,
        park_ids=sorted({park_id for line in request.lines for park_id in line.park_ids}),
        lines=lines,
        purchase=purchase,
    )
    await insert_purchase(session, purchase, order)
    await reserve_capacity(session, order)
    return order


def get_cancellation_deadline(visit_date: date) -> datetime:
    """Return the last second of the day before the visit."""
    return combine_local(visit_date - timedelta(days=1), time(23, 59, 59))


async def get_order(session: AsyncSession, user_id: UUID, order_id: UUID) -> TicketOrder:
    orders = await list_orders(
        session, col(Purchase.user_id) == user_id, col(TicketOrder.id) == order_id
    )
    if not orders:
        raise NotFoundError(f"Order {order_id} does not exist.")
    return orders[0]


async def list_orders(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> Sequence[TicketOrder]:
    """Return the orders that match `conditions` on `TicketOrder` and `Purchase`, newest first."""
    statement = select(TicketOrder).join(Purchase).where(*conditions)
    return (await session.exec(statement.order_by(col(Purchase.created_at).desc()))).all()
