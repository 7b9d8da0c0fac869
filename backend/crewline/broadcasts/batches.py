"""Sends a broadcast to its next few recipients.

A recipient is claimed in the transaction that inserts its message with send_started_at, just
before the request. A killed worker therefore leaves only the requests in flight unconfirmed.
"""

import asyncio
from dataclasses import dataclass
from datetime import datetime
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.broadcasts.models import Broadcast, BroadcastRecipient, RecipientStatus, SkipReason
from crewline.broadcasts.pacing import reserve_send_times
from crewline.broadcasts.personalisation import build_personal_message
from crewline.broadcasts.progress import load_template_or_stop, stop_broadcast
from crewline.contacts.models import Contact
from crewline.conversations.message_types import AuthorType, MessageDirection, MessageStatus
from crewline.conversations.service import lock_conversations
from crewline.core.clock import get_current_time
from crewline.delivery.claims import DeliveryClaim
from crewline.delivery.sender import send_claimed_messages
from crewline.messages.models import DeliveryErrorCode, Message
from crewline.messages.service import insert_message
from crewline.numbers.models import BusinessNumber
from crewline.runtime.context import ServerContext
from crewline.templates.models import Template

# A quarter of a second of sends, which is how long a batch occupies its worker.
BATCH_SIZE = 18
# These sends start together and share two transactions, each of which locks the event counter.
GROUP_SIZE = 6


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
    if not number.is_connected:
        await stop_broadcast(session, broadcast, error_code=DeliveryErrorCode.NUMBER_UNAVAILABLE)
        return None
    send_times = await reserve_send_times(
        session, number_id=number.id, send_count=number_ids.count(number.id)
    )
    return Batch(broadcast, template, number, send_times)


async def send_batch(context: ServerContext, batch: Batch) -> None:
    groups = [
        batch.send_times[index : index + GROUP_SIZE]
        for index in range(0, len(batch.send_times), GROUP_SIZE)
    ]
    # One group's error must not cancel the others, whose outcomes would then be unknown.
    results = await asyncio.gather(
        *(_send_group(context, batch, send_times) for send_times in groups), return_exceptions=True
    )
    for result in results:
        if result is not None:
            raise result


async def _send_group(context: ServerContext, batch: Batch, send_times: list[datetime]) -> None:
    await asyncio.sleep((send_times[0] - get_current_time()).total_seconds())
    async with context.begin_transaction() as session:
        claims = await claim_recipients(session, batch, max_count=len(send_times))
    await send_claimed_messages(context, claims)


async def claim_recipients(
    session: AsyncSession, batch: Batch, *, max_count: int
) -> list[DeliveryClaim]:
    result = await session.scalars(
        select(BroadcastRecipient)
        .filter_by(
            broadcast_id=batch.broadcast.id,
            status=RecipientStatus.PENDING,
            number_id=batch.number.id,
        )
        .limit(max_count)
        .with_for_update(skip_locked=True)
    )
    recipients = {recipient.conversation_id: recipient for recipient in result}
    claims = []
    for conversation in (await lock_conversations(session, list(recipients))).values():
        recipient = recipients[conversation.id]
        if conversation.contact.is_opted_out:
            recipient.status = RecipientStatus.SKIPPED
            recipient.skip_reason = SkipReason.OPTED_OUT
        else:
            message = _build_claimed_message(batch, conversation.contact)
            recipient.status = RecipientStatus.SENDING
            recipient.message_id = message.id
            claims.append(DeliveryClaim(conversation, message, batch.number, batch.template))
    for claim in claims:
        await insert_message(session, claim.conversation, claim.message)
    return claims


def _build_claimed_message(batch: Batch, contact: Contact) -> Message:
    broadcast = batch.broadcast
    message = build_personal_message(batch.template, broadcast.variables, contact)
    message.id = uuid4()
    message.broadcast_id = broadcast.id
    message.direction = MessageDirection.OUT
    message.author_type = AuthorType.SYSTEM
    message.attachment = broadcast.attachment
    message.provider_media_id = broadcast.provider_media_ids.get(batch.number.id)
    message.status = MessageStatus.QUEUED
    message.send_started_at = get_current_time()
    return message
