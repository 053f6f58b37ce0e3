import pytest
from sqlmodel import select

from marvento.jobs import JOBS
from marvento.staff.sales.daily_revenue import store_daily_revenue
from marvento.staff.sales.models import DailyRevenue
from tests.factories.base import save
from tests.fake_clock import TODAY, TOMORROW
from tests.staff.console_client import read_text


@pytest.fixture
def read_sales(administrator):
    return lambda: read_text(administrator.get("/staff/sales"))


@pytest.fixture
def run_job(run_async, context):
    return lambda: run_async(store_daily_revenue, context)


def create_stored_day(db, ticket_cents):
    save(db, DailyRevenue(day=TODAY, ticket_cents=ticket_cents, hotel_cents=0, refunded_cents=0))


def test_the_job_is_scheduled():
    assert store_daily_revenue in [job.run for job in JOBS]


def test_storing_days_does_not_change_the_page(
    administrator, read_sales, run_job, clock, order, stay
):
    administrator.post(f"/staff/bookings/{order['id']}/refund")
    clock.set_local("01:00", TOMORROW)
    expected_text = read_sales()

    run_job()

    assert read_sales() == expected_text


def test_a_stored_day_is_not_summed_again(db, read_sales, clock):
    create_stored_day(db, ticket_cents=2**31)
    clock.set_local("01:00", TOMORROW)

    assert "Wed 16 Jun 2027 €21,474,836.48" in read_sales()


@pytest.mark.parametrize(("local_time", "is_stored"), [("00:59", False), ("01:00", True)])
def test_a_day_is_stored_an_hour_after_it_ends(db, run_job, clock, local_time, is_stored):
    clock.set_local(local_time, TOMORROW)

    run_job()

    assert (TODAY in db.exec(select(DailyRevenue.day)).all()) == is_stored


def test_today_is_summed_after_the_clock_is_set_back(read_sales, run_job, clock, visitor, order):
    clock.set_local("01:00", TOMORROW)
    run_job()
    clock.set_local("13:00", TODAY)

    visitor.pay(visitor.create_order())

    assert "Wed 16 Jun 2027 €200.00" in read_sales()


def test_the_job_corrects_a_stored_day(db, read_sales, run_job, clock, order):
    create_stored_day(db, ticket_cents=1)
    clock.set_local("01:00", TOMORROW)

    run_job()

    assert "Wed 16 Jun 2027 €100.00" in read_sales()


def test_a_refund_of_a_stored_sale_counts_on_its_own_day(
    administrator, read_sales, run_job, clock, order
):
    clock.set_local("01:00", TOMORROW)
    run_job()

    administrator.post(f"/staff/bookings/{order['id']}/refund")

    assert "17 Jun 2027 €0.00 €0.00 -€100.00 -€100.00 Wed 16 Jun 2027 €100.00" in read_sales()
