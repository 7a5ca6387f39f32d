"""Chooses the point on a road at which a drive to a place should end.

The router starts from the nearest road of any kind, which can be the motorway behind a house or
the lane on the far side of a hospital's grounds.
"""

from collections.abc import Sequence

import numpy as np
import shapely

from app.search.map_data import MapData, Place
from app.search.projection import Coordinates

MAX_ROAD_DISTANCE_M = 2000
MAX_OWN_STREET_DISTANCE_M = 80
MIN_GROUNDS_AREA_M2 = 2000
MAX_CAR_PARK_GAP_M = 20


class RoadSnapper:
    def __init__(self, lines: Sequence[shapely.Geometry], max_distance_m: float) -> None:
        self._tree = shapely.STRtree(lines)
        self._max_distance_m = max_distance_m

    def snap_points(self, points: Sequence[shapely.Geometry]) -> Coordinates:
        """Return the nearest position on a line for each point, or NaN where none is in range."""
        point_array = np.array(points, dtype=object)
        point_indexes, line_indexes = self._tree.query_nearest(point_array, all_matches=False)
        links = shapely.shortest_line(
            self._tree.geometries[line_indexes], point_array[point_indexes]
        )
        is_in_range = shapely.length(links) <= self._max_distance_m
        positions = np.full((len(points), 2), np.nan)
        positions[point_indexes[is_in_range]] = shapely.get_coordinates(links[is_in_range])[::2]
        return positions


class ArrivalPointFinder:
    def __init__(self, map_data: MapData) -> None:
        roads = [road for road in map_data.roads if road.allows_stopping]
        self.any_road = RoadSnapper([road.geometry for road in roads], MAX_ROAD_DISTANCE_M)
        self.public_street = RoadSnapper(
            [road.geometry for road in roads if not road.is_service_road], MAX_ROAD_DISTANCE_M
        )
        self._car_parks = shapely.STRtree([car_park.geometry for car_park in map_data.car_parks])

    def find_car_park(self, place: Place) -> shapely.Geometry | None:
        """Return a point in the largest public car park in or beside a large place."""
        if shapely.area(place.geometry) < MIN_GROUNDS_AREA_M2:
            return None
        indexes = self._car_parks.query(place.geometry, "dwithin", MAX_CAR_PARK_GAP_M)
        car_parks: list[shapely.Geometry] = list(self._car_parks.geometries[indexes])
        largest = max(car_parks, key=shapely.area, default=None)
        return shapely.point_on_surface(largest)
