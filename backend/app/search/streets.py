"""Groups road segments into streets, and attaches each address to its street."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field

import numpy as np
import shapely
from scipy.sparse import coo_array
from scipy.sparse.csgraph import connected_components

from app.search.localities import LocalityFinder
from app.search.map_data import Address, MapData, Road, get_positions
from app.search.normalization import normalize_text

# Roundabouts and pedestrian stretches interrupt a street without ending it.
MAX_STREET_GAP_M = 250


@dataclass
class Street:
    """A street without roads is a terrace or an estate that only its addresses name."""

    roads: list[Road] = field(default_factory=list)
    addresses: list[Address] = field(default_factory=list)

    @property
    def name(self) -> str:
        return self.roads[0].name if self.roads else self.addresses[0].street

    def find_central_point(self) -> shapely.Geometry:
        """Return the point of the street that is nearest to its centre of mass."""
        parts = [road.geometry for road in self.roads] or [
            shapely.MultiPoint(get_positions(self.addresses))
        ]
        collection = shapely.geometrycollections(parts)
        return shapely.get_point(shapely.shortest_line(collection, shapely.centroid(collection)), 0)


def group_streets(map_data: MapData) -> Iterator[Street]:
    groups_by_name: dict[str, Street] = defaultdict(Street)
    for road in map_data.roads:
        groups_by_name[get_street_key(road.name)].roads.append(road)
    for address in map_data.addresses:
        groups_by_name[get_street_key(address.street)].addresses.append(address)
    groups_by_name.pop("", None)
    for group in groups_by_name.values():
        yield from _split_by_proximity(group.roads, group.addresses)


def group_numbered_roads(roads: Sequence[Road], locality_finder: LocalityFinder) -> list[Street]:
    """Return one stretch of each numbered road for every locality where a drive can end."""
    numbered = [road for road in roads if road.ref and road.allows_stopping]
    centers = shapely.get_coordinates(shapely.centroid([road.geometry for road in numbered]))
    stretches: dict[tuple[str, str, str], Street] = defaultdict(Street)
    for road, locality in zip(numbered, locality_finder.find_localities(centers), strict=True):
        stretches[road.ref, locality.district, locality.town].roads.append(road)
    return list(stretches.values())


def get_street_key(name: str) -> str:
    """Return one key for "St. Mary's Road" and "Saint Marys Road"."""
    return normalize_text(name).replace("saint ", "st ")


def _split_by_proximity(roads: Sequence[Road], addresses: Sequence[Address]) -> list[Street]:
    lines = [road.geometry for road in roads]
    points = np.asarray(shapely.points(get_positions(addresses)))
    address_indexes, road_indexes = shapely.STRtree(lines).query_nearest(
        points, max_distance=MAX_STREET_GAP_M, all_matches=False
    )
    is_detached = np.ones(len(points), dtype=bool)
    is_detached[address_indexes] = False

    road_labels = _label_clusters(lines)
    streets: dict[int, Street] = defaultdict(Street)
    for road, label in zip(roads, road_labels, strict=True):
        streets[label].roads.append(road)
    for address_index, road_index in zip(address_indexes, road_indexes, strict=True):
        streets[road_labels[road_index]].addresses.append(addresses[address_index])
    detached_labels = _label_clusters(list(points[is_detached]))
    for address_index, label in zip(
        np.flatnonzero(is_detached).tolist(), detached_labels, strict=True
    ):
        streets[len(roads) + label].addresses.append(addresses[address_index])
    return list(streets.values())


def _label_clusters(geometries: Sequence[shapely.Geometry]) -> list[int]:
    """Return a label for each geometry, shared by those that a chain of short gaps connects."""
    count = len(geometries)
    if count < 2:
        return [0] * count
    rows, columns = shapely.STRtree(geometries).query(geometries, "dwithin", MAX_STREET_GAP_M)
    if len(rows) == count**2:
        return [0] * count
    adjacency = coo_array((np.ones(len(rows)), (rows, columns)), shape=(count, count))
    labels: list[int] = connected_components(adjacency, directed=False)[1].tolist()
    return labels
