"""Names the district and town of a position from the settlements around it.

Extracts rarely hold complete boundaries, so each settlement is given a typical radius instead.
"""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass

import numpy as np
import shapely
from scipy.spatial import KDTree

from app.search.extract_reader import Place
from app.search.projection import Coordinates

TOWN_RADII_M = {"city": 9000, "town": 3500}
DISTRICT_RADII_M = {"village": 1800, "suburb": 1400, "hamlet": 600, "neighbourhood": 500}
# Beyond its radius a settlement still names a position that has no other, and stays searchable.
MAX_RELATIVE_DISTANCE = 3.0


@dataclass(frozen=True, slots=True)
class Locality:
    district: str
    town: str
    nearby_names: tuple[str, ...]
    """Settlements by which a driver might describe the position."""

    def format_label(self, postal_town: str = "") -> str:
        return join_address_parts(self.district, postal_town or self.town)


def join_address_parts(*parts: str) -> str:
    return ", ".join(dict.fromkeys(part for part in parts if part))


class LocalityFinder:
    def __init__(self, places: Sequence[Place]) -> None:
        self._settlements: dict[str, tuple[list[str], KDTree]] = {}
        for settlement_type in TOWN_RADII_M | DISTRICT_RADII_M:
            members = [place for place in places if place.settlement_type == settlement_type]
            if members:
                centres = shapely.centroid([place.geometry for place in members])
                names = [place.name for place in members]
                self._settlements[settlement_type] = names, KDTree(shapely.get_coordinates(centres))

    def find_localities(self, positions: Coordinates) -> list[Locality]:
        towns = self._find_nearest(positions, TOWN_RADII_M)
        districts = self._find_nearest(positions, DISTRICT_RADII_M)
        return [_choose_locality(*nearest) for nearest in zip(districts, towns, strict=True)]

    def _find_nearest(
        self, positions: Coordinates, radii_m: Mapping[str, int]
    ) -> list[list[tuple[float, str]]]:
        """Return, for each position, its two nearest settlements as (distance / radius, name)."""
        nearest: list[list[tuple[float, str]]] = [[] for _ in positions]
        for settlement_type in radii_m.keys() & self._settlements.keys():
            names, tree = self._settlements[settlement_type]
            distances_m, indexes = tree.query(positions, k=[1, 2])
            ratios = np.asarray(distances_m) / radii_m[settlement_type]
            for row, column in np.argwhere(ratios <= MAX_RELATIVE_DISTANCE).tolist():
                nearest[row].append((float(ratios[row, column]), names[indexes[row, column]]))
        return [sorted(settlements)[:2] for settlements in nearest]


def _choose_locality(
    districts: Sequence[tuple[float, str]], towns: Sequence[tuple[float, str]]
) -> Locality:
    district_ratio, district = districts[0] if districts else (np.inf, "")
    town_ratio, town = towns[0] if towns else (np.inf, "")
    max_ratio = max(1.0, min(district_ratio, town_ratio))
    runners_up = [name for ratio, name in (*districts[1:], *towns[1:]) if ratio <= 1]
    district = district if district_ratio <= max_ratio else ""
    return Locality(
        district=district,
        town=town if town_ratio <= max_ratio else "",
        nearby_names=(district, town, *runners_up),
    )
