from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.catalogue.importer import create_row
from marvento.importing.records import save_rows
from marvento.importing.source import ImportSource
from marvento.transport.inputs import TransportConnectionInput
from marvento.transport.models import TransportConnection


async def import_transport(session: AsyncSession, source: ImportSource, now: datetime) -> None:
    records = source.read_records(
        "transport.toml", "connections", TransportConnectionInput, is_required=False
    )
    if not source.issues:
        rows = [create_row(record) for record in records]
        await save_rows(session, source, TransportConnection, rows, now)
