from datetime import datetime, time

import pytest

from dev.clock import choose_start
from dev.config import DevOptions
from marvento.clock import combine_local
from tests.fake_clock import NOW, TODAY, TOMORROW

NIGHT = combine_local(TODAY, time(23, 30))


def test_real_time_is_kept_while_the_parks_are_open():
    assert choose_start(NOW, None, None) == NOW


@pytest.mark.parametrize(("local_time", "expected_date"), [(time(7), TODAY), (time(21), TOMORROW)])
def test_clock_advances_to_the_next_late_morning(local_time, expected_date):
    start = choose_start(combine_local(TODAY, local_time), None, None)

    assert start == combine_local(expected_date, time(11, 30))


def test_restart_continues_from_the_stored_data():
    last_stored = combine_local(TOMORROW, time(13))

    assert choose_start(NIGHT, last_stored, None) == last_stored


def test_requested_time_of_day_is_today():
    assert choose_start(NIGHT, None, time(12)) == NOW


def test_requested_time_of_day_is_never_behind_the_stored_data():
    assert choose_start(NOW, NOW, time(10)) == combine_local(TOMORROW, time(10))


def test_requested_datetime_without_an_offset_is_resort_time():
    requested = datetime.fromisoformat("2027-06-17T09:00")

    assert choose_start(NOW, None, requested) == combine_local(TOMORROW, time(9))


@pytest.mark.parametrize(("text", "expected"), [("12:00", time(12)), ("2027-06-16T10:00Z", NOW)])
def test_start_time_variable_takes_a_time_or_a_datetime(monkeypatch, text, expected):
    monkeypatch.setenv("DEV_START_TIME", text)

    assert DevOptions().start_time == expected
