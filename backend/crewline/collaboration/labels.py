"""Applying labels to a locked conversation."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewline.conversations.models import Conversation
from crewline.conversations.service import record_conversation_update
from crewline.core.database import get_org_entity
from crewline.labels.models import Label


async def add_label(session: AsyncSession, conversation: Conversation, *, label_id: UUID) -> None:
    # The lock makes a concurrent deletion wait, so that its job also finds this conversation.
    await get_org_entity(
        session, Label, org_id=conversation.org_id, entity_id=label_id, for_update=True
    )
    if label_id not in conversation.label_ids:
        conversation.label_ids = [*conversation.label_ids, label_id]
        record_conversation_update(session, conversation)


def remove_label(session: AsyncSession, conversation: Conversation, *, label_id: UUID) -> None:
    if label_id in conversation.label_ids:
        conversation.label_ids = [item for item in conversation.label_ids if item != label_id]
        record_conversation_update(session, conversation)
