"""The firm's contacts and conversations."""

from crewline.contacts.identity import ContactIdentity, resolve_contact
from crewline.conversations.models import Conversation, ConversationStatus, Follow
from dev.seed.context import SeedContext
from dev.seed.conversation_data import ConversationData, load_conversations
from dev.seed.messages import append_message
from dev.simulator.models import generate_id


async def seed_conversations(context: SeedContext) -> None:
    for data in load_conversations():
        conversation = await create_conversation(context, data)
        for message_data in data.messages:
            await append_message(context, conversation, message_data)
        context.conversations[data.contact.key] = conversation


async def create_conversation(context: SeedContext, data: ConversationData) -> Conversation:
    identity = ContactIdentity(
        phone_e164=data.contact.phone,
        wa_user_id=f"NL.{generate_id()}",
        profile_name=data.contact.name,
    )
    resolved = await resolve_contact(
        context.session,
        org_id=context.organisation.id,
        identity=identity,
        default_language=data.contact.language,
    )
    conversation = Conversation(
        org_id=context.organisation.id,
        number_id=context.numbers[data.number].id,
        contact=resolved.contact,
        status=get_status(data),
        assignee_id=context.users[data.assignee].id if data.assignee else None,
        label_ids=[context.labels[name].id for name in data.labels],
        follower_ids=[context.users[key].id for key in data.followers],
    )
    context.session.add(conversation)
    await context.session.flush()
    for user_id in conversation.follower_ids:
        context.session.add(Follow(user_id=user_id, conversation_id=conversation.id))
    return conversation


def get_status(data: ConversationData) -> ConversationStatus:
    if data.is_closed:
        return ConversationStatus.CLOSED
    return ConversationStatus.OPEN if data.assignee else ConversationStatus.NEW
