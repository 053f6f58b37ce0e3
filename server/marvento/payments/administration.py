"""What staff do with purchases. Visitors' deadlines do not apply."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.accounts.models import User
from marvento.errors import ConflictError
from marvento.payments.locks import lock_purchase
from marvento.payments.mails import enqueue_confirmation_mail
from marvento.payments.models import FailureReason, Purchase, PurchaseStatus
from marvento.payments.references import normalize_reference
from marvento.payments.transitions import cancel_purchases

MAX_SEARCH_RESULT_COUNT = 100


async def search_purchases(session: AsyncSession, query: str) -> Sequence[Purchase]:
    """Return the newest purchases of a typed booking reference or email address."""
    user_id = select(User.id).where(User.email == query.strip().lower()).scalar_subquery()
    statement = (
        select(Purchase)
        .where(or_(Purchase.reference == normalize_reference(query), Purchase.user_id == user_id))
        .order_by(col(Purchase.created_at).desc())
        .limit(MAX_SEARCH_RESULT_COUNT)
    )
    return (await session.exec(statement)).all()


async def refund_purchase(session: AsyncSession, purchase_id: UUID, now: datetime) -> None:
    """Refund a paid purchase, free its inventory and mail the visitor."""
    purchase = await lock_purchase(session, purchase_id)
    if purchase.status != PurchaseStatus.PAID:
        raise ConflictError(f"Purchase {purchase_id} is {purchase.status}.", code="not_refundable")
    await cancel_purchases(session, [purchase], FailureReason.CANCELLED_BY_RESORT, now)


async def resend_confirmation(session: AsyncSession, purchase_id: UUID, now: datetime) -> None:
    purchase = await lock_purchase(session, purchase_id)
    if not purchase.is_confirmed:
        raise ConflictError(f"Purchase {purchase_id} is {purchase.status}.", code="not_confirmed")
    if purchase.user_id is None:
        raise ConflictError(f"Purchase {purchase_id} has no recipient.", code="account_deleted")
    await enqueue_confirmation_mail(session, purchase, now)
