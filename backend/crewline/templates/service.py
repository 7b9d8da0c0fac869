"""The stored copy of an organisation's templates."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.core.database import acquire_advisory_lock
from crewline.core.events import record_event
from crewline.numbers.models import BusinessNumber
from crewline.numbers.service import replace_number_setting
from crewline.providers.whatsapp.templates import ProviderTemplate
from crewline.templates.definitions import parse_definition
from crewline.templates.models import Template
from crewline.templates.schemas import TemplateDeletedEvent, TemplateUpdatedEvent


async def list_templates(
    session: AsyncSession, *, org_id: UUID, account_id: str | None = None
) -> Sequence[Template]:
    query = select(Template).filter_by(org_id=org_id).order_by(Template.name, Template.language)
    if account_id is not None:
        query = query.filter_by(wa_business_account_id=account_id)
    return (await session.scalars(query.execution_options(populate_existing=True))).all()


async def store_templates(
    session: AsyncSession,
    definitions: Sequence[ProviderTemplate],
    *,
    org_id: UUID,
    account_id: str,
    fetched_at: datetime,
) -> dict[str, Template]:
    """Insert or update definitions, and return all the account's templates by Meta's id."""
    await acquire_advisory_lock(session, f"templates:{org_id}")
    templates = {
        template.provider_template_id: template
        for template in await list_templates(session, org_id=org_id, account_id=account_id)
    }
    for definition in definitions:
        if definition.id not in templates:
            templates[definition.id] = Template(
                id=uuid4(),
                org_id=org_id,
                wa_business_account_id=account_id,
                provider_template_id=definition.id,
                fetched_at=fetched_at,
            )
            session.add(templates[definition.id])
        template = templates[definition.id]
        if template.fetched_at <= fetched_at:
            update_template(session, template, **parse_definition(definition))
            template.fetched_at = fetched_at
    return templates


def update_template(session: AsyncSession, template: Template, **values: object) -> None:
    for name, value in values.items():
        setattr(template, name, value)
    if session.is_modified(template):
        record_event(session, TemplateUpdatedEvent(data=template), org_id=template.org_id)


async def delete_stored_template(session: AsyncSession, template: Template) -> None:
    await replace_number_setting(
        session,
        BusinessNumber.out_of_hours_template_id,
        org_id=template.org_id,
        old_value=template.id,
        new_value=None,
    )
    record_event(session, TemplateDeletedEvent(data=template), org_id=template.org_id)
    await session.delete(template)
