"""Chooses the road that a requested point is on."""

from app.geo import Point
from app.road_data.codes import RoadRank, SegmentFlag
from app.road_data.geometry import normalize_angle_deg
from app.road_data.graph import RoadGraph
from app.road_data.spatial_index import RoadPosition, find_road_positions
from app.routing.errors import OutsideCoverageError

COVERAGE_RADIUS_M = 500
# Most points are beside a road, and a small search is much quicker.
SEARCH_RADII_M = (15, 50, 150, COVERAGE_RADIUS_M)
# Each is added to the distance, so a street slightly further away wins.
SERVICE_ROAD_PENALTY_M = 8
PRIVATE_ROAD_PENALTY_M = 15
MOTORWAY_PENALTY_M = 30
# For a moving car: a road at right angles counts as 45 m further away.
HEADING_PENALTY_M_PER_DEG = 0.5
MAX_HEADING_PENALTY_M = 60
MAX_FIX_ERROR_M = 40


def snap_point(
    graph: RoadGraph, point: Point, heading_deg: float | None = None, allows_motorway: bool = True
) -> RoadPosition:
    """Return the best position. It is on a motorway, if that is not allowed, only as a last resort.

    Raises OutsideCoverageError if no road is within 500 m.
    """
    for radius_m in SEARCH_RADII_M:
        candidates = rank_positions(graph, point, heading_deg, allows_motorway, radius_m)
        # A road outside the radius costs more than the radius, so it cannot beat this one.
        if candidates and (candidates[0][0] <= radius_m or radius_m == COVERAGE_RADIUS_M):
            return candidates[0][1]
    raise OutsideCoverageError(f"No road in the data is within {COVERAGE_RADIUS_M} m of the point.")


def rank_positions(
    graph: RoadGraph,
    point: Point,
    heading_deg: float | None,
    allows_motorway: bool,
    radius_m: float = COVERAGE_RADIUS_M,
) -> list[tuple[float, RoadPosition]]:
    """Return the positions within `radius_m` with their costs in metres, cheapest first."""
    return sorted(
        (_compute_cost_m(graph, position, heading_deg, allows_motorway), position)
        for position in find_road_positions(graph, point.lat, point.lng, radius_m)
    )


def _compute_cost_m(
    graph: RoadGraph, position: RoadPosition, heading_deg: float | None, allows_motorway: bool
) -> float:
    rank = graph.segments.rank.item(position.segment)
    cost_m = position.distance_m + SERVICE_ROAD_PENALTY_M * (rank == RoadRank.SERVICE)
    if heading_deg is not None:
        difference_deg = abs(normalize_angle_deg(position.bearing_deg - heading_deg))
        cost_m += min(difference_deg * HEADING_PENALTY_M_PER_DEG, MAX_HEADING_PENALTY_M)
        if position.distance_m <= MAX_FIX_ERROR_M:
            return cost_m  # The car may already be on this road, whether or not it should be.
    if graph.segments.flags.item(position.segment) & SegmentFlag.PRIVATE:
        cost_m += PRIVATE_ROAD_PENALTY_M
    if rank == RoadRank.MOTORWAY:
        cost_m += MOTORWAY_PENALTY_M if allows_motorway else 2 * COVERAGE_RADIUS_M
    return cost_m
