from datetime import timedelta

import pytest
from sqlmodel import select

from dev.seed.catalogue import seed_calendar
from dev.seed.runner import seed_database
from marvento.catalogue.enums import ParkKind
from marvento.catalogue.models import ParkDay
from marvento.clock import list_dates
from tests.factories.catalogue import create_park
from tests.fake_clock import NOW, TODAY


def list_closed_dates(db, first_date, day_count):
    open_dates = set(db.exec(select(ParkDay.date)))
    dates = list_dates(first_date, first_date + timedelta(days=day_count))
    return [day for day in dates if day not in open_dates]


def test_seeded_sample_has_every_ride_open_and_survives_a_restart(call_service, client):
    call_service(seed_database, NOW)

    call_service(seed_database, NOW)

    rides = [entry for entry in client.get("/poi-live").json() if entry["waitMinutes"] is not None]
    assert len(rides) >= 50


@pytest.mark.parametrize("kind", ParkKind)
def test_closed_days_start_only_after_two_weeks(db, call_service, kind):
    create_park(db, kind=kind, open_dates=[])

    call_service(seed_calendar, NOW)

    assert list_closed_dates(db, TODAY, 60)[0] > TODAY + timedelta(days=14)


def test_later_start_opens_the_next_two_weeks_again(db, call_service):
    create_park(db, kind=ParkKind.WATER, open_dates=[])
    call_service(seed_calendar, NOW)

    call_service(seed_calendar, NOW + timedelta(days=100))

    assert list_closed_dates(db, TODAY + timedelta(days=100), 14) == []


def test_later_start_extends_the_calendar_to_a_year_ahead(db, call_service):
    create_park(db)

    call_service(seed_calendar, NOW + timedelta(days=100))

    assert max(db.exec(select(ParkDay.date))) >= TODAY + timedelta(days=460)
