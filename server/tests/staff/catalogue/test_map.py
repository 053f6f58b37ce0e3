from xml.etree import ElementTree

import pytest

from marvento.resort_map.models import MapDocument
from tests.factories.base import save
from tests.staff.catalogue.page_forms import read_errors

BOUNDS = {"west": 1.09, "south": 41.09, "east": 1.11, "north": 41.11}
NORTH_WEST = [BOUNDS["west"], BOUNDS["north"]]


@pytest.fixture
def resort_map(db):
    tree = {
        "properties": {"kind": "tree", "tone": None, "id": None},
        "geometry": {"type": "Point", "coordinates": NORTH_WEST},
    }
    save(db, MapDocument(content={"bounds": BOUNDS, "ground": {"features": [tree]}}))


def test_the_map_image_starts_at_the_north_west_corner(administrator, resort_map):
    image = ElementTree.fromstring(administrator.get("/staff/catalogue/map.svg").text)

    assert [path.get("d") for path in image.findall(".//{*}path")] == ["M0.0,0.0h0"]


def test_typed_coordinates_are_saved(resort_map, submit_record, shop_values, get_catalogue):
    submit_record("shops/new", shop_values | {"position-lat": "41,105", "position-lng": " 1.095"})

    [poi] = get_catalogue()["pois"]
    assert (poi["lat"], poi["lng"]) == (41.105, 1.095)


def test_a_position_outside_the_map_is_refused(resort_map, submit_record, shop_values):
    page = submit_record("shops/new", shop_values | {"position-lat": "1.1", "position-lng": "41.1"})

    assert "outside the resort" in read_errors(page)["position-lat"]
