"""Sends a broadcast to its next few recipients.

A recipient is claimed in the transaction that inserts its message with send_started_at, just
before the request. A killed worker therefore leaves only the requests in flight unconfirmed.
"""

import asyncio
from dataclasses import dataclass
from datetime import datetime
from uuid import uuid4

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.broadcasts.models import Broadcast, BroadcastRecipient, RecipientStatus, SkipReason
from crewline.broadcasts.pacing import reserve_send_times
from crewline.broadcasts.personalisation import build_personal_message
from crewline.broadcasts.progress import load_template_or_stop
from crewline.conversations.message_types import AuthorType, MessageDirection, MessageStatus
from crewline.conversations.service import lock_conversation
from crewline.core.clock import get_current_time
from crewline.delivery.claims import DeliveryClaim
from crewline.delivery.sender import send_claimed_message
from crewline.messages.service import insert_message
from crewline.numbers.models import BusinessNumber
from crewline.runtime.context import ServerContext
from crewline.templates.models import Template

# A quarter of a second of sends, which is how long a batch occupies its worker.
BATCH_SIZE = 18

NEXT_RECIPIENT_QUERY = (
    select(BroadcastRecipient)
    .filter_by(
        broadcast_id=bindparam("broadcast_id"),
        status=RecipientStatus.PENDING,
        number_id=bindparam("number_id"),
    )
    .limit(1)
    .with_for_update(skip_locked=True)
)


@dataclass(frozen=True)
class Batch:
    broadcast: Broadcast
    template: Template
    number: BusinessNumber
    send_times: list[datetime]


async def plan_batch(session: AsyncSession, broadcast: Broadcast) -> Batch | None:
    """Reserve send times on a number that has pending recipients."""
    result = await session.scalars(
        select(BroadcastRecipient.number_id)
        .filter_by(broadcast_id=broadcast.id, status=RecipientStatus.PENDING)
        .order_by(BroadcastRecipient.number_id)
        .limit(BATCH_SIZE)
    )
    number_ids = result.all()
    template = await load_template_or_stop(session, broadcast) if number_ids else None
    if template is None:
        return None
    number = await session.get_one(BusinessNumber, number_ids[0])
    send_times = await reserve_send_times(
        session, number_id=number.id, send_count=number_ids.count(number.id)
    )
    return Batch(broadcast, template, number, send_times)


async def send_batch(context: ServerContext, batch: Batch) -> None:
    # One send's error must not cancel the others, whose outcomes would then be unknown.
    results = await asyncio.gather(
        *(_send_next_message(context, batch, send_time) for send_time in batch.send_times),
        return_exceptions=True,
    )
    for result in results:
        if result is not None:
            raise result


async def _send_next_message(context: ServerContext, batch: Batch, send_time: datetime) -> None:
    await asyncio.sleep((send_time - get_current_time()).total_seconds())
    async with context.begin_transaction() as session:
        claim = await claim_next_recipient(session, batch)
    if claim is not None:
        await send_claimed_message(context, claim)


async def claim_next_recipient(session: AsyncSession, batch: Batch) -> DeliveryClaim | None:
    broadcast = batch.broadcast
    recipient = await session.scalar(
        NEXT_RECIPIENT_QUERY, {"broadcast_id": broadcast.id, "number_id": batch.number.id}
    )
    if recipient is None:
        return None
    conversation = await lock_conversation(
        session, org_id=broadcast.org_id, conversation_id=recipient.conversation_id
    )
    if conversation.contact.is_opted_out:
        recipient.status = RecipientStatus.SKIPPED
        recipient.skip_reason = SkipReason.OPTED_OUT
        return None

    message = build_personal_message(batch.template, broadcast.variables, conversation.contact)
    message.id = uuid4()
    message.broadcast_id = broadcast.id
    message.direction = MessageDirection.OUT
    message.author_type = AuthorType.SYSTEM
    message.attachment = broadcast.attachment
    message.provider_media_id = broadcast.provider_media_ids.get(batch.number.id)
    message.status = MessageStatus.QUEUED
    message.send_started_at = get_current_time()
    recipient.status = RecipientStatus.SENDING
    recipient.message_id = message.id
    await insert_message(session, conversation, message)
    return DeliveryClaim(conversation, message, batch.number, batch.template)
