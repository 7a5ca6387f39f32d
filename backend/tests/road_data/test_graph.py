import numpy as np
import osmium
import pytest

from app.road_data.codes import SegmentFlag
from app.road_data.errors import RoadDataImportError
from app.road_data.geometry import compute_distances_m
from app.road_data.graph_builder import build_road_graph
from app.road_data.osm_reader import read_extracts
from app.road_data.spatial_index import find_road_positions
from dev.network_builder import FIRST_NODE_ID
from tests.road_networks import (
    Network,
    create_crossroads,
    create_dual_carriageway,
    get_point,
    plan_trip,
)


@pytest.fixture
def build_graph(tmp_path):
    def build_graph(network):
        return build_road_graph(read_extracts([network.write_extract(tmp_path / "map.osm.pbf")]))

    return build_graph


def has_dual_carriageway(graph):
    return bool((graph.segments.flags & SegmentFlag.DUAL_CARRIAGEWAY).any())


def test_opposite_one_way_roads_are_a_dual_carriageway(build_graph):
    assert has_dual_carriageway(build_graph(create_dual_carriageway()))


def test_carriageways_with_one_name_pair_when_only_one_has_a_number(build_graph):
    tags = {"oneway": "yes", "name": "Bypass"}
    network = Network().add_way("primary", (0, 10), (1000, 10), ref="A1", **tags)
    network.add_way("primary", (1000, -10), (0, -10), **tags)

    assert has_dual_carriageway(build_graph(network))


def test_lone_one_way_road_is_not_a_dual_carriageway(build_graph):
    network = Network().add_way("primary", (0, 0), (1000, 0), oneway="yes", ref="A1")

    assert not has_dual_carriageway(build_graph(network))


def test_split_of_150_m_is_not_a_dual_carriageway(build_graph):
    network = Network()
    network.add_way("primary", (0, 0), (75, 6), (150, 0), oneway="yes", ref="A1")
    network.add_way("primary", (150, 0), (75, -6), (0, 0), oneway="yes", ref="A1")

    assert not has_dual_carriageway(build_graph(network))


def test_overlapping_ways_give_one_edge(build_graph):
    network = Network().add_way("primary", (0, 0), (100, 0)).add_way("primary", (100, 0), (0, 0))

    assert len(build_graph(network).edges.nodes) == 1


def test_closed_way_with_one_junction_is_drivable(import_network):
    network = Network().add_way("residential", (-300, 0), (0, 0))
    network.add_way("residential", (0, 0), (100, 100), (200, 0), (100, -100), (0, 0), oneway="yes")

    route = plan_trip(import_network(network), (-200, 0), (50, -50))

    assert route.distance_m == pytest.approx(200 + 3.5 * 141.4, abs=3)


def test_long_straight_road_is_found_between_its_nodes(build_graph):
    graph = build_graph(Network().add_way("primary", (0, 0), (8000, 8000)))
    point = get_point((3000, 3020))

    [nearest, _] = find_road_positions(graph, point.lat, point.lng, 20)

    assert nearest.distance_m == pytest.approx(14.1, abs=0.5)


def test_spatial_index_finds_every_edge_that_a_full_scan_does(island_road_data):
    graph = island_road_data.graph
    for center in np.random.default_rng(1).choice(graph.edges.coordinates, 30):
        points = np.flatnonzero(compute_distances_m(center, graph.edges.coordinates) <= 199)
        expected_edges = set(graph.edges.point_offsets.searchsorted(points, side="right") - 1)

        positions = find_road_positions(graph, *center, 200)

        assert expected_edges <= {graph.segments.edge[position.segment] for position in positions}


def test_way_is_split_where_a_clipped_extract_lacks_a_node(tmp_path):
    network = Network().add_way("primary", (0, 0), (100, 0), (200, 0), (300, 0), (400, 0))
    clipped_path = tmp_path / "clipped.osm.pbf"
    complete_path = network.write_extract(tmp_path / "complete.osm.pbf")
    node_filter = osmium.filter.IdFilter(FIRST_NODE_ID + index for index in (0, 1, 3, 4))
    node_filter.enable_for(osmium.osm.NODE)
    with osmium.SimpleWriter(clipped_path) as writer:
        osmium.apply(complete_path, node_filter, writer)

    graph = build_road_graph(read_extracts([clipped_path]))

    assert graph.segments.length_m == pytest.approx([100] * 4, abs=0.5)


def test_overlapping_extracts_give_the_same_graph_as_one(tmp_path):
    extract_path = create_crossroads().write_extract(tmp_path / "map.osm.pbf")

    graph = build_road_graph(read_extracts([extract_path, extract_path]))

    assert len(graph.edges.nodes) == 4


def test_extracts_that_reuse_node_ids_are_refused(tmp_path):
    first_path = create_crossroads().write_extract(tmp_path / "first.osm.pbf")
    distant = Network().add_way("primary", (9000, 0), (9500, 0))
    roads = read_extracts([first_path, distant.write_extract(tmp_path / "second.osm.pbf")])

    with pytest.raises(RoadDataImportError, match="renumbered ids"):
        build_road_graph(roads)
