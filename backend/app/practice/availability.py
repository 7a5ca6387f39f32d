"""Whether each level's roads are within a round trip. It does not search for a loop."""

from app.geo import Point
from app.practice.levels import LEVELS, ExposureLevel
from app.practice.loop_area import find_loop_area
from app.practice.preferences import PREFERENCES
from app.practice.schemas import LevelAvailability
from app.road_data.graph import RoadGraph

# The app rounds `origin` to 0.01 degrees, which moves it by up to 700 m.
MAX_START_DISTANCE_M = 1_200
# A level's roads are usually close by, and the work grows with the square of the radius.
FIRST_RADII_M = (1_500, 4_000)


def list_availability(graph: RoadGraph, origin: Point) -> list[LevelAvailability]:
    return [
        LevelAvailability(level=number, has_roads_nearby=_has_roads_nearby(graph, level, origin))
        for number, level in LEVELS.items()
    ]


def _has_roads_nearby(graph: RoadGraph, level: ExposureLevel, origin: Point) -> bool:
    max_radius_m = PREFERENCES[level.level].search_radius_m
    radii_m = [radius_m for radius_m in FIRST_RADII_M if radius_m < max_radius_m]
    return any(
        find_loop_area(graph, level, origin, radius_m, MAX_START_DISTANCE_M)
        for radius_m in (*radii_m, max_radius_m)
    )
