import asyncio

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text
from sqlalchemy.exc import OperationalError

from marvento.app import create_app
from marvento.poi_live.models import PoiReading
from marvento.snapshots import SnapshotSource
from tests.factories.catalogue import create_attraction, create_resort
from tests.fake_clock import NOW
from tests.polling import wait_until

LISTENER_FILTER = "datname = current_database() AND application_name = 'marvento-listener'"


def get_wait(client):
    return client.get("/poi-live").json()[0]["waitMinutes"]


@pytest.fixture
def second_worker(settings, services, db):
    with TestClient(create_app(settings, services)) as client:
        yield client


@pytest.mark.parametrize("path", ["/poi-live", "/catalogue"])
def test_repeated_read_runs_no_sql(client, db, sql_statements, path):
    create_resort(db)
    client.get(path)
    sql_statements.clear()

    client.get(path)

    assert sql_statements == []


def test_matching_etag_answers_304_with_the_server_time(client):
    etag = client.get("/poi-live").headers["ETag"]

    response = client.get("/poi-live", headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")
    assert {"x-server-time", "etag", "cache-control"} <= set(response.headers)


def test_outdated_etag_answers_with_the_new_content(client, db):
    etag = client.get("/poi-live").headers["ETag"]
    create_attraction(db)

    assert len(client.get("/poi-live", headers={"If-None-Match": etag}).json()) == 1


@pytest.mark.parametrize(
    ("accept_encoding", "expected"), [("gzip, br", "gzip"), ("identity", None), ("gzip;q=0", None)]
)
def test_content_is_compressed_only_when_accepted(client, accept_encoding, expected):
    response = client.get("/poi-live", headers={"Accept-Encoding": accept_encoding})

    assert (response.headers.get("Content-Encoding"), response.json()) == (expected, [])


def test_workers_agree_on_the_etag(client, second_worker, db):
    create_resort(db)

    etags = {worker.get("/catalogue").headers["ETag"] for worker in (client, second_worker)}

    assert len(etags) == 1


def test_write_on_one_worker_reaches_another(client, second_worker, db, put_readings):
    create_attraction(db)
    get_wait(second_worker)

    put_readings({"poiId": "coaster", "status": "open", "waitMinutes": 25})

    wait_until(lambda: get_wait(second_worker) == 25)


def test_change_missed_while_the_listener_was_down_is_picked_up(second_worker, db):
    create_attraction(db)
    get_wait(second_worker)
    db.add(PoiReading(poi_id="coaster", status="open", wait_minutes=25, confirmed_at=NOW))
    db.commit()

    db.exec(text(f"SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE {LISTENER_FILTER}"))

    wait_until(lambda: get_wait(second_worker) == 25)


class FakeLoader:
    def __init__(self):
        self.call_count = 0
        self.error = None
        self.source = SnapshotSource(topics=("counter",), load=self.load)

    async def load(self, _session, _now, _key):
        self.call_count += 1
        await asyncio.sleep(0.02)
        if self.error:
            raise self.error
        return self.call_count


@pytest.fixture
def loader():
    return FakeLoader()


@pytest.fixture
def get_value(loader, context, run_async):
    return lambda key=None: run_async(context.snapshots.get, loader.source, key).value


def test_concurrent_reads_share_one_rebuild(loader, context, run_async):
    async def read_concurrently():
        await asyncio.gather(*(context.snapshots.get(loader.source, None) for _ in range(20)))

    run_async(read_concurrently)

    assert loader.call_count == 1


def test_snapshot_is_rebuilt_in_a_new_minute(get_value, clock):
    get_value()

    clock.advance(minutes=1)

    assert get_value() == 2


def test_each_key_has_its_own_snapshot(get_value):
    assert [get_value("a"), get_value("b"), get_value("a")] == [1, 2, 1]


def test_change_to_another_topic_keeps_the_snapshot(get_value, context, client):
    get_value()

    client.portal.call(context.snapshots.invalidate, "other-topic")

    assert get_value() == 1


def test_change_during_a_rebuild_causes_another(loader, get_value, context, run_async):
    async def invalidate_during_rebuild():
        rebuild = asyncio.create_task(context.snapshots.get(loader.source, None))
        await asyncio.sleep(0)
        context.snapshots.invalidate("counter")
        await rebuild

    run_async(invalidate_during_rebuild)

    assert get_value() == 2


def test_last_snapshot_is_served_while_the_database_is_down(loader, get_value, clock):
    get_value()
    loader.error = OperationalError("SELECT", None, ConnectionError())

    clock.advance(minutes=1)

    assert get_value() == 1
