import codecs
import csv
import io

import pytest

from marvento.catalogue.models import Hotel, Park
from tests.factories.base import save
from tests.factories.catalogue import HOTEL_ID, PARK_ID, create_park
from tests.factories.sales import VISIT_DATE, build_line, create_ticket_sale
from tests.fake_clock import TODAY, TOMORROW
from tests.staff.console_client import read_text


@pytest.fixture
def export(administrator):
    defaults = {"first_date": TODAY, "last_date": TODAY, "csv_format": "en"}
    return lambda **params: administrator.get("/staff/sales/export", params=defaults | params)


def read_rows(response, delimiter=","):
    lines = io.StringIO(response.content.decode("utf-8-sig"))
    return list(csv.DictReader(lines, delimiter=delimiter))


def test_the_export_starts_with_a_byte_order_mark(export):
    assert export().content.startswith(codecs.BOM_UTF8)


def test_a_sale_is_one_row_in_resort_time(export, stay, user):
    assert read_rows(export()) == [
        {
            "Date": "2027-06-16",
            "Time": "12:00:00",
            "Type": "Sale",
            "Reference": stay["reference"],
            "Product": "Hotel",
            "Description": "Harbour Hotel",
            "Visit date": "2027-06-16",
            "Customer": user.email,
            "Amount (EUR)": "200.00",
            "Payment reference": stay["paymentRef"],
        }
    ]


def test_the_spanish_format_uses_semicolons_and_decimal_commas(export, order):
    (row,) = read_rows(export(csv_format="es"), delimiter=";")

    assert row["Amount (EUR)"] == "100,00"


def test_a_refund_is_a_negative_row_on_its_own_day(administrator, export, order, clock):
    clock.set_local("00:30", TOMORROW)
    administrator.post(f"/staff/bookings/{order['id']}/refund")

    rows = read_rows(export(last_date=TOMORROW))

    assert [(row["Date"], row["Amount (EUR)"]) for row in rows] == [
        ("2027-06-16", "100.00"),
        ("2027-06-17", "-100.00"),
    ]


def test_a_returned_duplicate_charge_is_not_in_the_export(export, order, visitor):
    declined_order = visitor.decline(visitor.create_order())
    visitor.pay(visitor.retry(declined_order).json())
    visitor.pay(declined_order)

    assert [row["Type"] for row in read_rows(export())] == ["Sale", "Sale"]


def test_an_unpaid_order_is_not_in_the_export(export, order, visitor):
    visitor.create_order()

    assert len(read_rows(export())) == 1


@pytest.mark.parametrize("email", ["=1+1@example.com", "+1@example.com", "-1@example.com"])
def test_an_address_never_becomes_a_formula(export, db, user, order, email):
    user.email = email
    save(db, user)

    assert read_rows(export())[0]["Customer"] == f"'{email}"


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ('The "Old"; Port,\n100%s', 'The "Old"; Port,\n100%s'),
        ('=SUM("1")', '\'=SUM("1")'),
        ("@home", "'@home"),
        ("\t=1", "'\t=1"),
    ],
)
def test_a_name_stays_one_text_field(export, db, order, stay, name, expected):
    db.get(Park, PARK_ID).name = db.get(Hotel, HOTEL_ID).name = {"es": name}
    db.commit()

    assert [row["Description"] for row in read_rows(export())] == [expected, expected]


def test_an_order_names_its_parks_in_display_order(export, db, visitor):
    create_park(db, id="aqua", name={"es": "Agua", "en": "Water"}, sort_order=1)
    create_ticket_sale(db, park_ids=("aqua", PARK_ID))
    visitor.pay(visitor.create_order(lines=[build_line(park_ids=("aqua", PARK_ID))]))

    (row,) = read_rows(export())

    assert (row["Description"], row["Visit date"]) == ("Main Park + Water", str(VISIT_DATE))


def test_a_deleted_account_leaves_its_sale_without_a_customer(export, client, order, auth_headers):
    client.delete("/account", headers=auth_headers)

    (row,) = read_rows(export())

    assert (row["Customer"], row["Amount (EUR)"]) == ("", "100.00")


@pytest.mark.parametrize(
    ("last_date", "expected"),
    [("2027-06-15", "on or after the first one"), ("2028-06-16", "up to 366 days")],
)
def test_an_invalid_range_is_explained(export, last_date, expected):
    assert expected in read_text(export(last_date=last_date))


def test_the_page_totals_each_day(administrator, order, stay):
    administrator.post(f"/staff/bookings/{order['id']}/refund")

    text = read_text(administrator.get("/staff/sales"))

    assert "Wed 16 Jun 2027 €100.00 €200.00 -€100.00 €200.00" in text
