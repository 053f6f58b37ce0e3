"""Checks the estimates against real journeys, so it loads the sample's real stations."""

import pytest

from dev.seed.runner import SAMPLE_DIRECTORY
from marvento.importing.source import ImportSource
from marvento.transport.importer import import_transport
from tests.fake_clock import NOW

POSITIONS = {
    "Barcelona": (41.39, 2.16),
    "Zaragoza": (41.66, -0.88),
    "Madrid": (40.42, -3.70),
    "Valencia": (39.47, -0.38),
    "Paris": (48.85, 2.35),
    "Marseille": (43.30, 5.38),
    "Rome": (41.89, 12.51),
    "Palma": (39.57, 2.65),
    "London": (51.51, -0.13),
    "New York": (40.71, -74.01),
    "the resort": (41.10, 1.10),
    "the South Pole": (-90, 180),
}


@pytest.fixture
def get_options(client, call_service):
    call_service(import_transport, ImportSource(SAMPLE_DIRECTORY), NOW)

    def get_options_by_mode(origin, **fields):
        lat, lng = POSITIONS[origin]
        response = client.post(
            "/transport-options?locale=en", json={"lat": lat, "lng": lng, **fields}
        )
        return {option["mode"]: option for option in response.json()}

    return get_options_by_mode


def list_recommendations(options):
    return [(mode, option["reason"]) for mode, option in options.items() if option["recommended"]]


@pytest.mark.parametrize(
    ("origin", "expected_km"),
    [
        ("Barcelona", 110),
        ("Zaragoza", 240),
        ("Madrid", 550),
        ("Valencia", 255),
        ("Paris", 1130),
        ("Marseille", 600),
        ("Rome", 1450),
    ],
)
def test_road_distance_is_within_15_percent_of_reality(get_options, origin, expected_km):
    assert get_options(origin)["car"]["distanceKm"] == pytest.approx(expected_km, rel=0.15)


@pytest.mark.parametrize("origin", ["Palma", "London", "New York"])
def test_an_origin_across_the_sea_has_only_the_plane(get_options, origin):
    assert list(get_options(origin)) == ["plane"]


def test_a_nearby_origin_has_no_plane(get_options):
    assert set(get_options("Barcelona")) == {"car", "train", "bus"}


@pytest.mark.parametrize("origin", POSITIONS)
def test_exactly_one_option_is_recommended(get_options, origin):
    assert len(list_recommendations(get_options(origin))) == 1


def test_a_family_with_a_car_drives_from_barcelona(get_options):
    options = get_options("Barcelona", partySize=4, hasCar=True)

    assert list_recommendations(options) == [("car", "fastest")]


def test_a_family_without_a_car_takes_the_train_from_barcelona(get_options):
    options = get_options("Barcelona", partySize=4, hasCar=False)

    assert list_recommendations(options) == [("train", "best_without_car")]


def test_one_traveller_takes_the_train_from_barcelona(get_options):
    options = get_options("Barcelona", partySize=1, hasCar=True)

    assert list_recommendations(options) == [("train", "best_value")]


@pytest.mark.parametrize(
    ("origin", "expected_hub"), [("London", "Reus Airport"), ("Palma", "Barcelona Airport")]
)
def test_an_airport_serves_only_its_countries(get_options, origin, expected_hub):
    assert get_options(origin)["plane"]["hubName"] == expected_hub


def test_the_car_option_has_parking_notes(get_options):
    assert "car parks" in get_options("Barcelona")["car"]["parkingNotes"]


def test_a_resort_without_connections_has_no_options(client):
    assert client.post("/transport-options", json={"lat": 41, "lng": 2}).json() == []


def test_an_impossible_latitude_is_refused(client):
    response = client.post("/transport-options", json={"lat": 91, "lng": 2})

    assert list(response.json()["fieldErrors"]) == ["lat"]
