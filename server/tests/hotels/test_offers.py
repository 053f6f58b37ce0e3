from datetime import timedelta

import pytest

from marvento.hotels.administration import set_room_rates
from tests.factories.catalogue import HOTEL_ID, create_resort
from tests.factories.sales import (
    ROOM_TYPE_ID,
    SALE_DATES,
    VISIT_DATE,
    build_search,
    create_room_sale,
)
from tests.fake_clock import TODAY, TOMORROW

SECOND_NIGHT = VISIT_DATE + timedelta(days=1)


def search_rooms(client, path="/room-offers", **overrides):
    return client.get(path, params=build_search(**overrides))


def test_offer_has_the_total_the_nights_and_the_cancellation_deadline(db, client, call_service):
    create_room_sale(db)
    call_service(set_room_rates, ROOM_TYPE_ID, [SECOND_NIGHT], price_cents=12_000, room_count=3)

    assert search_rooms(client).json() == [
        {
            "hotelId": HOTEL_ID,
            "roomType": ROOM_TYPE_ID,
            "totalCents": 22_000,
            "nights": [
                {"date": "2027-06-21", "priceCents": 10_000},
                {"date": "2027-06-22", "priceCents": 12_000},
            ],
            "remainingCount": 3,
            "cancellableUntil": "2027-06-19T13:00:00Z",
        }
    ]


def test_offer_within_48_hours_is_not_cancellable(db, client):
    create_room_sale(db)

    assert search_rooms(client, check_in=TOMORROW).json()[0]["cancellableUntil"] is None


def test_room_with_one_full_night_is_not_offered(db, client, visitor):
    create_room_sale(db, room_count=1)
    visitor.create_booking(check_in=SECOND_NIGHT, night_count=1)

    assert search_rooms(client).json() == []


@pytest.mark.parametrize("limit", [{"max_adults": 1}, {"max_children": 1}, {"max_guests": 3}])
def test_room_too_small_for_the_party_is_not_offered(db, client, limit):
    create_room_sale(db, **limit)

    assert search_rooms(client, adults=2, children=2).json() == []


def test_archived_room_is_not_offered(db, client):
    create_room_sale(db, is_archived=True)

    assert search_rooms(client).json() == []


def test_fourteen_nights_are_allowed(db, client):
    create_room_sale(db)

    assert search_rooms(client, night_count=14).json()[0]["totalCents"] == 140_000


@pytest.mark.parametrize(
    ("overrides", "field"),
    [
        ({"night_count": -1}, "checkOut"),
        ({"night_count": 0}, "checkOut"),
        ({"night_count": 15}, "checkOut"),
        ({"check_in": TODAY - timedelta(days=1)}, "checkIn"),
        ({"adults": 0}, "adults"),
        ({"adults": 5}, "adults"),
        ({"children": 4}, "children"),
    ],
)
def test_invalid_search_names_its_field(db, client, overrides, field):
    create_room_sale(db)

    response = search_rooms(client, **overrides)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, [field])


def test_unknown_hotel_is_not_found(client):
    assert search_rooms(client).status_code == 404


def test_alternatives_are_the_cheapest_free_room_of_each_other_hotel(db, client):
    create_room_sale(db)
    create_room_sale(db, "lagoon-suite", price_cents=30_000, hotel_id="lagoon-hotel")
    create_room_sale(db, "lagoon-room", price_cents=20_000, hotel_id="lagoon-hotel")
    create_room_sale(db, "ranch-room", room_count=0, hotel_id="ranch-hotel")

    offers = search_rooms(client, "/room-offers/alternatives").json()

    assert [offer["roomType"] for offer in offers] == ["lagoon-room"]


def test_catalogue_follows_the_cheapest_free_night(db, client, call_service):
    create_resort(db)
    create_room_sale(db)
    client.get("/catalogue?locale=en")

    call_service(set_room_rates, ROOM_TYPE_ID, SALE_DATES[3:5], price_cents=8000, room_count=1)
    call_service(set_room_rates, ROOM_TYPE_ID, SALE_DATES[:1], price_cents=100, room_count=0)

    assert client.get("/catalogue?locale=en").json()["hotels"][0]["fromPriceCents"] == 8000
