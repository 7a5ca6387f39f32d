"""Splits ways into edges at junctions."""

from collections.abc import Mapping
from dataclasses import dataclass

import numpy as np

from app.road_data.arrays import (
    BoolArray,
    FloatArray,
    IndexArray,
    convert_counts_to_offsets,
    expand_counts,
    look_up_values,
)
from app.road_data.codes import NodeFlag
from app.road_data.errors import RoadDataImportError
from app.road_data.geometry import (
    compute_bearings_deg,
    compute_distances_m,
    interpolate_coordinates,
)
from app.road_data.osm_reader import OsmRoads, WayDirection

# Far enough to ignore a kink at the junction, near enough to ignore the next bend.
BEARING_DISTANCE_M = 15.0
MIN_PIECE_LENGTH_M = 0.01
# Extracts of different dates disagree by metres. More than this is a different node.
MAX_NODE_DISPLACEMENT_M = 1_000


@dataclass(frozen=True)
class Topology:
    """Per-edge arrays. A pair of columns is (forward, backward) or (first end, last end)."""

    node_osm_ids: IndexArray  # Sorted.
    edge_nodes: IndexArray
    edge_way_ids: IndexArray
    is_way_end: BoolArray
    attributes: Mapping[str, IndexArray]  # Keyed by the fields of WayDirection.
    point_offsets: IndexArray
    coordinates: FloatArray
    point_distances_m: FloatArray
    point_osm_ids: IndexArray
    point_flags: IndexArray

    def get_end_points(self) -> IndexArray:
        return np.column_stack((self.point_offsets[:-1], self.point_offsets[1:] - 1))

    def compute_lengths_m(self) -> FloatArray:
        return np.diff(self.point_distances_m[self.get_end_points()])[:, 0]

    def interpolate_points(self, edges: IndexArray, offsets_m: FloatArray) -> FloatArray:
        targets_m = self.point_distances_m[self.point_offsets[edges]] + offsets_m
        return interpolate_coordinates(self.coordinates, self.point_distances_m, targets_m)

    def compute_end_bearings_deg(self) -> FloatArray:
        """Return the bearing along which each edge leaves each of its two nodes."""
        lengths_m = self.compute_lengths_m()
        edges = np.arange(len(lengths_m))
        reach_m = np.minimum(lengths_m, BEARING_DISTANCE_M)
        targets = [self.interpolate_points(edges, m) for m in (reach_m, lengths_m - reach_m)]
        return compute_bearings_deg(self.coordinates[self.get_end_points()], np.stack(targets, 1))


def build_topology(roads: OsmRoads) -> Topology:
    osm_ids, coordinates, use_counts = _merge_points(roads)
    flags = look_up_values(roads.node_flags, osm_ids)
    way_offsets = convert_counts_to_offsets(np.asarray(roads.way_point_counts))
    point_ways, _ = expand_counts(np.diff(way_offsets))

    is_node = (use_counts > 1) | (flags & (NodeFlag.BARRIER | NodeFlag.MINI_ROUNDABOUT) != 0)
    is_node[way_offsets[:-1]] = is_node[way_offsets[1:] - 1] = True
    ends = _pair_nodes(is_node, point_ways)
    # Halve closed loops, so that the two ends of an edge are always different nodes.
    is_node[ends[osm_ids[ends[:, 0]] == osm_ids[ends[:, 1]]].sum(axis=1) // 2] = True
    ends = _pair_nodes(is_node, point_ways)

    directions = np.asarray(roads.way_directions).reshape(-1, 2, len(WayDirection._fields))
    is_open = directions[:, :, 0] > 0
    ends = ends[_find_distinct_edges(ends, osm_ids[ends], is_open[point_ways[ends[:, 0]]])]
    ways = point_ways[ends[:, 0]]
    node_osm_ids, edge_nodes = np.unique(osm_ids[ends], return_inverse=True)

    # A straight edge gets a midpoint, so that every edge has a point that is only its own.
    spans = ends[:, 1] - ends[:, 0]
    point_counts = np.maximum(spans + 1, 3)
    point_edges, ranks = expand_counts(point_counts)
    positions = ends[point_edges, 0] + np.where(spans[point_edges] == 1, ranks / 2, ranks)
    before, after = np.floor(positions).astype(np.int64), np.ceil(positions).astype(np.int64)
    edge_coordinates = (coordinates[before] + coordinates[after]) / 2
    piece_lengths_m = compute_distances_m(edge_coordinates[:-1], edge_coordinates[1:])
    piece_lengths_m[ranks[1:] == 0] = 1  # The gap between edges only keeps the sum increasing.

    return Topology(
        node_osm_ids=node_osm_ids,
        edge_nodes=edge_nodes.reshape(-1, 2).astype(np.int32),
        edge_way_ids=np.asarray(roads.way_ids)[ways],
        is_way_end=ends == np.column_stack((way_offsets[ways], way_offsets[ways + 1] - 1)),
        attributes={name: directions[ways, :, i] for i, name in enumerate(WayDirection._fields)},
        point_offsets=convert_counts_to_offsets(point_counts),
        coordinates=edge_coordinates,
        point_distances_m=np.append(0, np.maximum(piece_lengths_m, MIN_PIECE_LENGTH_M).cumsum()),
        point_osm_ids=np.where(before == after, osm_ids[before], 0),
        point_flags=np.where(before == after, flags[before], 0),
    )


def _merge_points(roads: OsmRoads) -> tuple[IndexArray, FloatArray, IndexArray]:
    """Return each way point's node id, its one agreed location and how many points share it."""
    points = np.asarray(roads.points).reshape(-1, 3)
    osm_ids, coordinates = points[:, 0], points[:, 1:] / 1e7
    _, first_uses, inverse, counts = np.unique(
        osm_ids, return_index=True, return_inverse=True, return_counts=True
    )
    merged_coordinates = coordinates[first_uses[inverse]]
    displacements_m = compute_distances_m(coordinates, merged_coordinates)
    if displacements_m.max() > MAX_NODE_DISPLACEMENT_M:
        raise RoadDataImportError(
            f"Node {osm_ids[displacements_m.argmax()]} has locations "
            f"{displacements_m.max() / 1000:.0f} km apart in two extracts. "
            "Extracts with renumbered ids cannot be imported together."
        )
    return osm_ids, merged_coordinates.round(6), counts[inverse]


def _pair_nodes(is_node: BoolArray, point_ways: IndexArray) -> IndexArray:
    positions = np.flatnonzero(is_node)
    pairs = np.column_stack((positions[:-1], positions[1:]))
    return pairs[point_ways[pairs[:, 0]] == point_ways[pairs[:, 1]]]


def _find_distinct_edges(ends: IndexArray, end_ids: IndexArray, is_open: BoolArray) -> IndexArray:
    """Drop repeats from overlapping ways, which share every node and so give straight edges."""
    is_flipped = (end_ids[:, 0] > end_ids[:, 1])[:, None]
    keys = np.column_stack(
        (
            np.sort(end_ids, axis=1),
            np.where(is_flipped, is_open[:, ::-1], is_open),
            np.where(ends[:, 1] - ends[:, 0] == 1, -1, ends[:, 0]),
        )
    )
    return np.sort(np.unique(keys, axis=0, return_index=True)[1])
