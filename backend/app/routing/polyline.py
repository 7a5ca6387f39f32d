"""The encoded polyline format at precision 6, vectorised for routes of thousands of points."""

import numpy as np

from app.road_data.geometry import FloatArray

SCALE = 1e6
CHARACTER_OFFSET = 63
CONTINUATION_BIT = 0x20
CHUNK_MASK = 0x1F
CHUNK_SHIFTS = np.arange(0, 30, 5)  # Six chunks hold any difference of longitude.


def encode_polyline(coordinates: FloatArray) -> str:
    values = np.rint(coordinates * SCALE).astype(np.int32).ravel()
    values[2:] -= values[:-2].copy()
    values = (values << 1) ^ (values >> 31)
    # Row `i` holds chunk `i` of every value, because NumPy is quickest along long rows.
    remainders = values >> CHUNK_SHIFTS[:, None].astype(np.int32)
    chunks = (remainders & CHUNK_MASK).astype(np.uint8) + CHARACTER_OFFSET
    is_used = remainders > 0
    chunks[:-1] += is_used[1:] * np.uint8(CONTINUATION_BIT)
    is_used[0] = True
    return chunks.T[is_used.T].tobytes().decode()


def decode_polyline(polyline: str) -> FloatArray:
    """Return `(lat, lng)` rows. Raises ValueError if `polyline` is malformed."""
    chunks = np.frombuffer(polyline.encode(), dtype=np.uint8).astype(np.int64) - CHARACTER_OFFSET
    if len(chunks) == 0 or chunks.min() < 0 or chunks.max() >= 2 * CONTINUATION_BIT:
        raise ValueError("polyline is empty or has a character outside '?' to '~'")
    ends = np.flatnonzero(chunks < CONTINUATION_BIT) + 1
    lengths = np.diff(ends, prepend=0)
    if chunks[-1] >= CONTINUATION_BIT or len(ends) % 2 or lengths.max() > len(CHUNK_SHIFTS):
        raise ValueError("polyline is not a whole number of coordinate pairs")
    starts = ends - lengths
    shifts = CHUNK_SHIFTS[np.arange(len(chunks)) - starts.repeat(lengths)]
    values = np.add.reduceat((chunks & CHUNK_MASK) << shifts, starts)
    coordinates: FloatArray = ((values >> 1) ^ -(values & 1)).reshape(-1, 2).cumsum(axis=0) / SCALE
    if (np.abs(coordinates) > (90, 180)).any():
        raise ValueError("polyline has a coordinate outside the range of latitude or longitude")
    return coordinates
