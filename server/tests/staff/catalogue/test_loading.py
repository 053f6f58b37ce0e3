"""A page loads the rows that it shows, and none of those that grow with the resort."""

import pytest

from marvento.dining.models import TableBooking
from tests.factories.catalogue import create_poi
from tests.factories.dining import create_table_booking, create_table_service, get_slot_start
from tests.staff.catalogue.page_forms import DATES_PATH, RECORDS_PATH
from tests.staff.console_client import read_text
from tests.staff.loaded_rows import record_loaded_rows

pytestmark = pytest.mark.usefixtures("resort")

AFFECTED_PATH = "/staff/catalogue/affected-bookings"


@pytest.mark.parametrize(
    "path", [f"{RECORDS_PATH}/zones", f"{RECORDS_PATH}/shops/new", f"{DATES_PATH}/calendar"]
)
def test_a_page_that_names_no_poi_reads_none(administrator, sql_statements, path):
    sql_statements.clear()

    administrator.get(path).raise_for_status()

    assert [statement for statement in sql_statements if "FROM pois" in statement] == []


@pytest.mark.parametrize(
    ("path", "expected"),
    [
        ("menus/new", "The Tavern"),
        ("promotions/new", "The Tavern"),
        ("table-services", "The Tavern lunch"),
        ("restaurants/tavern/edit", "The Tavern lunch"),
        ("resort/resort/edit", "Enfermería"),
    ],
)
def test_a_page_names_the_pois_that_it_refers_to(db, administrator, path, expected):
    create_table_service(db)
    create_poi(db, id="first-aid", type="service", name={"es": "Enfermería"})

    assert expected in read_text(administrator.get(f"{RECORDS_PATH}/{path}"))


def test_a_table_that_has_its_sitting_is_not_loaded(db, administrator):
    create_table_booking(db)

    with record_loaded_rows(TableBooking) as tables:
        administrator.get(AFFECTED_PATH).raise_for_status()

    assert tables == []


def test_only_the_unserved_sitting_of_a_day_is_affected(db, administrator):
    create_table_booking(db)
    create_table_booking(db, slot_start=get_slot_start("12:00"))

    assert "no longer has these sittings 1 table" in read_text(administrator.get(AFFECTED_PATH))
