from datetime import timedelta

import pytest

from marvento.staff.catalogue.schedules.declarations import SCHEDULES_BY_SLUG
from tests.factories.sales import VISIT_DATE, create_room_sale, create_ticket_sale
from tests.fake_clock import TODAY
from tests.staff.catalogue.page_forms import DATES_PATH, read_errors, submit_form
from tests.staff.console_client import read_text


@pytest.fixture
def submit_range(db, administrator, resort):
    """Open a schedule, type `values` over its prefilled ones, and save them for VISIT_DATE."""
    create_ticket_sale(db)
    create_room_sale(db)

    def submit(slug, **values):
        dates = {"first_date": str(VISIT_DATE), "last_date": str(VISIT_DATE)}
        return submit_form(administrator, administrator.get(f"{DATES_PATH}/{slug}"), dates | values)

    return submit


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
