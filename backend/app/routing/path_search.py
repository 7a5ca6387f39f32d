"""Asks OSRM for the path between two road positions, and checks its answer."""

import logging
from bisect import bisect_left
from dataclasses import dataclass

import numpy as np

from app.road_data.arrays import IndexArray
from app.road_data.codes import NO_SEGMENT
from app.road_data.geometry import compute_bearing_deg, interpolate_coordinate
from app.road_data.graph import RoadGraph
from app.road_data.osrm_engine import Waypoint
from app.road_data.spatial_index import RoadPosition, get_offsets_m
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
        start_offsets_m = (
            {origin.segment: origin.offset_m} if is_directed else get_offsets_m(graph, origin)
        )
        end_offsets_m = get_offsets_m(graph, destination)
        if direct_path := _find_direct_path(graph, start_offsets_m, end_offsets_m):
            return None if self._is_excluded(direct_path) else direct_path
        segments = self.road_data.engines[self.dataset].find_segments(
            _create_waypoint(graph, origin, is_directed),
            _create_waypoint(graph, destination, is_directed=False),
            self.excludes_motorways,
        )
        if segments is None or not _is_connected(graph, segments):
            return None
        start_offset_m = start_offsets_m.get(segments.item(0))
        end_offset_m = end_offsets_m.get(segments.item(-1))
        if start_offset_m is None or end_offset_m is None:
            return None
        path = RoadPath(graph, segments, start_offset_m, end_offset_m).trim_end(MIN_END_LENGTH_M)
        if not is_directed:
            path = path.trim_start(MIN_END_LENGTH_M)
        if self._is_excluded(path):
            logger.error("OSRM returned a motorway from dataset %s", self.dataset.name)
            return None
        return path

    def _is_excluded(self, path: RoadPath) -> bool:
        return self.excludes_motorways and bool(path.is_motorway.any())


def _find_direct_path(
    graph: RoadGraph, start_offsets_m: dict[int, float], end_offsets_m: dict[int, float]
) -> RoadPath | None:
    """Return the path within one segment, if the end is ahead of the start on it."""
    for segment, start_m in start_offsets_m.items():
        end_m = end_offsets_m.get(segment)
        if end_m is not None and end_m >= start_m - MIN_END_LENGTH_M:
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
    margin_m = min(WAYPOINT_MARGIN_M, (end_m - start_m) / 2)
    offset_m = min(max(position.offset_m, start_m + margin_m), end_m - margin_m)
    lat, lng = interpolate_coordinate(coordinates, distances_m, offset_m)
    if not is_directed:
        return Waypoint(lat, lng)
    return Waypoint(lat, lng, compute_bearing_deg(*coordinates[index - 1 : index + 1].tolist()))


def _is_connected(graph: RoadGraph, segments: IndexArray) -> bool:
    if len(segments) == 0 or NO_SEGMENT in segments.tolist():
        return False
    table = graph.segments
    return not np.count_nonzero(table.to_node[segments[:-1]] != table.from_node[segments[1:]])
