"""The import steps of the catalogue. Records that the files do not mention are left alone."""

from datetime import datetime, timedelta
from typing import Any

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.catalogue import models
from marvento.catalogue.editing import apply_values, set_park_hours
from marvento.catalogue.import_files import CatalogueFiles, read_catalogue_files
from marvento.catalogue.import_locations import Locations
from marvento.catalogue.import_photos import PhotoImport
from marvento.catalogue.inputs import OpeningInput
from marvento.clock import get_local_date
from marvento.database import notify_change
from marvento.importing.source import ImportSource, SourceRecord

UNDATED_PROMOTION_VALIDITY = timedelta(days=90)
FILE_ONLY_FIELDS = {"photo", "photos", "restaurant_id"}

Row = dict[str, Any]


async def import_records(session: AsyncSession, source: ImportSource, now: datetime) -> None:
    files = read_catalogue_files(source)
    photos = PhotoImport(source)
    rows_by_model = create_rows(files, Locations(source), photos)
    await photos.store_new_photos(session)
    if source.issues:
        return
    for model, rows in rows_by_model.items():
        await save_rows(session, model, rows, now)
    await notify_change(session, models.CATALOGUE_TOPIC)


async def import_calendar(session: AsyncSession, source: ImportSource, now: datetime) -> None:
    """Open the dates in calendar.toml. Where ranges overlap, the later record wins."""
    records = source.read_records("calendar.toml", "openings", OpeningInput, is_required=False)
    for record in records:
        source.check_reference(record, "park_id", "parks", record.value.park_id)
    if source.issues:
        return
    for opening in (record.value for record in records):
        await set_park_hours(
            session, opening.park_id, opening.list_dates(), opening.open_time, opening.close_time
        )


def create_row(record: SourceRecord[Any], **values: Any) -> Row:
    return {**record.value.model_dump(exclude=FILE_ONLY_FIELDS), **values}


def create_rows(
    files: CatalogueFiles, locations: Locations, photos: PhotoImport
) -> dict[type[models.EditableRecord], list[Row]]:
    """Return the column values of each table, with referenced tables first."""
    return {
        models.Park: [
            create_row(park, photo_ids=photos.add_photos(park))
            | locations.get_columns(park, "park_center", "center_")
            | locations.get_columns(park, "park_entrance", "entrance_")
            for park in files.parks
        ],
        models.Zone: [create_row(zone) for zone in files.zones],
        models.Hotel: [
            create_row(hotel, photo_ids=photos.add_photos(hotel))
            | locations.get_columns(hotel, "hotel")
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
            create_row(poi, photo_ids=photos.add_photos(poi)) | locations.get_columns(poi, "poi")
            for poi in files.pois
        ],
        models.Menu: [create_row(menu, id=menu.value.restaurant_id) for menu in files.menus],
        models.Promotion: [
            create_row(
                promotion, photo_id=photos.add_photo(promotion, "photo", promotion.value.photo)
            )
            for promotion in files.promotions
        ],
        models.Resort: [create_row(resort, id=models.RESORT_ID) for resort in files.resorts],
    }


async def save_rows(
    session: AsyncSession, model: type[models.EditableRecord], rows: list[Row], now: datetime
) -> None:
    statement = select(model).order_by(col(model.id)).with_for_update(key_share=True)
    stored_records = {record.id: record for record in await session.exec(statement)}
    for sort_order, row in enumerate(rows):
        record = stored_records.get(row["id"])
        values = {**row, "sort_order": sort_order}
        if model is models.Promotion and row["valid_from"] is None:
            values |= get_default_validity(record, now)
        if record:
            apply_values(record, values, now)
        else:
            session.add(model(**values, updated_at=now))
    await session.flush()


def get_default_validity(stored_record: models.EditableRecord | None, now: datetime) -> Row:
    """An undated promotion keeps its stored dates, or starts today."""
    if stored_record:
        return stored_record.model_dump(include={"valid_from", "valid_to"})
    today = get_local_date(now)
    return {"valid_from": today, "valid_to": today + UNDATED_PROMOTION_VALIDITY}
