"""Scanning tickets at a park's entrance."""

from typing import Annotated

from fastapi import APIRouter, Form, Request, Response

from marvento.catalogue.models import Park
from marvento.catalogue.queries import list_active
from marvento.dependencies import NowDep, SessionDep
from marvento.i18n import Locale
from marvento.staff.dependencies import ParkDep
from marvento.staff.pages import render_page
from marvento.tickets.admissions import admit_ticket
from marvento.tickets.descriptions import load_park_names

router = APIRouter(prefix="/gate")


@router.get("")
async def show_parks(request: Request, session: SessionDep) -> Response:
    return render_page(request, "gate/parks.html", parks=await list_active(session, Park))


@router.get("/{park_id}")
async def show_gate(request: Request, park: ParkDep, reentry: bool = False) -> Response:
    return render_page(request, "gate/scan.html", park=park, reentry=reentry, result=None)


@router.post("/{park_id}")
async def scan_ticket(
    request: Request,
    park: ParkDep,
    session: SessionDep,
    now: NowDep,
    code: Annotated[str, Form()] = "",
    reentry: bool = False,
) -> Response:
    """Renders instead of redirecting, so that a reload checks the ticket again."""
    result = await admit_ticket(session, code, park.id, now, allow_reentry=reentry)
    return render_page(
        request,
        "gate/scan.html",
        park=park,
        reentry=reentry,
        result=result,
        scanned_at=now,
        park_names=await load_park_names(session, Locale.EN),
    )
