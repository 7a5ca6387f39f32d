"""Whether each level's roads are within a round trip. It does not search for a loop."""

from app.geo import Point
from app.practice.levels import LEVELS
from app.practice.loop_area import find_loop_area
from app.practice.schemas import LevelAvailability
from app.road_data.graph import RoadGraph

# The app rounds `origin` to 0.01 degrees, which moves it by up to 700 m.
MAX_START_DISTANCE_M = 1_200


def list_availability(graph: RoadGraph, origin: Point) -> list[LevelAvailability]:
    return [
        LevelAvailability(
            level=number,
            has_roads_nearby=find_loop_area(graph, level, origin, MAX_START_DISTANCE_M) is not None,
        )
        for number, level in LEVELS.items()
    ]
