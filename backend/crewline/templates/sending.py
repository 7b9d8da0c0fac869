"""Builds and queues template messages. The caller holds the lock on the conversation."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewline.attachments.schemas import AttachmentResponse
from crewline.attachments.service import retain_attachment
from crewline.conversations.message_types import AuthorType, MessageKind
from crewline.conversations.models import Conversation
from crewline.core.database import get_org_entity
from crewline.core.errors import ConflictError, ErrorCode, InvalidInputError
from crewline.messages.models import Message
from crewline.messages.replies import queue_outbound_message
from crewline.messages.schemas import TemplateSelection
from crewline.numbers.models import BusinessNumber
from crewline.templates.contact_names import format_contact_name, get_fallback_name
from crewline.templates.models import Template
from crewline.templates.rendering import build_template_usage, render_text


async def get_sendable_template(
    session: AsyncSession, *, org_id: UUID, template_id: UUID, number_id: UUID | None = None
) -> Template:
    """Return an approved template. If number_id is given, its account must own the template."""
    template = await get_org_entity(session, Template, org_id=org_id, entity_id=template_id)
    if not template.is_sendable:
        detail = (
            f"template_id={template_id} has provider_status={template.provider_status} "
            f"and is_supported={template.is_supported}"
        )
        raise ConflictError(ErrorCode.TEMPLATE_NOT_APPROVED, detail)
    if number_id is not None:
        number = await session.get_one(BusinessNumber, number_id)
        if number.wa_business_account_id != template.wa_business_account_id:
            detail = f"template_id={template_id} is not in the account of number_id={number_id}"
            raise ConflictError(ErrorCode.TEMPLATE_NOT_APPROVED, detail)
    return template


async def retain_header_attachment(
    session: AsyncSession,
    template: Template,
    attachment_id: UUID | None,
    *,
    conversation_id: UUID | None,
) -> AttachmentResponse | None:
    attachment = None
    if attachment_id is not None:
        attachment = await retain_attachment(
            session,
            org_id=template.org_id,
            attachment_id=attachment_id,
            conversation_id=conversation_id,
        )
    kind = attachment.kind if attachment else None
    if kind != template.header_media_kind:
        detail = f"attachment has kind={kind}, expected {template.header_media_kind}"
        raise InvalidInputError(ErrorCode.TEMPLATE_VALUES_INVALID, detail)
    return AttachmentResponse.model_validate(attachment) if attachment else None


def build_filled_message(template: Template, variables: dict[str, str]) -> Message:
    usage = build_template_usage(template, variables)
    body = render_text(template, usage.variables)
    return Message(kind=MessageKind.TEMPLATE, body=body, template=usage)


async def build_template_message(
    session: AsyncSession,
    conversation: Conversation,
    selection: TemplateSelection,
    *,
    attachment_id: UUID | None,
) -> Message:
    template = await get_sendable_template(
        session,
        org_id=conversation.org_id,
        template_id=selection.template_id,
        number_id=conversation.number_id,
    )
    message = build_filled_message(template, selection.variables)
    message.attachment = await retain_header_attachment(
        session, template, attachment_id, conversation_id=conversation.id
    )
    return message


async def require_system_template(
    session: AsyncSession, number: BusinessNumber, template_id: UUID
) -> None:
    """Raise unless queue_system_template can send template_id from number."""
    template = await get_sendable_template(
        session, org_id=number.org_id, template_id=template_id, number_id=number.id
    )
    if template.requires_input:
        detail = f"template_id={template_id} needs a file or a value other than the contact's name"
        raise InvalidInputError(ErrorCode.TEMPLATE_VALUES_INVALID, detail)


async def queue_system_template(
    session: AsyncSession, conversation: Conversation, *, template_id: UUID
) -> Message | None:
    """Queue a template that no user wrote, without changing the inbox row.

    Return None if the template was deleted, lost its approval, or needs a user's input.
    """
    template = await session.get(Template, template_id)
    if template is None or not template.is_sendable or template.requires_input:
        return None
    fallback = get_fallback_name(conversation.contact, template_language=template.language)
    name = format_contact_name(conversation.contact, fallback=fallback)
    try:
        message = build_filled_message(template, dict.fromkeys(template.variables, name))
    except InvalidInputError:
        return None
    message.author_type = AuthorType.SYSTEM
    await queue_outbound_message(session, conversation, message)
    return message
