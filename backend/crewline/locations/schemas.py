from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from crewline.core.events import Event
from crewline.core.schemas import RequestModel, ResponseModel
from crewline.positions.models import SharingMode


class LocationSharingRequest(RequestModel):
    mode: SharingMode


class SharingWindow(ResponseModel):
    """Includes start and excludes end."""

    start: datetime
    end: datetime | None = Field(description="Null if the window lasts all of the next 31 days.")


class LocationSharingResponse(ResponseModel):
    mode: SharingMode
    is_this_device: bool = Field(description="Whether the caller's session turned sharing on.")
    windows: list[SharingWindow] = Field(description="The current and upcoming windows of mode.")
    has_opening_hours: bool
    next_opening_hours_window: SharingWindow | None
    next_on_call_window: SharingWindow | None


class PositionResponse(ResponseModel):
    user_id: UUID
    lat: float
    lng: float
    updated_at: datetime
    visible_until: datetime = Field(description="A client must hide the position at this time.")


class SharingUpdatedEvent(Event):
    """The recipient's own mode changed."""

    type: Literal["sharing.updated"] = "sharing.updated"
    data: SharingMode
