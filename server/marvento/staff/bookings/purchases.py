"""One ticket order or hotel stay: its page, and what staff can do from there."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Form, Request, Response
from sqlmodel import select

from marvento.accounts.models import User
from marvento.clock import get_service_date
from marvento.dependencies import NowDep, SessionDep
from marvento.errors import NotFoundError
from marvento.hotels.models import HotelBooking
from marvento.i18n import Locale
from marvento.payments import administration
from marvento.payments.models import Purchase, Refund
from marvento.payments.registry import HANDLERS
from marvento.staff.change_log import ChangeLogDep, redirect_after_change
from marvento.staff.dependencies import ParkDep
from marvento.staff.formatting import format_label, format_money, translate_to_english
from marvento.staff.pages import redirect_to, render_page
from marvento.tickets.admissions import AdmissionOutcome, admit_ticket
from marvento.tickets.descriptions import load_park_names
from marvento.tickets.models import Ticket, TicketOrder

router = APIRouter(prefix="/bookings/{purchase_id}")
administrator_router = APIRouter(prefix="/bookings/{purchase_id}")


async def provide_purchase(purchase_id: UUID, session: SessionDep) -> Purchase:
    purchase = await session.get(Purchase, purchase_id)
    if purchase is None:
        raise NotFoundError(f"Purchase {purchase_id} does not exist.")
    return purchase


PurchaseDep = Annotated[Purchase, Depends(provide_purchase)]


def build_purchase_path(purchase: Purchase) -> str:
    return f"/staff/bookings/{purchase.id}"


@router.get("")
async def show_purchase(
    request: Request, purchase: PurchaseDep, session: SessionDep, now: NowDep
) -> Response:
    return render_page(
        request,
        "bookings/purchase.html",
        purchase=purchase,
        order=await session.get(TicketOrder, purchase.id),
        stay=await session.get(HotelBooking, purchase.id),
        summary=await HANDLERS[purchase.kind].build_summary(session, purchase.id, Locale.EN),
        user=await session.get(User, purchase.user_id) if purchase.user_id else None,
        refunds=(await session.exec(select(Refund).filter_by(purchase_id=purchase.id))).all(),
        park_names=await load_park_names(session, Locale.EN),
        today=get_service_date(now),
    )


@router.post("/resend")
async def resend_confirmation(
    request: Request,
    purchase: PurchaseDep,
    session: SessionDep,
    change_log: ChangeLogDep,
    now: NowDep,
) -> Response:
    await administration.resend_confirmation(session, purchase.id, now)
    description = f"Resent the confirmation of {purchase.reference}"
    return redirect_after_change(request, change_log, build_purchase_path(purchase), description)


@router.post("/admissions/{park_id}")
async def admit_from_booking(
    request: Request,
    purchase: PurchaseDep,
    park: ParkDep,
    position: Annotated[int, Form()],
    session: SessionDep,
    change_log: ChangeLogDep,
    now: NowDep,
) -> Response:
    tickets = await session.exec(select(Ticket).filter_by(order_id=purchase.id))
    ticket = next((ticket for ticket in tickets if ticket.position == position), None)
    if ticket is None:
        raise NotFoundError(f"Order {purchase.id} has no ticket at position {position}.")
    result = await admit_ticket(session, ticket.code, park.id, now)
    path = f"{build_purchase_path(purchase)}#tickets"
    if result.outcome != AdmissionOutcome.ADMITTED:
        message = f"Not admitted: {format_label(result.outcome).lower()}."
        return redirect_to(request, path, message, "danger")
    park_name = translate_to_english(park.name)
    description = f"Admitted ticket {position} of {purchase.reference} to {park_name}"
    return redirect_after_change(request, change_log, path, description)


@administrator_router.post("/refund")
async def refund_purchase(
    request: Request,
    purchase: PurchaseDep,
    session: SessionDep,
    change_log: ChangeLogDep,
    now: NowDep,
) -> Response:
    await administration.refund_purchase(session, purchase.id, now)
    description = f"Refunded {format_money(purchase.total_cents)} for {purchase.reference}"
    return redirect_after_change(request, change_log, build_purchase_path(purchase), description)
