"""Coordinate types shared by the API schemas."""

from typing import Annotated

from pydantic import BaseModel, Field, Strict

Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)]
# For JSON bodies, where a boolean or a string must not be converted to a coordinate.
StrictLatitude = Annotated[Latitude, Strict()]
StrictLongitude = Annotated[Longitude, Strict()]


class Point(BaseModel):
    lat: StrictLatitude
    lng: StrictLongitude
