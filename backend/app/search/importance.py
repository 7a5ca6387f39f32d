"""Adjusts the importance that a place has from its category to the place itself."""

from collections.abc import Sequence
from dataclasses import replace

import shapely

from app.search.categories import NAMED_BUILDING, Category
from app.search.map_data import Place
from app.search.schemas import PlaceKind

NOTABLE_BONUS = 0.15
LARGE_SITE_BONUS = 0.1
MIN_LARGE_SITE_AREA_M2 = 30_000
# Below that of a town, so that a town outranks the station and the hospital named after it.
MAX_PLACE_IMPORTANCE = 0.85


def list_adjusted_categories(places: Sequence[Place]) -> list[Category]:
    """Return a category for each of `places`, in order."""
    component_indexes = _find_component_indexes(places)
    return [
        Category(place.category.kind, NAMED_BUILDING.importance)
        if index in component_indexes
        else _apply_bonuses(place)
        for index, place in enumerate(places)
    ]


def _find_component_indexes(places: Sequence[Place]) -> set[int]:
    """Find the parts that are tagged like their whole site, such as the wards of a hospital."""
    geometries = [place.geometry for place in places]
    if not geometries:
        return set()
    areas_m2 = shapely.area(geometries)
    pairs = shapely.STRtree(shapely.centroid(geometries)).query(geometries, "contains")
    return {
        inner
        for outer, inner in pairs.T.tolist()
        if areas_m2[inner] < areas_m2[outer]
        and places[inner].category is places[outer].category
        and places[inner].category.kind in {PlaceKind.HEALTH, PlaceKind.EDUCATION}
        and not places[inner].is_notable
    }


def _apply_bonuses(place: Place) -> Category:
    if place.category.kind == PlaceKind.SETTLEMENT:
        return place.category
    importance = (
        place.category.importance
        + NOTABLE_BONUS * place.is_notable
        + LARGE_SITE_BONUS * (shapely.area(place.geometry) >= MIN_LARGE_SITE_AREA_M2)
    )
    return replace(place.category, importance=min(importance, MAX_PLACE_IMPORTANCE))
