from datetime import timedelta

import pytest

from marvento.staff.catalogue.schedules.declarations import SCHEDULES_BY_SLUG
from tests.factories.sales import VISIT_DATE, create_room_sale, create_ticket_sale
from tests.fake_clock import TODAY
from tests.staff.catalogue.page_forms import DATES_PATH, read_errors, read_values, submit_form
from tests.staff.console_client import read_text

VISIT_RANGE = {"first_date": str(VISIT_DATE), "last_date": str(VISIT_DATE)}


@pytest.fixture
def submit_range(db, administrator, resort):
    """Open a schedule, type `values` over its prefilled ones, and save them for VISIT_DATE."""
    create_ticket_sale(db)
    create_room_sale(db)

    def submit(slug, **values):
        page = administrator.get(f"{DATES_PATH}/{slug}")
        return submit_form(administrator, page, VISIT_RANGE | values)

    return submit


@pytest.fixture
def conflict_page(administrator, submit_range):
    """The response to saving a price of 30 from a page opened before a price of 20 was saved."""
    stale_page = administrator.get(f"{DATES_PATH}/ticket-prices")
    submit_range("ticket-prices", adult_cents="20")
    return submit_form(administrator, stale_page, VISIT_RANGE | {"adult_cents": "30"})


@pytest.mark.parametrize("slug", SCHEDULES_BY_SLUG)
def test_a_schedule_without_subjects_says_what_to_add(administrator, slug):
    assert "Nothing to set yet" in read_text(administrator.get(f"{DATES_PATH}/{slug}"))


def test_hours_apply_to_the_chosen_weekdays_of_the_range(submit_range, get_catalogue):
    last_date = str(VISIT_DATE + timedelta(days=13))

    submit_range("calendar", last_date=last_date, weekdays=["sat"], close_time="1.00")

    hours = get_catalogue()["parks"][0]["hours"]
    late_dates = [day["date"] for day in hours if day["closeTime"] == "01:00"]
    assert late_dates == ["2027-06-26", "2027-07-03"]


def test_a_price_with_a_decimal_comma_is_charged(submit_range, visitor):
    submit_range("ticket-prices", adult_cents=" 12,50 ")

    assert visitor.create_order()["totalCents"] == 2500


def test_a_room_rate_is_charged(submit_range, visitor):
    submit_range("room-rates", price_cents="150")

    assert visitor.create_booking()["totalCents"] == 25_000


def test_a_change_is_logged_with_its_values(submit_range, list_changes):
    submit_range("capacity", capacity="12.000")

    assert list_changes() == ["Set Main Park to 12,000 tickets a day on Mon 21 Jun 2027"]


def test_capacity_cannot_go_below_the_tickets_sold(submit_range, visitor):
    visitor.create_order()

    page = submit_range("capacity", capacity="1")

    assert read_errors(page) == {"capacity": "More tickets are already sold: 2 on Mon 21 Jun 2027."}


def test_the_room_count_cannot_go_below_the_rooms_sold(submit_range, visitor):
    visitor.create_booking()

    page = submit_range("room-rates", room_count="0")

    assert read_errors(page) == {"room_count": "More rooms are already sold: 1 on Mon 21 Jun 2027."}


def test_a_price_limit_is_shown_in_euros(submit_range):
    page = submit_range("ticket-prices", child_cents="0")

    assert read_errors(page) == {"child_cents": "Enter more than €0.00."}


def test_past_days_cannot_be_changed(submit_range):
    page = submit_range("capacity", first_date=str(TODAY - timedelta(days=1)))

    assert read_errors(page) == {"first_date": "Choose today or a later day."}


def test_a_reversed_range_is_refused(submit_range):
    page = submit_range("capacity", last_date=str(TODAY))

    assert "“To” must be 0 to 1100 days after “From”." in read_text(page)


def test_a_range_without_any_chosen_weekday_is_refused(submit_range):
    assert read_errors(submit_range("capacity", weekdays=["sun"])).keys() == {"weekdays"}


def test_a_stale_page_does_not_overwrite_a_newer_change(conflict_page, visitor):
    assert visitor.create_order()["totalCents"] == 4000


def test_a_conflict_shows_the_other_change_and_keeps_the_input(conflict_page):
    assert "Set Main Park to €20 adult" in read_text(conflict_page)
    assert read_values(conflict_page)["adult_cents"] == ["30"]


def test_saving_again_after_a_conflict_applies_the_change(administrator, conflict_page, visitor):
    submit_form(administrator, conflict_page)

    assert visitor.create_order()["totalCents"] == 6000


def test_consecutive_changes_do_not_conflict(submit_range, list_changes):
    submit_range("capacity", capacity="10")
    submit_range("capacity", capacity="20")

    assert len(list_changes()) == 2


def test_a_change_to_another_schedule_does_not_conflict(administrator, submit_range):
    page = administrator.get(f"{DATES_PATH}/capacity")
    submit_range("ticket-prices", adult_cents="20")

    assert submit_form(administrator, page, VISIT_RANGE).status_code == 200
