"""The declaration from which the list, the form and the writes of a kind of record are built."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any, ClassVar

from sqlmodel.ext.asyncio.session import AsyncSession
from wtforms import IntegerField
from wtforms.validators import Optional
from wtforms.widgets import HiddenInput

from marvento.catalogue.editing import create_record, update_record
from marvento.catalogue.enums import PoiType
from marvento.catalogue.inputs import RecordInput
from marvento.catalogue.models import EditableRecord
from marvento.staff.catalogue.composite_fields import CompositeField, ReferenceField
from marvento.staff.catalogue.references import References, Values, get_name
from marvento.staff.forms import StaffForm

CATALOGUE_PATH = "/staff/catalogue"

FieldGroups = dict[str, tuple[str, ...]]
RecordDescriber = Callable[[Any, References], str]


class RecordForm(StaffForm):
    """`groups` maps the heading of each card on the page to the names of its fields."""

    groups: ClassVar[FieldGroups] = {}

    version = IntegerField(validators=[Optional()], widget=HiddenInput())

    def load_options(self, references: References, stored_values: Values) -> None:
        for form_field in self:
            if isinstance(form_field, ReferenceField):
                form_field.load_options(references, stored_values)

    def load_composite_values(self, values: Values) -> None:
        for form_field in self:
            if isinstance(form_field, CompositeField):
                form_field.load_values(values)

    def get_values(self) -> Values:
        values: Values = {}
        for form_field in self:
            if isinstance(form_field, CompositeField):
                values |= form_field.get_values()
            elif form_field is not self.version:
                values[form_field.name] = form_field.data
        return values


class RecordWriter:
    """Subclass it for records that have their own service."""

    async def create_record(self, session: AsyncSession, record: Any, now: datetime) -> None:
        await create_record(session, record)

    async def update_record(
        self, session: AsyncSession, record: Any, values: Values, version: int, now: datetime
    ) -> None:
        await update_record(
            session, type(record), record.id, values, expected_version=version, now=now
        )


@dataclass(frozen=True, kw_only=True)
class Entity:
    slug: str
    singular: str
    plural: str
    icon: str
    model: type[EditableRecord]
    input_model: type[RecordInput]
    form_class: type[RecordForm]
    get_title: RecordDescriber = lambda record, _: get_name(record)
    get_summary: RecordDescriber
    # The columns that distinguish this entity from others in the same table.
    fixed_values: Mapping[str, Any] = field(default_factory=dict)
    # The fields of `input_model` whose column has another name.
    columns_by_input: Mapping[str, str] = field(default_factory=lambda: {"photos": "photo_ids"})
    # The POIs that its title, its form or its children read from `References.pois`.
    referenced_poi_type: PoiType | None = None
    writer: RecordWriter = field(default_factory=RecordWriter)
    # A record's page lists the records of `children` whose `parent_column` holds its id.
    children: tuple["Entity", ...] = ()
    parent_column: str | None = None
    # Only the import creates such a record, and it cannot be archived.
    is_singleton: bool = False

    @property
    def path(self) -> str:
        return f"{CATALOGUE_PATH}/records/{self.slug}"

    def build_record_path(self, record_id: str) -> str:
        return f"{self.path}/{record_id}/edit"

    def describe_record(self, record: EditableRecord, references: References) -> str:
        return f"{self.singular} “{self.get_title(record, references)}”"
