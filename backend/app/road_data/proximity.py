"""Properties of a road that depend on what is near it, and that tags alone do not give."""

import numpy as np
from scipy.sparse import coo_array
from scipy.sparse.csgraph import connected_components
from scipy.spatial import KDTree

from app.road_data.arrays import BoolArray, FloatArray, IndexArray, expand_counts
from app.road_data.codes import NO_TEXT, NodeFlag, RoadRank, SegmentFlag
from app.road_data.geometry import compute_bearings_deg, convert_to_cartesian_m, normalize_angle_deg
from app.road_data.topology import Topology

SIGNAL_RADIUS_M = 30
SAMPLE_SPACING_M = 25
MAX_CARRIAGEWAY_GAP_M = 45
MIN_OPPOSITE_ANGLE_DEG = 150
MIN_DUAL_CARRIAGEWAY_LENGTH_M = 200
BUILT_UP_RADIUS_M = 200
MIN_BUILT_UP_STREET_LENGTH_M = 600


def find_signalled_nodes(topology: Topology) -> BoolArray:
    """Signals are mapped at the stop lines, rarely on the junction's own node."""
    signals = topology.coordinates[topology.point_flags & NodeFlag.SIGNAL != 0]
    node_coordinates = np.empty((len(topology.node_osm_ids), 2))
    node_coordinates[topology.edge_nodes] = topology.coordinates[topology.get_end_points()]
    return _count_neighbors(signals, node_coordinates, SIGNAL_RADIUS_M) > 0


def find_built_up_edges(topology: Topology) -> BoolArray:
    ranks, lengths_m = topology.attributes["rank"].max(axis=1), topology.compute_lengths_m()
    _, street_samples, _ = _sample_edges(topology, np.flatnonzero(ranks == RoadRank.RESIDENTIAL))
    midpoints = topology.interpolate_points(np.arange(len(ranks)), lengths_m / 2)
    sample_counts = _count_neighbors(street_samples, midpoints, BUILT_UP_RADIUS_M)
    return sample_counts * SAMPLE_SPACING_M >= MIN_BUILT_UP_STREET_LENGTH_M


def find_dual_carriageway_edges(topology: Topology) -> BoolArray:
    """Find one-way roads that are tagged as dual, or run beside the same road's other direction."""
    ranks, flags = (topology.attributes[name].max(axis=1) for name in ("rank", "flags"))
    kind = flags & (SegmentFlag.ONE_WAY | SegmentFlag.LINK | SegmentFlag.ROUNDABOUT)
    is_carriageway = (kind == SegmentFlag.ONE_WAY) & (ranks >= RoadRank.UNCLASSIFIED)
    is_dual = is_carriageway & (
        (flags & SegmentFlag.DUAL_CARRIAGEWAY != 0)
        | (ranks == RoadRank.MOTORWAY)
        | _find_paired_edges(topology, np.flatnonzero(is_carriageway))
    )
    edges = np.flatnonzero(is_dual)
    is_dual[edges] = _compute_run_lengths_m(topology, edges) >= MIN_DUAL_CARRIAGEWAY_LENGTH_M
    return is_dual


def _find_paired_edges(topology: Topology, edges: IndexArray) -> BoolArray:
    sample_edges, coordinates, bearings_deg = _sample_edges(topology, edges)
    is_backward = topology.attributes["speed_cm_per_s"][sample_edges, 0] == 0
    bearings_deg = bearings_deg + 180 * is_backward
    ref_ids, name_ids = (
        topology.attributes[name].max(axis=1)[sample_edges] for name in ("ref_id", "name_id")
    )
    tree = KDTree(convert_to_cartesian_m(coordinates))
    first, second = tree.query_pairs(MAX_CARRIAGEWAY_GAP_M, output_type="ndarray").T
    angles_deg = np.abs(normalize_angle_deg(bearings_deg[first] - bearings_deg[second]))
    is_same_ref, is_same_name = (ids[first] == ids[second] for ids in (ref_ids, name_ids))
    # Mappers sometimes put the number on one carriageway only.
    is_same_road = (is_same_ref & ((ref_ids[first] != NO_TEXT) | is_same_name)) | (
        is_same_name & (name_ids[first] != NO_TEXT)
    )
    is_pair = is_same_road & (angles_deg >= MIN_OPPOSITE_ANGLE_DEG)
    paired_samples = np.union1d(first[is_pair], second[is_pair])
    edge_count = len(topology.edge_nodes)
    paired_counts = np.bincount(sample_edges[paired_samples], minlength=edge_count)
    return paired_counts * 2 > np.bincount(sample_edges, minlength=edge_count)


def _compute_run_lengths_m(topology: Topology, edges: IndexArray) -> FloatArray:
    """Return the length, in one direction, of the connected carriageway that holds each edge."""
    node_count = len(topology.node_osm_ids)
    starts, ends = topology.edge_nodes[edges].T
    adjacency = coo_array((np.ones(len(edges)), (starts, ends)), shape=(node_count, node_count))
    _, runs = connected_components(adjacency, directed=False)
    _, cycles = connected_components(adjacency, connection="strong")
    # The two sides of a traffic island meet at both ends, and so form a cycle of twice its length.
    shares = np.where(cycles[starts] == cycles[ends], 0.5, 1.0)
    run_lengths_m = np.bincount(runs[starts], topology.compute_lengths_m()[edges] * shares)
    return np.asarray(run_lengths_m[runs[starts]], dtype=np.float64)


def _sample_edges(
    topology: Topology, edges: IndexArray
) -> tuple[IndexArray, FloatArray, FloatArray]:
    """Return the edge, coordinate and forward bearing of evenly spaced points on `edges`."""
    lengths_m = topology.compute_lengths_m()[edges]
    counts = np.maximum(np.rint(lengths_m / SAMPLE_SPACING_M), 1).astype(np.int64)
    groups, ranks = expand_counts(counts)
    spacings_m = (lengths_m / counts)[groups]
    coordinates, ahead = (
        topology.interpolate_points(edges[groups], (ranks + fraction) * spacings_m)
        for fraction in (0.5, 0.9)
    )
    return edges[groups], coordinates, compute_bearings_deg(coordinates, ahead)


def _count_neighbors(sources: FloatArray, targets: FloatArray, radius_m: float) -> IndexArray:
    tree = KDTree(convert_to_cartesian_m(sources))
    counts = tree.query_ball_point(convert_to_cartesian_m(targets), radius_m, return_length=True)
    return np.asarray(counts, dtype=np.int64)
