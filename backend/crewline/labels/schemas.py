from uuid import UUID

from crewline.core.schemas import ResponseModel
from crewline.labels.models import LabelColour


class LabelResponse(ResponseModel):
    id: UUID
    name: str
    colour: LabelColour
