"""Decides on which dates each dated record of an import is written."""

from collections import defaultdict
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import date
from typing import Any, TypeVar

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.importing.baseline import (
    Resolution,
    Values,
    load_baseline,
    report_edit,
    save_baseline,
)
from marvento.importing.fields import DateRange
from marvento.importing.source import ImportSource, SourceRecord
from marvento.staff.change_log import lock_resource
from marvento.staff.models import ChangeLogEntry

RangeT = TypeVar("RangeT", bound=DateRange)

MAX_LISTED_DATE_COUNT = 5


@dataclass(frozen=True, kw_only=True)
class DatedTable:
    """A table with one row per subject and date."""

    model: Any
    subject_column: str
    get_subject: Callable[[Any], str]
    value_columns: tuple[str, ...]
    # The slug of the console's page, which prefixes the table's resource keys in the change log.
    schedule_slug: str
    # Whether the console can delete a row. Otherwise a missing row is never an edit.
    allows_deletion: bool = False


async def select_writable_dates(
    session: AsyncSession,
    source: ImportSource,
    table: DatedTable,
    records: Sequence[SourceRecord[RangeT]],
) -> list[tuple[SourceRecord[RangeT], list[date]]]:
    """Pair each record with its dates, less those of a later record and those edited by staff."""
    baseline = await load_baseline(session, source, table.model.__tablename__)
    subjects = {table.get_subject(record.value) for record in records}
    edited_subjects = await _lock_subjects(session, table, subjects)
    stored_values = await _load_stored_values(session, table, subjects)
    last_records = {
        (table.get_subject(record.value), day): record
        for record in records
        for day in record.value.list_dates()
    }
    writes = []
    for record in records:
        subject = table.get_subject(record.value)
        incoming = record.value.model_dump(include=set(table.value_columns))
        dates: defaultdict[Resolution, list[date]] = defaultdict(list)
        for day in record.value.list_dates():
            if last_records[subject, day] is record:
                stored = stored_values.get((subject, day), {})
                is_editable = bool(stored) or table.allows_deletion
                comparison = baseline.compare_values(
                    f"{subject}/{day}",
                    stored,
                    incoming,
                    may_be_edited=is_editable and subject in edited_subjects,
                )
                dates[comparison.resolution].append(day)
        for resolution, resolved_dates in dates.items():
            report_edit(source, record, resolution, _format_dates(resolved_dates))
        writes.append((record, dates[Resolution.WRITE]))
    await save_baseline(session, table.model.__tablename__, baseline)
    return writes


async def _lock_subjects(session: AsyncSession, table: DatedTable, subjects: set[str]) -> set[str]:
    """Make the console wait with changes to `subjects`, and return those it has ever changed."""
    subjects_by_key = {f"{table.schedule_slug}:{subject}": subject for subject in sorted(subjects)}
    for key in subjects_by_key:
        await lock_resource(session, key)
    key_column = col(ChangeLogEntry.resource_key)
    keys = set(await session.exec(select(key_column).where(key_column.in_(subjects_by_key))))
    return {subject for key, subject in subjects_by_key.items() if key in keys}


async def _load_stored_values(
    session: AsyncSession, table: DatedTable, subjects: set[str]
) -> dict[tuple[str, date], Values]:
    names = (table.subject_column, "date", *table.value_columns)
    columns = [getattr(table.model, name) for name in names]
    rows = await session.exec(select(*columns).where(columns[0].in_(subjects)))
    return {
        (subject, day): dict(zip(table.value_columns, values, strict=True))
        for subject, day, *values in rows
    }


def _format_dates(dates: list[date]) -> str:
    text = ", ".join(map(str, dates[:MAX_LISTED_DATE_COUNT]))
    hidden_count = len(dates) - MAX_LISTED_DATE_COUNT
    return f"{text} and {hidden_count} more dates" if hidden_count > 0 else text
