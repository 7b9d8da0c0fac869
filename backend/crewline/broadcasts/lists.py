"""Pages of broadcasts and of their recipients."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.broadcasts.models import Broadcast, BroadcastRecipient, RecipientStatus
from crewline.broadcasts.schemas import BroadcastResponse, RecipientResponse
from crewline.contacts.models import Contact
from crewline.contacts.schemas import ContactResponse
from crewline.conversations.models import Conversation
from crewline.core.pagination import Cursor, build_page_query, get_cursor_parameters, split_page
from crewline.core.rows import build_json_object, fetch_rows, get_response_columns
from crewline.core.schemas import Page

PAGE_SIZE = 50

BROADCASTS_QUERY = build_page_query(
    select(*get_response_columns(Broadcast, BroadcastResponse)).where(
        Broadcast.org_id == bindparam("org_id")
    ),
    Broadcast.created_at,
    Broadcast.id,
    PAGE_SIZE,
)


async def list_broadcasts(
    session: AsyncSession, *, org_id: UUID, cursor: Cursor | None
) -> Page[BroadcastResponse]:
    parameters = {"org_id": org_id, **get_cursor_parameters(cursor)}
    rows, next_cursor = split_page(
        await fetch_rows(session, BROADCASTS_QUERY, parameters),
        PAGE_SIZE,
        lambda row: Cursor(row["created_at"], row["id"]),
    )
    return Page[BroadcastResponse](items=rows, next_cursor=next_cursor)


async def list_recipients(
    session: AsyncSession,
    broadcast: Broadcast,
    *,
    status: RecipientStatus | None,
    cursor: UUID | None,
) -> Page[RecipientResponse]:
    contact = (
        select(build_json_object(Contact, ContactResponse))
        .join_from(Conversation, Contact)
        .where(Conversation.id == BroadcastRecipient.conversation_id)
    )
    query = (
        select(
            *get_response_columns(BroadcastRecipient, RecipientResponse), contact.label("contact")
        )
        .where(BroadcastRecipient.broadcast_id == broadcast.id)
        .order_by(BroadcastRecipient.conversation_id)
        .limit(PAGE_SIZE + 1)
    )
    if status is not None:
        query = query.where(BroadcastRecipient.status == status)
    if cursor is not None:
        query = query.where(BroadcastRecipient.conversation_id >= cursor)
    rows = await fetch_rows(session, query)
    next_cursor = str(rows.pop()["conversation_id"]) if len(rows) > PAGE_SIZE else None
    return Page[RecipientResponse](items=rows, next_cursor=next_cursor)
