import pytest

from tests.factories.catalogue import PARK_ID, create_park
from tests.fake_clock import TOMORROW
from tests.staff.console_client import read_text


@pytest.fixture
def code(order):
    return order["tickets"][0]["code"]


@pytest.fixture
def scan(operator):
    def scan_code(code, park_id=PARK_ID, **params):
        response = operator.post(f"/staff/gate/{park_id}", {"code": code}, params=params)
        return read_text(response)

    return scan_code


def test_a_code_in_any_case_and_spacing_is_valid(scan, code):
    assert "Valid Adult ticket" in scan(f" {code[:4].lower()} {code[4:8]}-{code[8:]} ")


def test_a_second_scan_shows_when_the_ticket_was_used(scan, code, clock):
    scan(code)
    clock.advance(minutes=30)

    assert "Already used Entered here at 12:00" in scan(code)


def test_reentry_mode_admits_a_used_ticket(scan, code):
    scan(code)

    assert "Valid re-entry" in scan(code, reentry=True)


def test_a_ticket_for_another_day_shows_its_date(scan, order, visitor):
    later_order = visitor.pay(visitor.create_order(visit_date=TOMORROW))

    assert "Wrong day Valid on Thu 17 Jun 2027" in scan(later_order["tickets"][0]["code"])


def test_a_ticket_for_another_park_shows_its_park(scan, code, db):
    create_park(db, id="water-park", name={"es": "Laguna"})

    assert "Wrong park Valid for Main Park" in scan(code, "water-park")


def test_a_refunded_ticket_is_refused(scan, order, code, administrator):
    administrator.post(f"/staff/bookings/{order['id']}/refund")

    assert "Refunded This order was cancelled" in scan(code)


@pytest.mark.parametrize("code", ["", "\x00", "https://example.com/ñ", "A" * 10_000], ids=len)
def test_anything_else_is_an_unknown_code(scan, order, code):
    assert "Unknown code" in scan(code)
