from datetime import datetime
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Field

from marvento.payments.models import FailureReason, Purchase, PurchaseStatus
from marvento.schemas import ApiModel

MAX_PRICE_CENTS = 1_000_000
MAX_CAPACITY = 1_000_000

PriceCents = Annotated[int, Field(gt=0, le=MAX_PRICE_CENTS, strict=True)]
Capacity = Annotated[int, Field(ge=0, le=MAX_CAPACITY)]


class PurchaseRequest(ApiModel):
    expected_total_cents: int | None = Field(
        default=None,
        description="The total that the visitor saw. A different total answers 409"
        " `price_changed` with `totalCents`, and reserves nothing.",
    )


class PurchaseResponse(ApiModel):
    """The fields that ticket orders and hotel bookings share."""

    id: UUID
    user_id: UUID
    reference: str
    total_cents: int
    currency: Literal["EUR"] = "EUR"
    refunded_cents: int = Field(description="All refunds, including those of duplicate charges.")
    payment_ref: str
    payment_url: str | None = Field(description="The payment page, while pending.")
    payment_deadline: datetime | None = Field(description="When a pending reservation ends.")
    failure_reason: FailureReason | None
    can_retry: bool = Field(description="Whether it failed in a way that allows a new attempt.")
    cancellable_until: datetime | None = Field(
        description="The last instant to cancel for a refund, while pending or paid and unused."
    )
    created_at: datetime


def get_purchase_fields(purchase: Purchase, base_url: str) -> dict[str, Any]:
    """Return the values of `PurchaseResponse`. `base_url` is the server's, with a final slash."""
    is_pending = purchase.status == PurchaseStatus.PENDING
    is_unused = is_pending or purchase.status == PurchaseStatus.PAID
    return {
        "id": purchase.id,
        "user_id": purchase.user_id,
        "reference": purchase.reference,
        "total_cents": purchase.total_cents,
        "refunded_cents": purchase.refunded_cents,
        "payment_ref": purchase.payment_ref,
        "payment_url": f"{base_url}pay/{purchase.payment_ref}" if is_pending else None,
        "payment_deadline": purchase.payment_deadline if is_pending else None,
        "failure_reason": purchase.failure_reason,
        "can_retry": purchase.status == PurchaseStatus.FAILED,
        "cancellable_until": purchase.cancellable_until if is_unused else None,
        "created_at": purchase.created_at,
    }
