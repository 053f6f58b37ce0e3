"""The day's tables, and the page of one table booking."""

from typing import Annotated
from urllib.parse import urlencode
from uuid import UUID

from fastapi import APIRouter, Depends, Form, Request, Response

from marvento.accounts.models import User
from marvento.catalogue.enums import ServiceType
from marvento.catalogue.models import Poi
from marvento.catalogue.queries import select_visible_pois
from marvento.clock import get_service_date
from marvento.dependencies import NowDep, SessionDep
from marvento.dining import administration
from marvento.dining.models import TableBooking
from marvento.errors import NotFoundError
from marvento.staff.bookings.day_filter import read_day_filter
from marvento.staff.change_log import ChangeLogDep, redirect_after_change
from marvento.staff.formatting import format_label
from marvento.staff.pages import render_page

router = APIRouter(prefix="/tables")
administrator_router = APIRouter(prefix="/tables")


async def provide_booking(booking_id: UUID, session: SessionDep) -> TableBooking:
    booking = await session.get(TableBooking, booking_id)
    if booking is None:
        raise NotFoundError(f"Table booking {booking_id} does not exist.")
    return booking


BookingDep = Annotated[TableBooking, Depends(provide_booking)]


def build_table_path(booking: TableBooking) -> str:
    return f"/staff/tables/{booking.id}"


@router.get("")
async def list_tables(request: Request, session: SessionDep, now: NowDep) -> Response:
    today = get_service_date(now)
    statement = select_visible_pois().where(Poi.service_type == ServiceType.TABLE)
    restaurants = (await session.exec(statement)).all()
    form = read_day_filter(request, today, "Restaurant", restaurants)
    bookings = (
        []
        if form.errors
        else await administration.list_day_bookings(
            session, form.day.data, form.venue_id.data or None
        )
    )
    return render_page(request, "bookings/tables.html", form=form, bookings=bookings, today=today)


@router.get("/{booking_id}")
async def show_table(request: Request, booking: BookingDep, session: SessionDep) -> Response:
    user = await session.get(User, booking.user_id) if booking.user_id else None
    return render_page(request, "bookings/table.html", booking=booking, user=user)


@router.post("/{booking_id}/attendance")
async def record_attendance(
    request: Request,
    booking: BookingDep,
    status: Annotated[administration.Attendance, Form()],
    session: SessionDep,
    change_log: ChangeLogDep,
    now: NowDep,
    venue_id: Annotated[str, Form(max_length=80)] = "",
) -> Response:
    """Returns to the list, still filtered by `venue_id`."""
    await administration.record_attendance(session, booking.id, status, now)
    query = urlencode({"day": booking.service_date, "venue_id": venue_id})
    path = f"/staff/tables?{query}#table-{booking.id}"
    description = f"Marked table {booking.reference} as {format_label(status).lower()}"
    return redirect_after_change(request, change_log, path, description)


@router.post("/{booking_id}/resend")
async def resend_confirmation(
    request: Request,
    booking: BookingDep,
    session: SessionDep,
    change_log: ChangeLogDep,
    now: NowDep,
) -> Response:
    await administration.resend_confirmation(session, booking.id, now)
    description = f"Resent the confirmation of table {booking.reference}"
    return redirect_after_change(request, change_log, build_table_path(booking), description)


@administrator_router.post("/{booking_id}/cancel")
async def cancel_table(
    request: Request, booking: BookingDep, session: SessionDep, change_log: ChangeLogDep
) -> Response:
    await administration.cancel_booking(session, booking.id)
    description = f"Cancelled table {booking.reference}"
    return redirect_after_change(request, change_log, build_table_path(booking), description)
