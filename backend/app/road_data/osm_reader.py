"""Reads roads, turn restrictions and settlements from OpenStreetMap extracts."""

from array import array
from collections.abc import Sequence
from dataclasses import dataclass, field
from itertools import groupby
from pathlib import Path
from typing import NamedTuple

import osmium
from osmium.osm import Node, Relation, Way

from app.road_data import tags as osm_tags
from app.road_data.codes import NO_TEXT
from app.road_data.errors import RoadDataImportError
from app.road_data.truncation import is_truncated

# Stands in for a missing `population` tag when settlements are ranked.
DEFAULT_POPULATIONS = {"city": 100_000, "town": 10_000, "village": 1_000, "hamlet": 100}


class WayDirection(NamedTuple):
    """One direction of a way. `speed_cm_per_s` is 0 where driving is not permitted."""

    speed_cm_per_s: int = 0
    rank: int = 0
    flags: int = 0
    limit_mph: int = 0
    lane_count: int = 0
    name_id: int = NO_TEXT
    ref_id: int = NO_TEXT
    destinations_id: int = NO_TEXT
    turn_lanes_id: int = NO_TEXT


class Restriction(NamedTuple):
    is_mandatory: bool
    from_way_id: int
    via_node_id: int | None
    via_way_ids: list[int]
    to_way_id: int


class Settlement(NamedTuple):
    population: int
    name: str
    lat: float
    lng: float


@dataclass
class OsmRoads:
    """Packed arrays, because a country has tens of millions of points."""

    way_ids: array[int] = field(default_factory=lambda: array("q"))
    way_point_counts: array[int] = field(default_factory=lambda: array("q"))
    way_directions: array[int] = field(default_factory=lambda: array("i"))
    points: array[int] = field(default_factory=lambda: array("q"))  # Node id, lat and lng in 1e-7°.
    node_flags: dict[int, int] = field(default_factory=dict)
    junction_ref_ids: dict[int, int] = field(default_factory=dict)
    restrictions: list[Restriction] = field(default_factory=list)
    settlements: list[Settlement] = field(default_factory=list)
    text_ids: dict[str, int] = field(default_factory=lambda: {"": NO_TEXT})

    def intern_text(self, text: str) -> int:
        return self.text_ids.setdefault(text.strip(), len(self.text_ids))


def read_extracts(extract_paths: Sequence[Path]) -> OsmRoads:
    roads = OsmRoads()
    # Neighbouring extracts both hold the ways that cross their border.
    seen_way_hashes: set[int] = set()
    for extract_path in extract_paths:
        restriction_count = len(roads.restrictions)
        try:
            way_count = _read_extract(extract_path, roads, seen_way_hashes)
        except (RuntimeError, ValueError, osmium.InvalidLocationError) as error:
            raise RoadDataImportError(
                f"{extract_path} is not a complete OpenStreetMap extract: {error}"
            ) from error
        if way_count == 0:
            raise RoadDataImportError(
                f"{extract_path} contains no drivable road. It may be truncated or unsorted."
            )
        # Only a file that gave no turn restriction can have lost all of its relations.
        if len(roads.restrictions) == restriction_count and is_truncated(extract_path):
            raise RoadDataImportError(
                f"{extract_path} is truncated: it has no relations, and has untagged nodes or "
                "ways that belong to nothing."
            )
    return roads


def _read_extract(extract_path: Path, roads: OsmRoads, seen_way_hashes: set[int]) -> int:
    processor = (
        osmium.FileProcessor(extract_path)
        .with_locations()
        .with_filter(osmium.filter.KeyFilter("highway", "barrier", "ford", "place", "type"))
    )
    way_count = 0
    for entity in processor:
        if isinstance(entity, Node):
            _read_node(entity, roads)
        elif isinstance(entity, Way) and entity.tags.get("highway") in osm_tags.HIGHWAYS:
            way_count += _read_way(entity, roads, seen_way_hashes)
        elif isinstance(entity, Relation) and entity.tags.get("type") == "restriction":
            roads.restrictions.extend(_parse_restrictions(entity))
    return way_count


def _read_node(node: Node, roads: OsmRoads) -> None:
    tags = {tag.k: tag.v for tag in node.tags}
    if flags := osm_tags.parse_node_flags(tags):
        roads.node_flags[node.id] = flags
    if tags.get("highway") == "motorway_junction" and "ref" in tags:
        roads.junction_ref_ids[node.id] = roads.intern_text(tags["ref"])
    if tags.get("place") in DEFAULT_POPULATIONS and "name" in tags and node.location.valid():
        digits = tags.get("population", "").replace(",", "")
        population = int(digits) if digits.isdecimal() else DEFAULT_POPULATIONS[tags["place"]]
        roads.settlements.append(Settlement(population, tags["name"], node.lat, node.lon))


def _read_way(way: Way, roads: OsmRoads, seen_way_hashes: set[int]) -> bool:
    """Add the way to `roads` unless it is a repeat, and return whether it is a drivable road."""
    tags = {tag.k: tag.v for tag in way.tags}
    directions = osm_tags.list_directions(tags) if osm_tags.is_drivable(tags) else []
    if not directions:
        return False
    forward, backward = (
        _parse_way_direction(tags, direction, len(directions) == 1, roads)
        if direction in directions
        else WayDirection()
        for direction in ("forward", "backward")
    )
    runs = _list_located_runs(way)
    for run in runs:
        way_hash = hash((way.id, *(node_id for node_id, _, _ in run)))
        if way_hash in seen_way_hashes:
            continue
        seen_way_hashes.add(way_hash)
        roads.way_ids.append(way.id)
        roads.way_point_counts.append(len(run))
        roads.way_directions.extend((*forward, *backward))
        for point in run:
            roads.points.extend(point)
    return bool(runs)


def _list_located_runs(way: Way) -> list[list[tuple[int, int, int]]]:
    """Split the way where a clipped extract lacks its nodes, and drop repeated nodes."""
    points = [
        (node.ref, location.y, location.x) if (location := node.location).valid() else None
        for node in way.nodes
    ]
    runs = (
        [point for point, _ in groupby(run) if point is not None]
        for _, run in groupby(points, key=bool)
    )
    return [run for run in runs if len(run) >= 2]


def _parse_way_direction(
    tags: osm_tags.Tags, direction: osm_tags.Direction, is_one_way: bool, roads: OsmRoads
) -> WayDirection:
    flags = osm_tags.parse_segment_flags(tags, direction, is_one_way)
    limit_mph = osm_tags.parse_limit_mph(tags, direction)
    destinations = osm_tags.get_directional_value(tags, "destination", direction, is_one_way)
    turn_lanes = osm_tags.get_directional_value(tags, "turn:lanes", direction, is_one_way)
    return WayDirection(
        speed_cm_per_s=round(osm_tags.estimate_speed_kmh(tags, limit_mph, flags) / 3.6 * 100),
        rank=osm_tags.HIGHWAYS[tags["highway"]][0],
        flags=flags,
        limit_mph=limit_mph,
        lane_count=osm_tags.parse_lane_count(tags, direction, is_one_way),
        name_id=roads.intern_text(tags.get("name:en") or tags.get("name", "")),
        ref_id=roads.intern_text(osm_tags.parse_signed_ref(tags)),
        destinations_id=roads.intern_text(destinations),
        turn_lanes_id=roads.intern_text(turn_lanes),
    )


def _parse_restrictions(relation: Relation) -> list[Restriction]:
    """Return the restrictions that bind a car. A timed restriction is applied all day."""
    tags = {tag.k: tag.v for tag in relation.tags}
    keys = [*(f"restriction:{mode}" for mode in osm_tags.CAR_MODES), "restriction"]
    value = next((tags[key] for key in [*keys, "restriction:conditional"] if key in tags), "")
    exempt_modes = {mode.strip() for mode in tags.get("except", "").split(";")}
    if not value.startswith(("no_", "only_")) or exempt_modes.intersection(osm_tags.CAR_MODES):
        return []

    def list_members(role: str, member_type: str) -> list[int]:
        return [m.ref for m in relation.members if m.role == role and m.type == member_type]

    via_node_id = next(iter(list_members("via", "n")), None)
    via_way_ids = list_members("via", "w")
    return [
        Restriction(value.startswith("only_"), from_way_id, via_node_id, via_way_ids, to_way_id)
        for from_way_id in list_members("from", "w")
        for to_way_id in list_members("to", "w")
    ]
