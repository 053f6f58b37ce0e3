"""Finds ticket orders, stays and tables by reference or email address."""

from dataclasses import dataclass
from datetime import date

from fastapi import APIRouter, Request, Response
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession
from wtforms import SearchField

from marvento.auth.schemas import MAX_EMAIL_LENGTH
from marvento.dependencies import SessionDep
from marvento.dining.administration import search_bookings as search_table_bookings
from marvento.dining.models import TableBooking
from marvento.hotels.models import HotelBooking
from marvento.hotels.service import list_bookings as list_stays
from marvento.i18n import Locale
from marvento.payments.administration import search_purchases
from marvento.payments.models import Purchase
from marvento.staff.bookings.purchases import build_purchase_path
from marvento.staff.bookings.tables import build_table_path
from marvento.staff.formatting import format_count, translate_to_english
from marvento.staff.forms import StaffForm, limit_length
from marvento.staff.pages import render_page
from marvento.tickets.descriptions import join_park_names, load_park_names
from marvento.tickets.models import TicketOrder
from marvento.tickets.service import list_orders

router = APIRouter(prefix="/bookings")


class SearchForm(StaffForm):
    query = SearchField(
        "Reference or email",
        [limit_length(MAX_EMAIL_LENGTH)],
        render_kw={"autocapitalize": "none", "autocomplete": "off", "spellcheck": "false"},
    )


@dataclass(frozen=True)
class SearchResult:
    path: str
    reference: str
    title: str
    detail: str
    day: date
    status: str


def describe_order(order: TicketOrder, park_names: dict[str, str]) -> SearchResult:
    return SearchResult(
        path=build_purchase_path(order.purchase),
        reference=order.purchase.reference,
        title=join_park_names(park_names, order.park_ids),
        detail=format_count(sum(line["qty"] for line in order.lines), "ticket"),
        day=order.visit_date,
        status=order.purchase.status,
    )


def describe_stay(stay: HotelBooking) -> SearchResult:
    return SearchResult(
        path=build_purchase_path(stay.purchase),
        reference=stay.purchase.reference,
        title=translate_to_english(stay.hotel.name),
        detail=format_count(len(stay.nightly_cents), "night"),
        day=stay.check_in,
        status=stay.purchase.status,
    )


def describe_table(booking: TableBooking) -> SearchResult:
    return SearchResult(
        path=build_table_path(booking),
        reference=booking.reference,
        title=translate_to_english(booking.restaurant.name),
        detail=f"Table for {booking.party_size}",
        day=booking.service_date,
        status=booking.status,
    )


async def find_bookings(session: AsyncSession, query: str) -> list[SearchResult]:
    """Return the matches of every kind, latest date first."""
    purchase_ids = [purchase.id for purchase in await search_purchases(session, query)]
    is_match = col(Purchase.id).in_(purchase_ids)
    park_names = await load_park_names(session, Locale.EN)
    results = [
        *[describe_order(order, park_names) for order in await list_orders(session, is_match)],
        *map(describe_stay, await list_stays(session, is_match)),
        *map(describe_table, await search_table_bookings(session, query)),
    ]
    return sorted(results, key=lambda result: result.day, reverse=True)


@router.get("")
async def show_search(request: Request, session: SessionDep) -> Response:
    form = SearchForm.from_query(request)
    has_query = form.validate() and form.query.data
    results = await find_bookings(session, form.query.data) if has_query else None
    return render_page(request, "bookings/search.html", form=form, results=results)
