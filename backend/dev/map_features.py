"""Converts OSM extracts to the one GeoJSON file that the preview's map draws."""

import json
from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from pathlib import Path

import osmium
import shapely
from osmium.osm import Area, Node, TagList, Way

from app.routing.schemas import RoadClass

type Feature = tuple[dict[str, str], shapely.Geometry]

SETTLEMENT_TYPES = frozenset({"city", "town", "village", "suburb", "hamlet", "island"})
AREA_LAYERS = {
    ("natural", "water"): "water",
    ("landuse", "reservoir"): "water",
    ("waterway", "riverbank"): "water",
    ("natural", "wood"): "green",
    ("landuse", "forest"): "green",
    ("landuse", "recreation_ground"): "green",
    ("landuse", "village_green"): "green",
    ("leisure", "park"): "green",
    ("leisure", "golf_course"): "green",
}
FEATURE_KEYS = ("highway", "place", "building", *{key for key, _ in AREA_LAYERS})

# One step is about a metre.
COORDINATE_DECIMALS = 5
SIMPLIFY_TOLERANCE_DEG = 0.000008
TILE_SIZE_DEG = 0.005
INLAND_MARGIN_DEG = 0.05


def write_map_features(extract_paths: Sequence[Path], output_path: Path) -> None:
    """Write a FeatureCollection in which each feature has a `layer` property.

    Polygons are `land`, `water`, `green` or `building`, and whatever is not land is sea. A `road`
    is a line with `road_class`, and with `name` and `ref` where mapped. A `settlement` is a point
    with `name` and `place`.
    """
    features = [feature for path in extract_paths for feature in _read_features(path)]
    geometries = shapely.transform(
        shapely.simplify([geometry for _, geometry in features], SIMPLIFY_TOLERANCE_DEG),
        lambda coordinates: coordinates.round(COORDINATE_DECIMALS),
    )
    encoded_features = ",".join(
        f'{{"type":"Feature","properties":{json.dumps(properties)},"geometry":{geometry_json}}}'
        for (properties, _), geometry_json in zip(
            features, shapely.to_geojson(geometries), strict=True
        )
    )
    output_path.write_text(f'{{"type":"FeatureCollection","features":[{encoded_features}]}}')


def _read_features(extract_path: Path) -> Iterator[Feature]:
    factory = osmium.geom.WKBFactory()
    road_lines: dict[tuple[str, str, str], list[shapely.Geometry]] = defaultdict(list)
    areas: dict[str, list[bytes]] = defaultdict(list)
    coastlines = []
    key_filter = osmium.filter.KeyFilter(*FEATURE_KEYS)
    for entity in osmium.FileProcessor(extract_path).with_areas(key_filter).with_filter(key_filter):
        tags = entity.tags
        try:
            if isinstance(entity, Area) and (layer := _get_area_layer(tags)):
                areas[layer].append(bytes.fromhex(factory.create_multipolygon(entity)))
            elif isinstance(entity, Way) and (road_class := _get_road_class(tags)):
                line = shapely.from_wkb(factory.create_linestring(entity))
                road_lines[road_class, tags.get("name") or "", tags.get("ref") or ""].append(line)
            elif isinstance(entity, Way) and tags.get("natural") == "coastline":
                coastlines.append(shapely.from_wkb(factory.create_linestring(entity)))
            elif (
                isinstance(entity, Node)
                and tags.get("place") in SETTLEMENT_TYPES
                and "name" in tags
            ):
                properties = {"layer": "settlement", "name": tags["name"], "place": tags["place"]}
                yield properties, shapely.Point(entity.lon, entity.lat)
        except (osmium.InvalidLocationError, RuntimeError):
            # Clipping an extract leaves some ways and areas without a valid geometry.
            continue

    for layer, wkbs in areas.items():
        for multipolygon in _group_by_tile(shapely.get_parts(shapely.from_wkb(wkbs))):
            yield {"layer": layer}, multipolygon

    for (road_class, name, ref), lines in road_lines.items():
        properties = {"layer": "road", "road_class": road_class, "name": name, "ref": ref}
        # Merged lines are long enough to carry a label.
        for merged_line in shapely.get_parts(shapely.line_merge(shapely.multilinestrings(lines))):
            yield {key: value for key, value in properties.items() if value}, merged_line

    all_road_lines = [line for lines in road_lines.values() for line in lines]
    for polygon in _build_land_polygons(coastlines, all_road_lines):
        yield {"layer": "land"}, polygon


def _group_by_tile(polygons: Iterable[shapely.Polygon]) -> list[shapely.MultiPolygon]:
    """One feature for each tile is far smaller and quicker to load than one for each house."""
    tiles = defaultdict(list)
    for polygon in polygons:
        west, south, _, _ = polygon.bounds
        tiles[west // TILE_SIZE_DEG, south // TILE_SIZE_DEG].append(polygon)
    return [shapely.MultiPolygon(members) for members in tiles.values()]


def _get_road_class(tags: TagList) -> str | None:
    highway = (tags.get("highway") or "").removesuffix("_link")
    road_class = "residential" if highway == "living_street" else highway
    return road_class if road_class in RoadClass else None


def _get_area_layer(tags: TagList) -> str | None:
    if "building" in tags:
        return "building"
    return next(
        (layer for (key, value), layer in AREA_LAYERS.items() if tags.get(key) == value), None
    )


def _build_land_polygons(
    coastlines: Sequence[shapely.Geometry], road_lines: Sequence[shapely.Geometry]
) -> list[shapely.Geometry]:
    """Return the closed coastlines if they hold most roads, else a box around the roads."""
    islands = shapely.polygonize(coastlines)
    shapely.prepare(islands)
    if 2 * shapely.intersects(islands, road_lines).sum() >= len(road_lines):
        return list(shapely.get_parts(islands))
    return [shapely.box(*shapely.total_bounds(road_lines)).buffer(INLAND_MARGIN_DEG)]
