"""A sinusoidal projection to metres. Within the UK it distorts short distances by under 7%."""

import numpy as np
from numpy.typing import NDArray

from app.road_data.geometry import METERS_PER_DEGREE

type Coordinates = NDArray[np.float64]
"""One row for each point."""


def project_to_meters(lng_lat: Coordinates) -> Coordinates:
    lng, lat = lng_lat.T
    return np.column_stack([lng * np.cos(np.radians(lat)), lat]) * METERS_PER_DEGREE


def project_to_degrees(east_north: Coordinates) -> Coordinates:
    scaled_lng, lat = east_north.T / METERS_PER_DEGREE
    return np.column_stack([scaled_lng / np.cos(np.radians(lat)), lat])
