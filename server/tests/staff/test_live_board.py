from datetime import time

import pytest

from marvento.clock import combine_local
from tests.factories.catalogue import PARK_ID, create_attraction, create_poi, create_show
from tests.fake_clock import TODAY, TOMORROW
from tests.staff.console_client import read_text

COASTER_PATH = "/staff/live/pois/coaster"
PARK_PATH = f"/staff/live/parks/{PARK_ID}"
AFTERNOON_SHOW = {"starts_at": combine_local(TODAY, time(15)).isoformat()}
OPEN_READING = {"poiId": "coaster", "status": "open", "waitMinutes": 15}


@pytest.fixture(autouse=True)
def coaster(db):
    return create_attraction(db)


@pytest.fixture
def get_live(client):
    return lambda field: {entry["poiId"]: entry[field] for entry in client.get("/poi-live").json()}


def test_a_chosen_wait_reaches_visitors(operator, get_live):
    operator.post(f"{COASTER_PATH}/override", {"wait_minutes": 45})

    assert get_live("waitMinutes") == {"coaster": 45}


def test_a_closure_holds_against_the_feed(operator, put_readings, get_live):
    operator.post(f"{COASTER_PATH}/override", {"status": "temp_closed"})

    put_readings(OPEN_READING)

    assert get_live("status") == {"coaster": "temp_closed"}


def test_lifting_a_closure_restores_the_feed(operator, put_readings, get_live):
    put_readings(OPEN_READING)
    operator.post(f"{COASTER_PATH}/override", {"status": "closed"})

    operator.post(f"{COASTER_PATH}/lift-override")

    assert get_live("waitMinutes") == {"coaster": 15}


def test_a_change_is_logged_and_marked_on_the_board(operator, list_changes):
    response = operator.post(f"{COASTER_PATH}/override", {"status": "temp_closed"})

    assert list_changes() == ["Set Coaster to temporarily closed"]
    assert "Coaster Set by staff" in read_text(response)


def test_an_impossible_wait_changes_nothing(operator, list_changes):
    response = operator.post(f"{COASTER_PATH}/override", {"wait_minutes": 10**12})

    assert (response.status_code, list_changes()) == (422, [])


def test_the_board_marks_a_silent_feed(operator, put_readings, clock):
    put_readings(OPEN_READING)

    clock.advance(minutes=11)

    assert "No feed since 12:00" in read_text(operator.get("/staff/live"))


def test_a_weather_closure_closes_only_the_outdoor_rides_of_its_park(operator, db, get_live):
    create_attraction(db, id="indoor-ride", is_indoor=True)
    create_attraction(db, id="slide", park_id="water-park")
    create_poi(db, id="shop")

    operator.post(f"{PARK_PATH}/weather-closure")

    assert get_live("status") == {
        "coaster": "weather_closed",
        "indoor-ride": "open",
        "slide": "open",
        "shop": "open",
    }


def test_a_weather_closure_replaces_a_wait_set_by_staff(operator, get_live):
    operator.post(f"{COASTER_PATH}/override", {"wait_minutes": 45})

    operator.post(f"{PARK_PATH}/weather-closure")

    assert get_live("status") == {"coaster": "weather_closed"}


def test_lifting_a_weather_closure_leaves_a_broken_ride_closed(operator, db, get_live):
    create_attraction(db, id="wheel")
    operator.post(f"{COASTER_PATH}/override", {"status": "temp_closed"})
    operator.post(f"{PARK_PATH}/weather-closure")

    operator.post(f"{PARK_PATH}/lift-weather-closure")

    assert get_live("status") == {"coaster": "temp_closed", "wheel": "open"}


def test_a_cancelled_performance_leaves_the_others(operator, db, get_live):
    create_show(db)

    response = operator.post("/staff/live/pois/circus/cancel-performance", AFTERNOON_SHOW)

    assert get_live("nextShowTimes")["circus"] == ["19:30"]
    assert "Restore 15:00 Cancel 19:30" in read_text(response)


def test_a_restored_performance_is_listed_again(operator, db, get_live):
    create_show(db)
    operator.post("/staff/live/pois/circus/cancel-performance", AFTERNOON_SHOW)

    operator.post("/staff/live/pois/circus/restore-performance", AFTERNOON_SHOW)

    assert get_live("nextShowTimes")["circus"] == ["15:00", "19:30"]


def test_a_wait_gives_way_to_the_feed_the_next_day(operator, clock, put_readings, get_live):
    operator.post(f"{COASTER_PATH}/override", {"wait_minutes": 45})

    clock.set_local("11:00", TOMORROW)
    put_readings(OPEN_READING)

    assert get_live("waitMinutes") == {"coaster": 15}


def test_a_closure_holds_overnight(operator, clock, put_readings, get_live):
    operator.post(f"{COASTER_PATH}/override", {"status": "temp_closed"})

    clock.set_local("11:00", TOMORROW)
    put_readings(OPEN_READING)

    assert get_live("status") == {"coaster": "temp_closed"}
