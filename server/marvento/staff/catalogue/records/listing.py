"""The rows of a record list."""

import math
from dataclasses import dataclass
from enum import StrEnum, auto
from typing import Any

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
    model = entity.model
    table = class_mapper(model).local_table
    conditions = {
        ListFilter.ACTIVE: ~col(model.is_archived),
        ListFilter.UNTRANSLATED: ~col(model.is_archived) & match_untranslated(table),
        ListFilter.ARCHIVED: col(model.is_archived).is_(True),
    }
    matches = select(model).filter_by(**entity.fixed_values).where(match_search(table, query))

    count_columns = (func.count().filter(condition) for condition in conditions.values())
    count_statement = matches.with_only_columns(*count_columns, maintain_column_froms=True)
    count_row = (await (await session.connection()).execute(count_statement)).one()
    counts = dict(zip(conditions, count_row, strict=True))

    page_count = max(1, math.ceil(counts[list_filter] / PAGE_SIZE))
    page_number = min(page_number, page_count)
    records = await session.exec(
        matches.where(conditions[list_filter])
        .order_by(col(model.sort_order), col(model.id))
        .offset((page_number - 1) * PAGE_SIZE)
        .limit(PAGE_SIZE)
    )
    references = await load_references(session)
    rows = [create_row(entity, record, references) for record in records]
    return ListPage(rows, page_number, page_count, counts)
