"""Reads the catalogue's TOML files and checks the references between their records."""

from dataclasses import dataclass
from typing import Any

from marvento.catalogue.enums import PoiType, PromotionTargetType
from marvento.catalogue.inputs import (
    HotelInput,
    MenuInput,
    ParkInput,
    PoiInput,
    PromotionInput,
    ResortInput,
    RoomTypeInput,
    ZoneInput,
)
from marvento.importing.source import ImportSource, ModelT, SourceRecord

TABLE_BY_TARGET_TYPE = {
    PromotionTargetType.TICKET: "parks",
    PromotionTargetType.HOTEL: "hotels",
    PromotionTargetType.RESTAURANT: "pois",
}


@dataclass(frozen=True)
class CatalogueFiles:
    resorts: list[SourceRecord[ResortInput]]
    parks: list[SourceRecord[ParkInput]]
    zones: list[SourceRecord[ZoneInput]]
    hotels: list[SourceRecord[HotelInput]]
    room_types: list[SourceRecord[RoomTypeInput]]
    pois: list[SourceRecord[PoiInput]]
    menus: list[SourceRecord[MenuInput]]
    promotions: list[SourceRecord[PromotionInput]]
    hotel_ids_by_room_type: dict[str, str]


def read_catalogue_files(source: ImportSource) -> CatalogueFiles:
    parks = source.read_tables("parks.toml", "parks", "zones")
    hotels = source.read_tables("hotels.toml", "hotels", is_required=False).get("hotels", [])
    room_types, hotel_ids_by_room_type = extract_room_types(source, hotels)
    files = CatalogueFiles(
        resorts=read_whole_files(source, ["resort.toml"], ResortInput),
        parks=source.validate_records("parks.toml", "parks", parks.get("parks", []), ParkInput),
        zones=source.validate_records("parks.toml", "zones", parks.get("zones", []), ZoneInput),
        hotels=source.validate_records("hotels.toml", "hotels", hotels, HotelInput),
        room_types=room_types,
        pois=[
            record
            for file in source.list_files("pois/*.toml")
            for record in source.read_records(file, "pois", PoiInput)
        ],
        menus=read_whole_files(source, source.list_files("menus/*.toml"), MenuInput),
        promotions=source.read_records(
            "promotions.toml", "promotions", PromotionInput, is_required=False
        ),
        hotel_ids_by_room_type=hotel_ids_by_room_type,
    )
    for records in (files.room_types, files.pois, files.promotions):
        for record in records:
            for field_name, message in record.value.find_problems():
                source.report_field(record, field_name, message)
    check_references(source, files)
    check_restaurant_references(source, files)
    return files


def read_whole_files(
    source: ImportSource, files: list[str], model: type[ModelT]
) -> list[SourceRecord[ModelT]]:
    """Read files that each hold one record in their top-level keys."""
    documents = {file: source.read_toml(file) for file in files}
    return [
        record
        for file, document in documents.items()
        if document is not None and (record := source.validate(file, "", document, model))
    ]


def extract_room_types(
    source: ImportSource, hotels: Any
) -> tuple[list[SourceRecord[RoomTypeInput]], dict[str, str]]:
    """Remove the nested room types from `hotels`, so that their errors name their own ids."""
    records, hotel_ids = [], {}
    for hotel in hotels if isinstance(hotels, list) else ():
        items = hotel.pop("room_types", []) if isinstance(hotel, dict) else []
        for record in source.validate_records("hotels.toml", "room_types", items, RoomTypeInput):
            records.append(record)
            hotel_ids[record.value.id] = hotel.get("id")
    return records, hotel_ids


def check_references(source: ImportSource, files: CatalogueFiles) -> None:
    for resort in files.resorts:
        for name in ("lost_child_poi_id", "first_aid_poi_id"):
            source.check_reference(resort, name, "pois", getattr(resort.value, name))
    for zone in files.zones:
        source.check_reference(zone, "park_id", "parks", zone.value.park_id)
    park_ids_by_zone = {zone.value.id: zone.value.park_id for zone in files.zones}
    for record in files.pois:
        poi = record.value
        source.check_reference(record, "park_id", "parks", poi.park_id)
        source.check_reference(record, "zone_id", "zones", poi.zone_id)
        source.check_reference(record, "hotel_id", "hotels", poi.hotel_id)
        zone_park_id = park_ids_by_zone.get(poi.zone_id or "", poi.park_id)
        if zone_park_id != poi.park_id:
            source.report_field(record, "zone_id", f"{poi.zone_id!r} is in park {zone_park_id!r}")
    for promotion in files.promotions:
        if table := TABLE_BY_TARGET_TYPE.get(promotion.value.target_type):
            source.check_reference(promotion, "target_id", table, promotion.value.target_id)


def check_restaurant_references(source: ImportSource, files: CatalogueFiles) -> None:
    other_poi_ids = {poi.value.id for poi in files.pois if poi.value.type != PoiType.RESTAURANT}
    for menu in files.menus:
        restaurant_id = menu.value.restaurant_id
        source.declare_id(menu.file, menu.label, "menus", restaurant_id)
        source.check_reference(menu, "restaurant_id", "pois", restaurant_id)
        if restaurant_id in other_poi_ids:
            source.report_field(menu, "restaurant_id", f"{restaurant_id!r} is not a restaurant")
    for promotion in files.promotions:
        target_type, target_id = promotion.value.target_type, promotion.value.target_id
        if target_type is PromotionTargetType.RESTAURANT and target_id in other_poi_ids:
            source.report_field(promotion, "target_id", f"{target_id!r} is not a restaurant")
