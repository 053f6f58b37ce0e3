import pytest

from marvento.catalogue.models import Poi
from marvento.mail.models import OutboxMail
from marvento.payments.models import Refund
from marvento.poi_live.models import PoiReading
from tests.factories.base import save
from tests.factories.catalogue import PARK_ID, create_attraction
from tests.factories.dining import create_table_booking, get_slot_start
from tests.fake_clock import NOW, TODAY, TOMORROW
from tests.staff.console_client import read_text
from tests.staff.loaded_rows import record_loaded_rows


@pytest.fixture
def read_today(administrator):
    return lambda: read_text(administrator.get("/staff/today"))


def test_shows_admitted_and_expected_visitors(administrator, read_today, order):
    administrator.post(f"/staff/gate/{PARK_ID}", {"code": order["tickets"][0]["code"]})

    assert "Main Park 10:00–23:00 1 admitted of 2 expected" in read_today()


def test_shows_revenue_by_product(read_today, order, stay):
    assert "Revenue €300.00 Tickets €100.00 Hotels €200.00" in read_today()


@pytest.mark.parametrize(
    ("local_time", "day", "revenue"),
    [("04:59", "Wed 16 Jun", "€200.00"), ("05:00", "Thu 17 Jun", "€0.00")],
)
def test_revenue_is_that_of_the_service_day(
    administrator, mailer, read_today, clock, visitor, order, local_time, day, revenue
):
    clock.set_local("00:30", TOMORROW)
    visitor.pay(visitor.create_order())
    clock.set_local(local_time, TOMORROW)
    administrator.sign_in("admin@marvento.example", mailer)

    text = read_today()

    assert f"{day} 2027, since 05:00" in text
    assert f"Revenue {revenue}" in text


def test_shows_hotel_occupancy(read_today, stay):
    assert "Hotel occupancy 20% Harbour Hotel 1 of 5 rooms" in read_today()


def test_shows_restaurant_guests(read_today, db):
    create_table_booking(db, slot_start=get_slot_start(day=TODAY))

    assert "Restaurant guests 4 The Tavern 4" in read_today()


def test_lists_a_ride_that_is_down(read_today, db, put_readings):
    create_attraction(db)
    put_readings({"poiId": "coaster", "status": "temp_closed"})

    assert "Rides down 1 Coaster Temporarily closed" in read_today()


def test_lists_a_feed_that_never_reported(read_today, db):
    create_attraction(db)

    assert "Stale feeds 1 Coaster Never reported" in read_today()


def test_lists_a_ride_that_staff_closed(administrator, read_today, db, put_readings):
    create_attraction(db)
    put_readings({"poiId": "coaster", "status": "open"})

    administrator.post("/staff/live/pois/coaster/override", {"status": "temp_closed"})

    assert "Rides down 1 Coaster Temporarily closed" in read_today()


@pytest.mark.parametrize(("minutes", "stale_count"), [(10, 0), (11, 1)])
def test_a_feed_is_stale_after_ten_minutes(
    read_today, db, clock, put_readings, minutes, stale_count
):
    create_attraction(db)
    put_readings({"poiId": "coaster", "status": "open"})

    clock.advance(minutes=minutes)

    assert f"Stale feeds {stale_count}" in read_today()


@pytest.mark.parametrize("model", [Poi, PoiReading])
def test_a_ride_that_is_reported_open_is_not_loaded(read_today, db, put_readings, model):
    create_attraction(db)
    put_readings({"poiId": "coaster", "status": "open"})

    with record_loaded_rows(model) as rows:
        read_today()

    assert rows == []


def test_a_ride_outside_its_hours_is_neither_down_nor_stale(read_today, db, clock):
    create_attraction(db)

    clock.set_local("23:30")

    assert "Coaster" not in read_today()


def test_warns_of_a_stuck_refund(read_today, db):
    times = {"created_at": NOW, "retry_at": NOW}
    save(db, Refund(payment_ref="a", purchase_id=None, amount_cents=1, failure_count=1, **times))

    assert "1 refund waiting for the payment gateway" in read_today()


def test_warns_of_a_stuck_mail(read_today, db, user):
    save(db, OutboxMail(user_id=user.id, mail_json="{}", failure_count=1))

    assert "1 email waiting for the mail server" in read_today()
