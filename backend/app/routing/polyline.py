"""The encoded polyline format at precision 6, for `(lat, lng)` rows. The codec takes lng first."""

import numpy as np
from pypolyline import cutil

from app.road_data.arrays import FloatArray

PRECISION = 6


def encode_polyline(coordinates: FloatArray) -> str:
    # The codec rounds halves away from zero, and callers compare points that NumPy has rounded.
    lng_lats = coordinates.take((1, 0), axis=1).round(PRECISION)
    return cutil.encode_coordinates(lng_lats, PRECISION).decode()


def decode_polyline(polyline: str) -> FloatArray:
    """Raises ValueError if `polyline` is malformed."""
    try:
        coordinates = np.array(cutil.decode_polyline(polyline, PRECISION)).reshape(-1, 2)[:, ::-1]
    except RuntimeError:
        raise ValueError("polyline is malformed or has a coordinate out of range") from None
    # The codec accepts text that ends in the middle of a number.
    if not polyline or encode_polyline(coordinates) != polyline:
        raise ValueError("polyline is empty or truncated")
    return coordinates
