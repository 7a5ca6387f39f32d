"""Plans a route for a request."""

from collections.abc import Iterator
from dataclasses import replace

from app.clock import get_current_time
from app.profiles.schemas import LicenceType
from app.road_data.codes import SegmentFlag
from app.road_data.graph import RoadGraph
from app.road_data.spatial_index import RoadPosition
from app.road_data.store import RoadData
from app.road_data.weights import Dataset
from app.routing.arrival import move_off_roundabout
from app.routing.detours import limit_extra_time
from app.routing.errors import NoRouteError, NoRouteWithoutMotorwaysError
from app.routing.licence import may_use_motorways
from app.routing.path import RoadPath
from app.routing.path_search import PathSearch
from app.routing.reroute import find_onward_path
from app.routing.route_builder import build_route
from app.routing.schemas import Route, RoutePreference, RouteRequest
from app.routing.snapping import rank_positions, snap_point
from app.routing.traffic import is_peak_period

type Ends = tuple[RoadPosition, RoadPosition]

# Assumed when a request has a heading but no speed: 25 mph.
DEFAULT_SPEED_MPS = 11.0
MAX_FALLBACK_COUNT = 4


def plan_route(road_data: RoadData, request: RouteRequest, licence_type: LicenceType) -> Route:
    departure_time = request.departure_time or get_current_time()
    excludes_motorways = request.avoid_motorways or not may_use_motorways(
        licence_type, request.has_approved_instructor
    )
    path = plan_path(road_data, request, excludes_motorways, is_peak_period(departure_time))
    return build_route(path, departure_time, request.destination)


def plan_path(
    road_data: RoadData, request: RouteRequest, excludes_motorways: bool, is_peak: bool
) -> RoadPath:
    dataset = Dataset(is_low_stress=False, avoids_traffic=request.avoid_traffic and is_peak)
    search = PathSearch(road_data, dataset, excludes_motorways)
    ends, fastest = _find_fastest_path(search, request)
    if request.route_preference == RoutePreference.FASTEST:
        return fastest
    low_stress_dataset = Dataset(is_low_stress=True, avoids_traffic=dataset.avoids_traffic)
    low_stress_search = PathSearch(road_data, low_stress_dataset, excludes_motorways)
    low_stress = _find_path(low_stress_search, request, ends)
    if low_stress is None:
        return fastest
    tolerance = road_data.manifest.detour_tolerance
    return limit_extra_time(low_stress, fastest, is_peak_period=is_peak, tolerance=tolerance)


def _find_fastest_path(search: PathSearch, request: RouteRequest) -> tuple[Ends, RoadPath]:
    graph = search.road_data.graph
    for origin, destination in _iterate_ends(graph, request, not search.excludes_motorways):
        ends = origin, move_off_roundabout(graph, destination)
        if path := _find_path(search, request, ends):
            return ends, path
        unrestricted_search = replace(search, excludes_motorways=False)
        if search.excludes_motorways and _find_path(unrestricted_search, request, ends):
            raise NoRouteWithoutMotorwaysError(
                "Every route from origin to destination uses a motorway."
            )
    raise NoRouteError("No road connects origin to destination.")


def _find_path(search: PathSearch, request: RouteRequest, ends: Ends) -> RoadPath | None:
    if request.heading_deg is None:
        return search.find_path(*ends)
    speed_mps = DEFAULT_SPEED_MPS if request.speed_mps is None else request.speed_mps
    return find_onward_path(search, *ends, speed_mps)


def _iterate_ends(graph: RoadGraph, request: RouteRequest, allows_motorway: bool) -> Iterator[Ends]:
    """Yield the best pair of positions, then nearby pairs that are known to be connected.

    The nearest road may be cut off: behind bollards, or a one-way road that leaves the data.
    """
    best_origin = snap_point(graph, request.origin, request.heading_deg, allows_motorway)
    yield best_origin, snap_point(graph, request.destination, None, allows_motorway)

    is_dual = graph.segments.flags[best_origin.segment] & SegmentFlag.DUAL_CARRIAGEWAY
    if request.heading_deg is not None and is_dual:
        # The next nearest road is the opposite carriageway, which a moving car cannot be put on.
        origin_candidates = [(0.0, best_origin)]
    else:
        origin_candidates = rank_positions(
            graph, request.origin, request.heading_deg, allows_motorway
        )
    origins = _group_by_component(graph, origin_candidates)
    destinations = _group_by_component(
        graph, rank_positions(graph, request.destination, None, allows_motorway)
    )
    pairs = sorted(
        (origin_cost_m + destination_cost_m, origin, destination)
        for label in origins.keys() & destinations.keys()
        for origin_cost_m, origin in origins[label]
        for destination_cost_m, destination in destinations[label]
    )
    for _, origin, destination in pairs[:MAX_FALLBACK_COUNT]:
        yield origin, destination


def _group_by_component(
    graph: RoadGraph, candidates: list[tuple[float, RoadPosition]]
) -> dict[int, list[tuple[float, RoadPosition]]]:
    """Keep the cheapest candidates in each component, one for each edge."""
    groups: dict[int, dict[int, tuple[float, RoadPosition]]] = {}
    for cost_m, position in candidates:
        group = groups.setdefault(graph.components.label.item(position.segment), {})
        if len(group) < MAX_FALLBACK_COUNT:
            group.setdefault(graph.segments.edge.item(position.segment), (cost_m, position))
    return {label: list(group.values()) for label, group in groups.items()}
