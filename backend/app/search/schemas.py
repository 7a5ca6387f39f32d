"""Parameters and responses of the place search API."""

from enum import StrEnum
from typing import Self

from pydantic import BaseModel, Field, model_validator

from app.geo import Latitude, Longitude, Point

MAX_QUERY_LENGTH = 200


class PlaceSearchParameters(BaseModel):
    q: str = Field(max_length=MAX_QUERY_LENGTH)
    lat: Latitude | None = None
    lng: Longitude | None = None

    @model_validator(mode="after")
    def validate_coordinate_pair(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be given together.")
        return self

    @property
    def origin(self) -> Point | None:
        if self.lat is None or self.lng is None:
            return None
        return Point(lat=self.lat, lng=self.lng)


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
