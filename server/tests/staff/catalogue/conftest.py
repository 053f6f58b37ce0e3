import pytest

from tests.factories.catalogue import create_park, create_resort, create_zone
from tests.staff.catalogue.page_forms import RECORDS_PATH, submit_form


@pytest.fixture
def resort(db):
    """The resort, with one park and its zone old-port."""
    create_resort(db)
    create_park(db)
    create_zone(db)


@pytest.fixture
def get_catalogue(client):
    return lambda: client.get("/catalogue", params={"locale": "en"}).json()


@pytest.fixture
def submit_record(administrator, resort):
    """Open the form at `path`, such as shops/new, type `values` and save."""

    def submit(path, values=None, files=None):
        page = administrator.get(f"{RECORDS_PATH}/{path}")
        return submit_form(administrator, page, values, files=files)

    return submit


@pytest.fixture
def shop_values():
    return {
        "name-es": "El Bazar",
        "description-es": "Recuerdos.",
        "shop_category": "souvenirs",
        "area": "zone:old-port",
        "position-lat": "41.1",
        "position-lng": "1.1",
    }
