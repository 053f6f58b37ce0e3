"""A repeated import after changes made in the console."""

import pytest
from sqlmodel import delete

from marvento.catalogue.models import ParkDay, Poi, Promotion
from marvento.hotels.models import RoomNight
from marvento.importing.models import ImportBaseline
from marvento.importing.source import EditPolicy
from tests.catalogue.test_import import PROMOTION
from tests.factories.catalogue import HOTEL_ID, PARK_ID
from tests.factories.sales import VISIT_DATE
from tests.staff.catalogue.page_forms import (
    DATES_PATH,
    RECORDS_PATH,
    press_button,
    read_values,
    submit_form,
)
from tests.tickets.test_import import RANGE, write_sale_files

POIS_FILE = "pois/main-park.toml"
DAY = {"first_date": VISIT_DATE, "last_date": VISIT_DATE}
NEXT_SEASON_DATE = VISIT_DATE.replace(year=2028)
PROMOTION_DATES = "valid_from = 2027-07-01\nvalid_to = 2027-08-31"
RATES = f'[[rates]]\nroom_type_id = "double-room"\n{RANGE}price_cents = 9000\nroom_count = 5'


@pytest.fixture(autouse=True)
def first_import(import_files, run_import):
    write_sale_files(import_files)
    import_files.write("room_rates.toml", RATES)
    assert run_import() == []


@pytest.fixture
def edited_coaster(administrator, db):
    """Its minimum height is 120 cm in the file, and now 125 cm."""
    page = administrator.get(f"{RECORDS_PATH}/attractions/coaster/edit")
    submit_form(administrator, page, {"min_height_cm": "125"})
    return lambda: db.get(Poi, "coaster", populate_existing=True)


@pytest.fixture
def closed_day(administrator):
    press_button(
        administrator, administrator.get(f"{DATES_PATH}/calendar"), "Close these days", DAY
    )


def remove_baselines(db):
    """Leave the database as version 1.0.0 did."""
    db.exec(delete(ImportBaseline))
    db.commit()


def test_an_edit_survives_unchanged_files(edited_coaster, run_import):
    assert run_import() == []
    assert edited_coaster().min_height_cm == 125


def test_an_edit_does_not_hold_back_other_records(edited_coaster, import_files, run_import, db):
    import_files.replace(POIS_FILE, "seafood", "grill")

    run_import()

    assert db.get(Poi, "tavern").cuisine == "grill"


def test_a_record_changed_on_both_sides_is_an_error(edited_coaster, import_files, run_import):
    import_files.replace(POIS_FILE, "thrill", "gentle")

    [error] = run_import()

    assert error.startswith(f"{POIS_FILE}: pois['coaster']: min_height_cm: edited in the staff")


def test_conflicts_in_several_files_are_reported_together(
    edited_coaster, closed_day, import_files, run_import
):
    import_files.replace(POIS_FILE, "thrill", "gentle")
    import_files.replace("calendar.toml", "20:00", "21:00")

    errors = run_import()

    assert [error.split(":")[0] for error in errors] == [POIS_FILE, "calendar.toml"]


def test_the_order_in_which_a_form_saves_checkboxes_is_not_an_edit(
    administrator, import_files, run_import
):
    import_files.replace("hotels.toml", "stars = 4", 'stars = 4\namenities = ["wifi", "pool"]')
    run_import()
    page = administrator.get(f"{RECORDS_PATH}/hotels/{HOTEL_ID}/edit")
    submit_form(administrator, page, {"stars": "5"})

    import_files.replace("hotels.toml", "stars = 4", "stars = 3")

    [error] = run_import()
    assert f"hotels['{HOTEL_ID}']: stars: edited in the staff console" in error


def test_copying_the_edit_into_the_file_resolves_it(edited_coaster, import_files, run_import):
    import_files.replace(POIS_FILE, "thrill", "gentle")
    import_files.replace(POIS_FILE, "120", "125")

    run_import()

    assert edited_coaster().intensity == "gentle"


@pytest.mark.parametrize(
    ("policy", "expected"), [(EditPolicy.KEEP, 125), (EditPolicy.OVERWRITE, 130)]
)
def test_a_policy_resolves_a_conflict_for_good(
    edited_coaster, import_files, run_import, policy, expected
):
    import_files.replace(POIS_FILE, "120", "130")

    run_import(policy)

    assert run_import() == []
    assert edited_coaster().min_height_cm == expected


def test_a_record_can_change_in_the_files_twice(import_files, run_import, db):
    import_files.replace(POIS_FILE, "120", "130")
    run_import()
    import_files.replace(POIS_FILE, "130", "140")

    run_import()

    assert db.get(Poi, "coaster").min_height_cm == 140


def test_an_undated_promotion_can_get_dates_in_the_file(import_files, run_import, db):
    import_files.write("promotions.toml", PROMOTION)
    run_import()
    import_files.write("promotions.toml", PROMOTION + PROMOTION_DATES)

    assert run_import() == []
    assert str(db.get(Promotion, "dinner").valid_to) == "2027-08-31"


def test_edited_dates_of_an_undated_promotion_conflict_with_dates_in_the_file(
    administrator, import_files, run_import
):
    import_files.write("promotions.toml", PROMOTION)
    run_import()
    page = administrator.get(f"{RECORDS_PATH}/promotions/dinner/edit")
    submit_form(administrator, page, {"valid_to": "2027-12-31"})
    import_files.write("promotions.toml", PROMOTION + PROMOTION_DATES)

    [error] = run_import()

    assert "promotions['dinner']: valid_to: edited in the staff console" in error


def test_a_closed_day_is_not_reopened(closed_day, run_import, db):
    assert run_import() == []
    assert db.get(ParkDay, (PARK_ID, VISIT_DATE)) is None


SCHEDULE_FIELDS = [
    ("ticket-prices", "adult_cents", "55.00"),
    ("capacity", "capacity", "300"),
    ("room-rates", "room_count", "3"),
    ("calendar", "close_time", "18:00"),
]


@pytest.mark.parametrize(("slug", "name", "value"), SCHEDULE_FIELDS)
def test_an_edited_date_survives_unchanged_files(administrator, run_import, slug, name, value):
    path = f"{DATES_PATH}/{slug}"
    submit_form(administrator, administrator.get(path), DAY | {name: value})

    assert run_import() == []
    assert read_values(administrator.get(path))[name] == [value]


@pytest.mark.parametrize(("slug", "name", "value"), SCHEDULE_FIELDS)
def test_without_a_baseline_an_edited_date_is_an_error(
    administrator, run_import, db, slug, name, value
):
    submit_form(administrator, administrator.get(f"{DATES_PATH}/{slug}"), DAY | {name: value})
    remove_baselines(db)

    [error] = run_import()

    assert f"{VISIT_DATE}: edited in the staff console" in error


def test_without_a_baseline_a_closed_day_is_an_error(closed_day, run_import, db):
    remove_baselines(db)

    [error] = run_import()

    assert f"{VISIT_DATE}: edited in the staff console" in error


def test_without_a_baseline_a_new_rate_is_not_an_edit(administrator, import_files, run_import, db):
    page = administrator.get(f"{DATES_PATH}/room-rates")
    submit_form(administrator, page, DAY | {"room_count": "3"})
    remove_baselines(db)
    new_range = f"first_date = {NEXT_SEASON_DATE}\nlast_date = {NEXT_SEASON_DATE}\n"
    import_files.write("room_rates.toml", RATES.replace(RANGE, new_range))

    run_import(EditPolicy.KEEP)

    assert db.get(RoomNight, ("double-room", NEXT_SEASON_DATE)) is not None


def test_without_a_baseline_an_edited_record_is_an_error(edited_coaster, run_import, db):
    remove_baselines(db)

    [error] = run_import()

    assert "min_height_cm: edited in the staff console" in error


def test_without_a_baseline_untouched_values_follow_the_files(import_files, run_import, db):
    remove_baselines(db)
    import_files.replace(POIS_FILE, "120", "130")
    import_files.replace("calendar.toml", "20:00", "21:00")

    run_import()

    assert db.get(Poi, "coaster").min_height_cm == 130
    assert db.get(ParkDay, (PARK_ID, VISIT_DATE)).close_time.hour == 21
