from datetime import datetime
from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.accounts.deletion_step import DeletionPreviewItem, DeletionStep
from marvento.accounts.models import User
from marvento.clock import get_local_date
from marvento.payments.deletion import build_preview_item, detach_purchases
from marvento.payments.models import ACTIVE_STATUSES, Purchase, PurchaseKind
from marvento.tickets.descriptions import join_park_names, load_park_names
from marvento.tickets.models import TicketOrder
from marvento.tickets.service import list_orders


async def list_upcoming_orders(
    session: AsyncSession, user_id: UUID, now: datetime
) -> list[DeletionPreviewItem]:
    user = await session.get_one(User, user_id)
    park_names = await load_park_names(session, user.locale)
    orders = await list_orders(
        session,
        col(Purchase.user_id) == user_id,
        col(Purchase.status).in_(ACTIVE_STATUSES),
        col(TicketOrder.visit_date) >= get_local_date(now),
    )
    return [
        build_preview_item(
            order.purchase, join_park_names(park_names, order.park_ids), order.visit_date, now
        )
        for order in orders
    ]


async def detach_orders(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    await detach_purchases(session, user_id, PurchaseKind.TICKETS, now)


ORDER_DELETION_STEP = DeletionStep(list_upcoming_orders, detach_orders)
