"""The call list, and which missed calls the team has seen."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, TextClause, any_, exists, or_, select, true, update
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.auth.identity import Member
from crewline.calls.models import IS_LIVE, IS_MISSED, IS_UNSEEN, IS_VOICEMAIL, Call
from crewline.calls.schemas import (
    CallFilter,
    CallResponse,
    CallsSeenEvent,
    SeenCalls,
    SeenCallsRequest,
)
from crewline.calls.service import CALLS_QUERY
from crewline.core.errors import NotFoundError
from crewline.core.events import record_event
from crewline.core.pagination import Cursor, build_page_query, get_cursor_parameters, split_page
from crewline.core.schemas import Page

CALL_PAGE_SIZE = 30
MAX_UNSEEN_COUNT = 100
CONDITIONS_BY_FILTER: dict[CallFilter, ColumnElement[bool] | TextClause] = {
    CallFilter.RECENT: true(),
    CallFilter.MISSED: IS_MISSED,
    CallFilter.VOICEMAIL: IS_VOICEMAIL,
}


async def list_ended_calls(
    session: AsyncSession,
    *,
    org_id: UUID,
    call_filter: CallFilter,
    conversation_id: UUID | None,
    cursor: Cursor | None,
) -> Page[CallResponse]:
    query = CALLS_QUERY.where(
        Call.org_id == org_id, Call.ended_at.is_not(None), CONDITIONS_BY_FILTER[call_filter]
    )
    if conversation_id is not None:
        query = query.where(Call.conversation_id == conversation_id)
    query = build_page_query(query, Call.started_at, Call.id, CALL_PAGE_SIZE)
    calls, next_cursor = split_page(
        (await session.scalars(query, get_cursor_parameters(cursor))).all(),
        CALL_PAGE_SIZE,
        lambda call: Cursor(call.started_at, call.id),
    )
    return Page[CallResponse](items=calls, next_cursor=next_cursor)


async def list_device_calls(session: AsyncSession, user: Member) -> Sequence[Call]:
    involves_device = or_(
        Call.auth_session_id == user.auth_session_id, any_(Call.ringing_user_ids) == user.id
    )
    query = CALLS_QUERY.where(Call.org_id == user.org_id, IS_LIVE, involves_device)
    return (await session.scalars(query.order_by(Call.started_at))).all()


async def count_unseen_calls(
    session: AsyncSession, *, org_id: UUID, call_filter: CallFilter
) -> int:
    query = select(Call.id).where(
        Call.org_id == org_id, IS_UNSEEN, CONDITIONS_BY_FILTER[call_filter]
    )
    return len((await session.scalars(query.limit(MAX_UNSEEN_COUNT))).all())


async def set_calls_seen(
    session: AsyncSession, selection: SeenCallsRequest, *, org_id: UUID
) -> None:
    query = update(Call).where(Call.org_id == org_id, IS_UNSEEN).values(is_unseen=False)
    if selection.call_ids is not None:
        query = query.where(Call.id.in_(selection.call_ids))
    if selection.conversation_id is not None:
        query = query.where(Call.conversation_id == selection.conversation_id)
    if call_ids := list(await session.scalars(query.returning(Call.id))):
        record_event(session, CallsSeenEvent(data=SeenCalls(call_ids=call_ids)), org_id=org_id)


async def require_any_call(session: AsyncSession, *, org_id: UUID, call_ids: list[UUID]) -> None:
    """Raise if org_id has none of call_ids. Some may have been erased since the app listed them."""
    if not await session.scalar(
        select(exists().where(Call.org_id == org_id, Call.id.in_(call_ids)))
    ):
        raise NotFoundError(f"none of callIds found in org_id={org_id}")
