"""The records that other records refer to, and the select options that are made of them."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any, NamedTuple

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.catalogue.enums import PoiType
from marvento.catalogue.models import Hotel, Park, Poi, RoomType, Zone
from marvento.catalogue.queries import RecordT
from marvento.i18n import TranslatedText
from marvento.staff.formatting import translate_to_english


class PoiReference(NamedTuple):
    """The columns that an option or a title needs. Whole POIs are many times slower to load."""

    id: str
    name: TranslatedText
    is_archived: bool
    park_id: str | None
    zone_id: str | None
    hotel_id: str | None


NamedRecord = Park | Zone | Hotel | RoomType | Poi | PoiReference
Values = dict[str, Any]


@dataclass(frozen=True)
class References:
    """Records by id, archived ones included."""

    parks: dict[str, Park]
    zones: dict[str, Zone]
    hotels: dict[str, Hotel]
    room_types: dict[str, RoomType]
    # Only those of the entity's `referenced_poi_type`.
    pois: dict[str, PoiReference]


@dataclass(frozen=True)
class Option:
    """A choice in a select field. Choosing it sets the columns in `values`."""

    key: str
    label: str
    values: Values
    is_archived: bool = False

    def matches_values(self, values: Mapping[str, Any]) -> bool:
        return self.values.items() <= values.items()


async def load_records(
    session: AsyncSession, model: type[RecordT], **column_values: Any
) -> dict[str, RecordT]:
    statement = select(model).filter_by(**column_values)
    records = await session.exec(statement.order_by(col(model.sort_order), col(model.id)))
    return {record.id: record for record in records}


async def load_poi_references(session: AsyncSession, poi_type: PoiType) -> dict[str, PoiReference]:
    statement = (
        select(*(getattr(Poi, name) for name in PoiReference._fields))
        .where(Poi.type == poi_type)
        .order_by(col(Poi.sort_order), col(Poi.id))
    )
    return {row.id: PoiReference(*row) for row in await session.exec(statement)}


async def load_references(session: AsyncSession, poi_type: PoiType | None = None) -> References:
    return References(
        parks=await load_records(session, Park),
        zones=await load_records(session, Zone),
        hotels=await load_records(session, Hotel),
        room_types=await load_records(session, RoomType),
        pois=await load_poi_references(session, poi_type) if poi_type else {},
    )


def get_name(record: NamedRecord) -> str:
    return translate_to_english(record.name)


def list_record_options(records: Mapping[str, NamedRecord], column: str) -> list[Option]:
    return [
        Option(record.id, get_name(record), {column: record.id}, record.is_archived)
        for record in records.values()
    ]


def list_park_options(references: References) -> list[Option]:
    return list_record_options(references.parks, "park_id")
