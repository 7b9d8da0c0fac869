from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from pydantic import AwareDatetime

from crewline.auth.dependencies import RequestUser
from crewline.callbacks import agenda, service
from crewline.callbacks.models import CallbackCreator
from crewline.callbacks.schemas import CallbackChanges, CallbackRequest, CallbackResponse
from crewline.conversations.dependencies import LockedConversation
from crewline.core.pagination import PageCursor
from crewline.core.schemas import Page
from crewline.runtime.dependencies import DatabaseSession

router = APIRouter(tags=["callbacks"])


@router.get("/callbacks")
async def list_callbacks(
    session: DatabaseSession,
    user: RequestUser,
    cursor: PageCursor,
    conversation_id: Annotated[UUID | None, Query(alias="conversationId")] = None,
    done_since: Annotated[AwareDatetime | None, Query(alias="doneSince")] = None,
) -> Page[CallbackResponse]:
    """List the booked callbacks, and the done ones that were due since doneSince, by dueAt."""
    return await agenda.list_callbacks(
        session,
        org_id=user.org_id,
        conversation_id=conversation_id,
        done_since=done_since,
        cursor=cursor,
    )


@router.post("/conversations/{conversation_id}/callbacks")
async def create_callback(
    body: CallbackRequest, conversation: LockedConversation, session: DatabaseSession
) -> CallbackResponse:
    callback = await service.create_callback(
        session, conversation, body, created_by=CallbackCreator.USER
    )
    return CallbackResponse.model_validate(callback)


@router.patch("/callbacks/{callback_id}")
async def update_callback(
    callback_id: UUID, body: CallbackChanges, session: DatabaseSession, user: RequestUser
) -> CallbackResponse:
    callback = await service.lock_callback(session, org_id=user.org_id, callback_id=callback_id)
    await service.update_callback(session, callback, body, user_id=user.id)
    return CallbackResponse.model_validate(callback)
