"""Checks the sample resort's map files, projected to metres."""

import itertools
import json
import math
import tomllib
from pathlib import Path

import shapely
from shapely.geometry import shape

from marvento.resort_map.walkways import METRES_PER_DEGREE, build_walkways, find_unreachable_node

SAMPLE_DIRECTORY = Path(__file__).parents[2] / "dev" / "sample_resort"
SCALE = (METRES_PER_DEGREE * math.cos(math.radians(41.1)), METRES_PER_DEGREE)


def read_features(name):
    return json.loads((SAMPLE_DIRECTORY / "map" / f"{name}.geojson").read_text())["features"]


def project_feature(feature):
    return shapely.transform(shape(feature["geometry"]), lambda xy: xy * SCALE)


GROUND = read_features("ground")
LOCATIONS = read_features("locations")
WALKWAYS = shapely.multilinestrings([project_feature(line) for line in read_features("walkways")])
POIS = [
    poi
    for path in (SAMPLE_DIRECTORY / "pois").glob("*.toml")
    for poi in tomllib.loads(path.read_text())["pois"]
]


def index_shapes(features, kind):
    return {
        feature["properties"]["id"]: project_feature(feature)
        for feature in features
        if feature["properties"]["kind"] == kind
    }


def merge_shapes(*kinds):
    selected = [feature for feature in GROUND if feature["properties"]["kind"] in kinds]
    return shapely.union_all(shapely.get_parts([project_feature(item) for item in selected]))


def list_pois_outside(kind):
    points, areas = index_shapes(LOCATIONS, "poi"), index_shapes(GROUND, kind)
    owned = [(poi["id"], poi[f"{kind}_id"]) for poi in POIS if f"{kind}_id" in poi]
    assert owned
    return [poi_id for poi_id, area_id in owned if not areas[area_id].contains(points[poi_id])]


def test_walkway_graph_is_connected():
    lines = [feature["geometry"]["coordinates"] for feature in read_features("walkways")]

    assert find_unreachable_node(build_walkways(lines)) is None


def test_no_walkway_crosses_water_without_a_bridge():
    crossings = WALKWAYS.intersection(merge_shapes("water", "channel"))

    assert not crossings.is_empty
    assert merge_shapes("bridge").buffer(1).contains(crossings)


def test_drawn_walkways_match_the_routed_ones():
    assert WALKWAYS.hausdorff_distance(merge_shapes("walkway")) < 1


def test_every_poi_and_hotel_is_within_25_metres_of_a_walkway():
    points = index_shapes(LOCATIONS, "poi") | index_shapes(LOCATIONS, "hotel")

    assert [key for key, point in points.items() if point.distance(WALKWAYS) > 25] == []


def test_every_poi_is_inside_its_park():
    assert list_pois_outside("park") == []


def test_every_poi_is_inside_its_zone():
    assert list_pois_outside("zone") == []


def test_every_hotel_poi_is_inside_its_hotel_grounds():
    assert list_pois_outside("hotel") == []


def test_no_poi_is_in_water():
    water = merge_shapes("water")

    assert [
        key for key, point in index_shapes(LOCATIONS, "poi").items() if water.contains(point)
    ] == []


def test_pois_are_far_enough_apart_for_separate_pins():
    pairs = itertools.combinations(index_shapes(LOCATIONS, "poi").values(), 2)

    assert min(first.distance(second) for first, second in pairs) > 7


def test_zones_do_not_overlap():
    pairs = itertools.combinations(index_shapes(GROUND, "zone").items(), 2)

    assert [(a, b) for (a, first), (b, second) in pairs if first.intersects(second)] == []


def test_walkways_enter_each_park_only_at_its_entrance():
    entrances = index_shapes(LOCATIONS, "park_entrance")

    for park_id, park in index_shapes(GROUND, "park").items():
        assert entrances[park_id].buffer(20).contains(WALKWAYS.intersection(park.exterior))


def test_main_park_is_about_800_metres_across():
    west, _, east, _ = index_shapes(GROUND, "park")["marvento-park"].bounds

    assert 720 < east - west < 880


def test_map_files_stay_compact():
    sizes = [path.stat().st_size for path in (SAMPLE_DIRECTORY / "map").glob("*.geojson")]

    assert sum(sizes) < 450_000
