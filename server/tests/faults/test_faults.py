"""What must hold after a killed worker, PostgreSQL crashes and gateway and SMTP outages."""

import json
from collections import Counter
from datetime import timedelta

import httpx
from sqlmodel import select

from marvento.clock import list_dates
from marvento.dining.models import TableBooking, TableBookingStatus, TableService
from marvento.hotels.models import HotelBooking, RoomNight
from marvento.payments.models import PaymentAttempt, Purchase, PurchaseStatus
from marvento.tickets.models import ParkCapacity, TicketOrder
from tests.faults.system import FEED_TOKEN


def list_paid(db, model):
    return [row for row in db.exec(select(model)) if row.purchase.status == PurchaseStatus.PAID]


def count_ordered_tickets(order):
    return sum(line["qty"] for line in order.lines)


def read_logs(system):
    return "".join(worker.log_path.read_text() for worker in system.workers)


def test_faults_hit_a_mix_of_purchases(db, system, traffic):
    assert list_paid(db, TicketOrder)
    assert list_paid(db, HotelBooking)
    assert system.gateway.refunded_references
    assert {201, 409, 503} <= set(traffic.status_codes)
    assert "was not delivered" in read_logs(system)


def test_outages_are_answered_with_503_and_never_500(traffic):
    assert {status for status in traffic.status_codes if status >= 500} == {503}


def test_every_accepted_request_is_stored(db, traffic):
    stored_ids = [*db.exec(select(Purchase.id)), *db.exec(select(TableBooking.id))]

    assert traffic.accepted_ids <= set(map(str, stored_ids))


def test_charges_that_were_not_refunded_equal_the_paid_orders_and_stays(db, system):
    kept_charges = {
        reference: charge.amount_cents
        for reference, charge in system.gateway.charges.items()
        if charge.status == "succeeded" and reference not in system.gateway.refunded_references
    }
    purchases = [row.purchase for row in list_paid(db, TicketOrder) + list_paid(db, HotelBooking)]

    assert kept_charges == {purchase.payment_ref: purchase.total_cents for purchase in purchases}


def test_every_paid_order_has_its_tickets(db):
    orders = list_paid(db, TicketOrder)

    assert [len(order.tickets) for order in orders] == list(map(count_ordered_tickets, orders))


def test_no_purchase_stays_pending(db):
    assert PurchaseStatus.PENDING not in set(db.exec(select(Purchase.status)))


def test_reserved_park_capacity_equals_the_tickets_sold(db):
    sold_counts = Counter()
    for order in list_paid(db, TicketOrder):
        sold_counts[order.visit_date] += count_ordered_tickets(order)

    rows = db.exec(select(ParkCapacity))
    assert Counter({row.date: row.reserved_count for row in rows}) == sold_counts


def test_reserved_rooms_equal_the_nights_sold(db):
    sold_counts = Counter(
        night
        for stay in list_paid(db, HotelBooking)
        for night in list_dates(stay.check_in, stay.check_out - timedelta(days=1))
    )

    rows = db.exec(select(RoomNight))
    assert Counter({row.date: row.reserved_count for row in rows}) == sold_counts


def test_no_sitting_is_overbooked(db):
    guest_counts = Counter()
    for booking in db.exec(select(TableBooking)):
        if booking.status == TableBookingStatus.CONFIRMED:
            guest_counts[booking.slot_start] += booking.party_size

    assert max(guest_counts.values()) <= db.exec(select(TableService)).one().seat_count


def test_every_paid_purchase_was_confirmed_by_mail(db, system):
    texts = "".join(mail.get_body("plain").get_content() for mail in system.smtp_server.messages)
    rows = list_paid(db, TicketOrder) + list_paid(db, HotelBooking)

    assert [row.id for row in rows if row.purchase.reference not in texts] == []


def test_live_change_reaches_a_socket_from_before_the_faults(system, live_socket):
    batch = [{"poiId": "coaster", "status": "open", "waitMinutes": 37}]
    headers = {"Authorization": f"Bearer {FEED_TOKEN}"}

    httpx.put(f"{system.workers[0].url}/poi-live", json=batch, headers=headers, trust_env=False)

    messages = iter(lambda: live_socket.recv(timeout=10), None)
    assert any('"waitMinutes":37' in message for message in messages)


def test_every_log_line_is_json(system):
    assert all("level" in json.loads(line) for line in read_logs(system).splitlines())


def test_logs_hold_no_address_name_token_or_payment_link(db, system, tokens):
    private_values = ["@example.com", "Puig", *tokens, *db.exec(select(PaymentAttempt.reference))]
    logs = read_logs(system)

    assert [value for value in private_values if value in logs] == []
