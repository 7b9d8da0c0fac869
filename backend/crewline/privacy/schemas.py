from typing import Literal
from uuid import UUID

from crewline.core.events import Event
from crewline.core.schemas import ResponseModel


class ErasedContact(ResponseModel):
    contact_id: UUID
    conversation_ids: list[UUID]


class ContactErasedEvent(Event):
    type: Literal["contact.erased"] = "contact.erased"
    data: ErasedContact
