from datetime import date, datetime, time, timedelta
from itertools import pairwise

import pytest
from hypothesis import given
from hypothesis import strategies as st

from marvento.clock import Period
from marvento.dining.slots import Occupancy, count_peak_seats
from marvento.poi_live.models import PoiOverride
from tests.factories.base import save
from tests.factories.catalogue import create_park, create_restaurant
from tests.factories.dining import (
    RESTAURANT_ID,
    create_table_booking,
    create_table_service,
    get_slot_start,
)
from tests.fake_clock import NOW, TODAY, TOMORROW

SPRING_FORWARD_DATE = date(2027, 3, 28)
FALL_BACK_DATE = date(2027, 10, 31)


def create_late_dinner(db, close_time):
    create_restaurant(db, park_id=None)
    create_table_service(
        db, meal="dinner", open_time=time(23), close_time=close_time, sitting_minutes=30
    )


def test_slots_start_every_15_minutes_during_the_service(db, list_free_times):
    create_table_service(db, close_time=time(14))

    assert list_free_times() == ["13:00", "13:15", "13:30", "13:45"]


def test_slots_of_both_meals_are_labelled_and_in_time_order(db, get_slots):
    create_table_service(
        db, id="dinner", meal="dinner", open_time=time(20), close_time=time(20, 15)
    )
    create_table_service(db, close_time=time(13, 15))

    slots = get_slots().json()

    assert [(slot["meal"], slot["slotStart"]) for slot in slots] == [
        ("lunch", "2027-06-17T11:00:00Z"),
        ("dinner", "2027-06-17T18:00:00Z"),
    ]


def test_past_slots_are_omitted(db, clock, list_free_times):
    create_table_service(db)
    clock.set_local("15:15")

    assert list_free_times(TODAY) == ["15:30", "15:45"]


def test_sitting_fits_into_the_restaurants_hours(db, list_free_times):
    create_restaurant(db, open_time=time(13, 30), close_time=time(15, 15))
    create_table_service(db)

    assert list_free_times() == ["13:30", "13:45"]


def test_sitting_ends_before_the_park_closes(db, list_free_times):
    create_park(db, close_time=time(14, 30))
    create_table_service(db)

    assert list_free_times() == ["13:00"]


def test_closed_park_has_no_slots(db, get_slots):
    create_park(db, open_dates=[TODAY])
    create_table_service(db)

    assert get_slots(TOMORROW).json() == []


@pytest.mark.parametrize(
    "closure", [{"weekdays": ["wed"]}, {"closed_dates": [TOMORROW]}, {"is_archived": True}]
)
def test_service_that_does_not_run_has_no_slots(db, get_slots, closure):
    create_table_service(db, **closure)

    assert get_slots(TOMORROW).json() == []


@pytest.mark.parametrize(("day", "has_slots"), [(TODAY, False), (TOMORROW, True)])
def test_staff_closure_applies_to_the_current_day_only(db, get_slots, day, has_slots):
    create_table_service(db)
    save(db, PoiOverride(poi_id=RESTAURANT_ID, status="closed", confirmed_at=NOW))

    assert bool(get_slots(day).json()) is has_slots


def test_thirtieth_day_ahead_has_slots(db, list_free_times):
    create_table_service(db)

    assert "13:00" in list_free_times(TODAY + timedelta(days=30))


@pytest.mark.parametrize(("offset", "code"), [(-1, "date_in_past"), (31, "date_too_far_ahead")])
def test_date_outside_the_booking_window_is_refused(db, get_slots, offset, code):
    create_table_service(db)

    response = get_slots(TODAY + timedelta(days=offset))

    assert (response.status_code, response.json()["code"]) == (422, code)


def test_restaurant_without_table_service_is_refused(db, get_slots):
    create_restaurant(db, service_type="counter")

    assert get_slots().json()["code"] == "no_table_service"


def test_restaurant_of_an_archived_park_is_not_found(db, get_slots):
    create_park(db, is_archived=True)
    create_table_service(db)

    assert get_slots().status_code == 404


def test_booking_blocks_every_sitting_that_overlaps_it(db, list_free_times):
    create_table_service(db, close_time=time(16, 15))
    create_table_booking(db, slot_start=get_slot_start("14:30"), party_size=9)

    assert list_free_times(party_size=2) == ["13:00", "16:00"]


def test_parties_of_one_sitting_add_up(db, list_free_times):
    for _ in range(3):
        create_table_booking(db, party_size=3)

    assert list_free_times() == ["15:30", "15:45"]


def test_consecutive_sittings_reuse_their_seats(db, list_free_times):
    create_table_booking(db, slot_start=get_slot_start("13:00"), party_size=6)
    create_table_booking(db, slot_start=get_slot_start("14:30"), party_size=6)

    assert "14:00" in list_free_times(party_size=4)


def test_late_lunch_sitting_occupies_seats_at_dinner(db, list_free_times):
    create_table_booking(db, slot_start=get_slot_start("15:45"), party_size=10)
    create_table_service(
        db, id="dinner", meal="dinner", open_time=time(17), close_time=time(17, 30)
    )

    assert [slot for slot in list_free_times() if slot >= "17:00"] == ["17:15"]


@pytest.mark.parametrize(
    ("status", "is_free"), [("cancelled", True), ("no_show", True), ("completed", False)]
)
def test_only_seated_parties_occupy_seats(db, list_free_times, status, is_free):
    create_table_booking(db, party_size=10, status=status)

    assert ("14:00" in list_free_times()) is is_free


def test_service_continues_after_midnight(db, list_free_times):
    create_late_dinner(db, close_time=time(0, 30))

    assert list_free_times() == ["23:00", "23:15", "23:30", "23:45", "00:00", "00:15"]


def test_previous_dates_service_is_still_offered_after_midnight(db, clock, list_free_times):
    create_late_dinner(db, close_time=time(0, 30))
    clock.set_local("00:05", TOMORROW)

    assert list_free_times(TODAY) == ["00:15"]


@pytest.mark.parametrize(
    ("day", "expected_start"),
    [(SPRING_FORWARD_DATE, "2027-03-28T11:00:00Z"), (FALL_BACK_DATE, "2027-10-31T12:00:00Z")],
)
def test_lunch_keeps_its_local_time_on_a_daylight_saving_day(
    db, clock, get_slots, day, expected_start
):
    create_restaurant(db, park_id=None)
    create_table_service(db)
    clock.set_local("12:00", day - timedelta(days=2))

    assert get_slots(day).json()[0]["slotStart"] == expected_start


@pytest.mark.parametrize(("day", "hour_count"), [(SPRING_FORWARD_DATE, 4), (FALL_BACK_DATE, 6)])
def test_night_of_a_daylight_saving_change_has_an_even_grid(db, clock, get_slots, day, hour_count):
    create_late_dinner(db, close_time=time(4))
    eve = day - timedelta(days=1)
    clock.set_local("12:00", eve)

    starts = [datetime.fromisoformat(slot["slotStart"]) for slot in get_slots(eve).json()]

    assert len(starts) == hour_count * 4
    assert {second - first for first, second in pairwise(starts)} == {timedelta(minutes=15)}


def get_instant(minute):
    return NOW + timedelta(minutes=minute)


@given(st.lists(st.tuples(st.integers(0, 60), st.integers(1, 30), st.integers(1, 12)), max_size=8))
def test_peak_equals_the_maximum_over_every_minute(parties):
    occupancies = [
        Occupancy(get_instant(start), get_instant(start + length), size)
        for start, length, size in parties
    ]
    expected_peak = max(
        sum(size for start, length, size in parties if start <= minute < start + length)
        for minute in range(20, 50)
    )

    assert count_peak_seats(occupancies, Period(get_instant(20), get_instant(50))) == expected_peak
