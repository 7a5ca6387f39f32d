"""Asks OSRM for the path between two road positions, and checks its answer."""

import logging
from bisect import bisect_left
from dataclasses import dataclass

import numpy as np

from app.road_data.codes import NO_SEGMENT
from app.road_data.geometry import IndexArray, compute_bearing_deg
from app.road_data.graph import RoadGraph
from app.road_data.osrm_engine import Waypoint
from app.road_data.spatial_index import RoadPosition
from app.road_data.store import RoadData
from app.road_data.weights import Dataset
from app.routing.path import RoadPath

# A waypoint stays this far from the ends of its piece, where OSRM could pick a neighbouring road.
WAYPOINT_MARGIN_M = 1.0
# A point this close to a junction is at the junction, and needs no turn to reach or leave.
MIN_END_LENGTH_M = 3.0

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class PathSearch:
    road_data: RoadData
    dataset: Dataset
    excludes_motorways: bool

    def find_path(
        self, origin: RoadPosition, destination: RoadPosition, is_directed: bool = False
    ) -> RoadPath | None:
        """Return the path of least weight. If `is_directed`, it starts on `origin.segment`."""
        graph = self.road_data.graph
        if direct_path := _find_direct_path(graph, origin, destination, is_directed):
            return None if self._is_excluded(direct_path) else direct_path
        segments = self.road_data.engines[self.dataset].find_segments(
            _create_waypoint(graph, origin, is_directed),
            _create_waypoint(graph, destination, is_directed=False),
            self.excludes_motorways,
        )
        if segments is None or not _is_connected(graph, segments):
            return None
        if is_directed and segments[0] != origin.segment:
            return None
        start_offset_m = get_offset_m(graph, origin, segments.item(0))
        end_offset_m = get_offset_m(graph, destination, segments.item(-1))
        if start_offset_m is None or end_offset_m is None:
            return None
        path = _trim_ends(RoadPath(graph, segments, start_offset_m, end_offset_m), is_directed)
        if self._is_excluded(path):
            logger.error("OSRM returned a motorway from dataset %s", self.dataset.name)
            return None
        return path

    def _is_excluded(self, path: RoadPath) -> bool:
        return self.excludes_motorways and bool(path.is_motorway.any())


def get_offset_m(graph: RoadGraph, position: RoadPosition, segment: int) -> float | None:
    """Return how far along `segment` the position is, or None if it is on another edge."""
    if segment == position.segment:
        return position.offset_m
    if segment == graph.get_reverse_segment(position.segment):
        return max(graph.segments.length_m.item(segment) - position.offset_m, 0.0)
    return None


def _find_direct_path(
    graph: RoadGraph, origin: RoadPosition, destination: RoadPosition, is_directed: bool
) -> RoadPath | None:
    """Return the path within one edge, if the destination is ahead on the origin's own edge."""
    if graph.segments.edge.item(origin.segment) != graph.segments.edge.item(destination.segment):
        return None
    reverse_segment = NO_SEGMENT if is_directed else graph.get_reverse_segment(origin.segment)
    for segment in (origin.segment, reverse_segment):
        if segment == NO_SEGMENT:
            break
        start_m, end_m = (get_offset_m(graph, end, segment) for end in (origin, destination))
        if start_m is not None and end_m is not None and end_m >= start_m - MIN_END_LENGTH_M:
            return RoadPath(graph, np.array([segment]), min(start_m, end_m), end_m)
    return None


def _create_waypoint(graph: RoadGraph, position: RoadPosition, is_directed: bool) -> Waypoint:
    coordinates, distances_m = graph.get_segment_geometry(position.segment)
    offsets_m = distances_m.tolist()
    index = bisect_left(offsets_m, position.offset_m, lo=1, hi=len(offsets_m) - 1)
    if offsets_m[index] - offsets_m[index - 1] < WAYPOINT_MARGIN_M:
        # At the precision of the coordinates, a very short piece has no reliable bearing.
        index = int(np.diff(distances_m).argmax()) + 1
    start_m, end_m = offsets_m[index - 1 : index + 1]
    margin = min(WAYPOINT_MARGIN_M / (end_m - start_m), 0.5)
    fraction = min(max((position.offset_m - start_m) / (end_m - start_m), margin), 1 - margin)
    start, end = coordinates[index - 1 : index + 1].tolist()
    lat, lng = start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction
    return Waypoint(lat, lng, compute_bearing_deg(start, end) if is_directed else None)


def _is_connected(graph: RoadGraph, segments: IndexArray) -> bool:
    if len(segments) == 0 or NO_SEGMENT in segments.tolist():
        return False
    table = graph.segments
    return not np.count_nonzero(table.to_node[segments[:-1]] != table.from_node[segments[1:]])


def _trim_ends(path: RoadPath, is_directed: bool) -> RoadPath:
    segments, start_m, end_m = path.segments, path.start_offset_m, path.end_offset_m
    lengths_m = path.graph.segments.length_m
    if len(segments) > 1 and end_m < MIN_END_LENGTH_M:
        segments = segments[:-1]
        end_m = lengths_m.item(segments[-1])
    is_at_junction = lengths_m.item(segments[0]) - start_m < MIN_END_LENGTH_M
    if len(segments) > 1 and is_at_junction and not is_directed:
        segments, start_m = segments[1:], 0.0
    return RoadPath(path.graph, segments, start_m, end_m)
