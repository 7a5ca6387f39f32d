"""What each kind of mapped place is called by drivers, and how likely it is as a destination."""

from collections.abc import Mapping
from dataclasses import dataclass

from app.search.schemas import PlaceKind


@dataclass(frozen=True)
class Category:
    kind: PlaceKind
    importance: float
    """From 0 for a named building to 1 for a city."""
    keywords: str = ""
    """Comma-separated phrases that find the place whatever its name is."""
    default_name: str = ""
    """Shown for a place with no name. Without one, such a place is not indexed."""


# Every street has the same importance, so that streets of one name rank by distance alone.
STREET = Category(PlaceKind.STREET, 0.35)
POSTCODE = Category(PlaceKind.POSTCODE, 0.1)
POSTCODE_DISTRICT = Category(PlaceKind.POSTCODE, 0.5)
NAMED_HOUSE = Category(PlaceKind.ADDRESS, 0.0)
NAMED_BUILDING = Category(PlaceKind.OTHER, 0.05)

# The first key that a place has decides its category. The value "*" stands for any other value.
CATEGORIES: Mapping[str, Mapping[str, Category | None]] = {
    "place": {
        "city": Category(PlaceKind.SETTLEMENT, 1.0, "city centre"),
        "town": Category(PlaceKind.SETTLEMENT, 0.9, "town centre"),
        "village": Category(PlaceKind.SETTLEMENT, 0.7),
        "suburb": Category(PlaceKind.SETTLEMENT, 0.7),
        "quarter": Category(PlaceKind.SETTLEMENT, 0.5),
        "neighbourhood": Category(PlaceKind.SETTLEMENT, 0.5),
        "hamlet": Category(PlaceKind.SETTLEMENT, 0.5),
        "locality": Category(PlaceKind.OTHER, 0.2),
        "square": Category(PlaceKind.OTHER, 0.2),
        "farm": NAMED_HOUSE,
        "isolated_dwelling": NAMED_HOUSE,
    },
    "aeroway": {
        "aerodrome": Category(PlaceKind.TRANSPORT, 0.75, "airport"),
        "terminal": Category(PlaceKind.TRANSPORT, 0.5, "airport terminal"),
    },
    "railway": dict.fromkeys(
        ("station", "halt"),
        Category(PlaceKind.TRANSPORT, 0.6, "station, train station, railway station"),
    ),
    "highway": {"services": Category(PlaceKind.FUEL, 0.6, "services, service station")},
    "amenity": {
        "hospital": Category(PlaceKind.HEALTH, 0.7, "hospital"),
        "doctors": Category(PlaceKind.HEALTH, 0.3, "doctors, gp, surgery"),
        "clinic": Category(PlaceKind.HEALTH, 0.3, "clinic"),
        "dentist": Category(PlaceKind.HEALTH, 0.25, "dentist"),
        "pharmacy": Category(PlaceKind.HEALTH, 0.25, "pharmacy, chemist"),
        "veterinary": Category(PlaceKind.OTHER, 0.2, "vets"),
        "university": Category(PlaceKind.EDUCATION, 0.55, "university"),
        "college": Category(PlaceKind.EDUCATION, 0.45, "college"),
        "school": Category(PlaceKind.EDUCATION, 0.35, "school"),
        "kindergarten": Category(PlaceKind.EDUCATION, 0.2, "nursery"),
        "library": Category(PlaceKind.EDUCATION, 0.3, "library"),
        "fuel": Category(PlaceKind.FUEL, 0.25, "petrol, petrol station, fuel", "Petrol station"),
        "charging_station": Category(PlaceKind.FUEL, 0.1, "ev charging, charger", "Charging point"),
        "parking": Category(PlaceKind.PARKING, 0.25, "car park, parking", "Car park"),
        "ferry_terminal": Category(PlaceKind.TRANSPORT, 0.55, "ferry, ferry terminal"),
        "bus_station": Category(PlaceKind.TRANSPORT, 0.4, "bus station, coach station"),
        "restaurant": Category(PlaceKind.FOOD, 0.2, "restaurant"),
        "cafe": Category(PlaceKind.FOOD, 0.2, "cafe, coffee"),
        "fast_food": Category(PlaceKind.FOOD, 0.2, "takeaway, fast food"),
        "pub": Category(PlaceKind.FOOD, 0.25, "pub"),
        "bar": Category(PlaceKind.FOOD, 0.2, "bar"),
        "cinema": Category(PlaceKind.LEISURE, 0.4, "cinema"),
        "theatre": Category(PlaceKind.LEISURE, 0.4, "theatre"),
        "post_office": Category(PlaceKind.SHOP, 0.25, "post office"),
        "bank": Category(PlaceKind.SHOP, 0.2, "bank"),
        "police": Category(PlaceKind.OTHER, 0.3, "police, police station"),
        "toilets": Category(PlaceKind.OTHER, 0.05, "toilets, public toilets", "Toilets"),
        "car_wash": Category(PlaceKind.OTHER, 0.15, "car wash", "Car wash"),
        **dict.fromkeys(
            ("atm", "bench", "bicycle_parking", "bicycle_rental", "parking_space", "post_box",
             "shelter", "telephone", "vending_machine", "waste_basket")
        ),
        "*": Category(PlaceKind.OTHER, 0.2),
    },
    "shop": {
        "mall": Category(PlaceKind.SHOP, 0.6, "shopping centre"),
        "supermarket": Category(PlaceKind.SHOP, 0.45, "supermarket"),
        "convenience": Category(PlaceKind.SHOP, 0.3),
        "department_store": Category(PlaceKind.SHOP, 0.4),
        "doityourself": Category(PlaceKind.SHOP, 0.3, "diy"),
        "garden_centre": Category(PlaceKind.SHOP, 0.3, "garden centre"),
        "car_repair": Category(PlaceKind.SHOP, 0.2, "garage, car repair"),
        "vacant": None,
        "*": Category(PlaceKind.SHOP, 0.2),
    },
    "tourism": {
        **dict.fromkeys(("attraction", "theme_park"), Category(PlaceKind.LEISURE, 0.5)),
        "zoo": Category(PlaceKind.LEISURE, 0.5, "zoo"),
        "museum": Category(PlaceKind.LEISURE, 0.4, "museum"),
        "hotel": Category(PlaceKind.LEISURE, 0.3, "hotel"),
        "camp_site": Category(PlaceKind.LEISURE, 0.3, "campsite"),
        **dict.fromkeys(("artwork", "information")),
        "*": Category(PlaceKind.LEISURE, 0.2),
    },
    "leisure": {
        "stadium": Category(PlaceKind.LEISURE, 0.55, "stadium"),
        "park": Category(PlaceKind.LEISURE, 0.3, "park"),
        "sports_centre": Category(PlaceKind.LEISURE, 0.3, "leisure centre, sports centre"),
        "fitness_centre": Category(PlaceKind.LEISURE, 0.25, "gym"),
        "golf_course": Category(PlaceKind.LEISURE, 0.3, "golf course, golf club"),
        "*": Category(PlaceKind.LEISURE, 0.15),
    },
    "historic": {
        "castle": Category(PlaceKind.LEISURE, 0.5, "castle"),
        "memorial": None,
        "*": Category(PlaceKind.LEISURE, 0.15),
    },
    "natural": {
        "beach": Category(PlaceKind.LEISURE, 0.35, "beach"),
        **dict.fromkeys(("water", "wood"), Category(PlaceKind.LEISURE, 0.1)),
    },
    "landuse": {
        "retail": Category(PlaceKind.SHOP, 0.4),
        **dict.fromkeys(("commercial", "industrial"), Category(PlaceKind.OTHER, 0.25)),
        **dict.fromkeys(("forest", "recreation_ground"), Category(PlaceKind.LEISURE, 0.15)),
        "cemetery": Category(PlaceKind.OTHER, 0.2, "cemetery"),
    },
    "healthcare": {"*": Category(PlaceKind.HEALTH, 0.2)},
    "club": {"*": Category(PlaceKind.LEISURE, 0.15)},
    "office": {"*": Category(PlaceKind.OTHER, 0.15)},
    "craft": {"*": Category(PlaceKind.OTHER, 0.15)},
    "building": {"*": NAMED_BUILDING},
}  # fmt: skip


def find_category(tags: Mapping[str, str]) -> Category | None:
    for key, categories in CATEGORIES.items():
        if key in tags and (category := categories.get(tags[key], categories.get("*"))):
            return category
    return None
