from datetime import time, timedelta
from statistics import mean, median, quantiles

import pytest

from dev.wait_model import simulate_reading, simulate_wait
from dev.wait_simulator import simulate_readings
from marvento.clock import create_period, list_dates
from marvento.poi_live.models import PoiStatus
from tests.factories.catalogue import create_attraction, create_poi
from tests.fake_clock import NOW, TODAY

WEEK_PERIODS = [
    create_period(day, time(10), time(23)) for day in list_dates(TODAY, TODAY + timedelta(days=6))
]


@pytest.fixture(scope="module")
def readings(sample_pois):
    return [
        simulate_reading(
            poi.id, poi.typical_wait_minutes, hours.start + timedelta(minutes=minute), hours
        )
        for poi in sample_pois
        if poi.has_feed
        for hours in WEEK_PERIODS
        for minute in range(0, 13 * 60, 30)
    ]


@pytest.fixture
def waits(readings):
    return [wait for status, wait in readings if status is PoiStatus.OPEN]


def test_waits_are_multiples_of_five(waits):
    assert {wait % 5 for wait in waits} == {0}


def test_median_wait_is_fifteen_minutes(waits):
    assert median(waits) == 15


def test_ninetieth_percentile_is_near_fifty_five_minutes(waits):
    assert quantiles(waits, n=10)[-1] == pytest.approx(55, abs=5)


def test_breakdowns_are_occasional(readings):
    assert 0.005 < mean(status is PoiStatus.TEMP_CLOSED for status, _ in readings) < 0.04


def test_waits_peak_in_the_middle_of_the_day():
    hours = WEEK_PERIODS[0]

    opening, midday, closing = (
        simulate_wait("coaster", 60, hours.start + timedelta(hours=offset), hours)
        for offset in (0, 6, 12.9)
    )

    assert midday > max(opening, closing)


def test_ride_is_closed_outside_its_hours():
    hours = WEEK_PERIODS[0]

    assert simulate_reading("coaster", 60, hours.end, hours) == (PoiStatus.CLOSED, None)


def test_feed_accepts_the_whole_simulated_batch(db, call_service, put_readings):
    create_attraction(db)
    create_poi(db)
    batch = [reading.model_dump(mode="json") for reading in call_service(simulate_readings, NOW)]

    assert put_readings(*batch).json() == {"appliedCount": 1, "rejected": []}
