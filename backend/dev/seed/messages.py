"""Messages with a past time. Unlike the messages service, this records no event and no job."""

from sqlalchemy import select

from crewline.conversations.message_types import (
    AuthorType,
    MessageDirection,
    MessageKind,
    MessageStatus,
)
from crewline.conversations.models import Conversation, Mention
from crewline.knowledge.models import KnowledgeSource
from crewline.messages.content import SourceReference
from crewline.messages.models import DeliveryErrorCode, Message
from crewline.messages.service import build_preview
from dev.seed.context import SeedContext
from dev.seed.conversation_data import MessageData
from dev.simulator.models import generate_message_id


def build_message(context: SeedContext, conversation: Conversation, data: MessageData) -> Message:
    message = Message(
        org_id=conversation.org_id,
        conversation_id=conversation.id,
        kind=data.kind,
        body=data.body,
        status=data.status,
        mentioned_user_ids=[context.users[key].id for key in data.mentions] or None,
        created_at=context.parse_time(data.time),
    )
    if data.kind is MessageKind.TEXT:
        message.provider_message_id = generate_message_id()
    if data.status is MessageStatus.FAILED:
        message.error_code = DeliveryErrorCode.RECIPIENT_UNREACHABLE
    if data.author == "customer":
        message.direction = MessageDirection.IN
        message.author_type = AuthorType.CUSTOMER
        message.provider_sent_at = message.created_at
    elif data.author == "ai":
        message.direction = MessageDirection.OUT
        message.author_type = AuthorType.AI
    else:
        message.direction = MessageDirection.OUT
        message.author_type = AuthorType.USER
        message.author_id = context.users[data.author].id
        message.body_original = data.english
        message.lang_original = "en" if data.english else None
    if data.english and message.author_id is None:
        message.lang_original = conversation.contact.language
        message.translations = {"en": data.english}
    return message


async def append_message(
    context: SeedContext, conversation: Conversation, data: MessageData
) -> Message:
    """Add the newest message of `conversation`. Customer messages are unread until a reply."""
    message = build_message(context, conversation, data)
    if data.source is not None:
        source = await context.session.scalar(select(KnowledgeSource).filter_by(title=data.source))
        message.sources = [SourceReference.model_validate(source)]
    context.session.add(message)
    await context.session.flush()

    conversation.last_message = build_preview(message)
    conversation.last_activity_at = message.created_at
    if message.direction is MessageDirection.IN:
        conversation.last_customer_message_at = message.created_at
        conversation.unread_count += 1
    else:
        conversation.unread_count = 0

    for user_id in (context.users[key].id for key in data.mentions):
        context.session.add(
            Mention(message_id=message.id, user_id=user_id, conversation_id=conversation.id)
        )
        conversation.unread_mention_user_ids = [*{*conversation.unread_mention_user_ids, user_id}]
    return message
