from uuid import UUID

from fastapi import APIRouter

from crewline.auth.dependencies import RequestUser
from crewline.core.pagination import PageCursor
from crewline.core.schemas import Page
from crewline.messages import thread
from crewline.messages.schemas import MessageResponse
from crewline.runtime.dependencies import DatabaseSession

router = APIRouter(tags=["messages"])


@router.get("/conversations/{conversation_id}/messages")
async def list_messages(
    conversation_id: UUID, session: DatabaseSession, user: RequestUser, cursor: PageCursor
) -> Page[MessageResponse]:
    """List a thread, newest first, 50 per page."""
    return await thread.list_messages(
        session, org_id=user.org_id, conversation_id=conversation_id, cursor=cursor
    )
