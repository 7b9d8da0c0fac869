"""What is checked again when a template message is about to leave, and after Meta refuses it."""

from sqlalchemy.ext.asyncio import AsyncSession

from crewline.contacts.models import Contact
from crewline.core.jobs import enqueue_job
from crewline.messages.content import TemplateUsage
from crewline.messages.models import DeliveryErrorCode, Message
from crewline.templates.jobs import SyncTemplatesJob
from crewline.templates.models import Template, TemplateCategory, TemplateStatus
from crewline.templates.service import update_template

TEMPLATE_STATUSES_BY_PROVIDER_CODE = {
    132001: TemplateStatus.PENDING,
    132015: TemplateStatus.PAUSED,
    132016: TemplateStatus.DISABLED,
}


async def find_message_template(session: AsyncSession, message: Message) -> Template | None:
    return await session.get(Template, message.template.template_id) if message.template else None


def find_template_error(
    template: Template | None, usage: TemplateUsage, contact: Contact, *, is_broadcast: bool
) -> DeliveryErrorCode | None:
    if template is None or not template.is_sendable:
        return DeliveryErrorCode.TEMPLATE_UNAVAILABLE
    # The template can have been edited at Meta since the values were entered.
    if usage.variables.keys() != set(template.variables):
        return DeliveryErrorCode.TEMPLATE_UNAVAILABLE
    if contact.is_opted_out and (is_broadcast or template.category == TemplateCategory.MARKETING):
        return DeliveryErrorCode.RECIPIENT_OPTED_OUT
    return None


async def suspend_template(session: AsyncSession, message: Message, status: TemplateStatus) -> None:
    """Stop further sends of the message's template until a sync reports its actual status."""
    template = await find_message_template(session, message)
    if template is not None and template.is_sendable:
        update_template(session, template, provider_status=status)
        job = SyncTemplatesJob(
            org_id=template.org_id, wa_business_account_id=template.wa_business_account_id
        )
        enqueue_job(session, job)
