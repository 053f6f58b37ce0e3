from datetime import time, timedelta

import pytest

from tests.factories.catalogue import (
    create_attraction,
    create_hotel,
    create_menu,
    create_park,
    create_photo,
    create_poi,
    create_promotion,
    create_resort,
    create_restaurant,
    create_room_type,
    create_show,
    create_zone,
)
from tests.fake_clock import TODAY, TOMORROW

YESTERDAY = TODAY - timedelta(days=1)


@pytest.fixture
def get_catalogue(client, db):
    create_resort(db)
    return lambda locale="en": client.get("/catalogue", params={"locale": locale}).json()


def test_catalogue_is_unavailable_before_the_first_import(client):
    response = client.get("/catalogue")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


@pytest.mark.parametrize(("locale", "expected"), [("en", "Coaster"), ("fr", "Montaña rusa")])
def test_text_is_translated_or_falls_back_to_spanish(db, get_catalogue, locale, expected):
    create_attraction(db)

    assert get_catalogue(locale)["pois"][0]["name"] == expected


def test_language_defaults_to_spanish(db, client):
    create_resort(db)

    assert client.get("/catalogue").json()["locale"] == "es"


def test_park_lists_its_hours_from_today_on(db, get_catalogue):
    create_park(db, open_dates=[YESTERDAY, TOMORROW])

    park = get_catalogue()["parks"][0]

    assert park["dateOpen"] == ["2027-06-17"]
    assert park["hours"] == [{"date": "2027-06-17", "openTime": "10:00", "closeTime": "23:00"}]


def test_hours_that_run_past_midnight_are_still_listed(db, clock, get_catalogue):
    create_park(db, open_dates=[TODAY], close_time=time(1))

    clock.set_local("00:30", TOMORROW)

    assert get_catalogue()["parks"][0]["dateOpen"] == ["2027-06-16"]


def test_poi_zone_is_the_name_of_its_zone(db, get_catalogue):
    create_park(db)
    create_poi(db, zone_id=create_zone(db).id)

    assert get_catalogue()["pois"][0]["zone"] == "Puerto Viejo"


def test_hotel_poi_zone_is_the_name_of_its_hotel(db, get_catalogue):
    create_restaurant(db, hotel_id=create_hotel(db).id)

    assert get_catalogue()["pois"][0]["zone"] == "Harbour Hotel"


@pytest.mark.parametrize(("service_type", "expected"), [("table", True), ("buffet", False)])
def test_table_service_follows_the_service_type(db, get_catalogue, service_type, expected):
    create_restaurant(db, service_type=service_type)

    assert get_catalogue()["pois"][0]["tableService"] is expected


def test_show_lists_its_daily_schedule(db, get_catalogue):
    create_show(db)

    assert get_catalogue()["pois"][0]["showTimes"] == ["11:00", "15:00", "19:30"]


def test_hotel_lists_its_active_room_types(db, get_catalogue):
    create_room_type(db)
    create_room_type(db, id="old-suite", is_archived=True)

    assert [room["id"] for room in get_catalogue()["hotels"][0]["roomTypes"]] == ["double-room"]


def test_menu_lists_translated_items_with_allergens(db, get_catalogue):
    create_restaurant(db)
    create_menu(db)

    assert get_catalogue()["menus"][0]["sections"][0]["items"] == [
        {
            "name": "Mussels",
            "description": "Al vapor.",
            "priceCents": 1250,
            "allergens": ["molluscs"],
        }
    ]


def test_archived_restaurant_is_hidden_with_its_menu(db, get_catalogue):
    create_restaurant(db, is_archived=True)
    create_menu(db)

    catalogue = get_catalogue()

    assert (catalogue["pois"], catalogue["menus"]) == ([], [])


def test_archived_park_is_hidden_with_its_pois(db, get_catalogue):
    create_park(db, is_archived=True)
    create_poi(db)

    catalogue = get_catalogue()

    assert (catalogue["parks"], catalogue["pois"]) == ([], [])


@pytest.mark.parametrize(
    ("valid_from", "valid_to", "expected_count"),
    [(TODAY, TODAY, 1), (YESTERDAY, YESTERDAY, 0), (TOMORROW, TOMORROW, 0)],
)
def test_promotion_is_listed_only_while_valid(
    db, get_catalogue, valid_from, valid_to, expected_count
):
    create_promotion(db, valid_from=valid_from, valid_to=valid_to)

    assert len(get_catalogue()["promotions"]) == expected_count


def test_promotion_ends_at_local_midnight(db, clock, get_catalogue):
    create_promotion(db, valid_to=TODAY)
    get_catalogue()

    clock.set_local("00:00", TOMORROW)

    assert get_catalogue()["promotions"] == []


def test_promotion_with_an_archived_target_is_hidden(db, get_catalogue):
    create_promotion(db, target_type="hotel", target_id=create_hotel(db, is_archived=True).id)

    assert get_catalogue()["promotions"] == []


def test_only_photos_in_use_have_their_color_listed(db, get_catalogue):
    create_photo(db, id="unused")
    create_poi(db, photo_ids=[create_photo(db).id])

    assert get_catalogue()["photoColors"] == {"/photos/a1.webp": "#0a5bf0"}


def test_statement_count_does_not_grow_with_the_catalogue(db, get_catalogue, sql_statements):
    get_catalogue()
    empty_count = len(sql_statements)
    for index in range(3):
        create_room_type(db, id=f"room-{index}", hotel_id=f"hotel-{index}")
        create_menu(db, id=create_restaurant(db, id=f"poi-{index}", park_id=f"park-{index}").id)
    sql_statements.clear()

    get_catalogue()

    assert len(sql_statements) == empty_count
