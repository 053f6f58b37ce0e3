"""Applies the gateway's result of an attempt, from a webhook or a status query."""

from datetime import datetime

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.payments.errors import DateUnavailableError, SoldOutError
from marvento.payments.gateway import CURRENCY, Charge
from marvento.payments.locks import lock_purchase
from marvento.payments.mails import enqueue_duplicate_refund_mail, enqueue_refund_mail
from marvento.payments.models import (
    AttemptStatus,
    FailureReason,
    PaymentAttempt,
    Purchase,
    PurchaseStatus,
)
from marvento.payments.refunds import enqueue_refund
from marvento.payments.registry import HANDLERS
from marvento.payments.transitions import (
    confirm_purchase,
    fail_purchase,
    refund_attempt,
    refund_late_payment,
)


async def lock_attempt(
    session: AsyncSession, reference: str
) -> tuple[Purchase, PaymentAttempt] | None:
    """Lock the purchase of the attempt, and only then read the attempt."""
    statement = select(PaymentAttempt.purchase_id).where(PaymentAttempt.reference == reference)
    purchase_id = (await session.exec(statement)).first()
    if purchase_id is None:
        return None
    purchase = await lock_purchase(session, purchase_id)
    return purchase, await session.get_one(PaymentAttempt, reference, populate_existing=True)


async def apply_charge(session: AsyncSession, charge: Charge, now: datetime) -> None:
    """Idempotent. A success overrides an earlier decline; nothing overrides a success."""
    locked_rows = await lock_attempt(session, charge.reference)
    if locked_rows is None:
        if charge.status == "succeeded":
            await enqueue_refund(session, charge.reference, None, charge.amount_cents, now)
        return

    purchase, attempt = locked_rows
    if attempt.status in (AttemptStatus.CHARGED, AttemptStatus.REFUNDED):
        return
    attempt.next_check_at = None

    if charge.status == "declined":
        attempt.status = AttemptStatus.DECLINED
        await _fail_if_current(session, purchase, attempt, FailureReason.DECLINED)
    elif purchase.is_confirmed or purchase.status == PurchaseStatus.REFUNDED:
        await refund_attempt(session, purchase, attempt, charge.amount_cents, now)
        await enqueue_duplicate_refund_mail(session, purchase, charge.amount_cents)
    elif (charge.amount_cents, charge.currency) != (purchase.total_cents, CURRENCY):
        reason = FailureReason.WRONG_AMOUNT
        await refund_attempt(session, purchase, attempt, charge.amount_cents, now)
        await enqueue_refund_mail(session, purchase, charge.amount_cents, reason)
        await _fail_if_current(session, purchase, attempt, reason)
    elif refund_reason := await _secure_inventory(session, purchase, now):
        await refund_late_payment(session, purchase, attempt, refund_reason, now)
    else:
        await confirm_purchase(session, purchase, attempt, now)


async def _fail_if_current(
    session: AsyncSession, purchase: Purchase, attempt: PaymentAttempt, reason: FailureReason
) -> None:
    """The result of an earlier attempt must not end the reservation of a retry."""
    if purchase.payment_ref != attempt.reference:
        return
    if purchase.status == PurchaseStatus.PENDING:
        await fail_purchase(session, purchase, reason)
    elif purchase.failure_reason == FailureReason.UNCONFIRMED:
        purchase.failure_reason = reason


async def _secure_inventory(
    session: AsyncSession, purchase: Purchase, now: datetime
) -> FailureReason | None:
    """Make sure that an unpaid purchase holds usable inventory, or return why it cannot."""
    if purchase.status == PurchaseStatus.CANCELLED:
        return purchase.failure_reason
    handler = HANDLERS[purchase.kind]
    try:
        await handler.validate_date(session, purchase.id, now)
        if purchase.status == PurchaseStatus.FAILED:
            async with session.begin_nested():
                await handler.reserve_inventory(session, purchase.id)
    except DateUnavailableError:
        return FailureReason.DATE_UNAVAILABLE
    except SoldOutError:
        return FailureReason.SOLD_OUT
    return None
