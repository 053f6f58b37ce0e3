import json

import pytest

from marvento.importing.source import ImportSource
from marvento.resort_map import importer
from marvento.resort_map.importer import GROUND_FILE, WALKWAYS_FILE, import_map
from tests.fake_clock import NOW

WEST, CENTER, EAST, NORTH = [1.1, 41.1], [1.101, 41.1], [1.102, 41.1], [1.101, 41.101]


def create_feature(geometry_type, coordinates, **properties):
    geometry = {"type": geometry_type, "coordinates": coordinates}
    return {"type": "Feature", "properties": properties, "geometry": geometry}


def create_line(*vertices):
    return create_feature("LineString", list(vertices))


TREE = create_feature("Point", CENTER, kind="tree", tone="jade")
STREET = create_line(WEST, CENTER, EAST)


@pytest.fixture
def run_import(tmp_path, call_service):
    """Import the given features, with None for a missing file, and return the issues."""

    def run(ground=(TREE,), walkways=(STREET,)):
        (tmp_path / "map").mkdir(exist_ok=True)
        for file, features in ((GROUND_FILE, ground), (WALKWAYS_FILE, walkways)):
            (tmp_path / file).unlink(missing_ok=True)
            if features is not None:
                (tmp_path / file).write_text(json.dumps({"features": features}))
        source = ImportSource(tmp_path)
        call_service(import_map, source, NOW)
        return [str(issue) for issue in source.issues]

    return run


def test_map_is_not_found_before_an_import(client):
    assert client.get("/map").status_code == 404


def test_map_has_the_imported_ground(client, run_import):
    run_import()

    (feature,) = client.get("/map").json()["ground"]["features"]
    assert feature["properties"] == {"kind": "tree", "tone": "jade", "id": None}
    assert feature["geometry"] == TREE["geometry"]


def test_walkways_are_joined_at_shared_vertices(client, run_import):
    run_import(walkways=[STREET, create_line(NORTH, CENTER)])

    assert client.get("/map").json()["walkways"] == {
        "nodes": [WEST, CENTER, EAST, NORTH],
        "edges": [[0, 1], [1, 2], [1, 3]],
    }


def test_multi_line_walkways_with_altitudes_are_accepted(client, run_import):
    run_import(walkways=[create_feature("MultiLineString", [[[*WEST, 12], [*EAST, 14]]])])

    assert client.get("/map").json()["walkways"]["nodes"] == [WEST, EAST]


def test_bounds_extend_200_metres_beyond_the_walkways(client, run_import):
    run_import()

    expected = {"west": 1.0976, "south": 41.0982, "east": 1.1044, "north": 41.1018}
    assert client.get("/map").json()["bounds"] == pytest.approx(expected, abs=0.0001)


def test_second_import_replaces_the_served_map(client, run_import):
    run_import()
    client.get("/map")

    run_import(walkways=[create_line(WEST, NORTH)])

    assert client.get("/map").json()["walkways"]["nodes"] == [WEST, NORTH]


def test_import_without_map_files_keeps_the_map(client, run_import):
    run_import()

    assert run_import(ground=None, walkways=None) == []
    assert client.get("/map").status_code == 200


def test_unchanged_map_is_not_sent_again(client, run_import):
    run_import()
    etag = client.get("/map").headers["etag"]

    assert client.get("/map", headers={"If-None-Match": etag}).status_code == 304


@pytest.mark.parametrize(
    ("files", "expected_prefix"),
    [
        ({"walkways": None}, "map/walkways.geojson: cannot read the file"),
        ({"walkways": []}, "map/walkways.geojson: features: expected at least one"),
        ({"walkways": [create_line(WEST, WEST)]}, "map/walkways.geojson: features: expected a"),
        (
            {"walkways": [STREET, create_line(NORTH, [1.2, 41.2])]},
            "map/walkways.geojson: features[1]: geometry: not connected",
        ),
        (
            {"walkways": [create_line(WEST, [340000, 4550000])]},
            "map/walkways.geojson: features[0]: geometry.LineString.coordinates.1",
        ),
        (
            {"ground": [create_feature("Point", CENTER, kind="volcano")]},
            "map/ground.geojson: features[0]: properties.kind",
        ),
        (
            {"ground": [create_feature("Point", CENTER, kind="zone_label", id="atlantis")]},
            "map/ground.geojson: features[0]: properties.id: 'atlantis' is not an id in zones",
        ),
    ],
)
def test_invalid_file_is_reported_and_not_stored(client, run_import, files, expected_prefix):
    (issue,) = run_import(**files)

    assert issue.startswith(expected_prefix)
    assert client.get("/map").status_code == 404


def test_map_too_large_for_the_app_is_refused(run_import, monkeypatch):
    monkeypatch.setattr(importer, "MAX_MAP_BYTES", 100)

    (issue,) = run_import()

    assert "simplify it to at most 100" in issue
