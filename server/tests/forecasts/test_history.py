from datetime import timedelta

import pytest
from sqlmodel import select

from marvento.forecasts.estimator import HISTORY_DAY_COUNT
from marvento.forecasts.history import delete_expired_waits, record_waits
from marvento.forecasts.intervals import get_start_minute
from marvento.forecasts.models import WaitHistory
from tests.factories.catalogue import create_attraction
from tests.factories.forecasts import create_wait_history
from tests.fake_clock import TODAY


@pytest.fixture(autouse=True)
def attraction(db):
    return create_attraction(db)


@pytest.fixture
def record_reading(put_readings, run_async, context, clock):
    def record(local_time, wait_minutes, status="open"):
        clock.set_local(local_time)
        put_readings({"poiId": "coaster", "status": status, "waitMinutes": wait_minutes})
        run_async(record_waits, context)

    return record


def get_waits_by_minute(db):
    return {
        get_start_minute(index): wait_minutes
        for waits in db.exec(select(WaitHistory.wait_minutes))
        for index, wait_minutes in enumerate(waits)
        if wait_minutes is not None
    }


def test_each_interval_keeps_its_last_wait(db, record_reading):
    record_reading("12:00", 20)
    record_reading("12:10", 25)
    record_reading("12:15", 0)

    assert get_waits_by_minute(db) == {720: 25, 735: 0}


def test_closed_ride_is_not_recorded(db, record_reading):
    record_reading("12:00", 20, status="temp_closed")

    assert get_waits_by_minute(db) == {}


def test_reading_outside_opening_hours_is_not_recorded(db, record_reading):
    record_reading("09:00", 20)

    assert get_waits_by_minute(db) == {}


def test_silent_feed_is_not_recorded_again(db, record_reading, clock, run_async, context):
    record_reading("12:00", 20)

    clock.advance(minutes=15)
    run_async(record_waits, context)

    assert get_waits_by_minute(db) == {720: 20}


def test_history_beyond_the_retention_limit_is_deleted(db, run_async, context):
    create_wait_history(db, days_ago=[HISTORY_DAY_COUNT, HISTORY_DAY_COUNT + 1], wait_minutes=20)

    run_async(delete_expired_waits, context)

    assert db.exec(select(WaitHistory.date)).all() == [TODAY - timedelta(days=HISTORY_DAY_COUNT)]
