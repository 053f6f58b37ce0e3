"""Reads that other packages share. Archived records are invisible to all of them."""

from collections.abc import Sequence
from datetime import date
from typing import TypeVar

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from marvento.catalogue.models import EditableRecord, Hotel, Park, ParkDay, Poi
from marvento.errors import NotFoundError

RecordT = TypeVar("RecordT", bound=EditableRecord)


async def get_active(session: AsyncSession, model: type[RecordT], record_id: str) -> RecordT:
    record = await session.get(model, record_id)
    if record is None or record.is_archived:
        raise NotFoundError(f"{model.__name__} {record_id!r} does not exist.")
    return record


async def ensure_exists(session: AsyncSession, model: type[RecordT], record_id: str) -> None:
    """Unlike the other reads, this accepts an archived record."""
    if await session.get(model, record_id) is None:
        raise NotFoundError(f"{model.__name__} {record_id!r} does not exist.")


async def list_active(session: AsyncSession, model: type[RecordT]) -> Sequence[RecordT]:
    statement = select(model).where(~col(model.is_archived))
    return (await session.exec(statement.order_by(col(model.sort_order), col(model.id)))).all()


async def list_visible_pois(session: AsyncSession) -> Sequence[Poi]:
    return (await session.exec(select_visible_pois())).all()


def select_visible_pois() -> SelectOfScalar[Poi]:
    """Select the active POIs, except those of an archived park or hotel."""
    return (
        select(Poi)
        .outerjoin(Park, col(Park.id) == Poi.park_id)
        .outerjoin(Hotel, col(Hotel.id) == Poi.hotel_id)
        .where(
            ~col(Poi.is_archived),
            col(Park.is_archived).is_not(True),
            col(Hotel.is_archived).is_not(True),
        )
        .order_by(col(Poi.sort_order), col(Poi.id))
    )


async def list_park_days(
    session: AsyncSession, first_date: date, last_date: date = date.max
) -> Sequence[ParkDay]:
    statement = select(ParkDay).where(col(ParkDay.date).between(first_date, last_date))
    return (await session.exec(statement.order_by(col(ParkDay.date), col(ParkDay.park_id)))).all()
