"""Names the district and town of a position from the settlements around it.

Extracts rarely hold complete boundaries, so each settlement is given a typical radius instead.
"""

import math
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import NamedTuple

import numpy as np
import shapely
from scipy.spatial import KDTree

from app.search.map_data import Place
from app.search.projection import Coordinates

TOWN_RADII_M = {"city": 9000, "town": 3500}
DISTRICT_RADII_M = {"village": 1800, "suburb": 1400, "hamlet": 600, "neighbourhood": 500}
RURAL_TYPES = frozenset({"village", "hamlet"})
# A town spreads further than a village, so their border lies nearer to the village.
RURAL_DISTANCE_FACTOR = 1.3
# Beyond its radius a settlement still names a position that has no other, and stays searchable.
MAX_RELATIVE_DISTANCE = 3.0


class NearbySettlement(NamedTuple):
    relative_distance: float
    """The distance as a multiple of the settlement's radius."""
    distance_m: float
    name: str
    is_rural: bool


NO_SETTLEMENT = NearbySettlement(math.inf, math.inf, "", is_rural=False)


@dataclass(frozen=True, slots=True)
class Locality:
    district: str
    town: str
    """Empty in the countryside and in villages."""
    nearest_town: str
    nearby_names: tuple[str, ...]
    """Settlements by which a driver might describe the position."""


class LocalityFinder:
    def __init__(self, places: Sequence[Place]) -> None:
        self._settlements: dict[str, tuple[list[str], KDTree]] = {}
        for settlement_type in TOWN_RADII_M | DISTRICT_RADII_M:
            members = [place for place in places if place.settlement_type == settlement_type]
            if members:
                centers = shapely.centroid([place.geometry for place in members])
                names = [place.name for place in members]
                self._settlements[settlement_type] = names, KDTree(shapely.get_coordinates(centers))

    def find_localities(self, positions: Coordinates) -> list[Locality]:
        towns = self._find_nearest(positions, TOWN_RADII_M)
        districts = self._find_nearest(positions, DISTRICT_RADII_M)
        return [_choose_locality(*nearest) for nearest in zip(districts, towns, strict=True)]

    def _find_nearest(
        self, positions: Coordinates, radii_m: Mapping[str, int]
    ) -> list[list[NearbySettlement]]:
        """Return the two relatively nearest settlements to each position."""
        nearest: list[list[NearbySettlement]] = [[] for _ in positions]
        for settlement_type in radii_m.keys() & self._settlements.keys():
            names, tree = self._settlements[settlement_type]
            radius_m, is_rural = radii_m[settlement_type], settlement_type in RURAL_TYPES
            distances_m, indexes = map(np.asarray, tree.query(positions, k=[1, 2]))
            rows, columns = np.nonzero(distances_m <= radius_m * MAX_RELATIVE_DISTANCE)
            for row, distance_m, index in zip(
                rows, distances_m[rows, columns].tolist(), indexes[rows, columns], strict=True
            ):
                nearest[row].append(
                    NearbySettlement(distance_m / radius_m, distance_m, names[index], is_rural)
                )
        return [sorted(settlements)[:2] for settlements in nearest]


def _choose_locality(
    districts: Sequence[NearbySettlement], towns: Sequence[NearbySettlement]
) -> Locality:
    district = districts[0] if districts else NO_SETTLEMENT
    town = towns[0] if towns else NO_SETTLEMENT
    max_relative_distance = max(1.0, min(district.relative_distance, town.relative_distance))
    district_distance_m = district.distance_m * (RURAL_DISTANCE_FACTOR if district.is_rural else 1)
    is_near_town = town.relative_distance <= max_relative_distance
    is_in_district = district.relative_distance <= max_relative_distance and (
        district_distance_m < town.distance_m or not is_near_town
    )
    is_in_town = is_near_town and not (is_in_district and district.is_rural)
    return Locality(
        district=district.name if is_in_district else "",
        town=town.name if is_in_town else "",
        nearest_town=town.name,
        nearby_names=(
            town.name,
            *(other.name for other in (*districts, *towns) if other.relative_distance <= 1),
        ),
    )
