"""The sales CSV. It streams one day per query, and holds no connection while a client reads.

PostgreSQL formats the lines, so a worker's event loop does nothing per row.
"""

import codecs
from collections.abc import AsyncIterator
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Any

from sqlalchemy import ColumnElement, Subquery, Text, any_
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.sql.selectable import LateralFromClause
from sqlmodel import case, cast, col, func, literal, select, true
from sqlmodel.sql.expression import SelectOfScalar

from marvento.accounts.models import User
from marvento.catalogue.models import Hotel, Park
from marvento.clock import RESORT_TIMEZONE, list_dates
from marvento.database import Database
from marvento.hotels.models import HotelBooking
from marvento.i18n import DEFAULT_LOCALE, Locale
from marvento.payments.models import PurchaseKind
from marvento.staff.formatting import format_label
from marvento.staff.sales.ledger import create_calendar_period, select_entries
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
FORMULA_PREFIX_PATTERN = r"^[-=+@\t\r\n]"


@dataclass(frozen=True)
class CsvFormat:
    """Excel parses a CSV file with the separators of the computer's region."""

    label: str
    delimiter: str
    decimal_separator: str

    @property
    def line_template(self) -> str:
        """Quotes every field. Both Python's `%` and PostgreSQL's `format` accept it."""
        return self.delimiter.join(['"%s"'] * len(HEADINGS)) + "\r\n"


CSV_FORMATS = {
    "es": CsvFormat("Spanish (12,50)", delimiter=";", decimal_separator=","),
    "en": CsvFormat("English (12.50)", delimiter=",", decimal_separator="."),
}


async def stream_sales_csv(
    database: Database, first_date: date, last_date: date, csv_format: CsvFormat
) -> AsyncIterator[bytes]:
    # Without the byte order mark, Excel decodes the file in a legacy code page.
    yield codecs.BOM_UTF8 + (csv_format.line_template % HEADINGS).encode()
    for day in list_dates(first_date, last_date):
        async with database.begin() as session:
            lines = (await session.exec(select_lines(day, csv_format))).one()
        if lines is not None:
            yield lines.encode()


def select_lines(day: date, csv_format: CsvFormat) -> SelectOfScalar[str | None]:
    """Select the lines of `day` as one string, which is NULL if there are none."""
    entries = select_entries(create_calendar_period(day))
    entry = entries.c
    order, stay = select_order(entries), select_stay(entries)
    parks = select_park_names(order.c.park_ids)
    email = select(User.email).where(User.id == entry.user_id).scalar_subquery()
    euros = cast(entry.amount_cents * Decimal("0.01"), Text)
    line = func.format(
        csv_format.line_template,
        day.isoformat(),
        func.to_char(func.timezone(RESORT_TIMEZONE.key, entry.occurred_at), "HH24:MI:SS"),
        case((entry.is_refund, "Refund"), else_="Sale"),
        entry.reference,
        case({kind.value: format_label(kind) for kind in PurchaseKind}, value=entry.kind),
        func.coalesce(stay.c.description, parks.c.description),
        func.to_char(func.coalesce(stay.c.check_in, order.c.visit_date), "YYYY-MM-DD"),
        escape_text(email),
        func.replace(euros, ".", csv_format.decimal_separator),
        escape_text(entry.payment_ref),
    )
    sort_keys = (entry.occurred_at, entry.is_refund, entry.reference)
    return select(func.string_agg(line, aggregate_order_by(literal(""), *sort_keys))).select_from(
        entries.outerjoin(order, true()).outerjoin(parks, true()).outerjoin(stay, true())
    )


def select_order(entries: Subquery) -> LateralFromClause:
    """The limit forces an index lookup. For a plain join, each day may scan the whole table."""
    statement = select(col(TicketOrder.visit_date), col(TicketOrder.park_ids))
    return statement.where(TicketOrder.id == entries.c.id).limit(1).lateral()


def select_stay(entries: Subquery) -> LateralFromClause:
    description = escape_text(extract_english_name(Hotel)).label("description")
    return (
        select(col(HotelBooking.check_in), description)
        .join_from(HotelBooking, Hotel)
        .where(entries.c.kind == PurchaseKind.HOTEL, HotelBooking.id == entries.c.id)
        .limit(1)
        .lateral()
    )


def select_park_names(park_ids: ColumnElement[Any]) -> LateralFromClause:
    separator = aggregate_order_by(literal(" + "), col(Park.sort_order), col(Park.id))
    names = escape_text(func.string_agg(extract_english_name(Park), separator))
    return select(names.label("description")).where(col(Park.id) == any_(park_ids)).lateral()


def extract_english_name(model: type[Park | Hotel]) -> ColumnElement[str]:
    name = col(model.name)
    english_name = func.nullif(name[Locale.EN.value].astext, "")
    return func.coalesce(english_name, name[DEFAULT_LOCALE.value].astext)


def escape_text(text: ColumnElement[str]) -> ColumnElement[str]:
    """Double its quotes, and prefix an apostrophe if a spreadsheet would read a formula."""
    return func.replace(func.regexp_replace(text, FORMULA_PREFIX_PATTERN, r"'\&"), '"', '""')
