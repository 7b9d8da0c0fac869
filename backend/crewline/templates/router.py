from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from crewline.auth.dependencies import RequestAdmin, RequestUser
from crewline.conversations.dependencies import LockedConversation
from crewline.conversations.service import get_conversation
from crewline.core.database import get_org_entity
from crewline.core.schemas import Page
from crewline.numbers.models import BusinessNumber
from crewline.runtime.dependencies import DatabaseSession, RequestContext
from crewline.templates import management, scheduling, service, starters
from crewline.templates.accounts import list_accounts
from crewline.templates.models import Template
from crewline.templates.schemas import (
    ScheduledMessageRequest,
    ScheduledMessageResponse,
    StarterTemplatesRequest,
    TemplateRequest,
    TemplateResponse,
)

router = APIRouter(tags=["templates"])


@router.get("/templates")
async def list_templates(session: DatabaseSession, user: RequestUser) -> Page[TemplateResponse]:
    return Page[TemplateResponse](items=await service.list_templates(session, org_id=user.org_id))


@router.post("/templates")
async def create_template(
    body: TemplateRequest, context: RequestContext, session: DatabaseSession, admin: RequestAdmin
) -> TemplateResponse:
    """Check the wording and submit the template for Meta's review."""
    number = await get_org_entity(
        session, BusinessNumber, org_id=admin.org_id, entity_id=body.number_id
    )
    template = await management.create_template(context, session, body, number=number)
    return TemplateResponse.model_validate(template)


@router.post("/templates/sync")
async def sync_templates(
    context: RequestContext, session: DatabaseSession, admin: RequestAdmin
) -> Page[TemplateResponse]:
    """Replace the stored templates with those of the linked WhatsApp accounts."""
    for org_id, account_id in await list_accounts(session, BusinessNumber.org_id == admin.org_id):
        await management.sync_account_templates(
            context, session, org_id=org_id, account_id=account_id
        )
    return await list_templates(session, admin)


@router.post("/templates/starters")
async def create_starter_templates(
    body: StarterTemplatesRequest,
    context: RequestContext,
    session: DatabaseSession,
    admin: RequestAdmin,
) -> Page[TemplateResponse]:
    """Submit the starter templates that are missing in the number's language."""
    number = await get_org_entity(
        session, BusinessNumber, org_id=admin.org_id, entity_id=body.number_id
    )
    templates = await starters.create_starter_templates(context, session, number)
    return Page[TemplateResponse](items=templates)


@router.delete("/templates/{template_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_template(
    template_id: UUID, context: RequestContext, session: DatabaseSession, admin: RequestAdmin
) -> None:
    template = await get_org_entity(session, Template, org_id=admin.org_id, entity_id=template_id)
    await management.delete_template(context, session, template)


@router.get("/conversations/{conversation_id}/scheduled-messages")
async def list_scheduled_messages(
    conversation_id: UUID, session: DatabaseSession, user: RequestUser
) -> Page[ScheduledMessageResponse]:
    conversation = await get_conversation(
        session, org_id=user.org_id, conversation_id=conversation_id
    )
    items = await scheduling.list_scheduled_messages(session, conversation)
    return Page[ScheduledMessageResponse](items=items)


@router.post("/conversations/{conversation_id}/scheduled-messages")
async def schedule_message(
    body: ScheduledMessageRequest,
    conversation: LockedConversation,
    session: DatabaseSession,
    user: RequestUser,
) -> ScheduledMessageResponse:
    scheduled = await scheduling.schedule_message(session, conversation, body, author_id=user.id)
    return ScheduledMessageResponse.model_validate(scheduled)


@router.delete("/scheduled-messages/{scheduled_message_id}", status_code=HTTPStatus.NO_CONTENT)
async def cancel_scheduled_message(
    scheduled_message_id: UUID, session: DatabaseSession, user: RequestUser
) -> None:
    """Cancel the message. The status is 404 once it has been queued."""
    await scheduling.cancel_scheduled_message(
        session, org_id=user.org_id, message_id=scheduled_message_id
    )
