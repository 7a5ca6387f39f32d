"""Turns map data into index entries: one for each street, place, postcode and district."""

import math
from collections import Counter, defaultdict
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass, field

import numpy as np
import shapely

from app.search.addresses import (
    expand_house_numbers,
    format_street_address,
    get_postcode_district,
    join_address_parts,
)
from app.search.arrival_points import (
    MAX_OWN_STREET_DISTANCE_M,
    MIN_GROUNDS_AREA_M2,
    ArrivalPointFinder,
    RoadSnapper,
)
from app.search.categories import POSTCODE, POSTCODE_DISTRICT, STREET, Category
from app.search.importance import list_adjusted_categories
from app.search.localities import Locality, LocalityFinder
from app.search.map_data import Address, MapData, Place, get_positions
from app.search.models import House
from app.search.normalization import normalize_text
from app.search.projection import Coordinates, project_to_degrees
from app.search.schemas import PlaceKind
from app.search.streets import Street, group_numbered_roads, group_streets

COORDINATE_DECIMALS = 6
MAX_POSTCODE_DISTANCE_M = 1000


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

    categories = list_adjusted_categories(map_data.places)
    places = [
        _build_place_entry(place, category, arrival_points)
        for place, category in zip(map_data.places, categories, strict=True)
        if normalize_text(place.name)
    ]
    street_entries = [_build_street_entry(street) for street in streets]
    postcodes = list(_build_postcode_entries(map_data.addresses, street_entries))
    settlements = [entry for entry in places if entry.category.kind == PlaceKind.SETTLEMENT]
    _assign_postcode_districts(settlements, postcodes)
    others = [
        *(entry for entry in places if entry.category.kind != PlaceKind.SETTLEMENT),
        *street_entries,
        *map(_build_numbered_road_entry, group_numbered_roads(map_data.roads, locality_finder)),
        *postcodes,
    ]
    return [
        *_locate_entries(settlements, arrival_points.public_street, locality_finder),
        *_locate_entries(others, arrival_points.any_road, locality_finder),
    ]


def _assign_postcode_districts(settlements: Sequence[Entry], postcodes: Sequence[Entry]) -> None:
    """The district tells one Newport from another."""
    tree = shapely.STRtree([entry.point for entry in postcodes])
    for settlement in settlements:
        for index in tree.query_nearest(settlement.point, MAX_POSTCODE_DISTANCE_M):
            settlement.postcode = get_postcode_district(postcodes[index].name)


def _move_addresses_onto_street(street: Street) -> None:
    lines = [road.geometry for road in street.roads if road.allows_stopping]
    if lines and street.addresses:
        snapper = RoadSnapper(lines, MAX_OWN_STREET_DISTANCE_M)
        points = list(np.asarray(shapely.points(get_positions(street.addresses))))
        for address, (east_m, north_m) in zip(
            street.addresses, snapper.snap_points(points).tolist(), strict=True
        ):
            if not math.isnan(east_m):
                address.position = east_m, north_m


def _build_place_entry(
    place: Place, category: Category, arrival_points: ArrivalPointFinder
) -> Entry:
    address = place.address
    point: shapely.Geometry = shapely.point_on_surface(place.geometry)
    if place.category.kind not in {PlaceKind.SETTLEMENT, PlaceKind.PARKING, PlaceKind.FUEL}:
        is_on_street = address.street and shapely.area(place.geometry) < MIN_GROUNDS_AREA_M2
        fallback = shapely.Point(address.position) if is_on_street else point
        point = arrival_points.find_car_park(place) or fallback
    return Entry(
        place_id=place.place_id,
        name=place.name,
        category=category,
        point=point,
        aliases=place.aliases,
        street_address=format_street_address(address.house_number, address.street),
        postal_town=address.town,
        postcode=address.postcode,
    )


def _build_street_entry(street: Street) -> Entry:
    point = street.find_central_point()
    postcodes = [address.postcode for address in street.addresses]
    postcodes += [road.postcode for road in street.roads]
    towns = [address.town for address in street.addresses]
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
        postal_town=_find_most_common(towns),
        postcode=_find_most_common(get_postcode_district(postcode) for postcode in postcodes),
        context=list({*postcodes, *towns, *(road.ref for road in street.roads)}),
        houses=_index_houses(street.addresses),
    )


def _build_numbered_road_entry(stretch: Street) -> Entry:
    return Entry(
        place_id=f"road:{min(road.way_id for road in stretch.roads)}",
        name=stretch.roads[0].ref,
        category=STREET,
        point=stretch.find_central_point(),
    )


def _build_postcode_entries(
    addresses: Sequence[Address], street_entries: Sequence[Entry]
) -> Iterator[Entry]:
    houses: dict[str, dict[str, House]] = defaultdict(dict)
    for street_entry in street_entries:
        for number, house in street_entry.houses.items():
            houses[house.postcode][number] = house

    groups: dict[str, list[Address]] = defaultdict(list)
    for address in addresses:
        groups[address.postcode].append(address)
    groups.pop("", None)
    for postcode in [
        postcode for postcode in groups if postcode != get_postcode_district(postcode)
    ]:
        groups[get_postcode_district(postcode)] += groups[postcode]

    for postcode, members in groups.items():
        positions = get_positions(members)
        # The median ignores an address whose postcode is mistyped.
        offsets = positions - np.sort(positions, axis=0)[len(members) // 2]
        central_address = members[int(np.hypot(*offsets.T).argmin())]
        is_district = postcode == get_postcode_district(postcode)
        yield Entry(
            place_id=f"postcode:{postcode.replace(' ', '')}",
            name=postcode,
            category=POSTCODE_DISTRICT if is_district else POSTCODE,
            point=shapely.Point(central_address.position),
            street_address="" if is_district else central_address.street,
            postal_town=_find_most_common(address.town for address in members),
            houses={} if is_district else houses[postcode],
        )


def _index_houses(addresses: Sequence[Address]) -> dict[str, House]:
    lng_lats = _convert_to_degrees(get_positions(addresses))
    return {
        number: House(lat, lng, address.street, address.postcode)
        for address, (lng, lat) in zip(addresses, lng_lats, strict=True)
        for number in expand_house_numbers(address.house_number)
    }


def _locate_entries(
    entries: Sequence[Entry], snapper: RoadSnapper, locality_finder: LocalityFinder
) -> list[Entry]:
    positions = snapper.snap_points([entry.point for entry in entries])
    is_reachable = np.isfinite(positions[:, 0])
    reachable = [entries[index] for index in np.flatnonzero(is_reachable).tolist()]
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
        return join_address_parts(locality.district, entry.postal_town or locality.town)
    if locality.nearest_town == entry.name:
        return entry.category.keywords.capitalize()
    return locality.town or (locality.nearest_town and f"Near {locality.nearest_town}")


def _convert_to_degrees(positions: Coordinates) -> list[list[float]]:
    lng_lats: list[list[float]] = project_to_degrees(positions).round(COORDINATE_DECIMALS).tolist()
    return lng_lats


def _find_most_common(values: Iterable[str]) -> str:
    counts = Counter(filter(None, values))
    return max(counts, key=counts.__getitem__, default="")
