from datetime import datetime, time

import pytest

from marvento.clock import combine_local
from marvento.errors import InvalidInputError, NotFoundError
from marvento.poi_live.models import PoiStatus
from marvento.poi_live.overrides import (
    cancel_performance,
    lift_overrides,
    restore_performance,
    set_override,
)
from tests.factories.catalogue import create_attraction, create_poi, create_show
from tests.fake_clock import NOW, TODAY, TOMORROW

READING = {"poiId": "coaster", "status": "open", "waitMinutes": 25}
MATINEE_START = combine_local(TODAY, time(15))


def test_override_holds_against_the_feed(db, call_service, put_readings, get_live):
    create_attraction(db)
    call_service(set_override, "coaster", PoiStatus.WEATHER_CLOSED, None, NOW)

    put_readings(READING)

    assert get_live("coaster")["status"] == "weather_closed"


def test_lifting_an_override_reveals_the_latest_reading(db, call_service, put_readings, get_live):
    create_attraction(db)
    call_service(set_override, "coaster", PoiStatus.OPEN, 90, NOW)
    put_readings(READING)

    call_service(lift_overrides, ["coaster"])

    assert get_live("coaster")["waitMinutes"] == 25


def test_status_override_never_goes_stale(db, clock, call_service, get_live):
    create_poi(db)
    call_service(set_override, "gift-shop", PoiStatus.TEMP_CLOSED, None, NOW)

    clock.advance(hours=1)

    assert datetime.fromisoformat(get_live("gift-shop")["updatedAt"]) == clock.now()


def test_wait_set_by_staff_ages(db, clock, call_service, get_live):
    create_attraction(db)
    call_service(set_override, "coaster", PoiStatus.OPEN, 40, NOW)

    clock.advance(hours=1)

    assert datetime.fromisoformat(get_live("coaster")["updatedAt"]) == NOW


def test_override_does_not_keep_a_poi_open_after_hours(db, clock, call_service, get_live):
    create_poi(db)
    call_service(set_override, "gift-shop", PoiStatus.OPEN, None, NOW)

    clock.set_local("23:30")

    assert get_live("gift-shop")["status"] == "closed"


def test_override_refuses_an_impossible_wait(db, call_service):
    create_attraction(db)

    with pytest.raises(InvalidInputError, match="between 0 and 600"):
        call_service(set_override, "coaster", PoiStatus.OPEN, -1, NOW)


def test_override_refuses_an_unknown_poi(call_service):
    with pytest.raises(NotFoundError):
        call_service(set_override, "ghost-train", PoiStatus.OPEN, 5, NOW)


def test_cancelled_performance_is_not_listed(db, call_service, get_live):
    create_show(db)

    call_service(cancel_performance, "circus", MATINEE_START)

    assert get_live("circus")["nextShowTimes"] == ["19:30"]


def test_cancellation_applies_to_one_date_only(db, clock, call_service, get_live):
    create_show(db)
    call_service(cancel_performance, "circus", MATINEE_START)

    clock.set_local("12:00", TOMORROW)

    assert get_live("circus")["nextShowTimes"] == ["15:00", "19:30"]


def test_restored_performance_is_listed_again(db, call_service, get_live):
    create_show(db)
    call_service(cancel_performance, "circus", MATINEE_START)

    call_service(restore_performance, "circus", MATINEE_START)

    assert get_live("circus")["nextShowTimes"] == ["15:00", "19:30"]


def test_unscheduled_performance_cannot_be_cancelled(db, call_service):
    create_show(db)

    with pytest.raises(InvalidInputError, match="has no performance"):
        call_service(cancel_performance, "circus", NOW)
