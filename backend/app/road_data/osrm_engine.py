"""The boundary to OSRM: positions go in and segments come out."""

from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from typing import NamedTuple

import numpy as np
import osrm

from app.road_data.arrays import IndexArray
from app.road_data.graph import RoadGraph
from app.road_data.osrm_input import convert_to_segments

SNAP_RADIUS_M = 3.0
BEARING_TOLERANCE_DEG = 45


class Waypoint(NamedTuple):
    """A point on a road. With a bearing, only that direction of travel may be used."""

    lat: float
    lng: float
    bearing_deg: float | None = None


class OsrmEngine:
    def __init__(self, graph: RoadGraph, dataset_path: Path) -> None:
        self._graph = graph
        self._osrm = load_osrm(dataset_path)
        # osrm-bindings 26.6 to 26.11 cache unpacked paths per thread, ignoring the dataset and the
        # exclude set. A shared thread would return motorways on a request that excludes them.
        self._executors = {
            excludes_motorways: ThreadPoolExecutor(max_workers=1, thread_name_prefix="osrm")
            for excludes_motorways in (False, True)
        }

    def find_segments(
        self, origin: Waypoint, destination: Waypoint, excludes_motorways: bool
    ) -> IndexArray | None:
        """Return the segments of the route of least weight, or None if there is no route."""
        parameters = osrm.RouteParameters(
            coordinates=[(point.lng, point.lat) for point in (origin, destination)],
            bearings=[_convert_bearing(point) for point in (origin, destination)],
            radiuses=[SNAP_RADIUS_M, SNAP_RADIUS_M],
            exclude=["motorway"] if excludes_motorways else [],
            annotations=["nodes"],
            overview="false",
            generate_hints=False,
        )
        parameters.skip_waypoints = True
        node_ids = self._executors[excludes_motorways].submit(self._route, parameters).result()
        return None if node_ids is None else convert_to_segments(self._graph, node_ids)

    def _route(self, parameters: osrm.RouteParameters) -> IndexArray | None:
        try:
            result = self._osrm.Route(parameters)
        except RuntimeError as error:
            if str(error).startswith(("NoRoute", "NoSegment")):
                return None
            raise
        # A negative or out-of-range index into an OSRM array aborts the interpreter.
        nodes = result["routes"][0]["legs"][0]["annotation"]["nodes"]
        return np.fromiter(nodes, dtype=np.float64, count=len(nodes)).astype(np.int64)


def load_osrm(dataset_path: Path) -> osrm.OSRM:
    return osrm.OSRM(
        storage_config=str(dataset_path), algorithm="MLD", use_shared_memory=False, use_mmap=True
    )


def _convert_bearing(waypoint: Waypoint) -> tuple[int, int] | None:
    if waypoint.bearing_deg is None:
        return None
    return round(waypoint.bearing_deg) % 360, BEARING_TOLERANCE_DEG
