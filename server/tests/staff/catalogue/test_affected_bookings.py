import re

import pytest

from marvento.catalogue.editing import close_park
from marvento.dining.models import TableBookingStatus
from tests.factories.catalogue import HOTEL_ID, PARK_ID, create_restaurant
from tests.factories.dining import create_table_booking
from tests.factories.sales import ROOM_TYPE_ID
from tests.fake_clock import TODAY, TOMORROW
from tests.staff.catalogue.page_forms import DATES_PATH, RECORDS_PATH, press_button, submit_form
from tests.staff.console_client import read_text

TAVERN_PATH = "restaurants/tavern"
LUNCH_PATH = "table-services/tavern-lunch"
AFFECTED_PATH = "/staff/catalogue/affected-bookings"
BOOKINGS_BY_PATH = {
    f"parks/{PARK_ID}": ["order", "table"],
    f"hotels/{HOTEL_ID}": ["stay"],
    f"rooms/{ROOM_TYPE_ID}": ["stay"],
    TAVERN_PATH: ["table"],
    LUNCH_PATH: ["table"],
}
EARLY_CLOSING = {"first_date": TOMORROW, "last_date": TOMORROW, "close_time": "15:00"}


@pytest.fixture(autouse=True)
def table(db, resort):
    """A table tomorrow, Thursday, from 14:00 to 15:30."""
    create_restaurant(db, zone_id="old-port")
    return create_table_booking(db)


@pytest.fixture
def archive(administrator):
    return lambda path, **values: administrator.post(f"{RECORDS_PATH}/{path}/archive", values)


@pytest.fixture
def list_cancelled(db, visitor, order, stay, table):
    """Return the names of the three bookings that are no longer valid."""

    def list_names():
        db.refresh(table)
        statuses = {
            "order": visitor.reload(order)["status"],
            "stay": visitor.reload(stay)["status"],
            "table": table.status,
        }
        return [name for name, status in statuses.items() if status in ("refunded", "cancelled")]

    return list_names


@pytest.fixture
def cancel_first_cause(administrator):
    def cancel():
        path = re.search(f'href="({AFFECTED_PATH}/[^"]+)"', administrator.get(AFFECTED_PATH).text)[
            1
        ]
        return submit_form(administrator, administrator.get(path))

    return cancel


def test_bookings_are_shown_before_a_record_is_archived(archive, order, table, list_changes):
    text = read_text(archive(f"parks/{PARK_ID}"))

    assert order["reference"] in text
    assert table.reference in text
    assert list_changes() == []


@pytest.mark.parametrize(("path", "expected"), BOOKINGS_BY_PATH.items())
def test_archiving_can_cancel_exactly_the_affected_bookings(
    archive, list_cancelled, path, expected
):
    archive(path, booking_action="cancel")

    assert list_cancelled() == expected


def test_archiving_refunds_and_mails_the_visitor(
    administrator, archive, stay, run_payment_jobs, mailer
):
    press_button(administrator, archive(f"hotels/{HOTEL_ID}"), "Archive, refund and notify")
    run_payment_jobs()

    assert "€200.00" in mailer.sent_mails[-1].subject


def test_archiving_can_keep_the_bookings(administrator, archive):
    page = press_button(administrator, archive(LUNCH_PATH), "Archive and keep the bookings")

    assert "is archived. Visitors can’t see it. It still has 1 table" in read_text(page)


@pytest.mark.parametrize(("path", "expected"), BOOKINGS_BY_PATH.items())
def test_bookings_kept_by_an_archive_can_be_cancelled_later(
    archive, list_cancelled, cancel_first_cause, path, expected
):
    archive(path, booking_action="keep")

    cancel_first_cause()

    assert list_cancelled() == expected


def test_bookings_kept_on_a_closed_day_can_be_cancelled_later(
    call_service, list_cancelled, cancel_first_cause
):
    call_service(close_park, PARK_ID, [TODAY])

    cancel_first_cause()

    assert list_cancelled() == ["order"]


def test_bookings_that_can_be_honoured_are_not_listed_as_affected(administrator, order, stay):
    assert "No bookings are affected" in read_text(administrator.get(AFFECTED_PATH))


@pytest.mark.usefixtures("order", "stay")
@pytest.mark.parametrize("path", BOOKINGS_BY_PATH)
def test_today_links_to_kept_bookings_until_they_are_cancelled(
    administrator, archive, cancel_first_cause, path
):
    archive(path, booking_action="keep")
    assert AFFECTED_PATH in administrator.get("/staff/today").text

    cancel_first_cause()

    assert AFFECTED_PATH not in administrator.get("/staff/today").text


def test_today_links_to_the_orders_of_a_closed_day(administrator, call_service, order):
    call_service(close_park, PARK_ID, [TODAY])

    assert AFFECTED_PATH in administrator.get("/staff/today").text


def test_today_ignores_the_used_orders_of_a_closed_day(administrator, call_service, order):
    administrator.post(f"/staff/gate/{PARK_ID}", {"code": order["tickets"][0]["code"]})

    call_service(close_park, PARK_ID, [TODAY])

    assert AFFECTED_PATH not in administrator.get("/staff/today").text


def test_restoring_a_record_protects_its_bookings_from_a_stale_page(
    administrator, archive, list_cancelled
):
    archive(TAVERN_PATH, booking_action="keep")
    stale_page = administrator.get(f"{AFFECTED_PATH}/restaurant:tavern")
    administrator.post(f"{RECORDS_PATH}/{TAVERN_PATH}/restore")

    submit_form(administrator, stale_page)

    assert list_cancelled() == []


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
        (LUNCH_PATH, {"closed_dates": f"{TOMORROW:%d/%m/%Y}"}),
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

    submit_form(administrator, page, {"booking_action": "keep"})

    assert "14:30–16:00" in read_text(administrator.get(f"{RECORDS_PATH}/table-services"))


def test_a_held_edit_can_cancel_the_booking(db, administrator, submit_record, table, list_changes):
    page = submit_record(f"{LUNCH_PATH}/edit", {"open_time": "14:30"})

    submit_form(administrator, page, {"booking_action": "cancel"})

    db.refresh(table)
    assert (table.status, table.is_cancelled_by_resort) == (TableBookingStatus.CANCELLED, True)
    assert list_changes()[0].endswith("first sitting, cancelling 1 table")


def test_hours_that_still_include_the_booking_need_no_confirmation(submit_record):
    assert submit_record(f"{LUNCH_PATH}/edit", {"open_time": "14:00"}).status_code == 200


def test_a_kept_booking_is_not_asked_about_again(submit_record):
    submit_record(f"{LUNCH_PATH}/edit", {"open_time": "14:30", "booking_action": "keep"})

    assert submit_record(f"{LUNCH_PATH}/edit", {"seat_count": "20"}).status_code == 200


def test_park_hours_that_remove_a_booked_sitting_are_held(administrator):
    page = submit_form(administrator, administrator.get(f"{DATES_PATH}/calendar"), EARLY_CLOSING)

    assert "leaves 1 booked table without a sitting" in read_text(page)
    assert "15:00" not in read_text(administrator.get(f"{DATES_PATH}/calendar"))


def test_held_park_hours_are_saved_once_confirmed(administrator):
    page = submit_form(administrator, administrator.get(f"{DATES_PATH}/calendar"), EARLY_CLOSING)

    submit_form(administrator, page, {"booking_action": "keep"})

    assert "15:00" in read_text(administrator.get(f"{DATES_PATH}/calendar"))
