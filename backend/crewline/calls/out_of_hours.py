"""The WhatsApp template that follows an unanswered call outside opening hours."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.calls.cards import update_card
from crewline.calls.models import Call
from crewline.calls.service import CALLS_QUERY, record_call_update
from crewline.conversations.call_types import OutOfHoursResult
from crewline.conversations.message_types import MessageStatus
from crewline.conversations.models import Conversation
from crewline.core.clock import get_current_time
from crewline.messages.jobs import UpdateOutOfHoursResultJob
from crewline.messages.service import lock_message
from crewline.numbers.models import BusinessNumber
from crewline.runtime.context import ServerContext
from crewline.templates.sending import queue_system_template

REPEAT_INTERVAL = timedelta(hours=12)


async def send_out_of_hours_message(session: AsyncSession, call: Call) -> OutOfHoursResult:
    """Queue the template if it is due. The lock on the contact serialises simultaneous calls."""
    if call.contact.phone_e164 is None:
        return OutOfHoursResult.WITHHELD
    if call.contact.is_opted_out:
        return OutOfHoursResult.OPTED_OUT
    if await _has_recent_message(session, call.contact.id):
        return OutOfHoursResult.SENT_RECENTLY
    number = await session.get_one(BusinessNumber, call.number_id)
    if number.out_of_hours_template_id is None:
        return OutOfHoursResult.NO_TEMPLATE
    message = await queue_system_template(
        session, call.conversation, template_id=number.out_of_hours_template_id
    )
    if message is None:
        return OutOfHoursResult.NO_TEMPLATE
    call.out_of_hours_message_id = message.id
    return OutOfHoursResult.SENT


async def _has_recent_message(session: AsyncSession, contact_id: UUID) -> bool:
    query = (
        select(Call.id)
        .join(Call.conversation)
        .where(
            Conversation.contact_id == contact_id,
            Call.out_of_hours_message_id.is_not(None),
            Call.ended_at > get_current_time() - REPEAT_INTERVAL,
        )
    )
    return await session.scalar(query.limit(1)) is not None


async def update_out_of_hours_result(
    context: ServerContext, job: UpdateOutOfHoursResultJob
) -> None:
    async with context.begin_transaction() as session:
        conversation, message = await lock_message(
            session, org_id=job.org_id, message_id=job.message_id
        )
        call = await session.scalar(
            CALLS_QUERY.filter_by(
                conversation_id=conversation.id, out_of_hours_message_id=message.id
            )
        )
        if call is not None:
            has_failed = message.status == MessageStatus.FAILED
            result = OutOfHoursResult.NOT_DELIVERED if has_failed else OutOfHoursResult.SENT
            update_card(session, call, out_of_hours_result=result)
            record_call_update(session, call)
