"""The pages that list and cancel the bookings which a change to the catalogue has left behind."""

from fastapi import APIRouter, Request, Response

from marvento.dependencies import NowDep, SessionDep
from marvento.staff.catalogue.bookings.affected import cancel_bookings
from marvento.staff.catalogue.bookings.unresolved import load_unresolved_bookings
from marvento.staff.change_log import ChangeLogDep, redirect_after_change
from marvento.staff.pages import redirect_to, render_page

LIST_PATH = "/staff/catalogue/affected-bookings"
RESOLVED_MESSAGE = "These bookings have already been dealt with."

router = APIRouter(prefix="/affected-bookings")


@router.get("")
async def list_causes(request: Request, session: SessionDep, now: NowDep) -> Response:
    bookings_by_cause = await load_unresolved_bookings(session, now)
    return render_page(request, "catalogue/causes.html", bookings_by_cause=bookings_by_cause)


@router.get("/{key}")
async def show_cause(request: Request, session: SessionDep, now: NowDep, key: str) -> Response:
    for cause, bookings in (await load_unresolved_bookings(session, now)).items():
        if cause.key == key:
            return render_page(request, "catalogue/cause.html", cause=cause, bookings=bookings)
    return redirect_to(request, LIST_PATH, RESOLVED_MESSAGE, "warning")


@router.post("/{key}")
async def cancel_cause_bookings(
    request: Request, session: SessionDep, now: NowDep, change_log: ChangeLogDep, key: str
) -> Response:
    for cause, bookings in (await load_unresolved_bookings(session, now)).items():
        if cause.key == key:
            await cancel_bookings(session, bookings, now)
            description = f"Cancelled {bookings.format_counts()}: {cause.title}"
            return redirect_after_change(request, change_log, LIST_PATH, description)
    return redirect_to(request, LIST_PATH, RESOLVED_MESSAGE, "warning")
