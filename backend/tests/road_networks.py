"""Small road networks for tests, drawn in metres east and north of an origin."""

from datetime import UTC, datetime

import osmium
from osmium.osm import mutable

from app.geo import Point
from app.profiles.schemas import LicenceType
from app.routing.schemas import RouteRequest
from app.routing.service import plan_route
from dev.network_builder import NetworkBuilder, convert_to_point

ORIGIN = Point(lat=52.0, lng=-1.0)
OFF_PEAK_TIME = datetime(2027, 1, 11, 22, tzinfo=UTC)
PEAK_TIME = datetime(2027, 1, 11, 8, tzinfo=UTC)


class Network(NetworkBuilder):
    def __init__(self):
        super().__init__(ORIGIN)
        self._restrictions = []

    def add_way(self, highway, *positions, **tags):
        """Add a road. Two underscores in a tag's name stand for a colon."""
        osm_tags = {key.replace("__", ":"): value for key, value in tags.items()}
        self.add_road(positions, {"highway": highway, **osm_tags})
        return self

    def add_restriction(self, tags, from_name, via, to_name):
        """`via` is the position of a node or the name of a way."""
        self._restrictions.append((tags, from_name, via, to_name))

    def write_extract(self, output_path):
        roads_path = output_path.with_name(f"roads-{output_path.name}")
        self.write_file(roads_path, "test")
        ids = {}
        with osmium.SimpleWriter(output_path, overwrite=True) as writer:
            for entity in osmium.FileProcessor(roads_path):
                writer.add(entity)
                key = (entity.lat, entity.lon) if entity.is_node() else entity.tags.get("name")
                ids[key] = entity.id
            for relation_id, (tags, from_name, via, to_name) in enumerate(self._restrictions, 1):
                if isinstance(via, str):
                    via_member = ("w", ids[via], "via")
                else:
                    via_member = ("n", ids[get_point(via).lat, get_point(via).lng], "via")
                members = [("w", ids[from_name], "from"), via_member, ("w", ids[to_name], "to")]
                relation_tags = {"type": "restriction", **tags}
                writer.add_relation(
                    mutable.Relation(id=relation_id, members=members, tags=relation_tags)
                )
        return output_path


def get_point(position):
    return position if isinstance(position, Point) else convert_to_point(ORIGIN, position)


def plan_trip(road_data, origin, destination, licence_type=LicenceType.FULL, **options):
    """Plan the fastest off-peak route with nothing avoided, unless `options` says otherwise."""
    defaults = {
        "avoid_motorways": False,
        "avoid_traffic": False,
        "route_preference": "fastest",
        "departure_time": OFF_PEAK_TIME,
    }
    request = RouteRequest(
        origin=get_point(origin), destination=get_point(destination), **defaults | options
    )
    return plan_route(road_data, request, licence_type)


def list_maneuvers(route):
    """Return the steps between depart and arrive, as strings such as "turn left"."""
    return [f"{step.maneuver} {step.direction}" for step in route.steps[1:-1]]


def list_road_names(route):
    return [step.road_name for step in route.steps[:-1]]


def list_event_types(route):
    return [event.type for event in route.stress_events]


def create_crossroads(main_highway="primary", side_highway="residential"):
    """Main Road runs west to east through (0, 0); North Street and South Street meet it there."""
    network = Network()
    network.add_way(main_highway, (-500, 0), (0, 0), (500, 0), name="Main Road")
    network.add_way(side_highway, (0, 0), (0, 500), name="North Street")
    return network.add_way(side_highway, (0, -500), (0, 0), name="South Street")


def create_roundabout(ring_tags=None, west_highway="secondary", **west_arm_tags):
    """Four arms meet at (0, 0), each named after its compass point."""
    network = Network()
    network.add_roundabout((0, 0), 20, ring_tags or {"highway": "secondary"})
    network.add_way(west_highway, (-400, 0), (0, 0), name="West", **west_arm_tags)
    for name, end in {"North": (0, 400), "East": (400, 0), "South": (0, -400)}.items():
        network.add_way("secondary", end, (0, 0), name=name)
    return network


def create_dual_carriageway():
    """Eastbound along y = 10 and westbound along y = -10, with a node at x = 0 on each."""
    tags = {"oneway": "yes", "ref": "A1", "name": "Bypass", "maxspeed": "50 mph"}
    network = Network()
    network.add_way("trunk", (-1000, 10), (0, 10), (1000, 10), **tags)
    return network.add_way("trunk", (1000, -10), (0, -10), (-1000, -10), **tags)


def create_parallel_roads(**direct_road_tags):
    """Direct Road runs along y = 0. Back Road is a little longer, between the same two points."""
    network = Network().add_way("tertiary", (-200, 0), (0, 0), name="West Road")
    network.add_way("tertiary", (2000, 0), (2200, 0), name="East Road")
    network.add_way("tertiary", (0, 0), (1000, 350), (2000, 0), name="Back Road", maxspeed="30 mph")
    tags = {"name": "Direct Road", "maxspeed": "30 mph", **direct_road_tags}
    return network.add_way("tertiary", (0, 0), (1000, 0), (2000, 0), **tags)


def plan_parallel_trip(road_data, **options):
    return plan_trip(road_data, (-100, 0), (2100, 0), **options)


def is_direct(route):
    return route.distance_m < 2250
