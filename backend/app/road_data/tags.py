"""Interprets OpenStreetMap tags for a car in the UK."""

import re
from collections.abc import Mapping
from typing import Literal

from app.road_data.codes import NodeFlag, RoadRank, SegmentFlag

type Tags = Mapping[str, str]
type Direction = Literal["forward", "backward"]

KMH_PER_MPH = 1.609344
MAX_SINGLE_TRACK_WIDTH_M = 3.5
CAR_DIMENSIONS_M = {"maxwidth": 1.9, "maxheight": 2.0}

# Speeds follow OSRM's car profile: these defaults, or 80% of a mapped limit.
HIGHWAYS: dict[str, tuple[RoadRank, int]] = {
    "motorway": (RoadRank.MOTORWAY, 90),
    "motorway_link": (RoadRank.MOTORWAY, 45),
    "trunk": (RoadRank.TRUNK, 85),
    "trunk_link": (RoadRank.TRUNK, 40),
    "primary": (RoadRank.PRIMARY, 65),
    "primary_link": (RoadRank.PRIMARY, 30),
    "secondary": (RoadRank.SECONDARY, 55),
    "secondary_link": (RoadRank.SECONDARY, 25),
    "tertiary": (RoadRank.TERTIARY, 40),
    "tertiary_link": (RoadRank.TERTIARY, 20),
    "unclassified": (RoadRank.UNCLASSIFIED, 25),
    "residential": (RoadRank.RESIDENTIAL, 25),
    "living_street": (RoadRank.RESIDENTIAL, 10),
    "service": (RoadRank.SERVICE, 15),
}
LIMIT_SPEED_RATIO = 0.8
# Lanes and tracks often carry the national limit, which nobody can drive there.
MAX_SPEEDS_KMH = {SegmentFlag.SINGLE_TRACK: 40, SegmentFlag.UNPAVED: 25}

CAR_MODES = ("motorcar", "motor_vehicle", "vehicle")
PUBLIC_ACCESS = {"yes", "permissive", "designated", "public", "discouraged", *CAR_MODES}
PRIVATE_ACCESS = {"private", "destination", "customers", "delivery", "permit", "residents"}
PRIVATE_ACCESS |= {"unknown"}
DRIVEWAY_SERVICES = {"driveway", "parking_aisle", "parking", "alley", "drive-through"}
UNPAVED_SURFACES = {"unpaved", "compacted", "fine_gravel", "gravel", "pebblestone", "ground"}
UNPAVED_SURFACES |= {"dirt", "earth", "grass", "mud", "sand", "rock", "clay", "woodchips"}
GATES = {"gate", "lift_gate", "swing_gate", "sliding_gate"}
OPEN_BARRIERS = {"no", "cattle_grid", "toll_booth", "border_control", "entrance", "arch"}
OPEN_BARRIERS |= {"height_restrictor", "sally_port"}
NATIONAL_LIMITS_MPH = {"nsl_single": 60, "nsl_dual": 70, "motorway": 70}
# A number with no unit is km/h. Only exact conversions of UK limits are trusted: a bare "30" is
# usually a mistake for "30 mph", and a wrong sign is worse than none.
METRIC_LIMITS_MPH = {"32": 20, "48": 30, "64": 40, "96": 60, "97": 60, "112": 70, "113": 70}

MPH_PATTERN = re.compile(r"([1-9][0-9]?)\s*mph")
METERS_PATTERN = re.compile(r"([0-9]{1,3}(?:[.,][0-9]+)?)\s*m?")
FEET_PATTERN = re.compile(r"([0-9]{1,3})\s*(?:'|ft)\s*(?:([0-9]{1,2})\s*(?:\"|in))?")
# A recurring closure names a time of day. One that also names a year is a record of roadworks.
TIMED_CLOSURE_PATTERN = re.compile(
    r"(?:no|private|destination|permit|delivery)\s*@(?![^@]*20[0-9]{2})[^@]*[0-9]:[0-9]{2}"
)
UK_REF_PATTERN = re.compile(r"[ABM][0-9]{1,4}(?:\(M\))?")


def is_drivable(tags: Tags) -> bool:
    return (
        tags.get("highway") in HIGHWAYS
        and tags.get("area") != "yes"
        and tags.get("service") != "emergency_access"
        and tags.get("oneway") != "reversible"
        and tags.get("impassable") != "yes"
        and tags.get("smoothness") != "impassable"
        and not _is_too_small(tags)
    )


def list_directions(tags: Tags) -> list[Direction]:
    """Return the directions, relative to the way's node order, in which a car may drive."""
    keys = [*(f"oneway:{mode}" for mode in CAR_MODES), "oneway"]
    oneway = next((tags[key] for key in keys if key in tags), None)
    is_implied = is_roundabout(tags) or tags["highway"] == "motorway"
    directions: list[Direction] = ["forward", "backward"]
    if oneway == "-1":
        directions = ["backward"]
    elif oneway in ("yes", "true", "1") or (is_implied and oneway != "no"):
        directions = ["forward"]
    return [direction for direction in directions if _classify_access(tags, direction) != "no"]


def parse_segment_flags(tags: Tags, direction: Direction, is_one_way: bool) -> int:
    has_dual_tag = tags.get("dual_carriageway") == "yes" or "nsl_dual" in _get_limit_type(tags)
    conditions = {
        SegmentFlag.LINK: tags["highway"].endswith("_link"),
        SegmentFlag.ONE_WAY: is_one_way,
        SegmentFlag.ROUNDABOUT: is_one_way and is_roundabout(tags),
        SegmentFlag.SINGLE_TRACK: not is_one_way and _is_narrow(tags),
        SegmentFlag.DUAL_CARRIAGEWAY: is_one_way and has_dual_tag,
        SegmentFlag.LIT: tags.get("lit", "no") not in ("no", "disused"),
        SegmentFlag.UNPAVED: tags.get("surface") in UNPAVED_SURFACES,
        SegmentFlag.PRIVATE: _classify_access(tags, direction) == "private"
        or _has_timed_closure(tags),
        SegmentFlag.FORD: tags.get("ford", "no") != "no",
        SegmentFlag.DRIVEWAY: tags.get("service") in DRIVEWAY_SERVICES,
    }
    return sum(flag for flag, is_set in conditions.items() if is_set)


def parse_node_flags(tags: Tags) -> int:
    highway, barrier, access = tags.get("highway"), tags.get("barrier"), _classify_access(tags)
    is_for_pedestrians = tags.get("traffic_signals") in ("crossing", "pedestrian_crossing")
    conditions = {
        NodeFlag.SIGNAL: highway == "traffic_signals" and not is_for_pedestrians,
        NodeFlag.MINI_ROUNDABOUT: highway == "mini_roundabout",
        NodeFlag.GIVE_WAY: highway in ("give_way", "stop"),
        NodeFlag.BARRIER: barrier is not None and _is_blocking_barrier(tags),
        NodeFlag.GATE: barrier in GATES and access != "yes",
        NodeFlag.PRIVATE: barrier is not None and access == "private",
        NodeFlag.FORD: highway == "ford" or tags.get("ford", "no") != "no",
    }
    return sum(flag for flag, is_set in conditions.items() if is_set)


def parse_limit_mph(tags: Tags, direction: Direction) -> int:
    """Return the mapped limit, or 0."""
    value = (tags.get(f"maxspeed:{direction}") or tags.get("maxspeed", "")).strip().lower()
    if match := MPH_PATTERN.fullmatch(value):
        return int(match[1]) if int(match[1]) <= 70 else 0
    if value in METRIC_LIMITS_MPH:
        return METRIC_LIMITS_MPH[value]
    limit_type = _get_limit_type(tags) if value in ("", "national") else value
    return NATIONAL_LIMITS_MPH.get(limit_type.rpartition(":")[2], 0)


def estimate_speed_kmh(tags: Tags, limit_mph: int, flags: int) -> float:
    default_speed_kmh = HIGHWAYS[tags["highway"]][1]
    speed_kmh = limit_mph * KMH_PER_MPH * LIMIT_SPEED_RATIO or default_speed_kmh
    return min([speed_kmh, *(cap for flag, cap in MAX_SPEEDS_KMH.items() if flags & flag)])


def parse_lane_count(tags: Tags, direction: Direction, is_one_way: bool) -> int:
    """Return the number of lanes in `direction`, or 0 if unmapped."""
    if lane_count := _parse_count(tags.get(f"lanes:{direction}", "")):
        return lane_count
    lane_count = _parse_count(tags.get("lanes", ""))
    return lane_count if is_one_way or lane_count < 2 else lane_count // 2


def get_directional_value(tags: Tags, key: str, direction: Direction, is_one_way: bool) -> str:
    """Return `key` for one direction. Without a suffix it is meaningful on one-way roads only."""
    return tags.get(f"{key}:{direction}") or (tags.get(key, "") if is_one_way else "")


def parse_signed_ref(tags: Tags) -> str:
    """Return the first M, A or B number. E-roads and council C and U numbers are not signed."""
    refs = tags.get("ref", "").upper().replace(" ", "").replace(",", ";").split(";")
    return next((ref for ref in refs if UK_REF_PATTERN.fullmatch(ref)), "")


def is_roundabout(tags: Tags) -> bool:
    return tags.get("junction") in ("roundabout", "circular")


def get_access_values(tags: Tags, direction: Direction | None = None) -> set[str]:
    """Return the values of the most specific access tag that applies to a car."""
    for mode in (*CAR_MODES, "access"):
        if value := tags.get(f"{mode}:{direction}") or tags.get(mode):
            return {part.strip() for part in value.split(";")}
    return set()


def _classify_access(tags: Tags, direction: Direction | None = None) -> str | None:
    """Return "yes", "private" or "no", or None if untagged."""
    if not (values := get_access_values(tags, direction)):
        return None
    if values & PUBLIC_ACCESS:
        return "yes"
    return "private" if values & PRIVATE_ACCESS else "no"


def _has_timed_closure(tags: Tags) -> bool:
    """Whether cars are barred at some hours, as at a bus gate or on a school street."""
    values = (tags.get(f"{mode}:conditional") for mode in (*CAR_MODES, "access"))
    return any(TIMED_CLOSURE_PATTERN.search(value) for value in values if value)


def _is_blocking_barrier(tags: Tags) -> bool:
    barrier, access = tags["barrier"], _classify_access(tags)
    if _is_too_small(tags):
        return True
    if access is not None:
        return access == "no"
    if barrier == "kerb":
        # Mappers put the kerbs of a pedestrian crossing on the road's own node.
        return tags.get("kerb") == "raised" and tags.get("highway") != "crossing"
    if barrier in GATES:
        return tags.get("locked") == "yes"
    return barrier not in OPEN_BARRIERS


def _is_narrow(tags: Tags) -> bool:
    return (
        tags.get("lanes") == "1"
        or tags.get("narrow") == "yes"
        or tags.get("passing_places") == "yes"
        or 0 < _parse_length_m(tags.get("width", "")) <= MAX_SINGLE_TRACK_WIDTH_M
    )


def _is_too_small(tags: Tags) -> bool:
    return any(
        0 < _parse_length_m(tags[key]) < size_m
        for key, size_m in CAR_DIMENSIONS_M.items()
        if key in tags
    )


def _get_limit_type(tags: Tags) -> str:
    return (tags.get("maxspeed:type") or tags.get("source:maxspeed", "")).lower()


def _parse_length_m(value: str) -> float:
    if match := METERS_PATTERN.fullmatch(value):
        return float(match[1].replace(",", "."))
    if match := FEET_PATTERN.fullmatch(value):
        return (int(match[1]) * 12 + int(match[2] or 0)) * 0.0254
    return 0


def _parse_count(value: str) -> int:
    return int(value) if len(value) == 1 and value in "123456789" else 0
