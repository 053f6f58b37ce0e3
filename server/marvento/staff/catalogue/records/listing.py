"""The rows of a record list."""

import math
from dataclasses import dataclass
from enum import StrEnum, auto
from typing import Any

from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import class_mapper
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.catalogue.models import EditableRecord
from marvento.staff.catalogue.records.conditions import match_search, match_untranslated
from marvento.staff.catalogue.records.entity import Entity
from marvento.staff.catalogue.references import References, load_records, load_references
from marvento.staff.catalogue.translations import list_missing_languages

PAGE_SIZE = 25


class ListFilter(StrEnum):
    ACTIVE = auto()
    UNTRANSLATED = auto()
    ARCHIVED = auto()


@dataclass(frozen=True)
class RecordRow:
    path: str
    title: str
    summary: str
    photo_id: str | None
    is_archived: bool
    missing_languages: list[str]


@dataclass(frozen=True)
class ListPage:
    rows: list[RecordRow]
    number: int
    page_count: int
    # The number of records that match the search, under each filter.
    counts: dict[ListFilter, int]


def create_row(entity: Entity, record: EditableRecord, references: References) -> RecordRow:
    values = record.model_dump(warnings=False)
    return RecordRow(
        path=entity.build_record_path(record.id),
        title=entity.get_title(record, references),
        summary=entity.get_summary(record, references),
        photo_id=next(iter(values.get("photo_ids", ())), values.get("photo_id")),
        is_archived=record.is_archived,
        missing_languages=list_missing_languages(values),
    )


async def list_rows(
    session: AsyncSession, entity: Entity, references: References, **column_values: Any
) -> list[RecordRow]:
    records = await load_records(session, entity.model, **entity.fixed_values, **column_values)
    return [create_row(entity, record, references) for record in records.values()]


async def load_page(
    session: AsyncSession, entity: Entity, query: str, list_filter: ListFilter, page_number: int
) -> ListPage:
    """A `page_number` past the end gives the last page."""
    ids_by_filter = await find_record_ids(session, entity, query)
    page_count = max(1, math.ceil(len(ids_by_filter[list_filter]) / PAGE_SIZE))
    page_number = min(page_number, page_count)
    page_ids = ids_by_filter[list_filter][(page_number - 1) * PAGE_SIZE : page_number * PAGE_SIZE]
    records = await session.exec(select(entity.model).where(col(entity.model.id).in_(page_ids)))
    records_by_id = {record.id: record for record in records}
    references = await load_references(session, entity.referenced_poi_type)
    return ListPage(
        rows=[create_row(entity, records_by_id[record_id], references) for record_id in page_ids],
        number=page_number,
        page_count=page_count,
        counts={key: len(record_ids) for key, record_ids in ids_by_filter.items()},
    )


async def find_record_ids(
    session: AsyncSession, entity: Entity, query: str
) -> dict[ListFilter, list[str]]:
    """Return the ids that match `query` under each filter, in list order, from one scan."""
    table = class_mapper(entity.model).local_table
    ids = func.array_agg(aggregate_order_by(table.c.id, table.c.sort_order, table.c.id))
    ids_by_filter = {
        ListFilter.ACTIVE: ids.filter(~table.c.is_archived),
        ListFilter.UNTRANSLATED: ids.filter(~table.c.is_archived, match_untranslated(table)),
        ListFilter.ARCHIVED: ids.filter(table.c.is_archived),
    }
    statement = select(*ids_by_filter.values()).select_from(table).filter_by(**entity.fixed_values)
    row = (await session.exec(statement.where(match_search(table, query)))).one()
    return {key: record_ids or [] for key, record_ids in zip(ids_by_filter, row, strict=True)}
