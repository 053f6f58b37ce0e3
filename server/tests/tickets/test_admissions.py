from datetime import timedelta
from uuid import UUID

import pytest

from marvento.errors import ConflictError
from marvento.payments.administration import refund_purchase
from marvento.tickets.admissions import admit_ticket, count_admissions
from tests.factories.catalogue import PARK_ID
from tests.factories.sales import build_line, create_ticket_sale
from tests.fake_clock import NOW, TODAY
from tests.payments.concurrency import run_interleaved

BOTH_PARKS = [PARK_ID, "water-park"]


@pytest.fixture
def order(db, visitor):
    """Two paid tickets for both parks today."""
    create_ticket_sale(db, BOTH_PARKS)
    lines = [build_line(park_ids=BOTH_PARKS)]
    return visitor.pay(visitor.create_order(visit_date=TODAY, lines=lines))


@pytest.fixture
def code(order):
    return order["tickets"][0]["code"]


@pytest.fixture
def scan(call_service):
    def scan_code(code, park_id=PARK_ID, now=NOW, **options):
        return call_service(admit_ticket, code, park_id, now, **options).outcome

    return scan_code


def test_first_admission_marks_the_order_used_and_keeps_its_tickets(visitor, order, code, scan):
    assert scan(code) == "admitted"

    order = visitor.reload(order)
    assert order["status"] == "used"
    assert [ticket["admittedParkIds"] for ticket in order["tickets"]] == [[PARK_ID], []]


def test_code_is_accepted_in_any_case_and_spacing(code, scan):
    typed_code = f" {code[:4]} {code[4:8]}-{code[8:]}\n".lower().replace("0", "o").replace("1", "l")

    assert scan(typed_code) == "admitted"


def test_second_scan_reports_the_time_of_the_first(code, scan, call_service):
    scan(code)

    result = call_service(admit_ticket, code, PARK_ID, NOW + timedelta(hours=1))

    assert (result.outcome, result.first_admitted_at) == ("already_used", NOW)


def test_reentry_mode_admits_a_used_ticket(code, scan):
    scan(code)

    assert scan(code, allow_reentry=True) == "readmitted"


def test_reentry_mode_does_not_admit_on_the_next_day(code, scan):
    scan(code)

    assert scan(code, now=NOW + timedelta(days=1), allow_reentry=True) == "wrong_day"


def test_multi_park_ticket_enters_each_of_its_parks(code, scan):
    assert [scan(code, park_id) for park_id in BOTH_PARKS] == ["admitted", "admitted"]


def test_other_tickets_of_a_used_order_stay_valid(order, scan):
    assert [scan(ticket["code"]) for ticket in order["tickets"]] == ["admitted", "admitted"]


def test_ticket_is_refused_at_another_park(code, scan):
    assert scan(code, "motor-park") == "wrong_park"


def test_ticket_is_refused_on_an_earlier_day(code, scan):
    assert scan(code, now=NOW - timedelta(days=1)) == "wrong_day"


@pytest.mark.parametrize("text", ["", "0000000000000000", "\x00ñ"])
def test_unknown_code_is_refused(scan, text):
    assert scan(text) == "unknown_code"


def test_used_order_cannot_be_refunded(order, code, scan, call_service):
    scan(code)

    with pytest.raises(ConflictError):
        call_service(refund_purchase, UUID(order["id"]), NOW)


def test_two_gates_admit_one_person(code, context, run_async):
    def scan_code(session):
        return admit_ticket(session, code, PARK_ID, NOW)

    results = run_async(run_interleaved, context, scan_code, scan_code)

    assert [result.outcome for result in results] == ["admitted", "already_used"]


def test_refund_racing_behind_an_admission_is_refused(order, code, context, run_async):
    _, refund_result = run_async(
        run_interleaved,
        context,
        lambda session: admit_ticket(session, code, PARK_ID, NOW),
        lambda session: refund_purchase(session, UUID(order["id"]), NOW),
    )

    assert refund_result == "not_refundable"


def test_admission_racing_behind_a_refund_is_refused(order, code, context, run_async):
    _, admission_result = run_async(
        run_interleaved,
        context,
        lambda session: refund_purchase(session, UUID(order["id"]), NOW),
        lambda session: admit_ticket(session, code, PARK_ID, NOW),
    )

    assert admission_result.outcome == "refunded"


def test_reentries_are_not_counted(code, scan, call_service):
    scan(code)
    scan(code, allow_reentry=True)

    assert call_service(count_admissions, TODAY) == {PARK_ID: 1}
