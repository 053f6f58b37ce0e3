"""The import steps of the catalogue. Records that the files do not mention are left alone."""

from datetime import datetime, timedelta
from typing import Any

from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.catalogue import models
from marvento.catalogue.editing import set_park_hours
from marvento.catalogue.import_files import CatalogueFiles, read_catalogue_files
from marvento.catalogue.import_locations import Locations
from marvento.catalogue.import_photos import PhotoImport
from marvento.catalogue.inputs import OpeningInput, PromotionInput
from marvento.clock import get_local_date
from marvento.database import notify_change
from marvento.importing.dated_values import DatedTable, select_writable_dates
from marvento.importing.records import Row, save_rows
from marvento.importing.source import ImportSource, SourceRecord

UNDATED_PROMOTION_VALIDITY = timedelta(days=90)
FILE_ONLY_FIELDS = {"photo", "photos", "restaurant_id"}

PARK_DAYS = DatedTable(
    model=models.ParkDay,
    subject_column="park_id",
    get_subject=lambda opening: opening.park_id,
    value_columns=("open_time", "close_time"),
    schedule_slug="calendar",
    allows_deletion=True,
)


async def import_records(session: AsyncSession, source: ImportSource, now: datetime) -> None:
    files = read_catalogue_files(source)
    photos = PhotoImport(source)
    rows_by_model = create_rows(files, Locations(source), photos, now)
    await photos.store_new_photos(session)
    if source.issues:
        return
    for model, rows in rows_by_model.items():
        await save_rows(session, source, model, rows, now)
    await notify_change(session, models.CATALOGUE_TOPIC)


async def import_calendar(session: AsyncSession, source: ImportSource, now: datetime) -> None:
    """Open the dates in calendar.toml. Where ranges overlap, the later record wins."""
    records = source.read_records("calendar.toml", "openings", OpeningInput, is_required=False)
    for record in records:
        source.check_reference(record, "park_id", "parks", record.value.park_id)
    if source.issues:
        return
    for record, dates in await select_writable_dates(session, source, PARK_DAYS, records):
        opening = record.value
        await set_park_hours(session, opening.park_id, dates, opening.open_time, opening.close_time)


def create_row(record: SourceRecord[Any], **values: Any) -> Row:
    return Row(record, {**record.value.model_dump(exclude=FILE_ONLY_FIELDS), **values})


def create_promotion_row(
    record: SourceRecord[PromotionInput], photos: PhotoImport, now: datetime
) -> Row:
    """An undated promotion keeps its stored dates, or starts today."""
    row = create_row(record, photo_id=photos.add_photo(record, "photo", record.value.photo))
    if record.value.valid_from is not None:
        return row
    today = get_local_date(now)
    validity = {"valid_from": today, "valid_to": today + UNDATED_PROMOTION_VALIDITY}
    values = {name: value for name, value in row.values.items() if name not in validity}
    return Row(record, values, defaults=validity)


def create_rows(
    files: CatalogueFiles, locations: Locations, photos: PhotoImport, now: datetime
) -> dict[type[models.EditableRecord], list[Row]]:
    """Return the column values of each table, with referenced tables first."""
    return {
        models.Park: [
            create_row(
                park,
                photo_ids=photos.add_photos(park),
                **locations.get_columns(park, "park_center", "center_"),
                **locations.get_columns(park, "park_entrance", "entrance_"),
            )
            for park in files.parks
        ],
        models.Zone: [create_row(zone) for zone in files.zones],
        models.Hotel: [
            create_row(
                hotel, photo_ids=photos.add_photos(hotel), **locations.get_columns(hotel, "hotel")
            )
            for hotel in files.hotels
        ],
        models.RoomType: [
            create_row(
                room_type,
                hotel_id=files.hotel_ids_by_room_type[room_type.value.id],
                photo_ids=photos.add_photos(room_type),
            )
            for room_type in files.room_types
        ],
        models.Poi: [
            create_row(poi, photo_ids=photos.add_photos(poi), **locations.get_columns(poi, "poi"))
            for poi in files.pois
        ],
        models.Menu: [create_row(menu, id=menu.value.restaurant_id) for menu in files.menus],
        models.Promotion: [
            create_promotion_row(promotion, photos, now) for promotion in files.promotions
        ],
        models.Resort: [create_row(resort, id=models.RESORT_ID) for resort in files.resorts],
    }
