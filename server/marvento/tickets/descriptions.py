"""How an order reads on the payment page and in mail."""

import asyncio
import io
import textwrap
from collections.abc import Collection, Mapping
from datetime import datetime

import qrcode
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.catalogue.models import Park, ParkDay
from marvento.clock import Period, create_period, get_local_date
from marvento.i18n import Locale, translate_text
from marvento.mail.layout import MailContent, MailImage
from marvento.payments.confirmations import build_confirmation_content
from marvento.payments.handler import PurchaseSummary
from marvento.payments.localization import (
    TextCatalog,
    format_date,
    format_full_date,
    format_money,
    format_time,
)
from marvento.tickets.models import TicketOrder

TEXTS = TextCatalog("marvento.tickets")


async def load_park_names(session: AsyncSession, locale: Locale) -> dict[str, str]:
    """Return the name of every park, archived or not, in display order."""
    statement = select(Park.id, Park.name).order_by(col(Park.sort_order), col(Park.id))
    return {
        park_id: translate_text(name, locale) for park_id, name in await session.exec(statement)
    }


def join_park_names(park_names: Mapping[str, str], park_ids: Collection[str]) -> str:
    return " + ".join(name for park_id, name in park_names.items() if park_id in park_ids)


async def build_order_summary(
    session: AsyncSession, order: TicketOrder, locale: Locale
) -> PurchaseSummary:
    translate = TEXTS.get_translator(locale)
    park_names = await load_park_names(session, locale)
    details = [(translate("date"), format_date(order.visit_date, locale))]
    for line in order.lines:
        label = f"{line['qty']} × {translate(line['ticket_type'])}"
        if len(line["park_ids"]) < len(order.park_ids):
            label += f" · {join_park_names(park_names, line['park_ids'])}"
        details.append((label, format_money(line["qty"] * line["unit_cents"], locale)))
    return PurchaseSummary(join_park_names(park_names, order.park_ids), details)


async def build_order_confirmation(
    session: AsyncSession, order: TicketOrder, locale: Locale, now: datetime
) -> MailContent:
    translate = TEXTS.get_translator(locale)
    park_names = await load_park_names(session, locale)
    period = await _get_visit_period(session, order)
    images = [
        MailImage(
            png=await asyncio.to_thread(_render_qr_code, ticket.code),
            caption=f"{translate(ticket.holder_type)} · "
            f"{join_park_names(park_names, ticket.park_ids)}\n"
            f"{' '.join(textwrap.wrap(ticket.code, 4))}",
        )
        for ticket in order.tickets
    ]
    last_cancellation_date = get_local_date(order.purchase.cancellable_until)
    return await build_confirmation_content(
        session,
        order.purchase,
        locale,
        now,
        summary=await build_order_summary(session, order, locale),
        heading=translate("confirmation_heading"),
        introduction=translate("confirmation_introduction", time=format_time(period.start)),
        cancellation_terms=translate(
            "cancellation_terms", date=format_full_date(last_cancellation_date, locale)
        ),
        period=period,
        images=images,
    )


async def _get_visit_period(session: AsyncSession, order: TicketOrder) -> Period:
    """From the first opening to the last closing; a park closed since has its usual hours."""
    statement = (
        select(Park, ParkDay)
        .outerjoin(
            ParkDay, (col(ParkDay.park_id) == Park.id) & (col(ParkDay.date) == order.visit_date)
        )
        .where(col(Park.id).in_(order.park_ids))
    )
    hours = [park_day or park for park, park_day in await session.exec(statement)]
    periods = [create_period(order.visit_date, item.open_time, item.close_time) for item in hours]
    return Period(min(item.start for item in periods), max(item.end for item in periods))


def _render_qr_code(code: str) -> bytes:
    png = io.BytesIO()
    qrcode.make(code, box_size=16).save(png)
    return png.getvalue()
