"""Lines and GPX files over the networks of `tests.road_networks`."""

from itertools import groupby

import numpy as np
import shapely

from app.map_matching.matcher import match_line
from app.map_matching.observations import PLANNED_LINE
from tests.road_networks import Network, get_point


def get_coordinates(*positions):
    return np.array([(point.lat, point.lng) for point in map(get_point, positions)])


def sample_line(*positions, spacing_m=20):
    """Return planar positions along the straight lines between `positions`."""
    return shapely.get_coordinates(shapely.LineString(positions).segmentize(spacing_m))


def trace_path(road_data, *positions):
    """Return the path along the roads that join `positions` in straight lines."""
    return match_line(road_data.graph, get_coordinates(*sample_line(*positions)), PLANNED_LINE)


def list_path_names(path):
    names = map(path.graph.texts.get_text, path.graph.segments.name_id[path.segments])
    return [name for name, _ in groupby(names)]


def format_points(tag, coordinates):
    return "\n".join(f'<{tag} lat="{lat}" lon="{lng}"/>' for lat, lng in coordinates)


def format_gpx(body, version="1.1"):
    namespace = f"http://www.topografix.com/GPX/{version.replace('.', '/')}"
    return (
        '<?xml version="1.0" encoding="UTF-8"?>\n'
        f'<gpx version="{version}" xmlns="{namespace}">\n{body}\n</gpx>\n'
    )


def format_track(coordinates, name="Lesson"):
    points = format_points("trkpt", coordinates)
    return format_gpx(f"<trk><name>{name}</name><trkseg>{points}</trkseg></trk>")


def create_restricted_junction():
    """From, Via and To may not be driven in a row. Other may use Via, and From has a Detour."""
    network = Network().add_way("tertiary", (0, 0), (500, 0), name="From")
    network.add_way("tertiary", (500, 0), (500, 100), name="Via")
    network.add_way("tertiary", (500, 100), (0, 100), name="To")
    network.add_way("tertiary", (500, 0), (800, 50), (500, 100), name="Detour")
    network.add_restriction({"restriction": "no_left_turn"}, "From", "Via", "To")
    return network.add_way("tertiary", (500, -300), (500, 0), name="Other")
