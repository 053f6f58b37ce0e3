from datetime import datetime
from typing import Any

from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.database import notify_change
from marvento.errors import NotFoundError
from marvento.resort_map.models import MAP_DOCUMENT_ID, MapDocument
from marvento.resort_map.schemas import ResortMap
from marvento.snapshots import SnapshotSource

MAP_TOPIC = "map"


async def save_map(session: AsyncSession, resort_map: ResortMap) -> None:
    await session.merge(MapDocument(content=resort_map.model_dump(mode="json")))
    await notify_change(session, MAP_TOPIC)


async def load_map(session: AsyncSession, _now: datetime, _key: None) -> dict[str, Any]:
    document = await session.get(MapDocument, MAP_DOCUMENT_ID)
    if document is None:
        raise NotFoundError("No map has been imported.")
    return document.content


MAP_SNAPSHOT = SnapshotSource(topics=(MAP_TOPIC,), load=load_map)
