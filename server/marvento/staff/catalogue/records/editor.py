"""Reads, validates and saves the form of one record."""

import re
from dataclasses import dataclass
from datetime import datetime
from itertools import count

from fastapi import Request
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.catalogue.models import EditableRecord
from marvento.resort_map.schemas import MapBounds
from marvento.staff.catalogue.bookings.affected import AffectedBookings, BookingAction
from marvento.staff.catalogue.bookings.sittings import (
    UnservedTablesError,
    check_booked_tables,
    match_restaurants,
)
from marvento.staff.catalogue.composite_fields import PhotosField, PositionField
from marvento.staff.catalogue.parsing import fold_text
from marvento.staff.catalogue.records.entity import Entity, RecordForm
from marvento.staff.catalogue.references import References, Values
from marvento.staff.catalogue.uploads import store_uploads
from marvento.staff.catalogue.validation import RefusedValueError, validate_input

# Stands for the id of a new record until its validated title provides one.
DRAFT_ID = "draft"
MAX_ID_STEM_LENGTH = 70
OUTSIDE_MAP_MESSAGE = "This point is outside the resort. Are latitude and longitude swapped?"


@dataclass(frozen=True)
class RecordEditor:
    session: AsyncSession
    now: datetime
    entity: Entity
    references: References
    map_bounds: MapBounds | None
    # None while the record is being created.
    record: EditableRecord | None

    def get_stored_values(self) -> Values:
        return self.record.model_dump(warnings=False) if self.record else {}

    def create_form(self, **initial_values: str) -> RecordForm:
        values = self.get_stored_values() | initial_values
        form = self.entity.form_class(data=values)
        form.load_options(self.references, self.get_stored_values())
        form.load_composite_values(values)
        return form

    async def read_form(self, request: Request) -> RecordForm:
        form = await self.entity.form_class.from_body(request)
        form.load_options(self.references, self.get_stored_values())
        for field in form:
            if isinstance(field, PhotosField):
                await store_uploads(self.session, request, field)
        return form

    def validate_form(self, form: RecordForm) -> Values | None:
        """Return the columns to save, or None after adding the errors to `form`."""
        form.validate()
        self._validate_positions(form)
        submitted_values = {**form.get_values(), **self.entity.fixed_values}
        values = {"id": DRAFT_ID} | self.get_stored_values() | submitted_values
        columns_by_input = {
            name: self.entity.columns_by_input.get(name, name)
            for name in self.entity.input_model.model_fields
        }
        input_values = {name: values.get(column) for name, column in columns_by_input.items()}
        record_input = validate_input(form, self.entity.input_model, input_values)
        if record_input is None:
            return None
        valid_values = record_input.model_dump()
        return submitted_values | {
            column: valid_values[name] for name, column in columns_by_input.items()
        }

    async def create_record(self, values: Values) -> EditableRecord:
        model = self.entity.model
        last_sort_order = (await self.session.exec(select(func.max(model.sort_order)))).one()
        record = model(**values, sort_order=(last_sort_order or 0) + 1, updated_at=self.now)
        if self.entity.parent_column != "id":
            record.id = await self._generate_id(self.entity.get_title(record, self.references))
        await self.entity.writer.create_record(self.session, record, self.now)
        return record

    async def update_record(
        self,
        record: EditableRecord,
        values: Values,
        expected_version: int,
        action: BookingAction | None,
    ) -> AffectedBookings:
        """Return the tables that lost their sitting. A refused update is rolled back."""
        try:
            async with check_booked_tables(
                self.session, match_restaurants(record), self.now, action
            ) as bookings:
                await self.entity.writer.update_record(
                    self.session, record, values, expected_version, self.now
                )
        except (RefusedValueError, UnservedTablesError):
            await self.session.refresh(record)
            raise
        return bookings

    def _validate_positions(self, form: RecordForm) -> None:
        if (bounds := self.map_bounds) is None:
            return
        for field in form:
            if isinstance(field, PositionField) and not field.errors:
                lat, lng = field["lat"].data, field["lng"].data
                if not (bounds.south <= lat <= bounds.north and bounds.west <= lng <= bounds.east):
                    field["lat"].errors.append(OUTSIDE_MAP_MESSAGE)

    async def _generate_id(self, title: str) -> str:
        words = re.findall("[a-z0-9]+", fold_text(title)[:MAX_ID_STEM_LENGTH])
        stem = "-".join(words) or self.entity.slug
        id_column = col(self.entity.model.id)
        used_ids = set(await self.session.exec(select(id_column).where(id_column.startswith(stem))))
        candidates = (stem if number == 1 else f"{stem}-{number}" for number in count(1))
        return next(candidate for candidate in candidates if candidate not in used_ids)
