"""Assembles the road graph from the roads read out of the extracts."""

from collections.abc import Mapping, Sequence

import numpy as np
from scipy.sparse import coo_array
from scipy.sparse.csgraph import connected_components

from app.road_data import proximity
from app.road_data.arrays import BoolArray, IndexArray, convert_counts_to_offsets, look_up_values
from app.road_data.codes import NO_SEGMENT, NO_TEXT, NodeFlag, SegmentFlag
from app.road_data.congestion import count_flagged_points, estimate_congestion_factors
from app.road_data.count_points import CountPoint
from app.road_data.graph import Components, Edges, Nodes, RoadGraph, Segments, TextTable, Turns
from app.road_data.osm_reader import OsmRoads
from app.road_data.restrictions import apply_restrictions
from app.road_data.spatial_index import build_grid
from app.road_data.topology import Topology, build_topology
from app.road_data.turn_builder import build_turns

# The off-peak delays of OSRM's car profile.
POINT_DELAYS_S = {NodeFlag.SIGNAL: 2.0, NodeFlag.GATE: 60.0}


def build_road_graph(roads: OsmRoads, count_points: Sequence[CountPoint] = ()) -> RoadGraph:
    topology = build_topology(roads)
    _add_derived_flags(topology)
    segments = _build_segments(topology, count_points, roads.text_ids)
    edge_segments = np.full(topology.edge_nodes.shape, NO_SEGMENT, dtype=np.int32)
    edge_segments[segments.edge, np.where(segments.is_forward, 0, 1)] = range(len(segments.edge))
    edges = Edges(
        point_offsets=topology.point_offsets,
        nodes=topology.edge_nodes,
        segments=edge_segments,
        coordinates=topology.coordinates,
        point_distances_m=topology.point_distances_m,
        point_osm_ids=topology.point_osm_ids,
    )
    nodes = _build_nodes(topology, roads, segments.from_node)
    turns = build_turns(topology, edge_segments, nodes, segments)
    forbidden_sequences = apply_restrictions(roads.restrictions, topology, segments, turns)
    return RoadGraph(
        edges=edges,
        nodes=nodes,
        segments=segments,
        turns=turns,
        forbidden_sequences=forbidden_sequences,
        texts=_build_text_table(roads.text_ids),
        grid=build_grid(edges),
        components=_label_components(turns, len(segments.edge)),
    )


def _add_derived_flags(topology: Topology) -> None:
    is_dual_carriageway = proximity.find_dual_carriageway_edges(topology)
    conditions = {
        SegmentFlag.DUAL_CARRIAGEWAY: is_dual_carriageway,
        SegmentFlag.BUILT_UP: proximity.find_built_up_edges(topology),
        SegmentFlag.FORD: count_flagged_points(topology, NodeFlag.FORD) > 0,
        SegmentFlag.PRIVATE: _find_gated_edges(topology),
    }
    flags = topology.attributes["flags"]
    flags[~is_dual_carriageway] &= ~int(SegmentFlag.DUAL_CARRIAGEWAY)
    for flag, is_set in conditions.items():
        flags[is_set] |= int(flag)


def _find_gated_edges(topology: Topology) -> BoolArray:
    """Find edges with a private gate, except a public road that merely has one at its side."""
    is_gate = topology.point_flags & NodeFlag.PRIVATE != 0
    arm_counts = np.bincount(topology.edge_nodes.ravel())
    is_gate[topology.get_end_points()[arm_counts[topology.edge_nodes] != 2]] = False
    return np.logical_or.reduceat(is_gate, topology.point_offsets[:-1])


def _build_segments(
    topology: Topology, count_points: Sequence[CountPoint], text_ids: Mapping[str, int]
) -> Segments:
    speeds_mps = topology.attributes["speed_cm_per_s"] / 100
    edges, sides = np.nonzero(speeds_mps)
    order = np.argsort(topology.edge_nodes[edges, sides], kind="stable")
    edges, sides = edges[order], sides[order]
    values = {name: column[edges, sides] for name, column in topology.attributes.items()}

    lengths_m = topology.compute_lengths_m()
    delays_s = np.sum(
        [count_flagged_points(topology, flag) * s for flag, s in POINT_DELAYS_S.items()], axis=0
    )
    edge_durations_s = lengths_m / speeds_mps.max(axis=1) + delays_s
    congestion = estimate_congestion_factors(topology, edge_durations_s, count_points, text_ids)
    return Segments(
        from_node=topology.edge_nodes[edges, sides],
        to_node=topology.edge_nodes[edges, 1 - sides],
        edge=edges.astype(np.int32),
        is_forward=sides == 0,
        rank=values["rank"].astype(np.uint8),
        flags=values["flags"].astype(np.uint16),
        limit_mph=values["limit_mph"].astype(np.uint8),
        lane_count=values["lane_count"].astype(np.uint8),
        name_id=values["name_id"],
        ref_id=values["ref_id"],
        destinations_id=values["destinations_id"],
        # Lane arrows describe the junction at the end of the way, not the side roads before it.
        turn_lanes_id=np.where(
            topology.is_way_end[edges, 1 - sides], values["turn_lanes_id"], NO_TEXT
        ),
        length_m=lengths_m[edges],
        duration_s=lengths_m[edges] / speeds_mps[edges, sides] + delays_s[edges],
        congestion_factor=congestion[edges],
    )


def _build_nodes(topology: Topology, roads: OsmRoads, from_nodes: IndexArray) -> Nodes:
    arm_counts = np.bincount(topology.edge_nodes.ravel())
    flags = look_up_values(roads.node_flags, topology.node_osm_ids)
    flags[proximity.find_signalled_nodes(topology)] |= int(NodeFlag.SIGNAL)
    segment_counts = np.bincount(from_nodes, minlength=len(arm_counts))
    return Nodes(
        segment_offsets=convert_counts_to_offsets(segment_counts),
        flags=flags.astype(np.uint8),
        arm_count=arm_counts.astype(np.uint16),
        junction_ref_id=look_up_values(roads.junction_ref_ids, topology.node_osm_ids),
    )


def _build_text_table(text_ids: Mapping[str, int]) -> TextTable:
    encoded_texts = [text.encode() for text in text_ids]
    return TextTable(
        offsets=convert_counts_to_offsets(np.array([len(text) for text in encoded_texts])),
        utf8_bytes=np.frombuffer(b"".join(encoded_texts), dtype=np.uint8),
    )


def _label_components(turns: Turns, segment_count: int) -> Components:
    sources, targets = turns.from_segment[turns.is_legal], turns.to_segment[turns.is_legal]
    shape = (segment_count, segment_count)
    adjacency = coo_array((np.ones(len(sources), dtype=np.bool_), (sources, targets)), shape=shape)
    return Components(label=connected_components(adjacency, connection="strong")[1])
