"""One month of one subject of a schedule."""

import calendar
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from itertools import takewhile
from typing import Annotated

from fastapi import Depends, Request, Response
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.clock import get_local_date, list_dates
from marvento.dependencies import NowDep, SessionDep
from marvento.dining.models import TableBooking
from marvento.errors import NotFoundError
from marvento.schemas import BoundedDate
from marvento.staff.catalogue.references import Option, load_references
from marvento.staff.catalogue.schedules.declarations import OPENING_CALENDAR, SCHEDULES_BY_SLUG
from marvento.staff.catalogue.schedules.schedule import DateRangeForm, Schedule
from marvento.staff.change_log import list_recent_changes, lock_resource
from marvento.staff.models import ChangeLogEntry
from marvento.staff.pages import render_page


@dataclass(frozen=True)
class SchedulePage:
    session: AsyncSession
    schedule: Schedule
    subjects: list[Option]
    subject: Option
    month: date
    today: date

    @property
    def resource_key(self) -> str:
        return f"{self.schedule.slug}:{self.subject.key}"

    async def create_form(self) -> DateRangeForm:
        """Return a form with the values of the month's first upcoming day."""
        # Read before the values, so that a change in between is reported as a conflict.
        changes = await list_recent_changes(self.session, self.resource_key)
        dates = [day for day in self._list_month_dates() if day >= self.today]
        cells = await self.schedule.load_cells(self.session, self.subject.values, dates)
        return self.schedule.form_class(
            data=cells[min(cells)].values if cells else None,
            last_change_id=str(changes[0].id) if changes else "",
        )

    async def list_conflicts(self, form: DateRangeForm) -> list[ChangeLogEntry]:
        """Lock the subject, and return its changes since `form` was loaded, newest first."""
        await lock_resource(self.session, self.resource_key)
        changes = await list_recent_changes(self.session, self.resource_key)
        return list(takewhile(lambda change: str(change.id) != form.last_change_id.data, changes))

    async def render_conflicts(
        self, request: Request, form: DateRangeForm, conflicts: Sequence[ChangeLogEntry]
    ) -> Response:
        """The page lists `conflicts`, so submitting `form` again replaces them knowingly."""
        form.last_change_id.data = str(conflicts[0].id)
        return await self.render_form(request, form, 409, conflicts)

    async def render_form(
        self,
        request: Request,
        form: DateRangeForm,
        status_code: int = 200,
        conflicts: Sequence[ChangeLogEntry] = (),
        unserved_tables: Sequence[TableBooking] = (),
    ) -> Response:
        dates = self._list_month_dates()
        cells = await self.schedule.load_cells(self.session, self.subject.values, dates)
        return render_page(
            request,
            "catalogue/schedule.html",
            status_code=status_code,
            page=self,
            form=form,
            conflicts=conflicts,
            unserved_tables=unserved_tables,
            dates=dates,
            cells=cells,
            previous_month=dates[0] - timedelta(days=1),
            next_month=dates[-1] + timedelta(days=1),
            can_close=self.schedule is OPENING_CALENDAR,
        )

    def _list_month_dates(self) -> list[date]:
        day_count = calendar.monthrange(self.month.year, self.month.month)[1]
        return list_dates(self.month, self.month.replace(day=day_count))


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
