"""Internal notes. They are never queued, so delivery never reads them."""

from collections.abc import Collection
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from crewline.attachments.schemas import AttachmentResponse
from crewline.conversations.message_types import (
    AuthorType,
    MessageDirection,
    MessageKind,
    MessageStatus,
)
from crewline.conversations.models import Conversation, Mention
from crewline.core.events import record_event
from crewline.messages.models import Message
from crewline.messages.schemas import MentionNewEvent
from crewline.messages.service import insert_message, set_last_message


async def add_note(
    session: AsyncSession,
    conversation: Conversation,
    *,
    body: str,
    author_type: AuthorType,
    author_id: UUID | None = None,
    mentioned_user_ids: Collection[UUID] = (),
    attachment: AttachmentResponse | None = None,
    message_id: UUID | None = None,
) -> Message:
    """Add a note to a locked conversation, and show it in the inbox row. It sends no push."""
    user_ids = sorted(set(mentioned_user_ids))
    note = Message(
        id=message_id or uuid4(),
        direction=MessageDirection.OUT,
        kind=MessageKind.NOTE,
        status=MessageStatus.SENT,
        body=body,
        author_type=author_type,
        author_id=author_id,
        attachment=attachment,
        mentioned_user_ids=user_ids,
    )
    await insert_message(session, conversation, note)
    for user_id in user_ids:
        mention = Mention(message_id=note.id, user_id=user_id, conversation_id=conversation.id)
        session.add(mention)
        event = MentionNewEvent(data=mention)
        record_event(session, event, org_id=conversation.org_id, recipient_ids=[user_id])
    conversation.unread_mention_user_ids = sorted(
        {*conversation.unread_mention_user_ids, *user_ids}
    )
    set_last_message(session, conversation, note)
    return note
