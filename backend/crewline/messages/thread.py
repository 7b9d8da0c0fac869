"""Reading a thread."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.conversations.service import get_conversation
from crewline.core.pagination import Cursor, build_page_query, get_cursor_parameters, split_page
from crewline.core.rows import fetch_rows, get_response_columns
from crewline.core.schemas import Page
from crewline.messages.models import Message
from crewline.messages.schemas import MessageResponse

PAGE_SIZE = 50

PAGE_QUERY = build_page_query(
    select(*get_response_columns(Message, MessageResponse)).where(
        Message.conversation_id == bindparam("conversation_id"),
        Message.org_id == bindparam("org_id"),
    ),
    Message.created_at,
    Message.id,
    PAGE_SIZE,
)


async def list_messages(
    session: AsyncSession, *, org_id: UUID, conversation_id: UUID, cursor: Cursor | None
) -> Page[MessageResponse]:
    parameters = {"org_id": org_id, "conversation_id": conversation_id}
    rows, next_cursor = split_page(
        await fetch_rows(session, PAGE_QUERY, parameters | get_cursor_parameters(cursor)),
        PAGE_SIZE,
        lambda row: Cursor(row["created_at"], row["id"]),
    )
    if not rows:
        # Distinguishes an empty thread from a conversation that org_id does not own.
        await get_conversation(session, org_id=org_id, conversation_id=conversation_id)
    return Page[MessageResponse](items=rows, next_cursor=next_cursor)
