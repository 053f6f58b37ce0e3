import pytest

from marvento.dining.models import TableBookingStatus
from marvento.mail.outbox import deliver_outbox_mails
from tests.factories.dining import create_table_booking, get_slot_start
from tests.factories.sales import VISIT_DATE, create_ticket_sale
from tests.staff.catalogue.page_forms import DATES_PATH, press_button, submit_form
from tests.staff.console_client import read_text


@pytest.fixture
def request_closure(administrator, resort):
    def request(**values):
        page = administrator.get(f"{DATES_PATH}/calendar")
        values |= {"first_date": str(VISIT_DATE), "last_date": str(VISIT_DATE)}
        return press_button(administrator, page, "Close these days", values)

    return request


@pytest.fixture
def is_park_open(get_catalogue):
    return lambda: str(VISIT_DATE) in get_catalogue()["parks"][0]["dateOpen"]


@pytest.fixture
def paid_order(db, resort, visitor):
    create_ticket_sale(db)
    return visitor.pay(visitor.create_order())


@pytest.fixture
def table(db, resort, user):
    return create_table_booking(db, user, get_slot_start(day=VISIT_DATE))


def test_a_day_without_bookings_closes_at_once(request_closure, is_park_open, list_changes):
    request_closure()

    assert not is_park_open()
    assert list_changes() == ["Closed Main Park on Mon 21 Jun 2027"]


def test_closing_ignores_the_hours_fields(request_closure, is_park_open):
    request_closure(open_time="never", close_time="")

    assert not is_park_open()


def test_bookings_are_shown_before_the_day_closes(paid_order, table, request_closure, is_park_open):
    text = read_text(request_closure())

    assert paid_order["reference"] in text
    assert table.reference in text
    assert is_park_open()


def test_confirming_closes_the_day_and_cancels_its_bookings(
    db, administrator, visitor, paid_order, table, request_closure, is_park_open
):
    press_button(administrator, request_closure(), "Close, refund and notify")

    db.refresh(table)
    assert visitor.reload(paid_order)["status"] == "refunded"
    assert table.status == TableBookingStatus.CANCELLED
    assert not is_park_open()


def test_confirming_mails_the_visitor_about_each_booking(
    administrator, paid_order, table, request_closure, run_async, run_payment_jobs, context, mailer
):
    run_payment_jobs()
    run_async(deliver_outbox_mails, context)
    mailer.sent_mails.clear()

    press_button(administrator, request_closure(), "Close, refund and notify")
    run_payment_jobs()
    run_async(deliver_outbox_mails, context)

    assert len(mailer.sent_mails) == 2


def test_a_day_can_close_and_keep_its_bookings(
    administrator, visitor, paid_order, request_closure, is_park_open
):
    press_button(administrator, request_closure(), "Close and keep the bookings")

    assert visitor.reload(paid_order)["status"] == "paid"
    assert not is_park_open()


def test_a_stale_page_does_not_reopen_a_closed_day(administrator, request_closure, is_park_open):
    stale_page = administrator.get(f"{DATES_PATH}/calendar")
    request_closure()

    submit_form(administrator, stale_page, {"first_date": VISIT_DATE, "last_date": VISIT_DATE})

    assert not is_park_open()


def test_kept_bookings_are_refunded_by_closing_the_day_again(
    administrator, visitor, paid_order, request_closure
):
    press_button(administrator, request_closure(), "Close and keep the bookings")

    press_button(administrator, request_closure(), "Close, refund and notify")

    assert visitor.reload(paid_order)["status"] == "refunded"
