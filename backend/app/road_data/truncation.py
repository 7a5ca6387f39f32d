"""Detects a PBF file that was cut between two blocks, which its format cannot show.

A file holds nodes, then ways, then relations. An untagged node or way exists only as a part of
something later in the file, so a cut leaves such parts with nothing that refers to them.
"""

from collections.abc import Iterator
from itertools import islice
from pathlib import Path

import osmium
from osmium.osm import NODE, RELATION, WAY, Node, Way

# Editing mistakes leave a few such objects in complete data.
MAX_ORPHAN_COUNT = 20


def is_truncated(extract_path: Path) -> bool:
    """Whether the file has no relation, and more orphans than `MAX_ORPHAN_COUNT`."""
    if next(iter(osmium.FileProcessor(extract_path, RELATION)), None) is not None:
        return False
    return next(islice(_iterate_orphan_ids(extract_path), MAX_ORPHAN_COUNT, None), None) is not None


def _iterate_orphan_ids(extract_path: Path) -> Iterator[int]:
    """Yield the untagged ways, then the untagged nodes that are in no way."""
    tracker = osmium.IdTracker()
    for way in osmium.FileProcessor(extract_path, WAY):
        if isinstance(way, Way):
            tracker.add_references(way)
            if not way.tags:
                yield way.id
    way_node_ids = tracker.node_ids()
    for node in osmium.FileProcessor(extract_path, NODE):
        if isinstance(node, Node) and node.id not in way_node_ids and not node.tags:
            yield node.id
