from datetime import datetime, time

import pytest

from tests.factories.catalogue import (
    create_attraction,
    create_hotel,
    create_park,
    create_poi,
    create_restaurant,
    create_show,
)
from tests.fake_clock import NOW, TODAY, TOMORROW

OPEN_READING = {"poiId": "coaster", "status": "open", "waitMinutes": 25}


def test_ride_shows_its_latest_reading(db, put_readings, get_live):
    create_attraction(db)

    put_readings(OPEN_READING)

    assert get_live("coaster") == {
        **OPEN_READING,
        "nextShowTimes": [],
        "updatedAt": "2027-06-16T10:00:00Z",
    }


@pytest.mark.parametrize("wait_minutes", [0, None])
def test_open_ride_may_have_a_zero_wait_or_none(db, put_readings, get_live, wait_minutes):
    create_attraction(db)

    put_readings({**OPEN_READING, "waitMinutes": wait_minutes})

    assert get_live("coaster")["waitMinutes"] == wait_minutes


@pytest.mark.parametrize("status", ["closed", "temp_closed", "weather_closed"])
def test_wait_is_hidden_unless_open(db, put_readings, get_live, status):
    create_attraction(db)

    put_readings({**OPEN_READING, "status": status})

    assert (get_live("coaster")["status"], get_live("coaster")["waitMinutes"]) == (status, None)


def test_unchanged_reading_is_confirmed_again(db, clock, put_readings, get_live):
    create_attraction(db)
    put_readings(OPEN_READING)
    clock.advance(minutes=7)

    put_readings(OPEN_READING)

    assert datetime.fromisoformat(get_live("coaster")["updatedAt"]) == clock.now()


def test_reading_ages_when_the_feed_stops(db, clock, put_readings, get_live):
    create_attraction(db)
    put_readings(OPEN_READING)

    clock.advance(minutes=30)

    assert datetime.fromisoformat(get_live("coaster")["updatedAt"]) == NOW


def test_previous_day_reading_is_not_shown_at_opening(db, clock, put_readings, get_live):
    create_attraction(db)
    put_readings(OPEN_READING)

    clock.set_local("10:00", TOMORROW)

    assert get_live("coaster")["waitMinutes"] is None


def test_poi_without_a_feed_never_goes_stale(db, clock, get_live):
    create_poi(db)

    clock.advance(hours=3)

    assert datetime.fromisoformat(get_live("gift-shop")["updatedAt"]) == clock.now()


def test_ride_is_closed_outside_park_hours_whatever_the_feed_says(
    db, clock, put_readings, get_live
):
    create_attraction(db)
    clock.set_local("23:00")

    put_readings(OPEN_READING)

    assert (get_live("coaster")["status"], get_live("coaster")["waitMinutes"]) == ("closed", None)


def test_poi_is_closed_on_a_date_when_its_park_is(db, get_live):
    create_park(db, open_dates=[TOMORROW])
    create_poi(db)

    assert get_live("gift-shop")["status"] == "closed"


@pytest.mark.parametrize(
    ("local_time", "expected"),
    [("12:59", "closed"), ("13:00", "open"), ("15:59", "open"), ("16:00", "closed")],
)
def test_poi_follows_its_own_hours(db, clock, get_live, local_time, expected):
    create_poi(db, open_time=time(13), close_time=time(16))

    clock.set_local(local_time)

    assert get_live("gift-shop")["status"] == expected


def test_own_hours_end_when_the_park_closes_early(db, clock, get_live):
    create_park(db, close_time=time(18))
    create_poi(db, open_time=time(13), close_time=time(22))

    clock.set_local("19:00")

    assert get_live("gift-shop")["status"] == "closed"


def test_park_stays_open_after_midnight_into_a_closed_date(db, clock, get_live):
    create_park(db, open_dates=[TODAY], close_time=time(1))
    create_poi(db)

    clock.set_local("00:30", TOMORROW)

    assert get_live("gift-shop")["status"] == "open"


def test_own_hours_may_start_after_midnight(db, clock, get_live):
    create_park(db, open_dates=[TODAY], close_time=time(2))
    create_poi(db, open_time=time(0), close_time=time(1))

    clock.set_local("00:30", TOMORROW)

    assert get_live("gift-shop")["status"] == "open"


def test_hotel_restaurant_stays_open_after_midnight(db, clock, get_live):
    create_restaurant(db, hotel_id=create_hotel(db).id, open_time=time(19), close_time=time(1))

    clock.set_local("00:30", TOMORROW)

    assert get_live("tavern")["status"] == "open"


def test_poi_outside_the_parks_without_hours_is_always_open(db, clock, get_live):
    create_poi(db, park_id=None)

    clock.set_local("03:00")

    assert get_live("gift-shop")["status"] == "open"


def test_archived_poi_is_not_listed(db, client):
    create_poi(db, is_archived=True)

    assert client.get("/poi-live").json() == []


@pytest.mark.parametrize(
    ("local_time", "expected"),
    [("08:00", ["11:00", "15:00", "19:30"]), ("15:00", ["15:00", "19:30"]), ("19:31", [])],
)
def test_show_lists_its_remaining_performances(db, clock, get_live, local_time, expected):
    create_show(db)

    clock.set_local(local_time)

    assert get_live("circus")["nextShowTimes"] == expected


def test_show_omits_performances_after_the_park_closes(db, get_live):
    create_park(db, close_time=time(18))
    create_show(db)

    assert get_live("circus")["nextShowTimes"] == ["15:00"]


def test_performance_after_midnight_comes_last(db, get_live):
    create_park(db, close_time=time(1))
    create_show(db, show_times=[time(0, 15), time(22)])

    assert get_live("circus")["nextShowTimes"] == ["22:00", "00:15"]
