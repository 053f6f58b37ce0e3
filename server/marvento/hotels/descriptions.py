"""How a hotel booking reads on the payment page and in mail."""

from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.clock import get_local_date
from marvento.hotels.models import HotelBooking
from marvento.hotels.stays import get_stay_period
from marvento.i18n import Locale, translate_text
from marvento.mail.layout import MailContent
from marvento.payments.confirmations import build_confirmation_content
from marvento.payments.handler import PurchaseSummary
from marvento.payments.localization import TextCatalog, format_date, format_full_date, format_time

TEXTS = TextCatalog("marvento.hotels")


def build_booking_summary(booking: HotelBooking, locale: Locale) -> PurchaseSummary:
    translate = TEXTS.get_translator(locale)
    guests = ", ".join(
        translate(f"{key}_{'one' if count == 1 else 'other'}", count=count)
        for key, count in (("adults", booking.adults), ("children", booking.children))
        if count > 0
    )
    details = [
        (translate("room"), translate_text(booking.room_type.name, locale)),
        (translate("check_in"), format_date(booking.check_in, locale)),
        (translate("check_out"), format_date(booking.check_out, locale)),
        (translate("guests"), guests),
    ]
    return PurchaseSummary(translate_text(booking.hotel.name, locale), details)


async def build_booking_confirmation(
    session: AsyncSession, booking: HotelBooking, locale: Locale, now: datetime
) -> MailContent:
    translate = TEXTS.get_translator(locale)
    period = get_stay_period(booking.check_in, booking.check_out)
    deadline = booking.purchase.cancellable_until
    return await build_confirmation_content(
        session,
        booking.purchase,
        locale,
        now,
        summary=build_booking_summary(booking, locale),
        heading=translate("confirmation_heading"),
        introduction=translate(
            "confirmation_introduction",
            name=booking.guest_name,
            check_in_time=format_time(period.start),
            check_out_time=format_time(period.end),
        ),
        cancellation_terms=translate(
            "cancellation_terms",
            date=format_full_date(get_local_date(deadline), locale),
            time=format_time(deadline),
        ),
        period=period,
    )
