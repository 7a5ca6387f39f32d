"""Reads the roads, addresses and places that search needs from OSM extracts."""

import sys
from collections.abc import Sequence
from dataclasses import dataclass, field
from pathlib import Path

import osmium
import shapely
from osmium.filter import EntityFilter, KeyFilter
from osmium.osm import AREA, NODE, WAY, Area, Node, TagList, Way

from app.search.categories import NAMED_HOUSE, Category, find_category
from app.search.normalization import format_postcode
from app.search.projection import project_to_metres

DRIVABLE_HIGHWAYS = frozenset(
    {"trunk", "primary", "secondary", "tertiary", "unclassified", "residential", "living_street",
     "service"}
)  # fmt: skip
STREET_HIGHWAYS = DRIVABLE_HIGHWAYS | {"pedestrian", "track"}
PUBLIC_ACCESS_VALUES = frozenset(
    {"yes", "public", "permissive", "customers", "destination", "designated"}
)
ALIAS_KEYS = ("name:en", "name:cy", "name:gd", "alt_name", "short_name", "official_name", "brand")
PLACE_KEYS = ("name", "amenity", "addr:housename")
ADDRESS_KEYS = ("addr:housenumber", "addr:postcode")


@dataclass(slots=True)
class Road:
    way_id: int
    name: str
    aliases: tuple[str, ...]
    postcode: str
    allows_stopping: bool
    """Whether a drive may end here: public, and neither a tunnel nor a fast carriageway."""
    is_service_road: bool
    geometry: shapely.Geometry


@dataclass(slots=True)
class Address:
    house_number: str
    street: str
    town: str
    postcode: str
    geometry: shapely.Geometry


@dataclass(slots=True)
class Place:
    place_id: str
    name: str
    aliases: tuple[str, ...]
    category: Category
    settlement_type: str
    address: Address
    geometry: shapely.Geometry


@dataclass
class MapData:
    """Every geometry is in the metres of `project_to_metres`. An address is a point."""

    roads: list[Road] = field(default_factory=list)
    addresses: list[Address] = field(default_factory=list)
    places: list[Place] = field(default_factory=list)
    car_parks: list[shapely.Geometry] = field(default_factory=list)


def read_map_data(extract_paths: Sequence[Path]) -> MapData:
    reader = _ExtractReader()
    for extract_path in extract_paths:
        reader.read_extract(extract_path)
    return reader.finish_map_data()


class _ExtractReader:
    def __init__(self) -> None:
        self._factory = osmium.geom.WKBFactory()
        self._map_data = MapData()
        self._place_ids: set[str] = set()

    def read_extract(self, extract_path: Path) -> None:
        processor = (
            osmium.FileProcessor(extract_path)
            .with_areas(KeyFilter(*PLACE_KEYS, *ADDRESS_KEYS))
            .with_filter(EntityFilter(NODE | WAY | AREA))
            .with_filter(KeyFilter("highway").enable_for(WAY))
            .with_filter(KeyFilter(*PLACE_KEYS, *ADDRESS_KEYS).enable_for(NODE | AREA))
        )
        for entity in processor:
            if isinstance(entity, Way):
                self._add_road(entity)
            elif isinstance(entity, Node | Area):
                self._add_location(entity)

    def finish_map_data(self) -> MapData:
        data = self._map_data
        records: list[Road | Place | Address] = [*data.roads, *data.places, *data.addresses]
        projected = shapely.transform([record.geometry for record in records], project_to_metres)
        for record, geometry in zip(records, projected, strict=True):
            record.geometry = geometry
        data.car_parks = list(shapely.transform(data.car_parks, project_to_metres))
        return data

    def _create_geometry(self, entity: Node | Way | Area) -> shapely.Geometry | None:
        """Return None where clipping the extract has left `entity` incomplete."""
        try:
            if isinstance(entity, Node):
                return shapely.from_wkb(self._factory.create_point(entity.location))
            if isinstance(entity, Way):
                return shapely.from_wkb(self._factory.create_linestring(entity))
            return shapely.from_wkb(self._factory.create_multipolygon(entity))
        except (osmium.InvalidLocationError, RuntimeError):
            return None

    def _add_road(self, way: Way) -> None:
        if way.tags["highway"] not in STREET_HIGHWAYS:
            return
        if geometry := self._create_geometry(way):
            tags = dict(way.tags)
            road = Road(
                way_id=way.id,
                name=tags.get("name", ""),
                aliases=_get_aliases(tags),
                postcode=format_postcode(tags.get("postal_code", "")),
                allows_stopping=_allows_stopping(tags),
                is_service_road=tags["highway"] == "service",
                geometry=geometry,
            )
            self._map_data.roads.append(road)

    def _add_location(self, entity: Node | Area) -> None:
        geometry = self._create_geometry(entity)
        if not geometry:
            return
        osm_tags = entity.tags
        address = _read_address(osm_tags, shapely.centroid(geometry))
        if address.house_number or address.postcode:
            self._map_data.addresses.append(address)
        # Most entities are plain addresses, and copying every tag is slow.
        if any(key in osm_tags for key in PLACE_KEYS):
            self._add_place(_get_place_id(entity), dict(osm_tags), address, geometry)

    def _add_place(
        self, place_id: str, tags: dict[str, str], address: Address, geometry: shapely.Geometry
    ) -> None:
        if place_id in self._place_ids:
            return
        self._place_ids.add(place_id)

        if tags.get("amenity") == "parking":
            if not _is_public(tags):
                return
            self._map_data.car_parks.append(geometry)

        category = find_category(tags)
        name = tags.get("name") or tags.get("brand")
        if category and not name and _has_evidence_of_public_use(tags):
            name = category.default_name
        if not (category and name):
            category, name = NAMED_HOUSE, tags.get("addr:housename")
        if name:
            aliases, settlement_type = _get_aliases(tags), tags.get("place", "")
            self._map_data.places.append(
                Place(place_id, name, aliases, category, settlement_type, address, geometry)
            )


def _get_place_id(entity: Node | Area) -> str:
    if isinstance(entity, Node):
        return f"node:{entity.id}"
    return f"{'way' if entity.from_way() else 'relation'}:{entity.orig_id()}"


def _read_address(tags: TagList, point: shapely.Geometry) -> Address:
    return Address(
        house_number=tags.get("addr:housenumber") or "",
        street=sys.intern(tags.get("addr:street") or tags.get("addr:place") or ""),
        town=sys.intern(tags.get("addr:city") or ""),
        postcode=sys.intern(format_postcode(tags.get("addr:postcode") or "")),
        geometry=point,
    )


def _get_aliases(tags: dict[str, str]) -> tuple[str, ...]:
    return tuple(alias for key in ALIAS_KEYS if key in tags for alias in tags[key].split(";"))


def _is_public(tags: dict[str, str]) -> bool:
    access_keys = ("motorcar", "motor_vehicle", "vehicle", "access")
    return next((tags[key] for key in access_keys if key in tags), "yes") in PUBLIC_ACCESS_VALUES


def _has_evidence_of_public_use(tags: dict[str, str]) -> bool:
    """Most car parks with neither a name nor an access tag belong to flats and offices."""
    is_unspecified = tags.get("amenity") == "parking" and not tags.keys() & {"access", "fee"}
    return _is_public(tags) and not is_unspecified


def _allows_stopping(tags: dict[str, str]) -> bool:
    is_fast_carriageway = tags.get("oneway") == "yes" and (
        tags["highway"] == "trunk" or tags.get("maxspeed") == "70 mph"
    )
    return (
        tags["highway"] in DRIVABLE_HIGHWAYS
        and _is_public(tags)
        and not is_fast_carriageway
        and tags.get("service") not in {"driveway", "drive-through", "emergency_access"}
        and tags.get("junction") != "roundabout"
        and not tags.keys() & {"tunnel", "bridge", "area"}
    )
