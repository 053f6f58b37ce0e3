"""The structure that the confirmation mails of all purchases share."""

from collections.abc import Sequence
from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.catalogue.models import RESORT_ID, Resort
from marvento.clock import Period, get_local_date
from marvento.i18n import Locale, translate_text
from marvento.mail.icalendar import CalendarEvent, build_calendar_attachment
from marvento.mail.layout import MailContent, MailImage
from marvento.payments.handler import PurchaseSummary
from marvento.payments.localization import PAYMENT_TEXTS, format_date, format_money
from marvento.payments.models import Purchase


async def build_confirmation_content(
    session: AsyncSession,
    purchase: Purchase,
    locale: Locale,
    now: datetime,
    *,
    summary: PurchaseSummary,
    heading: str,
    introduction: str,
    cancellation_terms: str,
    period: Period,
    images: Sequence[MailImage] = (),
) -> MailContent:
    """`cancellation_terms` appears only while the purchase is refundable."""
    translate = PAYMENT_TEXTS.get_translator(locale)
    resort = await session.get(Resort, RESORT_ID)
    event = CalendarEvent(
        reference=purchase.reference,
        title=summary.title,
        description=f"{translate('reference')}: {purchase.reference}",
        location=f"{resort.name}, {translate_text(resort.address, locale)}" if resort else "",
        starts_at=period.start,
        ends_at=period.end,
    )
    return MailContent(
        subject=f"{heading} · {format_date(get_local_date(period.start), locale)}",
        heading=heading,
        paragraphs=[introduction],
        details=[
            (translate("reference"), purchase.reference),
            (translate("booking"), summary.title),
            *summary.details,
            (translate("total_paid"), format_money(purchase.total_cents, locale)),
        ],
        images=images,
        notes=[
            cancellation_terms if purchase.is_refundable(now) else translate("non_refundable"),
            translate("calendar_note"),
        ],
        attachments=[build_calendar_attachment(event, now)],
        expires_at=period.end,
    )
