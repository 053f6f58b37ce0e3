"""Account deletion. Sessions, favourites and queued mail cascade from the user row."""

from datetime import datetime
from uuid import UUID

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.accounts.deletion_step import DeletionPreviewItem, DeletionStep
from marvento.accounts.models import User
from marvento.accounts.service import lock_user
from marvento.auth.email_codes import CodePurpose, discard_email_code
from marvento.dining.deletion import TABLE_DELETION_STEP
from marvento.hotels.deletion import STAY_DELETION_STEP
from marvento.tickets.deletion import ORDER_DELETION_STEP

DELETION_STEPS: list[DeletionStep] = [ORDER_DELETION_STEP, STAY_DELETION_STEP, TABLE_DELETION_STEP]


async def preview_deletion(
    session: AsyncSession, user_id: UUID, now: datetime
) -> list[DeletionPreviewItem]:
    items: list[DeletionPreviewItem] = []
    for step in DELETION_STEPS:
        items += await step.list_upcoming_bookings(session, user_id, now)
    return sorted(items, key=lambda item: item.starts_on)


async def delete_user(session: AsyncSession, user: User, now: datetime) -> None:
    await lock_user(session, user.id)
    for step in DELETION_STEPS:
        await step.detach_user(session, user.id, now)
    await discard_email_code(session, CodePurpose.VISITOR, user.email)
    await session.exec(delete(User).where(col(User.id) == user.id))
