from uuid import UUID

from fastapi import APIRouter

from crewline.auth.dependencies import RequestUser
from crewline.composer import attachments, service
from crewline.conversations.dependencies import LockedConversation
from crewline.messages.schemas import MessageRequest, MessageResponse
from crewline.runtime.dependencies import DatabaseSession

router = APIRouter(tags=["messages"])


@router.post("/conversations/{conversation_id}/messages")
async def create_message(
    body: MessageRequest,
    conversation: LockedConversation,
    session: DatabaseSession,
    user: RequestUser,
) -> MessageResponse:
    message = await service.create_message(session, conversation, author_id=user.id, request=body)
    return MessageResponse.model_validate(message)


@router.post("/messages/{message_id}/retry")
async def retry_message(
    message_id: UUID, session: DatabaseSession, user: RequestUser
) -> MessageResponse:
    message = await service.retry_message(session, org_id=user.org_id, message_id=message_id)
    return MessageResponse.model_validate(message)


@router.post("/messages/{message_id}/attachment/retry")
async def retry_attachment_download(
    message_id: UUID, session: DatabaseSession, user: RequestUser
) -> MessageResponse:
    """Download a customer's file from WhatsApp again, if its status is failed."""
    message = await attachments.retry_download(session, org_id=user.org_id, message_id=message_id)
    return MessageResponse.model_validate(message)
