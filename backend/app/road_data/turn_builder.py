"""Builds the turn table by classifying every pair of arms at every node."""

from array import array
from collections.abc import Iterator
from itertools import islice

import numpy as np

from app.road_data.arrays import BoolArray, FloatArray, IndexArray, convert_counts_to_offsets
from app.road_data.codes import NO_SEGMENT, ManeuverCode, NodeFlag
from app.road_data.graph import Nodes, Segments, Turns
from app.road_data.junctions import Arm, Junction
from app.road_data.maneuvers import classify_maneuver, count_roundabout_exits
from app.road_data.stress import classify_stress
from app.road_data.topology import Topology

MAX_GIVE_WAY_DISTANCE_M = 25
# Turn durations follow OSRM's car profile for left-hand traffic.
MAX_TURN_DURATION_S = 7.5
TURN_BIAS = 1 / 1.075
ONCOMING_TRAFFIC_DURATION_S = 2.0
U_TURN_DURATION_S = 20.0


def build_turns(
    topology: Topology, edge_segments: IndexArray, nodes: Nodes, segments: Segments
) -> Turns:
    """Until `apply_restrictions` runs, every turn is legal but a reversal or one at a barrier."""
    values = array("i")
    for junction in _iterate_junctions(topology, edge_segments, nodes):
        targets = [arm for arm in junction.arms if arm.has_outbound]
        for source in (arm for arm in junction.arms if arm.has_inbound):
            for target in targets:
                values.extend(
                    (
                        source.inbound_segment,
                        target.outbound_segment,
                        source is not target and not junction.is_barrier,
                        round(source.compute_angle_deg(target)),
                        classify_stress(junction, source, target),
                        *classify_maneuver(junction, source, target),
                        count_roundabout_exits(junction, source, target),
                    )
                )
    rows = np.asarray(values).reshape(-1, 8)
    columns = rows[np.lexsort((rows[:, 1], rows[:, 0]))].T
    sources, targets_column, is_legal, angles_deg, stress, maneuvers, directions, exits = columns
    is_junction = nodes.arm_count[segments.to_node[sources]] > 2
    return Turns(
        offsets=convert_counts_to_offsets(np.bincount(sources, minlength=len(segments.edge))),
        from_segment=sources.copy(),
        to_segment=targets_column.copy(),
        is_legal=is_legal.astype(np.bool_),
        angle_deg=angles_deg.astype(np.int16),
        duration_s=_estimate_durations_s(angles_deg, maneuvers, is_junction),
        stress_flags=stress.astype(np.uint8),
        maneuver=maneuvers.astype(np.uint8),
        direction=directions.astype(np.int8),
        exit_count=exits.astype(np.uint8),
        u_turn_segment=np.full(len(sources), NO_SEGMENT, dtype=np.int32),
    )


def _iterate_junctions(
    topology: Topology, edge_segments: IndexArray, nodes: Nodes
) -> Iterator[Junction]:
    is_open = edge_segments != NO_SEGMENT
    attributes = (
        np.where(is_open, topology.attributes[name], topology.attributes[name][:, ::-1])
        for name in ("rank", "flags", "limit_mph", "lane_count", "name_id", "ref_id")
    )
    columns = (
        topology.compute_end_bearings_deg(),
        edge_segments[:, ::-1],
        edge_segments,
        *attributes,
        _find_give_way_ends(topology) & is_open[:, ::-1],
    )
    order = np.argsort(topology.edge_nodes.ravel(), kind="stable")
    # Iterating a memoryview yields Python numbers without materialising a list.
    arms = map(Arm, *(column.ravel()[order].data for column in columns))
    for arm_count, node_flags in zip(nodes.arm_count.data, nodes.flags.data, strict=True):
        yield Junction(list(islice(arms, arm_count)), node_flags)


def _find_give_way_ends(topology: Topology) -> BoolArray:
    """Assign each give-way or stop line inside an edge to the nearer end, if that is close."""
    points = np.flatnonzero(topology.point_flags & NodeFlag.GIVE_WAY)
    edges = topology.point_offsets.searchsorted(points, side="right") - 1
    end_distances_m = topology.point_distances_m[topology.get_end_points()[edges]]
    gaps_m = np.abs(end_distances_m - topology.point_distances_m[points, None])
    is_near = (gaps_m.min(axis=1) > 0) & (gaps_m.min(axis=1) <= MAX_GIVE_WAY_DISTANCE_M)
    has_give_way = np.zeros(topology.edge_nodes.shape, dtype=np.bool_)
    has_give_way[edges[is_near], gaps_m.argmin(axis=1)[is_near]] = True
    return has_give_way


def _estimate_durations_s(
    angles_deg: IndexArray, maneuvers: IndexArray, is_junction: BoolArray
) -> FloatArray:
    sharpness = 13 * np.abs(angles_deg) / 180
    bias = np.where(angles_deg >= 0, TURN_BIAS, 1 / TURN_BIAS)
    durations_s: FloatArray = MAX_TURN_DURATION_S / (1 + np.exp(6.5 * bias - sharpness / bias))
    crosses_oncoming = (angles_deg > 0) & (maneuvers != ManeuverCode.NONE)
    durations_s += crosses_oncoming * ONCOMING_TRAFFIC_DURATION_S / (1 + np.exp(3.25 - sharpness))
    durations_s[~is_junction] = 0
    durations_s[maneuvers == ManeuverCode.U_TURN] = MAX_TURN_DURATION_S + U_TURN_DURATION_S
    return durations_s
