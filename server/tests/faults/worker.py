"""The app of a worker under test: production's, with a clock that the test moves."""

import os
from dataclasses import dataclass, replace
from datetime import datetime
from pathlib import Path

from marvento.app import create_app
from marvento.config import Settings
from marvento.services import create_services


@dataclass
class FileClock:
    """Stands still at the instant in `path`, which several processes read."""

    path: Path

    def now(self):
        return datetime.fromisoformat(self.path.read_text())

    def set(self, instant):
        new_path = self.path.with_suffix(".new")
        new_path.write_text(instant.isoformat())
        new_path.replace(self.path)


def create_worker_app():
    settings = Settings()
    clock = FileClock(Path(os.environ["CLOCK_PATH"]))
    return create_app(settings, replace(create_services(settings), clock=clock))
