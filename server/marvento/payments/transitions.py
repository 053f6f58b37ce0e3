"""Every status change after checkout. The caller holds the lock of each purchase.

    pending   -> paid, failed, cancelled, refunded
    failed    -> pending (see `checkout`), paid, cancelled, refunded
    cancelled -> refunded
    paid      -> used (see `tickets.admissions`), refunded

A purchase holds inventory exactly while it is pending, paid or used.
"""

from collections.abc import Sequence
from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.payments.mails import enqueue_confirmation_mail, enqueue_refund_mail
from marvento.payments.models import (
    AttemptStatus,
    FailureReason,
    PaymentAttempt,
    Purchase,
    PurchaseKind,
    PurchaseStatus,
)
from marvento.payments.refunds import enqueue_refund
from marvento.payments.registry import HANDLERS


async def confirm_purchase(
    session: AsyncSession, purchase: Purchase, attempt: PaymentAttempt, now: datetime
) -> None:
    """Mark a purchase whose inventory is reserved as paid by `attempt`."""
    attempt.status = AttemptStatus.CHARGED
    purchase.status = PurchaseStatus.PAID
    purchase.failure_reason = None
    purchase.payment_ref = attempt.reference
    purchase.paid_at = now
    await HANDLERS[purchase.kind].fulfill_purchase(session, purchase.id)
    await enqueue_confirmation_mail(session, purchase, now)


async def fail_purchase(session: AsyncSession, purchase: Purchase, reason: FailureReason) -> None:
    """End the reservation of a pending purchase. The visitor may retry."""
    purchase.status = PurchaseStatus.FAILED
    purchase.failure_reason = reason
    await HANDLERS[purchase.kind].release_inventory(session, [purchase.id])


async def expire_if_overdue(session: AsyncSession, purchase: Purchase, now: datetime) -> None:
    if purchase.status == PurchaseStatus.PENDING and not purchase.is_payable(now):
        await fail_purchase(session, purchase, FailureReason.EXPIRED)


async def cancel_purchases(
    session: AsyncSession, purchases: Sequence[Purchase], reason: FailureReason, now: datetime
) -> None:
    """Refund the paid `purchases` and cancel the unpaid ones. Others stay as they are."""
    holding_statuses = (PurchaseStatus.PENDING, PurchaseStatus.PAID)
    holders = [purchase for purchase in purchases if purchase.status in holding_statuses]
    for purchase in purchases:
        if purchase.status == PurchaseStatus.PAID:
            purchase.status, purchase.failure_reason = PurchaseStatus.REFUNDED, reason
            attempt = await session.get_one(PaymentAttempt, purchase.payment_ref)
            await refund_attempt(session, purchase, attempt, purchase.total_cents, now)
            await enqueue_refund_mail(session, purchase, purchase.total_cents, reason)
        elif purchase.status in (PurchaseStatus.PENDING, PurchaseStatus.FAILED):
            purchase.status, purchase.failure_reason = PurchaseStatus.CANCELLED, reason
    for kind in PurchaseKind:
        if purchase_ids := [purchase.id for purchase in holders if purchase.kind == kind]:
            await HANDLERS[kind].release_inventory(session, purchase_ids)


async def refund_late_payment(
    session: AsyncSession,
    purchase: Purchase,
    attempt: PaymentAttempt,
    reason: FailureReason,
    now: datetime,
) -> None:
    """Close an unpaid purchase whose full payment arrived but cannot be honoured."""
    await cancel_purchases(session, [purchase], reason, now)
    purchase.status = PurchaseStatus.REFUNDED
    purchase.payment_ref = attempt.reference
    await refund_attempt(session, purchase, attempt, purchase.total_cents, now)
    await enqueue_refund_mail(session, purchase, purchase.total_cents, reason)


async def refund_attempt(
    session: AsyncSession,
    purchase: Purchase,
    attempt: PaymentAttempt,
    amount_cents: int,
    now: datetime,
) -> None:
    attempt.status = AttemptStatus.REFUNDED
    purchase.refunded_cents += amount_cents
    await enqueue_refund(session, attempt.reference, purchase.id, amount_cents, now)
