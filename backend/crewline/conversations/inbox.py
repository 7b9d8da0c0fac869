"""The inbox's list and count queries. Each shape of query is built once and reused."""

from dataclasses import dataclass
from functools import cache
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Executable,
    TextClause,
    Uuid,
    and_,
    any_,
    bindparam,
    cast,
    func,
    literal_column,
    select,
)
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.contacts.models import Contact
from crewline.contacts.schemas import ContactResponse
from crewline.conversations.models import (
    IS_ASSIGNED,
    IS_CLOSED,
    IS_NEW,
    Conversation,
    Follow,
    Mention,
)
from crewline.conversations.schemas import ConversationResponse, FolderCountsResponse, InboxFolder
from crewline.core.pagination import Cursor, build_page_query, get_cursor_parameters, split_page
from crewline.core.rows import build_json_object, fetch_rows, get_response_columns
from crewline.core.schemas import Page

PAGE_SIZE = 30
MAX_FOLDER_COUNT = 100

Condition = ColumnElement[bool] | TextClause

FOLLOWED_IDS = select(Follow.conversation_id).filter_by(user_id=bindparam("user_id"))
MENTIONED_IDS = select(Mention.conversation_id).filter_by(
    user_id=bindparam("user_id"), read_at=None
)

FOLDER_CONDITIONS: dict[InboxFolder, Condition] = {
    InboxFolder.NEW: IS_NEW,
    InboxFolder.ASSIGNED_TO_ME: and_(IS_ASSIGNED, Conversation.assignee_id == bindparam("user_id")),
    InboxFolder.ASSIGNED: IS_ASSIGNED,
    # Unlike IN, ANY(ARRAY(...)) reads the user's rows first and never scans the conversations.
    InboxFolder.FOLLOWING: Conversation.id == any_(func.array(FOLLOWED_IDS.scalar_subquery())),
    InboxFolder.MENTIONS: Conversation.id == any_(func.array(MENTIONED_IDS.scalar_subquery())),
    InboxFolder.CLOSED: IS_CLOSED,
}


@dataclass(frozen=True, kw_only=True)
class InboxFilter:
    org_id: UUID
    user_id: UUID
    number_id: UUID | None
    label_id: UUID | None


async def list_conversations(
    session: AsyncSession, *, folder: InboxFolder, inbox_filter: InboxFilter, cursor: Cursor | None
) -> Page[ConversationResponse]:
    query = _build_list_query(
        folder,
        has_number=inbox_filter.number_id is not None,
        has_label=inbox_filter.label_id is not None,
    )
    parameters = vars(inbox_filter) | get_cursor_parameters(cursor)
    rows, next_cursor = split_page(
        await fetch_rows(session, query, parameters),
        PAGE_SIZE,
        lambda row: Cursor(row["last_activity_at"], row["id"]),
    )
    return Page[ConversationResponse](items=rows, next_cursor=next_cursor)


async def count_conversations(
    session: AsyncSession, *, inbox_filter: InboxFilter
) -> FolderCountsResponse:
    query = _build_count_query(
        has_number=inbox_filter.number_id is not None, has_label=inbox_filter.label_id is not None
    )
    [counts] = await fetch_rows(session, query, vars(inbox_filter))
    return FolderCountsResponse.model_validate(counts)


def _build_conditions(folder: InboxFolder, *, has_number: bool, has_label: bool) -> list[Condition]:
    conditions = [Conversation.org_id == bindparam("org_id"), FOLDER_CONDITIONS[folder]]
    if has_number:
        conditions.append(Conversation.number_id == bindparam("number_id"))
    if has_label:
        # A literal gives each label its own plan: a rare one uses its index, a common one must not.
        label_id = cast(bindparam("label_id", type_=Uuid, literal_execute=True), Uuid)
        conditions.append(Conversation.label_ids.contains(array([label_id])))
    return conditions


@cache
def _build_list_query(folder: InboxFolder, *, has_number: bool, has_label: bool) -> Executable:
    contact = select(build_json_object(Contact, ContactResponse)).where(
        Contact.id == Conversation.contact_id
    )
    query = select(
        *get_response_columns(Conversation, ConversationResponse), contact.label("contact")
    ).where(*_build_conditions(folder, has_number=has_number, has_label=has_label))
    return build_page_query(query, Conversation.last_activity_at, Conversation.id, PAGE_SIZE)


@cache
def _build_count_query(*, has_number: bool, has_label: bool) -> Executable:
    counts = []
    for field_name in FolderCountsResponse.model_fields:
        conditions = _build_conditions(
            InboxFolder[field_name.upper()], has_number=has_number, has_label=has_label
        )
        # The order makes the planner read the folder's index instead of scanning the table.
        rows = (
            select(Conversation.id)
            .where(*conditions)
            .order_by(Conversation.last_activity_at.desc())
            .limit(literal_column(str(MAX_FOLDER_COUNT)))
        )
        counts.append(select(func.count()).select_from(rows.subquery()).label(field_name))
    return select(*counts)
