"""The import step for the ground and walkway files."""

from datetime import datetime
from typing import Annotated

from pydantic import BaseModel, Field
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.importing.source import ImportSource, ModelT, SourceRecord
from marvento.resort_map.geojson import LineStringGeometry, MultiLineStringGeometry
from marvento.resort_map.schemas import Ground, GroundFeature, GroundKind, ResortMap, Walkways
from marvento.resort_map.service import save_map
from marvento.resort_map.walkways import build_walkways, compute_bounds, find_unreachable_node

GROUND_FILE = "map/ground.geojson"
WALKWAYS_FILE = "map/walkways.geojson"

# The app stores the map in one AsyncStorage value, and Android cannot read one above 2 MB.
MAX_MAP_BYTES = 1_500_000

TABLE_BY_KIND = {
    GroundKind.PARK: "parks",
    GroundKind.ZONE: "zones",
    GroundKind.ZONE_LABEL: "zones",
    GroundKind.HOTEL: "hotels",
}


class WalkwayFeature(BaseModel):
    geometry: Annotated[LineStringGeometry | MultiLineStringGeometry, Field(discriminator="type")]

    def list_lines(self) -> list[list[list[float]]]:
        if isinstance(self.geometry, LineStringGeometry):
            return [self.geometry.coordinates]
        return self.geometry.coordinates


def read_features(
    source: ImportSource, file: str, model: type[ModelT]
) -> list[SourceRecord[ModelT]]:
    document = source.read_json(file)
    if document is None:
        return []
    if not document.get("features"):
        source.report(file, "", "features", "expected at least one feature")
        return []
    return source.validate_records(file, "features", document["features"], model)


def read_ground(source: ImportSource) -> Ground:
    records = read_features(source, GROUND_FILE, GroundFeature)
    for record in records:
        properties = record.value.properties
        if table := TABLE_BY_KIND.get(properties.kind):
            source.check_reference(record, "properties.id", table, properties.id)
    return Ground(type="FeatureCollection", features=[record.value for record in records])


def read_walkways(source: ImportSource) -> Walkways:
    previous_issue_count = len(source.issues)
    records = read_features(source, WALKWAYS_FILE, WalkwayFeature)
    walkways = build_walkways([line for record in records for line in record.value.list_lines()])
    if len(source.issues) > previous_issue_count:
        return walkways
    if not walkways.edges:
        source.report(WALKWAYS_FILE, "", "features", "expected a line with two distinct vertices")
    elif node := find_unreachable_node(walkways):
        record = next(r for r in records if any(node in line for line in r.value.list_lines()))
        message = "not connected to features[0]; walkways must share a vertex where they meet"
        source.report_field(record, "geometry", message)
    return walkways


async def import_map(session: AsyncSession, source: ImportSource, _now: datetime) -> None:
    """Replace the stored map, or keep it if the directory has neither file."""
    if not source.list_files(GROUND_FILE) and not source.list_files(WALKWAYS_FILE):
        return
    ground, walkways = read_ground(source), read_walkways(source)
    if source.issues:
        return
    resort_map = ResortMap(bounds=compute_bounds(walkways), ground=ground, walkways=walkways)
    byte_count = len(resort_map.model_dump_json())
    if byte_count > MAX_MAP_BYTES:
        message = f"the map takes {byte_count} bytes; simplify it to at most {MAX_MAP_BYTES}"
        source.report(GROUND_FILE, "", "", message)
        return
    await save_map(session, resort_map)
