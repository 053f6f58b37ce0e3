import io
import re
from datetime import time, timedelta

import pytest
import qrcode

from tests.factories.accounts import create_auth_headers
from tests.factories.catalogue import PARK_ID, create_park
from tests.factories.sales import (
    SALE_DATES,
    VISIT_DATE,
    build_line,
    build_order_body,
    create_ticket_sale,
    get_reserved_count,
)
from tests.fake_clock import TODAY

BOTH_PARKS = [PARK_ID, "water-park"]


@pytest.fixture(autouse=True)
def ticket_sale(db):
    create_ticket_sale(db)


def test_server_prices_each_line(visitor):
    lines = [build_line(2, "adult"), build_line(1, "child"), build_line(1, "senior")]

    order = visitor.create_order(lines=lines, totalCents=1)

    assert [line["unitCents"] for line in order["lines"]] == [5000, 4000, 3500]
    assert (order["totalCents"], order["currency"]) == (17_500, "EUR")


def test_combination_has_its_own_price_in_any_park_order(db, visitor):
    create_ticket_sale(db, BOTH_PARKS, adult_cents=7000)

    order = visitor.create_order(lines=[build_line(1, park_ids=BOTH_PARKS[::-1])])

    assert order["totalCents"] == 7000


def test_ticket_counts_against_each_of_its_parks(db, visitor):
    create_ticket_sale(db, BOTH_PARKS)

    visitor.create_order(lines=[build_line(2, park_ids=BOTH_PARKS), build_line(1)])

    assert [get_reserved_count(db, park_id) for park_id in BOTH_PARKS] == [3, 2]


def test_one_full_park_reserves_none(db, visitor):
    create_ticket_sale(db, BOTH_PARKS, capacity=1)

    response = visitor.post_order(lines=[build_line(2, park_ids=BOTH_PARKS)])

    assert (response.status_code, response.json()["code"]) == (409, "sold_out")
    assert get_reserved_count(db) == 0


def test_ten_tickets_are_allowed(visitor):
    assert visitor.post_order(lines=[build_line(6), build_line(4, "child")]).status_code == 201


@pytest.mark.parametrize(
    "lines",
    [
        [build_line(6), build_line(5, "child")],
        [build_line(0)],
        [build_line(park_ids=[])],
        [build_line(park_ids=["a\x00"])],
        [build_line(ticket_type="infant")],
    ],
)
def test_invalid_lines_are_refused(visitor, lines):
    assert visitor.post_order(lines=lines).json()["code"] == "invalid_input"


@pytest.mark.parametrize(
    ("visit_date", "code"),
    [
        (TODAY - timedelta(days=1), "date_in_past"),
        (TODAY + timedelta(days=41), "park_closed"),
        (SALE_DATES[-1] + timedelta(days=1), "not_on_sale"),
        ("9999-12-31", "invalid_input"),
    ],
)
def test_unavailable_date_is_refused(visitor, visit_date, code):
    response = visitor.post_order(visit_date=visit_date)

    assert (response.status_code, response.json()["code"]) == (422, code)


def test_every_park_of_a_ticket_must_be_open(db, visitor):
    create_park(db, id="water-park", open_dates=[TODAY])
    create_ticket_sale(db, BOTH_PARKS)

    response = visitor.post_order(lines=[build_line(park_ids=BOTH_PARKS)])

    assert response.json()["code"] == "park_closed"


@pytest.mark.parametrize(("local_time", "status_code"), [("22:59", 201), ("23:00", 422)])
def test_sales_for_today_stop_at_closing_time(visitor, clock, local_time, status_code):
    clock.set_local(local_time)

    assert visitor.post_order(visit_date=TODAY).status_code == status_code


def test_park_that_closes_after_midnight_sells_all_evening(db, visitor, clock):
    create_park(db, id="night-park", close_time=time(1))
    create_ticket_sale(db, ["night-park"])
    clock.set_local("23:30")

    response = visitor.post_order(visit_date=TODAY, lines=[build_line(park_ids=["night-park"])])

    assert response.status_code == 201


def test_ordering_requires_a_session(client):
    response = client.post("/orders", json=build_order_body(), headers={"Idempotency-Key": "key"})

    assert response.status_code == 401


def test_paid_order_has_one_distinct_code_per_ticket(visitor):
    order = visitor.pay(visitor.create_order(lines=[build_line(2), build_line(1, "child")]))

    codes = {ticket["code"] for ticket in order["tickets"]}
    assert [ticket["holderType"] for ticket in order["tickets"]] == ["adult", "adult", "child"]
    assert len(codes) == 3
    assert all(re.fullmatch(r"[0-9A-Z]{16}", code) for code in codes)


def test_confirmation_carries_the_qr_code_of_each_ticket(visitor, mailer, run_payment_jobs):
    order = visitor.pay(visitor.create_order())
    run_payment_jobs()

    expected_images = [io.BytesIO() for _ in order["tickets"]]
    for ticket, image in zip(order["tickets"], expected_images, strict=True):
        qrcode.make(ticket["code"], box_size=16).save(image)
    images = [item.content for item in mailer.sent_mails[0].attachments if item.content_id]
    assert images == [image.getvalue() for image in expected_images]


def test_confirmation_attaches_the_opening_hours_as_an_event(visitor, mailer, run_payment_jobs):
    visitor.pay(visitor.create_order())
    run_payment_jobs()

    calendar = mailer.sent_mails[0].attachments[-1]
    assert calendar.media_type == "text/calendar"
    assert b"DTSTART:20270621T080000Z\r\nDTEND:20270621T210000Z" in calendar.content


def test_order_is_refundable_until_the_day_before(visitor, clock):
    order = visitor.pay(visitor.create_order())
    clock.set_local("23:59", VISIT_DATE - timedelta(days=1))

    order = visitor.cancel(order).json()

    assert (order["status"], order["tickets"]) == ("refunded", [])


def test_order_is_not_refundable_on_the_day(visitor, clock):
    order = visitor.pay(visitor.create_order())
    clock.set_local("00:00", VISIT_DATE)

    response = visitor.cancel(order)

    assert (response.status_code, response.json()["code"]) == (409, "not_cancellable")


def test_list_shows_the_newest_order_first(client, visitor, clock):
    first_order = visitor.create_order()
    clock.advance(minutes=1)
    second_order = visitor.create_order()

    assert client.get("/orders", headers=visitor.headers).json() == [second_order, first_order]


def test_list_omits_the_orders_of_other_users(db, settings, client, visitor):
    visitor.create_order()

    assert client.get("/orders", headers=create_auth_headers(db, settings)).json() == []


def test_query_count_of_the_list_is_constant(client, visitor, sql_statements):
    statement_counts = []
    for _ in range(2):
        visitor.pay(visitor.create_order())
        sql_statements.clear()
        client.get("/orders", headers=visitor.headers)
        statement_counts.append(len(sql_statements))

    assert statement_counts[0] == statement_counts[1]
