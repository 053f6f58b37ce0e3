"""The rules for a table service, whether it comes from an import file or from staff."""

from pydantic import Field

from marvento.catalogue.inputs import FieldProblems, RecordInput
from marvento.clock import SERVICE_DAY_START
from marvento.dining.models import SLOT_INTERVAL_MINUTES, Meal
from marvento.importing.fields import TimeOfDay, Weekday
from marvento.schemas import BoundedDate, Slug


class TableServiceInput(RecordInput):
    id: Slug
    restaurant_id: Slug
    meal: Meal
    open_time: TimeOfDay
    close_time: TimeOfDay
    seat_count: int = Field(ge=1, le=2000)
    sitting_minutes: int = Field(ge=SLOT_INTERVAL_MINUTES, le=360)
    weekdays: list[Weekday] = Field(default=list(Weekday), min_length=1, max_length=7)
    closed_dates: list[BoundedDate] = Field(default=[], max_length=366)

    def find_problems(self) -> FieldProblems:
        if self.open_time.minute % SLOT_INTERVAL_MINUTES != 0:
            yield "open_time", f"must be on the {SLOT_INTERVAL_MINUTES}-minute grid"
        if self.open_time < SERVICE_DAY_START:
            yield "open_time", f"must be {SERVICE_DAY_START:%H:%M} or later"
        if SERVICE_DAY_START < self.close_time <= self.open_time:
            yield "close_time", f"must follow open_time, by {SERVICE_DAY_START:%H:%M} at the latest"
