"""The lunches and dinners at which a restaurant takes table bookings."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from typing import ClassVar

from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.catalogue.enums import PoiType
from marvento.dining import table_services
from marvento.dining.errors import SeatsBelowBookedError
from marvento.dining.inputs import TableServiceInput
from marvento.dining.models import Meal, TableService
from marvento.importing.fields import Weekday
from marvento.staff.catalogue import fields
from marvento.staff.catalogue.composite_fields import ReferenceField
from marvento.staff.catalogue.fields import INTEGER, TIME, ParsedField
from marvento.staff.catalogue.records.entity import Entity, FieldGroups, RecordForm, RecordWriter
from marvento.staff.catalogue.references import References, Values, get_name, list_record_options
from marvento.staff.catalogue.validation import RefusedValueError, format_date_counts
from marvento.staff.formatting import format_count

MESSAGES_BY_CODE = {
    "no_table_service": "Set this restaurant’s service to “Table” first.",
    "overlapping_service": "The hours overlap another table service of this restaurant.",
}


class TableServiceForm(RecordForm):
    groups: ClassVar[FieldGroups] = {
        "Details": ("restaurant_id", "meal"),
        "Sittings": ("open_time", "close_time", "seat_count", "sitting_minutes"),
        "Days": ("weekdays", "closed_dates"),
    }

    restaurant_id = ReferenceField(
        "Restaurant",
        lambda references: list_record_options(references.pois, "restaurant_id"),
        is_fixed=True,
    )
    meal = fields.create_enum_field("Meal", Meal)
    open_time = ParsedField("First sitting", TIME)
    close_time = ParsedField("Sittings start before", TIME)
    seat_count = ParsedField("Seats", INTEGER, description="Bookable at the same time.")
    sitting_minutes = ParsedField("Length of a sitting", INTEGER, description="Minutes.")
    weekdays = fields.create_enum_list_field("Days of the week", Weekday, default=list(Weekday))
    closed_dates = ParsedField(
        "Closed on", fields.DATES, description="Optional, as 24/12/2027, 25/12/2027."
    )


@contextmanager
def translate_service_errors() -> Iterator[None]:
    try:
        yield
    except table_services.InvalidTableServiceError as error:
        message = MESSAGES_BY_CODE.get(error.code, error.message)
        raise RefusedValueError(error.field_name, message) from None
    except SeatsBelowBookedError as error:
        message = f"More seats are already booked: {format_date_counts(error.booked_counts)}."
        raise RefusedValueError("seat_count", message) from None


class TableServiceWriter(RecordWriter):
    async def create_record(
        self, session: AsyncSession, record: TableService, now: datetime
    ) -> None:
        with translate_service_errors():
            await table_services.create_table_service(session, record, now)

    async def update_record(
        self,
        session: AsyncSession,
        record: TableService,
        values: Values,
        version: int,
        now: datetime,
    ) -> None:
        with translate_service_errors():
            await table_services.update_table_service(
                session, record.id, values, expected_version=version, now=now
            )


def get_service_title(service: TableService, references: References) -> str:
    restaurant = references.pois.get(service.restaurant_id)
    return f"{get_name(restaurant) if restaurant else service.restaurant_id} {service.meal}"


def summarize_service(service: TableService, _: References) -> str:
    seats = format_count(service.seat_count, "seat")
    return f"{service.open_time:%H:%M}–{service.close_time:%H:%M} · {seats}"


TABLE_SERVICES = Entity(
    slug="table-services",
    singular="table service",
    plural="Table services",
    icon="users",
    model=TableService,
    input_model=TableServiceInput,
    form_class=TableServiceForm,
    get_title=get_service_title,
    get_summary=summarize_service,
    referenced_poi_type=PoiType.RESTAURANT,
    writer=TableServiceWriter(),
    parent_column="restaurant_id",
)
