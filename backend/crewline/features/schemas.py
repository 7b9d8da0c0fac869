from typing import Literal

from crewline.core.events import Event
from crewline.core.schemas import RequestModel, ResponseModel
from crewline.features.models import FeatureKey


class FeatureRequest(RequestModel):
    enabled: bool


class FeatureResponse(ResponseModel):
    key: FeatureKey
    enabled: bool


class FeatureUpdatedEvent(Event):
    type: Literal["feature.updated"] = "feature.updated"
    data: FeatureResponse
