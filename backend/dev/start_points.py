"""Where the preview can place the driver."""

from app.config import BACKEND_DIRECTORY
from app.geo import Point
from app.road_data.manifest import Manifest
from dev import motorway_network

ISLAND_EXTRACT_PATH = BACKEND_DIRECTORY / "data" / "isle-of-wight.osm.pbf"
MOTORWAY_NETWORK_FILE_NAME = "motorway-network.osm.pbf"


class StartPoint(Point):
    name: str


START_POINTS_BY_EXTRACT_NAME = {
    ISLAND_EXTRACT_PATH.name: StartPoint(name="Isle of Wight", lat=50.694668, lng=-1.30128),
    MOTORWAY_NETWORK_FILE_NAME: StartPoint(
        name="Motorway test network", **motorway_network.START_POINT.model_dump()
    ),
}


def list_start_points(manifest: Manifest) -> list[StartPoint]:
    """Return the start of each known extract, or else the centre of the imported data."""
    source_names = {source.name for source in manifest.sources}
    known_points = [
        point for name, point in START_POINTS_BY_EXTRACT_NAME.items() if name in source_names
    ]
    coverage = manifest.coverage
    return known_points or [
        StartPoint(name=coverage.name or "Road data", **coverage.center.model_dump())
    ]
