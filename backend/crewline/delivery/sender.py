"""Sends a claimed message and stores the outcome.

The Cloud API has no idempotency key. Only a refusal or a failed connection proves that
nothing was sent, so no other outcome leads to a second request.
"""

import asyncio
from collections.abc import Sequence

import structlog
from sqlalchemy import any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.contacts.identity import add_contact_aliases
from crewline.contacts.phone_numbers import convert_wa_id_to_e164
from crewline.conversations.message_types import MessageStatus
from crewline.conversations.models import Conversation
from crewline.conversations.service import lock_conversations
from crewline.delivery.attempts import AttemptId, format_attempt_id
from crewline.delivery.claims import DeliveryClaim
from crewline.delivery.content import build_message_content
from crewline.delivery.refusals import (
    resend_or_fail_message,
)
from crewline.delivery.transitions import advance_status
from crewline.messages.models import Message
from crewline.numbers.health import clear_number_error
from crewline.numbers.models import NumberStatus
from crewline.numbers.service import decrypt_credentials
from crewline.providers.whatsapp.errors import (
    WhatsAppConnectionError,
    WhatsAppRefusalError,
    WhatsAppUnknownOutcomeError,
)
from crewline.providers.whatsapp.messages import Recipient, SendResult, send_message
from crewline.runtime.context import ServerContext

SendOutcome = SendResult | WhatsAppRefusalError | WhatsAppConnectionError

MESSAGES_QUERY = select(Message).where(Message.id == any_(bindparam("ids")))

logger = structlog.get_logger()


async def send_claimed_messages(context: ServerContext, claims: Sequence[DeliveryClaim]) -> None:
    """Send claims concurrently, and store their outcomes in one transaction."""
    outcomes = await asyncio.gather(*(_attempt_send(context, claim) for claim in claims))
    async with context.begin_transaction() as session:
        conversations = await lock_conversations(
            session, [claim.conversation.id for claim in claims]
        )
        parameters = {"ids": [claim.message.id for claim in claims]}
        messages = {item.id: item for item in await session.scalars(MESSAGES_QUERY, parameters)}
        for claim, outcome in zip(claims, outcomes, strict=True):
            message = messages.get(claim.message.id)
            if outcome and message and message.retry_count == claim.message.retry_count:
                conversation = conversations[message.conversation_id]
                await _store_outcome(session, conversation, message, claim, outcome)


async def _attempt_send(context: ServerContext, claim: DeliveryClaim) -> SendOutcome | None:
    """Return None if the outcome is unknown."""
    try:
        return await _request_send(context, claim)
    except (WhatsAppRefusalError, WhatsAppConnectionError) as error:
        return error
    except WhatsAppUnknownOutcomeError:
        logger.warning("send_outcome_unknown", message_id=str(claim.message.id))
        return None


async def _request_send(context: ServerContext, claim: DeliveryClaim) -> SendResult:
    contact = claim.conversation.contact
    return await send_message(
        context.providers.whatsapp,
        decrypt_credentials(context.settings, claim.number),
        recipient=Recipient(contact.phone_e164, contact.wa_user_id),
        content=build_message_content(claim.message, claim.template),
        callback_data=format_attempt_id(AttemptId(claim.message.id, claim.message.retry_count)),
    )


async def _store_outcome(
    session: AsyncSession,
    conversation: Conversation,
    message: Message,
    claim: DeliveryClaim,
    outcome: SendOutcome,
) -> None:
    if isinstance(outcome, SendResult):
        await _store_acceptance(session, conversation, message, claim, outcome)
    else:
        await resend_or_fail_message(session, conversation, message, outcome)


async def _store_acceptance(
    session: AsyncSession,
    conversation: Conversation,
    message: Message,
    claim: DeliveryClaim,
    result: SendResult,
) -> None:
    message.provider_message_id = result.message_id
    await advance_status(session, conversation, message, MessageStatus.SENT)
    if claim.number.status == NumberStatus.ERROR and message.status != MessageStatus.FAILED:
        await clear_number_error(session, conversation.number_id)
    # The customer replies from wa_id, which can differ from the dialled number.
    reply_number = convert_wa_id_to_e164(result.wa_id)
    if reply_number is not None and reply_number != conversation.contact.phone_e164:
        await add_contact_aliases(session, conversation.contact, [reply_number])
