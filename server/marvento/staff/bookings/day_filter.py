"""The date and venue filter that the table and arrival lists share."""

from collections.abc import Iterable
from datetime import date

from fastapi import Request
from wtforms import SelectField

from marvento.catalogue.models import Hotel, Poi
from marvento.staff.formatting import translate_to_english
from marvento.staff.forms import BoundedDateField, StaffForm


class DayFilterForm(StaffForm):
    day = BoundedDateField("Date")
    venue_id = SelectField(default="")


def read_day_filter(
    request: Request, today: date, venue_label: str, venues: Iterable[Hotel | Poi]
) -> DayFilterForm:
    """Return the validated form. An empty `venue_id` selects every venue."""
    form = DayFilterForm.from_query(request, day=today)
    form.venue_id.label.text = venue_label
    form.venue_id.choices = [("", "All")] + [
        (venue.id, translate_to_english(venue.name)) for venue in venues
    ]
    form.validate()
    return form
