import pytest

from tests.factories.catalogue import PARK_ID, create_hotel
from tests.factories.dining import create_table_booking
from tests.fake_clock import TODAY, TOMORROW
from tests.staff.console_client import read_text


def search_bookings(console, query):
    return read_text(console.get("/staff/bookings", params={"query": query}))


def get_path(purchase):
    return f"/staff/bookings/{purchase['id']}"


def test_search_finds_a_loosely_typed_reference(operator, order):
    text = search_bookings(operator, f" {order['reference'].lower().replace('-', ' ')} ")

    assert f"{order['reference']} Main Park · 2 tickets Wed 16 Jun 2027 Paid" in text


def test_search_by_email_lists_every_kind_of_booking(operator, db, user, order, stay):
    table = create_table_booking(db, user)

    text = search_bookings(operator, user.email.upper())

    assert all(ref in text for ref in (order["reference"], stay["reference"], table.reference))


def test_search_without_a_match_says_so(operator, order):
    assert "No bookings found" in search_bookings(operator, "nobody@example.com")


def test_search_runs_the_same_queries_for_more_results(
    operator, user, visitor, order, stay, sql_statements
):
    def count_search_statements():
        sql_statements.clear()
        search_bookings(operator, user.email)
        return len(sql_statements)

    expected_count = count_search_statements()
    visitor.pay(visitor.create_order())
    visitor.pay(visitor.create_booking())

    assert count_search_statements() == expected_count


def test_a_stay_shows_its_guest_and_payment(operator, stay, user):
    text = read_text(operator.get(get_path(stay)))

    assert f"Name Núria Puig Email {user.email}" in text
    assert "Total €200.00" in text


def test_an_operator_is_offered_no_refund(operator, order):
    assert "Refund" not in read_text(operator.get(get_path(order)))


def test_a_refund_reaches_the_visitor_and_the_log(administrator, visitor, order, list_changes):
    response = administrator.post(f"{get_path(order)}/refund")

    assert visitor.reload(order)["status"] == "refunded"
    assert list_changes() == [f"Refunded €100.00 for {order['reference']}"]
    assert "A refund of €100.00 is on its way" in read_text(response)


def test_a_repeated_refund_is_refused(administrator, visitor, order):
    administrator.post(f"{get_path(order)}/refund")

    response = administrator.post(f"{get_path(order)}/refund")

    assert (response.status_code, visitor.reload(order)["refundedCents"]) == (409, 10_000)


def test_resending_mails_the_confirmation_again(operator, order, mailer, run_payment_jobs):
    operator.post(f"{get_path(order)}/resend")
    run_payment_jobs()

    first_mail, second_mail = mailer.sent_mails
    assert second_mail.subject == first_mail.subject


def test_admitting_from_the_booking_uses_that_ticket_only(operator, visitor, order):
    response = operator.post(f"{get_path(order)}/admissions/{PARK_ID}", {"position": 2})

    tickets = visitor.reload(order)["tickets"]
    assert [ticket["admittedParkIds"] for ticket in tickets] == [[], [PARK_ID]]
    assert "2. Adult Entered Main Park at 12:00" in read_text(response)


def test_a_scanned_ticket_is_not_admitted_again_from_the_booking(operator, order):
    operator.post(f"/staff/gate/{PARK_ID}", {"code": order["tickets"][0]["code"]})

    response = operator.post(f"{get_path(order)}/admissions/{PARK_ID}", {"position": 1})

    assert "Not admitted: already used." in read_text(response)


def test_arrivals_list_only_the_paid_stays_of_today(operator, visitor, stay):
    visitor.create_booking(check_in=TODAY, guestName="Unpaid Guest")
    visitor.pay(visitor.create_booking(check_in=TOMORROW, guestName="Later Guest"))

    text = read_text(operator.get("/staff/arrivals"))

    assert "Harbour Hotel 1 room" in text
    assert f"Núria Puig Double 2 adults Fri 18 Jun 2027 {stay['reference']}" in text


@pytest.mark.parametrize("query", ["venue_id=other-hotel", "day=17/06/2027"])
def test_arrivals_follow_the_filter(operator, db, stay, query):
    create_hotel(db, id="other-hotel")

    assert "No arrivals" in read_text(operator.get(f"/staff/arrivals?{query}"))
