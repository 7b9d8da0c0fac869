"""A user's internal note, and who is notified of it."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewline.composer.attachments import retain_message_attachment
from crewline.conversations.message_types import AuthorType
from crewline.conversations.models import Conversation
from crewline.core.errors import NotFoundError
from crewline.messages.models import Message
from crewline.messages.notes import add_note
from crewline.messages.notification_texts import describe_message
from crewline.messages.schemas import NoteRequest
from crewline.notifications.schemas import NotificationText
from crewline.notifications.service import get_subscriber_ids, notify_users
from crewline.users.service import list_users


async def create_note(
    session: AsyncSession, conversation: Conversation, *, author_id: UUID, request: NoteRequest
) -> Message:
    members = {user.id: user for user in await list_users(session, org_id=conversation.org_id)}
    mentioned_ids = set(request.mentioned_user_ids) - {author_id}
    if unknown_ids := mentioned_ids - members.keys():
        raise NotFoundError(f"user_id={min(unknown_ids)} not found in org_id={conversation.org_id}")
    attachment = None
    if request.attachment_id is not None:
        attachment = await retain_message_attachment(session, conversation, request.attachment_id)
    note = await add_note(
        session,
        conversation,
        body=request.body,
        author_type=AuthorType.USER,
        author_id=author_id,
        mentioned_user_ids=mentioned_ids,
        attachment=attachment,
        message_id=request.id,
    )

    author_name = members[author_id].name
    subscriber_ids = (get_subscriber_ids(conversation) or set(members)) - {
        author_id,
        *mentioned_ids,
    }
    notify_users(
        session, conversation, _describe_mention(note, author_name), user_ids=mentioned_ids
    )
    notify_users(session, conversation, _describe_note(note, author_name), user_ids=subscriber_ids)
    return note


def _describe_mention(note: Message, author_name: str) -> NotificationText:
    text = describe_message(note)
    return NotificationText(
        en=f"{author_name} mentioned you: {text.en}", nl=f"{author_name} noemde je: {text.nl}"
    )


def _describe_note(note: Message, author_name: str) -> NotificationText:
    text = describe_message(note)
    return NotificationText(
        en=f"Note from {author_name}: {text.en}", nl=f"Notitie van {author_name}: {text.nl}"
    )
