"""Draws roads, roundabouts and areas in planar metres and writes them as an OSM file."""

import math
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from pathlib import Path

import numpy as np
import osmium
import shapely
from osmium.osm import mutable
from scipy.interpolate import CubicSpline
from shapely import LineString, Polygon

from app.geo import Point
from app.road_data.geometry import METERS_PER_DEGREE

type Position = tuple[float, float]
"""Metres east and north of the network's origin."""

type Tags = Mapping[str, str]

VERTEX_SPACING_M = 30
RING_VERTEX_COUNT = 24
MIN_RING_VERTEX_GAP_M = 2.5

# Several times the highest ids that OpenStreetMap has issued, yet small enough for the packed
# integers in which OSRM stores node ids.
FIRST_NODE_ID = 60_000_000_000
FIRST_WAY_ID = 4_000_000_000


@dataclass
class Roundabout:
    center: Position
    radius_m: float
    tags: Tags
    arm_positions: list[Position] = field(default_factory=list)

    def contains_position(self, position: Position) -> bool:
        return math.dist(self.center, position) < self.radius_m

    def build_ring(self) -> list[Position]:
        """Return a closed clockwise ring through every arm."""
        circle = shapely.Point(self.center).buffer(self.radius_m, RING_VERTEX_COUNT // 4)
        ring = self.arm_positions + [
            vertex
            for vertex in get_positions(circle)[:-1]
            if all(math.dist(vertex, arm) > MIN_RING_VERTEX_GAP_M for arm in self.arm_positions)
        ]
        east, north = self.center
        ring.sort(key=lambda vertex: math.atan2(vertex[0] - east, vertex[1] - north))
        return [*ring, ring[0]]


class NetworkBuilder:
    """Ways that share a position share a node, and so form a junction."""

    def __init__(self, origin: Point) -> None:
        self._origin = origin
        self._roundabouts: list[Roundabout] = []
        self._ways: list[tuple[Sequence[Position], Tags]] = []
        self._node_tags: dict[Position, Tags] = {}

    def add_node(self, position: Position, tags: Tags) -> None:
        self._node_tags[round_position(position)] = tags

    def add_area(self, polygon: Polygon, tags: Tags) -> None:
        self._ways.append((get_positions(shapely.orient_polygons(polygon)), tags))

    def add_roundabout(self, center: Position, radius_m: float, tags: Tags) -> None:
        """Call before `add_road` for the roads that end at it."""
        self._roundabouts.append(Roundabout(center, radius_m, {**tags, "junction": "roundabout"}))

    def add_road(self, positions: Sequence[Position], tags: Tags) -> list[Position]:
        """Add a road and return its vertices. An end inside a roundabout is cut at the ring."""
        vertices = list(positions)
        for roundabout in self._roundabouts:
            for end_index in (0, -1):
                if roundabout.contains_position(vertices[end_index]):
                    disc = shapely.Point(roundabout.center).buffer(roundabout.radius_m)
                    vertices = get_positions(LineString(vertices).difference(disc))
                    roundabout.arm_positions.append(vertices[end_index])
        self._ways.append((vertices, tags))
        return vertices

    def write_file(self, output_path: Path, generator: str) -> None:
        rings = [(roundabout.build_ring(), roundabout.tags) for roundabout in self._roundabouts]
        ways = [
            ([round_position(position) for position in positions], tags)
            for positions, tags in self._ways + rings
        ]
        positions = [position for way_positions, _ in ways for position in way_positions]
        unique_positions = dict.fromkeys([*positions, *self._node_tags])
        node_ids = {position: FIRST_NODE_ID + i for i, position in enumerate(unique_positions)}

        header = osmium.io.Header()
        header.set("generator", generator)
        with osmium.SimpleWriter(output_path, header=header, overwrite=True) as writer:
            for position, node_id in node_ids.items():
                point = convert_to_point(self._origin, position)
                node_tags = self._node_tags.get(position, {})
                writer.add_node(
                    mutable.Node(id=node_id, location=(point.lng, point.lat), tags=node_tags)
                )
            for way_id, (way_positions, tags) in enumerate(ways, FIRST_WAY_ID):
                nodes = [node_ids[position] for position in way_positions]
                writer.add_way(mutable.Way(id=way_id, nodes=nodes, tags=tags))


def convert_to_point(origin: Point, position: Position) -> Point:
    east_scale = METERS_PER_DEGREE * math.cos(math.radians(origin.lat))
    return Point(
        lat=round(origin.lat + position[1] / METERS_PER_DEGREE, 7),
        lng=round(origin.lng + position[0] / east_scale, 7),
    )


def round_position(position: Position) -> Position:
    return round(position[0], 1), round(position[1], 1)


def get_positions(geometry: shapely.Geometry) -> list[Position]:
    return [(east, north) for east, north in shapely.get_coordinates(geometry).tolist()]


def build_curve(*control_positions: Position) -> list[Position]:
    """Return a smooth line that has each of `control_positions` as a vertex."""
    controls = np.array(control_positions, dtype=float)
    chord_lengths_m = np.hypot(*np.diff(controls, axis=0).T)
    knots = np.concatenate([[0], np.cumsum(chord_lengths_m)])
    samples = [
        np.linspace(start, start + length_m, math.ceil(length_m / VERTEX_SPACING_M), endpoint=False)
        for start, length_m in zip(knots[:-1], chord_lengths_m, strict=True)
    ]
    vertices = CubicSpline(knots, controls, bc_type="natural")(np.concatenate(samples))
    return [*((east, north) for east, north in vertices.tolist()), control_positions[-1]]


def offset_to_left(positions: Sequence[Position], distance_m: float) -> list[Position]:
    """Shift each vertex to the left of the direction of travel, keeping the vertex count."""
    vertices = np.array(positions)
    tangents = np.gradient(vertices, axis=0)
    normals = tangents[:, ::-1] * (-1, 1) / np.hypot(*tangents.T)[:, np.newaxis]
    return [(east, north) for east, north in (vertices + normals * distance_m).tolist()]


def find_nearest_index(positions: Sequence[Position], target: Position) -> int:
    return min(range(len(positions)), key=lambda index: math.dist(positions[index], target))


def build_irregular_polygon(center: Position, width_m: float, height_m: float) -> Polygon:
    """Return an ellipse with a wavy edge, whose shape depends only on the arguments."""
    angles = np.linspace(0, math.tau, 240, endpoint=False)
    phase = sum(center)
    radii = 0.5 + sum(0.1 / k * np.sin(k * (angles + phase) + k**2) for k in (3, 5, 8, 13, 21))
    return Polygon(
        np.column_stack([np.cos(angles) * radii * width_m, np.sin(angles) * radii * height_m])
        + center
    )
