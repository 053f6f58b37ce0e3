import pytest

from tests.factories.catalogue import create_menu, create_restaurant
from tests.factories.dining import create_table_booking, create_table_service
from tests.fake_clock import TOMORROW
from tests.staff.catalogue.page_forms import RECORDS_PATH, read_errors
from tests.staff.console_client import read_text

LUNCH_PATH = "table-services/tavern-lunch/edit"
LUNCH_VALUES = {
    "meal": "lunch",
    "open_time": "13",
    "close_time": "15.30",
    "seat_count": "40",
    "sitting_minutes": "90",
}


@pytest.fixture(autouse=True)
def restaurant(db, resort):
    return create_restaurant(db, zone_id="old-port")


def build_menu_values(dish_count=1, price="12,50"):
    values = {"sections-0-title-es": "Platos"}
    for index in range(dish_count):
        prefix = f"sections-0-items-{index}"
        for locale in ("es", "en", "ca", "fr"):
            values[f"{prefix}-name-{locale}"] = "Paella"
            values[f"{prefix}-description-{locale}"] = "Arroz."
        values |= {f"{prefix}-price_cents": price, f"{prefix}-allergens": ["fish", "molluscs"]}
    return values


def test_a_new_menu_appears_in_the_app(submit_record, get_catalogue):
    submit_record("menus/new?parent=tavern", build_menu_values())

    [item] = get_catalogue()["menus"][0]["sections"][0]["items"]
    assert (item["priceCents"], item["allergens"]) == (1250, ["fish", "molluscs"])


def test_a_section_can_have_the_most_dishes_that_the_import_allows(submit_record, get_catalogue):
    submit_record("menus/new?parent=tavern", build_menu_values(dish_count=100))

    assert len(get_catalogue()["menus"][0]["sections"][0]["items"]) == 100


def test_an_error_is_shown_beside_its_dish(submit_record):
    values = build_menu_values(dish_count=2) | {"sections-0-items-1-price_cents": ""}

    page = submit_record("menus/new?parent=tavern", values)

    assert read_errors(page) == {"sections-0-items-1-price_cents": "Fill this in."}


def test_a_restaurant_has_one_menu(db, submit_record):
    create_menu(db)

    page = submit_record("menus/new?parent=tavern", build_menu_values())

    assert "already has a menu" in read_errors(page)["restaurant_id"]


def test_a_new_table_service_offers_slots(client, submit_record):
    submit_record("table-services/new?parent=tavern", LUNCH_VALUES)

    params = {"restaurantId": "tavern", "date": str(TOMORROW), "partySize": 2}
    assert len(client.get("/table-slots", params=params).json()) == 10


def test_overlapping_table_services_are_refused(db, submit_record):
    create_table_service(db)

    page = submit_record("table-services/new?parent=tavern", LUNCH_VALUES)

    assert "overlap" in read_errors(page)["open_time"]


def test_an_overlapping_table_service_is_not_restored(db, administrator):
    create_table_service(db)
    create_table_service(db, id="old-lunch", is_archived=True)

    path = f"{RECORDS_PATH}/table-services/old-lunch/restore"
    text = read_text(administrator.post(path))

    assert "Nothing was changed." in text
    assert "This table service is archived." in text


def test_seats_cannot_go_below_those_booked(db, submit_record):
    create_table_booking(db, party_size=4)

    page = submit_record(LUNCH_PATH, {"seat_count": "3"})

    assert read_errors(page) == {
        "seat_count": "More seats are already booked: 4 on Thu 17 Jun 2027."
    }


def test_a_refused_seat_count_is_not_stored(db, administrator, submit_record):
    create_table_booking(db, party_size=4)

    submit_record(LUNCH_PATH, {"seat_count": "3"})

    assert "10 seats" in read_text(administrator.get(f"{RECORDS_PATH}/table-services"))
