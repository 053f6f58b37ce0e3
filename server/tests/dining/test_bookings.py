from datetime import time, timedelta

import pytest
from sqlalchemy.exc import IntegrityError

from tests.factories.accounts import create_user
from tests.factories.catalogue import create_restaurant
from tests.factories.dining import create_table_booking, create_table_service, get_slot_start
from tests.fake_clock import TODAY, TOMORROW


@pytest.fixture(autouse=True)
def lunch_service(db):
    return create_table_service(db)


def get_error(response):
    return response.status_code, response.json()["code"]


def test_booking_is_confirmed(book_table):
    response = book_table(notes="  A high chair ")

    expected_fields = {
        "status": "confirmed",
        "restaurantName": "The Tavern",
        "slotStart": "2027-06-17T12:00:00Z",
        "slotEnd": "2027-06-17T13:30:00Z",
        "cancellableUntil": "2027-06-17T10:00:00Z",
        "partySize": 4,
        "notes": "A high chair",
    }
    assert response.status_code == 201
    assert expected_fields.items() <= response.json().items()


def test_list_has_only_the_users_bookings(client, db, auth_headers, book_table):
    create_table_booking(db, create_user(db))
    booking = book_table().json()

    assert client.get("/table-bookings", headers=auth_headers).json() == [booking]


def test_list_query_count_is_constant(client, db, user, auth_headers, sql_statements):
    for index in range(5):
        create_table_service(db, restaurant_id=f"restaurant-{index}", id=f"lunch-{index}")
        create_table_booking(db, user, service_id=f"lunch-{index}")
    sql_statements.clear()

    client.get("/table-bookings", headers=auth_headers)

    assert len([statement for statement in sql_statements if "pois" in statement]) == 1


def test_booking_needs_a_session(client):
    assert client.post("/table-bookings", headers={"Idempotency-Key": "key"}).status_code == 401


def test_guest_name_is_saved_to_an_empty_profile(client, auth_headers, book_table):
    book_table(guestName="Núria Soler")

    assert client.get("/account", headers=auth_headers).json()["displayName"] == "Núria Soler"


def test_slot_start_may_use_any_time_zone(book_table):
    booking = book_table(slotStart="2027-06-17T08:00:00-04:00").json()

    assert booking["slotStart"] == "2027-06-17T12:00:00Z"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("partySize", 0),
        ("partySize", 13),
        ("guestName", "  "),
        ("notes", "x" * 501),
        ("notes", "a\x00b"),
        ("slotStart", "2027-06-17T14:00:00"),
        ("slotStart", "9999-12-31T23:59:00-12:00"),
    ],
)
def test_invalid_field_is_named(book_table, field, value):
    assert list(book_table(**{field: value}).json()["fieldErrors"]) == [field]


@pytest.mark.parametrize("local_time", ["14:05", "14:00:01", "17:00"])
def test_time_that_is_not_a_slot_is_refused(book_table, local_time):
    assert get_error(book_table(local_time)) == (422, "slot_not_offered")


def test_past_slot_is_refused(clock, book_table):
    clock.set_local("14:01")

    assert get_error(book_table("14:00", TODAY)) == (422, "slot_not_offered")


def test_unknown_restaurant_is_not_found(book_table):
    assert book_table(restaurantId="unknown").status_code == 404


def test_party_can_take_the_last_seats(db, book_table):
    create_table_booking(db, party_size=6)

    assert book_table(partySize=4).status_code == 201


def test_overlapping_sitting_cannot_overfill_the_room(db, book_table):
    create_table_booking(db, slot_start=get_slot_start("15:15"), party_size=7)

    assert get_error(book_table("14:00", partySize=4)) == (409, "slot_taken")


def test_second_booking_of_the_day_names_the_first(book_table):
    first_booking = book_table("13:00").json()

    response = book_table("15:00")

    assert get_error(response) == (409, "table_already_booked")
    assert response.json()["bookingId"] == first_booking["id"]


def test_database_enforces_one_booking_per_day(db, user):
    create_table_booking(db, user)

    with pytest.raises(IntegrityError, match="uq_table_bookings_one_per_day"):
        create_table_booking(db, user, get_slot_start("15:30"))


def test_same_restaurant_can_be_booked_on_another_day(book_table):
    book_table(day=TOMORROW)

    assert book_table(day=TODAY).status_code == 201


def test_another_restaurant_can_be_booked_on_the_same_day(db, book_table):
    create_table_service(db, restaurant_id="grill", id="grill-lunch")
    book_table()

    assert book_table(restaurantId="grill").status_code == 201


def test_slot_after_midnight_counts_for_the_previous_date(db, book_table):
    create_restaurant(db, id="terrace", park_id=None)
    create_table_service(db, "terrace", id="late", open_time=time(22), close_time=time(1))
    book_table("22:00", TODAY, restaurantId="terrace")

    response = book_table("00:15", TOMORROW, restaurantId="terrace")

    assert get_error(response) == (409, "table_already_booked")


def test_repeated_request_returns_the_first_booking(book_table):
    first_booking = book_table(idempotency_key="key").json()

    assert book_table(idempotency_key="key").json() == first_booking


def test_idempotency_key_cannot_be_reused_for_another_request(book_table):
    book_table(idempotency_key="key")

    assert get_error(book_table(day=TODAY, idempotency_key="key")) == (
        409,
        "idempotency_key_reused",
    )


def test_cancellation_is_allowed_exactly_two_hours_before(clock, book_table, cancel_table):
    booking = book_table().json()
    clock.set(get_slot_start() - timedelta(hours=2))

    assert cancel_table(booking["id"]).json()["status"] == "cancelled"


def test_cancellation_is_refused_within_two_hours(clock, book_table, cancel_table):
    booking = book_table().json()
    clock.set(get_slot_start() - timedelta(hours=1, minutes=59))

    assert get_error(cancel_table(booking["id"])) == (409, "table_not_cancellable")


def test_same_table_can_be_booked_again_after_a_cancellation(book_table, cancel_table):
    cancel_table(book_table(partySize=10).json()["id"])

    assert book_table(partySize=10).status_code == 201


def test_another_users_booking_is_not_found(db, cancel_table):
    assert cancel_table(create_table_booking(db, create_user(db)).id).status_code == 404


def test_deletion_preview_says_which_tables_are_cancelled(client, auth_headers, book_table):
    book_table("13:00", TODAY)
    book_table("13:00", TOMORROW)

    items = client.get("/account/deletion-preview", headers=auth_headers).json()

    assert [item["outcome"] for item in items] == ["kept", "cancelled"]


def test_account_deletion_frees_the_seats(client, auth_headers, book_table, list_free_times):
    book_table(partySize=10)

    client.delete("/account", headers=auth_headers)

    assert "14:00" in list_free_times(party_size=10)
