"""The road graph, as NumPy arrays that are memory-mapped and shared between processes.

A node is a junction, a dead end or a point where a road's tags change. An edge is the road between
two nodes and owns the geometry. A segment is an edge in one permitted direction. A turn leads from
one segment to the next.
"""

from dataclasses import dataclass, fields
from pathlib import Path
from typing import Any, Self, get_type_hints

import numpy as np
from numpy.typing import NDArray

from app.road_data.arrays import BoolArray, FloatArray, IndexArray, expand_counts
from app.road_data.codes import NO_TEXT, RoadRank, SegmentFlag
from app.road_data.geometry import interpolate_coordinate


@dataclass(frozen=True)
class Edges:
    """Edge `e` has points `point_offsets[e]:point_offsets[e + 1]`, always three or more."""

    point_offsets: IndexArray
    nodes: IndexArray  # Rows of (first node, last node), which always differ.
    segments: IndexArray  # Rows of (forward, backward); NO_SEGMENT against a one-way road.
    coordinates: FloatArray
    point_distances_m: FloatArray  # Cumulative over all edges, so only differences have meaning.
    point_osm_ids: IndexArray  # 0 for a midpoint that the import inserted.


@dataclass(frozen=True)
class Nodes:
    """Segments `segment_offsets[n]:segment_offsets[n + 1]` leave node `n`."""

    segment_offsets: IndexArray
    flags: IndexArray  # NodeFlag bits. SIGNAL means a signal within 30 m.
    arm_count: IndexArray
    junction_ref_id: IndexArray


@dataclass(frozen=True)
class Segments:
    from_node: IndexArray
    to_node: IndexArray
    edge: IndexArray
    is_forward: BoolArray
    rank: IndexArray  # RoadRank.
    flags: IndexArray  # SegmentFlag bits.
    limit_mph: IndexArray  # 0 if unmapped.
    lane_count: IndexArray  # In this direction; 0 if unmapped.
    name_id: IndexArray
    ref_id: IndexArray
    destinations_id: IndexArray
    turn_lanes_id: IndexArray
    length_m: FloatArray
    duration_s: FloatArray  # Off-peak.
    congestion_factor: FloatArray  # Multiplies `duration_s` in a peak period.

    def find_public_streets(self) -> BoolArray:
        """Return which segments a trip would ordinarily start or end on."""
        is_street: BoolArray = (self.rank > RoadRank.SERVICE) & (self.rank < RoadRank.MOTORWAY)
        return is_street & (self.flags & SegmentFlag.PRIVATE == 0)


@dataclass(frozen=True)
class Turns:
    """Turns `offsets[s]:offsets[s + 1]` follow segment `s`. Illegal turns are included."""

    offsets: IndexArray
    from_segment: IndexArray
    to_segment: IndexArray
    is_legal: BoolArray
    angle_deg: IndexArray  # Negative is left.
    duration_s: FloatArray
    stress_flags: IndexArray  # StressFlag bits.
    maneuver: IndexArray  # ManeuverCode.
    direction: IndexArray  # DirectionCode.
    exit_count: IndexArray  # Roundabout exits that the turn passes or takes.
    u_turn_segment: IndexArray  # The next segment that would complete a U-turn, or NO_SEGMENT.


@dataclass(frozen=True)
class ForbiddenSequences:
    """Runs of three or more segments that are forbidden although each of their turns is legal."""

    first_segment: IndexArray  # Sorted.
    offsets: IndexArray
    segments: IndexArray

    def get_sequence(self, index: int) -> list[int]:
        sequence: list[int] = self.segments[self.offsets[index] : self.offsets[index + 1]].tolist()
        return sequence

    def occur_in(self, path_segments: IndexArray) -> bool:
        starts = self.first_segment.searchsorted(path_segments)
        ends = self.first_segment.searchsorted(path_segments, side="right")
        for position in np.flatnonzero(ends > starts):
            for index in range(starts[position], ends[position]):
                sequence = self.get_sequence(index)
                if path_segments[position : position + len(sequence)].tolist() == sequence:
                    return True
        return False


@dataclass(frozen=True)
class TextTable:
    offsets: IndexArray
    utf8_bytes: NDArray[np.uint8]

    def get_text(self, text_id: int) -> str | None:
        if text_id == NO_TEXT:
            return None
        start, end = self.offsets.item(text_id), self.offsets.item(text_id + 1)
        return self.utf8_bytes[start:end].tobytes().decode()


@dataclass(frozen=True)
class Grid:
    """The spatial index: for each cell, the first point of every straight piece that enters it."""

    cell_keys: IndexArray  # Sorted, with one entry per piece.
    points: IndexArray


@dataclass(frozen=True)
class Components:
    """Strongly connected components: segments with the same label can reach each other."""

    label: IndexArray


@dataclass(frozen=True)
class RoadGraph:
    edges: Edges
    nodes: Nodes
    segments: Segments
    turns: Turns
    forbidden_sequences: ForbiddenSequences
    texts: TextTable
    grid: Grid
    components: Components

    def save(self, directory: Path) -> None:
        directory.mkdir()
        for table_field in fields(self):
            table = getattr(self, table_field.name)
            for column in fields(table):
                path = directory / f"{table_field.name}.{column.name}.npy"
                np.save(path, getattr(table, column.name))

    @classmethod
    def load(cls, directory: Path) -> Self:
        tables: dict[str, Any] = {}
        for table_name, table_type in get_type_hints(cls).items():
            columns = {
                column.name: _map_array(directory / f"{table_name}.{column.name}.npy")
                for column in fields(table_type)
            }
            tables[table_name] = table_type(**columns)
        return cls(**tables)

    def get_turn_indexes(self, path_segments: IndexArray) -> IndexArray:
        """Return the turn between each pair of consecutive segments, which must share a node."""
        sources, targets = path_segments[:-1], path_segments[1:]
        first_targets = self.nodes.segment_offsets.take(self.segments.to_node[sources])
        return self.turns.offsets[sources] + targets - first_targets

    def list_legal_turns(self, segment: int) -> list[int]:
        turns = range(self.turns.offsets[segment], self.turns.offsets[segment + 1])
        return [turn for turn in turns if self.turns.is_legal[turn]]

    def get_reverse_segment(self, segment: int) -> int:
        """Return the same edge in the other direction, or NO_SEGMENT on a one-way road."""
        column = int(self.segments.is_forward.item(segment))
        return self.edges.segments.item(self.segments.edge.item(segment), column)

    def get_segment_geometry(self, segment: int) -> tuple[FloatArray, FloatArray]:
        """Return the coordinates in driving order and their distances from the segment's start."""
        edge, offsets = self.segments.edge.item(segment), self.edges.point_offsets
        points = slice(offsets.item(edge), offsets.item(edge + 1))
        coordinates = self.edges.coordinates[points]
        distances_m = self.edges.point_distances_m[points]
        if self.segments.is_forward[segment]:
            return coordinates, distances_m - distances_m[0]
        return coordinates[::-1], distances_m[-1] - distances_m[::-1]

    def get_coordinate_at(self, segment: int, offset_m: float) -> FloatArray:
        return np.array(interpolate_coordinate(*self.get_segment_geometry(segment), offset_m))

    def list_path_points(self, path_segments: IndexArray) -> tuple[IndexArray, IndexArray]:
        """Return every segment's points in driving order, and the position of each one's segment.

        A node between two segments appears twice.
        """
        edges = self.segments.edge[path_segments]
        starts, ends = self.edges.point_offsets[edges], self.edges.point_offsets[edges + 1]
        positions, ranks = expand_counts(ends - starts)
        is_forward = self.segments.is_forward[path_segments][positions]
        points = np.where(is_forward, starts[positions] + ranks, ends[positions] - 1 - ranks)
        return points, positions


def _map_array(path: Path) -> NDArray[Any]:
    # A plain view of the mapping indexes several times faster than the `np.memmap` subclass.
    return np.asarray(np.load(path, mmap_mode="r"))
