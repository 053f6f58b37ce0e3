"""Writes the sample resort's GeoJSON from layout.toml: `python -m dev.map_generator`."""

import json
import math
import random
import tomllib
from collections import defaultdict
from pathlib import Path
from typing import Any

import shapely
from shapely import LineString, MultiLineString, Point, Polygon, union_all
from shapely.geometry import mapping
from shapely.geometry.base import BaseGeometry

from dev.map_generator import shapes, sites
from dev.map_generator.sites import Part

SOURCE_DIRECTORY = Path(__file__).parent
OUTPUT_DIRECTORY = SOURCE_DIRECTORY.parent / "sample_resort" / "map"
LAYOUT = tomllib.loads((SOURCE_DIRECTORY / "layout.toml").read_text())
METRES_PER_DEGREE = 111_195
WALKWAY_CLEARANCE_METRES = 6.5
GROVE_COUNT = 1200
FOLIAGE_TONES = ["jade"] * 9 + ["lime"] * 9 + ["pink", "yellow"]


def select_geometry(parts: list[Part], *kinds: str) -> BaseGeometry:
    return union_all([part.geometry for part in parts if part.kind in kinds])


def get_obstacles(parts: list[Part], walkways: list[LineString]) -> BaseGeometry:
    solid = select_geometry(parts, "water", "paving", "building")
    strips = union_all([*walkways, select_geometry(parts, "road", "raceway", "channel", "track")])
    return solid.buffer(3).union(strips.buffer(WALKWAY_CLEARANCE_METRES))


def build_area_polygon(area: dict[str, Any], parks: dict[str, Polygon]) -> Polygon:
    polygon = shapes.build_smooth_polygon(area["outline"])
    if "park" in area:
        return polygon.intersection(parks[area["park"]].buffer(-8))
    return polygon


def build_trees(free_land: BaseGeometry) -> list[Part]:
    """Scatter groves over `free_land`, with a fixed seed."""
    generator = random.Random(7)
    shapely.prepare(free_land)
    west, south, east, north = free_land.bounds
    trees = []
    for _ in range(GROVE_COUNT):
        x, y = generator.uniform(west, east), generator.uniform(south, north)
        for _ in range(generator.randint(2, 9)):
            point = Point(generator.gauss(x, 9), generator.gauss(y, 9))
            kind, tone = generator.choice(["tree", "shrub"]), generator.choice(FOLIAGE_TONES)
            if free_land.contains(point):
                trees.append(Part(kind, point, tone))
    return trees


def merge_parts(parts: list[Part]) -> list[Part]:
    """Return one multi-geometry for each kind and tone, which keeps the file small."""
    groups = defaultdict(list)
    for part in parts:
        groups[part.kind, part.tone].extend(shapely.get_parts(part.geometry))
    collectors = (shapely.multipoints, shapely.multilinestrings, shapely.multipolygons)
    return [
        Part(kind, collectors[shapely.get_dimensions(geometries[0])](geometries), tone)
        for (kind, tone), geometries in groups.items()
    ]


def build_parking_bays(car_park: BaseGeometry) -> Part:
    west, south, east, north = (int(bound) for bound in car_park.bounds)
    columns, rows = range(west + 8, east - 4, 8), range(south + 8, north - 12, 22)
    return Part("marking", MultiLineString([[(x, y), (x, y + 11)] for x in columns for y in rows]))


def build_feature(geometry: BaseGeometry, **properties: str | None) -> dict[str, Any]:
    lng, lat = LAYOUT["origin"]
    scale = (METRES_PER_DEGREE * math.cos(math.radians(lat)), METRES_PER_DEGREE)
    projected = shapely.transform(
        geometry.simplify(0.25), lambda xy: (xy / scale + (lng, lat)).round(6)
    )
    present = {name: value for name, value in properties.items() if value is not None}
    return {"type": "Feature", "properties": present, "geometry": mapping(projected)}


def write_features(file_name: str, features: list[dict[str, Any]]) -> None:
    lines = ",\n".join(json.dumps(feature, separators=(",", ":")) for feature in features)
    text = f'{{"type":"FeatureCollection","features":[\n{lines}\n]}}\n'
    (OUTPUT_DIRECTORY / file_name).write_text(text)


def generate_map() -> None:
    walkways = [shapes.build_spline(points) for points in LAYOUT["walkways"]]
    parts = [part for definition in LAYOUT["scenery"] for part in sites.build_parts(definition)]
    islands = select_geometry(parts, "island")
    water = select_geometry(parts, "water").difference(islands)
    parts = [part for part in parts if part.kind not in ("water", "island")]
    parts.append(Part("water", water))
    obstacles = get_obstacles(parts, walkways)

    ground, locations, parks = [], [], {}
    for park_id, park in LAYOUT["parks"].items():
        parks[park_id] = polygon = shapes.build_smooth_polygon(park["outline"])
        ground.append(build_feature(polygon, kind="park", id=park_id))
        locations.append(build_feature(polygon.centroid, kind="park_center", id=park_id))
        locations.append(build_feature(Point(park["entrance"]), kind="park_entrance", id=park_id))

    footprints = []
    for area_id, area in LAYOUT["areas"].items():
        polygon = build_area_polygon(area, parks)
        if "kind" in area:
            ground.append(build_feature(polygon, kind=area["kind"], id=area_id, tone=area["tone"]))
        if "label" in area:
            ground.append(build_feature(Point(area["label"]), kind="zone_label", id=area_id))
        plot = sites.Plot(polygon, walkways, obstacles, area["tones"])
        for site_id, door in plot.add_sites(area["sites"], LAYOUT["anchors"]).items():
            kind = "hotel" if site_id == area_id else "poi"
            locations.append(build_feature(door, kind=kind, id=site_id))
        plot.add_ornaments(area.get("ornaments", {}))
        footprints += plot.footprints
        parts += plot.parts

    bridges = union_all(walkways).intersection(water.buffer(7))
    parts += [Part("walkway", walkway) for walkway in walkways]
    parts.append(Part("bridge", shapely.line_merge(bridges)))
    parts += [build_parking_bays(part.geometry) for part in parts if part.kind == "car_park"]
    occupied = union_all([obstacles, select_geometry(parts, "sand", "car_park"), *footprints])
    woodland = shapes.build_smooth_polygon(LAYOUT["woodland"])
    parts += build_trees(woodland.difference(occupied.buffer(3)))
    ground += [
        build_feature(part.geometry, kind=part.kind, tone=part.tone) for part in merge_parts(parts)
    ]

    write_features("ground.geojson", ground)
    write_features("locations.geojson", locations)
    # The union adds a shared vertex wherever two walkways cross.
    segments = shapely.get_parts(shapely.line_merge(union_all(walkways, grid_size=0.25)))
    write_features("walkways.geojson", [build_feature(line) for line in segments])


if __name__ == "__main__":
    generate_map()
