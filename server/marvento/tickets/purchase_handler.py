from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import any_, literal
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.i18n import Locale
from marvento.mail.layout import MailContent
from marvento.payments.handler import PurchaseSummary
from marvento.payments.references import generate_code
from marvento.tickets.availability import calculate_total_cents, price_lines
from marvento.tickets.descriptions import build_order_confirmation, build_order_summary
from marvento.tickets.inventory import release_capacity, reserve_capacity
from marvento.tickets.models import StoredOrderLine, Ticket, TicketOrder
from marvento.tickets.schemas import OrderLineRequest

# 80 random bits.
TICKET_CODE_LENGTH = 16


class TicketPurchaseHandler:
    """Implements `PurchaseHandler` for ticket orders."""

    async def validate_date(self, session: AsyncSession, purchase_id: UUID, now: datetime) -> None:
        await _price_order(session, await session.get_one(TicketOrder, purchase_id), now)

    async def update_prices(self, session: AsyncSession, purchase_id: UUID, now: datetime) -> int:
        order = await session.get_one(TicketOrder, purchase_id)
        order.lines = await _price_order(session, order, now)
        return calculate_total_cents(order.lines)

    async def reserve_inventory(self, session: AsyncSession, purchase_id: UUID) -> None:
        await reserve_capacity(session, await session.get_one(TicketOrder, purchase_id))

    async def release_inventory(self, session: AsyncSession, purchase_ids: Sequence[UUID]) -> None:
        statement = select(TicketOrder).where(TicketOrder.id == any_(literal(purchase_ids)))
        await release_capacity(session, await session.exec(statement))

    async def fulfill_purchase(self, session: AsyncSession, purchase_id: UUID) -> None:
        order = await session.get_one(TicketOrder, purchase_id)
        ticket_lines = [line for line in order.lines for _ in range(line["qty"])]
        order.tickets = [
            Ticket(
                code=generate_code(TICKET_CODE_LENGTH),
                order_id=order.id,
                position=position,
                holder_type=line["ticket_type"],
                park_ids=line["park_ids"],
            )
            for position, line in enumerate(ticket_lines, start=1)
        ]

    async def build_summary(
        self, session: AsyncSession, purchase_id: UUID, locale: Locale
    ) -> PurchaseSummary:
        order = await session.get_one(TicketOrder, purchase_id)
        return await build_order_summary(session, order, locale)

    async def build_confirmation(
        self, session: AsyncSession, purchase_id: UUID, locale: Locale, now: datetime
    ) -> MailContent:
        order = await session.get_one(TicketOrder, purchase_id)
        return await build_order_confirmation(session, order, locale, now)


async def _price_order(
    session: AsyncSession, order: TicketOrder, now: datetime
) -> list[StoredOrderLine]:
    lines = [OrderLineRequest.model_validate(line) for line in order.lines]
    return await price_lines(session, order.visit_date, lines, now)
