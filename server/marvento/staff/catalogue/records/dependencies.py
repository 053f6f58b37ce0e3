"""Resolves the path of a record page to its entity, its record and an editor."""

from datetime import datetime
from typing import Annotated

from fastapi import Depends
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.catalogue.models import EditableRecord
from marvento.dependencies import NowDep, SessionDep
from marvento.errors import NotFoundError
from marvento.schemas import Slug
from marvento.staff.catalogue.entities.registry import ENTITIES_BY_SLUG
from marvento.staff.catalogue.map_image import find_map_bounds
from marvento.staff.catalogue.records.editor import RecordEditor
from marvento.staff.catalogue.records.entity import Entity
from marvento.staff.catalogue.references import load_records, load_references


async def get_entity(entity_slug: str) -> Entity:
    if entity_slug not in ENTITIES_BY_SLUG:
        raise NotFoundError(f"Entity {entity_slug!r} does not exist.")
    return ENTITIES_BY_SLUG[entity_slug]


EntityDep = Annotated[Entity, Depends(get_entity)]


async def create_editor(
    session: AsyncSession, now: datetime, entity: Entity, record: EditableRecord | None
) -> RecordEditor:
    references = await load_references(session, entity.referenced_poi_type)
    map_bounds = await find_map_bounds(session)
    return RecordEditor(session, now, entity, references, map_bounds, record)


async def provide_new_editor(session: SessionDep, now: NowDep, entity: EntityDep) -> RecordEditor:
    if entity.is_singleton:
        raise NotFoundError(f"Entity {entity.slug!r} has a single record.")
    return await create_editor(session, now, entity, None)


async def get_record(session: SessionDep, entity: EntityDep, record_id: Slug) -> EditableRecord:
    records = await load_records(session, entity.model, id=record_id, **entity.fixed_values)
    if not records:
        raise NotFoundError(f"Entity {entity.slug!r} has no record {record_id!r}.")
    return records[record_id]


RecordDep = Annotated[EditableRecord, Depends(get_record, scope="function")]


async def provide_editor(
    session: SessionDep, now: NowDep, entity: EntityDep, record: RecordDep
) -> RecordEditor:
    return await create_editor(session, now, entity, record)


NewEditorDep = Annotated[RecordEditor, Depends(provide_new_editor, scope="function")]
EditorDep = Annotated[RecordEditor, Depends(provide_editor, scope="function")]
