"""Queues the mail of a table booking."""

from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.accounts.models import User
from marvento.catalogue.models import RESORT_ID, Park, Resort
from marvento.clock import get_local_date
from marvento.dining.models import TableBooking
from marvento.i18n import Locale, translate_text
from marvento.mail.icalendar import CalendarEvent, build_calendar_attachment
from marvento.mail.layout import MailContent, render_mail
from marvento.mail.outbox import enqueue_mail
from marvento.payments.localization import PAYMENT_TEXTS, TextCatalog, format_date, format_time

TEXTS = TextCatalog("marvento.dining")


async def enqueue_confirmation_mail(
    session: AsyncSession, user: User, booking: TableBooking, now: datetime
) -> None:
    translate = TEXTS.get_translator(user.locale)
    paragraphs = [translate("confirmation_introduction", name=booking.guest_name)]
    if booking.restaurant.park_id is not None:
        park = await session.get_one(Park, booking.restaurant.park_id)
        paragraphs.append(translate("ticket_needed", park=translate_text(park.name, user.locale)))
    event = await _build_calendar_event(session, booking, user.locale)
    content = MailContent(
        subject=_build_subject(translate("confirmation_heading"), booking, user.locale),
        heading=translate("confirmation_heading"),
        paragraphs=paragraphs,
        details=_list_details(booking, user.locale),
        notes=[
            _describe_cancellation_terms(booking, user.locale, now),
            PAYMENT_TEXTS.get_translator(user.locale)("calendar_note"),
        ],
        attachments=[build_calendar_attachment(event, now)],
        expires_at=booking.slot_end,
    )
    enqueue_mail(session, user.id, render_mail(user.email, user.locale, content))


def enqueue_cancellation_mail(session: AsyncSession, user: User, booking: TableBooking) -> None:
    translate = TEXTS.get_translator(user.locale)
    text_key = "cancelled_by_resort" if booking.is_cancelled_by_resort else "cancelled_by_visitor"
    content = MailContent(
        subject=_build_subject(translate("cancellation_heading"), booking, user.locale),
        heading=translate("cancellation_heading"),
        paragraphs=[translate(text_key)],
        details=_list_details(booking, user.locale),
        expires_at=booking.slot_end,
    )
    enqueue_mail(session, user.id, render_mail(user.email, user.locale, content))


def _build_subject(heading: str, booking: TableBooking, locale: Locale) -> str:
    return f"{heading} · {format_date(get_local_date(booking.slot_start), locale)}"


def _list_details(booking: TableBooking, locale: Locale) -> list[tuple[str, str]]:
    translate = TEXTS.get_translator(locale)
    details = [
        (PAYMENT_TEXTS.get_translator(locale)("reference"), booking.reference),
        (translate("restaurant"), translate_text(booking.restaurant.name, locale)),
        (translate("date"), format_date(get_local_date(booking.slot_start), locale)),
        (translate("time"), format_time(booking.slot_start)),
        (translate("party_size"), str(booking.party_size)),
    ]
    return [*details, (translate("notes"), booking.notes)] if booking.notes else details


def _describe_cancellation_terms(booking: TableBooking, locale: Locale, now: datetime) -> str:
    translate = TEXTS.get_translator(locale)
    if not booking.is_cancellable(now):
        return translate("not_cancellable")
    return translate(
        "cancellation_terms",
        date=format_date(get_local_date(booking.cancellable_until), locale),
        time=format_time(booking.cancellable_until),
    )


async def _build_calendar_event(
    session: AsyncSession, booking: TableBooking, locale: Locale
) -> CalendarEvent:
    restaurant_name = translate_text(booking.restaurant.name, locale)
    location = [restaurant_name]
    if resort := await session.get(Resort, RESORT_ID):
        location += [resort.name, translate_text(resort.address, locale)]
    return CalendarEvent(
        reference=booking.reference,
        title=TEXTS.get_translator(locale)(
            "calendar_title", count=booking.party_size, restaurant=restaurant_name
        ),
        description=f"{PAYMENT_TEXTS.get_translator(locale)('reference')}: {booking.reference}",
        location=", ".join(location),
        starts_at=booking.slot_start,
        ends_at=booking.slot_end,
    )
