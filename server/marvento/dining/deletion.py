from datetime import datetime
from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.accounts.deletion_step import DeletionPreviewItem, DeletionStep
from marvento.accounts.models import User
from marvento.clock import get_local_date
from marvento.dining.locks import lock_bookings
from marvento.dining.models import TableBooking, TableBookingStatus
from marvento.dining.service import list_bookings
from marvento.i18n import translate_text


async def list_upcoming_tables(
    session: AsyncSession, user_id: UUID, now: datetime
) -> list[DeletionPreviewItem]:
    user = await session.get_one(User, user_id)
    bookings = await list_bookings(
        session,
        col(TableBooking.user_id) == user_id,
        col(TableBooking.status) == TableBookingStatus.CONFIRMED,
        col(TableBooking.slot_end) > now,
    )
    return [
        DeletionPreviewItem(
            kind="table",
            reference=booking.reference,
            name=translate_text(booking.restaurant.name, user.locale),
            starts_on=get_local_date(booking.slot_start),
            outcome="cancelled" if booking.is_cancellable(now) else "kept",
        )
        for booking in bookings
    ]


async def detach_tables(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    for booking in await lock_bookings(session, col(TableBooking.user_id) == user_id):
        if booking.is_cancellable(now):
            booking.status = TableBookingStatus.CANCELLED
        booking.user_id = None
        # The request's hash covers the guest's name and notes.
        booking.guest_name = booking.notes = booking.idempotency_key = booking.request_hash = ""


TABLE_DELETION_STEP = DeletionStep(list_upcoming_tables, detach_tables)
