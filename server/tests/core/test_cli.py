import json

import pytest
from sqlmodel import select
from typer.testing import CliRunner

from dev.databases import create_temporary_database, replace_database_name
from marvento.catalogue.models import Hotel
from marvento.cli import app as cli
from marvento.staff.models import StaffUser


@pytest.fixture
def run_command(database_url, db):
    def run(*arguments, **environment):
        variables = {"DATABASE_URL": database_url, **environment}
        return CliRunner().invoke(cli, [str(argument) for argument in arguments], env=variables)

    return run


@pytest.fixture
def empty_database_url(database_url):
    with create_temporary_database(database_url, "marvento_test") as url:
        yield url


def test_import_succeeds_after_migrating(run_command, import_files, empty_database_url):
    run_command("migrate", DATABASE_URL=empty_database_url)

    result = run_command("import-catalogue", import_files.path, DATABASE_URL=empty_database_url)

    assert (result.exit_code, "pois: 2" in result.output) == (0, True)


def test_import_before_migrating_says_what_to_do(run_command, import_files, empty_database_url):
    result = run_command("import-catalogue", import_files.path, DATABASE_URL=empty_database_url)

    assert "run `marvento migrate`" in result.output


def test_failed_import_prints_its_errors(run_command, import_files):
    import_files.replace("hotels.toml", "stars = 4", "stars = 6")

    result = run_command("import-catalogue", import_files.path)

    assert result.exit_code == 1
    assert result.output.startswith("hotels.toml: hotels['harbour-hotel']: stars:")


@pytest.fixture
def edited_hotel(run_command, import_files, db):
    run_command("import-catalogue", import_files.path)
    hotel = db.get(Hotel, "harbour-hotel")
    hotel.stars = 5
    db.commit()
    return hotel


def test_import_lists_the_staff_edits_that_it_kept(run_command, import_files, edited_hotel):
    result = run_command("import-catalogue", import_files.path)

    assert "hotels.toml: hotels['harbour-hotel']: stars: kept the staff edit" in result.output


def test_import_overwrites_staff_edits_on_request(run_command, import_files, edited_hotel):
    run_command("import-catalogue", import_files.path, "--staff-edits", "overwrite")

    assert edited_hotel.stars == 4


def test_unreachable_database_is_explained_in_one_line(run_command, database_url):
    result = run_command("migrate", DATABASE_URL=replace_database_name(database_url, "missing"))

    [line] = result.output.splitlines()
    assert line.startswith("Cannot use PostgreSQL: start it, or set DATABASE_URL")


def test_serve_refuses_to_start_without_secrets(run_command):
    result = run_command("serve", SECRET_KEY=None)

    assert (result.exit_code, "SECRET_KEY Field required" in result.output) == (1, True)


def test_openapi_export_needs_no_database(run_command, tmp_path):
    run_command("export-openapi", tmp_path / "openapi.json", DATABASE_URL="unusable")

    document = json.loads((tmp_path / "openapi.json").read_text(encoding="utf-8"))
    assert document["paths"]["/catalogue"]["get"]["operationId"] == "get_catalogue"


def test_create_staff_user_adds_an_administrator(run_command, db):
    run_command("create-staff-user", " Ana@Marvento.Example ")

    staff_user = db.exec(select(StaffUser)).one()
    assert (staff_user.email, staff_user.role) == ("ana@marvento.example", "administrator")


def test_create_staff_user_refuses_a_repeated_address(run_command):
    run_command("create-staff-user", "ana@marvento.example")

    result = run_command("create-staff-user", "ana@marvento.example", "--role", "operator")

    assert (result.exit_code, "already exists" in result.output) == (1, True)


def test_create_staff_user_refuses_an_invalid_address(run_command):
    result = run_command("create-staff-user", "ana")

    assert (result.exit_code, "Invalid EMAIL" in result.output) == (1, True)
