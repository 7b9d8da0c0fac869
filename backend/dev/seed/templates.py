"""The firm's templates, in the simulator and in the database."""

import tomllib

from sqlalchemy import select

from crewline.providers.whatsapp.templates import ProviderTemplate
from crewline.templates.definitions import build_definition
from crewline.templates.models import Template
from crewline.templates.schemas import TemplateDraft
from crewline.templates.service import store_templates
from crewline.templates.starters import BODIES_BY_LANGUAGE, QUOTE_TEMPLATE_NAME, list_starter_drafts
from dev.seed.context import DATA_DIRECTORY, SeedContext


class TemplateData(TemplateDraft):
    status: str = "APPROVED"
    rejected_reason: str = "NONE"


def load_template_data() -> list[TemplateData]:
    items = tomllib.loads((DATA_DIRECTORY / "templates.toml").read_text("utf-8"))["templates"]
    for language in BODIES_BY_LANGUAGE:
        items += [draft.model_dump() for draft in list_starter_drafts(language)]
    examples = {"customer_name": "Anna", "date": "14 January", "time": "13:00"}
    return [TemplateData.model_validate({"examples": examples} | item) for item in items]


async def get_template(context: SeedContext, name: str, language: str) -> Template:
    query = select(Template).filter_by(name=name, language=language)
    return (await context.session.scalars(query)).one()


async def seed_templates(context: SeedContext) -> None:
    definitions = []
    for data in load_template_data():
        handle = "example-handle" if data.name == QUOTE_TEMPLATE_NAME else None
        template = context.simulator.add_template(
            context.whatsapp_account,
            status=data.status,
            rejected_reason=data.rejected_reason,
            **build_definition(data, document_handle=handle),
        )
        definitions.append(ProviderTemplate.model_validate(template.model_dump()))
    await store_templates(
        context.session,
        definitions,
        org_id=context.organisation.id,
        account_id=context.whatsapp_account.id,
        fetched_at=context.now,
    )
    for number in context.numbers.values():
        number.out_of_hours_template_id = (
            await get_template(context, "out_of_hours", number.language)
        ).id
