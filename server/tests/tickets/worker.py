"""The app of a worker process in the oversell test. Its settings come from the environment."""

from dataclasses import replace

from marvento.app import create_app
from marvento.config import Settings
from marvento.services import create_services
from tests.fake_clock import FakeClock


def create_worker_app():
    settings = Settings()
    return create_app(settings, replace(create_services(settings), clock=FakeClock()))
