"""Reads the coordinates of parks, hotels and POIs."""

import math
from statistics import median
from typing import Annotated, Any, Literal

from pydantic import BaseModel, BeforeValidator

from marvento.importing.source import ImportSource, SourceRecord
from marvento.schemas import Latitude, Longitude, Slug

LOCATIONS_FILE = "map/locations.geojson"
# About 50 km.
MAX_DEGREES_FROM_MEDIAN = 0.5

LocationKind = Literal["poi", "hotel", "park_center", "park_entrance"]
TABLE_BY_KIND = {"poi": "pois", "hotel": "hotels", "park_center": "parks", "park_entrance": "parks"}


def drop_altitude(coordinates: object) -> object:
    return coordinates[:2] if isinstance(coordinates, list) else coordinates


class PointGeometry(BaseModel):
    type: Literal["Point"]
    coordinates: Annotated[tuple[Longitude, Latitude], BeforeValidator(drop_altitude)]


class LocationProperties(BaseModel):
    kind: LocationKind
    id: Slug


class LocationFeature(BaseModel):
    properties: LocationProperties
    geometry: PointGeometry


def report_distant_points(
    source: ImportSource, records: list[SourceRecord[LocationFeature]]
) -> None:
    """Catch a point with swapped coordinates, which are both within their valid ranges."""
    points = [record.value.geometry.coordinates for record in records]
    median_point = [median(values) for values in zip(*points, strict=True)]
    for record, point in zip(records, points, strict=True):
        if math.dist(point, median_point) > MAX_DEGREES_FROM_MEDIAN:
            message = f"{list(point)} is far from the other points; expected [longitude, latitude]"
            source.report_field(record, "geometry.coordinates", message)


class Locations:
    def __init__(self, source: ImportSource) -> None:
        self._source = source
        self._points: dict[tuple[LocationKind, str], PointGeometry] = {}
        document = source.read_json(LOCATIONS_FILE)
        self._is_readable = document is not None
        features = (document or {}).get("features", [])
        records = source.validate_records(LOCATIONS_FILE, "features", features, LocationFeature)
        for record in records:
            self._add_feature(record)
        report_distant_points(source, records)

    def get_columns(
        self, record: SourceRecord[Any], kind: LocationKind, prefix: str = ""
    ) -> dict[str, float]:
        """Return the `lat` and `lng` values of `record`, or report that it has no point."""
        point = self._points.get((kind, record.value.id))
        if point is None:
            if self._is_readable:
                message = f"{LOCATIONS_FILE} has no valid point of kind {kind} with this id"
                self._source.report_field(record, "id", message)
            return {}
        lng, lat = point.coordinates
        return {f"{prefix}lat": lat, f"{prefix}lng": lng}

    def _add_feature(self, record: SourceRecord[LocationFeature]) -> None:
        kind, record_id = record.value.properties.kind, record.value.properties.id
        self._source.check_reference(record, "properties.id", TABLE_BY_KIND[kind], record_id)
        if (kind, record_id) in self._points:
            message = f"{record_id!r} has more than one point of kind {kind}"
            self._source.report_field(record, "properties.id", message)
        self._points[kind, record_id] = record.value.geometry
