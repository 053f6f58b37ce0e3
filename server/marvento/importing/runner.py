"""Runs every import step in one transaction."""

from collections.abc import Awaitable, Callable
from datetime import datetime
from pathlib import Path

from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.catalogue.importer import import_calendar, import_records
from marvento.dining.importer import import_table_services
from marvento.hotels.importer import import_room_rates
from marvento.importing.source import EditPolicy, ImportIssue, ImportSource
from marvento.resort_map.importer import import_map
from marvento.tickets.importer import import_park_capacity, import_ticket_prices
from marvento.transport.importer import import_transport

# A step reports its problems to `source`, and writes only while `source.issues` is empty.
ImportStep = Callable[[AsyncSession, ImportSource, datetime], Awaitable[None]]

IMPORT_STEPS: list[ImportStep] = [
    import_records,
    import_calendar,
    import_ticket_prices,
    import_park_capacity,
    import_room_rates,
    import_table_services,
    import_map,
    import_transport,
]


class ImportFailedError(Exception):
    def __init__(self, issues: list[ImportIssue]) -> None:
        super().__init__("\n".join(map(str, issues)))
        self.issues = issues


async def import_directory(
    session: AsyncSession, directory: Path, now: datetime, edit_policy: EditPolicy | None = None
) -> ImportSource:
    """Raise `ImportFailedError` with every problem found, which rolls the transaction back."""
    source = ImportSource(directory, edit_policy)
    for step in IMPORT_STEPS:
        await step(session, source, now)
    if not source.issues:
        source.report_unopened_files()
    if errors := source.conflicts + source.issues:
        raise ImportFailedError(errors)
    return source
