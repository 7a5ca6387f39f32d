"""Chooses where the app centres its map for a driver whose position is unknown."""

import heapq

import numpy as np

from app.geo import Point
from app.road_data.graph import RoadGraph
from app.road_data.osm_reader import Settlement
from app.road_data.spatial_index import find_road_positions
from app.routing.schemas import Coverage

CANDIDATE_SETTLEMENT_COUNT = 50
SETTLEMENT_RADIUS_M = 1_000


def find_coverage(graph: RoadGraph, settlements: list[Settlement]) -> Coverage:
    """Return a public street in the largest settlement, or else in the largest component."""
    segments, labels = graph.segments, graph.components.label
    is_street = segments.find_public_streets()
    candidates = []
    for settlement in heapq.nlargest(CANDIDATE_SETTLEMENT_COUNT, settlements):
        nearby = find_road_positions(graph, settlement.lat, settlement.lng, SETTLEMENT_RADIUS_M)
        if streets := [position for position in nearby if is_street[position.segment]]:
            # Many settlements have no mapped population, so the street count breaks ties.
            candidates.append((settlement.population, len(streets), settlement.name, streets[0]))
    if candidates:
        _, _, name, position = max(candidates)
        return _create_coverage(graph, position.segment, position.offset_m, name)
    segment = int(np.argmax(np.bincount(labels)[labels] * is_street))
    return _create_coverage(graph, segment, segments.length_m[segment] / 2, None)


def _create_coverage(graph: RoadGraph, segment: int, offset_m: float, name: str | None) -> Coverage:
    lat, lng = graph.get_coordinate_at(segment, offset_m).round(6).tolist()
    return Coverage(center=Point(lat=lat, lng=lng), name=name)
