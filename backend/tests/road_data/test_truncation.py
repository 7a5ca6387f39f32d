import osmium
import pytest
from osmium.osm import mutable

from app.road_data.errors import RoadDataImportError
from app.road_data.osm_reader import read_extracts

# Osmium writes 8,000 objects a block, so the ways span two blocks.
ROAD_COUNT = 8_100
BLOB_SIZE_FIELD_KEY = 0x18


def write_extract(output_path, outline_count):
    """Write roads of two nodes each, then untagged ways and the relation that they outline."""
    way_count = ROAD_COUNT + outline_count
    with osmium.SimpleWriter(output_path) as writer:
        for node_id in range(2, 2 * way_count + 2):
            writer.add_node(mutable.Node(id=node_id, location=(-1, 52 + node_id / 1e5)))
        for way_id in range(1, way_count + 1):
            tags = {"highway": "residential"} if way_id <= ROAD_COUNT else {}
            writer.add_way(mutable.Way(id=way_id, nodes=[2 * way_id, 2 * way_id + 1], tags=tags))
        members = [("w", way_id, "outer") for way_id in range(ROAD_COUNT + 1, way_count + 1)]
        writer.add_relation(mutable.Relation(id=1, members=members, tags={"type": "multipolygon"}))
    return output_path


def drop_last_blocks(extract_path, block_count):
    """A block is a four-byte header size, a header that ends with the blob's size, and the blob."""
    content, ends = extract_path.read_bytes(), [0]
    while ends[-1] < len(content):
        header_start = ends[-1] + 4
        header_end = header_start + int.from_bytes(content[ends[-1] : header_start])
        varint = content[header_start:header_end].partition(bytes([BLOB_SIZE_FIELD_KEY]))[2]
        ends.append(header_end + sum((byte & 0x7F) << 7 * i for i, byte in enumerate(varint)))
    extract_path.write_bytes(content[: ends[-1 - block_count]])


@pytest.mark.parametrize("block_count", [1, 2], ids=["relations", "relations_and_last_ways"])
def test_extract_cut_between_two_blocks_is_refused(tmp_path, block_count):
    extract_path = write_extract(tmp_path / "map.osm.pbf", outline_count=50)
    drop_last_blocks(extract_path, block_count)

    with pytest.raises(RoadDataImportError, match=r"map\.osm\.pbf is truncated"):
        read_extracts([extract_path])


def test_complete_extract_with_untagged_ways_is_accepted(tmp_path):
    extract_path = write_extract(tmp_path / "map.osm.pbf", outline_count=50)

    assert len(read_extracts([extract_path]).way_ids) == ROAD_COUNT


def test_extract_of_roads_alone_is_accepted(tmp_path):
    extract_path = write_extract(tmp_path / "map.osm.pbf", outline_count=0)
    drop_last_blocks(extract_path, 1)

    assert len(read_extracts([extract_path]).way_ids) == ROAD_COUNT
