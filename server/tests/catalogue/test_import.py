import json

import pytest
from sqlmodel import select

from marvento.catalogue.models import Park, Photo, Poi
from tests.factories.catalogue import create_poi
from tests.factories.import_directory import LOCATIONS

POIS_FILE = "pois/main-park.toml"
CALENDAR = """
[[openings]]
park_id = "main-park"
first_date = 2027-06-18
last_date = 2027-06-20
open_time = "10:00"
close_time = "20:00"

[[openings]]
park_id = "main-park"
first_date = 2027-06-18
last_date = 2027-06-20
weekdays = ["sat"]
open_time = "9:30"
close_time = "24:00"
"""
PROMOTION = """
[[promotions]]
id = "dinner"
title = "Cena"
body = "Postre gratis."
photo = "coaster.png"
target_type = "restaurant"
target_id = "tavern"
"""


@pytest.fixture
def get_catalogue(client):
    return lambda: client.get("/catalogue?locale=en").json()


def test_imported_poi_is_served(run_import, get_catalogue):
    run_import()

    poi = get_catalogue()["pois"][0]

    assert (poi["name"], poi["zone"], poi["lat"], poi["lng"]) == (
        "Coaster",
        "Puerto Viejo",
        41.1,
        1.101,
    )


def test_imported_photo_is_served(run_import, get_catalogue, client):
    run_import()

    assert client.get(get_catalogue()["pois"][0]["photos"][0]).status_code == 200


def test_repeated_import_changes_nothing(run_import, get_catalogue, clock):
    run_import()
    expected = get_catalogue()
    clock.advance(hours=1)

    run_import()

    assert get_catalogue() == expected


def test_repeated_import_starts_a_version_only_for_changed_records(run_import, import_files, db):
    run_import()
    import_files.replace(POIS_FILE, "min_height_cm = 120", "min_height_cm = 130")

    run_import()

    assert dict(db.exec(select(Poi.id, Poi.version)).all()) == {"coaster": 2, "tavern": 1}


def test_import_keeps_records_that_the_files_do_not_mention(run_import, db):
    create_poi(db, park_id=None)

    run_import()

    assert db.get(Poi, "gift-shop").is_archived is False


def test_failed_import_changes_nothing(run_import, import_files, db):
    import_files.write("calendar.toml", CALENDAR.replace("main-park", "other-park"))

    run_import()

    assert db.exec(select(Park)).all() + db.exec(select(Photo)).all() == []


def test_later_calendar_range_wins(run_import, import_files, get_catalogue):
    import_files.write("calendar.toml", CALENDAR)

    run_import()

    hours = get_catalogue()["parks"][0]["hours"]
    assert [day["closeTime"] for day in hours] == ["20:00", "00:00", "20:00"]


def test_undated_promotion_keeps_the_dates_of_its_first_import(
    run_import, import_files, get_catalogue, clock
):
    import_files.write("promotions.toml", PROMOTION)
    run_import()
    clock.advance(days=5)

    run_import()

    assert get_catalogue()["promotions"][0]["validFrom"] == "2027-06-16"


def test_byte_order_mark_and_windows_line_endings_are_accepted(run_import, import_files):
    content = (import_files.path / POIS_FILE).read_bytes()
    import_files.write(POIS_FILE, b"\xef\xbb\xbf" + content.replace(b"\n", b"\r\n"))

    assert run_import() == []


def test_decomposed_accents_are_composed(run_import, import_files, db):
    import_files.replace(POIS_FILE, "Montaña", "Montan\u0303a")

    run_import()

    assert db.get(Poi, "coaster").name["es"] == "Montaña rusa"


def test_a_photo_is_found_under_its_decomposed_file_name(run_import, import_files):
    (import_files.path / "photos/coaster.png").rename(import_files.path / "photos/an\u0303o.png")
    import_files.replace(POIS_FILE, "coaster.png", "año.png")

    assert run_import() == []


@pytest.mark.parametrize(
    ("old_text", "new_text", "expected"),
    [
        ('"thrill"', '"scary"', "intensity: Input should be 'thrill'"),
        ('intensity = "thrill"', "", "intensity: is required for type attraction"),
        ("has_feed", "has_fed", "has_fed: Extra inputs are not permitted"),
        ("has_feed = true", 'cuisine = "grill"', "cuisine: applies only to type restaurant"),
        ("has_feed = true", "max_height_cm = 100", "min_height_cm: expected min_height_cm <="),
        ("has_feed = true", 'open_time = "10:00"', "close_time: open_time and close_time must"),
        ("has_feed = true", 'open_time = "25:00"', "open_time: expected a time as HH:MM"),
        ("has_feed = true", 'open_time = "24:30"', "open_time: expected a time as HH:MM"),
        ("has_feed = true", "duration_minutes = 1.000", "duration_minutes: expected a whole"),
        ('"old-port"', '"new-port"', "zone_id: 'new-port' is not an id in zones"),
        ("coaster.png", "missing.png", "photos: photos/missing.png does not exist"),
        ("coaster.png", "../resort.toml", "photos: photos/../resort.toml does not exist"),
        ("name.es", "name.ca", "name: text in the fallback language (es) is required"),
        ("name.en", "name.de", "name.de: Input should be 'es'"),
        ('"Coaster"', '"Coa\\u0000ster"', "name.en: String should match pattern"),
    ],
)
def test_error_names_the_file_record_and_field(
    run_import, import_files, old_text, new_text, expected
):
    import_files.replace(POIS_FILE, old_text, new_text)

    [error] = run_import()

    assert error.startswith(f"{POIS_FILE}: pois['coaster']: {expected}")


@pytest.mark.parametrize(
    ("file", "content", "expected"),
    [
        ("pois/extra.toml", "[[pois]\n", "pois/extra.toml: syntax error:"),
        ("pois/extra.toml", b"# Monta\xf1a", "pois/extra.toml: the file is not UTF-8"),
        ("pois/extra.toml", "[[poi]]", "pois/extra.toml: poi: unknown key; expected [[pois]]"),
        ("pois/extra.toml", "pois = 1", "pois/extra.toml: pois: expected an array"),
        ("Promotions.toml.txt", PROMOTION, "Promotions.toml.txt: unknown file"),
        ("menus/bar.TOML", "", "menus/bar.TOML: unknown file"),
        ("photos/coaster.png", "text", "photos/coaster.png: The file is not a JPEG"),
        ("map/locations.geojson", "[]", "map/locations.geojson: expected an object"),
        (
            "promotions.toml",
            PROMOTION.replace("tavern", "coaster"),
            "promotions.toml: promotions['dinner']: target_id: 'coaster' is not a restaurant",
        ),
    ],
)
def test_invalid_file_is_reported(run_import, import_files, file, content, expected):
    import_files.write(file, content)

    [error] = run_import()

    assert error.startswith(expected)


def test_errors_in_every_file_are_reported_together(run_import, import_files):
    import_files.replace("hotels.toml", "max_guests = 4", "max_guests = 9")
    import_files.replace("menus/tavern.toml", "1250", "12.50")

    assert sorted(error.rsplit(": ", 1)[0] for error in run_import()) == [
        "hotels.toml: room_types['double-room']: max_guests",
        "menus/tavern.toml: sections.0.items.0.price_cents",
    ]


def test_duplicate_id_is_reported(run_import, import_files):
    import_files.write("promotions.toml", PROMOTION * 2)

    assert run_import() == [
        "promotions.toml: promotions['dinner']: id: 'dinner' occurs more than once in promotions"
    ]


def test_swapped_coordinates_are_reported(run_import, import_files):
    document = json.loads((import_files.path / "map/locations.geojson").read_text())
    document["features"][0]["geometry"]["coordinates"].reverse()
    import_files.write("map/locations.geojson", json.dumps(document))

    [error] = run_import()

    assert error.startswith("map/locations.geojson: features[0]: geometry.coordinates: [41.")


def test_poi_without_coordinates_is_reported(run_import, import_files):
    import_files.write_locations(LOCATIONS[:-1])

    [error] = run_import()

    assert error.startswith(f"{POIS_FILE}: pois['tavern']: id: map/locations.geojson has no")
