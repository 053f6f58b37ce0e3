import pytest

from marvento.catalogue.editing import close_park
from tests.factories.catalogue import PARK_ID
from tests.factories.sales import SALE_DATES, VISIT_DATE, create_ticket_sale
from tests.fake_clock import TODAY


def get_days(client, park_ids=PARK_ID):
    response = client.get("/ticket-availability", params={"parkIds": park_ids})
    return {day["date"]: day for day in response.raise_for_status().json()}


def test_calendar_runs_from_today_to_the_last_priced_date(db, client):
    create_ticket_sale(db)

    assert list(get_days(client)) == [str(day) for day in SALE_DATES]


def test_available_day_has_prices_and_a_capped_count(db, client):
    create_ticket_sale(db)

    assert get_days(client)[str(VISIT_DATE)] == {
        "date": str(VISIT_DATE),
        "status": "available",
        "prices": {"adultCents": 5000, "childCents": 4000, "seniorCents": 3500},
        "maxTicketCount": 10,
    }


def test_day_is_sold_out_once_its_capacity_is_reserved(db, client, visitor):
    create_ticket_sale(db, capacity=2)

    visitor.create_order()

    assert get_days(client)[str(VISIT_DATE)]["status"] == "sold_out"


def test_closed_day_is_marked(db, client, call_service):
    create_ticket_sale(db)

    call_service(close_park, PARK_ID, [VISIT_DATE])

    assert get_days(client)[str(VISIT_DATE)]["status"] == "closed"


def test_today_is_marked_after_closing_time(db, client, clock):
    create_ticket_sale(db)

    clock.set_local("23:00")

    assert get_days(client)[str(TODAY)]["status"] == "sales_ended"


@pytest.mark.parametrize("park_ids", [[PARK_ID, "water-park"], f"water-park,{PARK_ID}"])
def test_combination_is_limited_by_its_fullest_park(db, client, park_ids):
    create_ticket_sale(db)
    create_ticket_sale(db, [PARK_ID, "water-park"], capacity=3)

    assert get_days(client, park_ids)[str(VISIT_DATE)]["maxTicketCount"] == 3


def test_unknown_park_has_no_dates(client):
    assert get_days(client, "unknown") == {}


@pytest.mark.parametrize("query", ["", "?parkIds=", "?parkIds=%00"])
def test_invalid_park_ids_are_refused(client, query):
    assert client.get(f"/ticket-availability{query}").status_code == 422
