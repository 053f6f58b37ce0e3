from datetime import time

import pytest

from marvento.dining.errors import SeatsBelowBookedError
from marvento.dining.models import Meal, TableService
from marvento.dining.table_services import (
    InvalidTableServiceError,
    create_table_service,
    update_table_service,
)
from marvento.importing.fields import Weekday
from tests.factories import dining as factories
from tests.factories.catalogue import create_restaurant
from tests.fake_clock import NOW, TOMORROW

LUNCH_FILE = """[[table_services]]
id = "tavern-lunch"
restaurant_id = "tavern"
meal = "lunch"
open_time = "13:00"
close_time = "13:30"
seat_count = 10
sitting_minutes = 90
"""


def build_dinner(**overrides):
    defaults = {
        "id": "tavern-dinner",
        "restaurant_id": factories.RESTAURANT_ID,
        "meal": Meal.DINNER,
        "open_time": time(20),
        "close_time": time(20, 30),
        "seat_count": 10,
        "sitting_minutes": 60,
        "updated_at": NOW,
    }
    return TableService(**defaults | overrides)


@pytest.fixture
def update_lunch(call_service):
    return lambda **values: call_service(
        update_table_service, factories.SERVICE_ID, values, expected_version=1, now=NOW
    )


def test_new_service_offers_slots(db, call_service, list_free_times):
    create_restaurant(db)

    call_service(create_table_service, build_dinner(), NOW)

    assert list_free_times() == ["20:00", "20:15"]


def test_service_needs_a_restaurant_with_table_service(db, call_service):
    create_restaurant(db, service_type="counter")

    with pytest.raises(InvalidTableServiceError, match="not a restaurant with table service"):
        call_service(create_table_service, build_dinner(), NOW)


def test_services_cannot_overlap(db, call_service):
    factories.create_table_service(db)

    with pytest.raises(InvalidTableServiceError, match="overlap"):
        call_service(create_table_service, build_dinner(open_time=time(15, 45)), NOW)


def test_services_on_different_weekdays_may_share_hours(db, call_service, list_free_times):
    factories.create_table_service(db, weekdays=["sun"])

    call_service(
        create_table_service, build_dinner(open_time=time(15), weekdays=[Weekday.THU]), NOW
    )

    assert list_free_times(TOMORROW)[0] == "15:00"


def test_service_cannot_change_restaurant(db, update_lunch):
    factories.create_table_service(db)

    with pytest.raises(InvalidTableServiceError, match="cannot change restaurant"):
        update_lunch(restaurant_id="grill")


def test_seats_cannot_go_below_overlapping_bookings(db, update_lunch):
    factories.create_table_booking(db, slot_start=factories.get_slot_start("13:00"))
    factories.create_table_booking(db, slot_start=factories.get_slot_start("14:15"))

    with pytest.raises(SeatsBelowBookedError) as raised:
        update_lunch(seat_count=7)

    assert raised.value.booked_counts == {TOMORROW: 8}


def test_seats_can_go_down_to_the_booked_peak(db, update_lunch):
    factories.create_table_booking(db, slot_start=factories.get_slot_start("13:00"))
    factories.create_table_booking(db, slot_start=factories.get_slot_start("14:30"))

    assert update_lunch(seat_count=4).seat_count == 4


def test_replacement_service_must_seat_the_existing_bookings(db, call_service):
    factories.create_table_service(db, is_archived=True)
    factories.create_table_booking(db, party_size=4)

    with pytest.raises(SeatsBelowBookedError):
        call_service(create_table_service, build_dinner(open_time=time(13), seat_count=3), NOW)


def test_archiving_a_service_keeps_its_bookings(db, update_lunch):
    booking = factories.create_table_booking(db)

    update_lunch(is_archived=True)

    assert booking.status == "confirmed"


def test_imported_service_offers_slots(import_files, run_import, list_free_times):
    import_files.write("table_services.toml", LUNCH_FILE)

    assert run_import() == []
    assert list_free_times() == ["13:00", "13:15"]


@pytest.mark.parametrize(
    ("old", "new", "field"),
    [
        ('"13:00"', '"13:10"', "open_time"),
        ('"13:00"', '"01:00"', "open_time"),
        ('"13:30"', '"12:00"', "close_time"),
        ('"tavern"', '"unknown"', "restaurant_id"),
        ('"tavern"', '"coaster"', "restaurant_id"),
    ],
)
def test_import_names_the_invalid_field(import_files, run_import, old, new, field):
    import_files.write("table_services.toml", LUNCH_FILE.replace(old, new))

    [issue] = run_import()

    assert f"table_services['tavern-lunch']: {field}:" in issue


def test_import_reports_seats_below_what_is_booked(import_files, run_import, book_table):
    import_files.write("table_services.toml", LUNCH_FILE)
    run_import()
    book_table("13:00", partySize=4)
    import_files.replace("table_services.toml", "seat_count = 10", "seat_count = 3")

    [issue] = run_import()

    assert "seat_count 3 is below the seats booked" in issue
