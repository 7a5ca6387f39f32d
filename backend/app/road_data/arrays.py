"""Array types, and index arithmetic for tables whose rows have different lengths."""

from collections.abc import Mapping

import numpy as np
from numpy.typing import NDArray

type FloatArray = NDArray[np.float64]
type IndexArray = NDArray[np.integer]
type BoolArray = NDArray[np.bool_]


def expand_counts(counts: IndexArray) -> tuple[IndexArray, IndexArray]:
    """Return each item's group and its rank within the group: [2, 1] gives [0, 0, 1], [0, 1, 0]."""
    groups = np.arange(len(counts)).repeat(counts)
    return groups, np.arange(len(groups)) - (counts.cumsum() - counts)[groups]


def convert_counts_to_offsets(counts: IndexArray) -> NDArray[np.int64]:
    return np.concatenate(([0], np.cumsum(counts, dtype=np.int64)))


def sort_distinct(values: IndexArray) -> IndexArray:
    """Return what `np.unique` does. Its hash table is several times slower than this sort."""
    values = np.sort(values)
    return values[np.diff(values, prepend=values[:1] - 1) != 0]


def look_up_values(values_by_id: Mapping[int, int], ids: IndexArray) -> IndexArray:
    """Return the value for each id, or 0."""
    if not values_by_id:
        return np.zeros(len(ids), dtype=np.int32)
    keys, values = np.array(sorted(values_by_id.items())).T
    indexes = np.minimum(keys.searchsorted(ids), len(keys) - 1)
    found_values: IndexArray = np.where(keys[indexes] == ids, values[indexes], 0)
    return found_values.astype(np.int32)
