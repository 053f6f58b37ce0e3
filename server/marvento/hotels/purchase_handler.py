from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.clock import get_service_date
from marvento.hotels.descriptions import build_booking_confirmation, build_booking_summary
from marvento.hotels.inventory import release_nights, reserve_nights
from marvento.hotels.models import HotelBooking
from marvento.hotels.offers import price_stay
from marvento.hotels.schemas import Stay
from marvento.i18n import Locale
from marvento.mail.layout import MailContent
from marvento.payments.errors import DateUnavailableError
from marvento.payments.handler import PurchaseSummary


class HotelPurchaseHandler:
    """Implements `PurchaseHandler` for hotel bookings."""

    async def validate_date(self, session: AsyncSession, purchase_id: UUID, now: datetime) -> None:
        booking = await session.get_one(HotelBooking, purchase_id)
        # The first night is still usable when its payment arrives just after midnight.
        if booking.check_in < get_service_date(now):
            raise DateUnavailableError(f"checkIn {booking.check_in} is past.", code="date_in_past")
        if booking.hotel.is_archived or booking.room_type.is_archived:
            raise DateUnavailableError(
                f"roomType {booking.room_type_id} is archived.", code="not_on_sale"
            )

    async def update_prices(self, session: AsyncSession, purchase_id: UUID, now: datetime) -> int:
        booking = await session.get_one(HotelBooking, purchase_id)
        stay = Stay.model_validate(booking)
        booking.nightly_cents = await price_stay(session, booking.room_type, stay, now)
        return sum(booking.nightly_cents)

    async def reserve_inventory(self, session: AsyncSession, purchase_id: UUID) -> None:
        await reserve_nights(session, await session.get_one(HotelBooking, purchase_id))

    async def release_inventory(self, session: AsyncSession, purchase_ids: Sequence[UUID]) -> None:
        statement = select(HotelBooking).where(col(HotelBooking.id).in_(purchase_ids))
        await release_nights(session, await session.exec(statement))

    async def fulfill_purchase(self, session: AsyncSession, purchase_id: UUID) -> None:
        """A stay needs nothing but its reference."""

    async def build_summary(
        self, session: AsyncSession, purchase_id: UUID, locale: Locale
    ) -> PurchaseSummary:
        return build_booking_summary(await session.get_one(HotelBooking, purchase_id), locale)

    async def build_confirmation(
        self, session: AsyncSession, purchase_id: UUID, locale: Locale, now: datetime
    ) -> MailContent:
        booking = await session.get_one(HotelBooking, purchase_id)
        return await build_booking_confirmation(session, booking, locale, now)
