from datetime import datetime
from uuid import UUID

from crewline.contacts.schemas import ContactResponse
from crewline.conversations.message_types import MessageKind
from crewline.core.schemas import ResponseModel


class Excerpt(ResponseModel):
    """The first matching word of a text, with the text around it."""

    before: str
    match: str
    after: str


class MessageMatch(ResponseModel):
    id: UUID
    kind: MessageKind
    excerpt: Excerpt


class SearchResult(ResponseModel):
    conversation_id: UUID
    number_id: UUID
    contact: ContactResponse
    # The time of message, or of the conversation's last activity.
    timestamp: datetime
    # None if the contact's name or phone number matched.
    message: MessageMatch | None = None
