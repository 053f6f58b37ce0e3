"""The sales CSV. It streams one day per query, and holds no connection while a client reads."""

import asyncio
import codecs
import csv
import io
from collections.abc import AsyncIterator, Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from typing import NamedTuple

from sqlalchemy import func, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.accounts.models import User
from marvento.catalogue.models import Hotel
from marvento.clock import list_dates, to_local
from marvento.database import Database
from marvento.hotels.models import HotelBooking
from marvento.i18n import Locale, TranslatedText
from marvento.payments.models import PurchaseKind
from marvento.staff.formatting import format_label, translate_to_english
from marvento.staff.sales.ledger import select_entries
from marvento.tickets.descriptions import join_park_names, load_park_names
from marvento.tickets.models import TicketOrder

HEADINGS = (
    "Date",
    "Time",
    "Type",
    "Reference",
    "Product",
    "Description",
    "Visit date",
    "Customer",
    "Amount (EUR)",
    "Payment reference",
)
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "\n")


@dataclass(frozen=True)
class CsvFormat:
    """Excel parses a CSV file with the separators of the computer's region."""

    label: str
    delimiter: str
    decimal_separator: str


CSV_FORMATS = {
    "es": CsvFormat("Spanish (12,50)", delimiter=";", decimal_separator=","),
    "en": CsvFormat("English (12.50)", delimiter=",", decimal_separator="."),
}


class SalesEntry(NamedTuple):
    """Attribute access on this is many times faster than on SQLAlchemy's `Row`."""

    occurred_at: datetime
    is_refund: bool
    kind: PurchaseKind
    reference: str
    payment_ref: str
    amount_cents: int
    visit_date: date
    # Only the field that belongs to `kind` is set.
    park_ids: list[str] | None
    hotel_name: TranslatedText | None
    email: str | None


async def stream_sales_csv(
    database: Database, first_date: date, last_date: date, csv_format: CsvFormat
) -> AsyncIterator[bytes]:
    # Without the byte order mark, Excel decodes the file in a legacy code page.
    yield codecs.BOM_UTF8 + encode_rows([HEADINGS], csv_format)
    async with database.begin() as session:
        park_names = await load_park_names(session, Locale.EN)
    for day in list_dates(first_date, last_date):
        async with database.begin() as session:
            entries = await list_entries(session, day)
        rows = (format_entry(entry, park_names, csv_format) for entry in entries)
        yield await asyncio.to_thread(encode_rows, rows, csv_format)


async def list_entries(session: AsyncSession, day: date) -> list[SalesEntry]:
    entries = select_entries(day, day)
    # As a join, PostgreSQL scans every user for each day.
    email = select(col(User.email)).where(col(User.id) == entries.c.user_id).scalar_subquery()
    statement = (
        select(
            entries.c.occurred_at,
            entries.c.is_refund,
            entries.c.kind,
            entries.c.reference,
            entries.c.payment_ref,
            entries.c.amount_cents,
            func.coalesce(col(TicketOrder.visit_date), col(HotelBooking.check_in)),
            col(TicketOrder.park_ids),
            col(Hotel.name),
            email,
        )
        .select_from(entries)
        .outerjoin(TicketOrder, col(TicketOrder.id) == entries.c.id)
        .outerjoin(HotelBooking, col(HotelBooking.id) == entries.c.id)
        .outerjoin(Hotel, col(Hotel.id) == HotelBooking.hotel_id)
        .order_by(entries.c.occurred_at, entries.c.is_refund, entries.c.reference)
    )
    connection = await session.connection()
    return [SalesEntry(*row) for row in (await connection.execute(statement)).all()]


def format_entry(entry: SalesEntry, park_names: dict[str, str], csv_format: CsvFormat) -> list[str]:
    if entry.hotel_name is not None:
        description = translate_to_english(entry.hotel_name)
    else:
        description = join_park_names(park_names, entry.park_ids or ())
    occurred_at = to_local(entry.occurred_at)
    amount = str(Decimal(entry.amount_cents).scaleb(-2))
    return [
        occurred_at.date().isoformat(),
        occurred_at.time().isoformat("seconds"),
        "Refund" if entry.is_refund else "Sale",
        entry.reference,
        format_label(entry.kind),
        escape_formula(description),
        entry.visit_date.isoformat(),
        escape_formula(entry.email or ""),
        amount.replace(".", csv_format.decimal_separator),
        escape_formula(entry.payment_ref),
    ]


def escape_formula(text: str) -> str:
    return f"'{text}" if text.startswith(FORMULA_PREFIXES) else text


def encode_rows(rows: Iterable[Sequence[str]], csv_format: CsvFormat) -> bytes:
    buffer = io.StringIO()
    csv.writer(buffer, delimiter=csv_format.delimiter, quoting=csv.QUOTE_ALL).writerows(rows)
    return buffer.getvalue().encode()
