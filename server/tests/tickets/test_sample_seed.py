from datetime import timedelta

import pytest

from dev.seed import sales
from marvento.clock import list_dates
from tests.factories.catalogue import create_park, create_room_type
from tests.factories.sales import VISIT_DATE, build_line, get_reserved_count
from tests.fake_clock import NOW, TODAY


@pytest.fixture
def run_seed(db, call_service, monkeypatch):
    monkeypatch.setattr(sales, "CALENDAR_LENGTH", timedelta(days=25))
    for park_id in sales.PARK_CAPACITIES:
        create_park(db, id=park_id)
    create_room_type(db, hotel_id="hotel-sierra-roja")

    def run_steps(now):
        for step in (sales.seed_ticket_prices, sales.seed_park_capacity, sales.seed_room_rates):
            call_service(step, now)

    return run_steps


def test_one_day_after_the_first_two_weeks_is_sold_out(client, run_seed):
    run_seed(NOW)

    days = client.get("/ticket-availability?parkIds=marvento-park").json()

    assert len(days) == len(list_dates(TODAY, TODAY + timedelta(days=25)))
    assert [day["date"] for day in days if day["status"] == "sold_out"] == ["2027-07-03"]


def test_seeding_again_keeps_sold_counts(db, visitor, run_seed):
    run_seed(NOW)
    visitor.create_order(lines=[build_line(park_ids=["laguna"])])

    run_seed(NOW + timedelta(days=1))

    assert get_reserved_count(db, "laguna", VISIT_DATE) == 2
