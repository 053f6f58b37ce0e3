"""The resort's details, its parks and their zones."""

from collections.abc import Callable
from datetime import datetime
from typing import ClassVar

from sqlmodel.ext.asyncio.session import AsyncSession
from wtforms import StringField
from wtforms.widgets import TelInput

from marvento.catalogue.enums import ParkKind, PoiType
from marvento.catalogue.inputs import ParkInput, ResortInput, ZoneInput
from marvento.catalogue.models import Park, Poi, Resort, Zone
from marvento.staff.catalogue import fields
from marvento.staff.catalogue.composite_fields import PhotosField, PositionField, ReferenceField
from marvento.staff.catalogue.entities.pois import format_area
from marvento.staff.catalogue.records.entity import Entity, FieldGroups, RecordForm, RecordWriter
from marvento.staff.catalogue.references import (
    Option,
    References,
    Values,
    get_name,
    list_park_options,
    load_records,
)
from marvento.staff.catalogue.validation import RefusedValueError
from marvento.staff.formatting import format_count, format_label
from marvento.staff.forms import create_email_field, require_value


def create_service_lister(column: str) -> Callable[[References], list[Option]]:
    def list_service_options(references: References) -> list[Option]:
        return [
            Option("-", "None", {column: None}),
            *(
                Option(
                    poi.id,
                    f"{get_name(poi)} · {format_area(poi, references)}",
                    {column: poi.id},
                    poi.is_archived,
                )
                for poi in references.pois.values()
            ),
        ]

    return list_service_options


class ResortForm(RecordForm):
    groups: ClassVar[FieldGroups] = {
        "Contact": ("name", "phone", "email", "address"),
        "Help for visitors": ("lost_child_poi_id", "first_aid_poi_id"),
    }

    name = StringField("Name", [require_value()])
    phone = StringField("Phone", [require_value()], widget=TelInput())
    email = create_email_field("Email")
    address = fields.create_long_text_field("Address")
    lost_child_poi_id = ReferenceField(
        "Lost children’s meeting point", create_service_lister("lost_child_poi_id")
    )
    first_aid_poi_id = ReferenceField("Main first aid", create_service_lister("first_aid_poi_id"))


class ParkForm(RecordForm):
    groups: ClassVar[FieldGroups] = {
        "Text": ("name", "description"),
        "Details": ("kind", "open_time", "close_time"),
        "Photos": ("photos",),
        "Location": ("center", "entrance"),
    }

    name = fields.create_proper_name_field()
    description = fields.create_long_text_field("Description")
    kind = fields.create_enum_field("Kind of park", ParkKind)
    open_time = fields.ParsedField(
        "Usually opens", fields.TIME, description="The opening calendar sets each day’s hours."
    )
    close_time = fields.ParsedField("Usually closes", fields.TIME)
    photos = PhotosField("Photos")
    center = PositionField("Centre of the park", "center_")
    entrance = PositionField("Entrance", "entrance_")


class ZoneForm(RecordForm):
    groups: ClassVar[FieldGroups] = {"Details": ("park_id", "name")}

    park_id = ReferenceField("Park", list_park_options, is_fixed=True)
    name = fields.create_proper_name_field()


class ZoneWriter(RecordWriter):
    async def update_record(
        self, session: AsyncSession, record: Zone, values: Values, version: int, now: datetime
    ) -> None:
        """Refuses to archive a zone in use, whose POIs the app would show without a zone name."""
        if values.get("is_archived"):
            pois = await load_records(session, Poi, zone_id=record.id, is_archived=False)
            if pois:
                message = f"Move or archive the {format_count(len(pois), 'place')} in this zone."
                raise RefusedValueError("is_archived", message)
        await super().update_record(session, record, values, version, now)


RESORT = Entity(
    slug="resort",
    singular="resort",
    plural="Resort details",
    icon="info",
    model=Resort,
    input_model=ResortInput,
    form_class=ResortForm,
    get_title=lambda resort, _: resort.name,
    get_summary=lambda resort, _: resort.phone,
    referenced_poi_type=PoiType.SERVICE,
    is_singleton=True,
)
ZONES = Entity(
    slug="zones",
    singular="zone",
    plural="Zones",
    icon="map-point",
    model=Zone,
    input_model=ZoneInput,
    form_class=ZoneForm,
    get_summary=lambda zone, references: get_name(references.parks[zone.park_id]),
    writer=ZoneWriter(),
    parent_column="park_id",
)
PARKS = Entity(
    slug="parks",
    singular="park",
    plural="Parks",
    icon="map",
    model=Park,
    input_model=ParkInput,
    form_class=ParkForm,
    get_summary=lambda park, _: f"{format_label(park.kind)} park",
    children=(ZONES,),
)
