"""Revenue as entries: a sale when a purchase is paid, a negative one when it is refunded.

A duplicate or late charge that was returned at once was never revenue, and has no entry.
An entry is dated by the transaction that writes it, and never changes afterwards.
"""

from datetime import date, time

from sqlalchemy import Subquery, literal, union_all
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.clock import Period, create_period
from marvento.payments.models import Purchase, PurchaseKind, Refund
from marvento.staff.sales.models import DailyRevenue

MIDNIGHT = time(0)


def create_calendar_period(day: date) -> Period:
    return create_period(day, MIDNIGHT, MIDNIGHT)


def select_entries(period: Period) -> Subquery:
    paid_at, refunded_at = col(Purchase.paid_at), col(Refund.created_at)
    purchase_columns = (
        col(Purchase.id),
        col(Purchase.kind),
        col(Purchase.reference),
        col(Purchase.payment_ref),
        col(Purchase.user_id),
    )
    sales = (
        select(
            paid_at.label("occurred_at"),
            literal(False).label("is_refund"),
            col(Purchase.total_cents).label("amount_cents"),
        )
        .add_columns(*purchase_columns)
        .where(paid_at >= period.start, paid_at < period.end)
    )
    refunds = (
        select(refunded_at, literal(True), -col(Refund.amount_cents))
        .add_columns(*purchase_columns)
        .join_from(Refund, Purchase)
        .where(col(Refund.payment_ref) == Purchase.payment_ref, paid_at.is_not(None))
        .where(refunded_at >= period.start, refunded_at < period.end)
    )
    return union_all(sales, refunds).subquery()


async def sum_revenue(session: AsyncSession, day: date, period: Period) -> DailyRevenue:
    """Return the sums of the entries in `period`, labelled with `day`. Nothing is stored."""
    entry = select_entries(period).c
    total_cents = func.sum(entry.amount_cents)
    statement = select(
        total_cents.filter(~entry.is_refund, entry.kind == PurchaseKind.TICKETS),
        total_cents.filter(~entry.is_refund, entry.kind == PurchaseKind.HOTEL),
        -total_cents.filter(entry.is_refund),
    )
    ticket_cents, hotel_cents, refunded_cents = (await session.exec(statement)).one()
    return DailyRevenue(
        day=day,
        ticket_cents=ticket_cents or 0,
        hotel_cents=hotel_cents or 0,
        refunded_cents=refunded_cents or 0,
    )
