"""The three templates that every firm needs."""

from importlib.resources import files

from sqlalchemy.ext.asyncio import AsyncSession

from crewline.numbers.models import BusinessNumber
from crewline.providers.whatsapp.templates import upload_example_pdf
from crewline.runtime.context import ServerContext
from crewline.templates.accounts import access_account
from crewline.templates.management import create_template, sync_account_templates
from crewline.templates.models import Template, TemplateCategory
from crewline.templates.schemas import TemplateDraft
from crewline.templates.service import list_templates

QUOTE_TEMPLATE_NAME = "quote_document"
EXAMPLE_PDF = files("crewline.templates").joinpath("example_quote.pdf").read_bytes()
EXAMPLES = {"customer_name": "Anna", "quote_number": "2027-014"}
BODIES_BY_LANGUAGE = {
    "en": {
        "out_of_hours": "Thanks for your call. We are closed right now. "
        "Reply to this message and we will help you as soon as we can.",
        "resume_conversation": "Hello {{customer_name}}, we have an update on your request. "
        "Reply to this message to continue our conversation.",
        QUOTE_TEMPLATE_NAME: "Here is quote {{quote_number}}, as you requested. "
        "Reply to this message to accept it or to ask a question.",
    },
    "nl": {
        "out_of_hours": "Bedankt voor uw telefoontje. We zijn nu gesloten. "
        "Beantwoord dit bericht, dan helpen we u zo snel mogelijk.",
        "resume_conversation": "Hallo {{customer_name}}, we hebben nieuws over uw aanvraag. "
        "Beantwoord dit bericht om ons gesprek voort te zetten.",
        QUOTE_TEMPLATE_NAME: "Hierbij ontvangt u offerte {{quote_number}}, zoals gevraagd. "
        "Beantwoord dit bericht om akkoord te gaan of een vraag te stellen.",
    },
    "de": {
        "out_of_hours": "Danke für Ihren Anruf. Wir haben gerade geschlossen. "
        "Antworten Sie auf diese Nachricht, dann helfen wir Ihnen so bald wie möglich.",
        "resume_conversation": "Guten Tag {{customer_name}}, es gibt Neues zu Ihrer Anfrage. "
        "Antworten Sie auf diese Nachricht, um unser Gespräch fortzusetzen.",
        QUOTE_TEMPLATE_NAME: "Anbei erhalten Sie wie gewünscht das Angebot {{quote_number}}. "
        "Antworten Sie auf diese Nachricht, um es anzunehmen oder eine Frage zu stellen.",
    },
}


def list_starter_drafts(number_language: str) -> list[TemplateDraft]:
    language = number_language if number_language in BODIES_BY_LANGUAGE else "en"
    category = TemplateCategory.UTILITY
    return [
        TemplateDraft(name=name, language=language, category=category, body=body, examples=EXAMPLES)
        for name, body in BODIES_BY_LANGUAGE[language].items()
    ]


async def create_starter_templates(
    context: ServerContext, session: AsyncSession, number: BusinessNumber
) -> list[Template]:
    """Submit the starter templates that the account lacks in the number's language."""
    org_id, account_id = number.org_id, number.wa_business_account_id
    await sync_account_templates(context, session, org_id=org_id, account_id=account_id)
    existing_keys = {
        (template.name, template.language)
        for template in await list_templates(session, org_id=org_id, account_id=account_id)
    }
    return [
        await _create_starter_template(context, session, draft, number)
        for draft in list_starter_drafts(number.language)
        if (draft.name, draft.language) not in existing_keys
    ]


async def _create_starter_template(
    context: ServerContext, session: AsyncSession, draft: TemplateDraft, number: BusinessNumber
) -> Template:
    if draft.name != QUOTE_TEMPLATE_NAME:
        return await create_template(context, session, draft, number=number)
    async with access_account(
        context, session, org_id=number.org_id, account_id=number.wa_business_account_id
    ) as account:
        handle = await upload_example_pdf(
            context.providers.whatsapp,
            account,
            app_id=context.settings.whatsapp_app_id,
            content=EXAMPLE_PDF,
        )
    return await create_template(context, session, draft, number=number, document_handle=handle)
