"""Points of interest. Each type is its own entity, so that a form has only fields that apply."""

from typing import ClassVar

from wtforms import BooleanField

from marvento.catalogue import enums
from marvento.catalogue.enums import PoiType
from marvento.catalogue.inputs import PoiInput
from marvento.catalogue.models import Poi
from marvento.staff.catalogue import fields
from marvento.staff.catalogue.composite_fields import PhotosField, PositionField, ReferenceField
from marvento.staff.catalogue.entities.menus import MENUS
from marvento.staff.catalogue.entities.table_services import TABLE_SERVICES
from marvento.staff.catalogue.fields import INTEGER, TIME, ParsedField
from marvento.staff.catalogue.records.entity import Entity, FieldGroups, RecordForm
from marvento.staff.catalogue.references import Option, PoiReference, References, get_name

OUTSIDE_LABEL = "Outside the parks and hotels"
NO_AREA = {"park_id": None, "zone_id": None, "hotel_id": None}


def list_area_options(references: References) -> list[Option]:
    zone_options = [
        Option(
            f"zone:{zone.id}",
            f"{get_name(park)} · {get_name(zone)}",
            {**NO_AREA, "park_id": park.id, "zone_id": zone.id},
            zone.is_archived or park.is_archived,
        )
        for park in references.parks.values()
        for zone in references.zones.values()
        if zone.park_id == park.id
    ]
    hotel_options = [
        Option(
            f"hotel:{hotel.id}",
            get_name(hotel),
            {**NO_AREA, "hotel_id": hotel.id},
            hotel.is_archived,
        )
        for hotel in references.hotels.values()
    ]
    return [*zone_options, *hotel_options, Option("outside", OUTSIDE_LABEL, {**NO_AREA})]


def format_area(poi: Poi | PoiReference, references: References) -> str:
    areas = (
        references.parks.get(poi.park_id or ""),
        references.zones.get(poi.zone_id or ""),
        references.hotels.get(poi.hotel_id or ""),
    )
    return " · ".join(get_name(area) for area in areas if area) or OUTSIDE_LABEL


def create_groups(*detail_names: str) -> FieldGroups:
    return {
        "Text": ("name", "description"),
        "Details": detail_names,
        "Photos": ("photos",),
        "Location": ("area", "position"),
        "Opening hours": ("open_time", "close_time"),
        "Features": ("is_headline", "is_step_free", "is_indoor", "is_good_with_children"),
    }


class PoiForm(RecordForm):
    name = fields.create_proper_name_field()
    description = fields.create_long_text_field("Description")
    photos = PhotosField("Photos")
    area = ReferenceField("Zone or hotel", list_area_options)
    position = PositionField("Position")
    open_time = ParsedField("Opens", TIME, description="Leave both empty to follow the park.")
    close_time = ParsedField("Closes", TIME)
    is_headline = BooleanField("Featured")
    is_step_free = BooleanField("Step-free")
    is_indoor = BooleanField("Indoors")
    is_good_with_children = BooleanField("Good with children")


class AttractionForm(PoiForm):
    groups: ClassVar[FieldGroups] = create_groups(
        "intensity",
        "duration_minutes",
        "typical_wait_minutes",
        "min_height_cm",
        "min_height_alone_cm",
        "max_height_cm",
        "has_feed",
    )

    intensity = fields.create_enum_field("Intensity", enums.Intensity)
    duration_minutes = ParsedField("Ride length", INTEGER, description="Minutes. Optional.")
    typical_wait_minutes = ParsedField("Typical wait", INTEGER, description="Minutes. Optional.")
    min_height_cm = ParsedField("Minimum height", INTEGER, description="Centimetres. Optional.")
    min_height_alone_cm = ParsedField(
        "Height to ride alone", INTEGER, description="Centimetres. Optional."
    )
    max_height_cm = ParsedField("Maximum height", INTEGER, description="Centimetres. Optional.")
    has_feed = BooleanField("Its ride system sends waits")


class ShowForm(PoiForm):
    groups: ClassVar[FieldGroups] = create_groups("show_category", "duration_minutes", "show_times")

    show_category = fields.create_enum_field("Category", enums.ShowCategory)
    duration_minutes = ParsedField("Length", INTEGER, description="Minutes. Optional.")
    show_times = ParsedField("Show times", fields.TIMES, description="Daily, as 12:00, 16:30.")


class RestaurantForm(PoiForm):
    groups: ClassVar[FieldGroups] = create_groups("cuisine", "service_type", "dietary_options")

    cuisine = fields.create_enum_field("Cuisine", enums.Cuisine)
    service_type = fields.create_enum_field(
        "Service", enums.ServiceType, description="Only “Table” takes bookings."
    )
    dietary_options = fields.create_enum_list_field("Dietary options", enums.DietaryOption)


class ShopForm(PoiForm):
    groups: ClassVar[FieldGroups] = create_groups("shop_category")

    shop_category = fields.create_enum_field("Category", enums.ShopCategory)


class ServiceForm(PoiForm):
    groups: ClassVar[FieldGroups] = create_groups("service_kind")

    service_kind = fields.create_enum_field("Kind of service", enums.ServiceKind)


def create_poi_entity(
    poi_type: PoiType, icon: str, form_class: type[PoiForm], children: tuple[Entity, ...] = ()
) -> Entity:
    return Entity(
        slug=f"{poi_type}s",
        singular=poi_type.value,
        plural=f"{poi_type.capitalize()}s",
        icon=icon,
        model=Poi,
        input_model=PoiInput,
        form_class=form_class,
        get_summary=format_area,
        fixed_values={"type": poi_type},
        referenced_poi_type=poi_type if children else None,
        children=children,
    )


ATTRACTIONS = create_poi_entity(PoiType.ATTRACTION, "ferris-wheel", AttractionForm)
SHOWS = create_poi_entity(PoiType.SHOW, "masks", ShowForm)
RESTAURANTS = create_poi_entity(
    PoiType.RESTAURANT, "chef-hat", RestaurantForm, (MENUS, TABLE_SERVICES)
)
SHOPS = create_poi_entity(PoiType.SHOP, "shop", ShopForm)
SERVICES = create_poi_entity(PoiType.SERVICE, "bell", ServiceForm)
