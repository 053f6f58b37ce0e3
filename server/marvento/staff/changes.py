"""The change log page, paginated by entry id."""

from typing import Annotated

from fastapi import APIRouter, Query, Request, Response
from sqlmodel import col, select

from marvento.dependencies import SessionDep
from marvento.staff.models import ChangeLogEntry
from marvento.staff.pages import render_page

PAGE_SIZE = 50
MAX_ENTRY_ID = 2**63 - 1

router = APIRouter(prefix="/changes")


@router.get("")
async def list_changes(
    request: Request,
    session: SessionDep,
    before: Annotated[int | None, Query(ge=1, le=MAX_ENTRY_ID)] = None,
) -> Response:
    statement = select(ChangeLogEntry).order_by(col(ChangeLogEntry.id).desc())
    if before is not None:
        statement = statement.where(col(ChangeLogEntry.id) < before)
    entries = (await session.exec(statement.limit(PAGE_SIZE + 1))).all()
    return render_page(
        request,
        "changes.html",
        entries=entries[:PAGE_SIZE],
        has_older=len(entries) > PAGE_SIZE,
        has_newer=before is not None,
    )
