"""The pages that set values by date range, and the closure of park days."""

from fastapi import APIRouter, Request, Response
from sqlalchemy import false
from sqlmodel import col

from marvento.catalogue.editing import close_park
from marvento.catalogue.models import Poi
from marvento.dependencies import NowDep, SessionDep
from marvento.dining.administration import cancel_affected_bookings, list_affected_bookings
from marvento.errors import NotFoundError
from marvento.importing.fields import DateRange
from marvento.staff.catalogue.bookings.affected import (
    AffectedBookings,
    BookingAction,
    read_booking_action,
)
from marvento.staff.catalogue.bookings.sittings import UnservedTablesError, check_booked_tables
from marvento.staff.catalogue.schedules.declarations import OPENING_CALENDAR
from marvento.staff.catalogue.schedules.page import OptionalPageDep, PageDep, ScheduleDep
from marvento.staff.catalogue.schedules.schedule import describe_range
from marvento.staff.catalogue.validation import RefusedValueError
from marvento.staff.change_log import ChangeLogDep, redirect_after_change
from marvento.staff.formatting import format_count
from marvento.staff.pages import render_page
from marvento.tickets.administration import cancel_affected_orders, list_affected_orders

router = APIRouter(prefix="/dates/{schedule_slug}")


@router.get("")
async def show_schedule(request: Request, schedule: ScheduleDep, page: OptionalPageDep) -> Response:
    if page is None:
        return render_page(request, "catalogue/empty_schedule.html", schedule=schedule)
    return await page.render_form(request, await page.create_form())


@router.post("")
async def save_range(
    request: Request, session: SessionDep, now: NowDep, page: PageDep, change_log: ChangeLogDep
) -> Response:
    schedule = page.schedule
    form = await schedule.form_class.from_body(request)
    date_range = form.validate_range(schedule.input_model, page.subject.values, page.today)
    if date_range is None:
        return await page.render_form(request, form, 422)
    if conflicts := await page.list_conflicts(form):
        return await page.render_conflicts(request, form, conflicts)
    restaurants = col(Poi.park_id) == page.subject.key if schedule is OPENING_CALENDAR else false()
    booking_action = await read_booking_action(request)
    try:
        async with check_booked_tables(session, restaurants, now, booking_action) as bookings:
            values_text = await schedule.save_range(session, date_range)
    except UnservedTablesError as error:
        return await page.render_form(request, form, 409, unserved_tables=error.tables)
    except RefusedValueError as error:
        form.add_error(error.field_name, error.message)
        return await page.render_form(request, form, 422)
    description = f"Set {page.subject.label} to {values_text} {describe_range(date_range)}"
    description += bookings.format_action(booking_action)
    path = schedule.build_path(page.subject, date_range.first_date)
    return redirect_after_change(request, change_log, path, description, page.resource_key)


@router.post("/closure")
async def close_days(
    request: Request,
    session: SessionDep,
    now: NowDep,
    page: PageDep,
    change_log: ChangeLogDep,
    booking_action: BookingAction | None = None,
) -> Response:
    """Without `booking_action`, days that have bookings stay open and the bookings are shown."""
    if page.schedule is not OPENING_CALENDAR:
        raise NotFoundError(f"Schedule {page.schedule.slug!r} has no closure.")
    form = await page.schedule.form_class.from_body(request)
    date_range = form.validate_range(DateRange, {}, page.today)
    if date_range is None:
        return await page.render_form(request, form, 422)
    if conflicts := await page.list_conflicts(form):
        return await page.render_conflicts(request, form, conflicts)
    park_id, dates = page.subject.key, date_range.list_dates()

    if booking_action is None:
        orders = await list_affected_orders(session, park_id, dates)
        tables = await list_affected_bookings(session, park_id, dates, now)
        if orders or tables:
            return render_page(
                request,
                "catalogue/closure.html",
                page=page,
                form=form,
                date_range=date_range,
                range_text=describe_range(date_range),
                bookings=AffectedBookings(orders=list(orders), tables=list(tables)),
            )

    await close_park(session, park_id, dates)
    description = f"Closed {page.subject.label} {describe_range(date_range)}"
    if booking_action is BookingAction.KEEP:
        description += ", keeping the bookings"
    else:
        # Runs even if the lists were empty: it also stops failed orders from being retried.
        order_count = await cancel_affected_orders(session, park_id, dates, now)
        table_count = len(await cancel_affected_bookings(session, park_id, dates, now))
        if order_count or table_count:
            orders_text = format_count(order_count, "ticket order")
            description += f", cancelling {orders_text} and {format_count(table_count, 'table')}"
    path = page.schedule.build_path(page.subject, date_range.first_date)
    return redirect_after_change(request, change_log, path, description, page.resource_key)
