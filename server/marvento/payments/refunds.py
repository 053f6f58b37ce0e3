"""The refund outbox: a refund commits with its status change and is sent until accepted."""

import asyncio
import logging
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.context import AppContext
from marvento.payments.gateway import GatewayError
from marvento.payments.models import Refund

logger = logging.getLogger(__name__)

BATCH_SIZE = 20
FIRST_RETRY_DELAY = timedelta(seconds=15)
MAX_DOUBLING_COUNT = 8


async def enqueue_refund(
    session: AsyncSession,
    payment_ref: str,
    purchase_id: UUID | None,
    amount_cents: int,
    now: datetime,
) -> None:
    """Queue the refund of a whole charge. A repeat for `payment_ref` changes nothing."""
    refund = Refund(
        payment_ref=payment_ref,
        purchase_id=purchase_id,
        amount_cents=amount_cents,
        created_at=now,
        retry_at=now,
    )
    await session.exec(insert(Refund).values(refund.model_dump()).on_conflict_do_nothing())


async def count_stuck_refunds(session: AsyncSession) -> int:
    """Return the number of outstanding refunds that have failed at least once."""
    statement = select(func.count()).where(
        col(Refund.completed_at).is_(None), Refund.failure_count > 0
    )
    return (await session.exec(statement)).one()


async def send_outbox_refunds(context: AppContext) -> None:
    """Attempt each due refund once. The scheduler's lock keeps other workers out."""
    now = context.services.clock.now()
    while refunds := await _load_due_refunds(context, now):
        await asyncio.gather(*(_send_refund(context, refund, now) for refund in refunds))
        async with context.database.begin() as session:
            session.add_all(refunds)


async def _load_due_refunds(context: AppContext, now: datetime) -> list[Refund]:
    statement = select(Refund).where(col(Refund.completed_at).is_(None), Refund.retry_at <= now)
    async with context.database.begin() as session:
        return list(await session.exec(statement.order_by(col(Refund.retry_at)).limit(BATCH_SIZE)))


async def _send_refund(context: AppContext, refund: Refund, now: datetime) -> None:
    """Call the gateway and record the outcome on `refund`, which the caller saves."""
    try:
        await context.services.payment_gateway.refund_charge(refund.payment_ref)
    except GatewayError as error:
        logger.warning("Refund failed: %s", error)
        doubling_count = min(refund.failure_count, MAX_DOUBLING_COUNT)
        refund.retry_at = now + FIRST_RETRY_DELAY * 2**doubling_count
        refund.failure_count += 1
        refund.last_error = str(error)
    else:
        refund.completed_at = now
