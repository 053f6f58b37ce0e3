"""Hotels and their room types."""

from typing import ClassVar

from marvento.catalogue.enums import Amenity
from marvento.catalogue.inputs import HotelInput, RoomTypeInput
from marvento.catalogue.models import Hotel, RoomType
from marvento.staff.catalogue import fields
from marvento.staff.catalogue.composite_fields import PhotosField, PositionField, ReferenceField
from marvento.staff.catalogue.fields import INTEGER, ParsedField
from marvento.staff.catalogue.records.entity import Entity, FieldGroups, RecordForm
from marvento.staff.catalogue.references import References, get_name, list_record_options
from marvento.staff.formatting import format_count


class HotelForm(RecordForm):
    groups: ClassVar[FieldGroups] = {
        "Text": ("name", "tagline", "description"),
        "Details": ("stars", "walk_minutes_to_gates", "amenities"),
        "Photos": ("photos",),
        "Location": ("position",),
    }

    name = fields.create_proper_name_field()
    tagline = fields.create_short_text_field("Tagline")
    description = fields.create_long_text_field("Description")
    stars = ParsedField("Stars", INTEGER)
    walk_minutes_to_gates = ParsedField("Walk to the gates", INTEGER, description="Minutes.")
    amenities = fields.create_enum_list_field("Amenities", Amenity)
    photos = PhotosField("Photos")
    position = PositionField("Position")


class RoomTypeForm(RecordForm):
    groups: ClassVar[FieldGroups] = {
        "Text": ("name", "description"),
        "Details": ("hotel_id", "size_square_metres"),
        "Occupancy": ("max_adults", "max_children", "max_guests"),
        "Photos": ("photos",),
    }

    name = fields.create_short_text_field("Name")
    description = fields.create_long_text_field("Description")
    hotel_id = ReferenceField(
        "Hotel",
        lambda references: list_record_options(references.hotels, "hotel_id"),
        is_fixed=True,
    )
    size_square_metres = ParsedField("Size", INTEGER, description="Square metres.")
    max_adults = ParsedField("Adults", INTEGER, description="At most.")
    max_children = ParsedField("Children", INTEGER, description="At most.")
    max_guests = ParsedField("Guests in all", INTEGER, description="At most.")
    photos = PhotosField("Photos")


def summarize_room_type(room_type: RoomType, references: References) -> str:
    return f"{get_name(references.hotels[room_type.hotel_id])} · Sleeps {room_type.max_guests}"


ROOM_TYPES = Entity(
    slug="rooms",
    singular="room",
    plural="Rooms",
    icon="bed",
    model=RoomType,
    input_model=RoomTypeInput,
    form_class=RoomTypeForm,
    get_summary=summarize_room_type,
    parent_column="hotel_id",
)
HOTELS = Entity(
    slug="hotels",
    singular="hotel",
    plural="Hotels",
    icon="buildings",
    model=Hotel,
    input_model=HotelInput,
    form_class=HotelForm,
    get_summary=lambda hotel, _: format_count(hotel.stars, "star"),
    children=(ROOM_TYPES,),
)
