from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewline.conversations.models import Conversation
from crewline.hours.on_call import list_on_call_user_ids
from crewline.hours.service import is_number_open
from crewline.notifications.service import get_subscriber_ids
from crewline.numbers.models import BusinessNumber


async def list_escalation_user_ids(
    session: AsyncSession, conversation: Conversation
) -> set[UUID] | None:
    """Return who is on call outside opening hours, or else None, which means every member."""
    user_ids = await list_on_call_user_ids(session, org_id=conversation.org_id)
    number = await session.get_one(BusinessNumber, conversation.number_id)
    return user_ids if user_ids and not await is_number_open(session, number) else None


async def list_responsible_user_ids(
    session: AsyncSession, conversation: Conversation
) -> set[UUID] | None:
    """Return who is notified of a customer's message or missed call. None means every member."""
    return get_subscriber_ids(conversation) or await list_escalation_user_ids(session, conversation)
