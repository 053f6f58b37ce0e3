from datetime import datetime
from uuid import UUID

from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.accounts.deletion_step import DeletionPreviewItem, DeletionStep
from marvento.accounts.models import User
from marvento.clock import get_local_date
from marvento.hotels.models import HotelBooking
from marvento.hotels.service import list_bookings
from marvento.i18n import translate_text
from marvento.payments.deletion import build_preview_item, detach_purchases
from marvento.payments.models import ACTIVE_STATUSES, Purchase, PurchaseKind


async def list_upcoming_stays(
    session: AsyncSession, user_id: UUID, now: datetime
) -> list[DeletionPreviewItem]:
    user = await session.get_one(User, user_id)
    bookings = await list_bookings(
        session,
        col(Purchase.user_id) == user_id,
        col(Purchase.status).in_(ACTIVE_STATUSES),
        col(HotelBooking.check_out) >= get_local_date(now),
    )
    return [
        build_preview_item(
            booking.purchase, translate_text(booking.hotel.name, user.locale), booking.check_in, now
        )
        for booking in bookings
    ]


async def detach_stays(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    purchases = await detach_purchases(session, user_id, PurchaseKind.HOTEL, now)
    is_detached = col(HotelBooking.id).in_([purchase.id for purchase in purchases])
    await session.exec(update(HotelBooking).where(is_detached).values(guest_name=""))


STAY_DELETION_STEP = DeletionStep(list_upcoming_stays, detach_stays)
