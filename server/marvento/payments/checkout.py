"""What a visitor does with a purchase: start it, retry it or cancel it."""

import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import bindparam
from sqlmodel import and_, col, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.accounts.service import lock_user
from marvento.errors import ConflictError
from marvento.payments.errors import PriceChangedError
from marvento.payments.idempotency import IdempotencyKeyReusedError, hash_request
from marvento.payments.inserts import insert_together
from marvento.payments.locks import lock_purchase
from marvento.payments.models import (
    FailureReason,
    PaymentAttempt,
    Purchase,
    PurchaseKind,
    PurchaseStatus,
)
from marvento.payments.references import generate_reference
from marvento.payments.registry import HANDLERS
from marvento.payments.schemas import PurchaseRequest
from marvento.payments.transitions import cancel_purchases, expire_if_overdue
from marvento.tables import TableModel

PAYMENT_TIMEOUT = timedelta(minutes=30)
MAX_PENDING_COUNT = 3

# Built once, because building a statement costs as much as executing it.
IS_OWNED = col(Purchase.user_id) == bindparam("user_id")
IS_PAYABLE = and_(
    col(Purchase.status) == PurchaseStatus.PENDING,
    col(Purchase.payment_deadline) > bindparam("now"),
)
PAYABLE_OR_REPEATED_PURCHASES = select(
    Purchase.id, Purchase.idempotency_key, Purchase.request_hash
).where(IS_OWNED, or_(IS_PAYABLE, col(Purchase.idempotency_key) == bindparam("key")))
PAYABLE_COUNT = select(func.count()).where(IS_OWNED, IS_PAYABLE)


@dataclass(frozen=True)
class Checkout:
    """One request of a user to create a purchase."""

    user_id: UUID
    kind: PurchaseKind
    idempotency_key: str
    request: PurchaseRequest
    now: datetime


async def begin_checkout(session: AsyncSession, checkout: Checkout) -> UUID | None:
    """Lock the user and enforce the pending limit. For a repeat, return the first purchase's id."""
    await lock_user(session, checkout.user_id)
    parameters = {"user_id": checkout.user_id, "now": checkout.now, "key": checkout.idempotency_key}
    rows = (await session.exec(PAYABLE_OR_REPEATED_PURCHASES, params=parameters)).all()
    for purchase_id, idempotency_key, request_hash in rows:
        if idempotency_key == checkout.idempotency_key:
            if request_hash != hash_request(checkout.request):
                raise IdempotencyKeyReusedError
            return purchase_id
    _enforce_pending_limit(len(rows))
    return None


def build_purchase(checkout: Checkout, total_cents: int, cancellable_until: datetime) -> Purchase:
    _enforce_expected_total(checkout.request, total_cents)
    return Purchase(
        id=uuid4(),
        kind=checkout.kind,
        reference=generate_reference(),
        user_id=checkout.user_id,
        idempotency_key=checkout.idempotency_key,
        request_hash=hash_request(checkout.request),
        status=PurchaseStatus.PENDING,
        total_cents=total_cents,
        payment_ref=_generate_payment_ref(),
        payment_deadline=checkout.now + PAYMENT_TIMEOUT,
        cancellable_until=cancellable_until,
        created_at=checkout.now,
    )


async def insert_purchase(session: AsyncSession, purchase: Purchase, item: TableModel) -> None:
    """Store a new purchase with its first attempt and `item`, its order or booking.

    The caller then reserves the inventory: last, because all buyers of a date wait for that row.
    """
    await insert_together(session, purchase, _build_attempt(purchase), item)


async def retry_purchase(
    session: AsyncSession,
    user_id: UUID,
    purchase_id: UUID,
    request: PurchaseRequest,
    now: datetime,
) -> None:
    """Reserve a failed purchase again. A live reservation keeps its attempt and deadline."""
    await lock_user(session, user_id)
    purchase = await lock_purchase(session, purchase_id, col(Purchase.user_id) == user_id)
    if purchase.is_payable(now):
        return
    await expire_if_overdue(session, purchase, now)
    if purchase.status != PurchaseStatus.FAILED:
        raise ConflictError(f"Purchase {purchase_id} is {purchase.status}.", code="not_retryable")

    payable_count = await session.exec(PAYABLE_COUNT, params={"user_id": user_id, "now": now})
    _enforce_pending_limit(payable_count.one())
    total_cents = await HANDLERS[purchase.kind].update_prices(session, purchase.id, now)
    _enforce_expected_total(request, total_cents)

    purchase.status = PurchaseStatus.PENDING
    purchase.failure_reason = None
    purchase.total_cents = total_cents
    purchase.payment_ref = _generate_payment_ref()
    purchase.payment_deadline = now + PAYMENT_TIMEOUT
    session.add(_build_attempt(purchase))
    await session.flush()
    await HANDLERS[purchase.kind].reserve_inventory(session, purchase.id)


async def cancel_own_purchase(
    session: AsyncSession, user_id: UUID, purchase_id: UUID, now: datetime
) -> None:
    """Cancel the purchase, with a refund if it is paid. A repeat changes nothing."""
    purchase = await lock_purchase(session, purchase_id, col(Purchase.user_id) == user_id)
    if purchase.is_confirmed and not purchase.is_refundable(now):
        raise ConflictError(
            f"Purchase {purchase_id} is {purchase.status} and was cancellable until"
            f" {purchase.cancellable_until.isoformat()}.",
            code="not_cancellable",
        )
    await cancel_purchases(session, [purchase], FailureReason.CANCELLED, now)


def _build_attempt(purchase: Purchase) -> PaymentAttempt:
    return PaymentAttempt(
        reference=purchase.payment_ref,
        purchase_id=purchase.id,
        expires_at=purchase.payment_deadline,
        next_check_at=purchase.payment_deadline,
    )


def _enforce_pending_limit(pending_count: int) -> None:
    if pending_count >= MAX_PENDING_COUNT:
        raise ConflictError(
            f"The user already has {MAX_PENDING_COUNT} pending purchases.",
            code="too_many_pending_purchases",
        )


def _enforce_expected_total(request: PurchaseRequest, total_cents: int) -> None:
    if request.expected_total_cents is not None and request.expected_total_cents != total_cents:
        raise PriceChangedError(request.expected_total_cents, total_cents)


def _generate_payment_ref() -> str:
    return secrets.token_hex(16)
