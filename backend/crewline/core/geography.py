from typing import Annotated

from pydantic import Field

from crewline.core.schemas import RequestModel

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


class GeoPoint(RequestModel):
    """WGS 84 coordinates in degrees."""

    lat: Latitude
    lng: Longitude
