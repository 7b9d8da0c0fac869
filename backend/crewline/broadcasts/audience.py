"""Selects one conversation per contact, with the reason to skip it if there is one."""

from uuid import UUID

from sqlalchemy import Subquery, case, func, insert, literal, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.broadcasts.models import Broadcast, BroadcastRecipient, RecipientStatus, SkipReason
from crewline.broadcasts.schemas import AudienceRequest, AudienceResponse
from crewline.contacts.models import Contact
from crewline.conversations.models import Conversation
from crewline.core.database import get_org_entity
from crewline.core.errors import NotFoundError
from crewline.labels.models import Label
from crewline.numbers.models import IS_CONNECTED, BusinessNumber
from crewline.templates.models import Template


async def require_own_audience(
    session: AsyncSession, audience: AudienceRequest, *, org_id: UUID
) -> None:
    if audience.label_id is not None:
        await get_org_entity(session, Label, org_id=org_id, entity_id=audience.label_id)
        return
    requested_ids = set(audience.conversation_ids)
    query = select(func.count()).where(
        Conversation.org_id == org_id, Conversation.id.in_(requested_ids)
    )
    if await session.scalar(query) != len(requested_ids):
        raise NotFoundError(f"an id in conversationIds is not found in org_id={org_id}")


async def count_audience(
    session: AsyncSession, audience: AudienceRequest, template: Template
) -> AudienceResponse:
    skip_reason = _select_audience(audience, template).c.skip_reason
    query = select(
        func.count().filter(skip_reason.is_(None)).label("receiving_count"),
        func.count(skip_reason).label("skipped_count"),
        func.count().filter(skip_reason == SkipReason.OPTED_OUT.value).label("opted_out_count"),
    )
    return AudienceResponse.model_validate((await session.execute(query)).one())


async def insert_recipients(
    session: AsyncSession, broadcast: Broadcast, template: Template
) -> None:
    audience = _select_audience(broadcast, template)
    status = case(
        (audience.c.skip_reason.is_(None), RecipientStatus.PENDING.value),
        else_=RecipientStatus.SKIPPED.value,
    )
    await session.execute(
        insert(BroadcastRecipient).from_select(
            ["broadcast_id", "status", "conversation_id", "number_id", "skip_reason"],
            select(literal(broadcast.id), status, audience),
        )
    )


def _select_audience(audience: AudienceRequest | Broadcast, template: Template) -> Subquery:
    is_selected = (
        Conversation.id.in_(audience.conversation_ids)
        if audience.label_id is None
        else Conversation.label_ids.contains([audience.label_id])
    )
    has_no_address = Contact.phone_e164.is_(None) & Contact.wa_user_id.is_(None)
    is_other_account = BusinessNumber.wa_business_account_id != template.wa_business_account_id
    skip_reason = case(
        (Contact.is_opted_out, SkipReason.OPTED_OUT.value),
        (has_no_address, SkipReason.NO_WHATSAPP_ADDRESS.value),
        (is_other_account, SkipReason.OTHER_ACCOUNT.value),
        (~IS_CONNECTED, SkipReason.NUMBER_UNAVAILABLE.value),
    ).label("skip_reason")
    return (
        select(Conversation.id, Conversation.number_id, skip_reason)
        .join_from(Conversation, Contact)
        .join_from(Conversation, BusinessNumber)
        .where(Conversation.org_id == template.org_id, is_selected)
        .ext(distinct_on(Conversation.contact_id))
        .order_by(
            Conversation.contact_id, skip_reason.nulls_first(), Conversation.last_activity_at.desc()
        )
        .subquery()
    )
