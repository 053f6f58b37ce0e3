"""Expiring announcements on the app's Home and Map."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from fastapi import APIRouter, Request, Response
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from wtforms import RadioField

from marvento.catalogue import editing
from marvento.catalogue.models import Notice, Park
from marvento.catalogue.queries import list_active
from marvento.clock import SERVICE_DAY_START, combine_local, get_service_date
from marvento.dependencies import NowDep, SessionDep
from marvento.staff.change_log import ChangeLogDep, redirect_after_change
from marvento.staff.formatting import translate_to_english
from marvento.staff.forms import StaffForm, TranslatedTextField
from marvento.staff.pages import redirect_to, render_page

NOTICES_PATH = "/staff/live/notices"
MAX_NOTICE_LENGTH = 160
WHOLE_RESORT = "whole_resort"
REST_OF_DAY = "Rest of the day"
DURATIONS = {
    "30 minutes": timedelta(minutes=30),
    "1 hour": timedelta(hours=1),
    "2 hours": timedelta(hours=2),
    "4 hours": timedelta(hours=4),
    "3 days": timedelta(days=3),
    "7 days": timedelta(days=7),
}

router = APIRouter(prefix="/live/notices")


class NoticeForm(StaffForm):
    park_id = RadioField("Where", default=WHOLE_RESORT)
    text = TranslatedTextField(
        "Message",
        max_length=MAX_NOTICE_LENGTH,
        is_multiline=True,
        description=f"Up to {MAX_NOTICE_LENGTH} characters. An empty language shows the Spanish.",
    )
    duration = RadioField("Show for", choices=[REST_OF_DAY, *DURATIONS], default=REST_OF_DAY)


def calculate_expiry(duration: str, now: datetime) -> datetime:
    if duration == REST_OF_DAY:
        return combine_local(get_service_date(now) + timedelta(days=1), SERVICE_DAY_START)
    return now + DURATIONS[duration]


async def list_current_notices(session: AsyncSession, now: datetime) -> Sequence[Notice]:
    statement = select(Notice).where(Notice.expires_at > now)
    return (await session.exec(statement.order_by(col(Notice.created_at).desc()))).all()


async def list_park_choices(session: AsyncSession) -> list[tuple[str, str]]:
    parks = await list_active(session, Park)
    return [(WHOLE_RESORT, "Whole resort")] + [
        (park.id, translate_to_english(park.name)) for park in parks
    ]


async def render_notices(
    request: Request, session: AsyncSession, form: NoticeForm, now: datetime
) -> Response:
    return render_page(
        request,
        "live/notices.html",
        status_code=422 if form.errors else 200,
        form=form,
        notices=await list_current_notices(session, now),
        park_names=dict(form.park_id.choices),
    )


@router.get("")
async def show_notices(request: Request, session: SessionDep, now: NowDep) -> Response:
    form = NoticeForm()
    form.park_id.choices = await list_park_choices(session)
    return await render_notices(request, session, form, now)


@router.post("")
async def publish_notice(
    request: Request, session: SessionDep, change_log: ChangeLogDep, now: NowDep
) -> Response:
    form = await NoticeForm.from_body(request)
    form.park_id.choices = await list_park_choices(session)
    if not form.validate():
        return await render_notices(request, session, form, now)
    notice = await editing.publish_notice(
        session,
        form.text.data,
        park_id=None if form.park_id.data == WHOLE_RESORT else form.park_id.data,
        expires_at=calculate_expiry(form.duration.data, now),
        now=now,
    )
    description = f"Published the notice “{translate_to_english(notice.text)}”"
    return redirect_after_change(request, change_log, NOTICES_PATH, description)


@router.post("/{notice_id}/withdraw")
async def withdraw_notice(
    request: Request, notice_id: UUID, session: SessionDep, change_log: ChangeLogDep
) -> Response:
    notice = await session.get(Notice, notice_id)
    if notice is None:
        return redirect_to(request, NOTICES_PATH, "That notice was already withdrawn.", "warning")
    description = f"Withdrew the notice “{translate_to_english(notice.text)}”"
    await editing.withdraw_notice(session, notice_id)
    return redirect_after_change(request, change_log, NOTICES_PATH, description)
