"""Responses of the place search API."""

from enum import StrEnum

from pydantic import BaseModel


class PlaceKind(StrEnum):
    STREET = "street"
    SETTLEMENT = "settlement"
    ADDRESS = "address"
    POSTCODE = "postcode"
    HEALTH = "health"
    EDUCATION = "education"
    SHOP = "shop"
    FOOD = "food"
    FUEL = "fuel"
    PARKING = "parking"
    TRANSPORT = "transport"
    LEISURE = "leisure"
    OTHER = "other"


class PlacePrediction(BaseModel):
    place_id: str
    name: str
    address: str
    kind: PlaceKind
    lat: float
    lng: float
