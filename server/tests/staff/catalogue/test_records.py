import pytest

from marvento.catalogue.models import Poi
from marvento.staff.catalogue.entities.registry import ENTITIES_BY_SLUG
from tests.factories import catalogue as factories
from tests.factories.dining import create_table_service
from tests.fake_clock import TODAY
from tests.staff.catalogue.page_forms import RECORDS_PATH, read_errors, read_values, submit_form
from tests.staff.console_client import read_text

SHOP_PATH = "shops/gift-shop/edit"


@pytest.fixture
def shop(db, resort):
    return factories.create_poi(db, zone_id="old-port", shop_category="sweets")


def archive_record(console, path):
    return console.post(f"{RECORDS_PATH}/{path}/archive")


def test_every_entity_has_a_list_and_an_empty_form(administrator, resort):
    entities = [entity for entity in ENTITIES_BY_SLUG.values() if not entity.is_singleton]
    paths = [entity.path + suffix for entity in entities for suffix in ("", "/new")]

    statuses = {administrator.get(path).status_code for path in ["/staff/catalogue", *paths]}

    assert statuses == {200}


def test_every_empty_form_is_refused_with_errors_beside_its_fields(submit_record):
    slugs = [slug for slug, entity in ENTITIES_BY_SLUG.items() if not entity.is_singleton]

    pages = {slug: submit_record(f"{slug}/new") for slug in slugs}

    assert [slug for slug, page in pages.items() if not read_errors(page)] == []


def test_saving_an_untouched_form_changes_nothing(db, shop, submit_record, list_changes):
    factories.create_attraction(db, zone_id="old-port", min_height_cm=120)
    factories.create_show(db, zone_id="old-port")
    factories.create_restaurant(db, zone_id="old-port", dietary_options=["vegan"])
    factories.create_menu(db)
    factories.create_room_type(db)
    factories.create_promotion(db)
    create_table_service(db, closed_dates=[TODAY])
    paths = [
        *("resort/resort", "parks/main-park", "zones/old-port", "attractions/coaster"),
        *("shows/circus", "restaurants/tavern", "menus/tavern", "table-services/tavern-lunch"),
        *("hotels/harbour-hotel", "rooms/double-room", "promotions/summer-offer"),
    ]

    texts = {path: read_text(submit_record(f"{path}/edit")) for path in paths}

    assert [path for path, text in texts.items() if "no changes to save" not in text] == []
    assert list_changes() == []


def test_a_new_record_appears_in_the_app(submit_record, shop_values, get_catalogue):
    submit_record("shops/new", shop_values | {"name-en": "  The Bazaar "})

    [poi] = get_catalogue()["pois"]
    assert (poi["name"], poi["parkId"], poi["zone"]) == ("The Bazaar", "main-park", "Puerto Viejo")


def test_records_with_the_same_name_get_distinct_ids(submit_record, shop_values, get_catalogue):
    for _ in range(2):
        submit_record("shops/new", shop_values | {"name-es": "¡Cañón!"})

    assert [poi["id"] for poi in get_catalogue()["pois"]] == ["canon", "canon-2"]


def test_an_edit_is_logged_with_its_fields(shop, submit_record, list_changes):
    submit_record(SHOP_PATH, {"name-en": "Gifts", "is_indoor": "y"})

    assert list_changes() == ["Edited shop “Gifts”: name, indoors"]


def test_an_invalid_value_is_kept_beside_its_error(shop, submit_record):
    page = submit_record(SHOP_PATH, {"name-fr": "Cadeaux", "open_time": "ten", "close_time": "20"})

    assert read_errors(page)["open_time"] == "Enter a time such as 19:30."
    assert {"name-fr": ["Cadeaux"], "open_time": ["ten"]}.items() <= read_values(page).items()


def test_the_limits_of_the_import_apply(db, submit_record):
    factories.create_hotel(db)

    page = submit_record("hotels/harbour-hotel/edit", {"stars": "9" * 30})

    assert read_errors(page) == {"stars": "Enter 5 or less."}


def test_a_rule_across_fields_names_their_labels(shop, submit_record):
    page = submit_record(SHOP_PATH, {"open_time": "10"})

    assert read_errors(page) == {"close_time": "“Opens” and “Closes” must be given together."}


def test_show_times_are_sorted_and_deduplicated(db, submit_record, get_catalogue):
    factories.create_show(db, zone_id="old-port")

    submit_record("shows/circus/edit", {"show_times": "19.30; 12,  1200 16:15"})

    assert get_catalogue()["pois"][0]["showTimes"] == ["12:00", "16:15", "19:30"]


def test_a_zone_cannot_move_to_another_park(db, submit_record):
    factories.create_park(db, id="water-park")

    page = submit_record("zones/old-port/edit", {"park_id": "water-park"})

    assert read_errors(page) == {"park_id": "Choose one from the list."}


def test_a_transport_connection_accepts_typed_values(submit_record):
    values = {
        "hub_name-es": "Barcelona Sants",
        "mode": "train",
        "lat": "41,379",
        "lng": "2,14",
        "distance_km": "105",
        "duration_minutes": "80",
        "fare_cents": "9,5",
        "catchment_km": "1.200",
        "countries": "fr es",
        "notes-es": "Línea R17.",
    }

    saved = read_values(submit_record("transport/new", values))

    assert saved["fare_cents"] + saved["catchment_km"] + saved["countries"] == [
        "9.50",
        "1200",
        "ES, FR",
    ]


def test_markup_in_a_name_stays_text(shop, submit_record):
    page = submit_record(SHOP_PATH, {"name-es": "<b>Tienda</b>"})

    assert "<b>Tienda" not in page.text
    assert "<b>Tienda</b>" in read_text(page)


def test_missing_languages_are_marked_in_the_form(administrator, shop):
    text = read_text(administrator.get(f"{RECORDS_PATH}/{SHOP_PATH}"))

    assert "Name Spanish English Missing Catalan Missing French Missing" in text


def test_a_record_is_not_found_under_another_type(administrator, shop):
    assert administrator.get(f"{RECORDS_PATH}/shows/gift-shop/edit").status_code == 404


@pytest.fixture
def conflict_page(administrator, shop, submit_record):
    outdated_page = administrator.get(f"{RECORDS_PATH}/{SHOP_PATH}")
    submit_record(SHOP_PATH, {"name-en": "Theirs"})
    return submit_form(administrator, outdated_page, {"name-en": "Mine"})


def test_a_conflicting_edit_is_not_saved(db, conflict_page):
    assert conflict_page.status_code == 409
    assert db.get(Poi, "gift-shop", populate_existing=True).name["en"] == "Theirs"


def test_a_conflict_shows_both_versions_and_keeps_the_input(conflict_page):
    assert "Name · English Theirs Mine" in read_text(conflict_page)
    assert read_values(conflict_page)["name-en"] == ["Mine"]


def test_saving_again_after_a_conflict_succeeds(administrator, conflict_page, get_catalogue):
    submit_form(administrator, conflict_page)

    assert get_catalogue()["pois"][0]["name"] == "Mine"


def test_an_archived_record_leaves_the_app(administrator, shop, get_catalogue, list_changes):
    archive_record(administrator, "shops/gift-shop")

    assert get_catalogue()["pois"] == []
    assert list_changes() == ["Archived shop “Tienda”"]


def test_a_restored_record_returns_to_the_app(administrator, shop, get_catalogue):
    archive_record(administrator, "shops/gift-shop")

    administrator.post(f"{RECORDS_PATH}/shops/gift-shop/restore")

    assert [poi["id"] for poi in get_catalogue()["pois"]] == ["gift-shop"]


def test_the_resort_cannot_be_archived(administrator, resort):
    assert archive_record(administrator, "resort/resort").status_code == 404


def test_a_zone_in_use_cannot_be_archived(administrator, shop, get_catalogue):
    page = archive_record(administrator, "zones/old-port")

    assert "Move or archive the 1 place in this zone." in read_text(page)
    assert len(get_catalogue()["zones"]) == 1


def test_a_record_keeps_its_archived_zone(administrator, shop, submit_record):
    archive_record(administrator, "shops/gift-shop")
    archive_record(administrator, "zones/old-port")

    page = submit_record(SHOP_PATH, {"name-en": "Gifts"})

    assert read_values(page)["area"] == ["zone:old-port"]


def test_a_new_record_cannot_use_an_archived_zone(administrator, submit_record, shop_values):
    archive_record(administrator, "zones/old-port")

    assert read_errors(submit_record("shops/new", shop_values)).keys() == {"area"}
