from dataclasses import dataclass

from marvento.config import Settings
from marvento.database import Database
from marvento.services import ServerServices
from marvento.snapshots import SnapshotCache


@dataclass(frozen=True)
class AppContext:
    """The long-lived objects of one worker, shared by its requests and jobs."""

    settings: Settings
    services: ServerServices
    database: Database
    snapshots: SnapshotCache


def create_context(settings: Settings, services: ServerServices) -> AppContext:
    database = Database(settings)
    return AppContext(settings, services, database, SnapshotCache(database, services.clock))
