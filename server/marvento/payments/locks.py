"""Row locks of purchases.

To rule out deadlocks, every transaction takes its locks in this order:

1. the user, if it starts a payment or deletes the account;
2. purchases, by id;
3. inventory rows, in the order that `tickets.inventory` and `hotels.inventory` define.

Attempts, refunds and admissions have no lock of their own: their purchase's lock covers them.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.errors import NotFoundError
from marvento.payments.models import Purchase


async def lock_purchases(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> Sequence[Purchase]:
    """Lock the matching purchases and return their current state."""
    statement = (
        select(Purchase)
        .where(*conditions)
        .order_by(col(Purchase.id))
        .with_for_update(of=Purchase, key_share=True)
        .execution_options(populate_existing=True)
    )
    return (await session.exec(statement)).all()


async def lock_purchase(
    session: AsyncSession, purchase_id: UUID, *conditions: ColumnElement[bool]
) -> Purchase:
    purchases = await lock_purchases(session, col(Purchase.id) == purchase_id, *conditions)
    if not purchases:
        raise NotFoundError(f"Purchase {purchase_id} does not exist.")
    return purchases[0]
