from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlmodel import Field

from marvento.tables import TableModel, create_enum_type


class PurchaseKind(StrEnum):
    TICKETS = "tickets"
    HOTEL = "hotel"


class PurchaseStatus(StrEnum):
    PENDING = "pending"
    PAID = "paid"
    USED = "used"
    FAILED = "failed"
    CANCELLED = "cancelled"
    REFUNDED = "refunded"


ACTIVE_STATUSES = (PurchaseStatus.PENDING, PurchaseStatus.PAID, PurchaseStatus.USED)
"""The statuses in which a purchase holds inventory."""


class FailureReason(StrEnum):
    """Why a purchase failed, was cancelled or was refunded."""

    DECLINED = "declined"
    EXPIRED = "expired"
    # Expired while the gateway was unreachable, so the card may yet turn out to be charged.
    UNCONFIRMED = "unconfirmed"
    WRONG_AMOUNT = "wrong_amount"
    CANCELLED = "cancelled"
    CANCELLED_BY_RESORT = "cancelled_by_resort"
    SOLD_OUT = "sold_out"
    DATE_UNAVAILABLE = "date_unavailable"
    ACCOUNT_DELETED = "account_deleted"


class AttemptStatus(StrEnum):
    OPEN = "open"
    DECLINED = "declined"
    CHARGED = "charged"
    REFUNDED = "refunded"


class Purchase(TableModel, table=True):
    """The payment state of the ticket order or hotel booking with the same id."""

    __tablename__ = "purchases"
    __table_args__ = (
        UniqueConstraint("user_id", "idempotency_key"),
        CheckConstraint("total_cents > 0", name="positive_total"),
        Index(
            "ix_purchases_paid_at_covering",
            "paid_at",
            postgresql_include=["kind", "total_cents"],
            postgresql_where=text("paid_at IS NOT NULL"),
        ),
    )

    id: UUID = Field(primary_key=True)
    kind: PurchaseKind = Field(sa_type=create_enum_type(PurchaseKind))
    reference: str = Field(unique=True)
    user_id: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL")
    idempotency_key: str
    request_hash: str
    status: PurchaseStatus = Field(sa_type=create_enum_type(PurchaseStatus))
    failure_reason: FailureReason | None = Field(
        default=None, sa_type=create_enum_type(FailureReason)
    )
    total_cents: int
    # The sum of all refunds, including those of duplicate charges.
    refunded_cents: int = 0
    # The reference of the latest attempt or, once paid, of the attempt that paid.
    payment_ref: str
    payment_deadline: datetime
    cancellable_until: datetime
    created_at: datetime
    # None unless a charge confirmed it; a charge that was refunded at once was never revenue.
    paid_at: datetime | None = None

    @property
    def is_confirmed(self) -> bool:
        return self.status in (PurchaseStatus.PAID, PurchaseStatus.USED)

    def is_payable(self, now: datetime) -> bool:
        return self.status == PurchaseStatus.PENDING and now < self.payment_deadline

    def is_refundable(self, now: datetime) -> bool:
        """Whether the visitor may still cancel for a refund."""
        return self.status == PurchaseStatus.PAID and now <= self.cancellable_until


class PaymentAttempt(TableModel, table=True):
    """One chance to pay, charged at most once. Written only under its purchase's lock."""

    __tablename__ = "payment_attempts"
    __table_args__ = (
        Index(
            "ix_payment_attempts_next_check_at",
            "next_check_at",
            postgresql_where=text("next_check_at IS NOT NULL"),
        ),
    )

    # 128 random bits: the gateway's key for the charge, and the path of the payment page.
    reference: str = Field(primary_key=True)
    purchase_id: UUID = Field(foreign_key="purchases.id", index=True)
    status: AttemptStatus = Field(
        default=AttemptStatus.OPEN, sa_type=create_enum_type(AttemptStatus)
    )
    expires_at: datetime
    # When to ask the gateway for the result. None once the result is final.
    next_check_at: datetime | None


class Refund(TableModel, table=True):
    """The refund outbox. Completed rows stay for accounting."""

    __tablename__ = "refunds"
    __table_args__ = (
        Index("ix_refunds_retry_at", "retry_at", postgresql_where=text("completed_at IS NULL")),
    )

    payment_ref: str = Field(primary_key=True)
    # None for a charge whose reference matches no attempt.
    purchase_id: UUID | None = Field(foreign_key="purchases.id", index=True)
    amount_cents: int
    created_at: datetime = Field(index=True)
    retry_at: datetime
    failure_count: int = 0
    last_error: str | None = None
    completed_at: datetime | None = None
