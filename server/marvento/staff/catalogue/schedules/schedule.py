"""The declaration of a page that sets values by date range, beside a month of current values."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass, field
from datetime import date
from typing import Any
from urllib.parse import urlencode

from sqlmodel.ext.asyncio.session import AsyncSession
from wtforms import HiddenField
from wtforms.validators import InputRequired

from marvento.importing.fields import DateRange, Weekday
from marvento.staff.catalogue.fields import create_enum_list_field
from marvento.staff.catalogue.records.entity import CATALOGUE_PATH
from marvento.staff.catalogue.references import Option, References, Values
from marvento.staff.catalogue.validation import InputT, validate_input
from marvento.staff.formatting import format_date, format_label
from marvento.staff.forms import REQUIRED_MESSAGE, BoundedDateField, StaffForm


class DateRangeForm(StaffForm):
    # The id of the subject's newest change log entry when the page was loaded.
    last_change_id = HiddenField(default="")
    first_date = BoundedDateField("From", [InputRequired(REQUIRED_MESSAGE)])
    last_date = BoundedDateField("To", [InputRequired(REQUIRED_MESSAGE)])
    weekdays = create_enum_list_field("On these days", Weekday, default=list(Weekday))

    def validate_range(self, model: type[InputT], subject: Values, today: date) -> InputT | None:
        """Return the input, or None after adding errors. Fields that `model` lacks are ignored."""
        self.validate()
        for name in self.errors.keys() - model.model_fields.keys():
            self[name].errors = []
        if self.first_date.data and self.first_date.data < today:
            self.add_error("first_date", "Choose today or a later day.")
        values = {name: (self.data | subject).get(name) for name in model.model_fields}
        result = validate_input(self, model, values)
        if isinstance(result, DateRange) and not result.list_dates():
            self.add_error("weekdays", "None of these days falls between the two dates.")
            return None
        return result


@dataclass(frozen=True)
class DayCell:
    """`values` prefill the form. `details` are shown below `headline` where they fit."""

    headline: str
    details: list[str]
    values: Values = field(default_factory=dict)
    is_sold_out: bool = False


@dataclass(frozen=True, kw_only=True)
class Schedule:
    slug: str
    title: str
    icon: str
    description: str
    # A subject is what the dated values belong to: a park, a room type or a set of parks.
    subject_label: str
    list_subjects: Callable[[References], list[Option]]
    form_class: type[DateRangeForm]
    input_model: type[DateRange]
    submit_label: str
    empty_label: str
    load_cells: Callable[[AsyncSession, Values, list[date]], Awaitable[dict[date, DayCell]]]
    # Returns the saved values as text for the change log.
    save_range: Callable[[AsyncSession, Any], Awaitable[str]]

    @property
    def path(self) -> str:
        return f"{CATALOGUE_PATH}/dates/{self.slug}"

    def build_path(self, subject: Option, day: date, action: str = "") -> str:
        query = urlencode({"subject": subject.key, "month": day.replace(day=1)})
        return f"{self.path}{action}?{query}"


def describe_range(date_range: DateRange) -> str:
    if date_range.first_date == date_range.last_date:
        return f"on {format_date(date_range.first_date)}"
    text = f"from {format_date(date_range.first_date)} to {format_date(date_range.last_date)}"
    if set(date_range.weekdays) == set(Weekday):
        return text
    return f"{text} ({', '.join(map(format_label, date_range.weekdays))})"
