"""The job that recovers lost webhooks and expires unpaid purchases."""

import asyncio
import logging
from datetime import datetime, timedelta

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.context import AppContext
from marvento.payments.charges import apply_charge, lock_attempt
from marvento.payments.gateway import Charge, GatewayError
from marvento.payments.models import AttemptStatus, FailureReason, PaymentAttempt
from marvento.payments.transitions import expire_if_overdue

logger = logging.getLogger(__name__)

BATCH_SIZE = 50
RECHECK_DELAY = timedelta(minutes=1)
# A card submitted just before the deadline can still be charged after it.
CHARGE_GRACE_PERIOD = timedelta(minutes=5)
EXPIRY_REASONS = (FailureReason.EXPIRED, FailureReason.UNCONFIRMED)


async def reconcile_payments(context: AppContext) -> None:
    """Ask the gateway about each due attempt, then fail its purchase if that is overdue."""
    now = context.services.clock.now()
    while references := await _load_due_references(context, now):
        replies = await asyncio.gather(*(_query_gateway(context, item) for item in references))
        for reference, reply in zip(references, replies, strict=True):
            async with context.database.begin() as session:
                await _apply_reply(session, reference, reply, now)


async def schedule_early_check(session: AsyncSession, reference: str, now: datetime) -> None:
    """Ask soon about an attempt whose card was submitted, in case its webhook is lost."""
    if locked_rows := await lock_attempt(session, reference):
        _, attempt = locked_rows
        if attempt.next_check_at is not None:
            attempt.next_check_at = min(attempt.next_check_at, now + RECHECK_DELAY)


async def _load_due_references(context: AppContext, now: datetime) -> list[str]:
    next_check_at = col(PaymentAttempt.next_check_at)
    statement = select(PaymentAttempt.reference).where(next_check_at <= now)
    async with context.database.begin() as session:
        return list(await session.exec(statement.order_by(next_check_at).limit(BATCH_SIZE)))


async def _query_gateway(context: AppContext, reference: str) -> Charge | GatewayError | None:
    try:
        return await context.services.payment_gateway.fetch_charge(reference)
    except GatewayError as error:
        logger.warning("Status query failed: %s", error)
        return error


async def _apply_reply(
    session: AsyncSession, reference: str, reply: Charge | GatewayError | None, now: datetime
) -> None:
    if isinstance(reply, Charge):
        await apply_charge(session, reply, now)
    elif locked_rows := await lock_attempt(session, reference):
        purchase, attempt = locked_rows
        if attempt.status == AttemptStatus.OPEN:
            is_final = reply is None and now >= attempt.expires_at + CHARGE_GRACE_PERIOD
            attempt.next_check_at = None if is_final else _get_next_check_time(attempt, now)
        await expire_if_overdue(session, purchase, now)
        if purchase.payment_ref == reference and purchase.failure_reason in EXPIRY_REASONS:
            purchase.failure_reason = (
                FailureReason.EXPIRED if reply is None else FailureReason.UNCONFIRMED
            )


def _get_next_check_time(attempt: PaymentAttempt, now: datetime) -> datetime:
    """One check always falls on the deadline, because that check releases the inventory."""
    next_check_at = now + RECHECK_DELAY
    return min(next_check_at, attempt.expires_at) if now < attempt.expires_at else next_check_at
