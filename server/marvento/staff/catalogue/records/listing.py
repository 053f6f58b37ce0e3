"""The rows of a record list. Filtering is done here, since it covers nested translated text."""

from collections.abc import Iterable
from dataclasses import dataclass
from enum import StrEnum, auto
from typing import Any

from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.catalogue.models import EditableRecord
from marvento.staff.catalogue.parsing import fold_text
from marvento.staff.catalogue.records.entity import Entity
from marvento.staff.catalogue.references import References, load_records
from marvento.staff.catalogue.translations import list_missing_languages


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
    search_text: str

    def matches_filter(self, list_filter: ListFilter) -> bool:
        if list_filter is ListFilter.UNTRANSLATED:
            return bool(self.missing_languages) and not self.is_archived
        return self.is_archived == (list_filter is ListFilter.ARCHIVED)


def create_row(entity: Entity, record: EditableRecord, references: References) -> RecordRow:
    values = record.model_dump(warnings=False)
    title, summary = entity.get_title(record, references), entity.get_summary(record, references)
    names = values.get("name") or values.get("title") or values.get("hub_name")
    translations = names.values() if isinstance(names, dict) else ()
    return RecordRow(
        path=entity.build_record_path(record.id),
        title=title,
        summary=summary,
        photo_id=next(iter(values.get("photo_ids", ())), values.get("photo_id")),
        is_archived=record.is_archived,
        missing_languages=list_missing_languages(values),
        search_text=fold_text(" ".join([record.id, title, summary, *translations])),
    )


async def list_rows(
    session: AsyncSession, entity: Entity, references: References, **column_values: Any
) -> list[RecordRow]:
    records = await load_records(session, entity.model, **entity.fixed_values, **column_values)
    return [create_row(entity, record, references) for record in records.values()]


def search_rows(rows: Iterable[RecordRow], query: str) -> list[RecordRow]:
    """Return the rows that contain every word of `query`, ignoring case and accents."""
    words = fold_text(query).split()
    return [row for row in rows if all(word in row.search_text for word in words)]
