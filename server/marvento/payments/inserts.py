"""Inserts related rows in one round trip, at a fraction of the cost of an ORM flush."""

from functools import cache

from sqlalchemy import Insert, bindparam, insert
from sqlalchemy.orm import class_mapper
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.tables import TableModel


async def insert_together(session: AsyncSession, *records: TableModel) -> None:
    """Insert one record per table. The session does not track later changes to `records`."""
    parameters = {
        f"{record.__tablename__}_{name}": getattr(record, name)
        for record in records
        for name in type(record).model_fields
    }
    connection = await session.connection()
    await connection.execute(_build_statement(*map(type, records)), parameters)


@cache
def _build_statement(*models: type[TableModel]) -> Insert:
    """Return `WITH a AS (INSERT …), b AS (INSERT …) INSERT …`; foreign keys are checked last."""
    *other_inserts, last_insert = [
        insert(model).values(
            {
                column.name: bindparam(f"{model.__tablename__}_{column.name}", type_=column.type)
                for column in class_mapper(model).columns
            }
        )
        for model in models
    ]
    return last_insert.add_cte(*(statement.cte() for statement in other_inserts))
