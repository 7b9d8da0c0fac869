"""Template operations that call Meta. Each commits session before it does."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewline.core.clock import get_current_time
from crewline.core.errors import ErrorCode, InvalidInputError
from crewline.core.jobs import enqueue_job
from crewline.numbers.models import BusinessNumber
from crewline.providers.whatsapp.templates import (
    delete_provider_template,
    fetch_templates,
    submit_template,
)
from crewline.runtime.context import ServerContext
from crewline.templates.accounts import access_account
from crewline.templates.definitions import build_definition
from crewline.templates.jobs import SyncTemplatesJob
from crewline.templates.models import Template
from crewline.templates.schemas import TemplateDraft
from crewline.templates.service import delete_stored_template, store_templates
from crewline.templates.wording import find_wording_violations


async def sync_account_templates(
    context: ServerContext, session: AsyncSession, *, org_id: UUID, account_id: str
) -> None:
    fetched_at = get_current_time()
    async with access_account(context, session, org_id=org_id, account_id=account_id) as account:
        definitions = await fetch_templates(context.providers.whatsapp, account)
    templates = await store_templates(
        session, definitions, org_id=org_id, account_id=account_id, fetched_at=fetched_at
    )
    for template in templates.values():
        if template.fetched_at < fetched_at:
            await delete_stored_template(session, template)


async def create_template(
    context: ServerContext,
    session: AsyncSession,
    draft: TemplateDraft,
    *,
    number: BusinessNumber,
    document_handle: str | None = None,
) -> Template:
    violations = find_wording_violations(header=draft.header, body=draft.body, footer=draft.footer)
    if violations:
        detail = "; ".join(f"{field}: {violation}" for field, violation in violations.items())
        raise InvalidInputError(ErrorCode.TEMPLATE_REFUSED, detail)
    request = build_definition(draft, document_handle=document_handle)

    org_id, account_id = number.org_id, number.wa_business_account_id
    async with access_account(context, session, org_id=org_id, account_id=account_id) as account:
        definition = await submit_template(context.providers.whatsapp, account, request)
    templates = await store_templates(
        session, [definition], org_id=org_id, account_id=account_id, fetched_at=get_current_time()
    )
    # The response has no rejection reason, and the result of the review can overtake it.
    enqueue_job(session, SyncTemplatesJob(org_id=org_id, wa_business_account_id=account_id))
    return templates[definition.id]


async def delete_template(
    context: ServerContext, session: AsyncSession, template: Template
) -> None:
    async with access_account(
        context, session, org_id=template.org_id, account_id=template.wa_business_account_id
    ) as account:
        await delete_provider_template(
            context.providers.whatsapp,
            account,
            template_id=template.provider_template_id,
            name=template.name,
        )
    await delete_stored_template(session, template)
