"""Turns map data into index entries: one for each street, place, postcode and district."""

import math
import re
from collections import Counter, defaultdict
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass, field

import numpy as np
import shapely

from app.search.arrival_points import MAX_OWN_STREET_DISTANCE_M, ArrivalPointFinder, RoadSnapper
from app.search.categories import POSTCODE, POSTCODE_DISTRICT, STREET, Category
from app.search.extract_reader import Address, MapData, Place
from app.search.localities import Locality, LocalityFinder, join_address_parts
from app.search.models import House
from app.search.projection import Coordinates, project_to_degrees
from app.search.schemas import PlaceKind
from app.search.streets import Street, group_streets

COORDINATE_DECIMALS = 6
MAX_HOUSE_NUMBER_RANGE = 40
HOUSE_NUMBER_PATTERN = re.compile(r"\d+[a-z]?")
HOUSE_NUMBER_RANGE_PATTERN = re.compile(r"(\d+) ?- ?(\d+)")


@dataclass(slots=True)
class Entry:
    place_id: str
    name: str
    category: Category
    point: shapely.Geometry
    """In metres. `build_entries` derives `lat`, `lng` and `locality` from it."""
    aliases: Sequence[str] = ()
    street_address: str = ""
    postal_town: str = ""
    postcode: str = ""
    context: list[str] = field(default_factory=list)
    """Further text that describes where the entry is."""
    houses: dict[str, House] = field(default_factory=dict)
    lat: float = math.nan
    lng: float = math.nan
    locality: str = ""

    def format_address(self) -> str:
        return join_address_parts(self.street_address, self.locality, self.postcode)


def build_entries(map_data: MapData) -> list[Entry]:
    """Return the entries that have a road in reach. Moves each address onto its street."""
    arrival_points = ArrivalPointFinder(map_data)
    locality_finder = LocalityFinder(map_data.places)
    streets = list(group_streets(map_data))
    for street in streets:
        _move_addresses_onto_street(street)

    places = [_build_place_entry(place, arrival_points) for place in map_data.places]
    settlements = [entry for entry in places if entry.category.kind == PlaceKind.SETTLEMENT]
    others = [
        *(entry for entry in places if entry.category.kind != PlaceKind.SETTLEMENT),
        *map(_build_street_entry, streets),
        *_build_postcode_entries(map_data.addresses),
    ]
    return [
        *_locate_entries(settlements, arrival_points.public_street, locality_finder),
        *_locate_entries(others, arrival_points.any_road, locality_finder),
    ]


def _move_addresses_onto_street(street: Street) -> None:
    lines = [road.geometry for road in street.roads if road.allows_stopping]
    if lines and street.addresses:
        snapper = RoadSnapper(lines, MAX_OWN_STREET_DISTANCE_M)
        positions = snapper.snap_points([address.geometry for address in street.addresses])
        indexes = np.flatnonzero(np.isfinite(positions[:, 0]))
        for index, point in zip(
            indexes, np.asarray(shapely.points(positions[indexes])), strict=True
        ):
            street.addresses[index].geometry = point


def _build_place_entry(place: Place, arrival_points: ArrivalPointFinder) -> Entry:
    address = place.address
    point = shapely.point_on_surface(place.geometry)
    if place.category.kind not in {PlaceKind.SETTLEMENT, PlaceKind.PARKING, PlaceKind.FUEL}:
        is_on_street = bool(address.street) and place.geometry.area < MAX_OWN_STREET_DISTANCE_M**2
        point = arrival_points.find_car_park(place) or (address.geometry if is_on_street else point)
    return Entry(
        place_id=place.place_id,
        name=place.name,
        category=place.category,
        point=point,
        aliases=place.aliases,
        street_address=address.street and f"{address.house_number} {address.street}".strip(),
        postal_town=address.town,
        postcode=address.postcode,
    )


def _build_street_entry(street: Street) -> Entry:
    point = street.find_central_point()
    postcodes = [address.postcode for address in street.addresses]
    postcodes += [road.postcode for road in street.roads]
    if street.roads:
        identifier = str(min(road.way_id for road in street.roads))
    else:
        identifier = ",".join(f"{metres:.0f}" for metres in shapely.get_coordinates(point)[0])
    return Entry(
        place_id=f"street:{identifier}",
        name=street.name,
        category=STREET,
        point=point,
        aliases=[alias for road in street.roads for alias in road.aliases],
        postal_town=_find_most_common(address.town for address in street.addresses),
        postcode=_find_most_common(_get_district(postcode) for postcode in postcodes),
        context=[*postcodes, *(address.town for address in street.addresses)],
        houses=_index_houses(street.addresses),
    )


def _build_postcode_entries(addresses: Sequence[Address]) -> Iterator[Entry]:
    groups: dict[str, list[Address]] = defaultdict(list)
    for address in addresses:
        for postcode in {address.postcode, _get_district(address.postcode)} - {""}:
            groups[postcode].append(address)

    for postcode, members in groups.items():
        positions = shapely.get_coordinates([address.geometry for address in members])
        # The median ignores an address whose postcode is mistyped.
        offsets = positions - np.median(positions, axis=0)
        central_address = members[int(np.hypot(*offsets.T).argmin())]
        is_district = postcode == _get_district(postcode)
        yield Entry(
            place_id=f"postcode:{postcode.replace(' ', '')}",
            name=postcode,
            category=POSTCODE_DISTRICT if is_district else POSTCODE,
            point=central_address.geometry,
            street_address="" if is_district else central_address.street,
            postal_town=_find_most_common(address.town for address in members),
            houses={} if is_district else _index_houses(members),
        )


def _index_houses(addresses: Sequence[Address]) -> dict[str, House]:
    points = [address.geometry for address in addresses]
    lng_lats = _convert_to_degrees(shapely.get_coordinates(points))
    return {
        number: House(lat, lng, address.street, address.postcode)
        for address, (lng, lat) in zip(addresses, lng_lats, strict=True)
        if address.street
        for number in expand_house_numbers(address.house_number)
    }


def expand_house_numbers(tag_value: str) -> list[str]:
    """Return each number in an `addr:housenumber` such as "12A", "3;5" or "2-8"."""
    numbers = HOUSE_NUMBER_PATTERN.findall(tag_value.lower())
    if match := HOUSE_NUMBER_RANGE_PATTERN.fullmatch(tag_value):
        first, last = int(match[1]), int(match[2])
        if 0 < last - first <= MAX_HOUSE_NUMBER_RANGE:
            step = 1 if (last - first) % 2 else 2
            return [str(number) for number in range(first, last + 1, step)]
    return numbers


def _locate_entries(
    entries: Sequence[Entry], snapper: RoadSnapper, locality_finder: LocalityFinder
) -> list[Entry]:
    positions = snapper.snap_points([entry.point for entry in entries])
    is_reachable = np.isfinite(positions[:, 0])
    reachable = [entries[index] for index in np.flatnonzero(is_reachable)]
    positions = positions[is_reachable]
    for entry, lng_lat, locality in zip(
        reachable,
        _convert_to_degrees(positions),
        locality_finder.find_localities(positions),
        strict=True,
    ):
        entry.lng, entry.lat = lng_lat
        entry.locality = _format_locality(entry, locality)
        entry.context += locality.nearby_names
    return reachable


def _format_locality(entry: Entry, locality: Locality) -> str:
    if entry.category.kind != PlaceKind.SETTLEMENT:
        return locality.format_label(entry.postal_town)
    if locality.town:
        return "" if locality.town == entry.name else locality.town
    _, nearest_town, *_ = locality.nearby_names
    return nearest_town and f"Near {nearest_town}"


def _convert_to_degrees(positions: Coordinates) -> list[list[float]]:
    lng_lats: list[list[float]] = project_to_degrees(positions).round(COORDINATE_DECIMALS).tolist()
    return lng_lats


def _get_district(postcode: str) -> str:
    return postcode.partition(" ")[0]


def _find_most_common(values: Iterable[str]) -> str:
    counts = Counter(value for value in values if value)
    return max(counts, key=counts.__getitem__, default="")
