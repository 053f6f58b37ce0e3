import pytest

from marvento.dining.models import TableBookingStatus
from tests.factories.catalogue import HOTEL_ID, PARK_ID, create_restaurant
from tests.factories.dining import create_table_booking
from tests.factories.sales import ROOM_TYPE_ID
from tests.fake_clock import TOMORROW
from tests.staff.catalogue.page_forms import DATES_PATH, RECORDS_PATH, submit_form
from tests.staff.console_client import read_text

TAVERN_PATH = "restaurants/tavern"
LUNCH_PATH = "table-services/tavern-lunch"
EARLY_CLOSING = {"first_date": TOMORROW, "last_date": TOMORROW, "close_time": "15:00"}


@pytest.fixture(autouse=True)
def table(db, resort):
    """A table tomorrow, Thursday, from 14:00 to 15:30."""
    create_restaurant(db, zone_id="old-port")
    return create_table_booking(db)


@pytest.mark.parametrize(
    ("path", "expected"),
    [
        (f"parks/{PARK_ID}", "1 ticket order and 1 table"),
        (f"hotels/{HOTEL_ID}", "1 stay"),
        (f"rooms/{ROOM_TYPE_ID}", "1 stay"),
        (TAVERN_PATH, "1 table"),
        (LUNCH_PATH, "1 table"),
    ],
)
def test_the_archive_question_counts_upcoming_bookings(administrator, order, stay, path, expected):
    page = administrator.get(f"{RECORDS_PATH}/{path}/edit")

    assert f"It has {expected} coming up." in page.text
    assert 'name="keep_bookings"' in page.text


def test_a_booked_record_is_not_archived_without_confirmation(administrator, list_changes):
    page = administrator.post(f"{RECORDS_PATH}/{TAVERN_PATH}/archive")

    assert "Not archived yet: it now has 1 table coming up." in read_text(page)
    assert list_changes() == []


def test_a_confirmed_archive_keeps_the_bookings(administrator):
    page = administrator.post(f"{RECORDS_PATH}/{LUNCH_PATH}/archive", {"keep_bookings": "true"})

    assert "is archived. Visitors can’t see it. It still has 1 table" in read_text(page)


def test_a_cancelled_booking_needs_no_confirmation(db, administrator, table):
    table.status = TableBookingStatus.CANCELLED
    db.commit()

    page = administrator.post(f"{RECORDS_PATH}/{TAVERN_PATH}/archive")

    assert "This restaurant is archived." in read_text(page)


@pytest.mark.parametrize(
    ("path", "values"),
    [
        (LUNCH_PATH, {"open_time": "14:30"}),
        (LUNCH_PATH, {"weekdays": ["sat", "sun"]}),
        (TAVERN_PATH, {"open_time": "12:00", "close_time": "15:00"}),
        (TAVERN_PATH, {"service_type": "counter"}),
    ],
)
def test_an_edit_that_removes_a_booked_sitting_is_held(submit_record, list_changes, path, values):
    page = submit_record(f"{path}/edit", values)

    assert "leaves 1 booked table without a sitting" in read_text(page)
    assert list_changes() == []


def test_a_held_edit_is_saved_once_confirmed(administrator, submit_record):
    page = submit_record(f"{LUNCH_PATH}/edit", {"open_time": "14:30"})

    submit_form(administrator, page, {"keep_bookings": "on"})

    assert "14:30–16:00" in read_text(administrator.get(f"{RECORDS_PATH}/table-services"))


def test_hours_that_still_include_the_booking_need_no_confirmation(submit_record):
    assert submit_record(f"{LUNCH_PATH}/edit", {"open_time": "14:00"}).status_code == 200


def test_a_kept_booking_is_not_asked_about_again(submit_record):
    submit_record(f"{LUNCH_PATH}/edit", {"open_time": "14:30", "keep_bookings": "on"})

    assert submit_record(f"{LUNCH_PATH}/edit", {"seat_count": "20"}).status_code == 200


def test_park_hours_that_remove_a_booked_sitting_are_held(administrator):
    page = submit_form(administrator, administrator.get(f"{DATES_PATH}/calendar"), EARLY_CLOSING)

    assert "leaves 1 booked table without a sitting" in read_text(page)
    assert "15:00" not in read_text(administrator.get(f"{DATES_PATH}/calendar"))


def test_held_park_hours_are_saved_once_confirmed(administrator):
    page = submit_form(administrator, administrator.get(f"{DATES_PATH}/calendar"), EARLY_CLOSING)

    submit_form(administrator, page, {"keep_bookings": "on"})

    assert "15:00" in read_text(administrator.get(f"{DATES_PATH}/calendar"))
