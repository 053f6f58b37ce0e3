from contextlib import AsyncExitStack
from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from marvento.app import create_app
from marvento.catalogue.editing import publish_notice
from marvento.catalogue.models import CATALOGUE_TOPIC
from marvento.poi_live.broadcaster import MAX_QUEUED_MESSAGES
from tests.factories.catalogue import create_attraction
from tests.fake_clock import NOW

READING = {"poiId": "coaster", "status": "open", "waitMinutes": 25}


def receive_waits(websocket):
    return {entry["poiId"]: entry["waitMinutes"] for entry in websocket.receive_json()["changes"]}


@pytest.fixture(autouse=True)
def attractions(db):
    return [create_attraction(db), create_attraction(db, id="carousel")]


@pytest.fixture
def websocket(client):
    """A connected client that has read the initial state."""
    with client.websocket_connect("/poi-live/stream") as websocket:
        websocket.receive_json()
        yield websocket


def test_first_message_has_every_poi(client):
    with client.websocket_connect("/poi-live/stream") as websocket:
        message = websocket.receive_json()

    assert message == {"type": "live", "changes": client.get("/poi-live").json()}


def test_only_changed_pois_are_pushed(websocket, put_readings):
    put_readings(READING)

    assert receive_waits(websocket) == {"coaster": 25}


def test_recently_sent_state_is_not_repeated(websocket, put_readings, clock):
    put_readings(READING)
    websocket.receive_json()
    clock.advance(minutes=1)

    put_readings(READING, {**READING, "poiId": "carousel"})

    assert receive_waits(websocket) == {"carousel": 25}


def test_confirmation_is_pushed_before_a_reading_would_go_stale(websocket, put_readings, clock):
    put_readings(READING)
    websocket.receive_json()
    clock.advance(minutes=5)

    put_readings(READING)

    assert receive_waits(websocket)["coaster"] == 25


def test_closing_time_is_pushed_without_any_write(client, clock):
    clock.set_local("22:59:59.900")
    client.portal.call(client.app.state.context.snapshots.invalidate)
    with client.websocket_connect("/poi-live/stream") as websocket:
        websocket.receive_json()

        clock.set_local("23:00")

        assert {entry["status"] for entry in websocket.receive_json()["changes"]} == {"closed"}


def test_change_on_another_worker_is_pushed(settings, services, put_readings):
    with (
        TestClient(create_app(settings, services)) as second_worker,
        second_worker.websocket_connect("/poi-live/stream") as websocket,
    ):
        websocket.receive_json()

        put_readings(READING)

        assert receive_waits(websocket) == {"coaster": 25}


def test_catalogue_edit_is_announced(websocket, call_service):
    expires_at = NOW + timedelta(hours=1)

    call_service(publish_notice, {"es": "Aviso"}, park_id=None, expires_at=expires_at, now=NOW)

    assert websocket.receive_json() == {"type": "catalogue"}


def test_messages_from_the_client_are_ignored(websocket, put_readings):
    websocket.send_text("ping")

    put_readings(READING)

    assert receive_waits(websocket) == {"coaster": 25}


def test_stalled_client_is_dropped_and_delays_nobody(websocket, client, context, run_async):
    stack = AsyncExitStack()
    stalled = run_async(stack.enter_async_context, context.broadcaster.subscribe())

    for _ in range(MAX_QUEUED_MESSAGES + 1):
        client.portal.call(context.snapshots.invalidate, CATALOGUE_TOPIC)
        assert websocket.receive_json() == {"type": "catalogue"}
    run_async(stack.aclose)

    assert stalled.overflowed.is_set()
