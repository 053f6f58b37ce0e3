from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncEngine

from marvento.config import Settings
from marvento.database import Database
from marvento.poi_live.broadcaster import LiveBroadcaster
from marvento.services import ServerServices
from marvento.snapshots import SnapshotCache


@dataclass(frozen=True)
class AppContext:
    """The long-lived objects of one worker, shared by its requests and jobs."""

    settings: Settings
    services: ServerServices
    database: Database
    snapshots: SnapshotCache
    broadcaster: LiveBroadcaster


def create_context(
    settings: Settings, services: ServerServices, engine: AsyncEngine | None = None
) -> AppContext:
    database = Database(settings, engine)
    snapshots = SnapshotCache(database, services.clock)
    broadcaster = LiveBroadcaster(snapshots, services.clock)
    return AppContext(settings, services, database, snapshots, broadcaster)
