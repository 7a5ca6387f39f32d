"""The roads, addresses and places that are read from the extracts.

Every geometry is in the metres of `project_to_meters`.
"""

import math
from collections.abc import Sequence
from dataclasses import dataclass, field

import numpy as np
import shapely

from app.search.categories import Category
from app.search.projection import Coordinates

EMPTY_GEOMETRY = shapely.Point()


@dataclass(slots=True)
class Road:
    way_id: int
    name: str
    ref: str
    """The signed number, such as A3020."""
    aliases: tuple[str, ...]
    postcode: str
    allows_stopping: bool
    """Whether a drive may end here: public, and neither a tunnel nor a fast carriageway."""
    is_service_road: bool
    geometry: shapely.Geometry = EMPTY_GEOMETRY


@dataclass(slots=True)
class Address:
    house_number: str
    street: str
    town: str
    postcode: str
    position: tuple[float, float] = (math.nan, math.nan)


def get_positions(addresses: Sequence[Address]) -> Coordinates:
    return np.array([address.position for address in addresses]).reshape(-1, 2)


@dataclass(slots=True)
class Place:
    place_id: str
    name: str
    aliases: tuple[str, ...]
    category: Category
    is_notable: bool
    settlement_type: str
    address: Address
    geometry: shapely.Geometry = EMPTY_GEOMETRY


@dataclass(slots=True)
class CarPark:
    geometry: shapely.Geometry = EMPTY_GEOMETRY


@dataclass
class MapData:
    roads: list[Road] = field(default_factory=list)
    addresses: list[Address] = field(default_factory=list)
    places: list[Place] = field(default_factory=list)
    car_parks: list[CarPark] = field(default_factory=list)
