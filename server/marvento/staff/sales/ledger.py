"""Revenue as entries: a sale when a purchase is paid, a negative one when it is refunded.

A duplicate or late charge that was returned at once was never revenue, and has no entry.
"""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date, time

from sqlalchemy import Date, Subquery, cast, literal, union_all
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.clock import RESORT_TIMEZONE, combine_local, create_period, list_dates
from marvento.payments.models import Purchase, PurchaseKind, Refund

MIDNIGHT = time(0)


@dataclass(frozen=True)
class DailyRevenue:
    day: date
    ticket_cents: int
    hotel_cents: int
    refunded_cents: int

    @property
    def net_cents(self) -> int:
        return self.ticket_cents + self.hotel_cents - self.refunded_cents


def select_entries(first_date: date, last_date: date) -> Subquery:
    """Return the entries of these local dates, inclusive."""
    start = combine_local(first_date, MIDNIGHT)
    end = create_period(last_date, MIDNIGHT, MIDNIGHT).end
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
        .where(paid_at >= start, paid_at < end)
    )
    refunds = (
        select(refunded_at, literal(True), -col(Refund.amount_cents))
        .add_columns(*purchase_columns)
        .join_from(Refund, Purchase)
        .where(col(Refund.payment_ref) == Purchase.payment_ref, paid_at.is_not(None))
        .where(refunded_at >= start, refunded_at < end)
    )
    return union_all(sales, refunds).subquery()


async def list_daily_revenue(
    session: AsyncSession, first_date: date, last_date: date
) -> list[DailyRevenue]:
    entries = select_entries(first_date, last_date).c
    local_date = cast(func.timezone(RESORT_TIMEZONE.key, entries.occurred_at), Date).label("day")
    statement = select(
        local_date, entries.kind, entries.is_refund, func.sum(entries.amount_cents)
    ).group_by(local_date, entries.kind, entries.is_refund)

    sold_cents: dict[tuple[date, PurchaseKind], int] = defaultdict(int)
    refunded_cents: dict[date, int] = defaultdict(int)
    for day, kind, is_refund, amount_cents in await session.exec(statement):
        if is_refund:
            refunded_cents[day] -= amount_cents
        else:
            sold_cents[day, kind] += amount_cents
    return [
        DailyRevenue(
            day=day,
            ticket_cents=sold_cents[day, PurchaseKind.TICKETS],
            hotel_cents=sold_cents[day, PurchaseKind.HOTEL],
            refunded_cents=refunded_cents[day],
        )
        for day in list_dates(first_date, last_date)
    ]
