"""Locks a row that belongs to a conversation, in the lock order of the conversation service."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.conversations.models import Conversation
from crewline.conversations.service import lock_conversation
from crewline.core.database import ModelT, get_org_entity
from crewline.core.errors import NotFoundError


async def lock_conversation_entity(
    session: AsyncSession, model: type[ModelT], *, org_id: UUID, entity_id: UUID
) -> tuple[Conversation, ModelT]:
    """Lock the conversation of a row of model, and return both in their current state."""
    query = select(model.__table__.c.conversation_id).filter_by(id=entity_id, org_id=org_id)
    conversation_id = await session.scalar(query)
    if conversation_id is None:
        raise NotFoundError(f"{model.__name__} id={entity_id} not found in org_id={org_id}")
    conversation = await lock_conversation(session, org_id=org_id, conversation_id=conversation_id)
    entity = await get_org_entity(
        session, model, org_id=org_id, entity_id=entity_id, for_update=True
    )
    return conversation, entity
