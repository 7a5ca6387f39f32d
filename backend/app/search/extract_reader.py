"""Reads the roads, addresses and places that search needs from OSM extracts."""

import sys
from collections.abc import Sequence
from pathlib import Path

import numpy as np
import osmium
import shapely
from osmium.filter import EntityFilter, KeyFilter
from osmium.osm import AREA, NODE, WAY, Area, Node, TagList, Way

from app.road_data.tags import (
    PUBLIC_ACCESS,
    get_access_values,
    is_drivable,
    is_roundabout,
    parse_signed_ref,
)
from app.search.categories import NAMED_BUILDING, NAMED_HOUSE, find_category
from app.search.map_data import Address, CarPark, MapData, Place, Road
from app.search.normalization import format_postcode
from app.search.projection import project_to_meters

STOPPING_HIGHWAYS = frozenset(
    {"trunk", "primary", "secondary", "tertiary", "unclassified", "residential", "living_street",
     "service"}
)  # fmt: skip
STREET_HIGHWAYS = STOPPING_HIGHWAYS | {"pedestrian", "track"}
VISITOR_ACCESS = PUBLIC_ACCESS | {"customers", "destination"}
ALIAS_KEYS = ("name:en", "name:cy", "name:gd", "alt_name", "short_name", "official_name", "brand")
PLACE_KEYS = ("name", "amenity", "addr:housename")
ADDRESS_KEYS = ("addr:housenumber", "addr:postcode")
GEOMETRY_BATCH_SIZE = 10_000


def read_map_data(extract_paths: Sequence[Path]) -> MapData:
    reader = _ExtractReader()
    for extract_path in extract_paths:
        reader.read_extract(extract_path)
    return reader.map_data


class _ExtractReader:
    def __init__(self) -> None:
        self.map_data = MapData()
        self._factory = osmium.geom.WKBFactory()
        self._place_ids: set[str] = set()
        self._pending_records: list[tuple[Road | Address | Place | CarPark, bytes]] = []

    def read_extract(self, extract_path: Path) -> None:
        way_filter = KeyFilter("highway")
        way_filter.enable_for(WAY)
        location_filter = KeyFilter(*PLACE_KEYS, *ADDRESS_KEYS)
        location_filter.enable_for(NODE | AREA)
        processor = (
            osmium.FileProcessor(extract_path)
            .with_areas(KeyFilter(*PLACE_KEYS, *ADDRESS_KEYS))
            .with_filter(EntityFilter(NODE | WAY | AREA))
            .with_filter(way_filter)
            .with_filter(location_filter)
        )
        for entity in processor:
            if isinstance(entity, Way):
                self._add_road(entity)
            elif isinstance(entity, Node | Area):
                self._add_location(entity)
            if len(self._pending_records) >= GEOMETRY_BATCH_SIZE:
                self._assign_geometries()
        self._assign_geometries()

    def _assign_geometries(self) -> None:
        """Shapely is several times faster on a batch than on single geometries."""
        wkbs = np.array([wkb for _, wkb in self._pending_records], dtype=object)
        geometries = shapely.transform(shapely.from_wkb(wkbs), project_to_meters)
        centroids = shapely.centroid(geometries)
        positions = zip(
            shapely.get_x(centroids).tolist(), shapely.get_y(centroids).tolist(), strict=True
        )
        for (record, _), geometry, position in zip(
            self._pending_records, geometries, positions, strict=True
        ):
            if isinstance(record, Address):
                record.position = position
            else:
                record.geometry = geometry
        self._pending_records.clear()

    def _create_wkb(self, entity: Node | Way | Area) -> bytes | None:
        """Return None where clipping the extract has left `entity` incomplete."""
        try:
            if isinstance(entity, Node):
                return bytes.fromhex(self._factory.create_point(entity.location))
            if isinstance(entity, Way):
                return bytes.fromhex(self._factory.create_linestring(entity))
            return bytes.fromhex(self._factory.create_multipolygon(entity))
        except (osmium.InvalidLocationError, RuntimeError):
            return None

    def _add_road(self, way: Way) -> None:
        if way.tags["highway"] not in STREET_HIGHWAYS or not (wkb := self._create_wkb(way)):
            return
        tags = dict(way.tags)
        # The paved grounds of an attraction are indexed as that attraction.
        is_place = way.is_closed() and find_category(tags) is not None
        road = Road(
            way_id=way.id,
            name="" if is_place else tags.get("name", ""),
            ref=parse_signed_ref(tags),
            aliases=_get_aliases(tags),
            postcode=format_postcode(tags.get("postal_code", "")),
            allows_stopping=_allows_stopping(tags),
            is_service_road=tags["highway"] == "service",
        )
        self.map_data.roads.append(road)
        self._pending_records.append((road, wkb))

    def _add_location(self, entity: Node | Area) -> None:
        if not (wkb := self._create_wkb(entity)):
            return
        osm_tags = entity.tags
        address = _read_address(osm_tags)
        self._pending_records.append((address, wkb))
        if address.house_number or address.street or address.postcode:
            self.map_data.addresses.append(address)
        # Most entities are plain addresses, and copying every tag is slow.
        if any(map(osm_tags.get, PLACE_KEYS)):
            self._add_place(_get_place_id(entity), dict(osm_tags), address, wkb)

    def _add_place(self, place_id: str, tags: dict[str, str], address: Address, wkb: bytes) -> None:
        # Neighbouring extracts overlap.
        if place_id in self._place_ids:
            return
        self._place_ids.add(place_id)

        if tags.get("amenity") == "parking":
            if not _is_public(tags):
                return
            car_park = CarPark()
            self.map_data.car_parks.append(car_park)
            self._pending_records.append((car_park, wkb))

        category = find_category(tags)
        name = tags.get("name") or tags.get("brand")
        if category and not name and _has_evidence_of_public_use(tags):
            name = category.default_name
        if not (category and name):
            category, name = NAMED_HOUSE, tags.get("addr:housename")
        # Some mappers put a house number in the name.
        if name and not (name.isdigit() and category in {NAMED_HOUSE, NAMED_BUILDING}):
            place = Place(
                place_id=place_id,
                name=name,
                aliases=_get_aliases(tags),
                category=category,
                is_notable="wikidata" in tags or tags.get("emergency") == "yes",
                settlement_type=tags.get("place", ""),
                address=address,
            )
            self.map_data.places.append(place)
            self._pending_records.append((place, wkb))


def _get_place_id(entity: Node | Area) -> str:
    if isinstance(entity, Node):
        return f"node:{entity.id}"
    return f"{'way' if entity.from_way() else 'relation'}:{entity.orig_id()}"


def _read_address(tags: TagList) -> Address:
    return Address(
        house_number=tags.get("addr:housenumber") or "",
        street=sys.intern(tags.get("addr:street") or tags.get("addr:place") or ""),
        town=sys.intern(tags.get("addr:city") or ""),
        postcode=sys.intern(format_postcode(tags.get("addr:postcode") or "")),
    )


def _get_aliases(tags: dict[str, str]) -> tuple[str, ...]:
    return tuple(alias for key in ALIAS_KEYS if key in tags for alias in tags[key].split(";"))


def _is_public(tags: dict[str, str]) -> bool:
    values = get_access_values(tags)
    return not values or bool(values & VISITOR_ACCESS)


def _has_evidence_of_public_use(tags: dict[str, str]) -> bool:
    """Most car parks with neither a name nor an access tag belong to flats and offices."""
    is_unspecified = tags.get("amenity") == "parking" and not tags.keys() & {"access", "fee"}
    return _is_public(tags) and not is_unspecified


def _allows_stopping(tags: dict[str, str]) -> bool:
    is_fast_carriageway = tags.get("oneway") == "yes" and (
        tags["highway"] == "trunk" or tags.get("maxspeed") == "70 mph"
    )
    return (
        tags["highway"] in STOPPING_HIGHWAYS
        and is_drivable(tags)
        and _is_public(tags)
        and not is_fast_carriageway
        and tags.get("service") not in {"driveway", "drive-through"}
        and not is_roundabout(tags)
        and tags.get("tunnel", "no") == tags.get("bridge", "no") == "no"
    )
