"""Writes the imported records of one table."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.catalogue.editing import apply_values
from marvento.catalogue.models import EditableRecord
from marvento.importing.baseline import Resolution, load_baseline, report_edit, save_baseline
from marvento.importing.source import ImportSource, SourceRecord


@dataclass(frozen=True)
class Row:
    """The column values of `record`. `defaults` apply only when the record is created."""

    record: SourceRecord[Any]
    values: dict[str, Any]
    defaults: dict[str, Any] = field(default_factory=dict)


async def save_rows(
    session: AsyncSession,
    source: ImportSource,
    model: type[EditableRecord],
    rows: Sequence[Row],
    now: datetime,
) -> None:
    table_name = str(model.__tablename__)
    statement = select(model).order_by(col(model.id)).with_for_update(key_share=True)
    stored_records = {record.id: record for record in await session.exec(statement)}
    baseline = await load_baseline(session, source, table_name)
    for sort_order, row in enumerate(rows):
        record = stored_records.get(row.values["id"])
        comparison = baseline.compare_values(
            row.values["id"],
            {name: getattr(record, name) for name in row.values} if record else {},
            row.values,
            may_be_edited=record is not None and record.version > 1,
        )
        report_edit(source, row.record, comparison.resolution, ", ".join(comparison.edited_names))
        if record is None:
            record = model(**row.defaults, **row.values, sort_order=sort_order, updated_at=now)
            session.add(record)
        if record.version == 1:
            # Otherwise a default counts as a staff edit once the file sets its field.
            baseline.store_values(record.id, {name: getattr(record, name) for name in row.defaults})
        values = row.values if comparison.resolution is Resolution.WRITE else {}
        apply_values(record, {**values, "sort_order": sort_order}, now)
    await save_baseline(session, table_name, baseline)
    await session.flush()
