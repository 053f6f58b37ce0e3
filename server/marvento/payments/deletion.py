"""The part of account deletion that ticket orders and hotel bookings share."""

from collections.abc import Sequence
from datetime import date, datetime
from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.accounts.deletion_step import DeletionPreviewItem
from marvento.payments.locks import lock_purchases
from marvento.payments.models import FailureReason, Purchase, PurchaseKind
from marvento.payments.transitions import cancel_purchases


def build_preview_item(
    purchase: Purchase, name: str, starts_on: date, now: datetime
) -> DeletionPreviewItem:
    item = DeletionPreviewItem(
        kind="tickets" if purchase.kind == PurchaseKind.TICKETS else "hotel",
        reference=purchase.reference,
        name=name,
        starts_on=starts_on,
        outcome="kept" if purchase.is_confirmed else "cancelled",
    )
    if purchase.is_refundable(now):
        item.outcome, item.refund_cents = "refunded", purchase.total_cents
    return item


async def detach_purchases(
    session: AsyncSession, user_id: UUID, kind: PurchaseKind, now: datetime
) -> Sequence[Purchase]:
    """Anonymise the user's purchases of `kind`, and cancel those that still can be."""
    purchases = await lock_purchases(
        session, col(Purchase.user_id) == user_id, col(Purchase.kind) == kind
    )
    for purchase in purchases:
        purchase.user_id = None
        # The hash of a hotel request covers the guest's name.
        purchase.idempotency_key = purchase.request_hash = ""
    cancellable_purchases = [
        purchase
        for purchase in purchases
        if not purchase.is_confirmed or purchase.is_refundable(now)
    ]
    await cancel_purchases(session, cancellable_purchases, FailureReason.ACCOUNT_DELETED, now)
    return purchases
