import pytest
from sqlalchemy import text

from marvento.models import metadata
from tests.auth.sign_in import obtain_code, request_code, verify_code
from tests.factories.accounts import create_auth_headers, create_user
from tests.factories.catalogue import create_attraction
from tests.factories.dining import create_table_booking, get_slot_start
from tests.factories.sales import create_room_sale, create_ticket_sale
from tests.fake_clock import TODAY, TOMORROW

EMAIL = "zoraida.quintanilla@example.com"
NAME = "Zoraida Quintanilla"
PHONE = "+34611987654"


def find_tables_containing(db, values):
    """Search the text form of every row of every table."""
    patterns = [f"%{value}%" for value in values]
    query = 'SELECT EXISTS (SELECT FROM "{}" AS record WHERE record::text ILIKE ANY (:patterns))'
    return {
        name
        for name in metadata.tables
        if db.scalar(text(query.format(name)), {"patterns": patterns})
    }


@pytest.fixture
def user(db):
    return create_user(db, email=EMAIL, display_name=NAME, phone=PHONE)


@pytest.fixture
def personal_values(client, db, user, auth_headers, visitor):
    """Use every feature that stores data about the user, and return what identifies them."""
    request_code(client, EMAIL)
    client.put(f"/favourites/{create_attraction(db).id}", headers=auth_headers)
    create_ticket_sale(db)
    create_room_sale(db)
    visitor.pay(visitor.create_order())
    # One refundable stay, one that is too close to refund, and one that is unpaid.
    visitor.pay(visitor.create_booking(guestName=NAME))
    visitor.pay(visitor.create_booking(guestName=NAME, check_in=TOMORROW))
    visitor.create_booking(guestName=NAME)
    # One table that can be cancelled, and one that is too close.
    create_table_booking(db, user, guest_name=NAME, notes=f"Birthday of {NAME}")
    create_table_booking(db, user, get_slot_start("13:00", TODAY), guest_name=NAME, notes=NAME)
    return [EMAIL, NAME, PHONE, user.id, user.auth_subject]


def test_personal_data_covers_every_table_that_refers_to_users(db, personal_values):
    """Fails when a new table is added, until `personal_values` writes to it."""
    referring_tables = {
        table.name
        for table in metadata.tables.values()
        if any(key.column.table.name == "users" for key in table.foreign_keys)
    }

    assert referring_tables <= find_tables_containing(db, personal_values)


def test_no_table_keeps_data_of_a_deleted_person(client, db, auth_headers, personal_values):
    client.delete("/account", headers=auth_headers)

    assert find_tables_containing(db, personal_values) == set()


def test_deletion_revokes_the_sessions_of_every_device(client, db, settings, user, auth_headers):
    other_device_headers = create_auth_headers(db, settings, user)

    client.delete("/account", headers=auth_headers)

    assert client.get("/account", headers=other_device_headers).status_code == 401


def test_deletion_leaves_other_accounts_alone(client, db, settings, auth_headers):
    other_user_headers = create_auth_headers(db, settings)

    client.delete("/account", headers=auth_headers)

    assert client.get("/account", headers=other_user_headers).status_code == 200


def test_address_of_a_deleted_account_starts_an_empty_one(client, mailer, auth_headers):
    client.delete("/account", headers=auth_headers)

    profile = verify_code(client, obtain_code(client, mailer, EMAIL), EMAIL).json()["user"]

    assert (profile["displayName"], profile["phone"]) == ("", None)


def test_preview_is_empty_without_bookings(client, auth_headers):
    assert client.get("/account/deletion-preview", headers=auth_headers).json() == []
