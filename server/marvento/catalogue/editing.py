"""Catalogue writes, shared by the staff console and the import command."""

from collections.abc import Iterable, Mapping
from datetime import date, datetime, time
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.catalogue.models import CATALOGUE_TOPIC, EditableRecord, Notice, ParkDay
from marvento.catalogue.queries import RecordT
from marvento.database import notify_change
from marvento.errors import ConflictError, InvalidInputError, NotFoundError
from marvento.i18n import TranslatedText


class EditConflictError(ConflictError):
    code = "edit_conflict"


def apply_values(record: EditableRecord, values: Mapping[str, Any], now: datetime) -> None:
    """Assign `values`, and start a new version if any of them differs."""
    changes = {name: value for name, value in values.items() if getattr(record, name) != value}
    if changes:
        record.sqlmodel_update({**changes, "version": record.version + 1, "updated_at": now})


async def create_record(session: AsyncSession, record: EditableRecord) -> None:
    model = type(record)
    statement = (
        insert(model).values(record.model_dump()).on_conflict_do_nothing().returning(col(model.id))
    )
    if (await session.exec(statement)).first() is None:
        raise ConflictError(f"{model.__name__} {record.id!r} already exists.", code="duplicate_id")
    await notify_change(session, CATALOGUE_TOPIC)


async def update_record(
    session: AsyncSession,
    model: type[RecordT],
    record_id: str,
    values: Mapping[str, Any],
    *,
    expected_version: int,
    now: datetime,
) -> RecordT:
    """Save `values`, unless someone else saved since the editor loaded `expected_version`."""
    record = await session.get(model, record_id, with_for_update=True, populate_existing=True)
    if record is None:
        raise NotFoundError(f"{model.__name__} {record_id!r} does not exist.")
    if record.version != expected_version:
        raise EditConflictError(
            f"{model.__name__} {record_id!r} is at version {record.version},"
            f" not {expected_version}."
        )
    apply_values(record, values, now)
    await notify_change(session, CATALOGUE_TOPIC)
    return record


async def set_park_hours(
    session: AsyncSession, park_id: str, dates: Iterable[date], open_time: time, close_time: time
) -> None:
    """Open the park on `dates`, replacing any hours that they had."""
    hours = {"open_time": open_time, "close_time": close_time}
    rows = [{"park_id": park_id, "date": day, **hours} for day in sorted(set(dates))]
    if rows:
        statement = insert(ParkDay).values(rows)
        await session.exec(
            statement.on_conflict_do_update(index_elements=["park_id", "date"], set_=hours)
        )
        await notify_change(session, CATALOGUE_TOPIC)


async def close_park(session: AsyncSession, park_id: str, dates: Iterable[date]) -> None:
    await session.exec(
        delete(ParkDay).where(col(ParkDay.park_id) == park_id, col(ParkDay.date).in_(list(dates)))
    )
    await notify_change(session, CATALOGUE_TOPIC)


async def publish_notice(
    session: AsyncSession,
    text: TranslatedText,
    *,
    park_id: str | None,
    expires_at: datetime,
    now: datetime,
) -> Notice:
    if expires_at <= now:
        raise InvalidInputError(
            f"expires_at {expires_at.isoformat()} is not in the future.",
            field_errors={"expiresAt": "in_the_past"},
        )
    notice = Notice(park_id=park_id, text=text, created_at=now, expires_at=expires_at)
    session.add(notice)
    await notify_change(session, CATALOGUE_TOPIC)
    return notice


async def withdraw_notice(session: AsyncSession, notice_id: UUID) -> None:
    await session.exec(delete(Notice).where(col(Notice.id) == notice_id))
    await notify_change(session, CATALOGUE_TOPIC)
