"""One month of one subject of a schedule."""

import calendar
from dataclasses import dataclass
from datetime import date, timedelta
from typing import Annotated

from fastapi import Depends, Request, Response
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.clock import get_local_date, list_dates
from marvento.dependencies import NowDep, SessionDep
from marvento.errors import NotFoundError
from marvento.schemas import BoundedDate
from marvento.staff.catalogue.references import Option, load_references
from marvento.staff.catalogue.schedules.declarations import OPENING_CALENDAR, SCHEDULES_BY_SLUG
from marvento.staff.catalogue.schedules.schedule import DateRangeForm, Schedule
from marvento.staff.pages import render_page


@dataclass(frozen=True)
class SchedulePage:
    session: AsyncSession
    schedule: Schedule
    subjects: list[Option]
    subject: Option
    month: date
    today: date

    async def render_form(self, request: Request, form: DateRangeForm | None = None) -> Response:
        """Pass `form` to show its errors. A new form starts with the next day's values."""
        day_count = calendar.monthrange(self.month.year, self.month.month)[1]
        dates = list_dates(self.month, self.month.replace(day=day_count))
        cells = await self.schedule.load_cells(self.session, self.subject.values, dates)
        upcoming_values = (cells[day].values for day in dates if day in cells and day >= self.today)
        return render_page(
            request,
            "catalogue/schedule.html",
            status_code=200 if form is None else 422,
            page=self,
            form=form or self.schedule.form_class(data=next(upcoming_values, None)),
            dates=dates,
            cells=cells,
            previous_month=dates[0] - timedelta(days=1),
            next_month=dates[-1] + timedelta(days=1),
            can_close=self.schedule is OPENING_CALENDAR,
        )


async def get_schedule(schedule_slug: str) -> Schedule:
    if schedule_slug not in SCHEDULES_BY_SLUG:
        raise NotFoundError(f"Schedule {schedule_slug!r} does not exist.")
    return SCHEDULES_BY_SLUG[schedule_slug]


ScheduleDep = Annotated[Schedule, Depends(get_schedule)]


async def find_page(
    session: SessionDep,
    now: NowDep,
    schedule: ScheduleDep,
    subject: str | None = None,
    month: BoundedDate | None = None,
) -> SchedulePage | None:
    """Return None if the schedule has no subjects yet."""
    options = schedule.list_subjects(await load_references(session))
    subjects = [option for option in options if not option.is_archived]
    selected = next((option for option in subjects if subject in (None, option.key)), None)
    if selected is None:
        if subject is None:
            return None
        raise NotFoundError(f"Schedule {schedule.slug!r} has no subject {subject!r}.")
    today = get_local_date(now)
    return SchedulePage(
        session, schedule, subjects, selected, (month or today).replace(day=1), today
    )


OptionalPageDep = Annotated[SchedulePage | None, Depends(find_page, scope="function")]


async def require_page(page: OptionalPageDep) -> SchedulePage:
    if page is None:
        raise NotFoundError("The schedule has no subjects.")
    return page


PageDep = Annotated[SchedulePage, Depends(require_page, scope="function")]
