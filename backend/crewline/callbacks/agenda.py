from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, or_, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from crewline.callbacks.models import IS_BOOKED, Callback, CallbackStatus
from crewline.callbacks.schemas import CallbackResponse
from crewline.conversations.models import Conversation
from crewline.core.pagination import Cursor, split_page
from crewline.core.schemas import Page

PAGE_SIZE = 50


async def list_callbacks(
    session: AsyncSession,
    *,
    org_id: UUID,
    conversation_id: UUID | None,
    done_since: datetime | None,
    cursor: Cursor | None,
) -> Page[CallbackResponse]:
    query = (
        select(Callback)
        .filter_by(org_id=org_id)
        .options(joinedload(Callback.conversation).joinedload(Conversation.contact))
        .order_by(Callback.due_at, Callback.id)
        .limit(PAGE_SIZE + 1)
    )
    if done_since is None:
        query = query.where(IS_BOOKED)
    else:
        is_done = and_(Callback.status == CallbackStatus.DONE, Callback.due_at >= done_since)
        query = query.where(or_(IS_BOOKED, is_done))
    if conversation_id is not None:
        query = query.filter_by(conversation_id=conversation_id)
    if cursor is not None:
        query = query.where(tuple_(Callback.due_at, Callback.id) > cursor)
    callbacks, next_cursor = split_page(
        (await session.scalars(query)).all(),
        PAGE_SIZE,
        lambda callback: Cursor(callback.due_at, callback.id),
    )
    return Page[CallbackResponse](items=callbacks, next_cursor=next_cursor)
