"""Selects the next message of a conversation and marks it as being sent."""

from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncSession

from crewline.conversations.models import Conversation
from crewline.conversations.service_window import is_service_window_open
from crewline.core.clock import get_current_time
from crewline.core.jobs import enqueue_job
from crewline.delivery.media_upload import is_upload_required
from crewline.delivery.template_checks import find_message_template, find_template_error
from crewline.delivery.transitions import fail_message, find_oldest_queued_message
from crewline.messages.jobs import UploadMediaJob
from crewline.messages.models import DeliveryErrorCode, Message
from crewline.numbers.models import BusinessNumber
from crewline.templates.models import Template


@dataclass(frozen=True)
class DeliveryClaim:
    """The entities of one send, as they were when the claim was committed."""

    conversation: Conversation
    message: Message
    number: BusinessNumber
    template: Template | None


async def claim_next_message(
    session: AsyncSession, conversation: Conversation
) -> DeliveryClaim | None:
    """Claim the oldest queued message. Later messages wait while it is in flight or in backoff."""
    now = get_current_time()
    message = await find_oldest_queued_message(session, conversation)
    if message is None or message.send_started_at is not None:
        return None
    if message.backoff_until is not None and message.backoff_until > now:
        return None
    template = await find_message_template(session, message)
    number = await session.get_one(BusinessNumber, conversation.number_id)
    if error_code := _find_send_error(conversation, message, number, template):
        await fail_message(session, conversation, message, error_code)
        return None
    if is_upload_required(message):
        # The upload job ends this backoff, which prevents a second upload in the meantime.
        message.backoff_until = now + UploadMediaJob.timeout
        enqueue_job(session, UploadMediaJob(org_id=message.org_id, message_id=message.id))
        return None
    message.send_started_at = now
    return DeliveryClaim(conversation, message, number, template)


def _find_send_error(
    conversation: Conversation, message: Message, number: BusinessNumber, template: Template | None
) -> DeliveryErrorCode | None:
    if not number.is_connected:
        return DeliveryErrorCode.NUMBER_UNAVAILABLE
    if conversation.contact.phone_e164 is None and conversation.contact.wa_user_id is None:
        return DeliveryErrorCode.RECIPIENT_UNREACHABLE
    if message.template is not None:
        is_broadcast = message.broadcast_id is not None
        return find_template_error(
            template, message.template, conversation.contact, is_broadcast=is_broadcast
        )
    return None if is_service_window_open(conversation) else DeliveryErrorCode.SERVICE_WINDOW_CLOSED
