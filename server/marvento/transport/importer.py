from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.catalogue.importer import create_row, save_rows
from marvento.importing.source import ImportSource
from marvento.transport.inputs import TransportConnectionInput
from marvento.transport.models import TransportConnection


async def import_transport(session: AsyncSession, source: ImportSource, now: datetime) -> None:
    records = source.read_records(
        "transport.toml", "connections", TransportConnectionInput, is_required=False
    )
    if not source.issues:
        await save_rows(session, TransportConnection, [create_row(item) for item in records], now)
