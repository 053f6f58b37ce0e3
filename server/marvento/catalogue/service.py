"""Builds the catalogue that visitors see."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any, TypeVar

from sqlmodel import SQLModel, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.catalogue import models, schemas
from marvento.catalogue.enums import PromotionTargetType
from marvento.catalogue.photos import get_photo_path, list_photo_paths
from marvento.catalogue.queries import list_active, list_park_days, list_visible_pois
from marvento.clock import get_local_date, get_service_date
from marvento.errors import ServiceUnavailableError
from marvento.hotels.offers import load_from_prices
from marvento.i18n import Locale, translate_text
from marvento.schemas import ApiModel
from marvento.snapshots import SnapshotSource

SchemaT = TypeVar("SchemaT", bound=ApiModel)


def localize_record(
    schema: type[SchemaT], record: SQLModel, locale: Locale, **computed_values: Any
) -> SchemaT:
    """Convert `record` to `schema`, with its text in `locale` and its photo ids as paths."""
    values = {
        name: translate_text(value, locale) if isinstance(value, dict) else value
        for name, value in record.model_dump().items()
    }
    photos = list_photo_paths(values.get("photo_ids", ()))
    return schema.model_validate({**values, "photos": photos, **computed_values})


async def load_catalogue(session: AsyncSession, now: datetime, locale: Locale) -> schemas.Catalogue:
    resort = await session.get(models.Resort, models.RESORT_ID)
    if resort is None:
        raise ServiceUnavailableError(
            "The catalogue is empty; run `marvento import-catalogue`.", retry_after_seconds=60
        )
    parks = await load_parks(session, now, locale)
    zones = await load_zones(session, parks, locale)
    hotels = await load_hotels(session, now, locale)
    pois = await load_pois(session, zones, hotels, locale)
    catalogue = schemas.Catalogue(
        locale=locale,
        resort=localize_record(schemas.Resort, resort, locale),
        parks=parks,
        zones=zones,
        pois=pois,
        hotels=hotels,
        menus=await load_menus(session, pois, locale),
        promotions=await load_promotions(session, now, parks, hotels, pois, locale),
        notices=await load_notices(session, now, locale),
        photo_colors={},
    )
    catalogue.photo_colors = await load_photo_colors(session, catalogue)
    return catalogue


async def load_parks(session: AsyncSession, now: datetime, locale: Locale) -> list[schemas.Park]:
    park_days = await list_park_days(session, get_service_date(now))
    parks = []
    for park in await list_active(session, models.Park):
        hours = [day for day in park_days if day.park_id == park.id]
        dates = [day.date for day in hours]
        parks.append(localize_record(schemas.Park, park, locale, hours=hours, date_open=dates))
    return parks


async def load_zones(
    session: AsyncSession, parks: Sequence[schemas.Park], locale: Locale
) -> list[schemas.Zone]:
    park_ids = {park.id for park in parks}
    return [
        localize_record(schemas.Zone, zone, locale)
        for zone in await list_active(session, models.Zone)
        if zone.park_id in park_ids
    ]


async def load_hotels(session: AsyncSession, now: datetime, locale: Locale) -> list[schemas.Hotel]:
    room_types = await list_active(session, models.RoomType)
    from_prices = await load_from_prices(session, now)
    return [
        localize_record(
            schemas.Hotel,
            hotel,
            locale,
            from_price_cents=from_prices.get(hotel.id),
            room_types=[
                localize_record(schemas.RoomType, room_type, locale)
                for room_type in room_types
                if room_type.hotel_id == hotel.id
            ],
        )
        for hotel in await list_active(session, models.Hotel)
    ]


async def load_pois(
    session: AsyncSession,
    zones: Sequence[schemas.Zone],
    hotels: Sequence[schemas.Hotel],
    locale: Locale,
) -> list[schemas.Poi]:
    zone_names: dict[str | None, str] = {zone.id: zone.name for zone in zones}
    hotel_names: dict[str | None, str] = {hotel.id: hotel.name for hotel in hotels}
    return [
        localize_record(
            schemas.Poi,
            poi,
            locale,
            zone=zone_names.get(poi.zone_id) or hotel_names.get(poi.hotel_id, ""),
            table_service=poi.table_service,
        )
        for poi in await list_visible_pois(session)
    ]


async def load_menus(
    session: AsyncSession, pois: Sequence[schemas.Poi], locale: Locale
) -> list[schemas.Menu]:
    poi_ids = {poi.id for poi in pois}
    return [
        schemas.Menu(
            restaurant_id=menu.id,
            sections=[localize_menu_section(section, locale) for section in menu.sections],
        )
        for menu in await list_active(session, models.Menu)
        if menu.id in poi_ids
    ]


def localize_menu_section(section: models.StoredMenuSection, locale: Locale) -> schemas.MenuSection:
    items = [
        schemas.MenuItem(
            name=translate_text(item["name"], locale),
            description=translate_text(item["description"], locale),
            price_cents=item["price_cents"],
            allergens=item["allergens"],
        )
        for item in section["items"]
    ]
    return schemas.MenuSection(title=translate_text(section["title"], locale), items=items)


async def load_promotions(
    session: AsyncSession,
    now: datetime,
    parks: Sequence[schemas.Park],
    hotels: Sequence[schemas.Hotel],
    pois: Sequence[schemas.Poi],
    locale: Locale,
) -> list[schemas.Promotion]:
    """Return the promotions that are valid today and whose target is still visible."""
    today = get_local_date(now)
    target_ids = {
        PromotionTargetType.TICKET: {park.id for park in parks},
        PromotionTargetType.HOTEL: {hotel.id for hotel in hotels},
        PromotionTargetType.RESTAURANT: {poi.id for poi in pois},
    }
    return [
        localize_record(
            schemas.Promotion, promotion, locale, image_url=get_photo_path(promotion.photo_id)
        )
        for promotion in await list_active(session, models.Promotion)
        if promotion.valid_from <= today <= promotion.valid_to
        and promotion.target_id in {None, *target_ids.get(promotion.target_type, ())}
    ]


async def load_notices(
    session: AsyncSession, now: datetime, locale: Locale
) -> list[schemas.Notice]:
    statement = (
        select(models.Notice)
        .where(models.Notice.expires_at > now)
        .order_by(col(models.Notice.created_at).desc(), col(models.Notice.id))
    )
    return [
        localize_record(schemas.Notice, notice, locale) for notice in await session.exec(statement)
    ]


async def load_photo_colors(session: AsyncSession, catalogue: schemas.Catalogue) -> dict[str, str]:
    used_paths = {
        *(path for park in catalogue.parks for path in park.photos),
        *(path for poi in catalogue.pois for path in poi.photos),
        *(path for hotel in catalogue.hotels for path in hotel.photos),
        *(path for hotel in catalogue.hotels for room in hotel.room_types for path in room.photos),
        *(promotion.image_url for promotion in catalogue.promotions),
    }
    rows = await session.exec(select(models.Photo.id, models.Photo.dominant_color))
    colors = {get_photo_path(photo_id): color for photo_id, color in rows}
    return {path: colors[path] for path in sorted(used_paths & colors.keys())}


CATALOGUE_SNAPSHOT = SnapshotSource(topics=(models.CATALOGUE_TOPIC,), load=load_catalogue)
