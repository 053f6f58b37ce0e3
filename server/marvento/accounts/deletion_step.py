from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import date, datetime
from typing import Literal
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.schemas import ApiModel


class DeletionPreviewItem(ApiModel):
    """An upcoming booking and what deleting the account does to it."""

    kind: Literal["tickets", "hotel", "table"]
    reference: str
    name: str
    starts_on: date
    outcome: Literal["refunded", "cancelled", "kept"]
    refund_cents: int = 0


@dataclass(frozen=True)
class DeletionStep:
    """One kind of booking's part in deleting an account. Both take (session, user_id, now).

    `detach_user` cancels and refunds what is refundable, erases names and notes, and sets
    `user_id` to NULL on the records that are kept.
    """

    list_upcoming_bookings: Callable[
        [AsyncSession, UUID, datetime], Awaitable[list[DeletionPreviewItem]]
    ]
    detach_user: Callable[[AsyncSession, UUID, datetime], Awaitable[None]]
