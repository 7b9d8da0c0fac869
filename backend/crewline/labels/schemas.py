from typing import Annotated, Literal
from uuid import UUID

from pydantic import StringConstraints

from crewline.core.events import Event
from crewline.core.schemas import RequestModel, ResponseModel
from crewline.labels.models import LabelColour


class LabelRequest(RequestModel):
    name: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=40)]
    colour: LabelColour


class LabelResponse(ResponseModel):
    id: UUID
    name: str
    colour: LabelColour


class LabelUpdatedEvent(Event):
    type: Literal["label.updated"] = "label.updated"
    data: LabelResponse


class LabelDeletedEvent(Event):
    type: Literal["label.deleted"] = "label.deleted"
    data: LabelResponse
