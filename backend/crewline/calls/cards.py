"""The message that represents an ended call in its thread."""

from sqlalchemy.ext.asyncio import AsyncSession

from crewline.attachments.models import Attachment
from crewline.attachments.schemas import AttachmentResponse
from crewline.calls.models import Call
from crewline.conversations.call_types import CallCard, TranscriptStatus
from crewline.conversations.message_types import (
    AuthorType,
    MessageDirection,
    MessageKind,
    MessageStatus,
)
from crewline.core.errors import NotFoundError
from crewline.messages.models import Message
from crewline.messages.service import record_message_update


def build_card_message(
    call: Call, recording: Attachment | None, transcript_status: TranscriptStatus | None
) -> Message:
    is_inbound = call.direction == MessageDirection.IN
    card = CallCard.model_validate(call)
    card.transcript_status = transcript_status
    return Message(
        direction=call.direction,
        kind=MessageKind.VOICEMAIL if recording else MessageKind.CALL,
        status=MessageStatus.DELIVERED,
        body="",
        author_type=AuthorType.CUSTOMER if is_inbound else AuthorType.USER,
        author_id=None if is_inbound else call.user_id,
        attachment=AttachmentResponse.model_validate(recording) if recording else None,
        call=card,
    )


def get_card_message(call: Call) -> Message:
    if call.message is None:
        raise NotFoundError(f"call_id={call.id} has no card")
    return call.message


def update_card(session: AsyncSession, call: Call, **changes: object) -> None:
    """Replace the CallCard fields that changes names, and record the message's update."""
    message = get_card_message(call)
    message.call = CallCard.model_validate(message.call).model_copy(update=changes)
    record_message_update(session, call.conversation, message)
